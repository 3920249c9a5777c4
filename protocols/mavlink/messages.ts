import {INT16, INT32, INT8, UINT16, UINT32, UINT8, type Field} from '../fields';
import {defineArray, defineText, FLOAT} from './fields';

/** As bytes, because the app never computes with one. */
const UINT64 = defineArray(UINT8, 8);
const PARAM_ID = defineText(16);
const TARGET_FIELDS = {targetSystem: UINT8, targetComponent: UINT8};
const MISSION_REQUEST_FIELDS = {
  seq: UINT16,
  ...TARGET_FIELDS,
  missionType: UINT8,
};

/** Fields are in wire order. Those after the last one that the app uses are left out. */
export const MESSAGES = {
  HEARTBEAT: {
    id: 0,
    crcExtra: 50,
    fields: {
      customMode: UINT32,
      type: UINT8,
      autopilot: UINT8,
      baseMode: UINT8,
      systemStatus: UINT8,
      mavlinkVersion: UINT8,
    },
  },
  SYS_STATUS: {
    id: 1,
    crcExtra: 124,
    fields: {
      onboardControlSensorsPresent: UINT32,
      onboardControlSensorsEnabled: UINT32,
      onboardControlSensorsHealth: UINT32,
    },
  },
  PARAM_REQUEST_READ: {
    id: 20,
    crcExtra: 214,
    fields: {paramIndex: INT16, ...TARGET_FIELDS, paramId: PARAM_ID},
  },
  PARAM_VALUE: {
    id: 22,
    crcExtra: 220,
    fields: {
      paramValue: FLOAT,
      paramCount: UINT16,
      paramIndex: UINT16,
      paramId: PARAM_ID,
      paramType: UINT8,
    },
  },
  PARAM_SET: {
    id: 23,
    crcExtra: 168,
    fields: {
      paramValue: FLOAT,
      ...TARGET_FIELDS,
      paramId: PARAM_ID,
      paramType: UINT8,
    },
  },
  GPS_RAW_INT: {
    id: 24,
    crcExtra: 24,
    fields: {
      timeUsec: UINT64,
      lat: INT32,
      lon: INT32,
      alt: INT32,
      eph: UINT16,
      epv: UINT16,
      vel: UINT16,
      cog: UINT16,
      fixType: UINT8,
      satellitesVisible: UINT8,
      altEllipsoid: INT32,
      hAcc: UINT32,
    },
  },
  GLOBAL_POSITION_INT: {
    id: 33,
    crcExtra: 104,
    fields: {
      timeBootMs: UINT32,
      lat: INT32,
      lon: INT32,
      alt: INT32,
      relativeAlt: INT32,
      vx: INT16,
      vy: INT16,
      vz: INT16,
      hdg: UINT16,
    },
  },
  SERVO_OUTPUT_RAW: {
    id: 36,
    crcExtra: 222,
    fields: {
      timeUsec: UINT32,
      servos1To8: defineArray(UINT16, 8),
      port: UINT8,
      servos9To16: defineArray(UINT16, 8),
    },
  },
  MISSION_REQUEST: {id: 40, crcExtra: 230, fields: MISSION_REQUEST_FIELDS},
  MISSION_CURRENT: {
    id: 42,
    crcExtra: 28,
    fields: {seq: UINT16, total: UINT16, missionState: UINT8},
  },
  MISSION_COUNT: {
    id: 44,
    crcExtra: 221,
    fields: {count: UINT16, ...TARGET_FIELDS, missionType: UINT8},
  },
  MISSION_ACK: {
    id: 47,
    crcExtra: 153,
    fields: {...TARGET_FIELDS, type: UINT8, missionType: UINT8},
  },
  MISSION_REQUEST_INT: {id: 51, crcExtra: 196, fields: MISSION_REQUEST_FIELDS},
  NAV_CONTROLLER_OUTPUT: {
    id: 62,
    crcExtra: 183,
    fields: {
      navRoll: FLOAT,
      navPitch: FLOAT,
      altError: FLOAT,
      aspdError: FLOAT,
      xtrackError: FLOAT,
      navBearing: INT16,
      targetBearing: INT16,
      wpDist: UINT16,
    },
  },
  RC_CHANNELS: {
    id: 65,
    crcExtra: 118,
    fields: {
      timeBootMs: UINT32,
      channels: defineArray(UINT16, 18),
      chancount: UINT8,
    },
  },
  MANUAL_CONTROL: {
    id: 69,
    crcExtra: 243,
    fields: {
      x: INT16,
      y: INT16,
      z: INT16,
      r: INT16,
      buttons: UINT16,
      target: UINT8,
    },
  },
  MISSION_ITEM_INT: {
    id: 73,
    crcExtra: 38,
    fields: {
      params: defineArray(FLOAT, 4),
      x: INT32,
      y: INT32,
      z: FLOAT,
      seq: UINT16,
      command: UINT16,
      ...TARGET_FIELDS,
      frame: UINT8,
      current: UINT8,
      autocontinue: UINT8,
      missionType: UINT8,
    },
  },
  COMMAND_LONG: {
    id: 76,
    crcExtra: 152,
    fields: {
      params: defineArray(FLOAT, 7),
      command: UINT16,
      ...TARGET_FIELDS,
    },
  },
  COMMAND_ACK: {
    id: 77,
    crcExtra: 143,
    fields: {
      command: UINT16,
      result: UINT8,
      progress: UINT8,
      resultParam2: INT32,
      ...TARGET_FIELDS,
    },
  },
  DISTANCE_SENSOR: {
    id: 132,
    crcExtra: 85,
    fields: {
      timeBootMs: UINT32,
      minDistance: UINT16,
      maxDistance: UINT16,
      currentDistance: UINT16,
      type: UINT8,
      id: UINT8,
      orientation: UINT8,
    },
  },
  BATTERY_STATUS: {
    id: 147,
    crcExtra: 154,
    fields: {
      currentConsumed: INT32,
      energyConsumed: INT32,
      temperature: INT16,
      voltages: defineArray(UINT16, 10),
      currentBattery: INT16,
      id: UINT8,
      batteryFunction: UINT8,
      type: UINT8,
      batteryRemaining: INT8,
      timeRemaining: INT32,
      chargeState: UINT8,
    },
  },
  AUTOPILOT_VERSION: {
    id: 148,
    crcExtra: 178,
    fields: {
      capabilities: UINT64,
      uid: UINT64,
      flightSwVersion: UINT32,
      middlewareSwVersion: UINT32,
      osSwVersion: UINT32,
      boardVersion: UINT32,
      vendorId: UINT16,
      productId: UINT16,
      customVersions: defineArray(UINT8, 24),
      uid2: defineArray(UINT8, 18),
    },
  },
  STATUSTEXT: {
    id: 253,
    crcExtra: 83,
    fields: {
      severity: UINT8,
      text: defineText(50),
      id: UINT16,
      chunkSeq: UINT8,
    },
  },
  RELAY_STATUS: {
    id: 376,
    crcExtra: 199,
    fields: {timeBootMs: UINT32, on: UINT16, present: UINT16},
  },
  WATER_DEPTH: {
    id: 11038,
    crcExtra: 47,
    fields: {
      timeBootMs: UINT32,
      lat: INT32,
      lng: INT32,
      alt: FLOAT,
      roll: FLOAT,
      pitch: FLOAT,
      yaw: FLOAT,
      distance: FLOAT,
      temperature: FLOAT,
      id: UINT8,
      healthy: UINT8,
    },
  },
};

export type MessageName = keyof typeof MESSAGES;

export const MESSAGE_NAMES_BY_ID = new Map(
  Object.entries(MESSAGES).map(([name, {id}]) => [id, name as MessageName]),
);

type FieldValues<Fields> = {
  [Key in keyof Fields]: Fields[Key] extends Field<infer Value> ? Value : never;
};

export type MessageFields<Name extends MessageName> = FieldValues<
  (typeof MESSAGES)[Name]['fields']
>;

export interface Sender {
  systemId: number;
  componentId: number;
}

export type Message<Names extends MessageName = MessageName> = {
  [Name in Names]: {name: Name; sender: Sender} & MessageFields<Name>;
}[Names];

/** Fields that are left out are sent as zero. */
export type OutgoingMessage = {
  [Name in MessageName]: {name: Name} & Partial<MessageFields<Name>>;
}[MessageName];
