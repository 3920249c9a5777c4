import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getFeatureAccess} from '../../models/device';
import {Button} from '../generic/buttons/Button';
import type {RootScreenProps} from '../navigation';
import {ActivationForm} from './ActivationForm';
import {getDeviceShape} from './artwork/deviceShapes';
import {IllustratedPage} from './IllustratedPage';
import {WithDevice} from './WithDevice';

export function ActivationScreen({
  navigation,
  route,
}: RootScreenProps<'Activation'>): ReactElement {
  const {t} = useTranslation();
  const {deviceId, feature} = route.params;
  return (
    <WithDevice deviceId={deviceId}>
      {device =>
        getFeatureAccess(device, feature) === 'active' ? (
          <IllustratedPage
            centered
            shape={getDeviceShape(device)}
            link="connected"
            title={t('devices.activation.activeTitle', {
              feature: t(`common.features.${feature}`),
            })}
            message={t('devices.activation.activeMessage', {name: device.name})}
            footer={
              <Button label={t('common.done')} onPress={navigation.goBack} />
            }
          />
        ) : (
          <ActivationForm device={device} feature={feature} />
        )
      }
    </WithDevice>
  );
}
