import {AppState, type AppStateStatus} from 'react-native';

import type {AppStateAdapter} from '../system';

/** iOS is `inactive` under Control Centre or a call, where touches no longer reach the joystick. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background' && status !== 'inactive';
}

export const appStateAdapter: AppStateAdapter = {
  isForeground: () => isForegroundStatus(AppState.currentState),

  onChange: listener => {
    let isForeground = isForegroundStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', status => {
      if (isForegroundStatus(status) !== isForeground) {
        isForeground = !isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
