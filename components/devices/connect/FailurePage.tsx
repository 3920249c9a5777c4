import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ConnectionFailure} from '../../../models/connectionError';
import {type DeviceAddress, getTransport} from '../../../models/device';
import type {DevicePresetId} from '../../../models/devicePreset';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {PRESET_SHAPES} from '../artwork/deviceShapes';
import {IllustratedPage} from '../IllustratedPage';
import {useFailureAdvice} from '../useFailureAdvice';
import {HelpButton} from './HelpButton';

interface FailurePageProps {
  presetId: DevicePresetId;
  endpointType: DeviceAddress['endpoint']['type'];
  failure: ConnectionFailure;
  /** Replaces the failure's own title. */
  title?: string;
  onRetry(): void;
}

export function FailurePage({
  presetId,
  endpointType,
  failure,
  title,
  onRetry,
}: FailurePageProps): ReactElement {
  const {t} = useTranslation();
  const advice = useFailureAdvice(failure, getTransport(endpointType), onRetry);
  return (
    <IllustratedPage
      centered
      shape={PRESET_SHAPES[presetId]}
      link="failed"
      title={title ?? advice.title}
      message={advice.message}
      footer={
        <ButtonRow>
          <HelpButton presetId={presetId} endpointType={endpointType} />
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </ButtonRow>
      }>
      {advice.settingsAction && (
        <Button
          variant="secondary"
          icon="open-in-new"
          {...advice.settingsAction}
        />
      )}
    </IllustratedPage>
  );
}
