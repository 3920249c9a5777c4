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
import {AppText} from '../../generic/display/AppText';
import {Icon} from '../../generic/display/Icon';
import {useServices} from '../../generic/hooks/useServices';

const TEXT_PROPS = {variant: 'label', maxFontSizeMultiplier: 1.15} as const;

interface GpsIndicatorProps {
  connection: Connection;
  hasLabel: boolean;
}

/** A standalone sonar shows the receiver that locates its readings, which may be the boat's or the phone's. */
export function GpsIndicator({
  connection,
  hasLabel,
}: GpsIndicatorProps): ReactElement | null {
  const {t} = useTranslation();
  const {connections, location} = useServices();
  const {device} = connection;
  const hasFixBySource = {
    own: getFreshPosition(connection) !== null,
    boat: useStore(
      connections.store,
      ({boat}) => getFreshPosition(boat) !== null,
    ),
    phone: useStore(location.store, ({fix}) => fix !== null),
  };
  if (device.kind === 'boat' && !hasCapability(device, 'gps')) {
    return null;
  }
  const source = device.kind === 'boat' ? 'own' : device.positionSource;
  const hasFix = hasFixBySource[source];
  const satelliteCount =
    source === 'own'
      ? (getFreshStatus(connection)?.satelliteCount ?? null)
      : null;
  const state = t(hasFix ? 'live.status.gpsFix' : 'live.status.noGpsFix', {
    name: device.name,
  });
  return (
    <View
      accessible
      accessibilityLabel={
        satelliteCount === null
          ? state
          : t('live.status.gpsWithSatellites', {state, number: satelliteCount})
      }
      style={styles.indicator}>
      <Icon
        name={hasFix ? 'crosshairs-gps' : 'crosshairs-off'}
        size={18}
        color={hasFix ? 'success' : 'warning'}
      />
      {hasLabel && <AppText {...TEXT_PROPS}>{t('live.status.gps')}</AppText>}
      {satelliteCount !== null && (
        <AppText {...TEXT_PROPS} style={styles.count}>
          {satelliteCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  count: {fontVariant: ['tabular-nums']},
});
