import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  type Device,
  getFeatureAccess,
  getSupportedFeatures,
} from '../../models/device';
import {Touchable} from '../generic/buttons/Touchable';
import {AppText} from '../generic/display/AppText';
import {Icon} from '../generic/display/Icon';
import {Pill} from '../generic/display/Pill';
import {ValueRow} from '../generic/display/ValueRow';

/** The entitlement of each feature that the device supports. */
export function FeatureRows({device}: {device: Device}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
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
          <Touchable
            key={feature}
            accessibilityLabel={t('common.unlockFeature', {feature: label})}
            onPress={() =>
              navigation.navigate('Activation', {deviceId: device.id, feature})
            }>
            <ValueRow label={label}>
              <Pill tone="warning" icon="lock" label={t('common.locked')} />
              <AppText
                variant="label"
                color="accent"
                align="right"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.action}>
                {t('devices.detail.activate')}
              </AppText>
              <Icon name="chevron-right" color="secondaryText" />
            </ValueRow>
          </Touchable>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({action: {flex: 1}});
