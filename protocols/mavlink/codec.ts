import crc16kermit from 'crc/calculators/crc16kermit';

import {Cursor, type Field} from '../fields';
import {FrameScanner} from '../FrameScanner';
import {
  MESSAGE_NAMES_BY_ID,
  MESSAGES,
  type Message,
  type MessageName,
  type OutgoingMessage,
  type Sender,
} from './messages';

/** `UNKNOWN` is a valid message of a type that the app does not use. */
export type DecodedMessage = Message | {name: 'UNKNOWN'; sender: Sender};

const V1_START_BYTE = 0xfe;
const V2_START_BYTE = 0xfd;
const V1_HEADER_BYTE_COUNT = 6;
const V2_HEADER_BYTE_COUNT = 10;
const CHECKSUM_BYTE_COUNT = 2;
const SIGNATURE_BYTE_COUNT = 13;
const SIGNED_FLAG = 1;
const MAX_PAYLOAD_BYTE_COUNT = 255;
/** MAVLink's CRC-16/MCRF4XX is CRC-16/KERMIT with this initial value. */
const INITIAL_CRC = 0xffff;

/** The 256 values that a CRC's last byte can contribute to it. */
const CRC_CONTRIBUTIONS = new Set(
  Array.from({length: 256}, (_, byte) => crc16kermit(Uint8Array.of(byte), 0)),
);

const FIELDS = Object.fromEntries(
  Object.entries(MESSAGES).map(([name, {fields}]) => [
    name,
    Object.entries<Field<unknown>>(fields),
  ]),
);

/** Shared by all messages, because allocating a buffer costs more than coding one. */
const payloadCursor = new Cursor(new Uint8Array(MAX_PAYLOAD_BYTE_COUNT));

function resetPayloadCursor(): Cursor {
  payloadCursor.bytes.fill(0);
  payloadCursor.offset = 0;
  return payloadCursor;
}

function getFrameCrc(frame: Uint8Array, payloadEnd: number): number {
  return crc16kermit(frame.slice(1, payloadEnd), INITIAL_CRC);
}

/** The checksum ends with a byte that is specific to the message type. */
function getChecksum(frameCrc: number, name: MessageName): number {
  return crc16kermit(Uint8Array.of(MESSAGES[name].crcExtra), frameCrc);
}

/** An unknown type's last checksum byte is unknown, so this accepts any; noise passes once in 256. */
function isPossibleChecksum(frameCrc: number, checksum: number): boolean {
  return CRC_CONTRIBUTIONS.has(checksum ^ (frameCrc >> 8));
}

function decodePayload(
  name: MessageName,
  sender: Sender,
  payload: Uint8Array,
): Message {
  // MAVLink 2 drops trailing zeros, and MAVLink 1 has no extension fields.
  const cursor = resetPayloadCursor();
  cursor.bytes.set(payload);
  const message: Record<string, unknown> = {name, sender};
  for (const [key, field] of FIELDS[name]) {
    message[key] = field.read(cursor);
  }
  return message as Message;
}

/** The result is valid until the next message is encoded or decoded. */
function encodePayload(message: OutgoingMessage): Uint8Array {
  const cursor = resetPayloadCursor();
  const values: Record<string, unknown> = message;
  for (const [key, field] of FIELDS[message.name]) {
    if (values[key] === undefined) {
      // Reading moves past the field, which stays zero.
      field.read(cursor);
    } else {
      field.write(cursor, values[key]);
    }
  }
  let byteCount = cursor.offset;
  while (byteCount > 1 && cursor.bytes[byteCount - 1] === 0) {
    byteCount--;
  }
  return cursor.bytes.subarray(0, byteCount);
}

function isStartByte(byte: number): boolean {
  return byte === V1_START_BYTE || byte === V2_START_BYTE;
}

/** Null when `header` starts no frame that this codec can read. */
export function getFrameByteCount(header: Uint8Array): number | null {
  const [startByte, payloadByteCount, flags] = header;
  if (startByte === V1_START_BYTE) {
    return V1_HEADER_BYTE_COUNT + payloadByteCount + CHECKSUM_BYTE_COUNT;
  }
  if (startByte !== V2_START_BYTE || flags > SIGNED_FLAG) {
    return null;
  }
  const signatureByteCount = flags === SIGNED_FLAG ? SIGNATURE_BYTE_COUNT : 0;
  return (
    V2_HEADER_BYTE_COUNT +
    payloadByteCount +
    CHECKSUM_BYTE_COUNT +
    signatureByteCount
  );
}

/** Null when the whole frame in `bytes` fails its checksum. */
export function parseFrame(bytes: Uint8Array): DecodedMessage | null {
  const isV1 = bytes[0] === V1_START_BYTE;
  const payloadStart = isV1 ? V1_HEADER_BYTE_COUNT : V2_HEADER_BYTE_COUNT;
  const payloadEnd = payloadStart + bytes[1];
  const sender = isV1
    ? {systemId: bytes[3], componentId: bytes[4]}
    : {systemId: bytes[5], componentId: bytes[6]};
  const id = isV1 ? bytes[5] : bytes[7] | (bytes[8] << 8) | (bytes[9] << 16);
  const checksum = bytes[payloadEnd] | (bytes[payloadEnd + 1] << 8);
  const frameCrc = getFrameCrc(bytes, payloadEnd);

  const name = MESSAGE_NAMES_BY_ID.get(id);
  if (!name) {
    return isPossibleChecksum(frameCrc, checksum)
      ? {name: 'UNKNOWN', sender}
      : null;
  }
  return checksum === getChecksum(frameCrc, name)
    ? decodePayload(name, sender, bytes.slice(payloadStart, payloadEnd))
    : null;
}

/** Reads MAVLink 1 and 2. Signatures are skipped, not verified. */
export function createMavlinkDecoder(): FrameScanner<DecodedMessage> {
  return new FrameScanner({
    isStartByte,
    headerByteCount: 3,
    getFrameByteCount,
    parseFrame,
  });
}

/** Writes unsigned MAVLink 2 frames from one sender. */
export class MavlinkEncoder {
  private sequence = 0;

  constructor(private readonly sender: Sender) {}

  encode(message: OutgoingMessage): Uint8Array {
    const {id} = MESSAGES[message.name];
    const {systemId, componentId} = this.sender;
    const payload = encodePayload(message);
    const payloadEnd = V2_HEADER_BYTE_COUNT + payload.length;
    const frame = new Uint8Array(payloadEnd + CHECKSUM_BYTE_COUNT);
    frame.set([V2_START_BYTE, payload.length, 0, 0, this.sequence]);
    frame.set([systemId, componentId, id, id >> 8, id >> 16], 5);
    frame.set(payload, V2_HEADER_BYTE_COUNT);
    const frameCrc = getFrameCrc(frame, payloadEnd);
    const checksum = getChecksum(frameCrc, message.name);
    frame.set([checksum, checksum >> 8], payloadEnd);
    this.sequence = (this.sequence + 1) % 256;
    return frame;
  }
}
