import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {Device} from '../../../models/device';
import {useServices} from '../../generic/useServices';
import type {RootScreenProps} from '../../navigation';
import {ConnectPrompt} from '../ConnectPrompt';
import {IllustratedPage} from '../IllustratedPage';
import {StageList} from '../StageList';
import {WithDevice} from '../WithDevice';
import {OutcomeBanner} from './OutcomeBanner';
import {ReportPage} from './ReportPage';
import {useBoatCheck} from './useBoatCheck';

function BoatCheck({device}: {device: Device}): ReactElement {
  const {t} = useTranslation();
  const {goBack} = useNavigation();
  const {corrections} = useServices();
  const check = useBoatCheck(device.id);
  const correction = useStore(corrections.store, state =>
    state.correction?.deviceId === device.id ? state.correction : null,
  );
  useEffect(() => () => corrections.clearOutcome(), [corrections]);

  if (correction?.phase === 'running') {
    const {stages, stage} = correction;
    return (
      <IllustratedPage
        shape="boat"
        link={stage === 'reconnect' ? 'searching' : 'updating'}
        title={t('boatCheck.progress.title')}
        message={t('boatCheck.progress.message')}>
        <StageList
          labels={stages.map(name => t(`boatCheck.progress.stages.${name}`))}
          currentIndex={stages.indexOf(stage)}
        />
      </IllustratedPage>
    );
  }

  const outcome = correction?.outcome ?? null;
  if (check.state === 'checked') {
    return (
      <ReportPage
        device={device}
        report={check.report}
        outcome={outcome}
        onDone={goBack}
      />
    );
  }
  const isDisconnected = check.state === 'disconnected';
  return (
    <IllustratedPage
      centered
      shape="boat"
      link={check.state === 'checking' ? 'searching' : 'failed'}
      title={t(`boatCheck.states.${check.state}.title`)}
      message={t(`boatCheck.states.${check.state}.message`)}>
      {isDisconnected &&
        (outcome === 'interrupted' || outcome === 'notReconnected') && (
          <OutcomeBanner outcome={outcome} />
        )}
      <ConnectPrompt
        device={device}
        message={t('boatCheck.connectPrompt', {name: device.name})}
      />
    </IllustratedPage>
  );
}

export function BoatCheckScreen({
  route,
}: RootScreenProps<'BoatCheck'>): ReactElement {
  return (
    <WithDevice deviceId={route.params.deviceId}>
      {device => <BoatCheck device={device} />}
    </WithDevice>
  );
}
