import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Device} from '../../models/device';
import {Banner} from '../generic/states/Banner';
import {FailureBanner} from './FailureBanner';
import {useConnectionActions} from './useConnectionActions';
import {useConnection} from './useDevice';

interface ConnectPromptProps {
  device: Device;
  message: string;
}

/** For a screen that needs a link to `device`; it shows nothing while there is one. */
export function ConnectPrompt({
  device,
  message,
}: ConnectPromptProps): ReactElement | null {
  const {t} = useTranslation();
  const connection = useConnection(device.id);
  const {connect} = useConnectionActions();
  const state = connection?.state ?? 'disconnected';
  if (state === 'connected') {
    return null;
  }
  return (
    <>
      <Banner
        icon="link-variant-off"
        title={t(`devices.states.${state}`)}
        message={message}
        action={
          state === 'disconnected'
            ? {label: t('devices.connect'), onPress: () => connect(device)}
            : undefined
        }
      />
      {state === 'disconnected' && connection?.failure && (
        <FailureBanner device={device} failure={connection.failure} />
      )}
    </>
  );
}
