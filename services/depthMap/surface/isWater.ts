import type {Point} from '../../../models/geometry';
import {getNextEdge, type Triangulation} from './Triangulation';

/** Diameter of the widest circle without soundings that is painted: passes 50 m apart, with GPS jitter. */
export const MAX_GAP_M = 60;
/** A narrower gap is never taken for an island. */
const MIN_ISLAND_RADIUS_M = 8;
/** A gap whose rim is deeper than this slope allows is never taken for an island. */
const MAX_SHORE_SLOPE = 0.3;
/** Keeps noise between very close soundings from passing for a slope. */
const SLOPE_DAMPING = 0.05;

/** How much the bottom deepens per circumradius outwards from a triangle, by least squares over the edges that lead away from it. */
function estimateDeepeningM(
  {vertices, triangles, halfedges}: Triangulation,
  firstEdge: number,
  centre: Point,
): number {
  let sumOfProducts = 0;
  let sumOfSquares = 0;
  for (let startEdge = firstEdge; startEdge < firstEdge + 3; startEdge++) {
    const vertex = vertices[triangles[startEdge]];
    const outwardX = vertex.x - centre.x;
    const outwardY = vertex.y - centre.y;
    const radiusSquared = outwardX * outwardX + outwardY * outwardY;
    let edge = startEdge;
    do {
      const neighbour = vertices[triangles[getNextEdge(edge)]];
      const dx = neighbour.x - vertex.x;
      const dy = neighbour.y - vertex.y;
      const radii = (dx * outwardX + dy * outwardY) / radiusSquared;
      // Within 60° of straight outwards, and not a corner of the frame.
      if (
        radii > 0 &&
        4 * radii * radii * radiusSquared > dx * dx + dy * dy &&
        neighbour.count > 0
      ) {
        sumOfProducts += radii * (neighbour.depthM - vertex.depthM);
        sumOfSquares += radii * radii;
      }
      edge = getNextEdge(halfedges[edge]);
    } while (edge !== startEdge);
  }
  return sumOfProducts / (sumOfSquares + SLOPE_DAMPING);
}

/**
 * A Delaunay triangle's circumcircle holds no sounding. It is water unless it is
 * too wide, or the bottom around it rises towards it steeply enough to surface.
 */
export function isWater(
  triangulation: Triangulation,
  firstEdge: number,
): boolean {
  const {vertices, triangles} = triangulation;
  const a = vertices[triangles[firstEdge]];
  const b = vertices[triangles[firstEdge + 1]];
  const c = vertices[triangles[firstEdge + 2]];
  const bx = b.x - a.x;
  const by = b.y - a.y;
  const cx = c.x - a.x;
  const cy = c.y - a.y;
  const bSquared = bx * bx + by * by;
  const cSquared = cx * cx + cy * cy;
  const scale = 0.5 / (bx * cy - by * cx);
  const centreX = (cy * bSquared - by * cSquared) * scale;
  const centreY = (bx * cSquared - cx * bSquared) * scale;
  const radiusM = Math.sqrt(centreX * centreX + centreY * centreY);
  if (!(radiusM <= MAX_GAP_M / 2)) {
    return false;
  }
  const rimDepthM = Math.max(a.depthM, b.depthM, c.depthM);
  return (
    radiusM < MIN_ISLAND_RADIUS_M ||
    rimDepthM > MAX_SHORE_SLOPE * radiusM ||
    rimDepthM >
      estimateDeepeningM(triangulation, firstEdge, {
        x: a.x + centreX,
        y: a.y + centreY,
      })
  );
}
