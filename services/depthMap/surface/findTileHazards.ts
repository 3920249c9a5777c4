// The grid shows neither a crest between its nodes nor where the soundings lie. The planner needs both.
import type {Rectangle, TileHazards} from '../../../models/depthMap';
import {containsPoint, NODE_SPACING_M, TILE_NODE_COUNT} from './grid';
import type {Vertex} from './mergeCells';
import type {Gap, Mesh} from './triangulate';

/** A smaller difference is the sonar's noise. */
const MIN_RIDGE_HEIGHT_M = 0.04;
const EDGE_SAMPLE_SPACING_M = 2;
/** Neighbouring triangles have almost the same circle, so one per square of this size is kept. */
const GAP_SQUARE_SIZE_M = 4;
const LAST_NODE = TILE_NODE_COUNT - 1;

export const NO_HAZARDS: TileHazards = {
  ridgePoints: new Float32Array(),
  gaps: new Float32Array(),
};

/** In each square of the grid, the shallowest point at which `values` are too deep. */
function findRidgePoints(
  mesh: Mesh,
  vertices: Vertex[],
  values: Float32Array,
  {minX, minY}: Rectangle,
): Float32Array {
  const points = new Map<number, number[]>();
  const checkPoint = (x: number, y: number, depthM: number): void => {
    const column = (x - minX) / NODE_SPACING_M;
    const row = (y - minY) / NODE_SPACING_M;
    if (
      column < 0 ||
      row < 0 ||
      column >= TILE_NODE_COUNT ||
      row >= TILE_NODE_COUNT
    ) {
      return;
    }
    const south = (row | 0) * TILE_NODE_COUNT + (column | 0);
    const north = south + TILE_NODE_COUNT;
    const east = column - (column | 0);
    const up = row - (row | 0);
    // The last squares end on the next tile's nodes, so their points are all kept.
    const gridDepthM =
      column >= LAST_NODE || row >= LAST_NODE
        ? Infinity
        : (values[south] * (1 - east) + values[south + 1] * east) * (1 - up) +
          (values[north] * (1 - east) + values[north + 1] * east) * up;
    if (
      gridDepthM - depthM > MIN_RIDGE_HEIGHT_M &&
      depthM < (points.get(south)?.[2] ?? Infinity)
    ) {
      points.set(south, [x, y, depthM]);
    }
  };
  const checkEdge = (from: Vertex, to: Vertex): void => {
    const {x, y, depthM} = from;
    const dx = to.x - x;
    const dy = to.y - y;
    const depthStepM = to.depthM - depthM;
    const step = EDGE_SAMPLE_SPACING_M / Math.sqrt(dx * dx + dy * dy);
    for (let fraction = 0; fraction < 1; fraction += step) {
      checkPoint(
        x + fraction * dx,
        y + fraction * dy,
        depthM + fraction * depthStepM,
      );
    }
  };

  for (const corners of [mesh.measuredTriangles, mesh.interpolatedTriangles]) {
    for (let index = 0; index < corners.length; index++) {
      const from = corners[index];
      // A vertex of neither kind lies on even bottom.
      if (from.isDetail || from.isSparse) {
        const to = corners[index % 3 === 2 ? index - 2 : index + 1];
        // The triangle on the other side has the edge in the other direction.
        if (from.y <= to.y && (to.isDetail || to.isSparse)) {
          checkEdge(from, to);
        }
      }
    }
  }
  for (const vertex of vertices) {
    const {x, y, depthM} = vertex.top ?? vertex;
    checkPoint(x, y, depthM);
  }
  const fields: number[] = [];
  points.forEach(point => fields.push(...point));
  return new Float32Array(fields);
}

function thinGaps(gaps: Gap[], rectangle: Rectangle): Float32Array {
  const kept = new Map<number, Gap>();
  for (const gap of gaps) {
    if (containsPoint(rectangle, gap)) {
      const column = Math.floor(gap.x / GAP_SQUARE_SIZE_M);
      const row = Math.floor(gap.y / GAP_SQUARE_SIZE_M);
      kept.set(row * TILE_NODE_COUNT + column, gap);
    }
  }
  const fields: number[] = [];
  kept.forEach(({x, y, radiusM, shallowest}) =>
    fields.push(x, y, radiusM, shallowest.x, shallowest.y),
  );
  return new Float32Array(fields);
}

/** `vertices` and the raster `values` are those of the tile that covers `rectangle`. */
export function findTileHazards(
  mesh: Mesh,
  vertices: Vertex[],
  values: Float32Array,
  rectangle: Rectangle,
): TileHazards {
  return {
    ridgePoints: findRidgePoints(mesh, vertices, values, rectangle),
    gaps: thinGaps(mesh.gaps, rectangle),
  };
}
