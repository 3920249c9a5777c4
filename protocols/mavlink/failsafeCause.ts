import type {FailsafeCause} from '../../models/boatStatus';
import {FAILSAFE_ACTION, ROVER_MODE} from './constants';
import type {Health} from './Health';
import {isArmed, type Heartbeat} from './heartbeat';
import type {ParameterReader} from './Parameters';

/** In order of precedence. */
const CAUSES: FailsafeCause[] = ['gps', 'fence', 'battery', 'radio', 'link'];
const FAILSAFE_MODES = [
  ROVER_MODE.HOLD,
  ROVER_MODE.LOITER,
  ROVER_MODE.RTL,
  ROVER_MODE.SMART_RTL,
];
/** A condition and the change of mode that it caused arrive in separate streams, in either order. */
const EVIDENCE_WINDOW_MS = 5000;

interface CauseFacts {
  heartbeat: Heartbeat;
  health: Health;
  parameters: ParameterReader;
  /** When the boat entered its present state without the app asking; null when the app asked. */
  takeoverAtMs: number | null;
}

/** The boat does not say why it changed its mode, so the cause is the condition that began at the same time. */
export function getFailsafeCause({
  heartbeat,
  health,
  parameters,
  takeoverAtMs,
}: CauseFacts): FailsafeCause | null {
  const {customMode} = heartbeat;
  if (
    takeoverAtMs === null ||
    (isArmed(heartbeat) && !FAILSAFE_MODES.includes(customMode))
  ) {
    return null;
  }
  const isStopped = !isArmed(heartbeat) || customMode === ROVER_MODE.HOLD;
  const isCause = (cause: FailsafeCause): boolean => {
    const delayMs =
      (health.onsetTimesMs.get(cause) ?? -Infinity) - takeoverAtMs;
    if (cause === 'link') {
      // Its evidence arrives when the link is back, however late.
      return delayMs >= -EVIDENCE_WINDOW_MS;
    }
    if (Math.abs(delayMs) > EVIDENCE_WINDOW_MS) {
      return false;
    }
    if (cause === 'battery') {
      const hasAction =
        parameters.get('BATT_FS_LOW_ACT') !== FAILSAFE_ACTION.NONE;
      return health.hasSeenBatteryFail || (hasAction && !isStopped);
    }
    // A return outlasts the breach or radio loss that started it. The GPS failsafe only ever stops the boat.
    return isStopped
      ? health.getActiveCauses().includes(cause)
      : cause !== 'gps';
  };
  return CAUSES.find(isCause) ?? null;
}
