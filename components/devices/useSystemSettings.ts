import {useEffect, useEffectEvent, useRef} from 'react';

import {useServices} from '../generic/hooks/useServices';

export type SettingsPage =
  'openAppSettings' | 'openBluetoothSettings' | 'openWifiSettings';

/**
 * Returns a function that opens a page of the system settings; `onReturn` runs when the user comes back.
 * Other returns to the foreground are ignored, because on Android a permission prompt causes one too.
 */
export function useSystemSettings(
  onReturn: () => void,
): (page: SettingsPage) => void {
  const {appState, systemSettings} = useServices().adapters;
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
  return page => {
    isSettingsOpen.current = true;
    void systemSettings[page]();
  };
}
