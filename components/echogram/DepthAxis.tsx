import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Line, Rect, Text} from 'react-native-svg';
import {useStore} from 'zustand';

import {getDepthTicks} from '../../models/depthTicks';
import {getDepthY} from '../../models/depthWindow';
import {clamp} from '../../models/math';
import {useTheme} from '../../stylesheets';
import {PALETTES} from '../../stylesheets/palettes';
import {useFormatter} from '../generic/hooks/useFormatter';
import type {DepthViewport} from '../../services/echogram/DepthViewport';
import {HARDNESS_STRIP_HEIGHT, type EchogramLayout} from './echogramLayout';
import {usePaletteName} from './usePaletteName';

const TICK_SPACING = 70;
const MIN_TICK_COUNT = 4;
const MAX_TICK_COUNT = 6;
/** Leaves room for the bottom pointer between a chip and the A-scope. */
const TICK_LENGTH = 12;
const CHIP_HEIGHT = 20;
const CHIP_PADDING = 6;
const FONT_SIZE = 12;
const CHARACTER_WIDTH = 6.6;
/** Android redraws an SVG into a bitmap on each step of a zoom, so it is only as wide as the longest chip. */
const SVG_WIDTH = 104;

interface DepthAxisProps {
  viewport: DepthViewport;
  layout: EchogramLayout;
}

export function DepthAxis({viewport, layout}: DepthAxisProps): ReactElement {
  const {plotWidth, height, hasEcho} = layout;
  const edgeX = SVG_WIDTH - (layout.width - plotWidth);
  const {colors} = useTheme();
  const palette = PALETTES[usePaletteName()];
  const formatter = useFormatter();
  const {depthWindow, mode} = useStore(viewport.store);
  const {ticks, fractionDigits} = getDepthTicks(
    depthWindow.topM,
    depthWindow.bottomM,
    formatter.depthUnit,
    clamp(height / TICK_SPACING, MIN_TICK_COUNT, MAX_TICK_COUNT),
  );
  // In bottom lock, the ticks are heights above the bottom.
  const chips = ticks
    .filter(({depthM}) => mode !== 'bottomLock' || depthM <= 0)
    .map(({depthM}) => ({
      label:
        (depthM < 0 ? '+' : '') +
        formatter.formatDepth(Math.abs(depthM), fractionDigits),
      y: getDepthY(depthWindow, depthM, height),
    }))
    .filter(
      ({y}) =>
        y > CHIP_HEIGHT / 2 &&
        y < height - HARDNESS_STRIP_HEIGHT - CHIP_HEIGHT / 2,
    );
  return (
    <View aria-hidden style={styles.axis}>
      <Svg width={SVG_WIDTH} height={height}>
        {hasEcho && (
          <Line
            x1={edgeX}
            x2={edgeX}
            y1={0}
            y2={height}
            stroke={colors.overlay}
          />
        )}
        {chips.map(({label, y}) => {
          const width = label.length * CHARACTER_WIDTH + 2 * CHIP_PADDING;
          const left = edgeX - TICK_LENGTH - width;
          return (
            <G key={label}>
              <Line
                x1={edgeX - TICK_LENGTH}
                x2={edgeX}
                y1={y}
                y2={y}
                stroke={palette.marker}
                strokeOpacity={0.8}
              />
              <Rect
                x={left}
                y={y - CHIP_HEIGHT / 2}
                width={width}
                height={CHIP_HEIGHT}
                rx={CHIP_HEIGHT / 2}
                fill={colors.overlay}
              />
              <Text
                x={left + width / 2}
                y={y + FONT_SIZE * 0.36}
                textAnchor="middle"
                fontSize={FONT_SIZE}
                fontWeight="600"
                fill={colors.text}>
                {label}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {position: 'absolute', top: 0, right: 0, pointerEvents: 'none'},
});
