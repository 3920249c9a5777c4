import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {MapShapes} from '../../../adapters/map';
import {getBoatControls} from '../../../models/boatControls';
import type {LaunchSite} from '../../../models/launchSite';
import type {Route} from '../../../models/route';
import type {Spot} from '../../../models/spot';
import {getHoppersLabel} from '../../autopilot/hopperText';
import {useServices} from '../../generic/hooks/useServices';
import {
  createCursorMarker,
  createPointMarkers,
} from '../../map/content/createPointMarkers';
import type {MapMarker} from '../../map/content/mapMarker';
import {createRouteShapes, createSurveyShapes} from '../../map/content/shapes';
import {useMapColors} from '../../map/useMapColors';
import {useRecord} from '../../queries/useRecord';
import {getDraft, type MapPanel} from './mapPanel';
import {useAutopilotBoat} from './useAutopilotBoat';
import type {MapPanelControls} from './useMapPanel';

export interface PanelContent {
  /** Null also when the record that the panel shows has been deleted. */
  panel: MapPanel | null;
  markers: MapMarker[];
  /** A route's waypoints, joined by straight lines. */
  routeShapes?: MapShapes;
  surveyShapes?: MapShapes;
  route: Route | null;
  spot: Spot | null;
  launchSite: LaunchSite | null;
}

/** What the open panel adds to the map. */
export function usePanelContent(
  {panel, editDraft, selectPosition}: MapPanelControls,
  spots: readonly Spot[],
): PanelContent {
  const {t} = useTranslation();
  const colors = useMapColors();
  const {hopperCount} = getBoatControls(useAutopilotBoat()?.device);
  const route = useRecord(
    'routes',
    panel?.type === 'route' ? panel.routeId : null,
  );

  const request = panel?.type === 'trip' ? panel.request : null;
  const tripSpotId = request?.kind === 'sendBoat' ? request.spotId : null;
  const isSpotPanel = panel?.type === 'spot' || panel?.type === 'moveSpot';
  const spotId = isSpotPanel ? panel.spotId : tripSpotId;
  const spot = spots.find(({id}) => id === spotId) ?? null;
  const launchSiteId = panel?.type === 'launchSite' ? panel.launchSiteId : null;
  const launchSite = useStore(
    useServices().launchSites.store,
    ({sites}) => sites.find(({id}) => id === launchSiteId) ?? null,
  );
  const isRecordMissing =
    (panel?.type === 'launchSite' && launchSite === null) ||
    (panel?.type === 'route' && route === null) ||
    (isSpotPanel && spot === null);

  return useMemo(() => {
    const content = {
      panel,
      markers: [],
      spot,
      launchSite,
      route,
    };
    if (isRecordMissing) {
      return {...content, panel: null};
    }
    if (request?.kind === 'survey') {
      const surveyShapes = createSurveyShapes(request.corners, colors);
      return {...content, surveyShapes};
    }
    if (panel?.type === 'point') {
      const marker = createCursorMarker(panel.position, t('map.markers.point'));
      return {...content, markers: [marker]};
    }
    if (panel?.type === 'moveSpot') {
      const marker: MapMarker = {
        id: 'movedSpot',
        kind: 'selectedSpot',
        position: panel.position,
        accessibilityLabel: t('casting.move.action'),
        onDrag: selectPosition,
      };
      return {...content, markers: [marker]};
    }
    const draft = getDraft(panel);
    const points = draft?.points ?? route?.waypoints;
    if (!points) {
      return content;
    }
    const pointName = panel?.type === 'survey' ? 'corner' : 'waypoint';
    const toggleSelection = (index: number): void =>
      editDraft({
        type: 'select',
        index: index === draft?.selectedIndex ? null : index,
      });
    const markers = createPointMarkers(points, {
      getLabel: number => t(`map.markers.${pointName}`, {number}),
      selectedIndex: draft?.selectedIndex,
      onPress: draft ? toggleSelection : undefined,
    }).map((marker, index) => {
      const {hopperIndexes} = points[index];
      return hopperIndexes.length > 0
        ? {...marker, caption: getHoppersLabel(t, hopperIndexes, hopperCount)}
        : marker;
    });
    return panel?.type === 'survey'
      ? {...content, markers, surveyShapes: createSurveyShapes(points, colors)}
      : {...content, markers, routeShapes: createRouteShapes(points, colors)};
  }, [
    panel,
    spot,
    launchSite,
    route,
    isRecordMissing,
    request,
    hopperCount,
    editDraft,
    selectPosition,
    colors,
    t,
  ]);
}
