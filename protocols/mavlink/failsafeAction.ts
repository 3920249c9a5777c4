import type {FailsafeAction} from '../../models/boatStatus';
import {
  FAILSAFE_ACTION,
  FAILSAFE_ENABLE,
  GROUND_STATION,
  ROVER_MODE,
} from './constants';
import type {FirmwareTraits} from './firmware';
import type {Health} from './Health';
import {isArmed, isAutonomous, type Heartbeat} from './heartbeat';
import type {ParameterReader} from './Parameters';

const ACTIVE_IN_HOLD_BIT = 1;

interface ActionFacts {
  heartbeat: Heartbeat;
  health: Health;
  parameters: ParameterReader;
  traits: FirmwareTraits;
  hasPosition: boolean;
  /** SmartRTL ends where the boat was armed. */
  wasArmedAwayFromHome: boolean;
}

/** Null when the parameters do not tell. */
function isTriggeredByLinkLoss({
  heartbeat: {customMode},
  health,
  parameters,
  traits,
}: ActionFacts): boolean | null {
  const linkEnable = parameters.get('FS_GCS_ENABLE');
  const radioEnable = parameters.get('FS_THR_ENABLE');
  // The failsafe watches one system ID, which may not be the app's.
  const isWatchingApp =
    parameters.get(traits.systemIdParameter) === GROUND_STATION.systemId;
  if (linkEnable === null || radioEnable === null || !isWatchingApp) {
    return null;
  }
  // Without a receiver, the app's joystick messages are the radio input.
  const isDetected = linkEnable > 0 || (radioEnable > 0 && !health.hasReceiver);
  // The radio check runs first, so its setting decides whenever it is on.
  const isMissionExempt =
    (radioEnable || linkEnable) === FAILSAFE_ENABLE.EXCEPT_IN_AUTO;
  // The two share one trigger, which does not fire twice.
  const hasTriggered = health.isCritical && health.isRadioLost;
  return (
    isDetected &&
    !hasTriggered &&
    !(customMode === ROVER_MODE.AUTO && isMissionExempt)
  );
}

function getConfiguredAction(facts: ActionFacts): FailsafeAction {
  const {health, parameters, traits} = facts;
  // Without a position the boat falls back to HOLD, but it may have one again when the failsafe acts.
  const requirePosition = (action: FailsafeAction): FailsafeAction =>
    facts.hasPosition && !health.isGpsLost ? action : 'unknown';
  const trackAction = facts.wasArmedAwayFromHome ? 'positionHold' : 'return';
  switch (parameters.get('FS_ACTION')) {
    case FAILSAFE_ACTION.NONE:
      return 'none';
    case FAILSAFE_ACTION.RTL:
      return requirePosition('return');
    case FAILSAFE_ACTION.HOLD:
    case FAILSAFE_ACTION.DISARM:
      return 'stop';
    case FAILSAFE_ACTION.SMART_RTL_OR_RTL:
      return requirePosition(health.isTrackLost ? 'return' : trackAction);
    case FAILSAFE_ACTION.SMART_RTL_OR_HOLD:
      return health.isTrackLost ? 'stop' : requirePosition(trackAction);
    case FAILSAFE_ACTION.LOITER_OR_HOLD:
      return traits.hasLoiterAction ? requirePosition('positionHold') : 'none';
    default:
      return 'unknown';
  }
}

/** What the boat does if the app's messages stop now. */
export function getFailsafeAction(facts: ActionFacts): FailsafeAction {
  const {heartbeat, health, parameters} = facts;
  const isHolding = heartbeat.customMode === ROVER_MODE.HOLD;
  const isActiveInHold =
    ((parameters.get('FS_OPTIONS') ?? 0) & ACTIVE_IN_HOLD_BIT) !== 0;
  if (!isArmed(heartbeat) || (isHolding && !isActiveInHold)) {
    return 'stop';
  }
  // No failsafe acts in RTL.
  if (heartbeat.customMode === ROVER_MODE.RTL) {
    return 'return';
  }
  const isTriggered = isTriggeredByLinkLoss(facts);
  if (isTriggered === null) {
    return 'unknown';
  }
  const action = isTriggered ? getConfiguredAction(facts) : 'none';
  const isThrottleExpiring =
    !isAutonomous(heartbeat) &&
    health.hasReceiver &&
    (parameters.get('RC_OVERRIDE_TIME') ?? -1) >= 0;
  return action === 'none' && (isHolding || isThrottleExpiring)
    ? 'stop'
    : action;
}
