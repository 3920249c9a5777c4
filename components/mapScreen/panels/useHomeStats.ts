import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {getDistanceM} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import type {Stat} from '../../generic/display/StatRow';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';

/** The distance from Home in metres and in wraps; empty without a Home. */
export function useHomeStats(position: Position): Stat[] {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {home} = useServices();
  const homePosition = useStore(home.store, state => state.homePosition);
  if (homePosition === null) {
    return [];
  }
  const distanceM = getDistanceM(homePosition, position);
  return [
    {label: t('map.card.fromHome'), value: formatter.formatDistance(distanceM)},
    {
      label: t('map.card.wraps'),
      value: formatter.formatWrapCount(distanceM),
    },
  ];
}
