import {Linking, Platform} from 'react-native';

import type {SystemSettingsAdapter} from '../system';

export function createSystemSettingsAdapter(): SystemSettingsAdapter {
  // iOS has no public link to its Wi-Fi or Bluetooth page.
  const canOpenRadioSettings = Platform.OS === 'android';
  const openRadioSettings = (action: string): Promise<void> =>
    canOpenRadioSettings ? Linking.sendIntent(action) : Linking.openSettings();
  return {
    canOpenRadioSettings,
    openAppSettings: () => Linking.openSettings(),
    openWifiSettings: () => openRadioSettings('android.settings.WIFI_SETTINGS'),
    openBluetoothSettings: () =>
      openRadioSettings('android.settings.BLUETOOTH_SETTINGS'),
  };
}
