/** @jest-environment node */
import NetInfo from '@react-native-community/netinfo';

import {createNetworkAdapter} from '../../../adapters/native/network';
import {setPlatform} from './fakes/setPlatform';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const emitState = state => NetInfo.addEventListener.mock.lastCall[0](state);

test("the library's reachability request is turned off before the first listener starts it", () => {
  createNetworkAdapter();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
  expect(NetInfo.configure.mock.invocationCallOrder.at(-1)).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder.at(-1),
  );
});

test.each([
  ['android', true, true, true],
  ['android', true, false, false],
  ['android', null, null, true],
  ['ios', true, false, true],
  ['ios', false, false, false],
])(
  'on %s, isConnected %s and isInternetReachable %s give isOnline %s',
  (platform, isConnected, isInternetReachable, isOnline) => {
    setPlatform(platform);
    const network = createNetworkAdapter();
    emitState({isConnected, isInternetReachable});
    expect(network.isOnline()).toBe(isOnline);
  },
);

test('only changes are reported', () => {
  const listener = jest.fn();
  createNetworkAdapter().onChange(listener);
  [true, false, false, true].forEach(isConnected => emitState({isConnected}));
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
