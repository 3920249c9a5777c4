// A Delaunay triangle's circumcircle holds no sounding. It is land when the bottom around it rises towards it.
import {MAX_BANK_SLOPE} from '../../../models/depthMap';
import type {Point} from '../../../models/geometry';
import type {Vertex} from './mergeCells';
import {getNextEdge, type Triangulation} from './Triangulation';

const MIN_LAND_RADIUS_M = 5;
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
/** The shore must come well before the gap's centre. */
const MAX_SHORE_DISTANCE_RATIO = 0.6;
/** Land behind a bank is assumed to reach at most this far from its sounding. */
const MAX_LAND_RADIUS_M = 20;

const MIN_SHOAL_RADIUS_M = 8;
/** A gap whose rim is deeper than this slope allows is not taken for land by its rim alone. */
const MAX_SHOAL_SLOPE = 0.3;
/** In radii. Farther passes leave gaps as wide as this one, so it is no exception. */
const MAX_PASS_SPACING = 1.4;
/** A pass this near another says too little, and hides the next one. */
const MIN_PASS_SPACING_M = 6;
/** An exceptional gap of this radius was avoided for a reason. */
const MIN_AVOIDED_RADIUS_M = 14;
/** How much shallower than the water around it a gap's rim must be, as a share: for such a gap, and for a smaller one. */
const MIN_AVOIDED_SHOALING = 0.17;
const MIN_SHOALING = 0.5;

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
    const oppositeEdge = halfedges[edge];
    const neighbour = vertices[triangles[oppositeEdge]];
    const dx = x - neighbour.x;
    const dy = y - neighbour.y;
    const lengthSquared = dx * dx + dy * dy;
    if (lengthSquared <= MAX_TRACK_EDGE_M * MAX_TRACK_EDGE_M) {
      const lengthM = Math.sqrt(lengthSquared);
      const riseM = neighbour.depthM - depthM - DEPTH_NOISE_M;
      directionX += dx / lengthM;
      directionY += dy / lengthM;
      neighbourCount++;
      if (riseM > 0 && !neighbour.isSparse) {
        slope = Math.max(
          slope,
          riseM / Math.max(lengthM, MIN_SLOPE_DISTANCE_M),
        );
      }
    }
    edge = getNextEdge(oppositeEdge);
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
  return alignment >= MIN_BANK_ALIGNMENT &&
    shoreDistanceM < MAX_SHORE_DISTANCE_RATIO * radiusM
    ? {
        x: vertex.x + inwardX * radiusM,
        y: vertex.y + inwardY * radiusM,
        radiusM,
        marginM: vertex.depthM / MAX_BANK_SLOPE,
      }
    : null;
}

/** Among the edges from the vertex where `startEdge` starts, the one that leads most directly outwards; -1 if none is within 60°. */
function findOutwardEdge(
  {vertices, triangles, halfedges}: Triangulation,
  startEdge: number,
  circle: Circle,
): number {
  const {x, y} = vertices[triangles[startEdge]];
  const outwardX = (x - circle.x) / circle.radiusM;
  const outwardY = (y - circle.y) / circle.radiusM;
  const maxLengthM = MAX_PASS_SPACING * circle.radiusM;
  let outwardEdge = -1;
  let bestAlignment = 0.5;
  let edge = startEdge;
  do {
    const oppositeEdge = halfedges[edge];
    const neighbour = vertices[triangles[oppositeEdge]];
    const dx = neighbour.x - x;
    const dy = neighbour.y - y;
    const outwardM = dx * outwardX + dy * outwardY;
    if (outwardM > 0) {
      const lengthM = Math.sqrt(dx * dx + dy * dy);
      if (lengthM <= maxLengthM && outwardM > bestAlignment * lengthM) {
        outwardEdge = edge;
        bestAlignment = outwardM / lengthM;
      }
    }
    edge = getNextEdge(oppositeEdge);
  } while (edge !== startEdge);
  return outwardEdge;
}

