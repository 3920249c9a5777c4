// Slow planners to compare with, which share no code with the planner.
import {range} from 'd3-array';
import FlatQueue from 'flatqueue';

import {
  getClearance,
  getLength,
  getSegmentGap,
  isWater,
  listSegments,
} from './trueGeometry';

const CIRCLE_POINT_COUNT = 32;

/** The length of the shortest path that keeps `clearanceM`, on a visibility graph; Infinity without one. */
export function findShortestLength(shapes, from, to, clearanceM) {
  const segments = listSegments(shapes);
  const radiusM = 1e-6 + clearanceM / Math.cos(Math.PI / CIRCLE_POINT_COUNT);
  const circlePoints = shapes
    .flatMap(shape => shape.points)
    .flatMap(({x, y}) =>
      range(CIRCLE_POINT_COUNT).map(index => ({
        x: x + radiusM * Math.cos((2 * Math.PI * index) / CIRCLE_POINT_COUNT),
        y: y + radiusM * Math.sin((2 * Math.PI * index) / CIRCLE_POINT_COUNT),
      })),
    )
    .filter(
      point =>
        getClearance(point, segments) >= clearanceM && isWater(point, shapes),
    );
  const nodes = [from, to, ...circlePoints];
  const isVisible = (a, b) =>
    segments.every(
      segment => getSegmentGap(a, b, segment[0], segment[1]) >= clearanceM,
    );

  // An edge is checked when it leaves the queue.
  const isVisited = nodes.map(() => false);
  const queue = new FlatQueue();
  queue.push({index: 0, parent: null, lengthM: 0}, 0);
  while (queue.length > 0) {
    const {index, parent, lengthM} = queue.pop();
    const node = nodes[index];
    if (isVisited[index] || (parent && !isVisible(parent, node))) {
      continue;
    }
    if (node === to) {
      return lengthM;
    }
    isVisited[index] = true;
    nodes.forEach((next, nextIndex) => {
      if (!isVisited[nextIndex]) {
        const nextLengthM = lengthM + getLength(node, next);
        queue.push(
          {index: nextIndex, parent: node, lengthM: nextLengthM},
          nextLengthM + getLength(next, to),
        );
      }
    });
  }
  return Infinity;
}

const GRID_SPACING_M = 1.5;
const getDivisor = (a, b) => (b === 0 ? Math.abs(a) : getDivisor(b, a % b));
const GRID_STEPS = range(-3, 4)
  .flatMap(dx => range(-3, 4).map(dy => ({dx, dy})))
  .filter(({dx, dy}) => getDivisor(dx, dy) === 1);

/** The least cost on a 1.5 m grid with 32 directions, within `radiusM` of 0,0. `getWeight` is Infinity where forbidden. */
export function findLeastCost(getWeight, from, to, radiusM) {
  const size = Math.ceil((2 * radiusM) / GRID_SPACING_M);
  const toIndex = value => Math.round((value + radiusM) / GRID_SPACING_M);
  const weights = new Float64Array(size * size);
  const getNodeWeight = (column, row) =>
    column < 0 || row < 0 || column >= size || row >= size
      ? Infinity
      : (weights[row * size + column] ||= getWeight({
          x: column * GRID_SPACING_M - radiusM,
          y: row * GRID_SPACING_M - radiusM,
        }));
  const [goalColumn, goalRow] = [toIndex(to.x), toIndex(to.y)];
  const costs = new Float64Array(size * size).fill(Infinity);
  const isVisited = new Uint8Array(size * size);
  const queue = new FlatQueue();
  const start = toIndex(from.y) * size + toIndex(from.x);
  costs[start] = 0;
  queue.push(start, 0);
  while (queue.length > 0) {
    const node = queue.pop();
    const column = node % size;
    const row = Math.floor(node / size);
    if (column === goalColumn && row === goalRow) {
      return costs[node];
    }
    if (isVisited[node]) {
      continue;
    }
    isVisited[node] = 1;
    for (const {dx, dy} of GRID_STEPS) {
      const next = node + dy * size + dx;
      if (isVisited[next] !== 0) {
        continue;
      }
      const count = Math.max(Math.abs(dx), Math.abs(dy));
      let total =
        (getNodeWeight(column, row) + getNodeWeight(column + dx, row + dy)) / 2;
      for (let step = 1; step < count; step++) {
        total += getNodeWeight(
          column + Math.round((dx * step) / count),
          row + Math.round((dy * step) / count),
        );
      }
      const cost =
        costs[node] +
        (total / count) * GRID_SPACING_M * Math.sqrt(dx * dx + dy * dy);
      if (cost < costs[next]) {
        costs[next] = cost;
        const remaining = Math.sqrt(
          (goalColumn - column - dx) ** 2 + (goalRow - row - dy) ** 2,
        );
        queue.push(next, cost + GRID_SPACING_M * remaining);
      }
    }
  }
  return Infinity;
}
