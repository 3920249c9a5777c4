import {AppState, type AppStateStatus} from 'react-native';

import type {Listener, Unsubscribe} from '../../models/emitter';
import type {AppStateAdapter} from '../system';

function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

function isInteractiveStatus(status: AppStateStatus): boolean {
  return isForegroundStatus(status) && status !== 'inactive';
}

function subscribeToCondition(
  condition: (status: AppStateStatus) => boolean,
  listener: Listener<boolean>,
): Unsubscribe {
  let isMet = condition(AppState.currentState);
  const subscription = AppState.addEventListener('change', status => {
    if (condition(status) !== isMet) {
      isMet = !isMet;
      listener(isMet);
    }
  });
  return () => subscription.remove();
}

export const appStateAdapter: AppStateAdapter = {
  isForeground: () => isForegroundStatus(AppState.currentState),
  onChange: listener => subscribeToCondition(isForegroundStatus, listener),
  isInteractive: () => isInteractiveStatus(AppState.currentState),
  onInteractiveChange: listener =>
    subscribeToCondition(isInteractiveStatus, listener),
};
