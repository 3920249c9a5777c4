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
export const UNREACHABLE_TIMEOUT_MINUTES = 60;

/** Everything that decides whether the app must run off screen. */
export interface Workload {
  /** A device is connected, or its link is being retried. */
  hasLink: boolean;
  hasBluetoothLink: boolean;
  hasNetworkLink: boolean;
  /** The boat's link is being retried, or else the sonar's. */
  isRetrying: boolean;
  operation: Operation | 'transfer' | null;
  /** The boat is away from Home, or a sonar without a boat has an alarm set. */
  isMonitoring: boolean;
}

export function hasWork({hasLink, operation}: Workload): boolean {
  return hasLink || operation === 'transfer';
}

/** How long `workload` may keep the app running off screen; null is for as long as it lasts. */
export function getBackgroundTimeoutMs({
  operation,
  isRetrying,
  isMonitoring,
}: Workload): number | null {
  if (operation === 'mission' && isRetrying) {
    return UNREACHABLE_TIMEOUT_MINUTES * 60_000;
  }
  return operation || isMonitoring ? null : IDLE_TIMEOUT_MINUTES * 60_000;
}
