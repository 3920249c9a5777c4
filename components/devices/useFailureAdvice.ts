import {useTranslation} from 'react-i18next';

import type {ConnectionFailure} from '../../models/connectionError';
import type {Device} from '../../models/device';
import type {ButtonProps} from '../generic/buttons/Button';
import {type SettingsPage, useSystemSettings} from './useSystemSettings';

type FailureKey =
  | Exclude<ConnectionFailure, 'unreachable'>
  | 'unreachableBluetooth'
  | 'unreachableWifi';

const SETTINGS_PAGES: Partial<Record<FailureKey, SettingsPage>> = {
  permissionDenied: 'openAppSettings',
  bluetoothOff: 'openBluetoothSettings',
  unreachableWifi: 'openWifiSettings',
  differentDevice: 'openWifiSettings',
};

const SETTINGS_LABEL_KEYS = {
  openAppSettings: 'common.openSettings',
  openBluetoothSettings: 'devices.openBluetoothSettings',
  openWifiSettings: 'devices.openWifiSettings',
} as const;

const UNREACHABLE_KEYS = {
  ble: 'unreachableBluetooth',
  wifi: 'unreachableWifi',
} as const;

export interface FailureAdvice {
  title: string;
  message: string;
  /** Opens the system settings where the cause can be fixed, if there are any. */
  settingsAction?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** `onRetry` runs when the user returns from the system settings. */
export function useFailureAdvice(
  failure: ConnectionFailure,
  transport: Device['transport'],
  onRetry: () => void,
): FailureAdvice {
  const {t} = useTranslation();
  const openSettings = useSystemSettings(onRetry);
  const key = failure === 'unreachable' ? UNREACHABLE_KEYS[transport] : failure;
  const page = SETTINGS_PAGES[key];
  return {
    title: t(`devices.failures.${key}.title`),
    message: t(`devices.failures.${key}.message`),
    settingsAction: page && {
      label: t(SETTINGS_LABEL_KEYS[page]),
      onPress: () => openSettings(page),
    },
  };
}
