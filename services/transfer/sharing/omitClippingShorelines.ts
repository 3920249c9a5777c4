import {range} from 'd3-array';

import {logEvent} from '../../../models/log';
import {type AreaOutline, isNearArea} from '../../../models/mapArea';
import type {Scan} from '../../../models/scan';
import type {Task} from '../../common/Task';
import type {Tables} from '../../database/Records';
import type {ScanLibrary} from '../../scans/ScanLibrary';
import {ScanFileError} from '../../scans/storage/ScanFileError';
import type {ImportedArea} from '../import/planAreas';
import {listAll} from '../listAll';

const SAMPLE_COUNT_PER_SCAN = 32;
/** Covers the GPS error of a scan along the bank, and that of the outline. */
const BANK_MARGIN_M = 10;
/** A single one can be a GPS outlier. */
const MIN_OUTSIDE_SAMPLE_COUNT = 2;

interface Dependencies {
  records: Tables;
  scanLibrary: Pick<ScanLibrary, 'open'>;
}

/** Omits the shorelines of a shared water if they would turn what is already scanned of `waterId` into land. */
export async function omitClippingShorelines(
  {records, scanLibrary}: Dependencies,
  areas: ImportedArea[],
  waterId: string,
  task: Task,
): Promise<ImportedArea[]> {
  const shorelines = areas.filter(({id, kind}) => id && kind === 'shoreline');
  const storedAreas = await listAll(records.mapAreas, task, {waterId});
  // A water is the union of its shorelines, so only the first can clip it.
  if (
    shorelines.length === 0 ||
    storedAreas.some(({kind}) => kind === 'shoreline')
  ) {
    return areas;
  }
  for (const scan of await listAll(records.scans, task, {waterId})) {
    if (await isScanClipped(scanLibrary, scan, shorelines, task)) {
      return areas.filter(area => !shorelines.includes(area));
    }
  }
  return areas;
}

async function isScanClipped(
  scanLibrary: Dependencies['scanLibrary'],
  scan: Scan,
  shorelines: AreaOutline[],
  task: Task,
): Promise<boolean> {
  let outsideCount = 0;
  try {
    const reader = await scanLibrary.open(scan);
    const stride = Math.ceil(reader.frameCount / SAMPLE_COUNT_PER_SCAN);
    for (const index of range(0, reader.frameCount, stride)) {
      await task.checkpoint();
      const {lat, lon, depthM} = await reader.readSoundings(index, 1);
      const position = {lat: lat[0], lon: lon[0]};
      if (
        !Number.isNaN(lat[0] + lon[0] + depthM[0]) &&
        !shorelines.some(area => isNearArea(area, position, BANK_MARGIN_M))
      ) {
        outsideCount++;
      }
    }
  } catch (error) {
    if (!(error instanceof ScanFileError)) {
      throw error;
    }
    logEvent(`Comparing scan ${scan.id} with a shoreline failed`, error);
  }
  return outsideCount >= MIN_OUTSIDE_SAMPLE_COUNT;
}
