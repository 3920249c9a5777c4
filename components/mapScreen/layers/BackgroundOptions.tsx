import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {MapLayer} from '../../../adapters/map';
import {useServices} from '../../generic/hooks/useServices';
import {useSettings} from '../../generic/hooks/useSettings';
import {useConfirm} from '../../generic/overlays/useConfirm';
import {Banner} from '../../generic/states/Banner';
import {LayerChoice} from './LayerChoice';

type Background = 'grid' | MapLayer;

/** Choosing an online background asks for consent; choosing the grid withdraws it. */
export function BackgroundOptions(): ReactElement {
  const {t} = useTranslation();
  const {adapters, onlineMap, settings} = useServices();
  const confirm = useConfirm();
  const {status} = useStore(onlineMap.store);
  const hasKey = adapters.onlineMap !== null;
  const hasSatellite = adapters.onlineMap?.hasSatellite ?? false;
  const isAllowed = useSettings(
    state => hasKey && state.onlineMap === 'allowed',
  );
  const layer = useSettings(({mapLayer}) => (hasSatellite ? mapLayer : 'map'));

  const selectBackground = async (background: Background): Promise<void> => {
    if (background === 'grid') {
      await settings.update(hasKey ? {onlineMap: 'declined'} : {});
    } else if (
      isAllowed ||
      (await confirm({
        title: t('map.consent.title'),
        message: t('map.consent.message'),
        confirmLabel: t('map.consent.allow'),
        cancelLabel: t('map.consent.decline'),
      }))
    ) {
      await settings.update({onlineMap: 'allowed', mapLayer: background});
    }
  };
  const limitation = t(
    hasKey ? 'map.layers.noSatellite' : 'map.layers.unavailable',
  );

  return (
    <LayerChoice<Background>
      title={t('map.layers.background')}
      options={[
        {value: 'grid', label: t('map.layers.grid')},
        {value: 'map', label: t('map.layers.map'), disabled: !hasKey},
        {
          value: 'satellite',
          label: t('map.layers.satellite'),
          disabled: !hasSatellite,
        },
      ]}
      value={isAllowed ? layer : 'grid'}
      onChange={selectBackground}
      reason={hasSatellite ? null : limitation}>
      {status === 'failed' && (
        <Banner
          tone="warning"
          message={t('map.notices.failed')}
          action={{label: t('common.retry'), onPress: () => onlineMap.retry()}}
        />
      )}
    </LayerChoice>
  );
}
