/** @jest-environment node */
import {Linking} from 'react-native';

import {createSystemSettingsAdapter} from '../../../adapters/native/systemSettings';
import {setPlatform} from './fakes/setPlatform';

test.each([
  ['openWifiSettings', 'android.settings.WIFI_SETTINGS'],
  ['openBluetoothSettings', 'android.settings.BLUETOOTH_SETTINGS'],
])('on Android, %s sends %s', async (method, action) => {
  setPlatform('android');
  await createSystemSettingsAdapter()[method]();
  expect(Linking.sendIntent).toHaveBeenLastCalledWith(action);
});

test("on iOS the app's own settings open instead", async () => {
  setPlatform('ios');
  const systemSettings = createSystemSettingsAdapter();
  await systemSettings.openWifiSettings();
  expect(systemSettings.canOpenRadioSettings).toBe(false);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
