import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  type Device,
  getFeatureAccess,
  getSupportedFeatures,
} from '../../models/device';
import {SPACING} from '../../stylesheets';
import {LockBadge} from '../generic/LockBadge';
import {Pill} from '../generic/Pill';
import {ValueRow} from '../generic/ValueRow';

/** The entitlement of each feature that the device supports. */
export function FeatureRows({device}: {device: Device}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {getSupportedFeatures(device).map(feature => {
        const label = t(`common.features.${feature}`);
        return getFeatureAccess(device, feature) === 'active' ? (
          <ValueRow key={feature} label={label}>
            <Pill
              tone="success"
              icon="check"
              label={t('devices.detail.active')}
            />
          </ValueRow>
        ) : (
          <ValueRow key={feature} label={label} value={t('common.locked')}>
            <View style={styles.badge}>
              <LockBadge
                deviceId={device.id}
                feature={feature}
                label={t('devices.detail.activate')}
              />
            </View>
          </ValueRow>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({badge: {paddingVertical: SPACING.xs}});
