import type {Rectangle} from '../../../models/depthMap';
import type {Point} from '../../../models/geometry';
import {clamp} from '../../../models/math';
import type {Circle, Land} from './findLand';
import {
  COVERAGE_PER_M,
  createField,
  EDGE_BUFFER_M,
  type Field,
  MAX_COVERAGE,
  MIN_COVERAGE,
  NODE_SPACING_M,
  TILE_NODE_COUNT,
  VALUE_BUFFER_M,
} from './grid';
import type {Vertex} from './mergeCells';
import type {Mesh} from './triangulate';

const LAST_NODE = TILE_NODE_COUNT - 1;
/** Keeps the soundings on the rim of land painted. */
const MIN_LAND_MARGIN_M = 1;
/** Next to land, the measured area ends this much before the painted one. */
const MEASURED_LAND_CLEARANCE = 1.5 * COVERAGE_PER_M;

/** Index of the first node at or after `offsetM` from the tile's corner. */
function getFirstNode(offsetM: number): number {
  return offsetM > 0 ? Math.ceil(offsetM / NODE_SPACING_M) : 0;
}

/** Index of the last node at or before `offsetM` from the tile's corner. */
function getLastNode(offsetM: number): number {
  return Math.min(LAST_NODE, Math.floor(offsetM / NODE_SPACING_M));
}

/** Scanline fill of `values` with the plane through three vertices, and of `coverage` with its maximum. */
function fillTriangle(
  values: Float32Array,
  coverage: Int8Array,
  {minX, minY}: Rectangle,
  a: Vertex,
  b: Vertex,
  c: Vertex,
): void {
  const {y: aY} = a;
  const {y: bY} = b;
  const {y: cY} = c;
  const south = aY <= bY && aY <= cY ? a : bY <= cY ? b : c;
  const north = aY > bY && aY > cY ? a : bY > cY ? b : c;
  const middle =
    a !== south && a !== north ? a : b !== south && b !== north ? b : c;
  const {x: southX, y: southY, value: southValue} = south;
  // In node spacings: the southern vertex in the tile, and the others relative to it.
  const southRow = (southY - minY) / NODE_SPACING_M;
  const northY = (north.y - southY) / NODE_SPACING_M;
  const firstRow = southRow > 0 ? Math.ceil(southRow) : 0;
  const rowLimit = southRow + northY;
  if (firstRow > rowLimit || firstRow > LAST_NODE) {
    return;
  }
  const southColumn = (southX - minX) / NODE_SPACING_M;
  const northX = (north.x - southX) / NODE_SPACING_M;
  const middleX = (middle.x - southX) / NODE_SPACING_M;
  const middleY = (middle.y - southY) / NODE_SPACING_M;
  const middleValue = middle.value - southValue;
  const northValue = north.value - southValue;
  const determinant = middleX * northY - middleY * northX;
  const slopeX = (middleValue * northY - northValue * middleY) / determinant;
  const slopeY = (northValue * middleX - middleValue * northX) / determinant;
  const westValue = southValue - slopeX * southColumn;

  for (let row = firstRow; row <= rowLimit && row <= LAST_NODE; row++) {
    const y = row - southRow;
    const longEdge = southColumn + (northX * y) / northY;
    const shortEdge =
      southColumn +
      (y < middleY || middleY === northY
        ? (middleX * y) / middleY
        : middleX + ((northX - middleX) * (y - middleY)) / (northY - middleY));
    // The tolerance keeps a node on a shared edge from being missed by both triangles.
    const west = (determinant > 0 ? longEdge : shortEdge) - 1e-6;
    const east = determinant > 0 ? shortEdge : longEdge;
    const rowValue = westValue + slopeY * y;
    const lastColumn =
      east >= LAST_NODE ? LAST_NODE : east >= 0 ? east | 0 : -1;
    let column = west > 0 ? (west | 0) + 1 : 0;
    for (; column <= lastColumn; column++) {
      const node = row * TILE_NODE_COUNT + column;
      values[node] = rowValue + slopeX * column;
      coverage[node] = MAX_COVERAGE;
    }
  }
}

/** Gives each node outside the triangles the value of the nearest point on an edge. */
function extendEdge(
  {values, coverage, measuredCoverage}: Field,
  {minX, minY}: Rectangle,
  isMeasured: boolean,
  from: Vertex,
  to: Vertex,
): void {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const lengthSquared = dx * dx + dy * dy || 1;
  const offsetX = from.x - minX;
  const offsetY = from.y - minY;
  const firstColumn = getFirstNode(offsetX + Math.min(0, dx) - VALUE_BUFFER_M);
  const lastColumn = getLastNode(offsetX + Math.max(0, dx) + VALUE_BUFFER_M);
  const firstRow = getFirstNode(offsetY + Math.min(0, dy) - VALUE_BUFFER_M);
  const lastRow = getLastNode(offsetY + Math.max(0, dy) + VALUE_BUFFER_M);
  for (let row = firstRow; row <= lastRow; row++) {
    const y = row * NODE_SPACING_M - offsetY;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const node = row * TILE_NODE_COUNT + column;
      const nodeCoverage = coverage[node];
      if (nodeCoverage === MAX_COVERAGE) {
        continue;
      }
      const nearestM = (MAX_COVERAGE - nodeCoverage) / COVERAGE_PER_M;
      const x = column * NODE_SPACING_M - offsetX;
      const projected = (x * dx + y * dy) / lengthSquared;
      const fraction = projected < 0 ? 0 : projected > 1 ? 1 : projected;
      const gapX = x - fraction * dx;
      const gapY = y - fraction * dy;
      const distanceSquared = gapX * gapX + gapY * gapY;
      if (distanceSquared < nearestM * nearestM) {
        coverage[node] =
          MAX_COVERAGE - COVERAGE_PER_M * Math.sqrt(distanceSquared);
        values[node] = from.value + fraction * (to.value - from.value);
        if (isMeasured) {
          measuredCoverage[node] = coverage[node];
        }
      }
    }
  }
}

