import {useMemo} from 'react';

import type {MapShapes} from '../../../adapters/map';
import {getDistanceM} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import {WATER_RADIUS_M} from '../../../models/water';
import {createApproachShapes} from '../../map/content/shapes';
import {useMapColors} from '../../map/useMapColors';

/** The leg from the boat to `target`, so that the angler sees what it crosses before starting. */
export function useBoatApproach(
  boatPosition: Position | undefined,
  target: Position | null,
): MapShapes | undefined {
  const colors = useMapColors();
  return useMemo(
    () =>
      boatPosition &&
      target &&
      getDistanceM(boatPosition, target) <= WATER_RADIUS_M
        ? createApproachShapes(boatPosition, target, colors)
        : undefined,
    [boatPosition, target, colors],
  );
}
