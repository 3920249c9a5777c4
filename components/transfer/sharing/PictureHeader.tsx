import {Group, Path, Rect} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';

import {
  LEAD_PATH,
  LETTERS_PATH,
  LETTERS_STROKE_WIDTH,
  LINE_PATH,
  LINE_WIDTH,
  WORDMARK_WIDTH,
} from '../../../assets/brand/paths';
import {THEMES} from '../../../stylesheets/themes';
import {
  HEADER_HEIGHT_DP,
  MARGIN_DP,
  PICTURE_WIDTH_DP,
  type PictureScene,
} from './createPictureScene';
import {PictureText} from './PictureText';

const {colors} = THEMES.dark;
const WORDMARK_WIDTH_DP = 96;
const WORDMARK_X = PICTURE_WIDTH_DP - MARGIN_DP - WORDMARK_WIDTH_DP;
const WORDMARK_TRANSFORM = [
  {translateX: WORDMARK_X},
  {translateY: 22},
  {scale: WORDMARK_WIDTH_DP / WORDMARK_WIDTH},
];

export function PictureHeader({
  title,
  subtitle,
}: Pick<PictureScene, 'title' | 'subtitle'>): ReactElement {
  return (
    <>
      <Rect
        width={PICTURE_WIDTH_DP}
        height={HEADER_HEIGHT_DP}
        color={colors.navigationBar}
      />
      <PictureText
        text={title}
        x={MARGIN_DP}
        y={32}
        anchor="start"
        fontSize={28}
        maxWidthDp={WORDMARK_X - 2 * MARGIN_DP}
        color={colors.text}
      />
      {subtitle !== null && (
        <PictureText
          text={subtitle}
          x={MARGIN_DP}
          y={61}
          anchor="start"
          fontSize={13}
          maxWidthDp={PICTURE_WIDTH_DP - 2 * MARGIN_DP}
          color={colors.secondaryText}
        />
      )}
      <Group transform={WORDMARK_TRANSFORM} color={colors.accent}>
        <Path path={LEAD_PATH} />
        <Group style="stroke" strokeCap="round" strokeJoin="round">
          <Path path={LINE_PATH} strokeWidth={LINE_WIDTH} />
          <Path path={LETTERS_PATH} strokeWidth={LETTERS_STROKE_WIDTH} />
        </Group>
      </Group>
    </>
  );
}
