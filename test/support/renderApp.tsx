import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {App} from '../../App';
import {ServiceHost} from '../../services/ServiceHost';
import {addCleanup} from './cleanup';
import {createTestEnvironment} from './createTestEnvironment';

const PORTRAIT = {width: 390, height: 844};
export const LANDSCAPE = {width: 844, height: 390};

const SETTLE_TIME_MS = 50;
const TASK_TIMEOUT_MS = 120_000;

/** Advances the fake timers, and lets promises and renders finish. */
export function advanceTime(durationMs = SETTLE_TIME_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Calls services from a test, advancing the fake timers until `task` settles. */
export async function runInApp(task) {
  let result;
  let isSettled = false;
  await act(async () => {
    result = Promise.resolve(task());
    const markSettled = () => (isSettled = true);
    result.then(markSettled, markSettled);
  });
  for (
    let elapsedMs = 0;
    elapsedMs < TASK_TIMEOUT_MS;
    elapsedMs += SETTLE_TIME_MS
  ) {
    await advanceTime();
    if (isSettled) {
      return result;
    }
  }
  throw new Error(
    `task did not settle within ${TASK_TIMEOUT_MS} ms of simulated time`,
  );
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
} = {}) {
  environment ??= await createTestEnvironment(adapters);
  if (!setTimeout.clock) {
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
    addCleanup(() => jest.useRealTimers());
  }
  await setWindowSize(windowSize);

  const host = new ServiceHost(environment.adapters);
  let {unmount} = render(<App host={host} />);
  const {services} = await runInApp(
    () => new Promise(resolve => host.store.subscribe(resolve)),
  );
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
