import {useMemo} from 'react';

import {getDistanceM} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import {WATER_RADIUS_M} from '../../../models/water';
import {createApproachLines} from '../content/shapes';
import type {BoatContent} from '../content/useLiveContent';
import {useMapColors} from '../useMapColors';

/** Adds the leg from the boat to `target`, so that the angler sees what it crosses before starting. */
export function useBoatApproach(
  boat: BoatContent | null,
  target: Position | null,
): BoatContent | null {
  const colors = useMapColors();
  return useMemo(() => {
    if (
      !boat ||
      !target ||
      getDistanceM(boat.marker.position, target) > WATER_RADIUS_M
    ) {
      return boat;
    }
    const approach = createApproachLines(boat.marker.position, target, colors);
    return {
      ...boat,
      trail: {...boat.trail, lines: [...boat.trail.lines, ...approach]},
    };
  }, [boat, target, colors]);
}
