import {buf as crc32} from 'crc-32';

import {FrameScanner} from '../FrameScanner';

export const PROTOCOL_VERSION = 1;
export const MAX_PAYLOAD_BYTES = 1280;

const SYNC_BYTES = [0xa5, 0x5a];
const VERSION_OFFSET = 2;
const TYPE_OFFSET = 3;
const SEQUENCE_OFFSET = 4;
const LENGTH_OFFSET = 6;
const HEADER_CHECK_OFFSET = 8;
const HEADER_BYTES = 9;
const CHECKSUM_BYTES = 4;

/** The envelope of a message, which is the same in every protocol version. */
export interface Packet {
  version: number;
  typeCode: number;
  sequence: number;
  payload: Uint8Array;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function computeChecksum(bytes: Uint8Array, byteCount: number): number {
  return crc32(bytes.subarray(0, byteCount)) >>> 0;
}

/** Protects the length, so that a damaged one is not waited for. */
function computeHeaderCheck(header: Uint8Array): number {
  return computeChecksum(header, HEADER_CHECK_OFFSET) & 0xff;
}

function getPacketByteCount(header: Uint8Array): number | null {
  const payloadByteCount = createView(header).getUint16(LENGTH_OFFSET, true);
  const isValid =
    header[1] === SYNC_BYTES[1] &&
    header[HEADER_CHECK_OFFSET] === computeHeaderCheck(header) &&
    payloadByteCount <= MAX_PAYLOAD_BYTES;
  return isValid ? HEADER_BYTES + payloadByteCount + CHECKSUM_BYTES : null;
}

function parsePacket(bytes: Uint8Array): Packet | null {
  const view = createView(bytes);
  const checksumOffset = bytes.length - CHECKSUM_BYTES;
  const checksum = view.getUint32(checksumOffset, true);
  if (checksum !== computeChecksum(bytes, checksumOffset)) {
    return null;
  }
  return {
    version: bytes[VERSION_OFFSET],
    typeCode: bytes[TYPE_OFFSET],
    sequence: view.getUint16(SEQUENCE_OFFSET, true),
    payload: bytes.subarray(HEADER_BYTES, checksumOffset),
  };
}

export function createPacketScanner(): FrameScanner<Packet> {
  return new FrameScanner({
    isStartByte: byte => byte === SYNC_BYTES[0],
    headerByteCount: HEADER_BYTES,
    getFrameByteCount: getPacketByteCount,
    parseFrame: parsePacket,
  });
}

export function encodePacket(packet: Packet): Uint8Array {
  const checksumOffset = HEADER_BYTES + packet.payload.length;
  const bytes = new Uint8Array(checksumOffset + CHECKSUM_BYTES);
  const view = createView(bytes);
  bytes.set(SYNC_BYTES);
  bytes[VERSION_OFFSET] = packet.version;
  bytes[TYPE_OFFSET] = packet.typeCode;
  view.setUint16(SEQUENCE_OFFSET, packet.sequence, true);
  view.setUint16(LENGTH_OFFSET, packet.payload.length, true);
  bytes[HEADER_CHECK_OFFSET] = computeHeaderCheck(bytes);
  bytes.set(packet.payload, HEADER_BYTES);
  view.setUint32(checksumOffset, computeChecksum(bytes, checksumOffset), true);
  return bytes;
}
