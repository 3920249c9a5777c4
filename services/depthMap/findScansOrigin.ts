import {CancelledError} from '../../models/cancellation';
import type {Position} from '../../models/position';
import type {Scan} from '../../models/scan';
import {SOUNDING_BATCH_SIZE} from '../../models/soundings';
import type {Task} from '../common/Task';
import type {ScanLibrary} from '../scans/ScanLibrary';
import {findOrigin} from './reduction/ScanReducer';

/** An origin for the projection, from the first of `scans` that is readable and has a fix. */
export async function findScansOrigin(
  scans: Scan[],
  scanLibrary: Pick<ScanLibrary, 'open'>,
  task: Task,
): Promise<Position | null> {
  for (const scan of scans) {
    try {
      const reader = await scanLibrary.open(scan);
      for (
        let start = 0;
        start < reader.frameCount;
        start += SOUNDING_BATCH_SIZE
      ) {
        await task.checkpoint();
        const origin = findOrigin(
          await reader.readSoundings(start, SOUNDING_BATCH_SIZE),
        );
        if (origin) {
          return origin;
        }
      }
    } catch (error) {
      if (error instanceof CancelledError) {
        throw error;
      }
    }
  }
  return null;
}
