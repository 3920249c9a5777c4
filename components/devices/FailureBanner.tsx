import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {ConnectionFailure} from '../../models/connectionError';
import type {Device} from '../../models/device';
import {SPACING} from '../../stylesheets';
import {ScrollIntoView} from '../generic/layout/ScrollIntoView';
import {Banner} from '../generic/states/Banner';
import {useConnectionActions} from './useConnectionActions';
import {useFailureAdvice} from './useFailureAdvice';

interface FailureBannerProps {
  device: Device;
  failure: ConnectionFailure;
}

/** Why a saved device did not connect, and what to do about it; `children` are further buttons. */
export function FailureBanner({
  device,
  failure,
  children,
}: PropsWithChildren<FailureBannerProps>): ReactElement {
  const {connect} = useConnectionActions();
  const {title, message, settingsAction} = useFailureAdvice(
    failure,
    device.transport,
    () => connect(device),
  );
  return (
    <ScrollIntoView style={styles.container}>
      <Banner
        tone="warning"
        title={title}
        message={message}
        action={settingsAction}
      />
      {children}
    </ScrollIntoView>
  );
}

const styles = StyleSheet.create({container: {gap: SPACING.sm}});
