import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {isSourceLive} from '../../../services/sonar/sonarSource';
import {EchogramButton} from '../../echogram/EchogramButtons';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';

export function RecordButton(): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {recorder, sonar} = useServices();
  const {isActive, scanId, elapsedMs} = useStore(recorder.store);
  const isLive = useStore(sonar.store, state => isSourceLive(state.source));

  if (!isActive) {
    return (
      <EchogramButton
        icon="record-circle-outline"
        caption={t('sonar.captions.record')}
        color="danger"
        accessibilityLabel={t('sonar.record')}
        disabled={!isLive}
        onPress={() => recorder.start()}
      />
    );
  }
  const isWaiting = scanId === null;
  return (
    <EchogramButton
      isActive
      icon="stop"
      color={isWaiting ? 'warning' : 'danger'}
      caption={
        isWaiting
          ? t('sonar.captions.waiting')
          : formatter.formatDuration(elapsedMs)
      }
      accessibilityLabel={t(
        isWaiting ? 'sonar.stopWaiting' : 'sonar.stopRecording',
      )}
      onPress={() => recorder.stop()}
    />
  );
}
