import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {connectDevice} from '../../support/connectDevice';
import {advanceTime} from '../../support/fakeTimers';
import {openTab, renderApp, runInApp} from '../../support/renderApp';

export async function openLive(deviceName = 'fullBoat', options = {}) {
  const app = await renderApp(options);
  await connectDevice(app, deviceName);
  await openTab('Live');
  await advanceTime(1000);
  return {...app, device: app.simulation.devices[deviceName]};
}

/** Opens Live with a Wi-Fi sonar that sends only the frames that the test gives it. */
export async function openLiveWithIdleSonar(deviceSettings = {}) {
  const app = await renderApp();
  const {sonar} = app.simulation.devices.wifiSonar;
  sonar.stop();
  const device = await connectDevice(app, 'wifiSonar');
  await runInApp(() =>
    app.services.connections.updateDevice(device.id, deviceSettings),
  );
  await openTab('Live');
  return {...app, sonar};
}

/**
 * Calls one callback of a gesture. The library's `fireGestureHandler` always
 * finishes the gesture, so it cannot keep a finger down.
 */
function callGestureCallback(testId, callbackName, event = {}) {
  return runInApp(() =>
    getByGestureTestId(testId).handlers[callbackName](event),
  );
}

export async function touchButton(name) {
  expect(screen.getByRole('button', {name})).toBeEnabled();
  await callGestureCallback(name, 'onBegin');
}

export async function holdButton(name, durationMs = 1000) {
  await touchButton(name);
  // Read once: the test ID is unregistered if another tab's button with this name unmounts.
  const gesture = getByGestureTestId(name);
  await advanceTime(durationMs);
  await runInApp(() => gesture.handlers.onStart({}));
  await runInApp(() => gesture.handlers.onFinalize({}));
}

/** Puts a finger on the pad, `y` below its top edge. */
export async function pushJoystick(y = 0) {
  const {width} = StyleSheet.flatten(
    screen.getByLabelText('Joystick').props.style,
  );
  const touch = {x: width / 2, y, absoluteX: 300, absoluteY: 600};
  await callGestureCallback('joystick', 'onBegin', touch);
  await advanceTime(300);
  return {
    moveAgain: () =>
      callGestureCallback('joystick', 'onUpdate', {
        ...touch,
        y: y + 1,
        absoluteY: 601,
      }),
    /** The finger stays where it is while the pad moves up. */
    shiftPad: distance =>
      callGestureCallback('joystick', 'onUpdate', {...touch, y: y + distance}),
    cancel: () =>
      callGestureCallback('joystick', 'onFinalize', {state: State.CANCELLED}),
  };
}

export async function loseLink({simulation}) {
  simulation.setFailure('signalLoss', true);
  await advanceTime(3500);
}
