import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {Position} from '../../../models/position';
import {useServices} from '../../generic/hooks/useServices';
import {getAreaName} from '../../map/content/areaText';
import type {MapViewport} from '../../map/view/MapViewport';
import type {MapStackParams} from '../../navigation';
import {MapChip} from '../overview/MapChip';
import {NewWaterSheet} from '../../map/NewWaterSheet';

function useOpenAreas(): (waterId: string) => void {
  const navigation = useNavigation<NativeStackNavigationProp<MapStackParams>>();
  return waterId => navigation.navigate('MapAreas', {waterId});
}

/** Opens the current water's areas; without one, it first asks for its name. */
export function AreasChip({viewport}: {viewport: MapViewport}): ReactElement {
  const {t} = useTranslation();
  const {currentWater} = useServices();
  const openAreas = useOpenAreas();
  const [newWaterPosition, setNewWaterPosition] = useState<Position | null>(
    null,
  );
  const openCurrentWater = (): boolean => {
    const {waterId} = currentWater.store.getState();
    if (waterId !== null) {
      openAreas(waterId);
    }
    return waterId !== null;
  };
  return (
    <>
      <MapChip
        isStacked
        icon="vector-polygon"
        label={t('areas.tool')}
        onPress={() =>
          openCurrentWater() || setNewWaterPosition(viewport.getCentre())
        }
      />
      {newWaterPosition && (
        <NewWaterSheet
          position={newWaterPosition}
          onClose={() => {
            setNewWaterPosition(null);
            openCurrentWater();
          }}
        />
      )}
    </>
  );
}

/** Leads back to an area that the boat does not heed yet. */
export function UnsavedAreaChip(): ReactElement | null {
  const {t} = useTranslation();
  const openAreas = useOpenAreas();
  const {draft, trace} = useStore(useServices().areaEditor.store);
  return draft && (draft.isChanged || trace) ? (
    <MapChip
      icon="pencil-outline"
      label={t('areas.unsaved', {name: getAreaName(t, draft)})}
      trailingIcon="chevron-right"
      onPress={() => openAreas(draft.waterId)}
    />
  ) : null;
}
