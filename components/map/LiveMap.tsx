import type {ReactElement} from 'react';
import {useStore} from 'zustand';

import {useServices} from '../generic/hooks/useServices';
import {useDepthMap} from '../queries/useDepthMap';
import {useActiveAreas} from '../queries/useMapAreas';
import {useRecord} from '../queries/useRecord';
import {useSpots} from '../queries/useSpots';
import {useAddSpot} from './content/useAddSpot';
import {useAreaDraftShapes} from './content/useAreaDraftShapes';
import {useDepthOverlay} from './content/useDepthOverlay';
import {useLiveContent} from './content/useLiveContent';
import {useWaterBounds} from './content/useWaterBounds';
import {ButtonColumn, FollowButton, ZoomButtons} from './view/CameraButtons';
import {MapPlaceholder} from './view/MapPlaceholder';
import {MapView} from './view/MapView';
import {useMapViewport} from './view/useMapViewport';

/** The current water, following the boat. It fills its parent. */
export function LiveMap(): ReactElement {
  const {currentWater} = useServices();
  const waterId = useStore(currentWater.store, state => state.waterId);
  const water = useRecord('waters', waterId);
  const depthMap = useDepthMap(waterId);
  const areas = useActiveAreas(waterId);
  const {spots, isPending} = useSpots();
  const {baitMarkers, boat, homePosition, missionShapes} = useLiveContent();
  const areaDraft = useAreaDraftShapes({isTraceOnly: true});
  const {map} = depthMap;
  const viewport = useMapViewport({
    initialFocus: 'boat',
    contentBounds: useWaterBounds({water, map, areas, spots, homePosition}),
    boatPosition: boat?.marker.position,
  });
  return (
    <MapView
      viewport={viewport}
      overlay={useDepthOverlay(map)}
      areas={areas}
      spots={spots}
      baitMarkers={baitMarkers}
      boat={boat}
      homePosition={homePosition}
      shapeLayers={{areaDraft, route: missionShapes}}
      onLongPress={useAddSpot(depthMap)}
      placeholder={<MapPlaceholder isLoading={isPending} />}>
      <ButtonColumn>
        <FollowButton viewport={viewport} />
        <ZoomButtons viewport={viewport} />
      </ButtonColumn>
    </MapView>
  );
}
