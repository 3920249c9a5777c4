import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {findNearestIndex} from '../../../models/profile';
import type {Scan} from '../../../models/scan';
import type {ProfilePoint, ScanSeries} from '../../../models/scanSeries';
import {ProfileChart} from './profile/ProfileChart';
import {SeriesLoader} from './profile/SeriesLoader';
import {useProfile} from './profile/useProfile';

interface DepthProfileChartProps {
  scan: Scan;
  cursorTimeMs?: number;
  /** Called with the point under the finger. */
  onCursorChange?(point: ProfilePoint): void;
}

/** A scan's depth profile, with its loading and error states. It fills its parent. */
export function DepthProfileChart(props: DepthProfileChartProps): ReactElement {
  return (
    <SeriesLoader scan={props.scan} isInline>
      {series => <LoadedChart {...props} series={series} />}
    </SeriesLoader>
  );
}

function LoadedChart({
  scan,
  series,
  cursorTimeMs,
  onCursorChange,
}: DepthProfileChartProps & {series: ScanSeries}): ReactElement {
  const {t} = useTranslation();
  const {axis, profiles} = useProfile(scan, series);
  const [samples] = profiles;
  return (
    <ProfileChart
      profiles={profiles}
      axis={axis}
      accessibilityLabel={t('profile.chart')}
      cursorX={axis === 'timeMs' ? cursorTimeMs : undefined}
      onCursorMove={
        onCursorChange &&
        (x => onCursorChange(samples[findNearestIndex(samples, x)].point))
      }
    />
  );
}
