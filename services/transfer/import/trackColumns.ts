import type {Position} from '../../../models/position';
import type {Soundings} from '../../../models/soundings';

/** Imported files have no echoes to derive a hardness from. */
export type TrackColumns = Omit<Soundings, 'hardness'>;

const COLUMN_NAMES = ['timeMs', 'lat', 'lon', 'depthM', 'tempC'] as const;

/** Not filled with NaN: that would touch every page at once, and block the thread for a large file. */
export function allocateColumns(count: number): TrackColumns {
  return {
    count,
    timeMs: new Float64Array(count),
    lat: new Float64Array(count),
    lon: new Float64Array(count),
    depthM: new Float32Array(count),
    tempC: new Float32Array(count),
  };
}

/** A copy with twice the room. */
export function growColumns(columns: TrackColumns): TrackColumns {
  const grown = allocateColumns(columns.count * 2);
  COLUMN_NAMES.forEach(name => grown[name].set(columns[name]));
  return grown;
}

/** A view of the first `count` rows. */
export function trimColumns(
  columns: TrackColumns,
  count: number,
): TrackColumns {
  return {
    count,
    timeMs: columns.timeMs.subarray(0, count),
    lat: columns.lat.subarray(0, count),
    lon: columns.lon.subarray(0, count),
    depthM: columns.depthM.subarray(0, count),
    tempC: columns.tempC.subarray(0, count),
  };
}

export function getStartPosition({lat, lon}: TrackColumns): Position {
  return {lat: lat[0], lon: lon[0]};
}
