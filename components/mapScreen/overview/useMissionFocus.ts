import {useEffect} from 'react';
import {useStore} from 'zustand';

import {isOnMission} from '../../../models/missionState';
import {useServices} from '../../generic/hooks/useServices';
import type {MapViewport} from '../../map/view/MapViewport';
import {useStableCallback} from '../../map/view/useStableCallback';
import type {MapPanel} from './mapPanel';
import type {MapPanelControls} from './useMapPanel';

/** The cards that offer a trip and hold no unsaved input. */
const CARD_TYPES: MapPanel['type'][] = ['home', 'spot', 'point'];
/** These close themselves once the boat has accepted the mission. */
const PREVIEW_TYPES: MapPanel['type'][] = ['trip', 'route'];

/** When a mission starts, closes the card and fits the path. An open tool and a followed boat keep the camera. */
export function useMissionFocus(
  {panel, setPanel}: MapPanelControls,
  viewport: MapViewport,
): void {
  const mission = useStore(
    useServices().autopilot.store,
    ({states}) => states.findLast(isOnMission)?.mission,
  );
  const showMission = useStableCallback(() => {
    if (panel && CARD_TYPES.includes(panel.type)) {
      setPanel(null);
    } else if (panel && !PREVIEW_TYPES.includes(panel.type)) {
      return;
    }
    const {focus, boatPosition} = viewport.store.getState();
    if (mission?.waypoints.length && boatPosition && focus.type !== 'boat') {
      viewport.fitPositions([boatPosition, ...mission.waypoints]);
    }
  });
  // The kind stays the same between the parts of a long survey.
  const missionKind = mission?.kind;
  useEffect(() => {
    if (missionKind) {
      showMission();
    }
  }, [missionKind, showMission]);
}
