import {Circle, Group, Path, Rect} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';

import {getMetresPerDp} from '../../../models/mapCamera';
import {
  MARGIN_DP,
  PICTURE_COLORS,
  PICTURE_WIDTH_DP,
  type PictureScene,
} from './createPictureScene';
import {PictureText} from './PictureText';

const {labelText, outline, selection} = PICTURE_COLORS;
const NORTH_RADIUS_DP = 19;
const NORTH_TRANSFORM = [
  {translateX: PICTURE_WIDTH_DP - MARGIN_DP - NORTH_RADIUS_DP},
  {translateY: -31},
];

/** The scale bar and the north mark, above the origin. */
export function PictureScale({
  scene: {camera, scaleBar, northText},
}: {
  scene: PictureScene;
}): ReactElement {
  const width = scaleBar.distanceM / getMetresPerDp(camera);
  const bar = {x: MARGIN_DP, y: -21, width, height: 5};
  const label = {y: -31, fontSize: 11, hasHalo: true};
  return (
    <>
      <Rect {...bar} color={outline} />
      <Rect {...bar} width={width / 2} color={labelText} />
      <Rect {...bar} style="stroke" strokeWidth={1} color={labelText} />
      <PictureText {...label} text="0" x={bar.x} />
      <PictureText {...label} text={scaleBar.text} x={bar.x + width} />
      <Group transform={NORTH_TRANSFORM}>
        <Circle cx={0} cy={0} r={NORTH_RADIUS_DP} color={outline} />
        <Path path="M0 -15L6 2L0 -1.5L-6 2Z" color={selection} />
        <PictureText text={northText} x={0} y={9} fontSize={11} />
      </Group>
    </>
  );
}
