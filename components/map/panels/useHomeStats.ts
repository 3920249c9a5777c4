import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {getDistanceM} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import {toWraps} from '../../../models/units';
import type {Stat} from '../../generic/StatRow';
import {useFormat} from '../../generic/useFormat';
import {useServices} from '../../generic/useServices';

/** The distance from Home in metres and in wraps; empty without a Home. */
export function useHomeStats(position: Position): Stat[] {
  const {t} = useTranslation();
  const format = useFormat();
  const {home} = useServices();
  const homePosition = useStore(home.store, state => state.homePosition);
  if (homePosition === null) {
    return [];
  }
  const distanceM = getDistanceM(homePosition, position);
  return [
    {label: t('map.card.fromHome'), value: format.distance(distanceM)},
    {label: t('map.card.wraps'), value: format.number(toWraps(distanceM), 1)},
  ];
}
