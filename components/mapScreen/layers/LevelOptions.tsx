import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Settings} from '../../../models/settings';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {useSettings} from '../../generic/hooks/useSettings';
import {LayerChoice} from './LayerChoice';

/** Chooses the water level that the map's depths are below. */
export function LevelOptions({
  todayLevelM,
}: {
  todayLevelM: number | null;
}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {settings} = useServices();
  const depthLevel = useSettings(state => state.depthLevel);
  const isKnown = todayLevelM !== null;
  return (
    <LayerChoice<Settings['depthLevel']>
      title={t('map.layers.level.title')}
      options={[
        {value: 'reference', label: t('map.layers.level.reference')},
        {
          value: 'today',
          label: t('map.layers.level.today'),
          disabled: !isKnown,
        },
      ]}
      value={isKnown ? depthLevel : 'reference'}
      onChange={value => settings.update({depthLevel: value})}
      reason={
        todayLevelM
          ? t('map.layers.level.differs', {
              level: formatter.formatWaterLevel(todayLevelM),
            })
          : t(isKnown ? 'map.layers.level.same' : 'map.layers.level.unknown')
      }
    />
  );
}
