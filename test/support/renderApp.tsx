import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {App} from '../../App';
import {ServiceHost} from '../../services/ServiceHost';
import {addCleanup} from './cleanup';
import {createTestEnvironment} from './createTestEnvironment';
import {
  advanceTime,
  installFakeTimers,
  waitUntil,
  waitUntilSettled,
} from './fakeTimers';

const PORTRAIT = {width: 390, height: 844};
export const LANDSCAPE = {width: 844, height: 390};

const QUERY_INTERVAL_MS = 500;
const FRAME_INTERVAL_MS = 16;

/** Reanimated's own mock runs 1,000 animation frames per second of fake time. */
function mockAnimationFrames() {
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation(callback =>
      setTimeout(
        () => callback(performance.now()),
        FRAME_INTERVAL_MS - (performance.now() % FRAME_INTERVAL_MS),
      ),
    );
}

/** Calls services from a test, advancing the fake timers until `task` settles. */
export async function runInApp(task) {
  let result;
  await act(async () => {
    result = Promise.resolve(task());
    // The caller receives a rejection below; until then it would count as unhandled.
    result.catch(() => {});
  });
  return waitUntilSettled(result);
}

export function setWindowSize(size) {
  const dimensions = {...size, scale: 2, fontScale: 1};
  return runInApp(() =>
    Dimensions.set({window: dimensions, screen: dimensions}),
  );
}

export async function press(name, role = 'button') {
  const element = (await screen.findAllByRole(role, {name})).at(-1);
  // fireEvent returns the handler's promise, which may be waiting for the next press.
  await runInApp(() => void fireEvent.press(element));
}

export function waitForText(text, timeoutMs = 10_000) {
  return waitUntil(
    () => screen.queryByText(text),
    timeoutMs,
    QUERY_INTERVAL_MS,
  );
}

export function openTab(name) {
  return press(name, 'tab');
}

export async function fillField(label, text) {
  const element = await screen.findByLabelText(label);
  await runInApp(() => fireEvent.changeText(element, text));
}

/**
 * Renders the real App on a simulated phone, with fake timers. Pass an earlier result as `environment`
 * to start on its stored data; `restart()` does so after closing the app. `remount()` renders it anew on the same services.
 */
export async function renderApp({
  adapters = {},
  environment = undefined,
  windowSize = PORTRAIT,
  wrapper = undefined,
} = {}) {
  environment ??= await createTestEnvironment(adapters);
  if (!setTimeout.clock) {
    installFakeTimers();
  }
  mockAnimationFrames();
  await setWindowSize(windowSize);

  const host = new ServiceHost(environment.adapters);
  let {unmount} = render(<App host={host} />, {wrapper});
  const {services} = await runInApp(() => new Promise(host.store.subscribe));
  const closeApp = () =>
    runInApp(() => {
      unmount();
      return services.disposer.dispose();
    });
  addCleanup(closeApp);

  const restart = async () => {
    await closeApp();
    return renderApp({environment, windowSize});
  };
  const remount = async () => {
    await runInApp(unmount);
    ({unmount} = render(<App host={host} />));
    await advanceTime();
  };
  return {...environment, services, restart, remount};
}
