import {buf as crc32} from 'crc-32';

import {toValidReading} from '../../../models/readingLimits';
import type {SonarFrame} from '../../../models/sonarFrame';
import {NOMINAL_PING_INTERVAL_MS, toNullable} from '../../../models/soundings';
import type {Task} from '../../common/Task';
import {ElapsedClock} from './ElapsedClock';
import {ExtentsBuilder} from './ExtentsBuilder';
import type {EchoLog, FileContents, ParsedTrack} from './parsedFile';
import {toIsoDate} from './parseTime';
import {PingLocator} from './PingLocator';
import type {Echo} from './resampleEcho';
import {RowTable, type TrackRow} from './RowTable';
import {SkipLog} from './SkipLog';
import {getSkipReason} from './TrackBuilder';

/** Enough to draw the track in the preview. */
const MAX_SAMPLE_COUNT = 2000;
/** Each batch is encoded in one step, and is one write to storage. */
const BATCH_FRAME_COUNT = 128;

/** Reads the log again, and passes the same rows as before with their echoes. */
export type PingReader = (
  task: Task,
  onPing: (row: TrackRow, echo: Echo) => Promise<void>,
) => Promise<void>;

/** Describes a sonar log as one track, in memory that does not grow with the log. */
export class EchoTrackBuilder {
  pingCount = 0;

  private readonly locator = new PingLocator((ping, isInterpolated) =>
    this.addLocatedPing(ping, isInterpolated),
  );
  private readonly clock = new ElapsedClock();
  private readonly extents = new ExtentsBuilder();
  private readonly skipLog = new SkipLog();
  private readonly keyValues = new Int32Array(3);
  private readonly keyBytes = new Uint8Array(this.keyValues.buffer);
  private checksum = 0;
  private hasFix = false;
  private soundingCount = 0;
  private interpolatedCount = 0;
  private sampleRows: TrackRow[] = [];
  private sampleStride = 1;

  add(row: TrackRow): void {
    this.pingCount++;
    this.hasFix ||= !Number.isNaN(row.lat);
    this.keyValues[0] = row.lat * 1e7;
    this.keyValues[1] = row.lon * 1e7;
    this.keyValues[2] = row.depthM * 1000;
    this.checksum = crc32(this.keyBytes, this.checksum);
    this.locator.push(sanitizeRow(row));
  }

  finish(
    {maxRangeM, readPings}: {maxRangeM: number; readPings: PingReader},
    skipLog: SkipLog,
  ): FileContents {
    this.locator.flush();
    // A log without GPS is imported for playback alone, so none of its pings counts as left out.
    for (const {reason, count} of this.hasFix ? this.skipLog.list() : []) {
      skipLog.addCount(reason, count);
    }
    const sample = new RowTable();
    this.sampleRows.splice(0).forEach(row => sample.add(row));
    const {startMs, hasTimes} = this.clock.getTimeAxis();
    const track: ParsedTrack = {
      name: '',
      soundings: sample.getColumns(),
      soundingCount: this.soundingCount,
      echoLog: {
        frameCount: this.pingCount,
        maxRangeM,
        readFrames: createFrameReader(readPings, hasTimes),
      },
      interpolatedCount: this.interpolatedCount,
      ...this.extents.getExtents(),
      transducerOffsetM: 0,
      startedAt: toIsoDate(startMs),
      durationMs: hasTimes ? this.clock.elapsedMs : null,
      importKey: `${this.pingCount}-${this.checksum >>> 0}`,
    };
    return {spots: [], routes: [], tracks: [track]};
  }

  private addLocatedPing(ping: TrackRow, isInterpolated: boolean): void {
    const timeMs = this.clock.advance(ping.timeMs);
    const skipReason = getSkipReason(ping.lat, ping.depthM);
    if (skipReason) {
      this.skipLog.add(skipReason);
      return;
    }
    this.interpolatedCount += Number(isInterpolated);
    this.extents.add(ping.lat, ping.lon, ping.depthM, ping.tempC);
    if (this.soundingCount++ % this.sampleStride === 0) {
      this.sampleRows.push({...ping, timeMs});
    }
    if (this.sampleRows.length === MAX_SAMPLE_COUNT) {
      this.sampleRows = this.sampleRows.filter((_, index) => index % 2 === 0);
      this.sampleStride *= 2;
    }
  }
}

function sanitizeRow({lat, lon, depthM, tempC, timeMs}: TrackRow): TrackRow {
  return {
    lat,
    lon,
    depthM: Math.fround(Math.max(0, depthM)),
    // Lowrance and Deeper write 0 for no temperature.
    tempC: toValidReading('waterTempC', tempC) || NaN,
    timeMs,
  };
}

function createFrameReader(
  readPings: PingReader,
  hasTimes: boolean,
): EchoLog['readFrames'] {
  return async (task, onFrames) => {
    const clock = new ElapsedClock();
    const frames: SonarFrame[] = [];
    let frameCount = 0;
    const locator = new PingLocator<TrackRow & Echo>(ping =>
      frames.push({
        t: hasTimes
          ? clock.advance(ping.timeMs)
          : frameCount++ * NOMINAL_PING_INTERVAL_MS,
        lat: toNullable(ping.lat),
        lon: toNullable(ping.lon),
        depthM: toValidReading('depthM', ping.depthM),
        tempC: toNullable(ping.tempC),
        echo: ping.echo,
        rangeM: ping.rangeM,
        fish: [],
      }),
    );
    const emitBatches = async (minFrameCount: number): Promise<void> => {
      while (frames.length >= minFrameCount) {
        await onFrames(frames.splice(0, BATCH_FRAME_COUNT));
      }
    };
    await readPings(task, (row, echo) => {
      locator.push(Object.assign(sanitizeRow(row), echo));
      return emitBatches(BATCH_FRAME_COUNT);
    });
    locator.flush();
    await emitBatches(1);
  };
}
