import {
  createMavlinkDecoder,
  getFrameByteCount,
  type DecodedMessage,
} from '../../../protocols/mavlink/codec';

const TIMESTAMP_BYTE_COUNT = 8;

export interface TlogRecord {
  timeMs: number;
  frame: Uint8Array;
  /** Null for a damaged record. */
  message: DecodedMessage | null;
}

function readRecord(bytes: Uint8Array, offset: number): TlogRecord {
  const frameStart = offset + TIMESTAMP_BYTE_COUNT;
  const frameByteCount = getFrameByteCount(bytes.subarray(frameStart)) || 0;
  const frame = bytes.subarray(frameStart, frameStart + frameByteCount);
  const timeUs = new DataView(bytes.buffer, bytes.byteOffset).getBigUint64(
    offset,
  );
  return {
    timeMs: Number(timeUs) / 1000,
    frame,
    message: createMavlinkDecoder().push(frame).at(0) ?? null,
  };
}

/** A telemetry log's records are a big-endian microsecond timestamp and one frame. A run of damaged bytes is one record. */
export function* readTlog(bytes: Uint8Array): Generator<TlogRecord> {
  let isSynchronized = true;
  let offset = 0;
  while (offset + TIMESTAMP_BYTE_COUNT < bytes.length) {
    const record = readRecord(bytes, offset);
    if (record.message || isSynchronized) {
      yield record;
    }
    isSynchronized = record.message !== null;
    offset += isSynchronized ? TIMESTAMP_BYTE_COUNT + record.frame.length : 1;
  }
}
