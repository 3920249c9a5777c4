import {addCleanup} from './cleanup';

/** Fakes the timers and clocks until the end of the test. Real I/O still completes. */
export function installFakeTimers(options = {}) {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    ...options,
  });
  addCleanup(() => jest.useRealTimers());
}
