import type {BoatStatus} from './boatStatus';

export interface FindingRule {
  /** `driving` blocks the joystick and trips, `trips` only trips. Neither blocks Stop or Return. */
  blocks: 'driving' | 'trips' | 'nothing';
  /** `reboot` is automatic too, and takes effect after a reboot. `manual` needs the user's input or work on the boat. */
  correction: 'automatic' | 'reboot' | 'manual';
}

/** In order of importance. */
export const FINDING_RULES = {
  /** The parameters that decide the failsafe have not been read. The driver keeps trying. */
  parametersUnread: {blocks: 'driving', correction: 'manual'},
  /** The boat takes the joystick from, and watches the link to, another ground station. */
  groundStationId: {blocks: 'driving', correction: 'automatic'},
  /** After a lost link the boat continues, in manual driving or in a mission. */
  linkFailsafeOff: {blocks: 'driving', correction: 'automatic'},
  /** The boat keeps its throttle for too long before the failsafe acts. */
  linkFailsafeSlow: {blocks: 'driving', correction: 'automatic'},
  /** The boat discards joystick messages. */
  joystickIgnored: {blocks: 'driving', correction: 'automatic'},
  /** The parameters for missions and equipment, which are read last, have not been read. */
  equipmentUnread: {blocks: 'trips', correction: 'manual'},
  /** The radio failsafe is on, but no transmitter is received, so it interrupts each mission. */
  radioFailsafeWithoutReceiver: {blocks: 'trips', correction: 'automatic'},
  /** Resume would start the mission again from its first waypoint. */
  missionRestarts: {blocks: 'trips', correction: 'automatic'},
  /** A transmitter is received, but losing it triggers no failsafe. */
  radioFailsafeOff: {blocks: 'nothing', correction: 'automatic'},
  /** After a lost link the boat returns in a straight line, across any island. */
  failsafeReturnsStraight: {blocks: 'nothing', correction: 'automatic'},
  /** After a lost link the boat stays out on the water. */
  failsafeDoesNotReturn: {blocks: 'nothing', correction: 'automatic'},
  /** The motors are not switched off at the end of a mission. */
  poweredAfterMission: {blocks: 'nothing', correction: 'automatic'},
  /** The autopilot is configured as a land vehicle. */
  frameNotBoat: {blocks: 'nothing', correction: 'automatic'},
  /** The boat does not measure its battery. The correction turns on the voltage measurement. */
  batteryMonitorOff: {blocks: 'trips', correction: 'reboot'},
  /** The percentage or the battery failsafe needs `Device.packType`. */
  packTypeUnknown: {blocks: 'nothing', correction: 'manual'},
  /** The percentage is counted from the factory's capacity, and `Device.packCapacityMah` is not set. */
  packCapacityUnknown: {blocks: 'nothing', correction: 'manual'},
  /** The boat's capacity differs from `Device.packCapacityMah`. */
  packCapacityMismatch: {blocks: 'nothing', correction: 'automatic'},
  /** The boat does not return by itself on a low battery, or its threshold does not suit `Device.packType`. */
  batteryFailsafeOff: {blocks: 'nothing', correction: 'automatic'},
  /** A sounder is sending on the link, but the autopilot is not configured to read it. */
  sounderOff: {blocks: 'nothing', correction: 'reboot'},
  /** The sounder is not configured as pointing down, so it reports no depth. */
  sounderOrientation: {blocks: 'nothing', correction: 'automatic'},
  /** The boat discards depths beyond a maximum that is too low. */
  sounderRange: {blocks: 'nothing', correction: 'automatic'},
  /** The configured sounder sends nothing, which also prevents arming. */
  sounderSilent: {blocks: 'nothing', correction: 'manual'},
  /** The hopper's output drives a motor or the rudder; the user must choose another. */
  hopperOutputIsMotor: {blocks: 'nothing', correction: 'manual'},
  /** The hopper's output has another function, so the boat refuses a release. */
  hopperOutputInUse: {blocks: 'nothing', correction: 'reboot'},
  /** The boat's closed position differs from the hopper's `closedPulseUs`. */
  hopperClosedPosition: {blocks: 'nothing', correction: 'automatic'},
  /** The lights' relay has a pin, but is not enabled. */
  lightRelayOff: {blocks: 'nothing', correction: 'automatic'},
  /** The lights' relay has no pin, or serves another function; the user must choose another. */
  lightRelayUnavailable: {blocks: 'nothing', correction: 'manual'},
  /** A correction was written and takes effect after a reboot. */
  rebootPending: {blocks: 'nothing', correction: 'reboot'},
} as const satisfies Record<string, FindingRule>;

export type FindingCode = keyof typeof FINDING_RULES;

export const FINDING_CODES = Object.keys(FINDING_RULES) as FindingCode[];

/** Something that is wrong in the boat's own settings. */
export interface Finding {
  code: FindingCode;
  /** Set for the `hopper…` codes, which occur once per affected hopper. */
  hopperIndex?: number;
}

type CheckedStatus = Pick<BoatStatus, 'findings'> | null | undefined;

export type UnreadCode = 'parametersUnread' | 'equipmentUnread';

/** Such a finding says that the check is not complete, and nothing about the boat. */
export function isUnreadCode(code: FindingCode): code is UnreadCode {
  return code === 'parametersUnread' || code === 'equipmentUnread';
}

export function isCorrectable({code}: Finding): boolean {
  return FINDING_RULES[code].correction !== 'manual';
}

export function needsReboot({code}: Finding): boolean {
  return FINDING_RULES[code].correction === 'reboot';
}

/** True without a status too: nothing is known about that boat's failsafe. */
export function isDrivingBlocked(status: CheckedStatus): boolean {
  return (
    !status ||
    status.findings.some(({code}) => FINDING_RULES[code].blocks === 'driving')
  );
}

/** Applies to every mission but Return. */
export function areTripsBlocked(status: CheckedStatus): boolean {
  return (
    !status ||
    status.findings.some(({code}) => FINDING_RULES[code].blocks !== 'nothing')
  );
}
