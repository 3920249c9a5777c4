import type {AutopilotState} from '../../models/boatStatus';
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
  const isFinishedInAuto =
    isComplete && heartbeat.customMode === ROVER_MODE.AUTO;
  if (isArmed(heartbeat) && isAutonomous(heartbeat) && !isFinishedInAuto) {
    return 'running';
  }
  if (stopCause === 'abort') {
    return 'aborted';
  }
  if (stopCause === 'upload') {
    return 'idle';
  }
  if (isComplete) {
    return 'arrived';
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
