import type {FileAdapter} from '../../../adapters/storage';
import {getEndedAt, type Scan} from '../../../models/scan';
import {toNullable} from '../../../models/soundings';
import type {Task} from '../../common/Task';
import {getScanFilePath} from '../../scans/storage/scanFiles';
import {ScanWriter} from '../../scans/storage/ScanWriter';
import type {ParsedTrack} from './parsedFile';

const FLUSH_ROW_COUNT = 500;
const NO_ECHO = new Uint8Array(0);

interface WriteTrackOptions {
  scanId: string;
  track: ParsedTrack;
  /** Converts the parsed depths to metres. */
  depthScale: number;
  onRowsWritten(rowCount: number): void;
}

/** Writes a track's scan files and returns the scan's row, which the caller saves. */
export async function writeTrack(
  files: FileAdapter,
  {scanId, track, depthScale, onRowsWritten}: WriteTrackOptions,
  task: Task,
): Promise<Omit<Scan, 'waterId'>> {
  const {count, timeMs, lat, lon, depthM, tempC} = track.soundings;
  const writer = new ScanWriter(files, getScanFilePath(scanId));
  await task.forEachBatch(
    count,
    async (start, end) => {
      await task.forEachIndex(end - start, offset => {
        const index = start + offset;
        writer.append({
          t: timeMs[index],
          lat: lat[index],
          lon: lon[index],
          depthM: depthM[index] * depthScale,
          tempC: toNullable(tempC[index]),
          echo: NO_ECHO,
          rangeM: 0,
          fish: [],
        });
      });
      await task.checkpoint();
      await writer.flush();
      onRowsWritten(end - start);
    },
    FLUSH_ROW_COUNT,
  );

  const startedAt = track.startedAt ?? new Date().toISOString();
  return {
    ...writer.getSummary(),
    id: scanId,
    name: track.name,
    deviceId: null,
    startedAt,
    endedAt: getEndedAt(startedAt, writer.durationMs),
    filePath: writer.filePath,
    levelOffsetM: 0,
    isLevelTyped: false,
    transducerOffsetM: track.transducerOffsetM,
    importKey: track.importKey,
  };
}
