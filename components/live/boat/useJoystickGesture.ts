import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useMemo} from 'react';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type {Point} from '../../../models/geometry';
import {toJoystickInput} from '../../../models/joystick';
import {useLayout} from '../../generic/hooks/useLayout';
import {useServices} from '../../generic/hooks/useServices';

const CENTER = {x: 0, y: 0};
const RECENTER_DURATION_MS = 120;

interface JoystickGesture {
  gesture: PanGesture;
  /** From the centre of the pad. */
  knobOffset: SharedValue<Point>;
}

/**
 * Deflection is measured from the centre of the pad and is full at `travel`, inside the pad,
 * so the edge of the screen never limits the throttle.
 */
export function useJoystickGesture(options: {
  size: number;
  travel: number;
  isEnabled: boolean;
}): JoystickGesture {
  const {size, travel, isEnabled} = options;
  const {driving} = useServices();
  const {isLandscape} = useLayout();
  const knobOffset = useSharedValue(CENTER);

  // Rotation moves the pad from under the finger, and leaving Live hides it.
  useEffect(() => () => driving.release(), [driving, isLandscape, isEnabled]);
  useFocusEffect(useCallback(() => () => driving.release(), [driving]));

  useEffect(
    () =>
      driving.store.subscribe(({isDriving}) => {
        if (!isDriving) {
          knobOffset.set(withTiming(CENTER, {duration: RECENTER_DURATION_MS}));
        }
      }),
    [driving, knobOffset],
  );

  const gesture = useMemo(() => {
    const moveKnob = (touch: Point): void => {
      if (!driving.store.getState().isDriving) {
        return;
      }
      const x = (touch.x - size / 2) / travel;
      const y = (touch.y - size / 2) / travel;
      const scale = travel / Math.max(1, Math.hypot(x, y));
      knobOffset.set({x: x * scale, y: y * scale});
      driving.move(toJoystickInput(x, y));
    };
    // On the JavaScript thread, so that the knob shows what the boat is being told.
    return Gesture.Pan()
      .withTestId('joystick')
      .runOnJS(true)
      .enabled(isEnabled)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(touch => {
        driving.beginTouch();
        moveKnob(touch);
      })
      .onUpdate(moveKnob)
      .onFinalize(() => driving.release());
  }, [driving, isEnabled, knobOffset, size, travel]);

  return {gesture, knobOffset};
}
