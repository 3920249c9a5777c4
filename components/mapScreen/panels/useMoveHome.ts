import {useTranslation} from 'react-i18next';

import {getDistanceM} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {useConfirm} from '../../generic/overlays/useConfirm';
import {useToast} from '../../generic/overlays/useToast';

/** The returned function requests confirmation, because Return will drive the boat to `position`. */
export function useMoveHome(
  onMoved: () => void,
): (position: Position) => Promise<void> {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const confirm = useConfirm();
  const showToast = useToast();
  const {home} = useServices();
  return async position => {
    const {homePosition} = home.store.getState();
    const distanceM = homePosition && getDistanceM(homePosition, position);
    const isConfirmed = await confirm({
      title: t('map.home.confirmTitle'),
      message: t('map.home.confirmMessage', {
        distance: formatter.formatDistance(distanceM),
      }),
      confirmLabel: t('map.home.confirm'),
    });
    if (isConfirmed) {
      home.move(position);
      showToast(t('map.home.moved'));
      onMoved();
    }
  };
}
