import {Canvas, Group} from '@shopify/react-native-skia';
import {sort} from 'd3-array';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {useStore, type StoreApi} from 'zustand';

import type {MapContent} from '../../../adapters/mapContent';
import type {MapCamera, Size} from '../../../models/mapCamera';
import type {MapColors} from '../../../stylesheets/mapColors';
import type {DepthDrawing} from './DepthDrawing';
import {DepthTiles} from './DepthTiles';
import {GridLines} from './GridLines';
import {PinImage} from './PinImage';
import type {ShapeDrawing} from './ShapeDrawing';
import {ShapeLayer} from './ShapeLayer';

export interface ChartDrawings {
  content: StoreApi<MapContent>;
  depth: DepthDrawing;
  /** From bottom to top. */
  shapes: Record<string, ShapeDrawing>;
}

interface ChartCanvasProps {
  drawings: ChartDrawings;
  camera: SharedValue<MapCamera>;
  size: Size;
  colors: MapColors;
  gridSpacingM: number;
}

/** Memoised, because Skia records the whole scene again at each render of a `Canvas`. */
export const ChartCanvas = memo(function ChartCanvas({
  drawings,
  camera,
  size,
  colors,
  gridSpacingM,
}: ChartCanvasProps): ReactElement {
  const {pins, boat} = useStore(drawings.content);
  const toCentre = [
    {translateX: size.width / 2},
    {translateY: size.height / 2},
  ];
  return (
    <Canvas style={styles.canvas} colorSpace="srgb">
      <Group transform={toCentre}>
        <GridLines camera={camera} spacingM={gridSpacingM} colors={colors} />
        <DepthTiles camera={camera} drawing={drawings.depth} />
        {Object.entries(drawings.shapes).map(([name, drawing]) => (
          <ShapeLayer key={name} camera={camera} drawing={drawing} />
        ))}
        {sort(pins, pin => pin.zIndex).map(pin => (
          <PinImage key={pin.id} camera={camera} pin={pin} />
        ))}
        {boat && <PinImage camera={camera} pin={boat.pin} />}
      </Group>
    </Canvas>
  );
});

const styles = StyleSheet.create({canvas: {flex: 1}});
