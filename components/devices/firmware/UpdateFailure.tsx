import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import type {Device} from '../../../models/device';
import type {FirmwareFailure} from '../../../models/firmware';
import type {FirmwareState} from '../../../services/firmware/FirmwareService';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {useServices} from '../../generic/hooks/useServices';
import {getDeviceShape} from '../artwork/deviceShapes';
import {IllustratedPage} from '../IllustratedPage';
import {useLinkState} from '../useDevice';
import {useFailureText} from './useFailureText';

const SERVER_FAILURES: FirmwareFailure[] = [
  'noUpdateAddress',
  'offline',
  'serverUnreachable',
  'serverError',
  'invalidRecord',
  'imageTooLarge',
  'downloadStalled',
  'hashMismatch',
];

interface UpdateFailureProps {
  device: Device;
  state: Extract<FirmwareState, {phase: 'failed'}>;
  onBack(): void;
}

export function UpdateFailure({
  device,
  state: {failure},
  onBack,
}: UpdateFailureProps): ReactElement {
  const {t} = useTranslation();
  const {firmware} = useServices();
  const getFailureText = useFailureText();
  const isLinked = useLinkState(device.id).state === 'connected';
  useEffect(() => {
    if (failure === 'notConnected' && isLinked) {
      void firmware.check(device);
    }
  }, [device, failure, firmware, isLinked]);
  return (
    <IllustratedPage
      centered
      shape={getDeviceShape(device)}
      link={SERVER_FAILURES.includes(failure) ? 'serverFailed' : 'failed'}
      {...getFailureText(failure)}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('firmware.back')}
            onPress={onBack}
          />
          {failure !== 'noUpdateAddress' && (
            <Button
              icon="refresh"
              label={t('common.retry')}
              onPress={() => firmware.retry(device)}
            />
          )}
        </ButtonRow>
      }
    />
  );
}
