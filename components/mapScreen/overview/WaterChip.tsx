import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {Position} from '../../../models/position';
import {useServices} from '../../generic/hooks/useServices';
import type {MapViewport} from '../../map/view/MapViewport';
import {useWaters} from '../../queries/useWaters';
import {WaterPicker} from '../../records/WaterPicker';
import {MapChip} from './MapChip';
import {NewWaterSheet} from '../../map/NewWaterSheet';

interface WaterChipProps {
  viewport: MapViewport;
  onSwitch(): void;
}

/** Names the current water and switches it; without one, it offers to name the water in view. */
export function WaterChip({viewport, onSwitch}: WaterChipProps): ReactElement {
  const {t} = useTranslation();
  const {currentWater} = useServices();
  const {waterId} = useStore(currentWater.store);
  const waters = useWaters();
  const water = waters.find(({id}) => id === waterId);
  const hasView = useStore(viewport.store, state => state.camera !== null);
  const [sheet, setSheet] = useState<{
    type: 'choose' | 'name';
    position: Position | null;
  } | null>(null);
  const openSheet = (type: 'choose' | 'name'): void =>
    setSheet({type, position: viewport.getCentre()});
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      {waterId === null && hasView && (
        <MapChip
          icon="plus"
          label={t('map.water.create')}
          onPress={() => openSheet('name')}
        />
      )}
      {waters.length > 0 && (
        <MapChip
          icon="waves"
          label={water?.name ?? t('map.water.choose')}
          trailingIcon="chevron-down"
          accessibilityLabel={
            water && t('map.water.switch', {name: water.name})
          }
          onPress={() => openSheet('choose')}
        />
      )}
      {sheet?.type === 'choose' && (
        <WaterPicker
          waterId={waterId}
          position={sheet.position}
          onChange={id => {
            void currentWater.select(id);
            onSwitch();
          }}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'name' && sheet.position && (
        <NewWaterSheet position={sheet.position} onClose={closeSheet} />
      )}
    </>
  );
}
