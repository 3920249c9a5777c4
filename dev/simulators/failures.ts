import {createStore, type StoreApi} from 'zustand/vanilla';

const NO_FAILURES = {
  /** Every link drops its bytes silently, and no device advertises or answers. */
  signalLoss: false,
  gpsLoss: false,
  /** Devices report a position 5 km north of the true one, and steer by the true one. */
  gpsJump: false,
  lowBattery: false,
  /** Devices refuse every command but abort. */
  refusal: false,
  /** Links damage some of the bytes that devices send. */
  corruptBytes: false,
  /** Links are slower than the joystick rate and the echo rate. */
  limitedBandwidth: false,
  declinedPairing: false,
  permissionDenied: false,
  bluetoothOff: false,
  offline: false,
};

export type Failures = typeof NO_FAILURES;
export type FailureName = keyof Failures;
export type FailureStore = StoreApi<Failures>;

export const FAILURE_NAMES = Object.keys(NO_FAILURES) as FailureName[];

export function createFailureStore(): FailureStore {
  return createStore<Failures>(() => NO_FAILURES);
}
