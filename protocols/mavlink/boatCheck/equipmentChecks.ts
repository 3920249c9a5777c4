import {getLowVoltageV} from '../../../models/battery';
import {getHoppers} from '../../../models/hopper';
import {FAILSAFE_ACTION, ORIENTATION_DOWN} from '../constants';
import {SOUNDER_RANGE_M} from '../depth';
import type {ParameterReader} from '../Parameters';
import {getServoParameterNames, getServoUse} from '../servos';
import {
  checkValue,
  differsFrom,
  type CheckFacts,
  type CheckResult,
} from './check';

/** The monitor that needs no current sensor; without one, the others report a full pack for ever. */
const MONITOR_VOLTAGE_ONLY = 3;
const FACTORY_CAPACITY_MAH = 3300;
/** An owner's threshold this close to the pack type's is kept. */
const LOW_VOLTAGE_TOLERANCE = 0.1;
const SOUNDER_TYPE = {MAVLINK: 10, NMEA: 17, PING: 23};
const MIN_SOUNDER_RANGE_M = 20;
const RELAY_FUNCTION = {NONE: 0, RELAY: 1};
const NO_PIN = -1;

function getBatteryPrefixes(parameters: ParameterReader): string[] {
  return ['BATT', 'BATT2'].filter(prefix =>
    parameters.get(`${prefix}_MONITOR`),
  );
}

function getRelayParameterNames({
  settings,
}: Pick<CheckFacts, 'settings'>): string[] {
  const relay = settings.outputChannels?.lightRelay ?? null;
  return relay === null
    ? []
    : [`RELAY${relay + 1}_FUNCTION`, `RELAY${relay + 1}_PIN`];
}

export function getEquipmentParameterNames(
  facts: Pick<CheckFacts, 'parameters' | 'traits' | 'settings'>,
): string[] {
  const {parameters, traits, settings} = facts;
  return [
    'BATT2_MONITOR',
    'RNGFND1_TYPE',
    'RNGFND1_ORIENT',
    traits.maxDepthParameter,
    ...getBatteryPrefixes(parameters).flatMap(prefix =>
      ['CAPACITY', 'LOW_VOLT', 'FS_LOW_ACT'].map(name => `${prefix}_${name}`),
    ),
    ...getHoppers(settings.outputChannels).flatMap(({servo}) =>
      getServoParameterNames(servo),
    ),
    ...getRelayParameterNames(facts),
  ];
}

function checkBatteryFailsafe(
  {parameters, settings: {packType}, isVoltageOnly}: CheckFacts,
  prefix: string,
): CheckResult[] {
  const thresholdName = `${prefix}_LOW_VOLT`;
  const actionName = `${prefix}_FS_LOW_ACT`;
  const thresholdV = parameters.get(thresholdName);
  if (thresholdV === null) {
    return [];
  }
  const expectedV = packType ? getLowVoltageV(packType) : thresholdV;
  return [
    {
      code: 'packTypeUnknown',
      isFailed: !packType && (isVoltageOnly || thresholdV === 0),
    },
    {
      code: 'batteryFailsafeOff',
      isFailed:
        Math.abs(thresholdV - expectedV) > LOW_VOLTAGE_TOLERANCE * expectedV,
      correction: {[thresholdName]: expectedV},
    },
    {
      code: 'batteryFailsafeOff',
      isFailed:
        expectedV > 0 && parameters.get(actionName) === FAILSAFE_ACTION.NONE,
      correction: {[actionName]: FAILSAFE_ACTION.SMART_RTL_OR_HOLD},
    },
  ];
}

function checkCapacity(
  {parameters, settings: {packCapacityMah}}: CheckFacts,
  prefix: string,
): CheckResult {
  const name = `${prefix}_CAPACITY`;
  const countsCharge =
    parameters.get(`${prefix}_MONITOR`) !== MONITOR_VOLTAGE_ONLY;
  return packCapacityMah
    ? checkValue(
        parameters,
        'packCapacityMismatch',
        name,
        Math.round(packCapacityMah),
      )
    : {
        code: 'packCapacityUnknown',
        isFailed: countsCharge && parameters.get(name) === FACTORY_CAPACITY_MAH,
      };
}

