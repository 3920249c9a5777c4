import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {CompassState} from '../../services/casting/CompassService';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useServices} from '../generic/hooks/useServices';
import {Banner} from '../generic/states/Banner';
import type {CastingOrigin} from './useCastingOrigin';

/** About three wraps. */
const MAX_ACCURATE_FIX_ERROR_M = 10;

interface SensorNoticeProps {
  origin: CastingOrigin | null;
  compassStatus: CompassState['status'];
}

/** The most severe problem with the phone's position or compass, and its remedy. */
export function SensorNotice({
  origin,
  compassStatus,
}: SensorNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {adapters, location} = useServices();
  const accuracyM = useStore(location.store, ({fix}) => fix?.accuracyM ?? 0);

  // After a refusal the system does not prompt again.
  const requestPermission = async (): Promise<void> => {
    if (!(await location.requestPermission())) {
      await adapters.systemSettings.openAppSettings();
    }
  };

  if (compassStatus === 'denied') {
    return (
      <Banner
        icon="crosshairs-off"
        message={t(
          origin
            ? 'casting.notices.compassDenied'
            : 'casting.notices.locationDenied',
        )}
        action={{label: t('casting.notices.allow'), onPress: requestPermission}}
      />
    );
  }
  if (origin === null) {
    return (
      <Banner icon="crosshairs-question" message={t('casting.notices.noFix')} />
    );
  }
  if (origin.kind === 'phone' && accuracyM > MAX_ACCURATE_FIX_ERROR_M) {
    const accuracy = formatter.formatDistance(accuracyM);
    return (
      <Banner
        tone="warning"
        message={t('casting.notices.inaccurateFix', {accuracy})}
      />
    );
  }
  if (compassStatus === 'unavailable' || compassStatus === 'uncalibrated') {
    return (
      <Banner
        tone="warning"
        icon="compass-off-outline"
        message={t(`casting.notices.${compassStatus}`)}
      />
    );
  }
  return null;
}
