/** @jest-environment node */
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

import {permissionAdapter} from '../../../adapters/native/permissions';
import {setPlatform} from './fakes/setPlatform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const {
  BLUETOOTH_SCAN,
  BLUETOOTH_CONNECT,
  ACCESS_FINE_LOCATION,
  ACCESS_COARSE_LOCATION,
} = PERMISSIONS.ANDROID;
const {BLUETOOTH, LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;
const ANDROID_LOCATION = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

/** The user accepts the prompts for `acceptedPermissions` only. Returns the set of prompted permissions. */
function answerPrompts(acceptedPermissions, requestStatus) {
  const prompted = new Set();
  const getStatuses = (permissions, status) =>
    Object.fromEntries(
      permissions.map(permission => [
        permission,
        status ??
          (prompted.has(permission) && acceptedPermissions.includes(permission)
            ? 'granted'
            : 'denied'),
      ]),
    );
  checkMultiple.mockImplementation(async permissions =>
    getStatuses(permissions),
  );
  requestMultiple.mockReset().mockImplementation(async permissions => {
    permissions.forEach(permission => prompted.add(permission));
    return getStatuses(permissions, requestStatus);
  });
  return prompted;
}

test.each([
  ['android', 30, ANDROID_LOCATION],
  ['android', 31, [BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ...ANDROID_LOCATION]],
  ['ios', '18.0', [BLUETOOTH, LOCATION_WHEN_IN_USE]],
])(
  'on %s %s, Bluetooth prompts for %j',
  async (platform, version, expectedPermissions) => {
    setPlatform(platform, version);
    const prompted = answerPrompts(expectedPermissions);
    expect(await permissionAdapter.request('bluetooth')).toBe(true);
    expect([...prompted]).toEqual(expectedPermissions);
  },
);

test.each([
  [30, false],
  [31, true],
])(
  'on Android API %i with location declined, Bluetooth is granted: %s',
  async (version, isGranted) => {
    setPlatform('android', version);
    answerPrompts([BLUETOOTH_SCAN, BLUETOOTH_CONNECT]);
    expect(await permissionAdapter.request('bluetooth')).toBe(isGranted);
  },
);

test('a reconnection does not repeat the declined location prompt', async () => {
  setPlatform('android');
  answerPrompts([BLUETOOTH_SCAN, BLUETOOTH_CONNECT]);
  await permissionAdapter.request('bluetooth');
  await permissionAdapter.request('bluetooth');
  expect(requestMultiple).toHaveBeenCalledTimes(1);
});

test('approximate location alone is not enough', async () => {
  setPlatform('android');
  answerPrompts([ACCESS_COARSE_LOCATION]);
  expect(await permissionAdapter.request('location')).toBe(false);
});

test('on iOS a radio that is off is not a denial', async () => {
  setPlatform('ios');
  answerPrompts([BLUETOOTH], 'unavailable');
  expect(await permissionAdapter.request('bluetooth')).toBe(true);
});

test('isGranted never prompts', async () => {
  answerPrompts([LOCATION_WHEN_IN_USE]);
  expect(await permissionAdapter.isGranted('location')).toBe(false);
  expect(requestMultiple).not.toHaveBeenCalled();
});
