import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {connectDevice} from '../../support/connectDevice';
import {
  advanceTime,
  openTab,
  renderApp,
  runInApp,
} from '../../support/renderApp';

export async function openLive(deviceName = 'fullBoat', options = {}) {
  const app = await renderApp(options);
  await connectDevice(app, deviceName);
  await openTab('Live');
  await advanceTime(1000);
  return {...app, device: app.simulation.devices[deviceName]};
}

/**
 * Calls one callback of a gesture. The library's `fireGestureHandler` always
 * finishes the gesture, so it cannot keep a finger down.
 */
function fireGesture(testId, callbackName, event = {}) {
  return runInApp(() =>
    getByGestureTestId(testId).handlers[callbackName](event),
  );
}

export async function touchButton(name) {
  expect(screen.getByRole('button', {name})).toBeEnabled();
  await fireGesture(name, 'onBegin');
}

export async function holdButton(name, durationMs = 1000) {
  await touchButton(name);
  await advanceTime(durationMs);
  await fireGesture(name, 'onStart');
  await fireGesture(name, 'onFinalize');
}

/** Puts a finger on the top edge of the pad. */
export async function pushJoystick() {
  const {width} = StyleSheet.flatten(
    screen.getByLabelText('Joystick').props.style,
  );
  await fireGesture('joystick', 'onBegin', {x: width / 2, y: 0});
  await advanceTime(300);
  return {
    moveAgain: () => fireGesture('joystick', 'onUpdate', {x: width / 2, y: 1}),
    cancel: () =>
      fireGesture('joystick', 'onFinalize', {state: State.CANCELLED}),
  };
}
