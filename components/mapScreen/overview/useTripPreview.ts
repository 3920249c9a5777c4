import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {MapShapes} from '../../../adapters/map';
import type {Position} from '../../../models/position';
import {isRouteValid} from '../../../models/route';
import {
  listPlanPositions,
  type MissionRequest,
} from '../../../models/missionPlan';
import {useTripStore} from '../../autopilot/tripStore';
import {type TripPlanState, useTripPlan} from '../../autopilot/useTripPlan';
import {useSaveChange} from '../../generic/hooks/useSaveChange';
import {useServices} from '../../generic/hooks/useServices';
import type {MapMarker} from '../../map/content/mapMarker';
import {createTripShapes} from '../../map/content/tripShapes';
import {useMapColors} from '../../map/useMapColors';
import type {MapViewport} from '../../map/view/MapViewport';
import {useStableCallback} from '../../map/view/useStableCallback';
import {createTripMarkers} from './createTripMarkers';
import type {MapPanelControls} from './useMapPanel';
import type {PanelContent} from './usePanelContent';

const MIN_SURVEY_CORNER_COUNT = 3;

export interface TripPreview extends TripPlanState {
  request: MissionRequest | null;
  /** Undefined without a path. */
  shapes: MapShapes | undefined;
  markers: MapMarker[];
  areOptionsOpen: boolean;
  setAreOptionsOpen(isOpen: boolean): void;
  /** True while a tap on the map sets the approach point. */
  isPlacingApproach: boolean;
  /** Null removes it. A saved spot remembers it. */
  setApproach(position: Position | null): void;
}

function usePanelRequest({panel, route}: PanelContent): MissionRequest | null {
  const corners = panel?.type === 'survey' ? panel.draft.points : null;
  const spacingM = panel?.type === 'survey' ? panel.spacingM : 0;
  const {waterId} = useStore(useServices().currentWater.store);
  const derivedRequest = useMemo((): MissionRequest | null => {
    if (corners && corners.length >= MIN_SURVEY_CORNER_COUNT) {
      return {kind: 'survey', waterId, corners, spacingM, speedMps: null};
    }
    return route && isRouteValid(route) ? {...route, kind: 'route'} : null;
  }, [waterId, corners, spacingM, route]);
  return panel?.type === 'trip' ? panel.request : derivedRequest;
}

/** Opens the panel for a trip that a button anywhere in the app has requested. */
function usePendingRequest(
  {replacePanel}: MapPanelControls,
  viewport: MapViewport,
): void {
  const tripStore = useTripStore();
  const pendingRequest = useStore(tripStore, state => state.pendingRequest);
  const openRequest = useStableCallback(async (request: MissionRequest) => {
    tripStore.setState({pendingRequest: null});
    if (await replacePanel({type: 'trip', request})) {
      viewport.fitPositions('target' in request ? [request.target] : []);
    }
  });
  useEffect(() => {
    if (pendingRequest) {
      openRequest(pendingRequest);
    }
  }, [pendingRequest, openRequest]);
}

/** Plans the trip of the open panel, draws it, and keeps it in view until the user moves the map. */
export function useTripPreview(
  controls: MapPanelControls,
  panelContent: PanelContent,
  viewport: MapViewport,
): TripPreview {
  const {t} = useTranslation();
  const colors = useMapColors();
  const saveChange = useSaveChange();
  const {records} = useServices();
  const request = usePanelRequest(panelContent);
  // Planning for a hidden map would take the thread from the joystick.
  const {plan, isPlanning} = useTripPlan(useIsFocused() ? request : null);
  usePendingRequest(controls, viewport);

  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const panelType = panelContent.panel?.type;
  const hasCard = panelType === 'trip' || panelType === 'route';
  if (areOptionsOpen && !hasCard) {
    setAreOptionsOpen(false);
  }

  useEffect(() => {
    if (plan && hasCard && viewport.store.getState().focus.type !== 'none') {
      viewport.fitPositions(listPlanPositions(plan));
    }
  }, [plan, hasCard, viewport]);

  const setApproach = useStableCallback((approachPosition: Position | null) => {
    if (request?.kind !== 'sendBoat') {
      return;
    }
    controls.setPanel({type: 'trip', request: {...request, approachPosition}});
    viewport.fitPositions(plan ? listPlanPositions(plan) : [request.target]);
    const {spotId} = request;
    if (spotId !== null) {
      saveChange(() => records.spots.update(spotId, {approachPosition}));
    }
  });

  return {
    request,
    plan,
    isPlanning,
    shapes: useMemo(
      () =>
        plan?.status === 'ok' ? createTripShapes(plan, colors) : undefined,
      [plan, colors],
    ),
    markers: useMemo(
      () => createTripMarkers(t, {request, plan, onApproachDrag: setApproach}),
      [t, request, plan, setApproach],
    ),
    areOptionsOpen,
    setAreOptionsOpen,
    isPlacingApproach: areOptionsOpen && request?.kind === 'sendBoat',
    setApproach,
  };
}
