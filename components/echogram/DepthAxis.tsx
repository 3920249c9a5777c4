import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Line, Rect, Text} from 'react-native-svg';
import {useStore} from 'zustand';

import {useTheme} from '../../stylesheets';
import {PALETTES} from '../../stylesheets/palettes';
import {useFormatter} from '../generic/hooks/useFormatter';
import type {DepthViewport} from '../../services/echogram/DepthViewport';
import {listAxisChips, TICK_LENGTH} from './axisChips';
import type {EchogramLayout} from './echogramLayout';
import {usePaletteName} from './usePaletteName';

const FONT_SIZE = 12;
/** Android redraws an SVG into a bitmap on each step of a zoom, so it is only as wide as the longest chip. */
const SVG_WIDTH = 104;

interface DepthAxisProps {
  viewport: DepthViewport;
  layout: EchogramLayout;
  buttonsEndX?: number;
}

export function DepthAxis({
  viewport,
  layout,
  buttonsEndX,
}: DepthAxisProps): ReactElement {
  const {plotWidth, height, hasEcho} = layout;
  const svgLeft = layout.width - SVG_WIDTH;
  const edgeX = plotWidth - svgLeft;
  const {colors} = useTheme();
  const palette = PALETTES[usePaletteName()];
  const formatter = useFormatter();
  const {depthWindow, mode} = useStore(viewport.store);
  const chips = listAxisChips(
    {layout, depthWindow, isBottomLocked: mode === 'bottomLock'},
    formatter,
    buttonsEndX,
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
        {chips.map(({label, y, ...chip}) => {
          const x = chip.x - svgLeft;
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
                x={x - chip.width / 2}
                y={y - chip.height / 2}
                width={chip.width}
                height={chip.height}
                rx={chip.height / 2}
                fill={colors.overlay}
              />
              <Text
                x={x}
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
