import {sum} from 'd3-array';

import type {FileAdapter} from '../../../adapters/storage';
import {MIN_RECORD_BYTES} from '../../scans/storage/scanFormat';
import {countRecords, type WaterContents} from './selectRecords';

const BYTES_PER_CORNER = 52;
const BYTES_PER_LINE = 300;

export interface FileSizes {
  withEchoes: number;
  withoutEchoes: number;
}

/** The file is smaller by the records and pings that are not selected. */
export async function estimateFileBytes(
  files: FileAdapter,
  contents: Omit<WaterContents, 'secretPositions'>,
): Promise<FileSizes> {
  const {areas, scans} = contents;
  const recordBytes =
    countRecords(contents) * BYTES_PER_LINE +
    sum(areas, area => area.corners.length) * BYTES_PER_CORNER;
  const sizes = {withEchoes: recordBytes, withoutEchoes: recordBytes};
  for (const {filePath, frameCount} of scans) {
    const fileBytes = (await files.getSize(filePath)) ?? 0;
    sizes.withEchoes += fileBytes;
    sizes.withoutEchoes += Math.min(fileBytes, frameCount * MIN_RECORD_BYTES);
  }
  return sizes;
}
