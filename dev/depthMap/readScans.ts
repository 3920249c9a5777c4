import {sort} from 'd3-array';

import {parseLocalFile} from '../adapters/parseLocalFile';
import type {ScanInput} from './buildDepthMap';

/** The scans that importing the files in this order would give, oldest first. */
export async function readScans(filePaths: string[]): Promise<ScanInput[]> {
  const importedAt = new Date().toISOString();
  const scans: ScanInput[] = [];
  for (const filePath of filePaths) {
    const {tracks} = await parseLocalFile(filePath);
    for (const {soundings, startedAt, transducerOffsetM} of tracks) {
      scans.push({
        soundings,
        startedAt: startedAt ?? importedAt,
        transducerOffsetM,
      });
    }
  }
  return sort(scans, scan => scan.startedAt);
}
