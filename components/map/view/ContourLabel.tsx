import type {ReactElement} from 'react';
import Svg, {Text} from 'react-native-svg';

import type {Size} from '../../../models/mapCamera';
import {FONT_FAMILY} from '../../../stylesheets/fontFamily';
import {useMapColors} from '../useMapColors';
import {getLabelFontScale, NUMERIC_LABEL_STYLE} from './labelMetrics';

const HALO_STROKE_WIDTH_DP = 3;
const DIGIT_HEIGHT_EM = 0.72;

/** A depth in a chart's italic figures. It is SVG because native text has no outline. */
export function ContourLabel({
  text,
  size,
}: {
  text: string;
  size: Size;
}): ReactElement {
  const colors = useMapColors();
  const fontSize = NUMERIC_LABEL_STYLE.fontSize * getLabelFontScale();
  const height = size.height + HALO_STROKE_WIDTH_DP;
  const textProps = {
    x: size.width / 2,
    y: (height + DIGIT_HEIGHT_EM * fontSize) / 2,
    fontFamily: FONT_FAMILY,
    fontSize,
    fontStyle: 'italic',
    fontWeight: '600',
    textAnchor: 'middle',
  } as const;
  return (
    <Svg width={size.width} height={height}>
      <Text
        {...textProps}
        fill="none"
        stroke={colors.labelBackground}
        strokeWidth={HALO_STROKE_WIDTH_DP}
        strokeLinejoin="round">
        {text}
      </Text>
      <Text {...textProps} testID="map-contour-label" fill={colors.labelText}>
        {text}
      </Text>
    </Svg>
  );
}
