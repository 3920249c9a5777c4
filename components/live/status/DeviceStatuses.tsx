import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {getBatteryPacks} from '../../../models/battery';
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
/** In less width, a boat with two packs takes two lines. */
const MIN_WIDTH_FOR_LINES = 480;

/** Link, GPS and battery of each device. A narrow screen omits the names. */
export function DeviceStatuses(): ReactElement {
  const {t} = useTranslation();
  const {width} = useLayout();
  const isDetailed = width >= MIN_DETAILED_WIDTH;
  const {boat, sonar} = useStore(useServices().connections.store);
  const connections = [boat, sonar].filter(entry => entry !== null);

  if (connections.length === 0) {
    return (
      <AppText variant="label" color="secondaryText" style={styles.fill}>
        {t('live.status.noDevice')}
      </AppText>
    );
  }
  if (boat && sonar && width < MIN_WIDTH_FOR_LINES) {
    return (
      <View style={[styles.fill, styles.row, styles.blockRow]}>
        <DeviceBlock connection={boat} />
        <DeviceBlock connection={sonar} />
      </View>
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

/** Two lines high, so that two devices side by side take no more of the picture's height than one. */
function DeviceBlock({connection}: {connection: Connection}): ReactElement {
  const isDual =
    getBatteryPacks(connection.device, connection.status).length > 1;
  return (
    <View style={[styles.row, styles.block, !isDual && styles.flexibleBlock]}>
      <View style={isDual ? styles.column : [styles.row, styles.block]}>
        <LinkIndicator connection={connection} />
        <GpsIndicator connection={connection} hasLabel={false} />
      </View>
      <Battery connection={connection} isStacked />
    </View>
  );
}

interface BatteryProps {
  connection: Connection;
  isStacked?: boolean;
}

function Battery({connection, isStacked}: BatteryProps): ReactElement | null {
  const {device, status} = connection;
  return hasCapability(device, 'battery') ? (
    <BatteryBadge
      device={device}
      reading={status}
      isStacked={isStacked}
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
  column: {gap: 2},
  blockRow: {columnGap: SPACING.md},
  block: {columnGap: SPACING.xs},
  // It wraps in the width that the other block leaves, or takes a line of its own.
  flexibleBlock: {flexGrow: 1, flexBasis: 72},
  deviceRow: {columnGap: SPACING.xl},
});
