import {toValidReading} from '../../../models/readingLimits';
import type {SonarFrame} from '../../../models/sonarFrame';
import {toNullable} from '../../../models/soundings';
import {TransferError} from '../TransferError';
import {convertToElapsedTime} from './convertToElapsedTime';
import {interpolatePositions} from './interpolatePositions';
import {MAX_SOUNDING_COUNT} from './limits';
import type {EchoLog, FileContents} from './parsedFile';
import type {Echo} from './resampleEcho';
import {SkipLog} from './SkipLog';
import type {ReadContext} from './sourceFile';
import {TrackBuilder, type TrackRow} from './TrackBuilder';
import {allocateColumns, growColumns, sliceColumns} from './trackColumns';

const INITIAL_CAPACITY = 16;
/** Each batch is encoded in one step, and is one write to storage. */
const BATCH_FRAME_COUNT = 128;

/** Everything about a sonar log's pings but their echoes, which are too large to keep in memory. */
export class PingTable {
  count = 0;
  private hasFix = false;
  private rows = allocateColumns(INITIAL_CAPACITY);

  add({lat, lon, depthM, tempC, timeMs}: TrackRow): void {
    if (this.count === MAX_SOUNDING_COUNT) {
      throw new TransferError({
        reason: 'tooManySoundings',
        limit: MAX_SOUNDING_COUNT,
      });
    }
    if (this.count === this.rows.count) {
      this.rows = growColumns(this.rows);
    }
    this.hasFix ||= !Number.isNaN(lat);
    const index = this.count++;
    this.rows.lat[index] = lat;
    this.rows.lon[index] = lon;
    this.rows.depthM[index] = Math.max(0, depthM);
    // Lowrance and Deeper write 0 for no temperature.
    this.rows.tempC[index] = toValidReading('waterTempC', tempC) || NaN;
    this.rows.timeMs[index] = timeMs;
  }

  getRow(index: number): TrackRow {
    const {lat, lon, depthM, tempC, timeMs} = this.rows;
    return {
      lat: lat[index],
      lon: lon[index],
      depthM: depthM[index],
      tempC: tempC[index],
      timeMs: timeMs[index],
    };
  }

  /** After `finish`, the returned function takes each ping's echo in turn, and passes the frames on in batches. */
  createFrameSink(
    onFrames: (frames: SonarFrame[]) => Promise<void>,
  ): (echo: Echo) => Promise<void> {
    const batch: SonarFrame[] = [];
    let nextIndex = 0;
    return async echo => {
      batch.push(this.getFrame(nextIndex++, echo));
      if (batch.length === BATCH_FRAME_COUNT || nextIndex === this.count) {
        await onFrames(batch.splice(0));
      }
    };
  }

  private getFrame(index: number, {echo, rangeM}: Echo): SonarFrame {
    const {lat, lon, depthM, tempC, timeMs} = this.getRow(index);
    return {
      t: timeMs,
      lat: toNullable(lat),
      lon: toNullable(lon),
      depthM: toValidReading('depthM', depthM),
      tempC: toNullable(tempC),
      echo,
      rangeM,
      fish: [],
    };
  }

  /** Returns the log as one track, and gives the table's own rows that track's positions and times. */
  async finish(
    echoLog: Omit<EchoLog, 'frameCount'>,
    {skipLog, task}: ReadContext,
  ): Promise<FileContents> {
    // A log without GPS is imported for playback alone, so none of its pings counts as left out.
    const builder = new TrackBuilder(this.hasFix ? skipLog : new SkipLog());
    await task.forEachIndex(this.count, index =>
      builder.add(this.getRow(index)),
    );
    const track = await builder.finish('', task, {
      ...echoLog,
      frameCount: this.count,
    });
    const rows = sliceColumns(this.rows, 0, this.count);
    await interpolatePositions(rows, task);
    await convertToElapsedTime(rows.timeMs, task);
    return {spots: [], routes: [], tracks: track ? [track] : []};
  }
}
