import {BackHandler} from 'react-native';

import {addCleanup} from './cleanup';
import {runInApp} from './renderApp';

/** Call before `renderApp`. The returned function presses Android's Back button. */
export function mockBackButton() {
  const handlers = new Set();
  const spy = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      handlers.add(handler);
      return {remove: () => handlers.delete(handler)};
    });
  addCleanup(() => spy.mockRestore());
  // As on Android, the newest handler goes first, and one that returns true ends the event.
  return () =>
    runInApp(() => [...handlers].reverse().some(handler => handler()));
}
