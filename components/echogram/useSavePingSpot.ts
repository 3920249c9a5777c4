import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {getReading, type Ping} from '../../models/ping';
import {useToast} from '../generic/overlays/useToast';
import {useSaveSpot} from '../saveSpot/useSaveSpot';

/** Saves a spot at a ping's own position and depth. */
export function useSavePingSpot(
  transducerOffsetM: number,
): (ping: Ping | null) => void {
  const {t} = useTranslation();
  const saveSpot = useSaveSpot();
  const showToast = useToast();
  return useCallback(
    ping => {
      const {position, depthM} = getReading(ping, transducerOffsetM);
      if (position) {
        saveSpot({position, depthM, source: 'ping'});
      } else {
        showToast(t('sonar.noPingPosition'));
      }
    },
    [saveSpot, showToast, t, transducerOffsetM],
  );
}
