import type {TFunction} from 'i18next';

import type {Position} from '../../../models/position';
import type {MissionPlan, MissionRequest} from '../../../models/missionPlan';
import {createCursorMarker} from '../../map/content/createPointMarkers';
import type {MapMarker} from '../../map/content/mapMarker';

/** The handle for a new approach point lies this far along the last leg. */
const HANDLE_FRACTION = 0.6;

interface Options {
  request: MissionRequest | null;
  plan: MissionPlan | null;
  onApproachDrag(position: Position): void;
}

function findHandlePosition(plan: MissionPlan | null): Position | null {
  if (plan?.status !== 'ok') {
    return null;
  }
  const {waypoints, turnIndex = waypoints.length - 1} = plan.mission;
  const [from, to] = waypoints.slice(turnIndex - 1);
  return {
    lat: from.lat + (to.lat - from.lat) * HANDLE_FRACTION,
    lon: from.lon + (to.lon - from.lon) * HANDLE_FRACTION,
  };
}

/** A trip's unsaved target, its approach point, and the position that it was refused for. */
export function createTripMarkers(
  t: TFunction,
  {request, plan, onApproachDrag}: Options,
): MapMarker[] {
  const markers: MapMarker[] = [];
  if (request?.kind === 'sendBoat') {
    const {approachPosition, spotId, target} = request;
    const position = approachPosition ?? findHandlePosition(plan);
    const label = t('autopilot.approach.title');
    if (spotId === null) {
      markers.push(createCursorMarker(target, t('map.markers.point')));
    }
    if (position) {
      markers.push({
        id: 'approach',
        kind: approachPosition ? 'approach' : 'approachHandle',
        position,
        accessibilityLabel: label,
        caption: approachPosition ? label : undefined,
        onDrag: onApproachDrag,
      });
    }
  }
  if (plan?.status === 'refused' && plan.position) {
    markers.push({
      id: 'refusal',
      kind: 'problem',
      position: plan.position,
      badge: '!',
      accessibilityLabel: t('autopilot.preview.refusalMarker'),
    });
  }
  return markers;
}
