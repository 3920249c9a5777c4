import {Canvas, Group} from '@shopify/react-native-skia';
import {sort} from 'd3-array';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {useStore} from 'zustand';

import {SHAPE_LAYER_NAMES} from '../../../adapters/map';
import {NO_SHAPES, type MapContentProps} from '../../../adapters/mapContent';
import type {DepthLayer} from '../../../models/depthLayer';
import type {MapCamera, Size} from '../../../models/mapCamera';
import type {MapColors} from '../../../stylesheets/mapColors';
import {DepthTiles} from './DepthTiles';
import {GridLines} from './GridLines';
import {PinImage} from './PinImage';
import {ShapeLayer} from './ShapeLayer';

export interface ChartCanvasProps extends MapContentProps {
  /** Drawn as tiles, in place of the shapes of the layer `depthMap`. */
  depthLayer: DepthLayer | null;
  camera: SharedValue<MapCamera>;
  size: Size;
  colors: MapColors;
  gridSpacingM: number;
}

/** Memoised, because Skia records the whole scene again at each render of a `Canvas`. */
export const ChartCanvas = memo(function ChartCanvas({
  store,
  depthLayer,
  camera,
  size,
  colors,
  gridSpacingM,
}: ChartCanvasProps): ReactElement {
  const {shapeLayers, pins, boat} = useStore(store);
  const toCentre = [
    {translateX: size.width / 2},
    {translateY: size.height / 2},
  ];
  return (
    <Canvas style={styles.canvas} colorSpace="srgb">
      <Group transform={toCentre}>
        <GridLines camera={camera} spacingM={gridSpacingM} colors={colors} />
        {SHAPE_LAYER_NAMES.map(name =>
          name === 'depthMap' ? (
            <DepthTiles key={name} camera={camera} depthLayer={depthLayer} />
          ) : (
            <ShapeLayer
              key={name}
              camera={camera}
              shapes={shapeLayers[name] ?? NO_SHAPES}
            />
          ),
        )}
        {sort(pins, pin => pin.zIndex).map(pin => (
          <PinImage key={pin.id} camera={camera} pin={pin} />
        ))}
        {boat && <PinImage camera={camera} pin={boat} />}
      </Group>
    </Canvas>
  );
});

const styles = StyleSheet.create({canvas: {flex: 1}});
