import {useTranslation} from 'react-i18next';

import {getDistanceM} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import {useConfirm} from '../../generic/useConfirm';
import {useFormat} from '../../generic/useFormat';
import {useServices} from '../../generic/useServices';
import {useToast} from '../../generic/useToast';

/** The returned function requests confirmation, because Return will drive the boat to `position`. */
export function useMoveHome(
  onMoved: () => void,
): (position: Position) => Promise<void> {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const showToast = useToast();
  const {home} = useServices();
  return async position => {
    const {homePosition} = home.store.getState();
    const distanceM = homePosition && getDistanceM(homePosition, position);
    const isConfirmed = await confirm({
      title: t('map.home.confirmTitle'),
      message: t('map.home.confirmMessage', {
        distance: format.distance(distanceM),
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
