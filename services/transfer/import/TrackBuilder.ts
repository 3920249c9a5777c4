import {MAX_DEPTH_M, toValidReading} from '../../../models/readingLimits';
import type {Task} from '../../common/Task';
import {TransferError} from '../TransferError';
import {computeImportKey} from './computeImportKey';
import {convertToElapsedTime} from './convertToElapsedTime';
import {interpolatePositions} from './interpolatePositions';
import {MAX_SOUNDING_COUNT} from './limits';
import type {ParsedTrack} from './parsedFile';
import {isEpochTime} from './parseTime';
import type {SkipLog, SkipReason} from './SkipLog';
import {allocateColumns, growColumns, trimColumns} from './trackColumns';

const INITIAL_CAPACITY = 16;
/** Above this share, depths of the rarer sign cannot be dismissed as error codes or land. */
const MAX_OPPOSITE_SIGN_SHARE = 0.1;

/** One row of a file. A missing value is NaN. */
export interface TrackRow {
  lat: number;
  lon: number;
  depthM: number;
  tempC: number;
  timeMs: number;
}

/** Turns a file's rows into one track: settles the depth sign, fills in positions and drops unusable rows. */
export class TrackBuilder {
  private rows = allocateColumns(INITIAL_CAPACITY);
  private rowCount = 0;
  private positiveCount = 0;
  private negativeCount = 0;

  constructor(private readonly skipLog: SkipLog) {}

  get hasDepth(): boolean {
    return this.positiveCount + this.negativeCount > 0;
  }

  /** A row without a depth is kept for now, since its fix can locate its neighbours. */
  add({lat, lon, depthM, tempC, timeMs}: TrackRow): void {
    if (this.rowCount === MAX_SOUNDING_COUNT) {
      throw new TransferError({
        reason: 'tooManySoundings',
        limit: MAX_SOUNDING_COUNT,
      });
    }
    if (this.rowCount === this.rows.count) {
      this.rows = growColumns(this.rows);
    }
    const index = this.rowCount++;
    this.rows.lat[index] = lat;
    this.rows.lon[index] = lon;
    this.rows.depthM[index] = depthM;
    this.rows.tempC[index] = toValidReading('tempC', tempC) ?? NaN;
    this.rows.timeMs[index] = timeMs;
    if (depthM > 0 && depthM <= MAX_DEPTH_M) {
      this.positiveCount++;
    } else if (depthM < 0 && depthM >= -MAX_DEPTH_M) {
      this.negativeCount++;
    }
  }

  /** Null when no row is usable. */
  async finish(name: string, task: Task): Promise<ParsedTrack | null> {
    const {rows} = this;
    const depthSign = this.getDepthSign();
    const isInterpolated = await interpolatePositions(
      rows,
      this.rowCount,
      task,
    );

    let count = 0;
    let interpolatedCount = 0;
    let minDepthM = Infinity;
    let maxDepthM = 0;
    // Compacts in place: `count` never overtakes `index`.
    await task.forEachIndex(this.rowCount, index => {
      const depthM = rows.depthM[index] * depthSign;
      const skipReason = getSkipReason(rows.lat[index], depthM);
      if (skipReason) {
        this.skipLog.add(skipReason);
        return;
      }
      rows.lat[count] = rows.lat[index];
      rows.lon[count] = rows.lon[index];
      rows.depthM[count] = depthM;
      rows.tempC[count] = rows.tempC[index];
      rows.timeMs[count] = rows.timeMs[index];
      count++;
      interpolatedCount += isInterpolated[index];
      minDepthM = Math.min(minDepthM, depthM);
      maxDepthM = Math.max(maxDepthM, depthM);
    });
    if (count === 0) {
      return null;
    }

    const soundings = trimColumns(rows, count);
    const startMs = await convertToElapsedTime(soundings.timeMs, task);
    return {
      name,
      soundings,
      interpolatedCount,
      minDepthM,
      maxDepthM,
      transducerOffsetM: 0,
      startedAt: isEpochTime(startMs) ? new Date(startMs).toISOString() : null,
      importKey: await computeImportKey(soundings, task),
    };
  }

  /** -1 when the file gives depths as heights below the surface. */
  private getDepthSign(): number {
    const {positiveCount, negativeCount} = this;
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

function getSkipReason(lat: number, depthM: number): SkipReason | null {
  // Sounders report 0 without a bottom lock.
  if (Number.isNaN(depthM) || depthM === 0) {
    return 'noDepth';
  }
  if (Math.abs(depthM) > MAX_DEPTH_M) {
    return 'depthOutOfRange';
  }
  if (depthM < 0) {
    return 'oppositeSign';
  }
  return Number.isNaN(lat) ? 'noPosition' : null;
}
