import {useMemo} from 'react';

import type {DepthMap} from '../../../models/depthMap';
import {getBounds, getDistanceM} from '../../../models/geometry';
import type {AreaOutline} from '../../../models/mapArea';
import {toPosition, type Bounds, type Position} from '../../../models/position';
import type {Spot} from '../../../models/spot';
import {WATER_RADIUS_M, type Water} from '../../../models/water';
import {getCorners} from './getCorners';

interface WaterContent {
  water: Water | null;
  map: DepthMap | null;
  areas: readonly AreaOutline[];
  spots: readonly Spot[];
  homePosition?: Position | null;
}

/** Encloses a water's depth map, areas and spots, or else its own position, and Home when that is on this water. */
export function useWaterBounds({
  water,
  map,
  areas,
  spots,
  homePosition,
}: WaterContent): Bounds | null {
  const mapBounds = map?.bounds;
  return useMemo(() => {
    const waterPosition = water && toPosition(water);
    const positions = [
      ...getCorners(mapBounds),
      ...getCorners(getBounds(areas.flatMap(area => area.corners))),
      ...spots.filter(spot => spot.waterId === (water?.id ?? null)),
    ];
    if (positions.length === 0 && waterPosition) {
      positions.push(waterPosition);
    }
    if (!homePosition) {
      return getBounds(positions);
    }
    const isNearHome = (position: Position): boolean =>
      getDistanceM(position, homePosition) <= WATER_RADIUS_M;
    // Unassigned spots can lie anywhere, so only those on this swim count.
    if (water === null) {
      return getBounds([homePosition, ...positions.filter(isNearHome)]);
    }
    const isHomeOnWater = positions.length === 0 || positions.some(isNearHome);
    return getBounds(isHomeOnWater ? [homePosition, ...positions] : positions);
  }, [water, mapBounds, areas, spots, homePosition]);
}
