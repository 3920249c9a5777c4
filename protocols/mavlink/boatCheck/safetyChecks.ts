import {getCalibrationParameterNames} from '../calibration';
import {
  FAILSAFE_ACTION,
  FAILSAFE_ENABLE,
  FRAME_CLASS_BOAT,
  GROUND_STATION,
  MANUAL_CONTROL_TIMEOUT_MS,
  MISSION_DONE_BEHAVIOR,
} from '../constants';
import {checkValue, type CheckFacts, type CheckResult} from './check';

const SAFEST_ACTION = {FS_ACTION: FAILSAFE_ACTION.SMART_RTL_OR_HOLD};
/** The shortest that ArduPilot documents. */
const SHORTEST_TIMEOUTS_S = {FS_GCS_TIMEOUT: 2, FS_TIMEOUT: 1};
const OVERRIDE_TIME_S = MANUAL_CONTROL_TIMEOUT_MS / 1000;
/** ArduPilot's default. It is enough where the throttle expires by itself. */
const MAX_DELAY_WITH_RECEIVER_S = 6.5;
const IGNORE_OVERRIDES_BIT = 2;

/** Driving is blocked until all of these are known. The calibration is first, because ending an old throttle needs it. */
export function getDrivingParameterNames({
  parameters,
  traits,
}: Pick<CheckFacts, 'parameters' | 'traits'>): string[] {
  return [
    ...getCalibrationParameterNames(parameters),
    'FS_THR_ENABLE',
    'RC_OVERRIDE_TIME',
    'RC_OPTIONS',
    traits.systemIdParameter,
    'FS_GCS_ENABLE',
    'FS_ACTION',
    'FS_TIMEOUT',
    ...(traits.hasFailsafeOptions ? ['FS_GCS_TIMEOUT', 'FS_OPTIONS'] : []),
  ];
}

/** Trips are blocked until these are known too. */
export const TRIP_PARAMETER_NAMES = [
  'MIS_RESTART',
  'MIS_DONE_BEHAVE',
  'FRAME_CLASS',
  'BATT_MONITOR',
];

function checkAction({
  parameters,
  traits,
  mayNeedStraightReturn,
}: CheckFacts): CheckResult[] {
  const {RTL, HOLD, SMART_RTL_OR_RTL, SMART_RTL_OR_HOLD, DISARM} =
    FAILSAFE_ACTION;
  const action = parameters.get('FS_ACTION') ?? SMART_RTL_OR_HOLD;
  const isStraight = action === RTL || action === SMART_RTL_OR_RTL;
  const isStaying =
    action === HOLD ||
    action === DISARM ||
    (action === FAILSAFE_ACTION.LOITER_OR_HOLD && traits.hasLoiterAction);
  const isInert = !isStraight && !isStaying && action !== SMART_RTL_OR_HOLD;
  return [
    {code: 'linkFailsafeOff', isFailed: isInert, correction: SAFEST_ACTION},
    {
      code: 'failsafeReturnsStraight',
      isFailed: isStraight && !(action === RTL && mayNeedStraightReturn),
      correction: SAFEST_ACTION,
    },
    {
      code: 'failsafeDoesNotReturn',
      isFailed: isStaying,
      correction: SAFEST_ACTION,
    },
  ];
}

function checkTimeouts({parameters, health}: CheckFacts): CheckResult[] {
  const timeouts = Object.entries(SHORTEST_TIMEOUTS_S).filter(
    ([name]) => parameters.get(name) !== null,
  );
  const delayS = timeouts.reduce(
    (sum, [name]) => sum + (parameters.get(name) ?? 0),
    0,
  );
  const maxDelayS = health.hasReceiver
    ? MAX_DELAY_WITH_RECEIVER_S
    : OVERRIDE_TIME_S;
  const overrideTimeS = parameters.get('RC_OVERRIDE_TIME') ?? OVERRIDE_TIME_S;
  const correction = {RC_OVERRIDE_TIME: OVERRIDE_TIME_S};
  return [
    {
      code: 'linkFailsafeSlow',
      isFailed: delayS > maxDelayS,
      correction: Object.fromEntries(timeouts),
    },
    {
      code: 'linkFailsafeSlow',
      isFailed: overrideTimeS < 0 || overrideTimeS > OVERRIDE_TIME_S,
      correction,
    },
    {code: 'joystickIgnored', isFailed: overrideTimeS === 0, correction},
  ];
}

function checkRadio({parameters, health}: CheckFacts): CheckResult[] {
  const {OFF, ON, EXCEPT_IN_AUTO} = FAILSAFE_ENABLE;
  const {hasReceiver, isRadioLost} = health;
  const enable = parameters.get('FS_THR_ENABLE');
  const options = parameters.get('RC_OPTIONS') ?? 0;
  const correction = {FS_THR_ENABLE: hasReceiver ? ON : OFF};
  return [
    {
      code: 'joystickIgnored',
      isFailed: (options & IGNORE_OVERRIDES_BIT) !== 0,
      correction: {RC_OPTIONS: options & ~IGNORE_OVERRIDES_BIT},
    },
    {code: 'linkFailsafeOff', isFailed: enable === EXCEPT_IN_AUTO, correction},
    {
      code: 'radioFailsafeWithoutReceiver',
      // Switched off while the input was lost, the failsafe stays active.
      isFailed:
        hasReceiver === false &&
        (enable === ON || (enable === OFF && isRadioLost)),
      correction,
    },
    {
      code: 'radioFailsafeOff',
      isFailed: hasReceiver === true && enable === OFF,
      correction,
    },
  ];
}

/** What the boat does with the joystick, after a lost link and after a mission. */
export function checkSafety(facts: CheckFacts): CheckResult[] {
  const {parameters, traits} = facts;
  return [
    checkValue(
      parameters,
      'groundStationId',
      traits.systemIdParameter,
      GROUND_STATION.systemId,
    ),
    ...checkAction(facts),
    ...checkTimeouts(facts),
    ...checkRadio(facts),
    checkValue(
      parameters,
      'linkFailsafeOff',
      'FS_GCS_ENABLE',
      FAILSAFE_ENABLE.ON,
    ),
    checkValue(parameters, 'missionRestarts', 'MIS_RESTART', 0),
    checkValue(
      parameters,
      'poweredAfterMission',
      'MIS_DONE_BEHAVE',
      MISSION_DONE_BEHAVIOR.HOLD,
    ),
    checkValue(parameters, 'frameNotBoat', 'FRAME_CLASS', FRAME_CLASS_BOAT),
  ];
}
