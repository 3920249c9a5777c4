import {Fragment, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {hasCapability} from '../../../models/device';
import {
  getFreshPosition,
  getFreshStatus,
} from '../../../services/connection/selectors';
import type {Connection} from '../../../services/connection/types';
import {createThemedStyles, SPACING, TOUCH_TARGET} from '../../../stylesheets';
import {BatteryBadge} from '../../devices/BatteryBadge';
import {AppText} from '../../generic/AppText';
import {GestureTouchable} from '../../generic/GestureTouchable';
import {Icon} from '../../generic/Icon';
import {SwitchIndicator} from '../../generic/SwitchRow';
import {useLayout} from '../../generic/useLayout';
import {useServices} from '../../generic/useServices';
import {useSettings} from '../../generic/useSettings';
import {LinkIndicator} from './LinkIndicator';

/** A narrower strip leaves out the names, and the GPS and battery of a second device. */
const MIN_DETAILED_WIDTH = 720;

/** `children` follow the Sonar Mode switch. */
export function StatusStrip({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <DeviceStatuses />
      <SonarModeSwitch />
      {children}
    </View>
  );
}

function DeviceStatuses(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isDetailed = useLayout().width >= MIN_DETAILED_WIDTH;
  const {boat, sonar} = useStore(useServices().connections.store);
  const connections = [boat, sonar].filter(entry => entry !== null);
  return (
    <View style={styles.statuses}>
      {connections.length === 0 && (
        <AppText variant="label" color="secondaryText">
          {t('live.status.noDevice')}
        </AppText>
      )}
      {connections.map((connection, index) => (
        <Fragment key={connection.device.kind}>
          <LinkIndicator connection={connection} hasName={isDetailed} />
          {(isDetailed || index === 0) && (
            <DeviceReadings connection={connection} hasLabel={isDetailed} />
          )}
        </Fragment>
      ))}
    </View>
  );
}

function DeviceReadings({
  connection,
  hasLabel,
}: {
  connection: Connection;
  hasLabel: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {device, status} = connection;
  const hasFix = getFreshPosition(connection) !== null;
  return (
    <>
      {hasCapability(device, 'gps') && (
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
          {hasLabel && (
            <AppText variant="label">{t('live.status.gps')}</AppText>
          )}
        </View>
      )}
      {hasCapability(device, 'battery') && (
        <BatteryBadge
          device={device}
          reading={status}
          isStale={getFreshStatus(connection) === null}
        />
      )}
    </>
  );
}

function SonarModeSwitch(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {settings} = useServices();
  const sonarMode = useSettings(state => state.sonarMode);
  return (
    <GestureTouchable
      accessibilityLabel={t('live.sonarMode')}
      checked={sonarMode}
      onPress={() => settings.update({sonarMode: !sonarMode})}
      style={styles.sonarSwitch}>
      <AppText
        variant="label"
        color="secondaryText"
        maxFontSizeMultiplier={1.2}>
        {t('live.sonarModeShort')}
      </AppText>
      <SwitchIndicator value={sonarMode} />
    </GestureTouchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  statuses: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  gps: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  sonarSwitch: {
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
  },
}));
