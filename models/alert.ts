import type {BackgroundRestriction} from './background';
import type {FailsafeCause} from './boatStatus';
import type {DeviceKind} from './device';
import type {Hazard} from './hazard';
import type {Mission} from './mission';
import type {SurveyPass} from './surveyCoverage';
import type {TripOutcome} from './tripOutcome';

/** `info` is shown once. The others stay on screen until they end or are acknowledged, `safety` first. */
export const ALERT_SEVERITIES = ['safety', 'warning', 'info'] as const;
export type AlertSeverity = (typeof ALERT_SEVERITIES)[number];

/** `deferred`: the scan is on disk, but is completed only at the next launch. */
export type RecordingFailure = 'diskFull' | 'writeFailed' | 'deferred';

type AlertCause =
  | {
      kind: 'lowBattery';
      deviceKind: DeviceKind;
      name: string;
      percentage: number;
    }
  | {kind: 'recordingWithoutPosition'}
  | {kind: 'recordingFailed'; failure: RecordingFailure; hasSavedScan: boolean}
  | {kind: 'failsafe'; cause: FailsafeCause}
  /** The boat is under way without a position. */
  | {kind: 'noFix'}
  /** The boat discards readings deeper than `limitM`, and has just met one. */
  | {kind: 'depthLimit'; limitM: number}
  /** The joystick is taking the boat towards `hazard`. */
  | {kind: 'hazardAhead'; hazard: Hazard}
  | {kind: 'linkLost'; name: string}
  /** A `linkLost` alert has ended in the background. */
  | {kind: 'linkRestored'; name: string; durationMs: number}
  | {kind: 'shallowWater'; limitM: number}
  | {kind: 'backgroundRestricted'; restriction: BackgroundRestriction}
  /** The angler has left the app during an operation, in spite of a restriction. */
  | {kind: 'suspended'}
  | {kind: 'tripEnd'; outcome: TripOutcome}
  | ({kind: 'surveyEnd'; passes: SurveyPass[]} & Pick<
      Mission,
      'surveyArea' | 'deferredPassCount'
    >)
  | {kind: 'homeUnconfirmed'; distanceM: number; hasLeftLaunch: boolean};

export type Alert = AlertCause & {
  severity: AlertSeverity;
  /** With `kind` it identifies the alert. Omitted when there is only one of the kind. */
  deviceId?: string;
};

export type AlertKey = Pick<Alert, 'kind' | 'deviceId'>;

export function getAlertId({kind, deviceId = ''}: AlertKey): string {
  return `${kind}/${deviceId}`;
}
