import {Canvas, Group} from '@shopify/react-native-skia';
import {sort} from 'd3-array';
import {useLayoutEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Easing, withTiming} from 'react-native-reanimated';
import {useStore, type StoreApi} from 'zustand';

import type {MapViewProps} from '../../../adapters/map';
import type {MapContent} from '../../../adapters/mapContent';
import type {MapColors} from '../../../stylesheets/mapColors';
import type {DepthDrawing} from './DepthDrawing';
import {DepthTiles} from './DepthTiles';
import {GridLines} from './GridLines';
import {PinImage} from './PinImage';
import type {ShapeDrawing} from './ShapeDrawing';
import {ShapeLayer} from './ShapeLayer';
import {useMapGestures, type GestureOptions} from './useMapGestures';

const MOVE_TIMING = {duration: 300, easing: Easing.out(Easing.cubic)};

export interface OfflineMapViewProps
  extends GestureOptions, Pick<MapViewProps, 'cameraRequest'> {
  colors: MapColors;
  gridSpacingM: number;
}

export interface OfflineMapDrawings {
  content: StoreApi<MapContent>;
  depth: DepthDrawing;
  /** From bottom to top. */
  shapes: Record<string, ShapeDrawing>;
}

export function OfflineMapView({
  drawings,
  cameraRequest,
  colors,
  gridSpacingM,
  ...gestureOptions
}: OfflineMapViewProps & {drawings: OfflineMapDrawings}): ReactElement {
  const {camera, size} = gestureOptions;
  const gesture = useMapGestures(gestureOptions);
  const {pins, boat} = useStore(drawings.content);

  useLayoutEffect(() => {
    const target = {...cameraRequest.camera};
    camera.set(
      cameraRequest.isAnimated ? withTiming(target, MOVE_TIMING) : target,
    );
  }, [camera, cameraRequest]);

  const toCentre = [
    {translateX: size.width / 2},
    {translateY: size.height / 2},
  ];
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.fill} collapsable={false} testID="offline-map">
        <Canvas style={styles.fill} colorSpace="srgb">
          <Group transform={toCentre}>
            <GridLines
              camera={camera}
              spacingM={gridSpacingM}
              colors={colors}
            />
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
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