function checkSounder(facts: CheckFacts): CheckResult[] {
  const {parameters, traits, hasExternalSounder} = facts;
  const type = parameters.get('RNGFND1_TYPE');
  const isDownward = !differsFrom(
    parameters,
    'RNGFND1_ORIENT',
    ORIENTATION_DOWN,
  );
  const orientation = {RNGFND1_ORIENT: ORIENTATION_DOWN};
  const range = {
    [traits.maxDepthParameter]: SOUNDER_RANGE_M * traits.maxDepthScale,
  };
  // Any other range finder that does not point down may be watching for obstacles.
  const isSounder =
    Boolean(type) &&
    (isDownward ||
      type === SOUNDER_TYPE.NMEA ||
      type === SOUNDER_TYPE.PING ||
      (type === SOUNDER_TYPE.MAVLINK && hasExternalSounder));
  const rangeM =
    (parameters.get(traits.maxDepthParameter) ?? Infinity) /
    traits.maxDepthScale;
  return [
    {
      code: 'sounderOff',
      isFailed: type === 0 && hasExternalSounder,
      correction: {
        RNGFND1_TYPE: SOUNDER_TYPE.MAVLINK,
        ...orientation,
        ...range,
      },
    },
    {
      code: 'sounderOrientation',
      isFailed: isSounder && !isDownward,
      correction: orientation,
    },
    {
      code: 'sounderRange',
      isFailed: isSounder && rangeM < MIN_SOUNDER_RANGE_M,
      correction: range,
    },
    {
      code: 'sounderSilent',
      isFailed: isSounder && isDownward && facts.isSounderSilent,
    },
  ];
}

function checkHoppers({parameters, settings}: CheckFacts): CheckResult[] {
  return getHoppers(settings.outputChannels).flatMap(
    ({servo, closedPulseUs}, hopperIndex) => {
      const [functionName, trimName] = getServoParameterNames(servo);
      const use = getServoUse(parameters, servo);
      const results: CheckResult[] = [
        {code: 'hopperOutputIsMotor', isFailed: use === 'motor'},
        {
          code: 'hopperOutputInUse',
          isFailed: use === 'other',
          correction: {[functionName]: 0},
        },
      ];
      if (use === 'free' && closedPulseUs !== null) {
        results.push(
          checkValue(
            parameters,
            'hopperClosedPosition',
            trimName,
            closedPulseUs,
          ),
        );
      }
      return results.map(result => ({...result, hopperIndex}));
    },
  );
}

function checkLights(facts: CheckFacts): CheckResult[] {
  const names = getRelayParameterNames(facts);
  const [relayFunction = null, pin = null] = names.map(name =>
    facts.parameters.get(name),
  );
  if (relayFunction === null || pin === null) {
    return [];
  }
  const isAvailable =
    pin !== NO_PIN && Object.values(RELAY_FUNCTION).includes(relayFunction);
  return isAvailable
    ? [
        checkValue(
          facts.parameters,
          'lightRelayOff',
          names[0],
          RELAY_FUNCTION.RELAY,
        ),
      ]
    : [{code: 'lightRelayUnavailable', isFailed: true}];
}

/** Batteries, sounder, hoppers and lights. */
export function checkEquipment(facts: CheckFacts): CheckResult[] {
  return [
    {
      code: 'batteryMonitorOff',
      isFailed: facts.parameters.get('BATT_MONITOR') === 0,
      correction: {BATT_MONITOR: MONITOR_VOLTAGE_ONLY},
    },
    {
      // A correction whose reboot was left out on an earlier link.
      code: 'rebootPending',
      isFailed:
        Boolean(facts.parameters.get('BATT_MONITOR')) && facts.isBatterySilent,
    },
    ...getBatteryPrefixes(facts.parameters).flatMap(prefix => [
      ...checkBatteryFailsafe(facts, prefix),
      checkCapacity(facts, prefix),
    ]),
    ...checkSounder(facts),
    ...checkHoppers(facts),
    ...checkLights(facts),
  ];
}
