import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {hasCapability} from '../../../models/device';
import {
  getFreshPosition,
  getFreshStatus,
} from '../../../services/connection/selectors';
import type {Connection} from '../../../services/connection/types';
import {SPACING} from '../../../stylesheets';
import {BatteryBadge} from '../../devices/BatteryBadge';
import {AppText} from '../../generic/AppText';
import {Icon} from '../../generic/Icon';
import {useLayout} from '../../generic/useLayout';
import {useServices} from '../../generic/useServices';
import {LinkIndicator} from './LinkIndicator';

const MIN_DETAILED_WIDTH = 720;

/** Link, GPS and battery. A narrow screen leaves out the names, and the GPS and battery of a second device. */
export function DeviceStatuses(): ReactElement {
  const {t} = useTranslation();
  const isDetailed = useLayout().width >= MIN_DETAILED_WIDTH;
  const {boat, sonar} = useStore(useServices().connections.store);
  const connections = [boat, sonar].filter(entry => entry !== null);

  if (connections.length === 0) {
    return (
      <AppText variant="label" color="secondaryText" style={styles.fill}>
        {t('live.status.noDevice')}
      </AppText>
    );
  }
  if (isDetailed) {
    return (
      <View style={[styles.fill, styles.row, styles.deviceRow]}>
        {connections.map(connection => (
          <View key={connection.device.kind} style={styles.row}>
            <LinkIndicator connection={connection} hasName />
            <GpsIndicator connection={connection} />
            <Battery connection={connection} />
          </View>
        ))}
      </View>
    );
  }
  const [mainConnection, secondConnection] = connections;
  return (
    <View style={[styles.fill, styles.row]}>
      <LinkIndicator connection={mainConnection} />
      {secondConnection && <LinkIndicator connection={secondConnection} />}
      <GpsIndicator connection={mainConnection} hasLabel={false} />
      <Battery connection={mainConnection} />
    </View>
  );
}

function GpsIndicator({
  connection,
  hasLabel = true,
}: {
  connection: Connection;
  hasLabel?: boolean;
}): ReactElement | null {
  const {t} = useTranslation();
  if (!hasCapability(connection.device, 'gps')) {
    return null;
  }
  const hasFix = getFreshPosition(connection) !== null;
  return (
    <View
      accessible
      accessibilityLabel={t(
        hasFix ? 'live.status.gpsFix' : 'live.status.noGpsFix',
      )}
      style={styles.gps}>
      <Icon
        name={hasFix ? 'crosshairs-gps' : 'crosshairs-off'}
        size={18}
        color={hasFix ? 'success' : 'warning'}
      />
      {hasLabel && <AppText variant="label">{t('live.status.gps')}</AppText>}
    </View>
  );
}

function Battery({connection}: {connection: Connection}): ReactElement | null {
  const {device, status} = connection;
  return hasCapability(device, 'battery') ? (
    <BatteryBadge
      device={device}
      reading={status}
      isStale={getFreshStatus(connection) === null}
    />
  ) : null;
}

const styles = StyleSheet.create({
  fill: {flex: 1, paddingVertical: 2},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: 2,
  },
  deviceRow: {columnGap: SPACING.xl},
  gps: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
