import {greatest, min} from 'd3-array';
import type {TFunction} from 'i18next';

import {getSegmentPosition} from '../../../models/crossSection';
import {
  createProjection,
  findNearestOnSegment,
  getPointDistanceM,
} from '../../../models/geometry';
import type {Stretch} from '../../../models/plan';
import type {Position} from '../../../models/position';
import type {MissionPlan, MissionRequest} from '../../../models/missionPlan';
import {createCursorMarker} from '../../map/content/createPointMarkers';
import type {MapMarker} from '../../map/content/mapMarker';

/** How far along the last leg the handle for a new approach point may lie, in order of preference. */
const HANDLE_FRACTIONS = [0.6, 0.45, 0.75, 0.3];
/** As a fraction of the way out. This far from a stretch, the handle does not cover it on a small phone. */
const HANDLE_CLEARANCE_FRACTION = 0.15;

interface Options {
  request: MissionRequest | null;
  plan: MissionPlan | null;
  onApproachDrag(position: Position): void;
}

function getStretchDistanceM(position: Position, {positions}: Stretch): number {
  const origin = {x: 0, y: 0};
  const points = positions.map(createProjection(position).project);
  const distancesM = points
    .slice(1)
    .map((to, index) =>
      getPointDistanceM(
        origin,
        findNearestOnSegment(origin, points[index], to),
      ),
    );
  return min(distancesM) ?? Infinity;
}

function findHandlePosition(plan: MissionPlan | null): Position | null {
  if (plan?.status !== 'ok') {
    return null;
  }
  const {waypoints, turnIndex = waypoints.length - 1} = plan.mission;
  const [from, to] = waypoints.slice(turnIndex - 1);
  const clearanceM = HANDLE_CLEARANCE_FRACTION * plan.outboundLengthM;
  const candidates = HANDLE_FRACTIONS.map(fraction =>
    getSegmentPosition({start: from, end: to}, fraction),
  );
  return (
    greatest(candidates, (position: Position) =>
      // Rounded, so that candidates on a stretch tie.
      Math.round(
        Math.min(
          clearanceM,
          ...plan.stretches.map(stretch =>
            getStretchDistanceM(position, stretch),
          ),
        ),
      ),
    ) ?? null
  );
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
