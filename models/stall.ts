import type {BoatStatus} from './boatStatus';
import {getDistanceM} from './geometry';
import {MAX_FIX_AGE_MS, toPosition, type Position} from './position';

/** A boat under power that stays within this radius for `STALL_TIMEOUT_MS` is aground or caught. */
const STALL_RADIUS_M = 3;
/** Longer than a turn on the spot, or the wait before and after a release. */
const STALL_TIMEOUT_MS = 15_000;

/** How long a boat that should be travelling has stayed at `origin`. */
export interface Stall {
  origin: Position;
  waypointIndex: number | null;
  durationMs: number;
  /** Null after a status without a fix. */
  updatedAtMs: number | null;
}

export function updateStall(
  stall: Stall | null,
  status: BoatStatus,
  nowMs: number,
): Stall | null {
  const {autopilotState, hopperOpen, maneuver, waypointIndex} = status;
  const isTravelling = autopilotState === 'running' || maneuver === 'return';
  if (!isTravelling || hopperOpen.includes(true)) {
    return null;
  }
  const position = toPosition(status);
  if (!position) {
    // A boat waits while it has no fix, so that time does not count.
    return stall && {...stall, updatedAtMs: null};
  }
  if (
    stall?.waypointIndex !== waypointIndex ||
    getDistanceM(stall.origin, position) > STALL_RADIUS_M
  ) {
    return {origin: position, waypointIndex, durationMs: 0, updatedAtMs: nowMs};
  }
  const elapsedMs = Math.min(
    nowMs - (stall.updatedAtMs ?? nowMs),
    MAX_FIX_AGE_MS,
  );
  return {
    ...stall,
    durationMs: stall.durationMs + elapsedMs,
    updatedAtMs: nowMs,
  };
}

export function isStuck(stall: Stall | null): boolean {
  return stall !== null && stall.durationMs >= STALL_TIMEOUT_MS;
}
