import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type Device,
  getPositionSources,
  type PositionSource,
} from '../../../models/device';
import {AppText} from '../../generic/display/AppText';
import {Icon} from '../../generic/display/Icon';
import {ChoiceRow} from '../../generic/forms/ChoiceRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {ListRow} from '../../generic/layout/ListRow';
import {Section} from '../../generic/layout/Section';
import {useToast} from '../../generic/overlays/useToast';
import {TransducerOffsetSheet} from './TransducerOffsetSheet';

function PositionSourceSection({device}: {device: Device}): ReactElement {
  const {t} = useTranslation();
  const {adapters, connections} = useServices();
  const showToast = useToast();
  const select = useMutation({
    mutationFn: async (positionSource: PositionSource) => {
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
    },
    onError: () => showToast(t('common.saveFailed')),
  });
  return (
    <Section title={t('devices.detail.positionSource')}>
      {getPositionSources(device).map(source => (
        <ChoiceRow
          key={source}
          title={t(`devices.detail.positionSources.${source}.title`)}
          subtitle={t(`devices.detail.positionSources.${source}.subtitle`)}
          selected={device.positionSource === source}
          onPress={() => select.mutate(source)}
        />
      ))}
    </Section>
  );
}

export function SonarSetup({device}: {device: Device}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [isEditingOffset, setIsEditingOffset] = useState(false);
  const offsetText = formatter.formatDepth(device.transducerOffsetM, 2);
  return (
    <>
      {getPositionSources(device).length > 1 && (
        <PositionSourceSection device={device} />
      )}
      <Section title={t('devices.detail.sonar')}>
        <ListRow
          title={t('devices.detail.transducerOffset')}
          subtitle={t('devices.detail.transducerOffsetSubtitle')}
          valueText={offsetText}
          trailing={
            <>
              <AppText>{offsetText}</AppText>
              <Icon name="chevron-right" color="secondaryText" />
            </>
          }
          onPress={() => setIsEditingOffset(true)}
        />
      </Section>
      {isEditingOffset && (
        <TransducerOffsetSheet
          device={device}
          onClose={() => setIsEditingOffset(false)}
        />
      )}
    </>
  );
}
