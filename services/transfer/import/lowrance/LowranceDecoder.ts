// The layouts are from opensounder/sounder-log-formats. All numbers are little-endian, and lengths are in feet.
import {concatenateBytes} from '../../../../models/concatenateBytes';
import {
  MAX_FIX_AGE_MS,
  toPosition,
  type Position,
} from '../../../../models/position';
import {isEpochTime} from '../parseTime';
import type {LoggedEcho} from '../resampleEcho';
import type {TrackRow} from '../RowTable';

const FILE_HEADER_BYTES = 8;
const METRES_PER_FOOT = 0.3048;
/** Lowrance's Mercator projection uses the polar radius. */
const EARTH_RADIUS_M = 6_356_752.3142;
const DEGREES_PER_RADIAN = 180 / Math.PI;
const POSITION_VALID_FLAG = 0x10;
const MAX_CHANNEL = 31;
/** Above every known header length, which varies with the firmware. */
const MAX_FRAME_HEADER_BYTES = 256;
/** After this many bytes without a frame, the rest of the file counts as damaged. */
const MAX_SEARCH_BYTES = 4 * 1024 * 1024;
/** A larger step between two frames is damage, not a pause. */
const MAX_TIME_STEP_MS = 3_600_000;

/** Offsets of the fields within a frame. */
const SL2_LAYOUT = {
  minHeaderBytes: 144,
  frameBytes: 28,
  channel: 32,
  sampleCount: 34,
  upperLimit: 40,
  lowerLimit: 44,
  creationTime: 60,
  depth: 64,
  temperature: 104,
  easting: 108,
  northing: 112,
  flags: 132,
  time: 140,
};

type FrameLayout = typeof SL2_LAYOUT;

const SL3_LAYOUT: FrameLayout = {
  minHeaderBytes: 128,
  frameBytes: 8,
  channel: 12,
  sampleCount: 44,
  upperLimit: 20,
  lowerLimit: 24,
  creationTime: 40,
  depth: 48,
  temperature: 88,
  easting: 92,
  northing: 96,
  flags: 116,
  time: 124,
};

/** The readings are as in the file, and can be impossible. An undated log's `timeMs` counts from its first frame. */
export interface LowranceFrame extends TrackRow, LoggedEcho {
  channel: number;
}

/** Splits an SL2 or SL3 file into frames, and finds the next frame after damage. */
export class LowranceDecoder {
  /** Stretches of bytes that are no frame. A last frame that is cut short is usual, and not one of them. */
  damagedPartCount = 0;

  private layout: FrameLayout | null = null;
  private pending: Uint8Array = new Uint8Array(0);
  private searchedBytes = 0;
  private timeMs = 0;
  private previousOffsetMs: number | null = null;
  private fixTimeMs = -Infinity;

  /** True once the rest of the file counts as damaged. */
  readonly isFinished = (): boolean => this.searchedBytes > MAX_SEARCH_BYTES;

  /** Returns the frames that `chunk` completes. */
  push(chunk: Uint8Array): LowranceFrame[] {
    if (this.isFinished()) {
      return [];
    }
    this.pending = concatenateBytes([this.pending, chunk]);
    if (!this.layout && this.pending.length >= FILE_HEADER_BYTES) {
      this.layout = this.pending[0] === 3 ? SL3_LAYOUT : SL2_LAYOUT;
      this.pending = this.pending.subarray(FILE_HEADER_BYTES);
    }
    return this.layout ? this.takeFrames(this.layout) : [];
  }

