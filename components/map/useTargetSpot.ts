import {useCallback, useMemo, useState} from 'react';

import type {MapShapes} from '../../adapters/map';
import {getDistanceM} from '../../models/geometry';
import type {Spot} from '../../models/spot';
import {createCasedLine} from './content/shapes';
import type {BoatContent} from './content/useLiveContent';
import {useMapColors} from './useMapColors';

interface TargetSpot {
  spot: Spot | null;
  /** Null while the boat's position is unknown or stale. */
  distanceM: number | null;
  /** The straight line from the boat, which no planner has checked. */
  shapes: MapShapes;
  toggleSpot(spot: Spot): void;
}

/** The spot that the angler steers for. */
export function useTargetSpot(
  spots: readonly Spot[],
  boat: BoatContent | null,
): TargetSpot {
  const colors = useMapColors();
  const [spotId, setSpotId] = useState<string | null>(null);
  const spot = useMemo(
    () => spots.find(({id}) => id === spotId) ?? null,
    [spots, spotId],
  );
  const boatPosition = boat && !boat.isStale ? boat.marker.position : null;
  const shapes = useMemo(() => {
    const points = spot && boatPosition ? [spot, boatPosition] : [];
    const style = {color: colors.selection, widthDp: 2, dashDp: 6};
    return {
      polygons: [],
      lines: createCasedLine('target', points, style, colors),
    };
  }, [spot, boatPosition, colors]);
  return {
    spot,
    distanceM: spot && boatPosition && getDistanceM(boatPosition, spot),
    shapes,
    toggleSpot: useCallback(
      ({id}: Spot) => setSpotId(current => (current === id ? null : id)),
      [],
    ),
  };
}
