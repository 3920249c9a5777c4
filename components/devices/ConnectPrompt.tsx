import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Device} from '../../models/device';
import {Banner} from '../generic/states/Banner';
import {FailureBanner} from './FailureBanner';
import {useConnectionActions} from './useConnectionActions';
import {useLinkState} from './useDevice';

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
  const {state, failure} = useLinkState(device.id);
  const {connect} = useConnectionActions();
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
      {state === 'disconnected' && failure && (
        <FailureBanner device={device} failure={failure} />
      )}
    </>
  );
}
