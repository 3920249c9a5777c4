import {
  createReleases,
  isReleased,
  markPendingUnconfirmed,
  summarizeReleases,
  updateReleases,
} from './baitRelease';
import {type BoatStatus, isUnderWay} from './boatStatus';
import {computeProgress, type Mission, UNKNOWN_MISSION} from './mission';
import {
  createMissionState,
  mayMoveWithoutLink,
  type MissionEnd,
  type MissionEvent,
  type MissionPhase,
  type MissionState,
  type StopCause,
} from './missionState';
import {toMissionIndex} from './missionWaypoint';
import {toPosition} from './position';
import {isStuck, updateStall} from './stall';

/** A status can be older than the acknowledgement before it, so one that contradicts it is ignored this long. */
const STATUS_LAG_MS = 2500;

/** The mission state machine of one boat. The boat's status takes precedence over what the app requested. */
export function reduceMission(
  previous: MissionState,
  event: MissionEvent,
): MissionState {
  const state = {...previous, end: null, confirmedReleases: []};
  switch (event.type) {
    case 'startRequested':
      return {
        ...beginMission(state, event.mission),
        startedAtMs: event.startedAtMs,
      };
    case 'startFailed':
      return failStart(state, event.mayBeRunning);
    case 'commandSent':
      return {...state, failsafe: 'unknown'};
    case 'commandAcknowledged':
      if (!state.mission || state.stop) {
        return state;
      }
      return {
        ...expectPhase(state, event.phase, event.nowMs),
        phase: event.phase,
        status: null,
        isArrivalStale: false,
      };
    case 'stopRequested':
      return state.mission ? requestStop(state, 'stopped') : state;
    case 'stopAcknowledged':
      return acknowledgeStop(state, event.nowMs);
    case 'statusReceived':
      return applyStatus(state, event.status, event.nowMs);
    case 'scanStarted':
      return state.mission && !state.scanIds.includes(event.scanId)
        ? {...state, scanIds: [...state.scanIds, event.scanId]}
        : state;
    case 'linkClosed':
      return closeLink(state);
    case 'dismissed':
      return {...state, isDismissed: state.mission !== null};
  }
}

function getReportedPhase(status: BoatStatus): MissionPhase {
  if (isUnderWay(status)) {
    return 'running';
  }
  return status.autopilotState === 'paused' ? 'paused' : 'idle';
}

function hasArrived({isArrivalStale, mission, status}: MissionState): boolean {
  return (
    status?.autopilotState === 'arrived' &&
    !isArrivalStale &&
    mission?.kind !== 'unknown'
  );
}

function expectPhase(
  state: MissionState,
  phase: MissionPhase,
  nowMs: number,
): MissionState {
  return {...state, expectation: {phase, untilMs: nowMs + STATUS_LAG_MS}};
}

function clearMission(state: MissionState): MissionState {
  const {status, failsafe, expectation, startedAtMs, confirmedReleases} = state;
  return {
    ...createMissionState(state.deviceId),
    status,
    failsafe,
    expectation,
    startedAtMs,
    confirmedReleases,
  };
}

function beginMission(state: MissionState, mission: Mission): MissionState {
  const {waypoints} = mission;
  return {
    ...clearMission(state),
    mission,
    phase: 'starting',
    progress: computeProgress(mission, {
      position: waypoints[0],
      waypointIndex: 1,
      speedMps: null,
    }),
    releases: createReleases(waypoints),
    isArrivalStale: state.status?.autopilotState === 'arrived',
  };
}

function failStart(state: MissionState, mayBeRunning: boolean): MissionState {
  if (state.stop) {
    return state;
  }
  if (mayBeRunning) {
    return {...state, phase: 'checking'};
  }
  return state.status ? clearMission(state) : closeLink(clearMission(state));
}

