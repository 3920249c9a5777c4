import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Scan} from '../../../models/scan';
import {Banner} from '../../generic/Banner';
import {Button} from '../../generic/Button';
import {ListRow} from '../../generic/ListRow';
import {RoundButton} from '../../generic/RoundButton';
import {Screen} from '../../generic/Screen';
import {Section} from '../../generic/Section';
import {Touchable} from '../../generic/Touchable';
import {useFormat} from '../../generic/useFormat';
import {useOpenTab} from '../../generic/useOpenTab';
import {useServices} from '../../generic/useServices';
import {ValueRow} from '../../generic/ValueRow';
import type {RecordsScreenProps} from '../../navigation';
import {MapCard} from '../MapCard';
import {RecordActions} from '../RecordActions';
import {RecordPager} from '../RecordPager';
import {useWaterName} from '../useWaters';
import {DepthProfileChart} from './DepthProfileChart';
import {ScanStats} from './ScanStats';
import {getScanDurationMs, getScanTitle} from './scanText';
import {useScanSeries} from './useScanSeries';

const PROFILE_HEIGHT = 180;

export function ScanDetailScreen({
  navigation,
  route: {params},
}: RecordsScreenProps<'ScanDetail'>): ReactElement {
  return (
    <RecordPager kind="scans" params={params}>
      {scan => (
        <ScanDetail
          scan={scan}
          onEdit={() => navigation.navigate('ScanEdit', {id: scan.id})}
        />
      )}
    </RecordPager>
  );
}

function ScanDetail({
  scan,
  onEdit,
}: {
  scan: Scan;
  onEdit(): void;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {scanLibrary} = useServices();
  const waterName = useWaterName(scan.waterId);
  const isRecording = scan.endedAt === null;
  const {data: series} = useScanSeries(isRecording ? null : scan);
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
    <Screen
      title={title}
      actions={
        <RoundButton
          icon="pencil-outline"
          variant="plain"
          color="accent"
          accessibilityLabel={t('common.edit')}
          onPress={onEdit}
        />
      }
      footer={
        durationMs > 0 && (
          <Button
            icon="play"
            label={t('records.scan.play')}
            onPress={() => navigation.navigate('Playback', {scanId})}
          />
        )
      }>
      <Touchable
        accessibilityLabel={t('records.scan.profile')}
        onPress={openProfile}>
        <View style={styles.profile}>
          <DepthProfileChart scan={scan} />
        </View>
      </Touchable>
      <ScanStats scan={scan} />
      {series && series.lengthM > 0 && (
        <MapCard waterId={scan.waterId} scan={scan} target={{scanId}} />
      )}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: {height: PROFILE_HEIGHT, pointerEvents: 'none'},
});
