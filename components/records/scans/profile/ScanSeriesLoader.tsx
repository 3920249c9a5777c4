import type {ReactElement} from 'react';

import type {Scan} from '../../../../models/scan';
import type {ScanSeries} from '../../../../models/scanSeries';
import {RecordLoader} from '../../RecordLoader';
import {SeriesLoader} from './SeriesLoader';

interface ScanSeriesLoaderProps {
  scanId: string;
  children(scan: Scan, series: ScanSeries): ReactElement;
}

/** Loads a scan's record and then its series, showing a full-screen state until both are there. */
export function ScanSeriesLoader({
  scanId,
  children,
}: ScanSeriesLoaderProps): ReactElement {
  return (
    <RecordLoader kind="scans" id={scanId}>
      {scan => (
        <SeriesLoader scan={scan}>
          {series => children(scan, series)}
        </SeriesLoader>
      )}
    </RecordLoader>
  );
}
