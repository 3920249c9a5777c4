import {sort} from 'd3-array';

import {createProjection, type Point} from './geometry';
import {
  type AreaOutline,
  getEnclosedAreaM2,
  isClosedKind,
  type MapAreaKind,
} from './mapArea';
import {getEdges} from './polygon';
import type {Position} from './position';

export const MAX_AREA_CORNER_COUNT = 1000;
const MIN_AREA_M2 = 1;

export type OutlineProblem =
  | {reason: 'tooFewCorners' | 'tooManyCorners' | 'tooSmall'}
  | {reason: 'selfCrossing'; position: Position};

/** An edge has the index of the corner that it starts at. */
interface SelfCrossing {
  position: Position;
  firstEdgeIndex: number;
  secondEdgeIndex: number;
}

interface Edge {
  from: Point;
  to: Point;
  index: number;
}

export function getMinCornerCount(kind: MapAreaKind): number {
  return isClosedKind(kind) ? 3 : 2;
}

/** Null for an outline that can be saved. A line may cross itself, since it has no inside. */
export function findOutlineProblem({
  kind,
  corners,
}: AreaOutline): OutlineProblem | null {
  const distinctCorners = removeRepeatedCorners(corners, isClosedKind(kind));
  if (distinctCorners.length < getMinCornerCount(kind)) {
    return {reason: 'tooFewCorners'};
  }
  if (distinctCorners.length > MAX_AREA_CORNER_COUNT) {
    return {reason: 'tooManyCorners'};
  }
  if (!isClosedKind(kind)) {
    return null;
  }
  const crossing = findSelfCrossing(distinctCorners);
  if (crossing) {
    return {reason: 'selfCrossing', position: crossing.position};
  }
  return getEnclosedAreaM2(corners) < MIN_AREA_M2 ? {reason: 'tooSmall'} : null;
}

export function removeRepeatedCorners(
  corners: readonly Position[],
  isClosed: boolean,
): Position[] {
  return corners.filter((corner, index) => {
    const next = corners.at(
      isClosed ? (index + 1) % corners.length : index + 1,
    );
    return corner.lat !== next?.lat || corner.lon !== next.lon;
  });
}

/** Sweeps from west to east, so an edge is compared only with those that overlap it. */
export function findSelfCrossing(corners: Position[]): SelfCrossing | null {
  if (corners.length < 4) {
    return null;
  }
  const {project, unproject} = createProjection(corners[0]);
  const edges = sort(
    getEdges(corners.map(project)).map(([from, to], index) => ({
      from,
      to,
      index,
      west: Math.min(from.x, to.x),
      south: Math.min(from.y, to.y),
      north: Math.max(from.y, to.y),
    })),
    edge => edge.west,
  );
  for (const [order, edge] of edges.entries()) {
    const east = Math.max(edge.from.x, edge.to.x);
    for (
      let next = order + 1;
      next < edges.length && edges[next].west <= east;
      next++
    ) {
      if (edges[next].south > edge.north || edges[next].north < edge.south) {
        continue;
      }
      const indexGap = Math.abs(edge.index - edges[next].index);
      const isAdjacent = indexGap === 1 || indexGap === edges.length - 1;
      const crossing = isAdjacent ? null : intersectEdges(edge, edges[next]);
      if (crossing) {
        return {
          position: unproject(crossing),
          firstEdgeIndex: Math.min(edge.index, edges[next].index),
          secondEdgeIndex: Math.max(edge.index, edges[next].index),
        };
      }
    }
  }
  return null;
}

/** Allocates nothing for edges that do not meet, since a zigzag has every pair compared. */
function intersectEdges(first: Edge, second: Edge): Point | null {
  const dx = first.to.x - first.from.x;
  const dy = first.to.y - first.from.y;
  const otherDx = second.to.x - second.from.x;
  const otherDy = second.to.y - second.from.y;
  const offsetX = second.from.x - first.from.x;
  const offsetY = second.from.y - first.from.y;
  // Parallel edges give a fraction that is infinite or NaN.
  const determinant = dx * otherDy - dy * otherDx;
  const fraction = (offsetX * otherDy - offsetY * otherDx) / determinant;
  const otherFraction = (offsetX * dy - offsetY * dx) / determinant;
  return fraction >= 0 &&
    fraction <= 1 &&
    otherFraction >= 0 &&
    otherFraction <= 1
    ? {
        x: first.from.x + fraction * dx,
        y: first.from.y + fraction * dy,
      }
    : null;
}
