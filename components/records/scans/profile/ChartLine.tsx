import {type ReactElement, useId} from 'react';
import {Defs, G, LinearGradient, Path, Stop} from 'react-native-svg';

import type {DepthSample} from '../../../../models/profile';
import {type ThemeColors, useTheme} from '../../../../stylesheets';
import {createProfilePaths} from './chartPaths';
import type {ChartScale} from './chartScale';

export interface LineStyle {
  color: keyof ThemeColors;
  /** A dashed line is not filled, so that it reads on top of a filled one without relying on colour. */
  dashes?: number[];
}

export const FIRST_LINE_STYLE: LineStyle = {color: 'accent'};
export const SECOND_LINE_STYLE: LineStyle = {color: 'warning', dashes: [7, 5]};
export const LINE_WIDTH = 2;
const ESTIMATE_DASHES = [1, 5];

interface ChartLineProps {
  samples: DepthSample[];
  lineStyle: LineStyle;
  scale: ChartScale;
}

/** The bottom, with the water above it and the ground below. */
export function ChartLine({
  samples,
  lineStyle: {color, dashes},
  scale,
}: ChartLineProps): ReactElement {
  const {colors} = useTheme();
  const stroke = colors[color];
  const gradientId = useId();
  const paths = createProfilePaths(samples, scale);
  return (
    <G>
      {!dashes && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={stroke} stopOpacity={0.08} />
              <Stop offset={1} stopColor={stroke} stopOpacity={0.45} />
            </LinearGradient>
          </Defs>
          <Path d={paths.ground} fill={colors.warning} fillOpacity={0.12} />
          <Path d={paths.water} fill={`url(#${gradientId})`} />
        </>
      )}
      <G
        fill="none"
        stroke={stroke}
        strokeWidth={LINE_WIDTH}
        strokeLinejoin="round"
        strokeLinecap="round">
        <Path d={paths.measuredLine} strokeDasharray={dashes} />
        <Path d={paths.estimatedLine} strokeDasharray={ESTIMATE_DASHES} />
      </G>
    </G>
  );
}
