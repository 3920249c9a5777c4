import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Device} from '../../models/device';
import {Screen} from '../generic/layout/Screen';
import {EmptyState} from '../generic/states/EmptyState';
import {LoadingState} from '../generic/states/LoadingState';
import {useDevice} from './useDevice';

interface WithDeviceProps {
  deviceId: string;
  children(device: Device): ReactElement;
}

/** Shows the loading and not-found states of a screen about one device. */
export function WithDevice({
  deviceId,
  children,
}: WithDeviceProps): ReactElement {
  const {t} = useTranslation();
  const device = useDevice(deviceId);
  if (device) {
    return children(device);
  }
  return (
    <Screen>
      {device === null ? (
        <EmptyState icon="link-variant-off" message={t('devices.notFound')} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
