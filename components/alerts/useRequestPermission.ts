import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../generic/hooks/useServices';
import {useToast} from '../generic/overlays/useToast';

/** The returned function shows the system's prompt, and offers the system settings after a refusal. */
export function useRequestPermission(): (
  name: 'location' | 'notifications',
) => Promise<void> {
  const {t} = useTranslation();
  const {adapters, location, notificationPermission} = useServices();
  const showToast = useToast();
  return useCallback(
    async name => {
      const isGranted = await (name === 'location'
        ? location.requestPermission()
        : notificationPermission.request());
      if (!isGranted) {
        showToast(t('background.refused'), {
          label: t('common.openSettings'),
          onPress: () => adapters.systemSettings.openAppSettings(),
        });
      }
    },
    [adapters, location, notificationPermission, showToast, t],
  );
}
