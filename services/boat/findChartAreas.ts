import {isNearArea, type MapArea} from '../../models/mapArea';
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
  const isOnWater = shorelines.some(area =>
    isNearArea(area, position, MAX_BANK_DISTANCE_M),
  );
  return {
    waterId,
    areas: [
      ...(isOnWater ? shorelines : []),
      ...areas.filter(area => area.kind !== 'shoreline'),
    ],
    hasDistantShoreline: shorelines.length > 0 && !isOnWater,
  };
}
