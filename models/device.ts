import {z} from 'zod';

import {dateSchema} from './fields';

export const DEVICE_KINDS = ['boat', 'sonar'] as const;

export type DeviceKind = (typeof DEVICE_KINDS)[number];

const bleEndpointSchema = z.object({
  type: z.literal('ble'),
  /** Assigned by the operating system; on iOS it differs between phones. */
  peripheralId: z.string(),
});

const networkEndpointSchema = z.object({
  type: z.enum(['tcp', 'udp']),
  host: z.string(),
  port: z.int(),
});

const addressSchema = z.object({
  protocol: z.enum(['leadline', 'mavlink', 'nmea', 'kogger']),
  endpoint: z.union([bleEndpointSchema, networkEndpointSchema]),
});

export type BleEndpoint = z.infer<typeof bleEndpointSchema>;
export type NetworkEndpoint = z.infer<typeof networkEndpointSchema>;
export type DeviceAddress = z.infer<typeof addressSchema>;
export type ProtocolId = DeviceAddress['protocol'];

const capabilitySchema = z.enum([
  /** Reports depth. */
  'sonar',
  /** Frames carry echo columns. */
  'echo',
  'fish',
  'gps',
  'battery',
  'joystick',
  'hopper',
  'lights',
  'autopilot',
  'activation',
  'firmwareUpdate',
  /** The motors must be armed before they run. */
  'arming',
  /** The lost-link failsafe is a setting that can be off. */
  'failsafe',
  /** Hoppers and lights are wired to channels that the user chooses. */
  'outputChannels',
  /** A mission can have a speed. */
  'tripSpeed',
]);

const deviceInfoSchema = z.object({
  /** Hardware ID. */
  id: z.string(),
  /** The device has no serial number, so every unit of its type has this `id`. */
  isIdShared: z.boolean().optional(),
  kind: z.enum(DEVICE_KINDS),
  model: z.string(),
  /** Empty when the protocol reports no version. */
  firmware: z.string(),
  capabilities: z.array(capabilitySchema),
  entitlements: z.object({
    sonar: z.enum(['locked', 'active']),
    autopilot: z.enum(['locked', 'active', 'unsupported']),
  }),
  batteryLayout: z.enum(['single', 'dual']),
  hopperCount: z.int().nonnegative(),
  /** Longest mission that the device stores; 0 without autopilot. */
  maxWaypointCount: z.int().nonnegative(),
  /** An offset set on the device itself. Frames exclude it; it is the initial `transducerOffsetM`. */
  reportedTransducerOffsetM: z.number().optional(),
});

/** What a device reports about itself. */
export type DeviceInfo = z.infer<typeof deviceInfoSchema>;
export type Capability = z.infer<typeof capabilitySchema>;
export type Entitlements = DeviceInfo['entitlements'];
export type Feature = keyof Entitlements;
export type FeatureAccess = 'active' | 'locked' | 'unsupported';

const hopperTravelSchema = z.object({
  openPulseUs: z.number(),
  /** Null keeps the closed position that is stored on the boat. */
  closedPulseUs: z.number().nullable(),
  openDurationS: z.number(),
});

const outputChannelsSchema = z.object({
  /** Servo output number of each hopper. */
  hopperServos: z.array(z.int()),
  /** Parallel to `hopperServos`. Read it through `getHoppers`, which fills in missing entries. */
  hopperTravels: z.array(hopperTravelSchema).optional(),
  lightRelay: z.int().nullable(),
});

/** How a hopper's servo moves for a release. */
export type HopperTravel = z.infer<typeof hopperTravelSchema>;
export type OutputChannels = z.infer<typeof outputChannelsSchema>;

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

const batteryReadingSchema = z.object({
  batteryV: z.array(z.number().nullable()),
  batteryPct: z.array(z.number().nullable()),
});

/** One entry per pack, left first; null is a missing reading. */
export type BatteryReading = z.infer<typeof batteryReadingSchema>;

export const deviceSchema = deviceInfoSchema.extend({
  /** The shared ID, on each unit but the first, whose `id` it is. */
  reportedId: z.string().optional(),
  name: z.string(),
  transport: z.enum(['ble', 'wifi']),
  address: addressSchema,
  lastConnectedAt: dateSchema,
  lastBattery: batteryReadingSchema.nullable(),
  positionSource: z.enum(['own', 'boat', 'phone']),
  /** Depth of the transducer below the surface. */
  transducerOffsetM: z.number(),
  /** Null until the user sets them. */
  outputChannels: outputChannelsSchema.nullable(),
  /** Absent until the user chooses it. Gives a percentage to a boat that reports only a voltage. */
  packType: z.enum(PACK_TYPES).optional(),
  /** Of one pack; absent until the user enters it. */
  packCapacityMah: z.number().optional(),
  /** Trips avoid shallower water. Absent until the user changes `DEFAULT_MIN_DEPTH_M`. */
  minDepthM: z.number().optional(),
});

export type Device = z.infer<typeof deviceSchema>;
export type PositionSource = Device['positionSource'];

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
export const MAX_MIN_DEPTH_M = 3;

/** What the user has said about a boat's equipment. */
export type BoatSettings = Pick<
  Device,
  'outputChannels' | 'packType' | 'packCapacityMah'
>;

/** The fields that the user edits; a reconnection keeps them. */
export type DeviceSettings = Pick<
  Device,
  | 'name'
  | 'positionSource'
  | 'transducerOffsetM'
  | 'minDepthM'
  | keyof BoatSettings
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
    id: savedDevice?.id ?? info.id,
    address,
    transport: getTransport(address.endpoint.type),
    lastConnectedAt: new Date().toISOString(),
  };
}

export function getReportedId(device: Device): string {
  return device.reportedId ?? device.id;
}

/** The record of one more unit that reports the same ID as `savedUnits`. */
export function createAdditionalUnit(
  info: DeviceInfo,
  address: DeviceAddress,
  savedUnits: Device[],
): Device {
  const savedIds = new Set(savedUnits.map(({id}) => id));
  let unitNumber = 2;
  while (savedIds.has(`${info.id}#${unitNumber}`)) {
    unitNumber++;
  }
  return {
    ...createDevice(info, address, null),
    id: `${info.id}#${unitNumber}`,
    reportedId: info.id,
    name: `${info.model} ${unitNumber}`,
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
