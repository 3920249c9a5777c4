import {act} from 'react';

import {addCleanup} from './cleanup';

const STEP_MS = 50;
const DEFAULT_TIMEOUT_MS = 30_000;
const SETTLE_TIMEOUT_MS = 120_000;

/** Fakes the timers and clocks until the end of the test. Real I/O still completes. */
export function installFakeTimers(options = {}) {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    ...options,
  });
  addCleanup(() => jest.useRealTimers());
}

/** Advances the fake timers, and lets promises and renders finish. */
export async function advanceTime(durationMs = STEP_MS) {
  const advanceTimers = () => jest.advanceTimersByTimeAsync(durationMs);
  await (globalThis.IS_REACT_ACT_ENVIRONMENT
    ? act(advanceTimers)
    : advanceTimers());
}

/** Advances the fake timers by `stepMs` at a time until `condition` holds. */
export async function waitUntil(
  condition,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  stepMs = STEP_MS,
) {
  for (let elapsedMs = 0; !condition(); elapsedMs += stepMs) {
    if (elapsedMs >= timeoutMs) {
      throw new Error(
        `${condition} is false after ${timeoutMs} ms of fake time`,
      );
    }
    await advanceTime(stepMs);
  }
}

/** Advances the fake timers by at least one step, until `promise` settles. */
export async function waitUntilSettled(promise) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await waitUntil(() => isSettled, SETTLE_TIMEOUT_MS);
  return promise;
}
