// Byte layout of a scan's two files; docs/data-formats.md describes it. All numbers are little-endian.
import {buf as crc32} from 'crc-32';

import type {Ping} from '../../../models/ping';
import {
  MAX_ECHO_SAMPLE_COUNT,
  type FishTarget,
} from '../../../models/sonarFrame';
import {
  createSoundings,
  toNullable,
  type Soundings,
} from '../../../models/soundings';

export const SCAN_FORMAT_VERSION = 1;
export const HEADER_BYTES = 8;
/** "LLSC" and the version. */
export const FRAME_FILE_HEADER = createHeader([0x4c, 0x4c, 0x53, 0x43]);
/** "LLSI" and the version. */
export const INDEX_FILE_HEADER = createHeader([0x4c, 0x4c, 0x53, 0x49]);
export const MAGIC_BYTES = 4;

// A frame record and an index entry both start with the sounding fields.
const TIME_OFFSET = 0;
const LAT_OFFSET = 8;
const LON_OFFSET = 16;
const DEPTH_OFFSET = 24;
const TEMP_OFFSET = 28;
const HARDNESS_OFFSET = 32;
const SOUNDING_BYTES = 36;

const RECORD_END_OFFSET = SOUNDING_BYTES;
export const INDEX_ENTRY_BYTES = 44;

const RANGE_OFFSET = SOUNDING_BYTES;
const SAMPLE_COUNT_OFFSET = 40;
const FISH_COUNT_OFFSET = 42;
const FISH_OFFSET = 43;
const FISH_BYTES = 5;
const MAX_FISH_COUNT = 255;
const CHECKSUM_BYTES = 4;
export const MIN_RECORD_BYTES = getRecordLength(0, 0);
export const MAX_RECORD_BYTES = getRecordLength(
  MAX_FISH_COUNT,
  MAX_ECHO_SAMPLE_COUNT,
);

/** How far past damage the next record is looked for: several storage blocks. */
export const RECORD_SEARCH_BYTES = 32 * 1024;

function createHeader(magic: number[]): Uint8Array {
  return Uint8Array.of(...magic, SCAN_FORMAT_VERSION, 0, 0, 0);
}

