import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Scan} from '../../../models/scan';
import {Button} from '../../generic/buttons/Button';
import {Touchable} from '../../generic/buttons/Touchable';
import {ValueRow} from '../../generic/display/ValueRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useOpenTab} from '../../generic/hooks/useOpenTab';
import {useServices} from '../../generic/hooks/useServices';
import {ListRow} from '../../generic/layout/ListRow';
import {Screen} from '../../generic/layout/Screen';
import {Section} from '../../generic/layout/Section';
import {Banner} from '../../generic/states/Banner';
import type {RecordsScreenProps} from '../../navigation';
import {useScanSeries} from '../../queries/useScanSeries';
import {useWaterName} from '../../queries/useWaters';
import {DetailScreen} from '../DetailScreen';
import {RecordActions} from '../RecordActions';
import {RecordPager} from '../RecordPager';
import {DepthProfileChart} from './DepthProfileChart';
import {ScanStats} from './ScanStats';
import {describeLevel, getScanDurationMs, getScanTitle} from './scanText';
import {useScanLevel} from '../../queries/useScanLevel';

const PROFILE_HEIGHT = 180;

export function ScanDetailScreen({
  route: {params},
}: RecordsScreenProps<'ScanDetail'>): ReactElement {
  return (
    <RecordPager kind="scans" params={params}>
      {scan => <ScanDetail scan={scan} />}
    </RecordPager>
  );
}

function ScanDetail({scan}: {scan: Scan}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {scanLibrary} = useServices();
  const waterName = useWaterName(scan.waterId);
  const level = useScanLevel(scan);
  const isRecording = scan.endedAt === null;
  const {data: series, isPending} = useScanSeries(isRecording ? null : scan);
  // Most scans have a track, so the map keeps its space while the series loads.
  const hasTrack = series ? series.lengthM > 0 : isPending;
  const scanId = scan.id;
  const title = getScanTitle(formatter, scan);
  const durationMs = getScanDurationMs(scan);
  const openProfile = (): void => navigation.navigate('ScanProfile', {scanId});

  if (isRecording) {
    return (
      <Screen title={title}>
        <Banner
          icon="record"
          tone="danger"
          message={t('records.scan.stillRecording')}
          action={{
            label: t('records.openLive'),
            onPress: () => openTab('LiveTab'),
          }}
        />
      </Screen>
    );
  }
  return (
    <DetailScreen
      title={title}
      editLabel={t('common.edit')}
      onEdit={() => navigation.navigate('ScanEdit', {id: scanId})}
      header={
        <>
          <Touchable
            accessibilityLabel={t('records.scan.profile')}
            onPress={openProfile}>
            <View style={styles.profile}>
              <DepthProfileChart scan={scan} />
            </View>
          </Touchable>
          <ScanStats scan={scan} />
        </>
      }
      map={hasTrack ? {waterId: scan.waterId, scan, target: {scanId}} : null}
      footer={
        durationMs > 0 && (
          <Button
            icon="play"
            label={t('records.scan.play')}
            onPress={() => navigation.navigate('Playback', {scanId})}
          />
        )
      }>
      <Section>
        <ValueRow
          label={t('records.scan.started')}
          value={formatter.formatDateTime(scan.startedAt)}
        />
        {durationMs > 0 && (
          <ValueRow
            label={t('records.scan.duration')}
            value={formatter.formatDuration(durationMs)}
          />
        )}
        <ValueRow
          label={t('records.scan.pings')}
          value={formatter.formatNumber(scan.frameCount)}
        />
        <ValueRow
          label={t('records.water')}
          value={waterName ?? t('records.noWater')}
        />
        <ValueRow
          label={t('records.scan.levelOffset')}
          value={describeLevel(t, formatter, level)}
        />
      </Section>
      <RecordActions
        name={title}
        exportScope={{type: 'scan', id: scanId}}
        deleteMessage={t('records.scan.deleteMessage')}
        onDelete={() => scanLibrary.remove(scanId)}>
        <ListRow
          icon="chart-areaspline"
          title={t('records.scan.profile')}
          onPress={openProfile}
        />
      </RecordActions>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  profile: {height: PROFILE_HEIGHT, pointerEvents: 'none'},
});
