import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useServices} from '../generic/hooks/useServices';
import {useToast} from '../generic/overlays/useToast';
import {getRecordingMessage} from './getRecordingMessage';

/** Tells the user, on any screen, how a recording ended or was interrupted. Mount it once, inside the navigation container. */
export function RecordingOverlay(): null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const {adapters, recorder, scanLibrary, sonar} = useServices();
  const recoveredCount = useStore(
    scanLibrary.store,
    state => state.recoveredCount,
  );

  useEffect(
    () =>
      recorder.onStop(event => {
        const {reason, scan} = event;
        const sourceName = sonar.store.getState().source?.deviceName ?? '';
        const message = getRecordingMessage(t, event, sourceName);
        if (message === null) {
          return;
        }
        if (reason === 'linkLost' || reason === 'disconnected') {
          adapters.haptics.trigger('warning');
        }
        showToast(
          message,
          scan && reason === 'user'
            ? {
                label: t('sonar.recording.play'),
                onPress: () =>
                  navigation.navigate('Playback', {scanId: scan.id}),
              }
            : undefined,
        );
      }),
    [adapters, navigation, recorder, showToast, sonar, t],
  );

  useEffect(() => {
    if (recoveredCount > 0) {
      showToast(t('sonar.recording.recovered', {count: recoveredCount}));
    }
  }, [recoveredCount, showToast, t]);

  return null;
}