/** Calls `visit` with each node of a tile within `radiusM` of `centre`, and its distance. */
function forEachNodeInCircle(
  {minX, minY}: Rectangle,
  centre: Point,
  radiusM: number,
  visit: (node: number, distanceM: number) => void,
): void {
  const offsetX = centre.x - minX;
  const offsetY = centre.y - minY;
  const firstColumn = getFirstNode(offsetX - radiusM);
  const lastColumn = getLastNode(offsetX + radiusM);
  const lastRow = getLastNode(offsetY + radiusM);
  const radiusSquared = radiusM * radiusM;
  for (let row = getFirstNode(offsetY - radiusM); row <= lastRow; row++) {
    const y = row * NODE_SPACING_M - offsetY;
    const ySquared = y * y;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const x = column * NODE_SPACING_M - offsetX;
      const distanceSquared = x * x + ySquared;
      if (distanceSquared < radiusSquared) {
        visit(row * TILE_NODE_COUNT + column, Math.sqrt(distanceSquared));
      }
    }
  }
}

function markMeasuredAround(
  {measuredCoverage}: Field,
  rectangle: Rectangle,
  vertex: Vertex,
): void {
  const reachM = EDGE_BUFFER_M + NODE_SPACING_M / 2;
  forEachNodeInCircle(rectangle, vertex, reachM, (node, distanceM) => {
    const inside = MAX_COVERAGE - COVERAGE_PER_M * distanceM;
    if (inside > measuredCoverage[node]) {
      measuredCoverage[node] = inside;
    }
  });
}

function eraseLand(
  {coverage, measuredCoverage}: Field,
  rectangle: Rectangle,
  land: Land,
): void {
  const shoreRadiusM =
    land.radiusM - clamp(land.marginM, MIN_LAND_MARGIN_M, EDGE_BUFFER_M);
  const reachM = shoreRadiusM + EDGE_BUFFER_M;
  forEachNodeInCircle(rectangle, land, reachM, (node, distanceM) => {
    const offshore = COVERAGE_PER_M * (distanceM - shoreRadiusM);
    const limit = offshore > MIN_COVERAGE ? offshore : MIN_COVERAGE;
    if (limit < coverage[node]) {
      coverage[node] = limit;
    }
    if (limit - MEASURED_LAND_CLEARANCE < measuredCoverage[node]) {
      measuredCoverage[node] = limit - MEASURED_LAND_CLEARANCE;
    }
  });
}

/** Takes `circle` out of the measured area. */
function markInterpolated(
  {measuredCoverage}: Field,
  rectangle: Rectangle,
  circle: Circle,
): void {
  const reachM = circle.radiusM + NODE_SPACING_M;
  forEachNodeInCircle(rectangle, circle, reachM, (node, distanceM) => {
    const limit = COVERAGE_PER_M * (distanceM - circle.radiusM);
    measuredCoverage[node] = clamp(limit, MIN_COVERAGE, measuredCoverage[node]);
  });
}

function fillTriangles(
  {values, coverage}: Field,
  rectangle: Rectangle,
  corners: Vertex[],
): void {
  for (let index = 0; index < corners.length; index += 3) {
    fillTriangle(
      values,
      coverage,
      rectangle,
      corners[index],
      corners[index + 1],
      corners[index + 2],
    );
  }
}

function extendEdges(
  field: Field,
  rectangle: Rectangle,
  isMeasured: boolean,
  ends: Vertex[],
): void {
  for (let index = 0; index < ends.length; index += 2) {
    extendEdge(field, rectangle, isMeasured, ends[index], ends[index + 1]);
  }
}

/** Samples `mesh` at the nodes of the tile that covers `rectangle`. */
export function rasterize(mesh: Mesh, rectangle: Rectangle): Field {
  const field = createField(TILE_NODE_COUNT);
  fillTriangles(field, rectangle, mesh.measuredTriangles);
  field.measuredCoverage.set(field.coverage);
  fillTriangles(field, rectangle, mesh.interpolatedTriangles);
  extendEdges(field, rectangle, true, mesh.measuredEdges);
  extendEdges(field, rectangle, false, mesh.interpolatedEdges);
  mesh.gapVertices.forEach(vertex =>
    markMeasuredAround(field, rectangle, vertex),
  );
  mesh.uncertainAreas?.forEach(circle =>
    markInterpolated(field, rectangle, circle),
  );
  mesh.land.forEach(land => eraseLand(field, rectangle, land));
  return field;
}
