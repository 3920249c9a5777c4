// The passes beside a peninsula may be too far out to sense it. The ones that ran into its tip show where it lies.
import {min} from 'd3-array';

import {MAX_BANK_SLOPE} from '../../../models/depthMap';
import type {Point} from '../../../models/geometry';
import {clamp} from '../../../models/math';
import {getSeparationM} from '../filters/Sample';
import type {Land} from '../surface/findLand';
import type {Vertex} from '../surface/mergeCells';
import {getCircumcircle} from '../surface/triangulate';
import type {Peak} from './findPeaks';

/** From the end of the pass. Less than a tile, so that a ray depends on the neighbouring tiles only. */
export const MAX_RAY_LENGTH_M = 110;
/** A bank that would surface farther ahead may level out before. */
const MAX_SHORE_DISTANCE_M = 12;
/** A ray ends where a sounding is this close to it. */
export const RAY_CLEARANCE_M = 6;

/** Where a pass would have gone on, had it not ended on a rising bank: from the shore to the next sounding. */
export interface LandRay {
  from: Point;
  to: Point;
}

/** `listAlong` gives the vertices within `RAY_CLEARANCE_M` of a ray, and may give more. */
export function castLandRay(
  {vertex, direction, behind, ahead}: Peak,
  listAlong: (ray: LandRay) => Vertex[],
): LandRay | null {
  const slope =
    (behind.middle.depthM - vertex.depthM) /
    getSeparationM(behind.middle, vertex);
  const shoreM = Math.max(RAY_CLEARANCE_M, vertex.depthM / slope);
  if (ahead || shoreM > MAX_SHORE_DISTANCE_M) {
    return null;
  }
  const getPointAhead = (distanceM: number): Point => ({
    x: vertex.x + distanceM * direction.x,
    y: vertex.y + distanceM * direction.y,
  });
  const from = getPointAhead(shoreM);
  const soundingM = min(
    listAlong({from, to: getPointAhead(MAX_RAY_LENGTH_M)}),
    ({x, y}) => {
      const alongM =
        (x - vertex.x) * direction.x + (y - vertex.y) * direction.y;
      const lateralM =
        (x - vertex.x) * direction.y - (y - vertex.y) * direction.x;
      return alongM > shoreM && Math.abs(lateralM) < RAY_CLEARANCE_M
        ? alongM
        : null;
    },
  );
  const endM = Math.min(MAX_RAY_LENGTH_M, (soundingM ?? Infinity) - shoreM);
  return endM > shoreM ? {from, to: getPointAhead(endM)} : null;
}

function getDistanceToRayM({from, to}: LandRay, {x, y}: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const fraction = clamp(
    ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy),
    0,
    1,
  );
  return Math.hypot(from.x + fraction * dx - x, from.y + fraction * dy - y);
}

/** The circumcircles that a ray runs through. `triangles` has three vertices for each. */
export function findLandOnRays(triangles: Vertex[], rays: LandRay[]): Land[] {
  const land: Land[] = [];
  for (let index = 0; rays.length > 0 && index < triangles.length; index += 3) {
    const [a, b, c] = triangles.slice(index, index + 3);
    const circle = getCircumcircle(a, b, c);
    if (
      rays.some(
        ray =>
          getDistanceToRayM(ray, circle) < circle.radiusM - RAY_CLEARANCE_M,
      )
    ) {
      const depthM = Math.min(a.depthM, b.depthM, c.depthM);
      land.push({...circle, marginM: depthM / MAX_BANK_SLOPE});
    }
  }
  return land;
}
