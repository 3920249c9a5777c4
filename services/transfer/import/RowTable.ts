import type {Soundings} from '../../../models/soundings';
import {TransferError} from '../TransferError';
import {MAX_SOUNDING_COUNT} from './limits';
import {allocateColumns, growColumns, sliceColumns} from './trackColumns';

const INITIAL_CAPACITY = 4;

/** One row of a file. A missing value is NaN. */
export interface TrackRow {
  lat: number;
  lon: number;
  depthM: number;
  tempC: number;
  timeMs: number;
  hardness?: number;
}

/** Holds up to `MAX_SOUNDING_COUNT` rows in typed columns. */
export class RowTable {
  count = 0;
  private columns = allocateColumns(INITIAL_CAPACITY);

  add(row: TrackRow): void {
    if (this.count === MAX_SOUNDING_COUNT) {
      throw new TransferError({
        reason: 'tooManySoundings',
        limit: MAX_SOUNDING_COUNT,
      });
    }
    if (this.count === this.columns.count) {
      this.columns = growColumns(this.columns);
    }
    const {columns} = this;
    const index = this.count++;
    columns.lat[index] = row.lat;
    columns.lon[index] = row.lon;
    columns.depthM[index] = row.depthM;
    columns.tempC[index] = row.tempC;
    columns.timeMs[index] = row.timeMs;
    columns.hardness[index] = row.hardness ?? NaN;
  }

  getRow(index: number): TrackRow {
    const {lat, lon, depthM, tempC, timeMs} = this.columns;
    return {
      lat: lat[index],
      lon: lon[index],
      depthM: depthM[index],
      tempC: tempC[index],
      timeMs: timeMs[index],
    };
  }

  /** A view, not a copy. */
  getColumns(): Soundings {
    return sliceColumns(this.columns, 0, this.count);
  }
}
