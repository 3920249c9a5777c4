import {buf as computeCrc32} from 'crc-32';

export const PROTOCOL_VERSION = 1;
export const SYNC_BYTES = [0xa5, 0x5a] as const;

export const VERSION_OFFSET = 2;
export const TYPE_OFFSET = 3;
export const SEQUENCE_OFFSET = 4;
export const LENGTH_OFFSET = 6;
export const HEADER_CHECK_OFFSET = 8;
export const HEADER_BYTES = 9;
export const CHECKSUM_BYTES = 4;

export const MAX_PAYLOAD_BYTES = 1280;
export const MAX_PACKET_BYTES =
  HEADER_BYTES + MAX_PAYLOAD_BYTES + CHECKSUM_BYTES;

/** The envelope of a message, which is the same in every protocol version. */
export interface Packet {
  version: number;
  typeCode: number;
  sequence: number;
  payload: Uint8Array;
}

/** Protects the length, so that a damaged one is not waited for. */
export function computeHeaderCheck(bytes: Uint8Array, start: number): number {
  return computeChecksum(bytes, start, start + HEADER_CHECK_OFFSET) & 0xff;
}

export function computeChecksum(
  bytes: Uint8Array,
  start: number,
  end: number,
): number {
  return computeCrc32(bytes.subarray(start, end)) >>> 0;
}

export function encodePacket(packet: Packet): Uint8Array {
  const checksumOffset = HEADER_BYTES + packet.payload.length;
  const bytes = new Uint8Array(checksumOffset + CHECKSUM_BYTES);
  const view = new DataView(bytes.buffer);
  bytes.set(SYNC_BYTES);
  bytes[VERSION_OFFSET] = packet.version;
  bytes[TYPE_OFFSET] = packet.typeCode;
  view.setUint16(SEQUENCE_OFFSET, packet.sequence, true);
  view.setUint16(LENGTH_OFFSET, packet.payload.length, true);
  bytes[HEADER_CHECK_OFFSET] = computeHeaderCheck(bytes, 0);
  bytes.set(packet.payload, HEADER_BYTES);
  const checksum = computeChecksum(bytes, 0, checksumOffset);
  view.setUint32(checksumOffset, checksum, true);
  return bytes;
}
