import type {ReactElement} from 'react';

import type {ConnectionFailure} from '../../models/connectionError';
import type {Device} from '../../models/device';
import {Banner} from '../generic/states/Banner';
import {useConnectionActions} from './useConnectionActions';
import {useFailureAdvice} from './useFailureAdvice';

interface FailureBannerProps {
  device: Device;
  failure: ConnectionFailure;
}

/** Why a saved device did not connect, and what to do about it. */
export function FailureBanner({
  device,
  failure,
}: FailureBannerProps): ReactElement {
  const {connect} = useConnectionActions();
  const {title, message, settingsAction} = useFailureAdvice(
    failure,
    device.transport,
    () => connect(device),
  );
  return (
    <Banner
      tone="warning"
      title={title}
      message={message}
      action={settingsAction}
    />
  );
}
