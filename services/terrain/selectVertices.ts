import FlatQueue from 'flatqueue';

import type {Task} from '../common/Task';
import type {ExtrapolatedField} from './ExtrapolatedField';
import {getPlaneMatrix, isInViewport, type TerrainView} from './terrainCamera';

/** Each frame projects every vertex and passes it to Skia, whose indices have 16 bits. */
export const VERTEX_BUDGET = 3000;
/** Added to each error, as a fraction of the greatest depth, so that a large triangle is split even if its midpoint fits. */
const MIN_ERROR_FRACTION = 0.002;
/** Ground outside the viewport keeps a rough shape, for the next gesture. */
const OFFSCREEN_WEIGHT = 0.02;
const BATCH_SIZE = 50;

/** A vertex splits the two right triangles that share the hypotenuse through it. */
interface Diamond {
  radius: number;
  /** From the vertex to one end of the hypotenuse. A quarter turn of it leads to an apex. */
  columnOffset: number;
  rowOffset: number;
}

function getDiamond(column: number, row: number): Diamond {
  const bits = column | row;
  const radius = bits & -bits;
  const isAntidiagonal =
    (column & row & radius) !== 0 && ((column ^ row) & (2 * radius)) !== 0;
  return {
    radius,
    columnOffset: column & radius,
    rowOffset: isAntidiagonal ? -radius : row & radius,
  };
}

/**
 * Chooses the nodes of a right-triangulated irregular network on a square of `sideLength` cells,
 * a power of two, the largest visible error first. A node is `row * (sideLength + 1) + column`.
 */
export async function selectVertices(
  depths: ExtrapolatedField,
  view: TerrainView,
  sideLength: number,
  task: Task,
): Promise<Set<number>> {
  const {minX, minY, spacingM, maxDepthM} = view.field;
  const [scaleX, skewX, offsetX, skewY, scaleY, offsetY] = getPlaneMatrix(
    view,
    0,
  );
  const rowLength = sideLength + 1;
  const selectedNodes = new Set([
    0,
    sideLength,
    sideLength * rowLength,
    rowLength ** 2 - 1,
  ]);
  const queuedNodes = new Set<number>();
  const queue = new FlatQueue<number>();

  const isInSquare = (column: number, row: number): boolean =>
    column >= 0 && row >= 0 && column <= sideLength && row <= sideLength;

  const enqueueNode = (column: number, row: number): void => {
    const node = row * rowLength + column;
    if (!isInSquare(column, row) || queuedNodes.has(node)) {
      return;
    }
    queuedNodes.add(node);
    const {radius, columnOffset, rowOffset} = getDiamond(column, row);
    if (!depths.isNearPaintedNode(column, row, radius)) {
      return;
    }
    const depthM = depths.getDepthM(column, row);
    const startM = depths.getDepthM(column - columnOffset, row - rowOffset);
    const endM = depths.getDepthM(column + columnOffset, row + rowOffset);
    const errorM =
      Math.abs(depthM - (startM + endM) / 2) + MIN_ERROR_FRACTION * maxDepthM;
    const radiusM = Math.hypot(columnOffset, rowOffset) * spacingM;
    const x = minX + column * spacingM;
    const y = minY + row * spacingM;
    const screenPoint = {
      x: scaleX * x + skewX * y + offsetX,
      y:
        skewY * x + scaleY * y + offsetY + depthM * view.dropPerM * view.dpPerM,
    };
    const weight = isInViewport(view, screenPoint, radiusM * view.dpPerM)
      ? 1
      : OFFSCREEN_WEIGHT;
    queue.push(node, -errorM * radiusM * weight);
  };

  const selectNode = (column: number, row: number): void => {
    const node = row * rowLength + column;
    if (!isInSquare(column, row) || selectedNodes.has(node)) {
      return;
    }
    selectedNodes.add(node);
    const {columnOffset, rowOffset} = getDiamond(column, row);
    // Without both apexes the mesh would have a crack.
    selectNode(column - rowOffset, row + columnOffset);
    selectNode(column + rowOffset, row - columnOffset);
    // The next candidates are the midpoints of the diamond's sides.
    const sum = (columnOffset + rowOffset) / 2;
    const difference = (columnOffset - rowOffset) / 2;
    if (Number.isInteger(sum)) {
      enqueueNode(column + difference, row + sum);
      enqueueNode(column - difference, row - sum);
      enqueueNode(column + sum, row - difference);
      enqueueNode(column - sum, row + difference);
    }
  };

  selectNode(sideLength / 2, sideLength / 2);
  for (let count = 0; selectedNodes.size < VERTEX_BUDGET; count++) {
    const node = queue.pop();
    if (node === undefined) {
      break;
    }
    selectNode(node % rowLength, Math.floor(node / rowLength));
    if (count % BATCH_SIZE === 0) {
      await task.checkpoint();
    }
  }
  return selectedNodes;
}
