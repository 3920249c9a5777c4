// A Delaunay triangle's circumcircle holds no sounding. It is land when the bottom around it rises towards it.
import type {Point} from '../../../models/geometry';
import type {Vertex} from './mergeCells';
import {getNextEdge, type Triangulation} from './Triangulation';

/** Natural banks are no steeper, so land is at least depth / slope away from a sounding. */
const MAX_BANK_SLOPE = 0.5;
/** Vertices this close are neighbours on a track. */
const MAX_TRACK_EDGE_M = 8;
/** The mean direction to them is 1 long at a track's end, 0.7 at a right angle, and 0 where it runs straight on. */
const MIN_END_DIRECTION_LENGTH = 0.6;
/** At a track's end, no vertex nearby lies farther ahead. */
const MAX_AHEAD_M = 1.5;
/** Over a shorter distance, GPS noise distorts a slope. */
const MIN_SLOPE_DISTANCE_M = 1;
const MIN_BANK_SLOPE = 0.1;
/** A smaller rise between two soundings may be noise. */
const DEPTH_NOISE_M = 0.08;
/** A bank must face the gap to within 65°. */
const MIN_BANK_ALIGNMENT = 0.42;
const MIN_BANK_RADIUS_M = 5;
/** Land behind a bank is assumed to reach at most this far from its sounding. */
const MAX_LAND_RADIUS_M = 20;

const MIN_SHOAL_RADIUS_M = 8;
/** A gap whose rim is deeper than this slope allows is not taken for land by its rim alone. */
const MAX_SHOAL_SLOPE = 0.3;
/** Keeps noise between very close soundings from passing for a slope. */
const SLOPE_DAMPING = 0.05;
const MIN_PASS_SPACING_M = 2.5;
/** In radii. Farther passes leave gaps as wide as this one, so it is no exception. */
const MAX_PASS_SPACING = 1.6;
/** An exceptional gap of this radius was avoided for a reason. */
const MIN_AVOIDED_RADIUS_M = 14;
/** Such a gap is land when its rim is shallower than the water around it by this ratio. */
const MIN_AVOIDED_RISE_RATIO = 0.3;

export interface Circle extends Point {
  radiusM: number;
}

export interface Land extends Circle {
  /** The water that is certain between the circle's rim and the shore. */
  marginM: number;
}

/** Where a track ends or turns: the unit direction in which it would go on, and the bottom's rise in it. */
interface Bank extends Point {
  slope: number;
}

/** By vertex index; undefined until a vertex is examined. */
export type BankCache = (Bank | null | undefined)[];

/** The bank at the vertex where `startEdge` starts. */
function findBank(
  {vertices, triangles, halfedges}: Triangulation,
  startEdge: number,
): Bank | null {
  const {x, y, depthM} = vertices[triangles[startEdge]];
  let directionX = 0;
  let directionY = 0;
  let neighbourCount = 0;
  let slope = 0;
  let edge = startEdge;
  do {
    const neighbour = vertices[triangles[getNextEdge(edge)]];
    const dx = x - neighbour.x;
    const dy = y - neighbour.y;
    const lengthSquared = dx * dx + dy * dy;
    if (lengthSquared <= MAX_TRACK_EDGE_M * MAX_TRACK_EDGE_M) {
      const lengthM = Math.sqrt(lengthSquared);
      const riseM = neighbour.depthM - depthM - DEPTH_NOISE_M;
      directionX += dx / lengthM;
      directionY += dy / lengthM;
      neighbourCount++;
      if (riseM > 0) {
        slope = Math.max(
          slope,
          riseM / Math.max(lengthM, MIN_SLOPE_DISTANCE_M),
        );
      }
    }
    edge = getNextEdge(halfedges[edge]);
  } while (edge !== startEdge);
  const length =
    slope < MIN_BANK_SLOPE ? 0 : Math.hypot(directionX, directionY);
  if (length <= MIN_END_DIRECTION_LENGTH * neighbourCount) {
    return null;
  }
  const bank = {x: directionX / length, y: directionY / length, slope};
  // GPS noise can hide the rest of a track from a vertex's own neighbours.
  const isEnd = vertices.every(
    other =>
      (other.x - x) ** 2 + (other.y - y) ** 2 > MAX_TRACK_EDGE_M ** 2 ||
      (other.x - x) * bank.x + (other.y - y) * bank.y <= MAX_AHEAD_M,
  );
  return isEnd ? bank : null;
}

