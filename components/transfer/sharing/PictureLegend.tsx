import {Group, Rect, rect, rrect} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';

import {Hatching} from '../../map/offline/Hatching';
import {
  MARGIN_DP,
  PICTURE_WIDTH_DP,
  type PictureScene,
} from './createPictureScene';
import {PictureText} from './PictureText';

const BAR_WIDTH_DP = PICTURE_WIDTH_DP - 2 * MARGIN_DP;
const BAR = {y: 32, height: 14};
const SWATCH = {x: BAR_WIDTH_DP - 20, y: 13, width: 20, height: 12};
const TITLE_Y = 19;
const TICK_Y = 58;
const FONT_SIZE = 12;

export function PictureLegend({
  layer: {scale, interpolatedColor},
  title,
  estimatedText,
  ticks,
}: NonNullable<PictureScene['legend']>): ReactElement {
  const {colors} = scale;
  return (
    <Group transform={[{translateX: MARGIN_DP}]}>
      <PictureText
        text={title}
        x={0}
        y={TITLE_Y}
        anchor="start"
        fontSize={FONT_SIZE}
      />
      {estimatedText !== null && (
        <>
          <PictureText
            text={estimatedText}
            x={SWATCH.x - 6}
            y={TITLE_Y}
            anchor="end"
            fontSize={FONT_SIZE}
          />
          <Rect {...SWATCH} color={colors[Math.floor(colors.length / 2)]} />
          <Rect {...SWATCH}>
            <Hatching color={interpolatedColor} />
          </Rect>
        </>
      )}
      {/* Each step lies under the next, so that no seam shows between them. */}
      <Group clip={rrect(rect(0, BAR.y, BAR_WIDTH_DP, BAR.height), 4, 4)}>
        {colors.map((color, index) => (
          <Rect
            key={index}
            {...BAR}
            x={(index / colors.length) * BAR_WIDTH_DP}
            width={BAR_WIDTH_DP}
            color={color}
          />
        ))}
      </Group>
      {ticks.map(({fraction, text}) => (
        <PictureText
          key={text}
          text={text}
          x={fraction * BAR_WIDTH_DP}
          y={TICK_Y}
          fontSize={FONT_SIZE}
        />
      ))}
    </Group>
  );
}
