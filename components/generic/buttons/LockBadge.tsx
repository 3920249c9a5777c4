import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Feature} from '../../../models/device';
import {Button} from './Button';

interface LockBadgeProps {
  deviceId: string;
  feature: Feature;
  /** Defaults to the feature's name. */
  label?: string;
}

/** Stands in for a locked feature and leads to Activation. */
export function LockBadge({
  deviceId,
  feature,
  label,
}: LockBadgeProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const visibleLabel = label ?? t(`common.features.${feature}`);
  return (
    <Button
      variant="secondary"
      icon="lock"
      label={visibleLabel}
      accessibilityLabel={t('common.unlockFeature', {feature: visibleLabel})}
      onPress={() => navigation.navigate('Activation', {deviceId, feature})}
    />
  );
}
