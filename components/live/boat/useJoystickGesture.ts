import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {
  Gesture,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {createStore} from 'zustand/vanilla';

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
 * so the edge of the screen never limits the throttle. A touch keeps the pad's position and size from its
 * beginning, because an alert that appears meanwhile moves the pad under the finger.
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
  /** `x` and `y` are the pad's centre in the window. */
  const [touchedPad] = useState(() => createStore(() => ({...CENTER, travel})));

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
    const moveKnob = (touch: PanGestureHandlerEventPayload): void => {
      if (!driving.store.getState().isDriving) {
        return;
      }
      const pad = touchedPad.getState();
      const x = (touch.absoluteX - pad.x) / pad.travel;
      const y = (touch.absoluteY - pad.y) / pad.travel;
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
        touchedPad.setState({
          x: touch.absoluteX - touch.x + size / 2,
          y: touch.absoluteY - touch.y + size / 2,
          travel,
        });
        driving.beginTouch();
        moveKnob(touch);
      })
      .onUpdate(moveKnob)
      .onFinalize(() => driving.release());
  }, [driving, isEnabled, knobOffset, size, touchedPad, travel]);

  return {gesture, knobOffset};
}
