import {min} from 'd3-array';

import {createProjection, findNearestOnSegment} from '../../models/geometry';
import {containsPosition, type MapArea} from '../../models/mapArea';
import {getEdges} from '../../models/polygon';
import type {Position} from '../../models/position';
import type {CoreServices} from '../core';

/** A boat farther outside all of a water's shorelines is on another water, not on its bank. */
const MAX_BANK_DISTANCE_M = 50;

export interface ChartAreas {
  /** Whose depth map applies. */
  waterId: string | null;
  areas: MapArea[];
  /** True when the water has shorelines that were left out, which a boat that comes nearer needs. */
  hasDistantShoreline: boolean;
}

function isNearShoreline(shoreline: MapArea, position: Position): boolean {
  const {project} = createProjection(position);
  const distanceM = min(getEdges(shoreline.corners.map(project)), edge => {
    const {x, y} = findNearestOnSegment(project(position), ...edge);
    return Math.hypot(x, y);
  });
  return (
    (distanceM ?? Infinity) <= MAX_BANK_DISTANCE_M ||
    containsPosition(shoreline, position)
  );
}

/** The areas that limit a boat at `position`, even while the angler has picked another water to look at. */
export async function findChartAreas(
  {currentWater, records}: Pick<CoreServices, 'currentWater' | 'records'>,
  position: Position,
): Promise<ChartAreas> {
  const currentId = await currentWater.findWaterId(position);
  const enclosingIds = await records.mapAreas.findEnclosingWaterIds(position);
  const nearbyIds = await records.waters.findNearbyIds(position);
  const candidateIds = enclosingIds.length > 0 ? enclosingIds : nearbyIds;
  const waterId =
    candidateIds.find(id => id === currentId) ?? candidateIds[0] ?? currentId;

  const waterIds = new Set([waterId, currentId, ...enclosingIds, ...nearbyIds]);
  const areas: MapArea[] = [];
  for (const id of waterIds) {
    areas.push(...(id === null ? [] : await records.mapAreas.listActive(id)));
  }
  const shorelines = areas.filter(
    area => area.kind === 'shoreline' && area.waterId === waterId,
  );
  const isOnWater = shorelines.some(area => isNearShoreline(area, position));
  return {
    waterId,
    areas: [
      ...(isOnWater ? shorelines : []),
      ...areas.filter(area => area.kind !== 'shoreline'),
    ],
    hasDistantShoreline: shorelines.length > 0 && !isOnWater,
  };
}
