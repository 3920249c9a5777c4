import {useTranslation} from 'react-i18next';

import {getPathLengthM} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import {useFormat} from '../../generic/useFormat';

export function useRouteSummary(): (waypoints: readonly Position[]) => string {
  const {t} = useTranslation();
  const format = useFormat();
  return waypoints =>
    t('map.route.summary', {
      count: waypoints.length,
      distance: format.distance(getPathLengthM(waypoints)),
    });
}
