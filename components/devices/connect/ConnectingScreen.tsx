import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ConnectionFailure} from '../../../models/connectionError';
import {type Device, formatEndpoint} from '../../../models/device';
import {getConnectionFailure} from '../../../services/connection/getConnectionFailure';
import {probeAddress} from '../../../services/connection/probeAddress';
import {Button} from '../../generic/buttons/Button';
import {useServices} from '../../generic/hooks/useServices';
import {LoadingState} from '../../generic/states/LoadingState';
import {PRESET_SHAPES} from '../artwork/deviceShapes';
import {IllustratedPage} from '../IllustratedPage';
import {useConnectionActions} from '../useConnectionActions';
import {FailurePage} from './FailurePage';
import type {ConnectScreenProps} from './navigation';
import {type UnitChoice, UnitChoicePage} from './UnitChoicePage';

export function ConnectingScreen({
  navigation,
  route,
}: ConnectScreenProps<'Connecting'>): ReactElement {
  const {t} = useTranslation();
  const {connections} = useServices();
  const confirmReplace = useEffectEvent(
    useConnectionActions().interruptOperation,
  );
  const {preset, address} = route.params;
  const [failure, setFailure] = useState<ConnectionFailure | null>(null);
  const [unitChoice, setUnitChoice] = useState<UnitChoice | null>(null);

  // Clearing `failure` starts the next attempt; leaving the screen cancels it.
  useEffect(() => {
    if (failure) {
      return;
    }
    const controller = new AbortController();
    probeAddress(connections, address, {
      signal: controller.signal,
      chooseDevice: savedUnits =>
        new Promise<Device | null>(onChoose =>
          setUnitChoice({savedUnits, onChoose}),
        ).finally(() => setUnitChoice(null)),
      // Stop can have taken the link back since the user was asked at the flow's start.
      beforeReplace: async kind => {
        if (!(await confirmReplace(kind))) {
          controller.abort();
          navigation.goBack();
        }
      },
    }).then(
      device =>
        navigation.reset({
          routes: [{name: 'Connected', params: {preset, deviceId: device.id}}],
        }),
      error => {
        if (!controller.signal.aborted) {
          setFailure(getConnectionFailure(error));
        }
      },
    );
    return () => controller.abort();
  }, [address, connections, failure, navigation, preset]);

  const {endpoint} = address;
  if (failure) {
    return (
      <FailurePage
        presetId={preset.id}
        endpointType={endpoint.type}
        failure={failure}
        onRetry={() => setFailure(null)}
      />
    );
  }
  if (unitChoice) {
    return <UnitChoicePage {...unitChoice} />;
  }
  return (
    <IllustratedPage
      centered
      shape={PRESET_SHAPES[preset.id]}
      link="searching"
      title={t('devices.states.connecting')}
      message={
        endpoint.type === 'ble'
          ? t('devices.flow.pairingHint')
          : t('devices.flow.waitingHint', {address: formatEndpoint(endpoint)})
      }
      footer={
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={navigation.goBack}
        />
      }>
      <LoadingState />
    </IllustratedPage>
  );
}
