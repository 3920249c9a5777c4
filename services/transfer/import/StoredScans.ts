import type {FileAdapter} from '../../../adapters/storage';
import {getScanKey, type Scan} from '../../../models/scan';
import {SOUNDING_BATCH_SIZE, type Soundings} from '../../../models/soundings';
import type {Task} from '../../common/Task';
import {ScanFileError} from '../../scans/storage/ScanFileError';
import {ScanReader} from '../../scans/storage/ScanReader';
import type {ParsedTrack} from './parsedFile';
import {sliceColumns} from './trackColumns';

// What rounding in an export, and then in a spreadsheet, can change.
const POSITION_TOLERANCE_DEG = 1e-6;
const DEPTH_TOLERANCE_M = 0.002;
const TIME_TOLERANCE_MS = 1000;

interface RowSearch {
  rows: Soundings;
  /** The time in the scan before which no ping matches. */
  startMs: number;
  /** The depths may differ by one constant, the offsets that an export applies. */
  hasOffset: boolean;
}

/** Tells whether a track's soundings are stored already. */
export class StoredScans {
  private readonly importKeys = new Set<string>();
  private readonly spans: {scan: Scan; startMs: number; endMs: number}[] = [];

  constructor(
    private readonly files: FileAdapter,
    private readonly task: Task,
  ) {}

  /** Add the oldest scan first. */
  add(scan: Scan): void {
    this.importKeys.add(getScanKey(scan));
    this.spans.push({
      scan,
      startMs: Date.parse(scan.startedAt),
      endMs: Date.parse(scan.endedAt ?? scan.startedAt),
    });
  }

  async containsTrack(track: ParsedTrack): Promise<boolean> {
    if (this.importKeys.has(track.importKey)) {
      return true;
    }
    if (track.soundings.count === 0) {
      return false;
    }
    return track.startedAt === null
      ? this.containsUndatedExport(track)
      : this.containsDatedTrack(track, Date.parse(track.startedAt));
  }

  /** The track can span consecutive scans, which an export of version 1.0 does not tell apart. */
  private async containsDatedTrack(
    track: ParsedTrack,
    trackStartMs: number,
  ): Promise<boolean> {
    let rows = track.soundings;
    for (const {scan, startMs, endMs} of this.spans) {
      const rowMs = trackStartMs + rows.timeMs[0];
      if (
        rowMs >= startMs - TIME_TOLERANCE_MS &&
        rowMs <= endMs + TIME_TOLERANCE_MS &&
        !addsEchoes(track, scan)
      ) {
        const matchCount = await this.countMatches(scan, {
          rows,
          startMs: rowMs - startMs,
          hasOffset: track.isOwnExport === true,
        });
        if (matchCount === rows.count) {
          return true;
        }
        rows = sliceColumns(rows, matchCount, rows.count);
      }
    }
    return false;
  }

  private async containsUndatedExport(track: ParsedTrack): Promise<boolean> {
    const rows = track.soundings;
    const search = {rows, startMs: 0, hasOffset: true};
    for (const {scan} of track.isOwnExport ? this.spans : []) {
      if (
        scan.frameCount >= rows.count &&
        (await this.countMatches(scan, search)) === rows.count
      ) {
        return true;
      }
    }
    return false;
  }

  private async countMatches(scan: Scan, search: RowSearch): Promise<number> {
    try {
      const reader = await ScanReader.open(this.files, scan.filePath);
      return await countLeadingMatches(reader, search, this.task);
    } catch (error) {
      // The export of a scan that has since been damaged is worth importing.
      if (error instanceof ScanFileError) {
        return 0;
      }
      throw error;
    }
  }
}

function addsEchoes({echoLog}: ParsedTrack, scan: Scan): boolean {
  const echoCount = echoLog?.maxRangeM ? echoLog.frameCount : 0;
  return echoCount > (scan.hasEcho ? scan.frameCount : 0);
}

/** How many of the first `rows` the scan holds in order. */
async function countLeadingMatches(
  reader: ScanReader,
  {rows, startMs, hasOffset}: RowSearch,
  task: Task,
): Promise<number> {
  let matchCount = 0;
  let offsetM = hasOffset ? null : 0;
  const matchRange = async (start: number, end: number): Promise<void> => {
    const pings = await reader.readSoundings(start, end - start);
    for (
      let index = 0;
      index < pings.count && matchCount < rows.count;
      index++
    ) {
      const differenceM = rows.depthM[matchCount] - pings.depthM[index];
      if (
        pings.timeMs[index] > startMs - 1 &&
        Math.abs(rows.lat[matchCount] - pings.lat[index]) <=
          POSITION_TOLERANCE_DEG &&
        Math.abs(rows.lon[matchCount] - pings.lon[index]) <=
          POSITION_TOLERANCE_DEG &&
        Math.abs(differenceM - (offsetM ?? differenceM)) <= DEPTH_TOLERANCE_M
      ) {
        offsetM ??= differenceM;
        matchCount++;
      }
    }
  };
  await task.forEachBatch(reader.frameCount, matchRange, SOUNDING_BATCH_SIZE);
  return matchCount;
}
