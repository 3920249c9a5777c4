import {useTranslation} from 'react-i18next';

import {getPathLengthM} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import {useFormatter} from '../../generic/hooks/useFormatter';

export function useRouteSummary(): (waypoints: readonly Position[]) => string {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return waypoints =>
    t('map.route.summary', {
      count: waypoints.length,
      distance: formatter.formatDistance(getPathLengthM(waypoints)),
    });
}
