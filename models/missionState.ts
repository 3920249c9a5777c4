import type {BaitRelease, ReleaseSummary} from './baitRelease';
import type {BoatStatus, FailsafeAction} from './boatStatus';
import type {Mission, MissionProgress} from './mission';
import type {Position} from './position';
import type {Stall} from './stall';

/**
 * `running` is any motion that the boat controls itself, its failsafe included.
 * `checking` lasts while the boat's state is unknown; `stopping`, until it has confirmed abort.
 */
export type MissionPhase =
  'idle' | 'starting' | 'checking' | 'running' | 'paused' | 'stopping';

/** `stopped` is the angler's Stop; `stuck` is the app's. */
export const STOP_CAUSES = ['stopped', 'stuck'] as const;
export type StopCause = (typeof STOP_CAUSES)[number];

export interface MissionEnd {
  mission: Mission;
  /** `interrupted` is an end that the boat did not report as an arrival, and that the app did not request. */
  outcome: 'arrived' | 'interrupted' | StopCause;
  release: ReleaseSummary;
  releases: BaitRelease[];
  /** Null without a fix. */
  position: Position | null;
  scanIds: string[];
}

/** All that the app knows about one boat's autopilot. Only `reduceMission` changes it. */
export interface MissionState {
  deviceId: string;
  phase: MissionPhase;
  /** Null exactly when `phase` is `idle`. */
  mission: Mission | null;
  /** Null exactly when `phase` is not `stopping`. */
  stop: {cause: StopCause; isAcknowledged: boolean} | null;
  progress: MissionProgress | null;
  releases: BaitRelease[];
  /** Wall-clock time of the last start, which identifies that mission's bait drops. */
  startedAtMs: number;
  /** The scans that were recorded during the mission. */
  scanIds: string[];
  /** The newest status of the current link; null when a command has outdated it. */
  status: BoatStatus | null;
  /** What the boat does without a link; it outlasts `status`. */
  failsafe: FailsafeAction;
  /** True while `arrived` may still be the result of the previous mission. */
  isArrivalStale: boolean;
  /** True from the angler's dismissal until the boat reports again. */
  isDismissed: boolean;
  /** The phase that the last acknowledgement promised, and until when a status may lag behind it. */
  expectation: {phase: MissionPhase; untilMs: number} | null;
  stall: Stall | null;
  /** Set only in the state that results from the event which ended a mission. */
  end: MissionEnd | null;
  /** The releases that the last event confirmed. */
  confirmedReleases: BaitRelease[];
}

export type OpenMissionState = MissionState & {mission: Mission};

/** `nowMs` is monotonic time. */
export type MissionEvent =
  | {type: 'startRequested'; mission: Mission; startedAtMs: number}
  /** `mayBeRunning` is true when `go` was sent and not answered. */
  | {type: 'startFailed'; mayBeRunning: boolean}
  /** The app sent a command that can change what the boat does without a link. */
  | {type: 'commandSent'}
  | {type: 'commandAcknowledged'; phase: 'running' | 'paused'; nowMs: number}
  | {type: 'stopRequested'}
  | {type: 'stopAcknowledged'; nowMs: number}
  | {type: 'statusReceived'; status: BoatStatus; nowMs: number}
  | {type: 'scanStarted'; scanId: string}
  | {type: 'linkClosed'}
  | {type: 'dismissed'};

export function createMissionState(deviceId: string): MissionState {
  return {
    deviceId,
    phase: 'idle',
    mission: null,
    stop: null,
    progress: null,
    releases: [],
    startedAtMs: 0,
    scanIds: [],
    status: null,
    failsafe: 'unknown',
    isArrivalStale: false,
    isDismissed: false,
    expectation: null,
    stall: null,
    end: null,
    confirmedReleases: [],
  };
}

/** The one definition of "on a mission": the boat is under way or paused, or may be. Stop is on screen while it holds. */
export function isOnMission(state: MissionState): state is OpenMissionState {
  return state.mission !== null && !state.isDismissed;
}

/** True when the failsafe of an idle boat can set it in motion. */
export function mayMoveWithoutLink({failsafe, status}: MissionState): boolean {
  return (
    failsafe === 'return' ||
    failsafe === 'positionHold' ||
    (failsafe === 'unknown' && status?.armed === true)
  );
}
