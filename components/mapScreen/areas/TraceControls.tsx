import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {Trace} from '../../../models/areaDraft';
import {hasCapability} from '../../../models/device';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {useOpenTab} from '../../generic/hooks/useOpenTab';
import {useServices} from '../../generic/hooks/useServices';
import {Banner} from '../../generic/states/Banner';
import {PanelText} from '../panels/PanelText';

/** Starts a trace with the phone, or with a connected boat that has a GPS. */
export function TraceButtons(): ReactElement {
  const {t} = useTranslation();
  const {adapters, areaEditor, connections, location} = useServices();
  const hasBoat = useStore(
    connections.store,
    ({boat}) => boat !== null && hasCapability(boat.device, 'gps'),
  );
  const permission = useMutation({
    mutationFn: () => location.requestPermission(),
    onSuccess: isGranted => isGranted && areaEditor.startTrace('phone'),
  });
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="walk"
          label={t('areas.trace.walk')}
          onPress={permission.mutate}
        />
        {hasBoat && (
          <Button
            variant="secondary"
            icon="ferry"
            label={t('areas.trace.drive')}
            onPress={() => areaEditor.startTrace('boat')}
          />
        )}
      </ButtonRow>
      {(permission.data === false || permission.isError) && (
        <Banner
          tone="warning"
          message={t('common.locationErrors.permissionDenied')}
          action={{
            label: t('common.openSettings'),
            onPress: () => adapters.systemSettings.openAppSettings(),
          }}
        />
      )}
    </>
  );
}

export function TraceProgress({trace}: {trace: Trace}): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const {areaEditor} = useServices();
  const {source, hasFix} = trace;
  return (
    <>
      {hasFix ? (
        <PanelText>{t(`areas.trace.hints.${source}`)}</PanelText>
      ) : (
        <Banner tone="warning" message={t(`areas.trace.noFix.${source}`)} />
      )}
      <ButtonRow>
        {source === 'boat' && (
          <Button
            variant="secondary"
            icon="gamepad-round-outline"
            label={t('areas.trace.openLive')}
            onPress={() => openTab('LiveTab')}
          />
        )}
        <Button
          icon="flag-checkered"
          label={t('areas.trace.finish')}
          onPress={() => areaEditor.finishTrace()}
        />
      </ButtonRow>
    </>
  );
}
