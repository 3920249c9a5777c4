import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Device} from '../../../models/device';
import {createThemedStyles, SPACING} from '../../../stylesheets';
import {Button} from '../../generic/buttons/Button';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {Touchable} from '../../generic/buttons/Touchable';
import {AppText} from '../../generic/display/AppText';
import {Icon} from '../../generic/display/Icon';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useLayout} from '../../generic/hooks/useLayout';
import {getDeviceShape} from '../artwork/deviceShapes';
import {DeviceThumbnail} from '../artwork/DeviceThumbnail';
import {ConnectionPill} from '../ConnectionPill';
import {DeviceBattery} from '../DeviceBattery';
import {FailureBanner} from '../FailureBanner';
import {useConnectionActions} from '../useConnectionActions';
import {useLinkState} from '../useDevice';

interface DeviceRowProps {
  device: Device;
  onOpenDetail(): void;
}

/** A tap connects the device, or opens its details if it is connected. */
export function DeviceRow({
  device,
  onOpenDetail,
}: DeviceRowProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const {isTablet} = useLayout();
  const {state, failure} = useLinkState(device.id);
  const {connect, disconnect} = useConnectionActions();
  const isConnected = state === 'connected';
  const {name, model, firmware} = device;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Touchable
          accessibilityLabel={
            isConnected ? name : t('devices.connectNamed', {name})
          }
          accessibilityHint={t(`devices.states.${state}`)}
          onPress={isConnected ? onOpenDetail : () => connect(device)}
          style={styles.summary}>
          <DeviceThumbnail
            shape={getDeviceShape(device)}
            size={isTablet ? 112 : 76}
          />
          <View style={styles.text}>
            <View style={styles.line}>
              <AppText variant="strong" style={styles.name}>
                {name}
              </AppText>
              <Icon
                name={device.transport === 'ble' ? 'bluetooth' : 'wifi'}
                size={16}
                color="secondaryText"
              />
            </View>
            <AppText variant="caption" color="secondaryText">
              {firmware
                ? t('devices.modelAndFirmware', {model, firmware})
                : model}
            </AppText>
            {!isConnected && (
              <AppText variant="caption" color="secondaryText">
                {t('devices.lastSeen', {
                  date: formatter.formatDateTime(device.lastConnectedAt),
                })}
              </AppText>
            )}
            {isConnected && <DeviceBattery device={device} />}
            <ConnectionPill state={state} />
          </View>
        </Touchable>
        {state === 'connecting' ? (
          <RoundButton
            icon="close"
            variant="plain"
            color="accent"
            accessibilityLabel={t('common.cancel')}
            onPress={() => disconnect(device)}
          />
        ) : (
          <RoundButton
            icon="information-outline"
            variant="plain"
            color="accent"
            accessibilityLabel={t('devices.detailsOf', {name})}
            onPress={onOpenDetail}
          />
        )}
      </View>
      {state === 'disconnected' && failure && (
        <FailureBanner device={device} failure={failure}>
          {/* Scrolling to the failure can move the row's name out of view. */}
          <Button
            icon="refresh"
            label={t('devices.reconnectNamed', {name})}
            onPress={() => connect(device)}
          />
        </FailureBanner>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: {flex: 1, alignItems: 'flex-start', gap: 2},
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  name: {flexShrink: 1, minWidth: 0},
}));
