/** Soundings to read and process in one step, short enough not to delay a joystick command. */
export const SOUNDING_BATCH_SIZE = 1024;

/** Stands in for a file's missing or implausible times, because playback needs a time axis. */
export const NOMINAL_PING_INTERVAL_MS = 100;

/** Consecutive pings of one scan, as parallel columns. A missing value is NaN. */
export interface Soundings {
  count: number;
  /** Since the start of the scan; never decreases. */
  timeMs: Float64Array;
  lat: Float64Array;
  lon: Float64Array;
  depthM: Float32Array;
  tempC: Float32Array;
  /** Relative bottom hardness in [0, 1]. */
  hardness: Float32Array;
}

export function createSoundings(count: number): Soundings {
  return {
    count,
    timeMs: new Float64Array(count),
    lat: new Float64Array(count).fill(NaN),
    lon: new Float64Array(count).fill(NaN),
    depthM: new Float32Array(count).fill(NaN),
    tempC: new Float32Array(count).fill(NaN),
    hardness: new Float32Array(count).fill(NaN),
  };
}

/** Converts a column value to the nullable form that frames use. */
export function toNullable(value: number): number | null {
  return Number.isNaN(value) ? null : value;
}
