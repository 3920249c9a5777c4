import type {Rectangle} from '../../../models/depthMap';
import type {Point} from '../../../models/geometry';
import {clamp} from '../../../models/math';
import type {Land} from './findLand';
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

/** Scanline fill with the plane through three vertices. */
function fillTriangle(
  {values, coverage, measuredCoverage}: Field,
  {minX, minY}: Rectangle,
  isMeasured: boolean,
  a: Vertex,
  b: Vertex,
  c: Vertex,
): void {
  const south = a.y <= b.y && a.y <= c.y ? a : b.y <= c.y ? b : c;
  const north = a.y > b.y && a.y > c.y ? a : b.y > c.y ? b : c;
  const middle =
    a !== south && a !== north ? a : b !== south && b !== north ? b : c;
  const firstRow = getFirstNode(south.y - minY);
  const lastRow = getLastNode(north.y - minY);
  if (firstRow > lastRow) {
    return;
  }

  // Relative to the southern vertex.
  const middleX = middle.x - south.x;
  const middleY = middle.y - south.y;
  const middleValue = middle.value - south.value;
  const northX = north.x - south.x;
  const northY = north.y - south.y;
  const northValue = north.value - south.value;
  const determinant = middleX * northY - middleY * northX;
  const slopeX = (middleValue * northY - northValue * middleY) / determinant;
  const slopeY = (northValue * middleX - middleValue * northX) / determinant;
  const offsetX = south.x - minX;
  const stepValue = slopeX * NODE_SPACING_M;

  for (let row = firstRow; row <= lastRow; row++) {
    const y = minY + row * NODE_SPACING_M - south.y;
    const longEdgeX = (northX * y) / northY;
    const shortEdgeX =
      y < middleY || middleY === northY
        ? (middleX * y) / middleY
        : middleX + ((northX - middleX) * (y - middleY)) / (northY - middleY);
    const westX = offsetX + (determinant > 0 ? longEdgeX : shortEdgeX);
    const eastX = offsetX + (determinant > 0 ? shortEdgeX : longEdgeX);
    // The tolerance keeps a node on a shared edge from being missed by both triangles.
    const firstColumn =
      westX > 0 ? ((westX - 1e-6) / NODE_SPACING_M + 1) | 0 : 0;
    const columnLimit = eastX / NODE_SPACING_M;
    let value =
      south.value +
      slopeY * y +
      slopeX * (firstColumn * NODE_SPACING_M - offsetX);
    for (
      let column = firstColumn;
      column <= columnLimit && column <= LAST_NODE;
      column++, value += stepValue
    ) {
      const node = row * TILE_NODE_COUNT + column;
      values[node] = value;
      coverage[node] = MAX_COVERAGE;
      if (isMeasured) {
        measuredCoverage[node] = MAX_COVERAGE;
      }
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
      if (coverage[node] === MAX_COVERAGE) {
        continue;
      }
      const nearestM = (MAX_COVERAGE - coverage[node]) / COVERAGE_PER_M;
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
  for (let row = getFirstNode(offsetY - radiusM); row <= lastRow; row++) {
    const y = row * NODE_SPACING_M - offsetY;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const x = column * NODE_SPACING_M - offsetX;
      const distanceM = Math.sqrt(x * x + y * y);
      if (distanceM < radiusM) {
        visit(row * TILE_NODE_COUNT + column, distanceM);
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

function fillTriangles(
  field: Field,
  rectangle: Rectangle,
  isMeasured: boolean,
  corners: Vertex[],
): void {
  for (let index = 0; index < corners.length; index += 3) {
    fillTriangle(
      field,
      rectangle,
      isMeasured,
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
  fillTriangles(field, rectangle, true, mesh.measuredTriangles);
  fillTriangles(field, rectangle, false, mesh.interpolatedTriangles);
  extendEdges(field, rectangle, true, mesh.measuredEdges);
  extendEdges(field, rectangle, false, mesh.interpolatedEdges);
  mesh.gapVertices.forEach(vertex =>
    markMeasuredAround(field, rectangle, vertex),
  );
  mesh.land.forEach(land => eraseLand(field, rectangle, land));
  return field;
}
