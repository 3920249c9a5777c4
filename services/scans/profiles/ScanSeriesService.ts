import type {Scan} from '../../../models/scan';
import type {ScanSeries} from '../../../models/scanSeries';
import type {ScanLibrary} from '../ScanLibrary';
import {reduceScan} from './reduceScan';

/** Loads the reduced series that profiles, tracks and Compare draw. */
export class ScanSeriesService {
  constructor(
    private readonly dependencies: {scanLibrary: Pick<ScanLibrary, 'open'>},
  ) {}

  /** Rejects with a `ScanFileError`. */
  async load(scan: Scan): Promise<ScanSeries> {
    return reduceScan(await this.dependencies.scanLibrary.open(scan));
  }
}
