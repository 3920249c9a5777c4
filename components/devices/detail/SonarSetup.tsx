import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type Device,
  getPositionSources,
  MAX_TRANSDUCER_OFFSET_M,
  type PositionSource,
} from '../../../models/device';
import {ChoiceRow} from '../../generic/forms/ChoiceRow';
import {useSaveChange} from '../../generic/hooks/useSaveChange';
import {useServices} from '../../generic/hooks/useServices';
import {Section} from '../../generic/layout/Section';
import {useToast} from '../../generic/overlays/useToast';
import {DepthSettingRow} from './DepthSettingRow';

function PositionSourceSection({device}: {device: Device}): ReactElement {
  const {t} = useTranslation();
  const {adapters, connections} = useServices();
  const showToast = useToast();
  const saveChange = useSaveChange();
  const selectSource = async (
    positionSource: PositionSource,
  ): Promise<void> => {
    if (
      positionSource !== 'phone' ||
      (await adapters.permissions.request('location'))
    ) {
      await connections.updateDevice(device.id, {positionSource});
    } else {
      showToast(t('common.locationErrors.permissionDenied'), {
        label: t('common.openSettings'),
        onPress: () => adapters.systemSettings.openAppSettings(),
      });
    }
  };
  return (
    <Section title={t('devices.detail.positionSource')}>
      {getPositionSources(device).map(source => (
        <ChoiceRow
          key={source}
          title={t(`devices.detail.positionSources.${source}.title`)}
          subtitle={t(`devices.detail.positionSources.${source}.subtitle`)}
          selected={device.positionSource === source}
          onPress={() => saveChange(() => selectSource(source))}
        />
      ))}
    </Section>
  );
}

export function SonarSetup({device}: {device: Device}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {getPositionSources(device).length > 1 && (
        <PositionSourceSection device={device} />
      )}
      <Section title={t('devices.detail.sonar')}>
        <DepthSettingRow
          deviceId={device.id}
          setting="transducerOffset"
          valueM={device.transducerOffsetM}
          maxM={MAX_TRANSDUCER_OFFSET_M}
        />
      </Section>
    </>
  );
}
