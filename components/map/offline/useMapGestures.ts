import {useMemo} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {MapViewProps} from '../../../adapters/map';
import type {Point} from '../../../models/geometry';
import {
  fromScreenOffset,
  panCamera,
  zoomCamera,
  type MapCamera,
  type Size,
} from '../../../models/mapCamera';

export const MOVE_TIMING = {duration: 300, easing: Easing.out(Easing.cubic)};
const FLING_TIMING = {duration: 450, easing: Easing.out(Easing.cubic)};
/** A cubic ease-out starts at the release velocity when it covers a third of velocity × duration. */
const FLING_DISTANCE_S = FLING_TIMING.duration / 1000 / 3;
const MIN_FLING_SPEED_DP_PER_S = 200;
const MAX_TAP_DISTANCE_DP = 10;
const MAX_DOUBLE_TAP_DISTANCE_DP = 32;
/** A single tap waits this long for a second one; the library's default of 500 ms feels slow. */
const DOUBLE_TAP_TIMEOUT_MS = 200;

export interface GestureOptions extends Pick<
  MapViewProps,
  'isInteractive' | 'onCameraIdle' | 'onPress' | 'onLongPress'
> {
  camera: SharedValue<MapCamera>;
  size: Size;
  hasDoubleTap: boolean;
  onGestureStart(): void;
}

/** Pan and pinch change only the shared camera; React is notified when they start and end. */
export function useMapGestures({
  camera,
  size: {width, height},
  isInteractive,
  hasDoubleTap,
  onGestureStart,
  onCameraIdle,
  onPress,
  onLongPress,
}: GestureOptions): ComposedGesture {
  return useMemo(() => {
    const toOffset = (x: number, y: number): Point => {
      'worklet';
      return {x: x - width / 2, y: y - height / 2};
    };

    const startGesture = (): void => {
      'worklet';
      cancelAnimation(camera);
      scheduleOnRN(onGestureStart);
    };

    const animateCamera = (
      target: MapCamera,
      timing: WithTimingConfig,
    ): void => {
      'worklet';
      // Reported now, so that the labels are ready, and at the end, in case a pinch reported in between.
      scheduleOnRN(onCameraIdle, target);
      camera.set(
        withTiming({...target}, timing, isFinished => {
          if (isFinished) {
            scheduleOnRN(onCameraIdle, target);
          }
        }),
      );
    };

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .enabled(isInteractive)
      .averageTouches(true)
      .onStart(startGesture)
      .onChange(({changeX, changeY}) => {
        camera.set(panCamera(camera.get(), {x: changeX, y: changeY}));
      })
      .onEnd(({velocityX, velocityY}) => {
        if (Math.hypot(velocityX, velocityY) < MIN_FLING_SPEED_DP_PER_S) {
          scheduleOnRN(onCameraIdle, camera.get());
          return;
        }
        const target = panCamera(camera.get(), {
          x: velocityX * FLING_DISTANCE_S,
          y: velocityY * FLING_DISTANCE_S,
        });
        animateCamera(target, FLING_TIMING);
      });

    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .enabled(isInteractive)
      .onStart(startGesture)
      .onChange(({scaleChange, focalX, focalY}) => {
        const focalOffset = toOffset(focalX, focalY);
        camera.set(
          zoomCamera(camera.get(), Math.log2(scaleChange), focalOffset),
        );
      })
      .onEnd(() => scheduleOnRN(onCameraIdle, camera.get()));

    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .enabled(isInteractive)
      .maxDistance(MAX_TAP_DISTANCE_DP)
      .onStart(({x, y}) => {
        scheduleOnRN(onPress, fromScreenOffset(camera.get(), toOffset(x, y)));
      });

    const doubleTap = Gesture.Tap()
      .withTestId('map-double-tap')
      .enabled(isInteractive)
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_TIMEOUT_MS)
      .maxDistance(MAX_DOUBLE_TAP_DISTANCE_DP)
      .onStart(({x, y}) => {
        startGesture();
        animateCamera(zoomCamera(camera.get(), 1, toOffset(x, y)), MOVE_TIMING);
      });

    const longPress = Gesture.LongPress()
      .withTestId('map-long-press')
      .enabled(isInteractive)
      .onStart(({x, y}) => {
        const position = fromScreenOffset(camera.get(), toOffset(x, y));
        scheduleOnRN(onLongPress, position);
      });

    const taps = hasDoubleTap ? Gesture.Exclusive(doubleTap, tap) : tap;
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, taps);
  }, [
    camera,
    width,
    height,
    isInteractive,
    hasDoubleTap,
    onGestureStart,
    onCameraIdle,
    onPress,
    onLongPress,
  ]);
}
