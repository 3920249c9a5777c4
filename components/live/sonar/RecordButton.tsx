import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {isSourceLive} from '../../../services/sonar/sonarSource';
import {EchogramButton} from '../../echogram/EchogramButtons';
import {useFormat} from '../../generic/useFormat';
import {useServices} from '../../generic/useServices';
import {useToast} from '../../generic/useToast';

export function RecordButton(): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const {recorder, sonar} = useServices();
  const {scanId, elapsedMs} = useStore(recorder.store);
  const isLive = useStore(sonar.store, state => isSourceLive(state.source));

  function startRecording(): void {
    recorder.start();
    const {isReceiving, hasPosition} = sonar.store.getState();
    if (isReceiving && !hasPosition) {
      showToast(t('sonar.recording.noPosition'));
    }
  }

  return scanId === null ? (
    <EchogramButton
      icon="record-circle-outline"
      caption={t('sonar.captions.record')}
      color="danger"
      accessibilityLabel={t('sonar.record')}
      disabled={!isLive}
      onPress={startRecording}
    />
  ) : (
    <EchogramButton
      isActive
      icon="stop"
      color="danger"
      caption={format.duration(elapsedMs)}
      accessibilityLabel={t('sonar.stopRecording')}
      onPress={() => recorder.stop()}
    />
  );
}
