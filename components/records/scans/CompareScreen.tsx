import type {ReactElement} from 'react';

import type {RootScreenProps} from '../../navigation';
import {Comparison} from './profile/Comparison';
import {ScanSeriesLoader} from './profile/ScanSeriesLoader';

export function CompareScreen({
  route,
}: RootScreenProps<'Compare'>): ReactElement {
  const [firstId, secondId] = route.params.scanIds;
  return (
    <ScanSeriesLoader scanId={firstId}>
      {(firstScan, firstSeries) => (
        <ScanSeriesLoader scanId={secondId}>
          {(secondScan, secondSeries) => (
            <Comparison
              firstScan={firstScan}
              firstSeries={firstSeries}
              secondScan={secondScan}
              secondSeries={secondSeries}
            />
          )}
        </ScanSeriesLoader>
      )}
    </ScanSeriesLoader>
  );
}
