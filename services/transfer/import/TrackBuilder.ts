import {MAX_DEPTH_M, toValidReading} from '../../../models/readingLimits';
import {SOUNDING_BATCH_SIZE, type Soundings} from '../../../models/soundings';
import type {Task} from '../../common/Task';
import {TransferError} from '../TransferError';
import {computeImportKey} from './computeImportKey';
import {convertToElapsedTime} from './convertToElapsedTime';
import {interpolatePositions} from './interpolatePositions';
import {MAX_SOUNDING_COUNT} from './limits';
import {measureTrack} from './measureTrack';
import type {EchoLog, ParsedTrack} from './parsedFile';
import {toIsoDate} from './parseTime';
import type {SkipLog, SkipReason} from './SkipLog';
import {allocateColumns, growColumns, sliceColumns} from './trackColumns';

const INITIAL_CAPACITY = 16;
/** Above this share, depths of the rarer sign cannot be dismissed as error codes or land. */
const MAX_OPPOSITE_SIGN_SHARE = 0.1;
const NEAR_FREEZING_TEMP_C = 1;

/** One row of a file. A missing value is NaN. */
export interface TrackRow {
  lat: number;
  lon: number;
  depthM: number;
  tempC: number;
  timeMs: number;
  hardness?: number;
}

/** Turns a file's rows into one track: settles the depth sign, fills in positions and drops unusable rows. */
export class TrackBuilder {
  private rows = allocateColumns(INITIAL_CAPACITY);
  private rowCount = 0;
  private positiveCount = 0;
  private negativeCount = 0;
  private isNearFreezing = false;

  /** With `isElevation` the depths are heights of the bed, so only negative ones count from the surface. */
  constructor(
    private readonly skipLog: SkipLog,
    private readonly isElevation = false,
  ) {}

  get hasDepth(): boolean {
    return this.positiveCount + this.negativeCount > 0;
  }

  /** A row without a depth is kept for now, since its fix can locate its neighbours. */
  add({lat, lon, depthM, tempC, timeMs, hardness = NaN}: TrackRow): void {
    if (this.rowCount === MAX_SOUNDING_COUNT) {
      throw new TransferError({
        reason: 'tooManySoundings',
        limit: MAX_SOUNDING_COUNT,
      });
    }
    if (this.rowCount === this.rows.count) {
      this.rows = growColumns(this.rows);
    }
    const {rows} = this;
    const index = this.rowCount++;
    rows.lat[index] = lat;
    rows.lon[index] = lon;
    rows.depthM[index] = depthM;
    rows.tempC[index] = toValidReading('waterTempC', tempC) ?? NaN;
    rows.hardness[index] = hardness;
    rows.timeMs[index] = timeMs;
    if (depthM > 0 && depthM <= MAX_DEPTH_M) {
      this.positiveCount++;
    } else if (depthM < 0 && depthM >= -MAX_DEPTH_M) {
      this.negativeCount++;
    }
    this.isNearFreezing ||=
      tempC < NEAR_FREEZING_TEMP_C &&
      tempC > -NEAR_FREEZING_TEMP_C &&
      tempC !== 0;
  }

  /** Null when no row is usable. With `echoLog` every row is stored, so the times and the key cover them all. */
  async finish(
    name: string,
    task: Task,
    echoLog?: EchoLog,
  ): Promise<ParsedTrack | null> {
    const rows = sliceColumns(this.rows, 0, this.rowCount);
    const isInterpolated = await interpolatePositions(rows, task);
    const {startMs, hasTimes} = await convertToElapsedTime(rows.timeMs, task);
    const logKey = echoLog && (await computeImportKey(rows, task));
    const logDurationMs = rows.timeMs[rows.count - 1];
    const {soundings, interpolatedCount, firstMs} =
      await this.removeUnusableRows(rows, isInterpolated, task);
    if ((echoLog ? rows : soundings).count === 0) {
      return null;
    }

    const startedAtMs = echoLog ? startMs : startMs + (hasTimes ? firstMs : 0);
    const durationMs = echoLog
      ? logDurationMs
      : soundings.timeMs[soundings.count - 1];
    return {
      name,
      soundings,
      echoLog,
      interpolatedCount,
      ...(await measureTrack(soundings, task)),
      transducerOffsetM: 0,
      startedAt: toIsoDate(startedAtMs),
      durationMs: hasTimes ? durationMs : null,
      importKey: logKey ?? (await computeImportKey(soundings, task)),
    };
  }

  /** Compacts `rows` in place, and subtracts `firstMs`, the time of the first usable row, from their times. */
  private async removeUnusableRows(
    rows: Soundings,
    isInterpolated: Uint8Array,
    task: Task,
  ): Promise<{
    soundings: Soundings;
    interpolatedCount: number;
    firstMs: number;
  }> {
    const {lat, lon, depthM, tempC, hardness, timeMs} = rows;
    const depthSign = this.inferDepthSign();
    // Writers put 0 where they have no temperature. Water that is at 0 °C also gives readings close to it.
    const placeholderTempC = this.isNearFreezing ? NaN : 0;
    let count = 0;
    let interpolatedCount = 0;
    let firstMs = 0;
    const compactRange = (start: number, end: number): void => {
      for (let index = start; index < end; index++) {
        const signedDepthM = depthM[index] * depthSign;
        const skipReason = getSkipReason(lat[index], signedDepthM);
        if (skipReason) {
          this.skipLog.add(skipReason);
          continue;
        }
        if (count === 0) {
          firstMs = timeMs[index];
        }
        lat[count] = lat[index];
        lon[count] = lon[index];
        depthM[count] = signedDepthM;
        tempC[count] = tempC[index] === placeholderTempC ? NaN : tempC[index];
        hardness[count] = hardness[index];
        timeMs[count] = timeMs[index] - firstMs;
        count++;
        interpolatedCount += isInterpolated[index];
      }
    };
    await task.forEachBatch(rows.count, compactRange, SOUNDING_BATCH_SIZE);
    return {
      soundings: sliceColumns(rows, 0, count),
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

function getSkipReason(lat: number, depthM: number): SkipReason | null {
  if (depthM > MAX_DEPTH_M || depthM < -MAX_DEPTH_M) {
    return 'depthOutOfRange';
  }
  if (depthM > 0) {
    return Number.isNaN(lat) ? 'noPosition' : null;
  }
  // Sounders report 0 without a bottom lock.
  return depthM < 0 ? 'oppositeSign' : 'noDepth';
}
