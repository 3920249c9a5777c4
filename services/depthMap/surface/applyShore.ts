import type {Rectangle} from '../../../models/depthMap';
import {findCrossings} from '../../../models/polygon';
import {
  COVERAGE_PER_M,
  expandRectangle,
  type Field,
  MAX_COVERAGE,
  MIN_COVERAGE,
  NODE_SPACING_M,
  TILE_NODE_COUNT,
  VALUE_BUFFER_M,
} from './grid';
import type {Vertex} from './mergeCells';
import {rasterize} from './rasterize';
import {
  listEdgesIn,
  listShoreVertices,
  type Shore,
  type ShoreRing,
} from './Shore';
import {
  createMesh,
  createTriangulation,
  getCircumcircle,
  MAX_GAP_M,
  type Mesh,
} from './triangulate';
import {getNextEdge} from './Triangulation';

/** A depth that the slope to the bank changes by more is no longer a measured one. */
const MAX_MEASURED_CHANGE_M = 0.3;
/** Converts a change of depth to a distance from the edge of the measured area. */
const ASSUMED_BANK_SLOPE = 0.2;

/** The triangles that join soundings to the waterline, across gaps that the map would bridge elsewhere. */
function triangulateBanks(
  soundings: Vertex[],
  shoreVertices: Vertex[],
  area: Rectangle,
): Mesh {
  const isOnShore = new Set(shoreVertices);
  const {vertices, triangles, halfedges} = createTriangulation(
    soundings.concat(shoreVertices),
    area,
  );
  const mesh = createMesh();
  const bankTriangles = new Set<number>();
  for (let edge = 0; edge < triangles.length; edge += 3) {
    const a = vertices[triangles[edge]];
    const b = vertices[triangles[edge + 1]];
    const c = vertices[triangles[edge + 2]];
    const isOnShoreA = isOnShore.has(a);
    if (
      (isOnShoreA !== isOnShore.has(b) || isOnShoreA !== isOnShore.has(c)) &&
      getCircumcircle(a, b, c).radiusM <= MAX_GAP_M / 2
    ) {
      bankTriangles.add(edge / 3);
      mesh.interpolatedTriangles.push(a, b, c);
    }
  }
  for (const triangle of bankTriangles) {
    for (let edge = 3 * triangle; edge < 3 * triangle + 3; edge++) {
      if (!bankTriangles.has(Math.floor(halfedges[edge] / 3))) {
        mesh.interpolatedEdges.push(
          vertices[triangles[edge]],
          vertices[triangles[getNextEdge(edge)]],
        );
      }
    }
  }
  return mesh;
}

/** Lets the depths of `field` fall to 0 at the waterline, as estimated depths. */
export function shoalToShore(
  {values, coverage, measuredCoverage}: Field,
  rectangle: Rectangle,
  shore: Shore,
  soundings: Vertex[],
): void {
  const area = expandRectangle(rectangle, MAX_GAP_M);
  const shoreVertices = listShoreVertices(shore, area);
  if (shoreVertices.length === 0) {
    return;
  }
  const banks = rasterize(
    triangulateBanks(soundings, shoreVertices, area),
    rectangle,
  );
  for (let node = 0; node < values.length; node++) {
    const bankCoverage = banks.coverage[node];
    if (bankCoverage === MAX_COVERAGE || bankCoverage > coverage[node]) {
      const changeM = Math.abs(banks.values[node] - values[node]);
      const limit =
        (COVERAGE_PER_M * (MAX_MEASURED_CHANGE_M - changeM)) /
        ASSUMED_BANK_SLOPE;
      if (limit < measuredCoverage[node]) {
        measuredCoverage[node] = Math.max(MIN_COVERAGE, limit);
      }
      values[node] = banks.values[node];
      coverage[node] = bankCoverage;
    }
  }
}

/** Each node's distance from `ring` in the units of coverage; positive on its water side. */
function measureRingDistances(
  ring: ShoreRing,
  rectangle: Rectangle,
): Int8Array {
  const edges = listEdgesIn(ring, expandRectangle(rectangle, VALUE_BUFFER_M));
  const {coverage} = rasterize(
    {...createMesh(), interpolatedEdges: edges.flat()},
    rectangle,
  );
  for (let row = 0, node = 0; row < TILE_NODE_COUNT; row++) {
    const y = rectangle.minY + row * NODE_SPACING_M;
    const crossings = findCrossings(ring.coordinates, y);
    let crossedCount = 0;
    for (let column = 0; column < TILE_NODE_COUNT; column++, node++) {
      const x = rectangle.minX + column * NODE_SPACING_M;
      while (crossings[crossedCount] < x) {
        crossedCount++;
      }
      const isWater = (crossedCount % 2 === 1) !== ring.isIsland;
      const distance = MAX_COVERAGE - coverage[node];
      coverage[node] = isWater ? distance : -distance;
    }
  }
  return coverage;
}

/** Leaves the land unpainted: everything on an island, or outside every shoreline. */
export function clipToShore(
  {coverage, measuredCoverage}: Field,
  rectangle: Rectangle,
  {rings}: Shore,
): void {
  const limitCoverage = (distances: Int8Array): void => {
    for (let node = 0; node < distances.length; node++) {
      const distance = distances[node];
      const limit = distance > MIN_COVERAGE ? distance : MIN_COVERAGE;
      if (limit < coverage[node]) {
        coverage[node] = limit;
      }
      if (limit < measuredCoverage[node]) {
        measuredCoverage[node] = limit;
      }
    }
  };
  const area = expandRectangle(rectangle, VALUE_BUFFER_M);
  let water: Int8Array | null = null;
  for (const ring of rings) {
    if (!ring.isIsland) {
      const distances = measureRingDistances(ring, rectangle);
      water = water
        ? water.map((other: number, node) => Math.max(other, distances[node]))
        : distances;
    } else if (listEdgesIn(ring, {...area, minX: -Infinity}).length > 0) {
      // An island with no edge in or west of the tile cannot cover it.
      limitCoverage(measureRingDistances(ring, rectangle));
    }
  }
  if (water) {
    limitCoverage(water);
  }
}
