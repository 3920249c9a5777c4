import {logEvent} from '../../models/log';
import {Cursor, type Field} from '../fields';
import {type Message, MESSAGE_DEFINITIONS, type MessageType} from './messages';
import {
  encodePacket,
  MAX_PAYLOAD_BYTES,
  type Packet,
  PROTOCOL_VERSION,
} from './packet';

const MESSAGE_TYPES = Object.keys(MESSAGE_DEFINITIONS) as MessageType[];
const TYPES_BY_CODE = new Map(
  MESSAGE_TYPES.map(type => [MESSAGE_DEFINITIONS[type].typeCode, type]),
);

/** Shared by all messages, because allocating a buffer costs more than encoding one. */
const payloadCursor = new Cursor(new Uint8Array(MAX_PAYLOAD_BYTES));

/** `sequence` is 0 unless the message expects or is a reply. Throws a `RangeError` if a value does not fit its field. */
export function encodeMessage(message: Message, sequence = 0): Uint8Array {
  const {typeCode} = MESSAGE_DEFINITIONS[message.type];
  const body: Field<object> = MESSAGE_DEFINITIONS[message.type].body;
  payloadCursor.offset = 0;
  body.write(payloadCursor, message);
  const payload = payloadCursor.bytes.subarray(0, payloadCursor.offset);
  return encodePacket({version: PROTOCOL_VERSION, typeCode, sequence, payload});
}

/** Returns null for another version, an unknown type or a malformed payload. Ignores bytes after the last known field. */
export function decodeMessage(packet: Packet): Message | null {
  const type = TYPES_BY_CODE.get(packet.typeCode);
  if (packet.version !== PROTOCOL_VERSION || !type) {
    return null;
  }
  try {
    const body = MESSAGE_DEFINITIONS[type].body.read(
      new Cursor(packet.payload),
    );
    return {type, ...body} as Message;
  } catch (error) {
    logEvent('Failed to decode a Leadline message', error);
    return null;
  }
}
