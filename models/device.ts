export const DEVICE_KINDS = ['boat', 'sonar'] as const;

export type DeviceKind = (typeof DEVICE_KINDS)[number];
export type ProtocolId = 'leadline' | 'mavlink' | 'nmea' | 'kogger';

export interface BleEndpoint {
  type: 'ble';
  /** Assigned by the operating system; on iOS it differs between phones. */
  peripheralId: string;
}

export interface NetworkEndpoint {
  type: 'tcp' | 'udp';
  host: string;
  port: number;
}

export interface DeviceAddress {
  protocol: ProtocolId;
  endpoint: BleEndpoint | NetworkEndpoint;
}

export type Capability =
  /** Reports depth. */
  | 'sonar'
  /** Frames carry echo columns. */
  | 'echo'
  | 'fish'
  | 'gps'
  | 'battery'
  | 'joystick'
  | 'hopper'
  | 'lights'
  | 'autopilot'
  | 'activation'
  | 'firmwareUpdate'
  /** The motors must be armed before they run. */
  | 'arming'
  /** The lost-link failsafe is a setting that can be off. */
  | 'failsafe'
  /** Hoppers and lights are wired to channels that the user chooses. */
  | 'outputChannels';

export interface Entitlements {
  sonar: 'locked' | 'active';
  autopilot: 'locked' | 'active' | 'unsupported';
}

export type Feature = keyof Entitlements;
export type FeatureAccess = 'active' | 'locked' | 'unsupported';

/** What a device reports about itself. */
export interface DeviceInfo {
  /** Hardware ID. */
  id: string;
  kind: DeviceKind;
  model: string;
  /** Empty when the protocol reports no version. */
  firmware: string;
  capabilities: Capability[];
  entitlements: Entitlements;
  batteryLayout: 'single' | 'dual';
  hopperCount: number;
  /** Longest mission that the device stores; 0 without autopilot. */
  maxWaypointCount: number;
  /** An offset set on the device itself. Frames exclude it; it is the initial `transducerOffsetM`. */
  reportedTransducerOffsetM?: number;
}

export type PositionSource = 'own' | 'boat' | 'phone';

/** How a hopper's servo moves for a release. */
export interface HopperTravel {
  openPulseUs: number;
  /** Null keeps the closed position that is stored on the boat. */
  closedPulseUs: number | null;
  openDurationS: number;
}

export interface OutputChannels {
  /** Servo output number of each hopper. */
  hopperServos: number[];
  /** Parallel to `hopperServos`. Read it through `getHoppers`, which fills in missing entries. */
  hopperTravels?: HopperTravel[];
  lightRelay: number | null;
}

/** Chemistry and nominal voltage or number of cells in series. `lithium` is Li-ion or LiPo. */
export const PACK_TYPES = [
  'leadAcid6V',
  'leadAcid12V',
  'lithium2S',
  'lithium3S',
  'lithium4S',
  'lithium5S',
  'lithium6S',
  'lifepo2S',
  'lifepo4S',
] as const;

export type PackType = (typeof PACK_TYPES)[number];

/** One entry per pack, left first; null is a missing reading. */
export interface BatteryReading {
  batteryV: (number | null)[];
  batteryPct: (number | null)[];
}

export interface Device extends DeviceInfo {
  name: string;
  transport: 'ble' | 'wifi';
  address: DeviceAddress;
  lastConnectedAt: string;
  lastBattery: BatteryReading | null;
  positionSource: PositionSource;
  /** Depth of the transducer below the surface. */
  transducerOffsetM: number;
  /** Null until the user sets them. */
  outputChannels: OutputChannels | null;
  /** Absent until the user chooses it. Gives a percentage to a boat that reports only a voltage. */
  packType?: PackType;
  /** Of one pack; absent until the user enters it. */
  packCapacityMah?: number;
}

export function hasCapability(
  device: DeviceInfo,
  capability: Capability,
): boolean {
  return device.capabilities.includes(capability);
}

export function getFeatureAccess(
  device: DeviceInfo,
  feature: Feature,
): FeatureAccess {
  return hasCapability(device, feature)
    ? device.entitlements[feature]
    : 'unsupported';
}

export function getSupportedFeatures(device: DeviceInfo): Feature[] {
  return (['sonar', 'autopilot'] as const).filter(
    feature => getFeatureAccess(device, feature) !== 'unsupported',
  );
}

/** The first is the default. A boat's built-in sonar is always where the boat is. */
export function getPositionSources(device: DeviceInfo): PositionSource[] {
  if (device.kind === 'boat') {
    return ['own'];
  }
  return hasCapability(device, 'gps')
    ? ['own', 'boat', 'phone']
    : ['boat', 'phone'];
}

export const MAX_TRANSDUCER_OFFSET_M = 5;

/** What the user has said about a boat's equipment. */
export type BoatSettings = Pick<
  Device,
  'outputChannels' | 'packType' | 'packCapacityMah'
>;

/** The fields that the user edits; a reconnection keeps them. */
export type DeviceSettings = Pick<
  Device,
  'name' | 'positionSource' | 'transducerOffsetM' | keyof BoatSettings
>;

function getDefaultSettings(info: DeviceInfo): DeviceSettings {
  return {
    name: info.model,
    positionSource: getPositionSources(info)[0],
    transducerOffsetM: info.reportedTransducerOffsetM ?? 0,
    outputChannels: null,
  };
}

export function getTransport(
  endpointType: DeviceAddress['endpoint']['type'],
): Device['transport'] {
  return endpointType === 'ble' ? 'ble' : 'wifi';
}

/** The record of a device that has just answered at `address`. */
export function createDevice(
  info: DeviceInfo,
  address: DeviceAddress,
  savedDevice: Device | null,
): Device {
  return {
    ...(savedDevice ?? {...getDefaultSettings(info), lastBattery: null}),
    ...info,
    address,
    transport: getTransport(address.endpoint.type),
    lastConnectedAt: new Date().toISOString(),
  };
}

export function formatEndpoint(endpoint: DeviceAddress['endpoint']): string {
  return endpoint.type === 'ble'
    ? endpoint.peripheralId
    : `${endpoint.host}:${endpoint.port}`;
}

export function isSameAddress(
  first: DeviceAddress,
  second: DeviceAddress,
): boolean {
  return (
    first.protocol === second.protocol &&
    first.endpoint.type === second.endpoint.type &&
    formatEndpoint(first.endpoint) === formatEndpoint(second.endpoint)
  );
}
