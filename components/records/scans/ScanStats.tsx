import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getSurfaceDepthM, type Scan} from '../../../models/scan';
import {StatRow} from '../../generic/display/StatRow';
import {useFormatter} from '../../generic/hooks/useFormatter';

/** Depths below the surface on the day of the scan, as the readout showed them. */
export function ScanStats({scan}: {scan: Scan}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const formatDepth = (rawDepthM: number | null): string =>
    formatter.formatDepth(getSurfaceDepthM(rawDepthM, scan.transducerOffsetM));
  return (
    <StatRow
      stats={[
        {label: t('records.scan.min'), value: formatDepth(scan.minDepthM)},
        {label: t('records.scan.average'), value: formatDepth(scan.avgDepthM)},
        {label: t('records.scan.max'), value: formatDepth(scan.maxDepthM)},
      ]}
    />
  );
}
