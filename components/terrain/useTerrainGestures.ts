import {useMemo} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';

import type {Point} from '../../models/geometry';
import {anchorCamera} from '../../services/terrain/rayCasting';
import {
  createView,
  orbitCamera,
  panCamera,
  zoomCamera,
  type TerrainCamera,
  type TerrainView,
} from '../../services/terrain/terrainCamera';
import type {CameraControls} from './useTerrainCamera';

const TURN_DEG_PER_DP = 0.4;
const TILT_DEG_PER_DP = 0.25;
const MAX_TAP_DISTANCE_DP = 10;

/** What one finger and the arrow buttons do. Two fingers always pan. */
export type DragMode = 'orbit' | 'pan';

/** The gestures change only the shared camera; React is notified when they end. */
export function useTerrainGestures(
  {camera, field, settledView, settleCamera}: CameraControls,
  dragMode: DragMode,
  onPress: (screenPoint: Point, camera: TerrainCamera) => void,
): ComposedGesture {
  const {size} = settledView;
  const {exaggeration} = settledView.camera;
  return useMemo(() => {
    const getView = (): TerrainView => {
      'worklet';
      return createView(camera.get(), field.get(), size);
    };

    const startGesture = (): void => {
      'worklet';
      // This ends a running animation, which must not leave the exaggeration between two steps.
      camera.set({...anchorCamera(getView()), exaggeration});
    };

    const endGesture = (): void => {
      'worklet';
      scheduleOnRN(settleCamera, camera.get());
    };

    const drag = Gesture.Pan()
      .withTestId('terrain-drag')
      .averageTouches(true)
      .onStart(startGesture)
      .onChange(({changeX, changeY, numberOfPointers}) => {
        camera.set(
          dragMode === 'pan' || numberOfPointers > 1
            ? panCamera(getView(), {x: changeX, y: changeY})
            : orbitCamera(
                getView(),
                changeX * TURN_DEG_PER_DP,
                -changeY * TILT_DEG_PER_DP,
              ),
        );
      })
      .onEnd(endGesture);

    const pinch = Gesture.Pinch()
      .withTestId('terrain-pinch')
      .onStart(startGesture)
      .onChange(({scaleChange, focalX, focalY}) => {
        camera.set(
          zoomCamera(getView(), Math.log2(scaleChange), {x: focalX, y: focalY}),
        );
      })
      .onEnd(endGesture);

    const tap = Gesture.Tap()
      .withTestId('terrain-tap')
      .maxDistance(MAX_TAP_DISTANCE_DP)
      .onStart(({x, y}) => scheduleOnRN(onPress, {x, y}, camera.get()));

    return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
  }, [camera, field, size, exaggeration, dragMode, settleCamera, onPress]);
}
