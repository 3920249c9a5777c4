import {min} from 'd3-array';

import type {Point} from '../../../models/geometry';
import type {Vertex} from '../surface/mergeCells';
import {MAX_MEASURED_GAP_M} from '../surface/triangulate';
import type {Crest} from './Crest';
import {getLateralM, MIN_PASS_SPACING_M} from './linkCrests';

/** Passes that are closer leave no room for an unseen bar. */
const MIN_FLANK_SPACING_M = 8;
/** In pass spacings: how far a bar that is crossed at 30° moves along the passes before the middle. */
const HALF_LENGTH_RATIO = 0.87;

/** The line midway between a crest's pass and the next one, which a bar through the crest would cross. */
export interface Flank {
  crest: Crest;
  from: Point;
  to: Point;
  spacingM: number;
}

/** One for each side that has a neighbouring pass. `nearby` covers `MAX_MEASURED_GAP_M` around the crest. */
export function listFlanks(crest: Crest, nearby: Vertex[]): Flank[] {
  const {x, y, direction} = crest;
  return [-1, 1].flatMap(side => {
    const spacingM =
      min(nearby, vertex => {
        const lateralM = side * getLateralM(crest, vertex);
        return lateralM >= MIN_PASS_SPACING_M ? lateralM : null;
      }) ?? Infinity;
    if (spacingM < MIN_FLANK_SPACING_M || spacingM > MAX_MEASURED_GAP_M) {
      return [];
    }
    const [from, to] = [-HALF_LENGTH_RATIO, HALF_LENGTH_RATIO].map(along => ({
      x: x + spacingM * (along * direction.x - (side / 2) * direction.y),
      y: y + spacingM * (along * direction.y + (side / 2) * direction.x),
    }));
    return {crest, from, to, spacingM};
  });
}
