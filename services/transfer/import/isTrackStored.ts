import type {FileAdapter} from '../../../adapters/storage';
import {getScanTiming, type Scan} from '../../../models/scan';
import {SOUNDING_BATCH_SIZE, type Soundings} from '../../../models/soundings';
import type {Task} from '../../common/Task';
import {ScanFileError} from '../../scans/storage/ScanFileError';
import {ScanReader} from '../../scans/storage/ScanReader';
import type {ParsedTrack} from './parsedFile';

// What rounding in an export, and then in a spreadsheet, can change.
const POSITION_TOLERANCE_DEG = 1e-6;
const DEPTH_TOLERANCE_M = 0.002;
const TIME_TOLERANCE_MS = 1000;

/** Whether one of `scans` was imported from the same soundings as `track`, or was exported as it. */
export async function isTrackStored(
  files: FileAdapter,
  scans: Scan[],
  track: ParsedTrack,
  task: Task,
): Promise<boolean> {
  if (scans.some(scan => scan.importKey === track.importKey)) {
    return true;
  }
  for (const scan of track.isOwnExport ? scans : []) {
    await task.checkpoint();
    const startMs = findStartInScanMs(scan, track);
    if (startMs === null || scan.frameCount < track.soundings.count) {
      continue;
    }
    try {
      const reader = await ScanReader.open(files, scan.filePath);
      if (await containsSoundings(reader, track.soundings, startMs, task)) {
        return true;
      }
    } catch (error) {
      // The export of a scan that has since been damaged is worth importing.
      if (!(error instanceof ScanFileError)) {
        throw error;
      }
    }
  }
  return false;
}

/** The time since the start of `scan` before which `track` cannot start; null when their dates exclude each other. */
function findStartInScanMs(scan: Scan, track: ParsedTrack): number | null {
  if (track.startedAt === null || getScanTiming(scan) !== 'absolute') {
    return 0;
  }
  const startMs = Date.parse(track.startedAt) - Date.parse(scan.startedAt);
  const durationMs =
    Date.parse(scan.endedAt ?? scan.startedAt) - Date.parse(scan.startedAt);
  return startMs >= -TIME_TOLERANCE_MS &&
    startMs <= durationMs + TIME_TOLERANCE_MS
    ? startMs
    : null;
}

/** Whether the scan holds all `rows` in order. Their depths may differ by one constant, the offsets that an export applies. */
async function containsSoundings(
  reader: ScanReader,
  rows: Soundings,
  startMs: number,
  task: Task,
): Promise<boolean> {
  let matchCount = 0;
  let offsetM: number | null = null;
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
  return matchCount === rows.count;
}
