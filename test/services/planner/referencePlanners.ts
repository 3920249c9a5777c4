// Slow planners to compare with, which share no code with the planner.
import {pairs, range, sum} from 'd3-array';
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

const COST_STEP_M = 0.1;

export function getPathCost(points, getWeight) {
  return sum(pairs(points), ([a, b]) => {
    const count = Math.ceil(getLength(a, b) / COST_STEP_M);
    let total = 0;
    for (let step = 0.5; step < count; step++) {
      total += getWeight({
        x: a.x + ((b.x - a.x) * step) / count,
        y: a.y + ((b.y - a.y) * step) / count,
      });
    }
    return (total / count) * getLength(a, b);
  });
}

/** The cheapest path on a 1.5 m grid with 32 directions, within `radiusM` of 0,0, over the nodes that are `isFree`. */
export function findCheapestPath({getWeight, isFree}, from, to, radiusM) {
  const nodes = new Map();
  const getNode = (column, row) => {
    const key = 10_000 * column + row;
    if (!nodes.has(key)) {
      const x = from.x + column * GRID_SPACING_M;
      const y = from.y + row * GRID_SPACING_M;
      const weight = getWeight({x, y});
      const isUniform = GRID_STEPS.every(
        ({dx, dy}) => getWeight({x: x + dx, y: y + dy}) === weight,
      );
      const isClosed =
        Math.max(Math.abs(x), Math.abs(y)) > radiusM || !isFree({x, y});
      nodes.set(key, {
        x,
        y,
        column,
        row,
        weight,
        isUniform,
        isClosed,
        cost: Infinity,
        parent: null,
      });
    }
    return nodes.get(key);
  };
  const start = Object.assign(getNode(0, 0), {cost: 0, isClosed: false});
  const goal = {...to, cost: Infinity};
  const tracePath = node => (node ? [...tracePath(node.parent), node] : []);
  const queue = new FlatQueue();
  queue.push(start, 0);
  while (queue.length > 0) {
    const node = queue.pop();
    if (node === goal) {
      return tracePath(goal);
    }
    if (node.isClosed) {
      continue;
    }
    node.isClosed = true;
    const neighbours = GRID_STEPS.map(({dx, dy}) =>
      getNode(node.column + dx, node.row + dy),
    );
    if (getLength(node, goal) < 3 * GRID_SPACING_M) {
      neighbours.push(goal);
    }
    for (const next of neighbours) {
      const lengthM = getLength(node, next);
      if (next.isClosed || node.cost + lengthM >= next.cost) {
        continue;
      }
      const cost =
        node.cost +
        (node.isUniform && next.isUniform
          ? (lengthM * (node.weight + next.weight)) / 2
          : getPathCost([node, next], getWeight));
      if (cost < next.cost) {
        Object.assign(next, {cost, parent: node});
        queue.push(next, cost + getLength(next, goal));
      }
    }
  }
  return null;
}
