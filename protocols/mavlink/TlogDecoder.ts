import {concatenateBytes} from '../../models/concatenateBytes';
import {getFrameByteCount, parseFrame, type DecodedMessage} from './codec';

const TIMESTAMP_BYTE_COUNT = 8;
/** A timestamp and the longest signed frame. */
const MAX_RECORD_BYTE_COUNT = 288;

export interface TlogRecord {
  timeMs: number;
  frame: Uint8Array;
  /** Null for a damaged record. */
  message: DecodedMessage | null;
}

/** A telemetry log's records are a big-endian microsecond timestamp and one frame. A run of damaged bytes is one record. */
export class TlogDecoder {
  private pending: Uint8Array = new Uint8Array(0);
  private isSynchronized = true;

  /** Holds back the last records of `chunk` until the next call or `flush`. */
  push(chunk: Uint8Array): TlogRecord[] {
    this.pending = concatenateBytes([this.pending, chunk]);
    return this.takeRecords(MAX_RECORD_BYTE_COUNT);
  }

  flush(): TlogRecord[] {
    return this.takeRecords(TIMESTAMP_BYTE_COUNT);
  }

  private takeRecords(reservedByteCount: number): TlogRecord[] {
    const {pending} = this;
    const view = new DataView(pending.buffer, pending.byteOffset);
    const records: TlogRecord[] = [];
    let offset = 0;
    while (offset + reservedByteCount < pending.length) {
      const remainder = pending.subarray(offset + TIMESTAMP_BYTE_COUNT);
      const byteCount = getFrameByteCount(remainder);
      const frame = remainder.subarray(0, byteCount ?? 0);
      const message = frame.length === byteCount ? parseFrame(frame) : null;
      if (message || this.isSynchronized) {
        const timeMs = Number(view.getBigUint64(offset)) / 1000;
        records.push({timeMs, frame, message});
      }
      this.isSynchronized = message !== null;
      offset += message ? TIMESTAMP_BYTE_COUNT + frame.length : 1;
    }
    this.pending = pending.subarray(offset);
    return records;
  }
}

/** The records of a log that is in memory whole. */
export function readTlog(bytes: Uint8Array): TlogRecord[] {
  const decoder = new TlogDecoder();
  return [...decoder.push(bytes), ...decoder.flush()];
}
