import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {logEvent} from '../../../models/log';
import type {Position} from '../../../models/position';
import {LocationError} from '../../../services/core/LocationService';
import {useToast} from '../overlays/useToast';
import {useServices} from './useServices';

/** The returned function reads the phone's position; on failure it explains why and resolves to null. */
export function useRequestPosition(): () => Promise<Position | null> {
  const {t} = useTranslation();
  const {location, adapters} = useServices();
  const showToast = useToast();
  return useCallback(async () => {
    if (!location.getPosition()) {
      showToast(t('common.locating'));
    }
    try {
      return await location.requestPosition();
    } catch (error) {
      logEvent("Failed to get the phone's position", error);
      const failure =
        error instanceof LocationError ? error.failure : 'timeout';
      const settingsAction = {
        label: t('common.openSettings'),
        onPress: () => adapters.systemSettings.openAppSettings(),
      };
      showToast(
        t(`common.locationErrors.${failure}`),
        failure === 'permissionDenied' ? settingsAction : undefined,
      );
      return null;
    }
  }, [adapters, location, showToast, t]);
}