/** Land where a track ends on a bank that would surface before the circle's centre. */
function findLandBehindBank(
  vertex: Vertex,
  bank: Bank,
  circle: Circle,
): Land | null {
  const inwardX = (circle.x - vertex.x) / circle.radiusM;
  const inwardY = (circle.y - vertex.y) / circle.radiusM;
  const radiusM = Math.min(circle.radiusM, MAX_LAND_RADIUS_M);
  const alignment = inwardX * bank.x + inwardY * bank.y;
  const shoreDistanceM = (vertex.depthM * alignment) / bank.slope;
  return alignment >= MIN_BANK_ALIGNMENT && shoreDistanceM < 0.8 * radiusM
    ? {
        x: vertex.x + inwardX * radiusM,
        y: vertex.y + inwardY * radiusM,
        radiusM,
        marginM: vertex.depthM / MAX_BANK_SLOPE,
      }
    : null;
}

/** Whether the passes around a gap are shallower than those farther out, by least squares over the edges that lead away from it. */
function isShoaling(
  {vertices, triangles, halfedges}: Triangulation,
  firstEdge: number,
  centre: Circle,
  rimDepthM: number,
): boolean {
  const radiusSquared = centre.radiusM ** 2;
  const minLengthSquared = MIN_PASS_SPACING_M ** 2;
  const maxLengthSquared = MAX_PASS_SPACING ** 2 * radiusSquared;
  let sumOfProducts = 0;
  let sumOfSquares = 0;
  let nearRiseSumM = 0;
  let nearVertexCount = 0;
  for (let startEdge = firstEdge; startEdge < firstEdge + 3; startEdge++) {
    const vertex = vertices[triangles[startEdge]];
    const outwardX = vertex.x - centre.x;
    const outwardY = vertex.y - centre.y;
    let nearRiseM = -Infinity;
    let edge = startEdge;
    do {
      const neighbour = vertices[triangles[getNextEdge(edge)]];
      const dx = neighbour.x - vertex.x;
      const dy = neighbour.y - vertex.y;
      const lengthSquared = dx * dx + dy * dy;
      if (
        lengthSquared <= maxLengthSquared &&
        lengthSquared >= minLengthSquared
      ) {
        const radii = (dx * outwardX + dy * outwardY) / radiusSquared;
        // Within 60° of straight outwards.
        if (radii > 0 && 4 * radii * radii * radiusSquared > lengthSquared) {
          const riseM = neighbour.depthM - vertex.depthM;
          sumOfProducts += radii * riseM;
          sumOfSquares += radii * radii;
          nearRiseM = Math.max(nearRiseM, riseM);
        }
      }
      edge = getNextEdge(halfedges[edge]);
    } while (edge !== startEdge);
    if (nearRiseM > -Infinity) {
      nearRiseSumM += nearRiseM;
      nearVertexCount++;
    }
  }
  return (
    rimDepthM <= sumOfProducts / (sumOfSquares + SLOPE_DAMPING) ||
    (centre.radiusM >= MIN_AVOIDED_RADIUS_M &&
      nearVertexCount === 3 &&
      nearRiseSumM / 3 >= MIN_AVOIDED_RISE_RATIO * rimDepthM)
  );
}

/** `circle` is the triangle's circumcircle, and `isBridged` says whether the triangle is painted. */
export function findLand(
  triangulation: Triangulation,
  banks: BankCache,
  firstEdge: number,
  circle: Circle,
  isBridged: boolean,
): Land | null {
  if (circle.radiusM < MIN_BANK_RADIUS_M) {
    return null;
  }
  const {vertices, triangles} = triangulation;
  const reachM = Math.min(circle.radiusM, MAX_LAND_RADIUS_M);
  let minDepthM = Infinity;
  let maxDepthM = -Infinity;
  let land: Land | null = null;
  for (let edge = firstEdge; edge < firstEdge + 3; edge++) {
    const index = triangles[edge];
    const {depthM} = vertices[index];
    if (!land && depthM < MAX_BANK_SLOPE * reachM) {
      if (banks[index] === undefined) {
        banks[index] = findBank(triangulation, edge);
      }
      const bank = banks[index];
      land = bank && findLandBehindBank(vertices[index], bank, circle);
    }
    minDepthM = depthM < minDepthM ? depthM : minDepthM;
    maxDepthM = depthM > maxDepthM ? depthM : maxDepthM;
  }
  const isWholeCircle =
    isBridged &&
    (land !== null ||
      (circle.radiusM >= MIN_SHOAL_RADIUS_M &&
        maxDepthM <= MAX_SHOAL_SLOPE * circle.radiusM &&
        isShoaling(triangulation, firstEdge, circle, maxDepthM)));
  return isWholeCircle
    ? {...circle, marginM: minDepthM / MAX_BANK_SLOPE}
    : land;
}
