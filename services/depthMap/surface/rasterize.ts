import type {Rectangle} from '../../../models/depthMap';
import type {Cell} from './CellStore';
import {
  createField,
  EDGE_BUFFER_M,
  type Field,
  NODE_SPACING_M,
  TILE_NODE_COUNT,
  VALUE_BUFFER_M,
} from './grid';
import type {Mesh} from './triangulate';

const LAST_NODE = TILE_NODE_COUNT - 1;

/** Index of the first node at or after `offsetM` from the tile's corner. */
function getFirstNode(offsetM: number): number {
  return offsetM > 0 ? Math.ceil(offsetM / NODE_SPACING_M) : 0;
}

/** Index of the last node at or before `offsetM` from the tile's corner. */
function getLastNode(offsetM: number): number {
  return Math.min(LAST_NODE, Math.floor(offsetM / NODE_SPACING_M));
}

/** Scanline fill with the plane through three cells. */
function fillTriangle(
  {values, coverage}: Field,
  {minX, minY}: Rectangle,
  a: Cell,
  b: Cell,
  c: Cell,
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
    for (
      let column = getFirstNode(westX - 1e-6);
      column * NODE_SPACING_M <= eastX && column <= LAST_NODE;
      column++
    ) {
      const x = column * NODE_SPACING_M - offsetX;
      const node = row * TILE_NODE_COUNT + column;
      values[node] = south.value + slopeX * x + slopeY * y;
      coverage[node] = EDGE_BUFFER_M;
    }
  }
}

/** Gives each node outside the triangles the value of the nearest point on an edge. */
function extendEdge(
  {values, coverage}: Field,
  {minX, minY}: Rectangle,
  from: Cell,
  to: Cell,
): void {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const lengthSquared = dx * dx + dy * dy;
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
      const nearestM = EDGE_BUFFER_M - coverage[node];
      if (nearestM === 0) {
        continue;
      }
      const x = column * NODE_SPACING_M - offsetX;
      const projected = (x * dx + y * dy) / lengthSquared;
      const fraction = projected < 0 ? 0 : projected > 1 ? 1 : projected;
      const gapX = x - fraction * dx;
      const gapY = y - fraction * dy;
      const distanceSquared = gapX * gapX + gapY * gapY;
      if (distanceSquared < nearestM * nearestM) {
        coverage[node] = EDGE_BUFFER_M - Math.sqrt(distanceSquared);
        values[node] = from.value + fraction * (to.value - from.value);
      }
    }
  }
}

/** Samples `mesh` at the nodes of the tile that covers `rectangle`. */
export function rasterize(
  {triangles, edges}: Mesh,
  rectangle: Rectangle,
): Field {
  const field = createField(TILE_NODE_COUNT);
  for (let index = 0; index < triangles.length; index += 3) {
    fillTriangle(
      field,
      rectangle,
      triangles[index],
      triangles[index + 1],
      triangles[index + 2],
    );
  }
  for (let index = 0; index < edges.length; index += 2) {
    extendEdge(field, rectangle, edges[index], edges[index + 1]);
  }
  return field;
}
