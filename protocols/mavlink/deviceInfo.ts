import {compare} from 'compare-versions';

import type {
  Capability,
  DeviceAddress,
  DeviceInfo,
  OutputChannels,
} from '../../models/device';
import {getEndpointId} from '../getEndpointId';
import type {Message} from './messages';

/** Earlier versions do not report that a mission is complete. */
const MIN_AUTOPILOT_FIRMWARE = '4.5.0';
/** Well inside what autopilot boards store, with room for release items. */
export const MAX_WAYPOINT_COUNT = 250;

export type Identity = Pick<DeviceInfo, 'id' | 'isIdShared' | 'firmware'>;

export interface Equipment {
  hasSounder: boolean;
  hasSecondBattery: boolean;
  outputChannels: OutputChannels | null;
}

function toHexId(bytes: number[]): string {
  const hex = bytes.map(byte => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(00)+$/, '').toUpperCase();
}

export function getIdentity(
  {uid, uid2, flightSwVersion}: Message<'AUTOPILOT_VERSION'>,
  endpoint: DeviceAddress['endpoint'],
): Identity {
  const hardwareId = toHexId(uid2) || toHexId(uid);
  return {
    id: hardwareId || getEndpointId({protocol: 'mavlink', endpoint}),
    isIdShared: !hardwareId,
    firmware: [24, 16, 8]
      .map(shift => (flightSwVersion >>> shift) & 0xff)
      .join('.'),
  };
}

export function createDeviceInfo(
  identity: Identity,
  {hasSounder, hasSecondBattery, outputChannels}: Equipment,
): DeviceInfo {
  const hasAutopilot = compare(identity.firmware, MIN_AUTOPILOT_FIRMWARE, '>=');
  const hopperCount = outputChannels?.hopperServos.length ?? 0;
  const optionalCapabilities: [Capability, boolean][] = [
    ['sonar', hasSounder],
    ['autopilot', hasAutopilot],
    ['tripSpeed', hasAutopilot],
    ['hopper', hopperCount > 0],
    ['lights', (outputChannels?.lightRelay ?? null) !== null],
  ];
  return {
    ...identity,
    kind: 'boat',
    model: 'ArduPilot Rover',
    capabilities: [
      'gps',
      'battery',
      'joystick',
      'arming',
      'failsafe',
      'outputChannels',
      ...optionalCapabilities
        .filter(([, isPresent]) => isPresent)
        .map(([capability]) => capability),
    ],
    entitlements: {
      sonar: 'active',
      autopilot: hasAutopilot ? 'active' : 'unsupported',
    },
    batteryLayout: hasSecondBattery ? 'dual' : 'single',
    hopperCount,
    maxWaypointCount: hasAutopilot ? MAX_WAYPOINT_COUNT : 0,
  };
}
