import type {FileAdapter} from '../../../adapters/storage';
import {getEndedAt, type Scan, type ScanTiming} from '../../../models/scan';
import {SOUNDING_BATCH_SIZE} from '../../../models/soundings';
import type {Task} from '../../common/Task';
import {getScanFilePath} from '../../scans/storage/scanFiles';
import {ScanWriter} from '../../scans/storage/ScanWriter';
import type {ParsedTrack} from './parsedFile';
import {sliceColumns} from './trackColumns';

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
  const writer = new ScanWriter(files, getScanFilePath(scanId), 'appendBulk');
  if (track.echoLog) {
    await track.echoLog.readFrames(task, async frames => {
      frames.forEach(frame => writer.append(frame, frame.hardness));
      await task.checkpoint();
      await writer.flush();
      onRowsWritten(frames.length);
    });
  } else {
    await task.forEachBatch(
      track.soundings.count,
      async (start, end) => {
        const batch = sliceColumns(track.soundings, start, end);
        await writer.writeSoundings(
          depthScale === 1
            ? batch
            : {...batch, depthM: batch.depthM.map(depth => depth * depthScale)},
        );
        onRowsWritten(batch.count);
      },
      SOUNDING_BATCH_SIZE,
    );
  }

  const now = new Date().toISOString();
  const startedAt = track.startedAt ?? now;
  return {
    ...writer.getSummary(),
    id: scanId,
    name: track.name,
    deviceId: null,
    startedAt,
    endedAt: getEndedAt(
      startedAt,
      track.durationMs === null ? 0 : writer.durationMs,
    ),
    timing: getTiming(track),
    filePath: writer.filePath,
    levelOffsetM: 0,
    isLevelTyped: false,
    sharedLevel: track.sharedLevel && {...track.sharedLevel, receivedAt: now},
    transducerOffsetM: track.transducerOffsetM,
    importKey: track.importKey,
  };
}

function getTiming({startedAt, durationMs}: ParsedTrack): ScanTiming {
  if (durationMs === null) {
    return 'none';
  }
  return startedAt === null ? 'relative' : 'absolute';
}
