import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Scan} from '../../../models/scan';
import {Banner} from '../../generic/Banner';
import {Button} from '../../generic/Button';
import {ListRow} from '../../generic/ListRow';
import {Screen} from '../../generic/Screen';
import {Section} from '../../generic/Section';
import {Touchable} from '../../generic/Touchable';
import {useFormat} from '../../generic/useFormat';
import {useOpenTab} from '../../generic/useOpenTab';
import {useServices} from '../../generic/useServices';
import {ValueRow} from '../../generic/ValueRow';
import type {RecordsScreenProps} from '../../navigation';
import {DetailScreen} from '../DetailScreen';
import {RecordActions} from '../RecordActions';
import {RecordPager} from '../RecordPager';
import {useWaterName} from '../useWaters';
import {DepthProfileChart} from './DepthProfileChart';
import {ScanStats} from './ScanStats';
import {getScanDurationMs, getScanTitle} from './scanText';
import {useScanSeries} from './useScanSeries';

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
  const format = useFormat();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {scanLibrary} = useServices();
  const waterName = useWaterName(scan.waterId);
  const isRecording = scan.endedAt === null;
  const {data: series, isPending} = useScanSeries(isRecording ? null : scan);
  // Most scans have a track, so the map keeps its space while the series loads.
  const hasTrack = series ? series.lengthM > 0 : isPending;
  const scanId = scan.id;
  const title = getScanTitle(format, scan);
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
          value={format.dateTime(scan.startedAt)}
        />
        {durationMs > 0 && (
          <ValueRow
            label={t('records.scan.duration')}
            value={format.duration(durationMs)}
          />
        )}
        <ValueRow
          label={t('records.scan.pings')}
          value={format.number(scan.frameCount)}
        />
        <ValueRow
          label={t('records.water')}
          value={waterName ?? t('records.noWater')}
        />
        <ValueRow
          label={t('records.scan.levelOffset')}
          value={
            scan.levelOffsetM === 0
              ? t('records.scan.usualLevel')
              : `${scan.levelOffsetM > 0 ? '+' : '−'}${format.depth(Math.abs(scan.levelOffsetM), 2)}`
          }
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
