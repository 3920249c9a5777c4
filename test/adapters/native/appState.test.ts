import {AppState} from 'react-native';

import {appStateAdapter} from '../../../adapters/native/appState';

test.each([
  ['active', true],
  ['unknown', true],
  ['inactive', false],
  ['background', false],
])('status %s is foreground: %s', (status, isForeground) => {
  AppState.currentState = status;
  expect(appStateAdapter.isForeground()).toBe(isForeground);
});

test("iOS's inactive and background are one change", () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  appStateAdapter.onChange(listener);
  ['inactive', 'background', 'active'].forEach(
    AppState.addEventListener.mock.lastCall[1],
  );
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