function getRecordLength(fishCount: number, sampleCount: number): number {
  return FISH_OFFSET + fishCount * FISH_BYTES + sampleCount + CHECKSUM_BYTES;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeRecord(ping: Ping): Uint8Array {
  const {echo, fish} = ping;
  if (echo.length > MAX_ECHO_SAMPLE_COUNT || fish.length > MAX_FISH_COUNT) {
    throw new RangeError(
      `Frame has ${echo.length} samples and ${fish.length} fish; the limits are ${MAX_ECHO_SAMPLE_COUNT} and ${MAX_FISH_COUNT}`,
    );
  }
  const record = new Uint8Array(getRecordLength(fish.length, echo.length));
  const view = createView(record);
  view.setFloat64(TIME_OFFSET, ping.t, true);
  view.setFloat64(LAT_OFFSET, ping.lat ?? NaN, true);
  view.setFloat64(LON_OFFSET, ping.lon ?? NaN, true);
  view.setFloat32(DEPTH_OFFSET, ping.depthM ?? NaN, true);
  view.setFloat32(TEMP_OFFSET, ping.tempC ?? NaN, true);
  view.setFloat32(HARDNESS_OFFSET, ping.hardness ?? NaN, true);
  view.setFloat32(RANGE_OFFSET, ping.rangeM, true);
  view.setUint16(SAMPLE_COUNT_OFFSET, echo.length, true);
  view.setUint8(FISH_COUNT_OFFSET, fish.length);
  let offset = FISH_OFFSET;
  for (const target of fish) {
    view.setFloat32(offset, target.depthM, true);
    view.setUint8(offset + 4, target.size);
    offset += FISH_BYTES;
  }
  record.set(echo, offset);
  offset += echo.length;
  view.setInt32(offset, crc32(record.subarray(0, offset)), true);
  return record;
}

/** Consecutive frame records, and their index entries. */
export interface EncodedBatch {
  records: Uint8Array;
  entries: Uint8Array;
}

/** Encodes pings without echoes, with no object for each. `startOffset` is their position in the frame file. */
export function encodeSoundings(
  {count, timeMs, lat, lon, depthM, tempC, hardness}: Soundings,
  startOffset: number,
): EncodedBatch {
  const recordLength = getRecordLength(0, 0);
  const records = new Uint8Array(count * recordLength);
  const entries = new Uint8Array(count * INDEX_ENTRY_BYTES);
  const recordsView = createView(records);
  const entriesView = createView(entries);
  const body = new Uint8Array(FISH_OFFSET);
  const sounding = body.subarray(0, SOUNDING_BYTES);
  const view = createView(body);
  for (let index = 0; index < count; index++) {
    view.setFloat64(TIME_OFFSET, timeMs[index], true);
    view.setFloat64(LAT_OFFSET, lat[index], true);
    view.setFloat64(LON_OFFSET, lon[index], true);
    view.setFloat32(DEPTH_OFFSET, depthM[index], true);
    view.setFloat32(TEMP_OFFSET, tempC[index], true);
    view.setFloat32(HARDNESS_OFFSET, hardness[index], true);
    const recordOffset = index * recordLength;
    const entryOffset = index * INDEX_ENTRY_BYTES;
    const recordEnd = startOffset + recordOffset + recordLength;
    records.set(sounding, recordOffset);
    recordsView.setInt32(recordOffset + FISH_OFFSET, crc32(body), true);
    entries.set(sounding, entryOffset);
    entriesView.setFloat64(entryOffset + RECORD_END_OFFSET, recordEnd, true);
  }
  return {records, entries};
}

/** The record that starts at `offset`, whatever its checksum; null when it is incomplete. */
export function readUnverifiedRecord(
  bytes: Uint8Array,
  offset: number,
): Uint8Array | null {
  const remainder = bytes.subarray(offset);
  if (remainder.length < FISH_OFFSET) {
    return null;
  }
  const view = createView(remainder);
  const sampleCount = view.getUint16(SAMPLE_COUNT_OFFSET, true);
  const length = getRecordLength(view.getUint8(FISH_COUNT_OFFSET), sampleCount);
  return sampleCount > MAX_ECHO_SAMPLE_COUNT || length > remainder.length
    ? null
    : remainder.subarray(0, length);
}

/** The record that starts at `offset`; null when it is incomplete or fails its checksum. */
export function readRecord(
  bytes: Uint8Array,
  offset: number,
): Uint8Array | null {
  const record = readUnverifiedRecord(bytes, offset);
  if (!record) {
    return null;
  }
  const checksumOffset = record.length - CHECKSUM_BYTES;
  return crc32(record.subarray(0, checksumOffset)) ===
    createView(record).getInt32(checksumOffset, true)
    ? record
    : null;
}

/** The offset of the first intact record in `bytes`; null when there is none. */
export function findRecordOffset(bytes: Uint8Array): number | null {
  for (let offset = 0; offset < bytes.length; offset++) {
    if (readRecord(bytes, offset)) {
      return offset;
    }
  }
  return null;
}

/** Decodes the sounding fields of a record or an index entry as a ping without an echo. */
export function decodeSounding(bytes: Uint8Array): Ping {
  const view = createView(bytes);
  return {
    t: view.getFloat64(TIME_OFFSET, true),
    lat: toNullable(view.getFloat64(LAT_OFFSET, true)),
    lon: toNullable(view.getFloat64(LON_OFFSET, true)),
    depthM: toNullable(view.getFloat32(DEPTH_OFFSET, true)),
    tempC: toNullable(view.getFloat32(TEMP_OFFSET, true)),
    hardness: toNullable(view.getFloat32(HARDNESS_OFFSET, true)),
    rangeM: 0,
    echo: bytes.subarray(0, 0),
    fish: [],
  };
}

/** The ping's `echo` is a view of `record`. */
export function decodeRecord(record: Uint8Array): Ping {
  const view = createView(record);
  const ping = decodeSounding(record);
  const echoOffset =
    FISH_OFFSET + view.getUint8(FISH_COUNT_OFFSET) * FISH_BYTES;
  for (let offset = FISH_OFFSET; offset < echoOffset; offset += FISH_BYTES) {
    ping.fish.push({
      depthM: view.getFloat32(offset, true),
      size: view.getUint8(offset + 4) as FishTarget['size'],
    });
  }
  ping.rangeM = view.getFloat32(RANGE_OFFSET, true);
  ping.echo = record.subarray(echoOffset, record.length - CHECKSUM_BYTES);
  return ping;
}

/** `startOffset` is the position of the first of the consecutive `records` in the frame file. */
export function encodeIndexEntries(
  records: Uint8Array[],
  startOffset: number,
): Uint8Array {
  const entries = new Uint8Array(records.length * INDEX_ENTRY_BYTES);
  const view = createView(entries);
  let recordEnd = startOffset;
  records.forEach((record, index) => {
    const offset = index * INDEX_ENTRY_BYTES;
    recordEnd += record.length;
    entries.set(record.subarray(0, SOUNDING_BYTES), offset);
    view.setFloat64(offset + RECORD_END_OFFSET, recordEnd, true);
  });
  return entries;
}

/** The entry of a damaged stretch of the frame file that ends at `endOffset`: a ping without values. */
export function encodeDamagedEntry(
  timeMs: number,
  endOffset: number,
): Uint8Array {
  const entry = new Uint8Array(INDEX_ENTRY_BYTES);
  const view = createView(entry);
  view.setFloat64(TIME_OFFSET, timeMs, true);
  view.setFloat64(LAT_OFFSET, NaN, true);
  view.setFloat64(LON_OFFSET, NaN, true);
  view.setFloat32(DEPTH_OFFSET, NaN, true);
  view.setFloat32(TEMP_OFFSET, NaN, true);
  view.setFloat32(HARDNESS_OFFSET, NaN, true);
  view.setFloat64(RECORD_END_OFFSET, endOffset, true);
  return entry;
}

export function getEntry(entries: Uint8Array, index: number): Uint8Array {
  const offset = index * INDEX_ENTRY_BYTES;
  return entries.subarray(offset, offset + INDEX_ENTRY_BYTES);
}

export function getEntryTimeMs(entry: Uint8Array): number {
  return createView(entry).getFloat64(TIME_OFFSET, true);
}

/** Position in the frame file of the byte after the entry's record. */
export function getRecordEnd(entry: Uint8Array): number {
  return createView(entry).getFloat64(RECORD_END_OFFSET, true);
}

/**
 * An entry in a damaged stretch of the index decodes as a ping without values, so that it cannot distort a depth map.
 * Damage shows in the record ends on either side of the entry's fields, which must be whole file positions.
 */
export function decodeSoundings(entries: Uint8Array): Soundings {
  const view = createView(entries);
  const soundings = createSoundings(
    Math.floor(entries.length / INDEX_ENTRY_BYTES),
  );
  const {count, timeMs, lat, lon, depthM, tempC, hardness} = soundings;
  let isPreviousEndValid = true;
  for (let index = 0; index < count; index++) {
    const offset = index * INDEX_ENTRY_BYTES;
    const recordEnd = view.getFloat64(offset + RECORD_END_OFFSET, true);
    const isEndValid =
      Number.isSafeInteger(recordEnd) && recordEnd > HEADER_BYTES;
    if (isEndValid && isPreviousEndValid) {
      timeMs[index] = view.getFloat64(offset + TIME_OFFSET, true);
      lat[index] = view.getFloat64(offset + LAT_OFFSET, true);
      lon[index] = view.getFloat64(offset + LON_OFFSET, true);
      depthM[index] = view.getFloat32(offset + DEPTH_OFFSET, true);
      tempC[index] = view.getFloat32(offset + TEMP_OFFSET, true);
      hardness[index] = view.getFloat32(offset + HARDNESS_OFFSET, true);
    } else if (index > 0) {
      timeMs[index] = timeMs[index - 1];
    }
    isPreviousEndValid = isEndValid;
  }
  return soundings;
}
