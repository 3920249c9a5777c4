import {type Area, area} from 'd3-shape';
import {type ReactElement, useId} from 'react';
import {Defs, G, LinearGradient, Path, Stop} from 'react-native-svg';

import type {ProfileSample} from '../../../../models/profile';
import {type ThemeColors, useTheme} from '../../../../stylesheets';
import {type ChartScale, toChartX, toChartY} from './chartScale';

export interface LineStyle {
  color: keyof ThemeColors;
  /** A dashed line is not filled, so that it reads on top of a filled one without relying on colour. */
  dashes?: number[];
}

export const FIRST_LINE_STYLE: LineStyle = {color: 'accent'};
export const SECOND_LINE_STYLE: LineStyle = {color: 'warning', dashes: [7, 5]};
export const LINE_WIDTH = 2;

interface ChartLineProps {
  samples: ProfileSample[];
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
  const createArea = (baseY: number): Area<ProfileSample> =>
    area<ProfileSample>()
      .defined(sample => sample.depthM !== null)
      .x(sample => toChartX(scale, sample.x))
      .y0(baseY)
      .y1(sample => toChartY(scale, sample.depthM ?? 0));
  const water = createArea(scale.top);
  const ground = createArea(scale.top + scale.height);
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
          <Path
            d={ground(samples) ?? ''}
            fill={colors.warning}
            fillOpacity={0.12}
          />
          <Path d={water(samples) ?? ''} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path
        d={water.lineY1()(samples) ?? ''}
        fill="none"
        stroke={stroke}
        strokeWidth={LINE_WIDTH}
        strokeDasharray={dashes}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </G>
  );
}
