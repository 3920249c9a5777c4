import FlatQueue from 'flatqueue';

import type {Point} from '../../../models/geometry';
import type {Task} from '../../common/Task';
import type {CostField} from './CostField';
import type {FreeSpace} from './FreeSpace';
import {areWeightsSimilar, SearchGraph, type SearchNode} from './SearchGraph';

/** The cell itself and 16 directions, which make a path at most 2.8% longer than a straight line. */
const COLUMN_STEPS = [0, 1, 1, 0, -1, -1, -1, 0, 1, 2, 1, -1, -2, -2, -1, 1, 2];
const ROW_STEPS = [0, 0, 1, 1, 1, 0, -1, -1, -1, 1, 2, 2, 1, -1, -2, -2, -1];
/** The search may return a path this much dearer than the cheapest, and visits far fewer nodes for it. */
const HEURISTIC_FACTOR = 1.03;
const NODES_PER_STEP = 4;

export interface SearchOptions {
  space: FreeSpace;
  costs: CostField;
  isInBounds(x: number, y: number): boolean;
  cellSizeM: number;
  from: Point;
  to: Point;
  /** The search does not continue past such a point, and lists the path to it in `exitPaths`. */
  isExit?(point: Point): boolean;
}

function tracePath(last: SearchNode): Point[] {
  const points: Point[] = [];
  for (let node: SearchNode | null = last; node; node = node.parent) {
    points.push({x: node.x, y: node.y});
  }
  return points.reverse();
}

/** A* from `from` to `to`. */
export class PathSearch {
  readonly exitPaths: Point[][] = [];

  private readonly graph: SearchGraph;
  private readonly queue = new FlatQueue<SearchNode>();
  private readonly goal: SearchNode;
  private readonly heuristicWeight: number;

  constructor(private readonly options: SearchOptions) {
    const {space, costs, isInBounds, cellSizeM, from, to} = options;
    const graph = new SearchGraph(space, costs, isInBounds, cellSizeM);
    const start = graph.addNode(from);
    this.graph = graph;
    this.goal = graph.addNode(to);
    this.heuristicWeight = HEURISTIC_FACTOR * costs.minWeight;
    start.links = space.listDepartures(from).map(point => graph.addNode(point));
    for (const point of space.listDepartures(to)) {
      graph.addNode(point).links = [this.goal];
    }
    start.cost = 0;
    this.queue.push(start, 0);
  }

  /** True once every reachable node has been visited. */
  get isExhausted(): boolean {
    return this.queue.length === 0;
  }

  /** Null when there is no path, or none within `maxNodeCount` visits. */
  async findPath(task: Task, maxNodeCount = Infinity): Promise<Point[] | null> {
    for (let count = 0; count < maxNodeCount; count += NODES_PER_STEP) {
      await task.checkpoint();
      this.visitNodes();
      if (this.goal.isClosed) {
        return tracePath(this.goal);
      }
      if (this.isExhausted) {
        break;
      }
    }
    return null;
  }

  private visitNodes(): void {
    const {goal, queue} = this;
    for (let count = 0; count < NODES_PER_STEP && !goal.isClosed;) {
      const node = queue.pop();
      if (!node) {
        return;
      }
      if (node.isClosed) {
        continue;
      }
      count++;
      node.isClosed = true;
      if (this.options.isExit?.(node)) {
        this.exitPaths.push(tracePath(node));
        continue;
      }
      this.visitNeighbours(node);
    }
  }

  private visitNeighbours(node: SearchNode): void {
    const {graph} = this;
    const {column, row, weight} = node;
    const openNodes: SearchNode[] = [];
    let isUniform = true;
    for (let step = 0; step < COLUMN_STEPS.length; step++) {
      const nodes = graph.getNodes(
        column + COLUMN_STEPS[step],
        row + ROW_STEPS[step],
      );
      for (let index = 0; index < nodes.length; index++) {
        const other = nodes[index];
        isUniform &&=
          other.isUniform &&
          (other.weight === weight || areWeightsSimilar(weight, other.weight));
        if (!other.isClosed) {
          openNodes.push(other);
        }
      }
    }
    if (node.links) {
      const openLinks = node.links.filter(link => !link.isClosed);
      this.relaxEdges(node, openLinks, false);
    }
    this.relaxEdges(node, openNodes, isUniform);
  }

  private isEdgeClear(
    from: SearchNode,
    to: SearchNode,
    lengthM: number,
  ): boolean {
    const {space} = this.options;
    // No point that is `roomM` from both ends can be nearer to the leg than this.
    const roomM = from.roomM < to.roomM ? from.roomM : to.roomM;
    const leastSquared = roomM * roomM - (lengthM * lengthM) / 4;
    return (
      leastSquared >= space.options.clearanceM ** 2 ||
      space.isLegClear(from, to)
    );
  }

  /** Where the water `isUniform`, the mean of two nodes' weights spares sampling the leg. */
  private relaxEdges(
    node: SearchNode,
    neighbours: SearchNode[],
    isUniform: boolean,
  ): void {
    const {x, y, weight, cost: startCost} = node;
    for (let index = 0; index < neighbours.length; index++) {
      const next = neighbours[index];
      const {weight: nextWeight, cost: maxCost} = next;
      const dx = next.x - x;
      const dy = next.y - y;
      const lengthM = Math.sqrt(dx * dx + dy * dy);
      const leastWeight = weight < nextWeight ? weight : nextWeight;
      if (startCost + lengthM * leastWeight >= maxCost) {
        continue;
      }
      const cost =
        startCost +
        (isUniform
          ? (lengthM * (weight + nextWeight)) / 2
          : this.options.costs.getLegCost(node, next, maxCost - startCost));
      if (cost < maxCost && this.isEdgeClear(node, next, lengthM)) {
        const goalX = this.goal.x - next.x;
        const goalY = this.goal.y - next.y;
        const remainingM = Math.sqrt(goalX * goalX + goalY * goalY);
        next.cost = cost;
        next.parent = node;
        this.queue.push(next, cost + this.heuristicWeight * remainingM);
      }
    }
  }
}
