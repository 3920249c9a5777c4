import {Platform} from 'react-native';
import notifee, {AuthorizationStatus} from 'react-native-notify-kit';
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

import type {PermissionAdapter, PermissionName} from '../system';

const ANDROID_12_API_LEVEL = 31;

function getRequiredPermissions(name: 'bluetooth' | 'location'): Permission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return [name === 'bluetooth' ? IOS.BLUETOOTH : IOS.LOCATION_WHEN_IN_USE];
  }
  // Before Android 12, a scan needs location and no Bluetooth permission.
  // From Android 12, precise location can only be requested together with approximate location.
  return name === 'bluetooth' && Platform.Version >= ANDROID_12_API_LEVEL
    ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
}

async function isGranted(name: PermissionName): Promise<boolean> {
  if (name === 'notifications') {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.AUTHORIZED;
  }
  const statuses = await checkMultiple(getRequiredPermissions(name));
  return Object.values(statuses).every(status => status === RESULTS.GRANTED);
}

export const permissionAdapter: PermissionAdapter = {
  isGranted,

  request: async name => {
    // Each reconnection comes here, and must not repeat a location prompt that the user declined.
    if (await isGranted(name)) {
      return true;
    }
    if (name === 'notifications') {
      // The handler of react-native-permissions would link Apple's push registration.
      await notifee.requestPermission({badge: false, carPlay: false});
      return isGranted(name);
    }
    // Connecting a boat asks for location too, but a scan that does not need it works without it.
    await requestMultiple([
      ...getRequiredPermissions(name),
      ...getRequiredPermissions('location'),
    ]);
    // On iOS the request's own result is `unavailable` while the radio is off, even when granted.
    return isGranted(name);
  },
};
