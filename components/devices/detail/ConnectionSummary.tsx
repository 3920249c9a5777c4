import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Device} from '../../../models/device';
import {SPACING} from '../../../stylesheets';
import {Button} from '../../generic/buttons/Button';
import {AppText} from '../../generic/display/AppText';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useLayout} from '../../generic/hooks/useLayout';
import {getDeviceShape} from '../artwork/deviceShapes';
import {DeviceThumbnail} from '../artwork/DeviceThumbnail';
import {ConnectionPill} from '../ConnectionPill';
import {DeviceBattery} from '../DeviceBattery';
import {FailureBanner} from '../FailureBanner';
import {useConnectionActions} from '../useConnectionActions';
import {useLinkState} from '../useDevice';

export function ConnectionSummary({device}: {device: Device}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {isShort} = useLayout();
  const {state, failure} = useLinkState(device.id);
  const {connect, disconnect} = useConnectionActions();
  return (
    <>
      <View style={styles.summary}>
        <View style={[styles.identity, isShort && styles.shortIdentity]}>
          {!isShort && (
            <DeviceThumbnail shape={getDeviceShape(device)} size={96} />
          )}
          <View style={styles.state}>
            <ConnectionPill state={state} />
            <DeviceBattery device={device} />
            {state !== 'connected' && (
              <AppText variant="caption" color="secondaryText">
                {t('devices.lastSeen', {
                  date: formatter.formatDateTime(device.lastConnectedAt),
                })}
              </AppText>
            )}
          </View>
        </View>
        {state === 'disconnected' ? (
          <Button
            label={t(failure ? 'devices.reconnect' : 'devices.connect')}
            onPress={() => connect(device)}
            style={styles.action}
          />
        ) : (
          <Button
            variant="secondary"
            label={t(
              state === 'connecting' ? 'common.cancel' : 'devices.disconnect',
            )}
            onPress={() => disconnect(device)}
            style={styles.action}
          />
        )}
      </View>
      {state === 'disconnected' && failure && (
        <FailureBanner device={device} failure={failure} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  identity: {
    flexGrow: 4,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  shortIdentity: {flexBasis: 168},
  state: {flex: 1, alignItems: 'flex-start', gap: SPACING.sm},
  action: {flexGrow: 1},
});
