import {getEndedAt} from '../../models/scan';
import {getScanFilePath} from '../../services/scans/storage/scanFiles';
import {ScanWriter} from '../../services/scans/storage/ScanWriter';

let scanCount = 0;

/** Stores `frames` as a finished scan. */
export async function createScan({adapters, records}, frames, fields = {}) {
  const id = `scan-${++scanCount}`;
  const writer = new ScanWriter(adapters.files, getScanFilePath(id));
  frames.forEach(frame => writer.append(frame));
  await writer.flush();
  const startedAt = new Date(Date.UTC(2025, 4, 1, 6, scanCount)).toISOString();
  const scan = {
    ...writer.getSummary(),
    id,
    name: '',
    deviceId: 'sonar',
    waterId: null,
    startedAt,
    endedAt: getEndedAt(startedAt, writer.durationMs),
    filePath: writer.filePath,
    levelOffsetM: 0,
    isLevelTyped: false,
    transducerOffsetM: 0,
    importKey: null,
    ...fields,
  };
  await records.scans.save(scan);
  return scan;
}
