import type {ReactElement} from 'react';
import {G, Line, Text} from 'react-native-svg';

import {getDepthTicks} from '../../../../models/depthTicks';
import {clamp} from '../../../../models/math';
import type {ProfileAxis} from '../../../../models/profile';
import {useTheme} from '../../../../stylesheets';
import {FONT_FAMILY} from '../../../../stylesheets/fontFamily';
import {useFormatter} from '../../../generic/hooks/useFormatter';
import {useSettings} from '../../../generic/hooks/useSettings';
import {
  type ChartScale,
  formatAxisValue,
  getAxisTicks,
  toChartX,
  toChartY,
} from './chartScale';

const FONT_SIZE = 12;
const DEPTH_TICK_SPACING = 60;
const MIN_DEPTH_TICK_COUNT = 4;
/** Keeps the labels of a low chart apart. */
const MIN_DEPTH_TICK_SPACING = 22;
const AXIS_TICK_SPACING = 76;
/** Keeps the steps of a track over 1 km at the 0.1 km that its labels show. */
const MAX_AXIS_TICK_COUNT = 10;
const LABEL_GAP = 6;
/** A label nearer than this to the right edge would be cut off. */
const HALF_LABEL_WIDTH = 12;

interface ChartAxesProps {
  scale: ChartScale;
  axis: ProfileAxis;
}

export function ChartAxes({scale, axis}: ChartAxesProps): ReactElement {
  const formatter = useFormatter();
  const {colors} = useTheme();
  const distanceUnit = useSettings(settings => settings.distanceUnit);
  const right = scale.left + scale.width;
  const bottom = scale.top + scale.height;
  const {ticks, fractionDigits} = getDepthTicks(
    0,
    scale.maxDepthM,
    formatter.depthUnit,
    Math.max(
      Math.min(MIN_DEPTH_TICK_COUNT, scale.height / MIN_DEPTH_TICK_SPACING),
      Math.round(scale.height / DEPTH_TICK_SPACING),
    ),
  );
  const axisTicks = getAxisTicks(
    axis,
    scale.endX,
    clamp(Math.floor(scale.width / AXIS_TICK_SPACING), 2, MAX_AXIS_TICK_COUNT),
    distanceUnit,
  ).filter(value => toChartX(scale, value) <= right - HALF_LABEL_WIDTH);
  const textProps = {
    fill: colors.secondaryText,
    fontSize: FONT_SIZE,
    fontFamily: FONT_FAMILY,
  };

  return (
    <G>
      {ticks.map(({depthM, value}) => {
        const y = toChartY(scale, depthM);
        return (
          <G key={value}>
            <Line
              x1={scale.left}
              x2={right}
              y1={y}
              y2={y}
              stroke={colors.separator}
            />
            <Text
              {...textProps}
              x={scale.left - LABEL_GAP}
              y={y + FONT_SIZE / 3}
              textAnchor="end">
              {value === 0
                ? formatter.formatDepth(0, 0)
                : formatter.formatNumber(value, fractionDigits)}
            </Text>
          </G>
        );
      })}
      {axisTicks.map(value => {
        const x = toChartX(scale, value);
        return (
          <G key={value}>
            <Line
              x1={x}
              x2={x}
              y1={scale.top}
              y2={bottom}
              stroke={colors.separator}
              strokeOpacity={0.6}
            />
            <Text
              {...textProps}
              x={x}
              y={bottom + FONT_SIZE + LABEL_GAP / 2}
              textAnchor={value === 0 ? 'start' : 'middle'}>
              {formatAxisValue(formatter, axis, value)}
            </Text>
          </G>
        );
      })}
    </G>
  );
}
