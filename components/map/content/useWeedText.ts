import {useTranslation} from 'react-i18next';

import type {Position} from '../../../models/position';
import {useFormatter} from '../../generic/hooks/useFormatter';
import type {DepthMapView} from '../../queries/useDepthMap';

/** What the weed map says about `position`; null while it is not built. */
export function useWeedText(
  {weed, getWeedHeightM}: DepthMapView,
  position: Position,
): string | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const heightM = getWeedHeightM(position);
  if (heightM === null) {
    return weed.status === 'ready' ? t('map.weed.noEchoes') : null;
  }
  return heightM === 0
    ? t('map.weed.none')
    : t('map.weed.height', {height: formatter.formatDepth(heightM)});
}
