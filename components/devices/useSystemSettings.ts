import {useEffect, useEffectEvent, useRef} from 'react';

import {useServices} from '../generic/hooks/useServices';
import {useConnectionActions} from './useConnectionActions';

export type SettingsPage =
  'openAppSettings' | 'openBluetoothSettings' | 'openWifiSettings';

/**
 * Returns a function that opens a page of the system settings; `onReturn` runs when the user comes back.
 * Other returns to the foreground are ignored, because on Android a permission prompt causes one too.
 */
export function useSystemSettings(
  onReturn: () => void,
): (page: SettingsPage) => Promise<void> {
  const {appState, systemSettings} = useServices().adapters;
  const {confirmWifiChange} = useConnectionActions();
  const isSettingsOpen = useRef(false);
  const handleAppState = useEffectEvent((isForeground: boolean) => {
    if (isForeground && isSettingsOpen.current) {
      isSettingsOpen.current = false;
      onReturn();
    }
  });
  useEffect(
    () => appState.onChange(isForeground => handleAppState(isForeground)),
    [appState],
  );
  return async page => {
    if (page === 'openWifiSettings' && !(await confirmWifiChange())) {
      return;
    }
    isSettingsOpen.current = true;
    void systemSettings[page]();
  };
}