/** The depth at the next pass outwards from the vertex where `startEdge` starts; NaN if there is none. */
function findOuterDepthM(
  triangulation: Triangulation,
  startEdge: number,
  circle: Circle,
): number {
  const {vertices, triangles} = triangulation;
  let depthM = NaN;
  let edge = findOutwardEdge(triangulation, startEdge, circle);
  while (edge !== -1) {
    const vertex = vertices[triangles[getNextEdge(edge)]];
    depthM = vertex.isSparse ? NaN : vertex.depthM;
    const distanceM = Math.hypot(vertex.x - circle.x, vertex.y - circle.y);
    edge =
      distanceM < circle.radiusM + MIN_PASS_SPACING_M
        ? findOutwardEdge(triangulation, getNextEdge(edge), circle)
        : -1;
  }
  return depthM;
}

/** How much shallower `depthM` is than `outerDepthM`, as a share of at most 1. */
function getShoaling(depthM: number, outerDepthM: number): number {
  const differenceM = outerDepthM - depthM;
  return differenceM / ((depthM > 0 ? depthM : 0) + Math.abs(differenceM));
}

/** Whether the passes on the rim of a gap are shallower than those farther out. One of them may be level. */
function isShoaling(
  triangulation: Triangulation,
  firstEdge: number,
  circle: Circle,
): boolean {
  const {vertices, triangles, maxDepthM} = triangulation;
  const isAvoided = circle.radiusM >= MIN_AVOIDED_RADIUS_M;
  const minShoaling = isAvoided ? MIN_AVOIDED_SHOALING : MIN_SHOALING;
  // This bound rules out most gaps without a search for their outer depths.
  let maxShoaling = 0;
  for (let edge = firstEdge; edge < firstEdge + 3; edge++) {
    maxShoaling += getShoaling(vertices[triangles[edge]].depthM, maxDepthM) / 3;
  }
  if (maxShoaling < minShoaling) {
    return false;
  }
  let shoaling = 0;
  for (let edge = firstEdge; edge < firstEdge + 3; edge++) {
    const {depthM, isSparse} = vertices[triangles[edge]];
    const outerDepthM = findOuterDepthM(triangulation, edge, circle);
    if (isSparse || !(outerDepthM - depthM > -2 * DEPTH_NOISE_M)) {
      return false;
    }
    shoaling += getShoaling(depthM, outerDepthM) / 3;
    // Each remaining corner adds at most a third.
    if (shoaling + (firstEdge + 2 - edge) / 3 < minShoaling) {
      return false;
    }
  }
  return true;
}

/** A quick test that rules out most triangles. */
export function mayHoldLand(
  a: Vertex,
  b: Vertex,
  c: Vertex,
  radiusM: number,
): boolean {
  if (!(radiusM >= MIN_LAND_RADIUS_M)) {
    return false;
  }
  const maxDepthM =
    MAX_BANK_SLOPE *
    (radiusM < MAX_LAND_RADIUS_M ? radiusM : MAX_LAND_RADIUS_M);
  return a.depthM < maxDepthM || b.depthM < maxDepthM || c.depthM < maxDepthM;
}

/** `circle` is the triangle's circumcircle, and `isBridged` says whether the triangle is painted. */
export function findLand(
  triangulation: Triangulation,
  banks: BankCache,
  firstEdge: number,
  circle: Circle,
  isBridged: boolean,
): Land | null {
  const {vertices, triangles} = triangulation;
  const maxBankDepthM = MAX_BANK_SLOPE * circle.radiusM;
  let minDepthM = Infinity;
  let maxDepthM = -Infinity;
  let land: Land | null = null;
  for (let edge = firstEdge; edge < firstEdge + 3; edge++) {
    const index = triangles[edge];
    const {depthM, isDetail} = vertices[index];
    if (!land && isDetail && depthM < maxBankDepthM) {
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
        isShoaling(triangulation, firstEdge, circle)));
  return isWholeCircle
    ? {...circle, marginM: minDepthM / MAX_BANK_SLOPE}
    : land;
}
