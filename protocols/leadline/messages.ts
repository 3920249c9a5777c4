import type {BoatStatus} from '../../models/boatStatus';
import type {Capability, DeviceInfo, Entitlements} from '../../models/device';
import {
  FIRMWARE_CHUNK_BYTES,
  type DeviceWaypoint,
  type RefusalReason,
} from '../../models/deviceCommand';
import {
  type FishTarget,
  MAX_ECHO_SAMPLE_COUNT,
  type SonarFrame,
} from '../../models/sonarFrame';
import {
  BOOLEAN,
  defineBytes,
  defineEnum,
  defineFlags,
  defineList,
  defineOptional,
  defineScaled,
  defineStruct,
  type Field,
  INT16,
  INT32,
  INT8,
  TEXT,
  UINT16,
  UINT32,
  UINT8,
} from '../fields';

// The order of keys and of enumeration values is the wire format; see docs/device-protocol.md.

/** The part of a status that the device knows. */
export type ReportedStatus = Pick<
  BoatStatus,
  | 'lat'
  | 'lon'
  | 'headingDeg'
  | 'speedMps'
  | 'batteryV'
  | 'batteryPct'
  | 'hopperOpen'
  | 'lightsOn'
  | 'autopilotState'
  | 'waypointIndex'
  | 'failsafe'
>;

export const LEADLINE_CAPABILITIES: Capability[] = [
  'sonar',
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
  'tripSpeed',
];

const AXIS = defineScaled(INT8, 100);
const COORDINATE = defineScaled(INT32, 1e7);
const DISTANCE = defineScaled(UINT32, 1000);
const SPEED = defineScaled(UINT16, 100);

const WAYPOINT = defineStruct<DeviceWaypoint>({
  lat: COORDINATE,
  lon: COORDINATE,
  hopperIndex: defineOptional(UINT8),
});

const INFO = defineStruct<Omit<DeviceInfo, 'reportedTransducerOffsetM'>>({
  id: TEXT,
  kind: defineEnum(['boat', 'sonar']),
  model: TEXT,
  firmware: TEXT,
  capabilities: defineFlags(LEADLINE_CAPABILITIES),
  entitlements: defineStruct<Entitlements>({
    sonar: defineEnum(['locked', 'active']),
    autopilot: defineEnum(['locked', 'active', 'unsupported']),
  }),
  batteryLayout: defineEnum(['single', 'dual']),
  hopperCount: UINT8,
  maxWaypointCount: UINT16,
});

const STATUS = defineStruct<ReportedStatus>({
  lat: defineOptional(COORDINATE),
  lon: defineOptional(COORDINATE),
  headingDeg: defineOptional(defineScaled(UINT16, 100)),
  speedMps: defineOptional(SPEED),
  batteryV: defineList(defineOptional(defineScaled(UINT16, 1000))),
  batteryPct: defineList(defineOptional(UINT8)),
  hopperOpen: defineList(BOOLEAN),
  lightsOn: BOOLEAN,
  autopilotState: defineEnum([
    'idle',
    'running',
    'paused',
    'arrived',
    'aborted',
  ]),
  waypointIndex: defineOptional(UINT16),
  failsafe: defineEnum(['unknown', 'stop', 'return', 'none'], 'unknown'),
});

const FRAME = defineStruct<SonarFrame>({
  t: UINT32,
  depthM: defineOptional(DISTANCE),
  rangeM: DISTANCE,
  tempC: defineOptional(defineScaled(INT16, 100)),
  lat: defineOptional(COORDINATE),
  lon: defineOptional(COORDINATE),
  fish: defineList(
    defineStruct<FishTarget>({depthM: DISTANCE, size: defineEnum([1, 2, 3])}),
  ),
  echo: defineBytes(UINT16, MAX_ECHO_SAMPLE_COUNT),
});

const REFUSAL_REASON = defineEnum<RefusalReason>(
  [
    'other',
    'unsupported',
    'locked',
    'busy',
    'noFix',
    'lowBattery',
    'notArmed',
    'noRoute',
    'invalidArgument',
    'invalidCode',
    'codeUsed',
    'invalidImage',
  ],
  'other',
);

const EMPTY = defineStruct<object>({});

export const MESSAGE_DEFINITIONS = {
  // App to device.
  hello: {typeCode: 0x01, body: EMPTY},
  joystick: {
    typeCode: 0x10,
    body: defineStruct({throttle: AXIS, steering: AXIS}),
  },
  releaseHopper: {typeCode: 0x11, body: defineStruct({hopperIndex: UINT8})},
  setLights: {typeCode: 0x12, body: defineStruct({lightsOn: BOOLEAN})},
  routeChunk: {
    typeCode: 0x20,
    body: defineStruct({
      totalCount: UINT16,
      startIndex: UINT16,
      waypoints: defineList(WAYPOINT),
    }),
  },
  go: {typeCode: 0x21, body: EMPTY},
  pause: {typeCode: 0x22, body: EMPTY},
  resume: {typeCode: 0x23, body: EMPTY},
  abort: {typeCode: 0x24, body: EMPTY},
  routeSpeed: {typeCode: 0x25, body: defineStruct({speedMps: SPEED})},
  activate: {typeCode: 0x30, body: defineStruct({code: TEXT})},
  firmwareBegin: {
    typeCode: 0x40,
    body: defineStruct({version: TEXT, sizeBytes: UINT32, sha256: TEXT}),
  },
  firmwareChunk: {
    typeCode: 0x41,
    body: defineStruct({
      offset: UINT32,
      bytes: defineBytes(UINT16, FIRMWARE_CHUNK_BYTES),
    }),
  },
  firmwareCommit: {typeCode: 0x42, body: EMPTY},

  // Device to app.
  acknowledgement: {typeCode: 0x80, body: EMPTY},
  refusal: {
    typeCode: 0x81,
    body: defineStruct({reason: REFUSAL_REASON, text: TEXT}),
  },
  info: {typeCode: 0x82, body: defineStruct({info: INFO})},
  status: {typeCode: 0x83, body: defineStruct({status: STATUS})},
  frame: {typeCode: 0x84, body: defineStruct({frame: FRAME})},
};

export type MessageType = keyof typeof MESSAGE_DEFINITIONS;

type MessageBody<Type extends MessageType> =
  (typeof MESSAGE_DEFINITIONS)[Type]['body'] extends Field<infer Body>
    ? Body
    : never;

export type Message<Types extends MessageType = MessageType> = {
  [Type in Types]: {type: Type} & MessageBody<Type>;
}[Types];
