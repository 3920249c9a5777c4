import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {Device} from '../../models/device';
import type {FirmwareState} from '../../services/firmware/FirmwareService';
import {Button} from '../generic/buttons/Button';
import {useServices} from '../generic/hooks/useServices';
import {Screen} from '../generic/layout/Screen';
import {useConfirm} from '../generic/overlays/useConfirm';
import {LoadingState} from '../generic/states/LoadingState';
import type {RootScreenProps} from '../navigation';
import {getDeviceShape} from './artwork/deviceShapes';
import {UpdateFailure} from './firmware/UpdateFailure';
import {UpdateOffer} from './firmware/UpdateOffer';
import {UpdateProgress} from './firmware/UpdateProgress';
import {IllustratedPage} from './IllustratedPage';
import {WithDevice} from './WithDevice';

function useConfirmLeaving(state: FirmwareState): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isInstalling = state.phase === 'installing';
  const isCommitted = isInstalling && state.stage === 'verify';
  const questionRef = useRef<AbortController>(null);
  // What an open question promises is no longer true in the next stage.
  useEffect(() => questionRef.current?.abort(), [isInstalling, isCommitted]);
  usePreventRemove(isInstalling, async ({data}) => {
    const textKey = isCommitted ? 'leave' : 'stop';
    questionRef.current = new AbortController();
    const isConfirmed = await confirm(
      {
        title: t(`firmware.${textKey}.title`),
        message: t(`firmware.${textKey}.message`),
        confirmLabel: t(`firmware.${textKey}.confirm`),
        cancelLabel: t('firmware.keepUpdating'),
        destructive: !isCommitted,
      },
      questionRef.current.signal,
    );
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}

function FirmwareUpdate({device}: {device: Device}): ReactElement {
  const {t} = useTranslation();
  const {goBack} = useNavigation();
  const {firmware} = useServices();
  const state = useStore(firmware.store);
  useConfirmLeaving(state);

  // Once per visit: `device` changes during an update.
  const checkForUpdate = useEffectEvent(() => firmware.check(device));
  useEffect(() => {
    void checkForUpdate();
    return () => firmware.cancel();
  }, [firmware]);

  switch (state.phase) {
    case 'idle':
    case 'checking':
      return (
        <Screen>
          <LoadingState message={t('firmware.checking')} />
        </Screen>
      );
    case 'available':
      return (
        <UpdateOffer
          device={device}
          info={state.info}
          isDownloaded={state.isDownloaded}
        />
      );
    case 'downloading':
    case 'installing':
      return <UpdateProgress device={device} state={state} onCancel={goBack} />;
    case 'failed':
      return <UpdateFailure device={device} state={state} onBack={goBack} />;
    case 'noRelease':
    case 'upToDate':
    case 'installed':
      return (
        <IllustratedPage
          centered
          shape={getDeviceShape(device)}
          link="connected"
          title={t(`firmware.${state.phase}Title`)}
          message={t(`firmware.${state.phase}Message`, {
            name: device.name,
            version: device.firmware,
          })}
          footer={<Button label={t('firmware.back')} onPress={goBack} />}
        />
      );
  }
}

export function FirmwareUpdateScreen({
  route,
}: RootScreenProps<'FirmwareUpdate'>): ReactElement {
  return (
    <WithDevice deviceId={route.params.deviceId}>
      {device => <FirmwareUpdate device={device} />}
    </WithDevice>
  );
}
