import {PixelRatio} from 'react-native';

import {estimateTextWidth} from '../../../models/labelLayout';
import type {Size} from '../../../models/mapCamera';

/** Larger text would hide the map; screen readers and the cards give the same facts. */
export const MAX_LABEL_FONT_SCALE = 1.3;
export const MAX_LABEL_WIDTH_DP = 170;

export interface LabelStyle {
  fontSize: number;
  lineHeight: number;
  paddingHorizontal: number;
}

export const CAPTION_STYLE = {
  fontSize: 12,
  lineHeight: 17,
  paddingHorizontal: 5,
};
export const NUMERIC_LABEL_STYLE = {
  fontSize: 11,
  lineHeight: 13,
  paddingHorizontal: 3,
};

export function getLabelFontScale(): number {
  return Math.min(PixelRatio.getFontScale(), MAX_LABEL_FONT_SCALE);
}

export function estimateLabelSize(text: string, style: LabelStyle): Size {
  const fontScale = getLabelFontScale();
  // One spare character allows for short labels of wide letters.
  const textWidth = estimateTextWidth(`${text} `, style.fontSize * fontScale);
  return {
    width: Math.min(
      textWidth + 2 * style.paddingHorizontal,
      MAX_LABEL_WIDTH_DP,
    ),
    height: style.lineHeight * fontScale,
  };
}
