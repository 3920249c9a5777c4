import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {logEvent} from '../../../models/log';
import {useServices} from '../../generic/hooks/useServices';
import {useToast} from '../../generic/overlays/useToast';
import type {MapViewport} from '../../map/view/MapViewport';
import {useStableCallback} from '../../map/view/useStableCallback';
import type {MapStackParams} from '../../navigation';
import {createRouteEditorPanel} from './mapPanel';
import type {MapPanelControls} from './useMapPanel';

type Params = NonNullable<MapStackParams['MapOverview']>;

interface Options {
  viewport: MapViewport;
  controls: MapPanelControls;
  selectScan(scanId: string | null): void;
}

/** Shows the record that another screen asks for, and clears the request so that it can be repeated. */
export function useMapParams({viewport, controls, selectScan}: Options): void {
  const {t} = useTranslation();
  const {currentWater, records, scanSeries} = useServices();
  const showToast = useToast();
  const navigation = useNavigation<NativeStackNavigationProp<MapStackParams>>();
  const {params} = useRoute<RouteProp<MapStackParams, 'MapOverview'>>();

  const showRecord = async ({
    waterId,
    spotId,
    scanId,
    routeId,
    position,
    isEditing,
  }: Params): Promise<void> => {
    if (!(await controls.replacePanel(null))) {
      return;
    }
    const spot = spotId ? await records.spots.get(spotId) : null;
    const scan = scanId ? await records.scans.get(scanId) : null;
    const route = routeId ? await records.routes.get(routeId) : null;
    const track = scan ? (await scanSeries.load(scan)).track : [];
    const point = spot ?? position;
    const positions = point ? [point] : (route?.waypoints ?? track);
    const shownWaterId = waterId ?? (spot ?? scan ?? route)?.waterId;
    if (shownWaterId) {
      await currentWater.switchTo(shownWaterId);
    } else if (positions.length > 0) {
      await currentWater.switchToWaterAt(positions[0]);
    }
    selectScan(scan?.id ?? null);
    if (spot) {
      controls.setPanel({type: 'spot', spotId: spot.id});
    } else if (route) {
      controls.setPanel(
        isEditing
          ? createRouteEditorPanel(route)
          : {type: 'route', routeId: route.id},
      );
    } else if (position) {
      controls.setPanel({type: 'point', position});
    }
    viewport.fitPositions(positions);
  };

  const handleParams = useStableCallback((request: Params) => {
    navigation.replaceParams({});
    showRecord(request).catch(error => {
      logEvent('Failed to show a record on the map', error);
      showToast(t('common.loadFailed'));
    });
  });
  useEffect(() => {
    if (params && Object.values(params).some(Boolean)) {
      handleParams(params);
    }
  }, [params, handleParams]);
}
