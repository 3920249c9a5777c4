import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useServices} from '../generic/useServices';
import {useToast} from '../generic/useToast';

/** By outcome and reason. */
const MESSAGE_KEYS = {
  saved: {
    user: 'saved',
    disconnected: 'disconnected',
    diskFull: 'diskFull',
    writeFailed: 'writeFailed',
  },
  discarded: {
    user: 'tooShort',
    disconnected: 'tooShort',
    diskFull: 'diskFullDiscarded',
    writeFailed: 'writeFailedDiscarded',
  },
} as const;

/** Tells the user, on any screen, how a recording ended. Mount it once, inside the navigation container. */
export function RecordingOverlay(): null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const {adapters, recorder, scanLibrary} = useServices();
  const recoveredCount = useStore(
    scanLibrary.store,
    state => state.recoveredCount,
  );

  useEffect(
    () =>
      recorder.onStop(({outcome, reason, scan}) => {
        const key =
          outcome === 'deferred' ? outcome : MESSAGE_KEYS[outcome][reason];
        if (reason !== 'user') {
          adapters.haptics.trigger('warning');
        }
        showToast(
          t(`sonar.recording.${key}`),
          scan && reason === 'user'
            ? {
                label: t('sonar.recording.play'),
                onPress: () =>
                  navigation.navigate('Playback', {scanId: scan.id}),
              }
            : undefined,
        );
      }),
    [adapters, navigation, recorder, showToast, t],
  );

  useEffect(() => {
    if (recoveredCount > 0) {
      showToast(t('sonar.recording.recovered', {count: recoveredCount}));
    }
  }, [recoveredCount, showToast, t]);

  return null;
}
