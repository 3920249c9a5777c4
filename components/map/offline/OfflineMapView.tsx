import {useLayoutEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {withTiming} from 'react-native-reanimated';

import type {MapViewProps} from '../../../adapters/map';
import type {MapContentProps} from '../../../adapters/mapContent';
import {getTurnDeg} from '../../../models/angle';
import {ChartCanvas, type ChartCanvasProps} from './ChartCanvas';
import {
  MOVE_TIMING,
  useMapGestures,
  type GestureOptions,
} from './useMapGestures';

export type OfflineMapViewProps = GestureOptions &
  Pick<MapViewProps, 'cameraRequest'> &
  Omit<ChartCanvasProps, 'store'>;

/** The grid: a complete map that needs no network, and looks the same in every `MapLayer`. */
export function OfflineMapView({
  store,
  depthLayer,
  cameraRequest,
  colors,
  gridSpacingM,
  ...gestureOptions
}: OfflineMapViewProps & MapContentProps): ReactElement {
  const {camera, size} = gestureOptions;
  const gesture = useMapGestures(gestureOptions);

  useLayoutEffect(() => {
    const target = {azimuthDeg: 0, ...cameraRequest.camera};
    const start = camera.get();
    // The same direction within 180° of the target, so that the map turns the short way round.
    camera.set({
      ...start,
      azimuthDeg:
        target.azimuthDeg +
        getTurnDeg(target.azimuthDeg, start.azimuthDeg ?? 0),
    });
    camera.set(
      cameraRequest.isAnimated ? withTiming(target, MOVE_TIMING) : target,
    );
  }, [camera, cameraRequest]);

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.fill} collapsable={false} testID="offline-map">
        <ChartCanvas
          store={store}
          depthLayer={depthLayer}
          camera={camera}
          size={size}
          colors={colors}
          gridSpacingM={gridSpacingM}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
