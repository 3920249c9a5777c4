import {pairs} from 'd3-array';

import type {Coordinates, Rectangle} from '../../../models/depthMap';
import type {Projection} from '../../../models/geometry';
import type {AreaOutline} from '../../../models/mapArea';
import {interpolate} from '../../../models/math';
import {isInsideRing} from '../../../models/polygon';
import type {Vertex} from './mergeCells';

const VERTEX_SPACING_M = 5;

/** The edges of one outline, each from a corner to the next. */
export interface ShoreRing {
  isIsland: boolean;
  coordinates: Coordinates;
  edges: [Vertex, Vertex][];
}

/** A water's shorelines and islands in a map's projection. */
export interface Shore {
  /** Changes with the outlines; empty without any. */
  key: string;
  rings: ShoreRing[];
}

export const NO_SHORE: Shore = {key: '', rings: []};

function createShoreVertex(x: number, y: number): Vertex {
  return {x, y, value: 0, depthM: 0, isDetail: false, isSparse: true};
}

export function createShore(
  key: string,
  outlines: readonly AreaOutline[],
  {project}: Projection,
): Shore {
  const rings = outlines.map(({kind, corners}) => {
    const vertices = corners
      .map(project)
      .map(({x, y}) => createShoreVertex(x, y));
    return {
      isIsland: kind === 'island',
      coordinates: vertices.flatMap(({x, y}) => [x, y]),
      edges: pairs([...vertices, vertices[0]]),
    };
  });
  return {key, rings};
}

/** The edges whose bounds overlap `area`. */
export function listEdgesIn(
  {edges}: ShoreRing,
  {minX, minY, maxX, maxY}: Rectangle,
): [Vertex, Vertex][] {
  return edges.filter(
    ([from, to]) =>
      (from.x >= minX || to.x >= minX) &&
      (from.x <= maxX || to.x <= maxX) &&
      (from.y >= minY || to.y >= minY) &&
      (from.y <= maxY || to.y <= maxY),
  );
}

/** Vertices of depth 0 along the waterline in `area`. */
export function listShoreVertices({rings}: Shore, area: Rectangle): Vertex[] {
  const vertices: Vertex[] = [];
  for (const ring of rings) {
    // Where two shorelines overlap, neither is a bank.
    const otherWaters = ring.isIsland
      ? []
      : rings.filter(other => other !== ring && !other.isIsland);
    for (const [from, to] of listEdgesIn(ring, area)) {
      const stepCount = Math.ceil(
        Math.hypot(to.x - from.x, to.y - from.y) / VERTEX_SPACING_M,
      );
      for (let step = 0; step < stepCount; step++) {
        const x = interpolate(from.x, to.x, step / stepCount);
        const y = interpolate(from.y, to.y, step / stepCount);
        if (
          x >= area.minX &&
          x <= area.maxX &&
          y >= area.minY &&
          y <= area.maxY &&
          !otherWaters.some(other => isInsideRing(other.coordinates, x, y))
        ) {
          vertices.push(createShoreVertex(x, y));
        }
      }
    }
  }
  return vertices;
}