  private takeFrames(layout: FrameLayout): LowranceFrame[] {
    const {buffer, byteOffset, length} = this.pending;
    const view = new DataView(buffer, byteOffset, length);
    const frames: LowranceFrame[] = [];
    let start = 0;
    while (start + layout.minHeaderBytes <= length) {
      const frameBytes = getFrameBytes(view, start, layout);
      // Echo samples can look like one header, but hardly like two in a row.
      const isSearching = this.searchedBytes > 0;
      if (frameBytes !== null) {
        const end = start + frameBytes;
        if (end + (isSearching ? layout.minHeaderBytes : 0) > length) {
          break;
        }
        if (!isSearching || getFrameBytes(view, end, layout) !== null) {
          const frame = new DataView(buffer, byteOffset + start, frameBytes);
          frames.push(this.decodeFrame(frame, layout));
          this.searchedBytes = 0;
          start = end;
          continue;
        }
      }
      this.damagedPartCount += isSearching ? 0 : 1;
      this.searchedBytes++;
      start++;
    }
    this.pending = this.pending.subarray(start);
    return frames;
  }

  private decodeFrame(frame: DataView, layout: FrameLayout): LowranceFrame {
    this.advanceTime(frame, layout);
    // Older units flag only the frame that follows a fix. Without a fix, they repeat their last known position.
    if (frame.getUint16(layout.flags, true) & POSITION_VALID_FLAG) {
      this.fixTimeMs = this.timeMs;
    }
    const hasFix = this.timeMs - this.fixTimeMs <= MAX_FIX_AGE_MS;
    const position = hasFix ? decodePosition(frame, layout) : null;
    const sampleCount = frame.getUint16(layout.sampleCount, true);
    return {
      channel: frame.getUint16(layout.channel, true),
      timeMs: this.timeMs,
      lat: position?.lat ?? NaN,
      lon: position?.lon ?? NaN,
      depthM: frame.getFloat32(layout.depth, true) * METRES_PER_FOOT,
      tempC: frame.getFloat32(layout.temperature, true),
      upperLimitM: frame.getFloat32(layout.upperLimit, true) * METRES_PER_FOOT,
      lowerLimitM: frame.getFloat32(layout.lowerLimit, true) * METRES_PER_FOOT,
      samples: new Uint8Array(
        frame.buffer,
        frame.byteOffset + frame.byteLength - sampleCount,
        sampleCount,
      ),
    };
  }

  private advanceTime(frame: DataView, layout: FrameLayout): void {
    const offsetMs = frame.getInt32(layout.time, true);
    if (this.previousOffsetMs === null) {
      // Only the first frame has the date. A unit that knows none writes 0xFFFFFFFF or its uptime.
      const creationTime = frame.getInt32(layout.creationTime, true);
      const isUptime = Math.abs(creationTime - offsetMs) <= MAX_TIME_STEP_MS;
      const isDated = !isUptime && isEpochTime(creationTime * 1000);
      this.timeMs = isDated ? creationTime * 1000 + offsetMs : 0;
    } else if (Math.abs(offsetMs - this.previousOffsetMs) <= MAX_TIME_STEP_MS) {
      // Channels interleave, so small steps go backward too.
      this.timeMs += offsetMs - this.previousOffsetMs;
    }
    this.previousOffsetMs = offsetMs;
  }
}

/** Null unless the sizes in the header at `start` agree with each other. */
function getFrameBytes(
  view: DataView,
  start: number,
  layout: FrameLayout,
): number | null {
  const frameBytes = view.getUint16(start + layout.frameBytes, true);
  const headerBytes =
    frameBytes - view.getUint16(start + layout.sampleCount, true);
  return headerBytes >= layout.minHeaderBytes &&
    headerBytes <= MAX_FRAME_HEADER_BYTES &&
    view.getUint16(start + layout.channel, true) <= MAX_CHANNEL
    ? frameBytes
    : null;
}

function decodePosition(frame: DataView, layout: FrameLayout): Position | null {
  const x = frame.getInt32(layout.easting, true) / EARTH_RADIUS_M;
  const y = frame.getInt32(layout.northing, true) / EARTH_RADIUS_M;
  // The projection is a square; any larger northing would decode as a pole.
  return Math.abs(y) > Math.PI
    ? null
    : toPosition({
        lat: Math.atan(Math.sinh(y)) * DEGREES_PER_RADIAN,
        lon: x * DEGREES_PER_RADIAN,
      });
}
