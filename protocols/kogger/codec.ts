import {FrameScanner} from '../FrameScanner';

export const FRAME_TYPE = {CONTENT: 1, SETTING: 2, GETTING: 3};
export const FRAME_ID = {
  DISTANCE: 0x02,
  CHART: 0x03,
  TEMPERATURE: 0x05,
  DATASET: 0x10,
  VERSION: 0x20,
};

/** One frame of Kogger's Serial Binary Protocol. */
export interface KoggerFrame {
  /** The device's address. A sonar has 0–15, and the Wi-Fi bridge 87 or 88. */
  route: number;
  type: number;
  version: number;
  /** From the host, asks for a result; from a device, marks the payload as that result instead of data. */
  isResponse: boolean;
  id: number;
  payload: Uint8Array;
}

const SYNC_BYTES = [0xbb, 0x55];
const HEADER_BYTE_COUNT = 6;
const CHECKSUM_BYTE_COUNT = 2;
const RESPONSE_FLAG = 0x80;

/** Two running sums modulo 256, over everything between the sync bytes and the checksum. */
function getChecksum(frameBytes: Uint8Array): number[] {
  let firstSum = 0;
  let secondSum = 0;
  const end = frameBytes.length - CHECKSUM_BYTE_COUNT;
  for (let index = SYNC_BYTES.length; index < end; index++) {
    firstSum += frameBytes[index];
    secondSum += firstSum;
  }
  return [firstSum & 0xff, secondSum & 0xff];
}

function parseFrame(bytes: Uint8Array): KoggerFrame | null {
  const payloadEnd = bytes.length - CHECKSUM_BYTE_COUNT;
  if (
    getChecksum(bytes).some((sum, index) => sum !== bytes[payloadEnd + index])
  ) {
    return null;
  }
  const [, , route, mode, id] = bytes;
  return {
    route,
    type: mode & 0b11,
    version: (mode >> 3) & 0b111,
    isResponse: (mode & RESPONSE_FLAG) !== 0,
    id,
    payload: bytes.subarray(HEADER_BYTE_COUNT, payloadEnd),
  };
}

export function createKoggerDecoder(): FrameScanner<KoggerFrame> {
  return new FrameScanner({
    isStartByte: byte => byte === SYNC_BYTES[0],
    headerByteCount: HEADER_BYTE_COUNT,
    getFrameByteCount: header =>
      header[1] === SYNC_BYTES[1]
        ? HEADER_BYTE_COUNT + header[5] + CHECKSUM_BYTE_COUNT
        : null,
    parseFrame,
  });
}

export function encodeFrame({
  type,
  id,
  route = 0,
  version = 0,
  isResponse = false,
  payload = new Uint8Array(0),
}: Pick<KoggerFrame, 'type' | 'id'> & Partial<KoggerFrame>): Uint8Array {
  const mode = type | (version << 3) | (isResponse ? RESPONSE_FLAG : 0);
  const payloadEnd = HEADER_BYTE_COUNT + payload.length;
  const bytes = new Uint8Array(payloadEnd + CHECKSUM_BYTE_COUNT);
  bytes.set([...SYNC_BYTES, route, mode, id, payload.length]);
  bytes.set(payload, HEADER_BYTE_COUNT);
  bytes.set(getChecksum(bytes), payloadEnd);
  return bytes;
}
