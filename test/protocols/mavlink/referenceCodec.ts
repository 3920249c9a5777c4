import {
  ardupilotmega,
  common,
  MavLinkData,
  MavLinkPacketField,
  MavLinkProtocolV2,
  minimal,
  standard,
} from 'node-mavlink';

/** Newer than node-mavlink's tables; transcribed from the message definition. */
class RelayStatus extends MavLinkData {
  static MSG_ID = 376;
  static MSG_NAME = 'RELAY_STATUS';
  static MAGIC_NUMBER = 199;
  static PAYLOAD_LENGTH = 8;
  static FIELDS = [
    new MavLinkPacketField(
      'time_boot_ms',
      'timeBootMs',
      0,
      false,
      4,
      'uint32_t',
      'ms',
    ),
    new MavLinkPacketField('on', 'on', 4, false, 2, 'uint16_t', ''),
    new MavLinkPacketField('present', 'present', 6, false, 2, 'uint16_t', ''),
  ];
}

/** node-mavlink's message classes by ID. */
export const REFERENCE_CLASSES = {
  ...minimal.REGISTRY,
  ...standard.REGISTRY,
  ...common.REGISTRY,
  ...ardupilotmega.REGISTRY,
  [RelayStatus.MSG_ID]: RelayStatus,
};

const createRange = (first, last) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

/** Our array fields that stand for several of the reference's. */
function getGroupedNames(name, key) {
  const prefix = name === 'COMMAND_LONG' ? '_param' : 'param';
  return {
    params: createRange(1, name === 'COMMAND_LONG' ? 7 : 4).map(
      number => prefix + number,
    ),
    servos1To8: createRange(1, 8).map(number => `servo${number}Raw`),
    servos9To16: createRange(9, 16).map(number => `servo${number}Raw`),
    channels: createRange(1, 18).map(number => `chan${number}Raw`),
    customVersions: [
      'flightCustomVersion',
      'middlewareCustomVersion',
      'osCustomVersion',
    ],
  }[key];
}

function toCodecValue(value) {
  return typeof value === 'bigint'
    ? [...new Uint8Array(BigUint64Array.of(value).buffer)]
    : value;
}

/** The values of the fields `keys` of a node-mavlink message, in our representation. */
export function toCodecFields(name, keys, referenceMessage) {
  return Object.fromEntries(
    keys.map(key => [
      key,
      getGroupedNames(name, key)?.flatMap(
        groupedName => referenceMessage[groupedName],
      ) ?? toCodecValue(referenceMessage[key]),
    ]),
  );
}

/** Decodes one MAVLink 2 frame with node-mavlink. */
export function decodeWithReference(frame) {
  const protocol = new MavLinkProtocolV2();
  const buffer = Buffer.from(frame);
  const header = protocol.header(buffer);
  const ReferenceClass = REFERENCE_CLASSES[header.msgid];
  return {
    header,
    checksum: protocol.crc(buffer),
    message: protocol.data(protocol.payload(buffer), ReferenceClass),
  };
}
