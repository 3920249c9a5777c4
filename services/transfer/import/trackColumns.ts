import type {Position} from '../../../models/position';
import type {Soundings} from '../../../models/soundings';

const COLUMN_NAMES = [
  'timeMs',
  'lat',
  'lon',
  'depthM',
  'tempC',
  'hardness',
] as const;

/** Not filled with NaN: that would touch every page at once, and block the thread for a large file. */
export function allocateColumns(count: number): Soundings {
  return {
    count,
    timeMs: new Float64Array(count),
    lat: new Float64Array(count),
    lon: new Float64Array(count),
    depthM: new Float32Array(count),
    tempC: new Float32Array(count),
    hardness: new Float32Array(count),
  };
}

/** A copy with twice the room. */
export function growColumns(columns: Soundings): Soundings {
  const grown = allocateColumns(columns.count * 2);
  COLUMN_NAMES.forEach(name => grown[name].set(columns[name]));
  return grown;
}

/** A view of the rows `[start, end)`. */
export function sliceColumns(
  columns: Soundings,
  start: number,
  end: number,
): Soundings {
  return {
    count: end - start,
    timeMs: columns.timeMs.subarray(start, end),
    lat: columns.lat.subarray(start, end),
    lon: columns.lon.subarray(start, end),
    depthM: columns.depthM.subarray(start, end),
    tempC: columns.tempC.subarray(start, end),
    hardness: columns.hardness.subarray(start, end),
  };
}

/** Null for a sonar log that was recorded without GPS. */
export function getStartPosition({
  count,
  lat,
  lon,
}: Soundings): Position | null {
  return count > 0 ? {lat: lat[0], lon: lon[0]} : null;
}
