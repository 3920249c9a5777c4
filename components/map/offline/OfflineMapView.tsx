import {useLayoutEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {withTiming} from 'react-native-reanimated';

import type {MapViewProps} from '../../../adapters/map';
import type {MapColors} from '../../../stylesheets/mapColors';
import {ChartCanvas, type ChartDrawings} from './ChartCanvas';
import {
  MOVE_TIMING,
  useMapGestures,
  type GestureOptions,
} from './useMapGestures';

export interface OfflineMapViewProps
  extends GestureOptions, Pick<MapViewProps, 'cameraRequest'> {
  colors: MapColors;
  gridSpacingM: number;
}

export function OfflineMapView({
  drawings,
  cameraRequest,
  colors,
  gridSpacingM,
  ...gestureOptions
}: OfflineMapViewProps & {drawings: ChartDrawings}): ReactElement {
  const {camera, size} = gestureOptions;
  const gesture = useMapGestures(gestureOptions);

  useLayoutEffect(() => {
    const target = {...cameraRequest.camera};
    camera.set(
      cameraRequest.isAnimated ? withTiming(target, MOVE_TIMING) : target,
    );
  }, [camera, cameraRequest]);

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.fill} collapsable={false} testID="offline-map">
        <ChartCanvas
          drawings={drawings}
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
