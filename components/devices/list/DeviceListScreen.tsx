import {useNavigation} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {
  type Device,
  DEVICE_KINDS,
  type DeviceKind,
} from '../../../models/device';
import {hasConnectedDevice} from '../../../services/connection/selectors';
import {toSortKey} from '../../../services/database/RecordTable';
import {SPACING} from '../../../stylesheets';
import {Button} from '../../generic/buttons/Button';
import {AppText} from '../../generic/display/AppText';
import {useLayout} from '../../generic/hooks/useLayout';
import {useOpenTab} from '../../generic/hooks/useOpenTab';
import {useServices} from '../../generic/hooks/useServices';
import {Screen} from '../../generic/layout/Screen';
import {EmptyState} from '../../generic/states/EmptyState';
import {LoadingState} from '../../generic/states/LoadingState';
import type {DevicesStackParams} from '../../navigation';
import {useRecordQuery} from '../../queries/useRecordQuery';
import {LakeScene} from '../artwork/LakeScene';
import {KindSections} from '../KindSections';
import {DevicelessSection} from './DevicelessSection';
import {DeviceRow} from './DeviceRow';

export function DeviceListScreen({
  navigation,
}: NativeStackScreenProps<DevicesStackParams, 'DeviceList'>): ReactElement {
  const {t} = useTranslation();
  const rootNavigation = useNavigation();
  const {isLandscape, isShort, isTablet} = useLayout();
  const openTab = useOpenTab();
  const isLive = useStore(useServices().connections.store, hasConnectedDevice);
  const query = useRecordQuery('devices', ['listByName'], async records =>
    // A stable order, so that a row does not move when its device connects.
    (await records.devices.list()).sort(
      (first, second) =>
        toSortKey(first.name).localeCompare(toSortKey(second.name)) ||
        first.id.localeCompare(second.id),
    ),
  );
  const openConnectFlow = (): void => rootNavigation.navigate('Connect');
  const devices = query.data ?? [];

  if (devices.length === 0) {
    return (
      <Screen wide title={isShort ? undefined : t('devices.title')}>
        {query.isPending && <LoadingState />}
        {query.isError && (
          <EmptyState
            icon="alert-outline"
            message={t('common.loadFailed')}
            action={{label: t('common.retry'), onPress: query.refetch}}
          />
        )}
        {query.isSuccess && (
          <View
            style={[
              styles.empty,
              isLandscape && styles.emptyRow,
              isShort && styles.shortEmptyRow,
            ]}>
            <View style={isLandscape && styles.cell}>
              <EmptyState
                illustration={
                  !isShort && (
                    <View
                      style={[styles.scene, isTablet && styles.tabletScene]}>
                      <LakeScene shape="boat" link="searching" />
                    </View>
                  )
                }
                title={t('devices.emptyTitle')}
                message={t('devices.emptyMessage')}
                action={{
                  label: t('devices.connectDevice'),
                  icon: 'plus',
                  onPress: openConnectFlow,
                }}
              />
            </View>
            <View style={isLandscape && styles.cell}>
              <DevicelessSection />
            </View>
          </View>
        )}
      </Screen>
    );
  }

  const liveButton = isLive && (
    <Button
      label={t('devices.openLive')}
      onPress={() => openTab('LiveTab')}
      style={styles.liveButton}
    />
  );
  const getDevices = (kind: DeviceKind): Device[] =>
    devices.filter(device => device.kind === kind);
  return (
    <Screen
      wide
      footer={!isShort && liveButton}
      title={t('devices.title')}
      actions={
        <Button
          variant="secondary"
          icon="radar"
          label={t('devices.scan')}
          onPress={openConnectFlow}
        />
      }>
      <KindSections
        kinds={DEVICE_KINDS.filter(kind => getDevices(kind).length > 0)}
        renderRows={kind =>
          getDevices(kind).map(device => (
            <DeviceRow
              key={device.id}
              device={device}
              onOpenDetail={() =>
                navigation.navigate('DeviceDetail', {deviceId: device.id})
              }
            />
          ))
        }
      />
      {isShort && liveButton}
      {!isLive && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('devices.listHint')}
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: {marginVertical: 'auto', gap: SPACING.sm},
  emptyRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xxl},
  shortEmptyRow: {alignItems: 'flex-start', gap: SPACING.sm},
  cell: {flex: 1},
  scene: {width: 220, maxWidth: '100%'},
  tabletScene: {width: 480},
  liveButton: {width: '100%', maxWidth: 400, alignSelf: 'center'},
});
