import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {hasCapability} from '../../../models/device';
import {getFreshStatus} from '../../../services/connection/selectors';
import type {Connection} from '../../../services/connection/types';
import {SPACING} from '../../../stylesheets';
import {BatteryBadge} from '../../devices/BatteryBadge';
import {AppText} from '../../generic/display/AppText';
import {useLayout} from '../../generic/hooks/useLayout';
import {useServices} from '../../generic/hooks/useServices';
import {GpsIndicator} from './GpsIndicator';
import {LinkIndicator} from './LinkIndicator';

const MIN_DETAILED_WIDTH = 720;

/** Link, GPS and battery of each device. A narrow screen gives each a line, without its name. */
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
  return (
    <View style={[styles.fill, isDetailed && [styles.row, styles.deviceRow]]}>
      {connections.map(connection => (
        <View key={connection.device.kind} style={styles.row}>
          <LinkIndicator connection={connection} hasName={isDetailed} />
          <GpsIndicator connection={connection} hasLabel={isDetailed} />
          <Battery connection={connection} />
        </View>
      ))}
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
  fill: {flex: 1, paddingVertical: 2, rowGap: 2},
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  deviceRow: {columnGap: SPACING.xl},
});
