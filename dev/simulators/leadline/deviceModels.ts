import type {BatteryReading, DeviceInfo} from '../../../models/device';
import {
  LEADLINE_BLE_PROFILE,
  LEADLINE_SONAR_ENDPOINT,
} from '../../../protocols/leadline/endpoints';
import {LEADLINE_CAPABILITIES} from '../../../protocols/leadline/messages';
import type {BleAdvertisement, SimulatedDevice} from '../SimulatedDevice';

export interface SonarModel {
  sampleCount: number;
  frameIntervalMs: number;
}

export interface DeviceModel {
  info: DeviceInfo;
  endpoint: SimulatedDevice['endpoints'][number];
  battery: BatteryReading;
  /** Reported during the `lowBattery` failure. */
  lowBattery: BatteryReading;
  sonar: SonarModel;
}

const BOAT_SONAR: SonarModel = {sampleCount: 240, frameIntervalMs: 100};

function createAdvertisement(
  peripheralId: string,
  name: string,
  rssi: number,
): BleAdvertisement {
  const {serviceUuid} = LEADLINE_BLE_PROFILE;
  return {type: 'ble', peripheralId, name, serviceUuid, rssi};
}

export const FULL_BOAT: DeviceModel = {
  info: {
    id: 'BB2-4F7A-91C3',
    kind: 'boat',
    model: 'BB-2',
    firmware: '1.9.2',
    capabilities: LEADLINE_CAPABILITIES,
    entitlements: {sonar: 'active', autopilot: 'active'},
    batteryLayout: 'dual',
    hopperCount: 2,
    maxWaypointCount: 200,
  },
  endpoint: createAdvertisement('C2:10:4F:7A:91:C3', 'BB-2', -54),
  battery: {batteryV: [12.4, 12.3], batteryPct: [90, 86]},
  lowBattery: {batteryV: [10.8, 10.7], batteryPct: [14, 10]},
  sonar: BOAT_SONAR,
};

export const BASIC_BOAT: DeviceModel = {
  info: {
    id: 'BB1-20D8-5E16',
    kind: 'boat',
    model: 'BB-1',
    firmware: '1.2.3',
    capabilities: ['battery', 'joystick', 'hopper', 'firmwareUpdate'],
    entitlements: {sonar: 'locked', autopilot: 'unsupported'},
    batteryLayout: 'single',
    hopperCount: 1,
    maxWaypointCount: 0,
  },
  endpoint: createAdvertisement('C2:10:20:D8:5E:16', 'BB-1', -78),
  battery: {batteryV: [12.1], batteryPct: [null]},
  lowBattery: {batteryV: [10.7], batteryPct: [null]},
  sonar: BOAT_SONAR,
};

export const LOCKED_BOAT: DeviceModel = {
  info: {
    id: 'BB2L-83B5-0A6E',
    kind: 'boat',
    model: 'BB-2 Lite',
    firmware: '1.9.2',
    capabilities: LEADLINE_CAPABILITIES.filter(name => name !== 'tripSpeed'),
    entitlements: {sonar: 'locked', autopilot: 'locked'},
    batteryLayout: 'single',
    hopperCount: 1,
    maxWaypointCount: 100,
  },
  endpoint: createAdvertisement('C2:10:83:B5:0A:6E', 'BB-2 Lite', -66),
  battery: {batteryV: [12.2], batteryPct: [81]},
  lowBattery: {batteryV: [10.7], batteryPct: [10]},
  sonar: BOAT_SONAR,
};

export const WIFI_SONAR: DeviceModel = {
  info: {
    id: 'WS1-6C29-D47B',
    kind: 'sonar',
    model: 'WS-1',
    firmware: '1.1.0',
    capabilities: ['sonar', 'echo', 'fish', 'gps', 'battery', 'firmwareUpdate'],
    entitlements: {sonar: 'active', autopilot: 'unsupported'},
    batteryLayout: 'single',
    hopperCount: 0,
    maxWaypointCount: 0,
  },
  endpoint: LEADLINE_SONAR_ENDPOINT,
  battery: {batteryV: [4], batteryPct: [78]},
  lowBattery: {batteryV: [3.4], batteryPct: [10]},
  sonar: {sampleCount: 480, frameIntervalMs: 1000 / 15},
};
