import {sort} from 'd3-array';

import type {Soundings} from '../../models/soundings';
import {Task} from '../../services/common/Task';
import type {EchoLog} from '../../services/transfer/import/parsedFile';
import {RowTable} from '../../services/transfer/import/RowTable';
import {parseLocalFile} from '../adapters/parseLocalFile';
import type {ScanInput} from './buildDepthMap';

/** The scans that importing the files in this order would give, oldest first. */
export async function readScans(filePaths: string[]): Promise<ScanInput[]> {
  const importedAt = new Date().toISOString();
  const scans: ScanInput[] = [];
  for (const filePath of filePaths) {
    const {tracks} = await parseLocalFile(filePath);
    for (const {soundings, echoLog, startedAt, transducerOffsetM} of tracks) {
      scans.push({
        soundings: echoLog ? await readSoundings(echoLog) : soundings,
        startedAt: startedAt ?? importedAt,
        transducerOffsetM,
      });
    }
  }
  return sort(scans, scan => scan.startedAt);
}

async function readSoundings(echoLog: EchoLog): Promise<Soundings> {
  const rows = new RowTable();
  await echoLog.readFrames(new Task(), async frames => {
    for (const {t, lat, lon, depthM, tempC} of frames) {
      if (lat !== null && lon !== null && depthM !== null) {
        rows.add({lat, lon, depthM, tempC: tempC ?? NaN, timeMs: t});
      }
    }
  });
  return rows.getColumns();
}
