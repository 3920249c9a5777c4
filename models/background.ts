import type {Operation} from './operation';

/**
 * What keeps the app running off screen: Android's foreground service, or one of two background modes on iOS.
 * `bluetooth` lasts only about 10 s beyond the last received data.
 */
export type BackgroundMode = 'service' | 'location' | 'bluetooth';

/** Why a link would drop off screen: iOS has no location permission, or Android refused the service. */
export type BackgroundRestriction = 'noLocation' | 'noService';

export const IDLE_TIMEOUT_MINUTES = 15;
/** A boat that finishes a survey out of range can be silent for longer than the idle timeout. */
export const AWAY_TIMEOUT_MINUTES = 60;

/** Everything that decides whether the app must run off screen. */
export interface Workload {
  /** A device is connected, connecting or being retried. */
  hasLink: boolean;
  hasBluetoothLink: boolean;
  hasNetworkLink: boolean;
  operation: Operation | 'transfer' | null;
  /** The boat is under way, a sonar alarm is armed, or an operation other than a mission runs. */
  isBusy: boolean;
  /** A boat is away from Home, or on a mission, which may be paused or out of reach. */
  isBoatAway: boolean;
}

export function hasWork({hasLink, operation}: Workload): boolean {
  return hasLink || operation === 'transfer';
}

/** How long `workload` may keep the app running off screen; null is for as long as it lasts. */
export function getBackgroundTimeoutMs({
  isBusy,
  isBoatAway,
}: Workload): number | null {
  const minutes = isBoatAway ? AWAY_TIMEOUT_MINUTES : IDLE_TIMEOUT_MINUTES;
  return isBusy ? null : minutes * 60_000;
}
