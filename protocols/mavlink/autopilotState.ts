import type {AutopilotState, Maneuver} from '../../models/boatStatus';
import {MISSION_STATE, ROVER_MODE} from './constants';
import {isArmed, isAutonomous, type Heartbeat} from './heartbeat';
import type {MessageFields} from './messages';
import {FIRST_ITEM_SEQ} from './missionItems';

export type MissionProgress = MessageFields<'MISSION_CURRENT'>;

/** Why the boat is not running a mission; `unknown` on a new link. */
export type StopCause = 'unknown' | 'upload' | 'interruption' | 'abort';

/**
 * A paused and an aborted mission are both HOLD to the boat. An abort therefore also rewinds the mission, and a new link
 * tells them apart by the current item: the first is the boat's own position, which a started mission has left behind.
 */
export function getAutopilotState(
  heartbeat: Heartbeat,
  {seq, missionState}: MissionProgress,
  stopCause: StopCause,
): AutopilotState {
  const isComplete = missionState === MISSION_STATE.COMPLETE;
  // The boat stays in AUTO after its last waypoint.
  if (
    isArmed(heartbeat) &&
    heartbeat.customMode === ROVER_MODE.AUTO &&
    !isComplete
  ) {
    return 'running';
  }
  if (stopCause === 'upload') {
    return 'idle';
  }
  if (isComplete) {
    return 'arrived';
  }
  if (stopCause === 'abort') {
    return 'aborted';
  }
  // Disarming resets the boat's mission, so nothing is left to resume.
  if (!isArmed(heartbeat)) {
    return stopCause === 'interruption' ? 'aborted' : 'idle';
  }
  if (stopCause === 'interruption' || seq > FIRST_ITEM_SEQ) {
    return 'paused';
  }
  return seq === FIRST_ITEM_SEQ ? 'aborted' : 'idle';
}

interface ManeuverFacts {
  /** The mission is complete, and MIS_DONE_BEHAVE may make the boat loiter in AUTO. */
  isLoiteringAfterMission: boolean;
  hasReturned: boolean;
}

export function getManeuver(
  heartbeat: Heartbeat,
  {isLoiteringAfterMission, hasReturned}: ManeuverFacts,
): Maneuver | null {
  if (!isArmed(heartbeat) || !isAutonomous(heartbeat)) {
    return null;
  }
  switch (heartbeat.customMode) {
    case ROVER_MODE.AUTO:
      return isLoiteringAfterMission ? 'positionHold' : null;
    case ROVER_MODE.LOITER:
      return 'positionHold';
    case ROVER_MODE.RTL:
    case ROVER_MODE.SMART_RTL:
      return hasReturned ? 'positionHold' : 'return';
    default:
      return 'other';
  }
}
