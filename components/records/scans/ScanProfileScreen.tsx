import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {clamp} from '../../../models/math';
import {findNearestIndex} from '../../../models/profile';
import type {Scan} from '../../../models/scan';
import type {ScanSeries} from '../../../models/scanSeries';
import {Button} from '../../generic/buttons/Button';
import {AppText} from '../../generic/display/AppText';
import {type Stat, StatRow} from '../../generic/display/StatRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {RecordMap} from '../../map/RecordMap';
import type {RootScreenProps} from '../../navigation';
import {useSaveSpot} from '../../saveSpot/useSaveSpot';
import {ChartPage} from './profile/ChartPage';
import {CursorControls} from './profile/CursorControls';
import {ProfileChart} from './profile/ProfileChart';
import {ScanSeriesLoader} from './profile/ScanSeriesLoader';
import {useProfile} from './profile/useProfile';

/** Presses of a step button from one end of the profile to the other. */
const STEP_COUNT = 200;

export function ScanProfileScreen({
  route,
}: RootScreenProps<'ScanProfile'>): ReactElement {
  return (
    <ScanSeriesLoader scanId={route.params.scanId}>
      {(scan, series) => <ScanProfile scan={scan} series={series} />}
    </ScanSeriesLoader>
  );
}

function ScanProfile({
  scan,
  series,
}: {
  scan: Scan;
  series: ScanSeries;
}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const saveSpot = useSaveSpot();
  const {axis, profiles} = useProfile(scan, series);
  const [samples] = profiles;
  const [selectedIndex, setSelectedIndex] = useState(
    Math.floor(samples.length / 2),
  );
  const index = clamp(selectedIndex, 0, samples.length - 1);
  const {x, depthM, point} = samples[index];
  const {position} = point;
  const stepSize = Math.ceil(samples.length / STEP_COUNT);

  const stats: Stat[] = [
    {
      label: t('profile.time'),
      value: formatter.formatDuration(point.timeMs),
      isRecorded: series.durationMs > 0,
    },
    {
      label: t('profile.distance'),
      value: formatter.formatDistance(point.distanceM),
      isRecorded: series.lengthM > 0,
    },
    {
      label: t('profile.temperature'),
      value: formatter.formatTemperature(point.tempC),
      isRecorded: true,
    },
  ].filter(stat => stat.isRecorded);

  return (
    <ChartPage
      chart={
        <ProfileChart
          profiles={profiles}
          axis={axis}
          accessibilityLabel={t('profile.chart')}
          cursorX={x}
          onCursorMove={value =>
            setSelectedIndex(findNearestIndex(samples, value))
          }
        />
      }
      map={
        series.track.length > 0 && (
          <RecordMap
            waterId={scan.waterId}
            scan={scan}
            cursorPosition={position}
          />
        )
      }
      footer={
        <>
          {!position && (
            <AppText variant="caption" color="secondaryText" align="center">
              {t('profile.noPosition')}
            </AppText>
          )}
          <Button
            icon="map-marker-plus"
            label={t('records.spot.save')}
            disabled={!position}
            onPress={() =>
              position && saveSpot({position, depthM, source: 'ping'})
            }
          />
        </>
      }>
      <CursorControls
        onStep={direction => setSelectedIndex(index + direction * stepSize)}>
        <AppText variant="title" style={styles.depth}>
          {depthM === null
            ? t('profile.noDepth')
            : formatter.formatDepth(depthM)}
        </AppText>
      </CursorControls>
      <StatRow stats={stats} />
    </ChartPage>
  );
}

const styles = StyleSheet.create({
  depth: {fontVariant: ['tabular-nums']},
});
