import type {Position} from './position';

/** Home, or a stored mission, that is older than this belongs to an earlier session. */
const MAX_SESSION_AGE_MS = 12 * 60 * 60 * 1000;
/** A boat that connects farther from Home than this may be on another swim or lake. */
export const HOME_CONFIRMATION_DISTANCE_M = 200;
/** Within this distance the boat counts as being at Home. */
export const AT_HOME_DISTANCE_M = 3;

export interface Home {
  deviceId: string;
  position: Position;
  /** Epoch milliseconds, because the age must survive a restart. */
  setAtMs: number;
  /** The boat's outbound path, oldest point first, with loops cut. */
  trail: Position[];
}

/** A time far in the future means that the clock was changed, which makes the age unknown. */
export function isSessionExpired(startMs: number): boolean {
  return Math.abs(Date.now() - startMs) > MAX_SESSION_AGE_MS;
}
