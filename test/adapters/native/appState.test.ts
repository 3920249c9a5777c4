/** @jest-environment node */
import {AppState} from 'react-native';

import {appStateAdapter} from '../../../adapters/native/appState';

function collectChanges(subscribe, statuses) {
  AppState.currentState = 'active';
  const changes = [];
  subscribe(value => changes.push(value));
  statuses.forEach(AppState.addEventListener.mock.lastCall[1]);
  return changes;
}

test.each([
  ['active', true, true],
  ['unknown', true, true],
  ['inactive', true, false],
  ['background', false, false],
])(
  'status %s is foreground: %s, interactive: %s',
  (status, isForeground, isInteractive) => {
    AppState.currentState = status;
    expect(appStateAdapter.isForeground()).toBe(isForeground);
    expect(appStateAdapter.isInteractive()).toBe(isInteractive);
  },
);

test("iOS's Control Centre does not change the foreground", () => {
  expect(
    collectChanges(appStateAdapter.onChange, ['inactive', 'active']),
  ).toEqual([]);
});

test.each(['onChange', 'onInteractiveChange'])(
  "%s reports iOS's inactive and background as one change",
  methodName => {
    expect(
      collectChanges(appStateAdapter[methodName], [
        'inactive',
        'background',
        'active',
      ]),
    ).toEqual([false, true]);
  },
);
