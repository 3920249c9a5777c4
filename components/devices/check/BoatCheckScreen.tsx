import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {Device} from '../../../models/device';
import {useServices} from '../../generic/hooks/useServices';
import type {RootScreenProps} from '../../navigation';
import {getDeviceShape} from '../artwork/deviceShapes';
import {IllustratedPage} from '../IllustratedPage';
import {StageList} from '../StageList';
import {WithDevice} from '../WithDevice';
import {ReportPage} from './ReportPage';

function BoatCheckPage({device}: {device: Device}): ReactElement {
  const {t} = useTranslation();
  const {corrections} = useServices();
  const correction = useStore(corrections.store, state =>
    state.correction?.deviceId === device.id ? state.correction : null,
  );
  useEffect(() => () => corrections.clearOutcome(), [corrections]);

  if (correction?.phase !== 'running') {
    return <ReportPage device={device} outcome={correction?.outcome ?? null} />;
  }
  const {stages, stage} = correction;
  return (
    <IllustratedPage
      shape={getDeviceShape(device)}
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

export function BoatCheckScreen({
  route,
}: RootScreenProps<'BoatCheck'>): ReactElement {
  return (
    <WithDevice deviceId={route.params.deviceId}>
      {device => <BoatCheckPage device={device} />}
    </WithDevice>
  );
}
