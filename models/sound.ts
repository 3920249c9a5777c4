import type {Alert} from './alert';

/** Loud. */
export const ALARM_NAMES = [
  'linkLost',
  'stuck',
  'failsafe',
  'lowBattery',
  'shallow',
] as const;
/** Short and quieter. */
export const CUE_NAMES = ['warning', 'arrival', 'release', 'fish'] as const;

export type SoundName = (typeof ALARM_NAMES | typeof CUE_NAMES)[number];

/** No sound is longer. */
export const SOUND_DURATION_MS = 1200;

/** Null for an alert that only answers the angler's own action. */
export function getAlertSound(alert: Alert): SoundName | null {
  switch (alert.kind) {
    case 'linkLost':
      return alert.severity === 'safety' ? 'linkLost' : 'warning';
    case 'lowBattery':
      return 'lowBattery';
    case 'failsafe':
    case 'noFix':
      return 'failsafe';
    case 'hazardAhead':
    case 'shallowWater':
      return 'shallow';
    case 'tripEnd':
      if (alert.severity === 'info') {
        return alert.outcome.result === 'stopped' ? null : 'arrival';
      }
      return alert.outcome.result === 'stuck' ? 'stuck' : 'warning';
    case 'surveyEnd':
      return alert.severity === 'info' ? 'arrival' : 'warning';
    case 'recordingFailed':
    case 'recordingWithoutPosition':
    case 'suspended':
      return 'warning';
    case 'backgroundRestricted':
    case 'depthLimit':
    case 'homeUnconfirmed':
    case 'linkRestored':
      return null;
  }
}
