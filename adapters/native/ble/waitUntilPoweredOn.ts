import {type BleManager, State} from 'react-native-ble-plx';

import {ConnectionError} from '../../../models/connectionError';

export const STATE_TIMEOUT_MS = 5000;

function readSettledState(manager: BleManager): Promise<State> {
  return new Promise(resolve => {
    const finishWait = (state: State): void => {
      clearTimeout(timer);
      subscription.remove();
      resolve(state);
    };
    const timer = setTimeout(() => finishWait(State.Unknown), STATE_TIMEOUT_MS);
    const subscription = manager.onStateChange(state => {
      if (state !== State.Unknown && state !== State.Resetting) {
        finishWait(state);
      }
    }, true);
  });
}

/** On iOS a new manager's state is `Unknown` for a moment, and every operation fails until it changes. */
export async function waitUntilPoweredOn(manager: BleManager): Promise<void> {
  const state = await readSettledState(manager);
  if (state !== State.PoweredOn) {
    throw new ConnectionError(
      state === State.Unauthorized ? 'permissionDenied' : 'bluetoothOff',
    );
  }
}
