import {screen, userEvent} from '@testing-library/react-native';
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

export async function holdButton(name, durationMs = 1000) {
  const user = userEvent.setup({advanceTimers: advanceTime});
  await user.longPress(screen.getByRole('button', {name}), {
    duration: durationMs,
  });
  await advanceTime();
}

/**
 * Calls a callback of the joystick's gesture. The library's `fireGestureHandler` always
 * finishes the gesture, so it cannot keep a finger down.
 */
function fireJoystick(callbackName, event) {
  return runInApp(() =>
    getByGestureTestId('joystick').handlers[callbackName](event),
  );
}

/** Puts a finger on the top edge of the pad. */
export async function pushJoystick() {
  const {width} = StyleSheet.flatten(
    screen.getByLabelText('Joystick').props.style,
  );
  await fireJoystick('onBegin', {x: width / 2, y: 0});
  await advanceTime(300);
  return {
    moveAgain: () => fireJoystick('onUpdate', {x: width / 2, y: 1}),
    cancel: () => fireJoystick('onFinalize', {state: State.CANCELLED}),
  };
}
