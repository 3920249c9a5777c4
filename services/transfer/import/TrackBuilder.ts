import {MAX_DEPTH_M} from '../../../models/readingLimits';
import {
  NOMINAL_PING_INTERVAL_MS,
  SOUNDING_BATCH_SIZE,
  type Soundings,
} from '../../../models/soundings';
import type {Task} from '../../common/Task';
import {TransferError} from '../TransferError';
import {computeImportKey} from './computeImportKey';
import {ElapsedClock} from './ElapsedClock';
import {ExtentsBuilder, type TrackExtents} from './ExtentsBuilder';
import {interpolatePositions} from './interpolatePositions';
import type {ParsedTrack} from './parsedFile';
import {toIsoDate} from './parseTime';
import {RowTable, type TrackRow} from './RowTable';
import type {SkipLog, SkipReason} from './SkipLog';
import {TemperatureFilter} from './TemperatureFilter';
import {sliceColumns} from './trackColumns';

/** Above this share, depths of the rarer sign cannot be dismissed as error codes or land. */
const MAX_OPPOSITE_SIGN_SHARE = 0.1;

/** Turns a file's rows into one track: settles the depth sign, fills in positions and drops unusable rows. */
export class TrackBuilder {
  private readonly rows = new RowTable();
  private readonly temperatures = new TemperatureFilter();
  private positiveCount = 0;
  private negativeCount = 0;

  /** With `isElevation` the depths are heights of the bed, so only negative ones count from the surface. */
  constructor(
    private readonly skipLog: SkipLog,
    private readonly isElevation = false,
  ) {}

  get hasDepth(): boolean {
    return this.positiveCount + this.negativeCount > 0;
  }

  /** A row without a depth is kept for now, since its fix can locate its neighbours. */
  add(row: TrackRow): void {
    const {depthM, tempC} = row;
    this.rows.add(row);
    this.temperatures.add(tempC);
    if (depthM > 0 && depthM <= MAX_DEPTH_M) {
      this.positiveCount++;
    } else if (depthM < 0 && depthM >= -MAX_DEPTH_M) {
      this.negativeCount++;
    }
  }

  /** Null when no row is usable. */
  async finish(name: string, task: Task): Promise<ParsedTrack | null> {
    const rows = this.rows.getColumns();
    const {count, timeMs} = rows;
    const isInterpolated = await interpolatePositions(rows, task);
    const clock = new ElapsedClock();
    await task.forEachIndex(count, index => {
      timeMs[index] = clock.advance(timeMs[index]);
    });
    const {startMs, hasTimes} = clock.getTimeAxis();
    if (!hasTimes) {
      await task.forEachIndex(count, index => {
        timeMs[index] = index * NOMINAL_PING_INTERVAL_MS;
      });
    }
    const {soundings, extents, interpolatedCount, firstMs} =
      await this.removeUnusableRows(rows, isInterpolated, task);
    if (soundings.count === 0) {
      return null;
    }
    return {
      name,
      soundings,
      soundingCount: soundings.count,
      interpolatedCount,
      ...extents,
      transducerOffsetM: 0,
      startedAt: toIsoDate(startMs + (hasTimes ? firstMs : 0)),
      durationMs: hasTimes ? timeMs[soundings.count - 1] : null,
      importKey: await computeImportKey(soundings, task),
    };
  }

  /** Compacts `rows` in place, and subtracts `firstMs`, the time of the first usable row, from their times. */
  private async removeUnusableRows(
    rows: Soundings,
    isInterpolated: Uint8Array,
    task: Task,
  ): Promise<{
    soundings: Soundings;
    extents: TrackExtents;
    interpolatedCount: number;
    firstMs: number;
  }> {
    const {lat, lon, depthM, tempC, hardness, timeMs} = rows;
    const depthSign = this.inferDepthSign();
    const extents = new ExtentsBuilder();
    let count = 0;
    let interpolatedCount = 0;
    let firstMs = 0;
    const compactRange = (start: number, end: number): void => {
      for (let index = start; index < end; index++) {
        const rowLat = lat[index];
        const signedDepthM = depthM[index] * depthSign;
        const skipReason = getSkipReason(rowLat, signedDepthM);
        if (skipReason) {
          this.skipLog.add(skipReason);
          continue;
        }
        if (count === 0) {
          firstMs = timeMs[index];
        }
        if (count < index) {
          lat[count] = rowLat;
          lon[count] = lon[index];
          hardness[count] = hardness[index];
        }
        const readingC = this.temperatures.toReading(tempC[index]);
        depthM[count] = signedDepthM;
        tempC[count] = readingC;
        timeMs[count] = timeMs[index] - firstMs;
        extents.add(rowLat, lon[count], signedDepthM, readingC);
        count++;
        interpolatedCount += isInterpolated[index];
      }
    };
    await task.forEachBatch(rows.count, compactRange, SOUNDING_BATCH_SIZE);
    return {
      soundings: sliceColumns(rows, 0, count),
      extents: extents.getExtents(),
      interpolatedCount,
      firstMs,
    };
  }

  private inferDepthSign(): number {
    const {positiveCount, negativeCount} = this;
    if (this.isElevation && positiveCount > negativeCount) {
      throw new TransferError({reason: 'positiveElevations'});
    }
    const oppositeCount = Math.min(positiveCount, negativeCount);
    if (
      oppositeCount >
      (positiveCount + negativeCount) * MAX_OPPOSITE_SIGN_SHARE
    ) {
      throw new TransferError({
        reason: 'mixedDepthSigns',
        positiveCount,
        negativeCount,
      });
    }
    return negativeCount > positiveCount ? -1 : 1;
  }
}

export function getSkipReason(lat: number, depthM: number): SkipReason | null {
  if (depthM > MAX_DEPTH_M || depthM < -MAX_DEPTH_M) {
    return 'depthOutOfRange';
  }
  if (depthM > 0) {
    return Number.isNaN(lat) ? 'noPosition' : null;
  }
  // Sounders report 0 without a bottom lock.
  return depthM < 0 ? 'oppositeSign' : 'noDepth';
}
