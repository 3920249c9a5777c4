import type {FileAdapter} from '../../../adapters/storage';
import type {Position} from '../../../models/position';
import {SOUNDING_BATCH_SIZE} from '../../../models/soundings';
import {ScanReader} from './ScanReader';

/** Null for a scan without a fix. Rejects with a `ScanFileError`. */
export async function readFirstPosition(
  files: FileAdapter,
  filePath: string,
): Promise<Position | null> {
  const reader = await ScanReader.open(files, filePath);
  for (let start = 0; start < reader.frameCount; start += SOUNDING_BATCH_SIZE) {
    const {lat, lon} = await reader.readSoundings(start, SOUNDING_BATCH_SIZE);
    const index = lat.findIndex(value => !Number.isNaN(value));
    if (index !== -1) {
      return {lat: lat[index], lon: lon[index]};
    }
  }
  return null;
}