function endMission(state: MissionState): MissionState {
  const {mission, releases, scanIds, status, stop} = state;
  if (!mission || state.isDismissed || (mission.kind === 'unknown' && !stop)) {
    return clearMission(state);
  }
  const end: MissionEnd = {
    mission,
    outcome: hasArrived(state) ? 'arrived' : (stop?.cause ?? 'interrupted'),
    release: summarizeReleases(releases),
    releases,
    position: status && toPosition(status),
    scanIds,
  };
  return {...clearMission(state), end};
}

function requestStop(state: MissionState, cause: StopCause): MissionState {
  return {
    ...state,
    phase: 'stopping',
    stop: {cause: state.stop?.cause ?? cause, isAcknowledged: false},
  };
}

/** The outcome needs a status as well, because the mission may have ended before abort reached the boat. */
function acknowledgeStop(state: MissionState, nowMs: number): MissionState {
  const {status, stop} = state;
  if (!stop) {
    return state;
  }
  const next: MissionState = {
    ...expectPhase(state, 'idle', nowMs),
    stop: {...stop, isAcknowledged: true},
    failsafe: 'stop',
  };
  return status && getReportedPhase(status) === 'idle'
    ? endMission(next)
    : next;
}

function closeLink(previous: MissionState): MissionState {
  const state = {...previous, status: null, expectation: null, stall: null};
  if (state.stop?.isAcknowledged) {
    return endMission(state);
  }
  if (state.mission) {
    return {
      ...state,
      phase: state.stop ? 'stopping' : 'checking',
      releases: markPendingUnconfirmed(state.releases),
    };
  }
  return mayMoveWithoutLink(previous)
    ? {...state, mission: UNKNOWN_MISSION, phase: 'checking'}
    : state;
}

function applyStatus(
  previous: MissionState,
  status: BoatStatus,
  nowMs: number,
): MissionState {
  const {expectation} = previous;
  const phase = getReportedPhase(status);
  if (
    previous.phase === 'starting' ||
    (expectation && expectation.phase !== phase && nowMs < expectation.untilMs)
  ) {
    return previous;
  }
  const state = addEvidence(previous, status);
  if (state.stop && !(state.stop.isAcknowledged && phase === 'idle')) {
    // A boat that still moves after its acknowledgement gets abort again.
    return {...requestStop(state, state.stop.cause), isDismissed: false};
  }
  if (phase === 'idle') {
    return endMission(state);
  }
  // A boat can stay under power after its last waypoint, which then needs a Stop of its own.
  const isComplete = state.mission !== null && hasArrived(state);
  return followBoat(isComplete ? endMission(state) : state, status, nowMs);
}

function addEvidence(state: MissionState, status: BoatStatus): MissionState {
  const isArrivalStale =
    state.isArrivalStale && status.autopilotState === 'arrived';
  const releases = isArrivalStale
    ? state.releases
    : updateReleases(state.releases, state.mission?.waypoints ?? [], status);
  return {
    ...state,
    status,
    failsafe: status.failsafe,
    expectation: null,
    isArrivalStale,
    releases,
    confirmedReleases: releases.filter(
      (release, index) =>
        isReleased(release) && !isReleased(state.releases[index]),
    ),
  };
}

function followBoat(
  previous: MissionState,
  status: BoatStatus,
  nowMs: number,
): MissionState {
  const mission = previous.mission ?? UNKNOWN_MISSION;
  const position = toPosition(status);
  const waypointIndex = toMissionIndex(mission.waypoints, status.waypointIndex);
  const progress = position
    ? computeProgress(
        mission,
        {...status, position, waypointIndex},
        previous.progress,
      )
    : previous.progress && {...previous.progress, remainingMs: null};
  const state: MissionState = {
    ...previous,
    mission,
    phase: getReportedPhase(status),
    progress: status.maneuver ? null : progress,
    isDismissed: false,
    stall: updateStall(previous.stall, status, nowMs),
  };
  return isStuck(state.stall) ? requestStop(state, 'stuck') : state;
}
