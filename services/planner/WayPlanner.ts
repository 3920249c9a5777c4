import {pairs, sum} from 'd3-array';

import type {Rectangle} from '../../models/depthMap';
import {getExtent, getPointDistanceM, type Point} from '../../models/geometry';
import type {Refusal} from '../../models/plan';
import type {Position} from '../../models/position';
import type {Task} from '../common/Task';
import type {Chart} from './Chart';
import type {EdgeIndex} from './chart/EdgeIndex';
import {findExit} from './findExit';
import {CostField, type CostOptions, indexTracks} from './search/CostField';
import {findWay, type WayOptions} from './search/findWay';
import {reduceCorners, type Section} from './search/straightenPath';

/** A point nearer than this to a border is on it. */
const MIN_END_CLEARANCE_M = 0.1;
/** On the way Home, if there is no other, the boat keeps this much where it has already been. */
const CROSSED_CLEARANCE_M = 0.5;
/** Room for a way around the outermost obstacle. */
const BOUNDS_MARGIN_M = 30;
/** A waypoint is worth this share of a section's length, up to `MAX_WAYPOINT_COST`. */
const WAYPOINT_COST_SHARE = 0.01;
const MAX_WAYPOINT_COST = 2;
const SAME_POINT_M = 0.001;

export type WayRules = Omit<CostOptions, 'depths'> & Pick<WayOptions, 'fence'>;

/** A position that the path must pass, and the free point that stands for it in the search. */
export interface Stop {
  position: Position;
  point: Point;
}

/** Plans the ways of one request. */
export class WayPlanner {
  private readonly bounds: Rectangle;

  /** `points` are all that the request names, and `crossed` its tracks. */
  constructor(
    readonly chart: Chart,
    points: readonly Point[],
    private readonly crossed: readonly Point[][],
    readonly task: Task,
  ) {
    const [low, high] = getExtent([
      ...chart.extent,
      ...points,
      ...crossed.flat(),
    ]);
    this.bounds = {
      minX: Math.max(chart.range.minX, low.x - BOUNDS_MARGIN_M),
      minY: Math.max(chart.range.minY, low.y - BOUNDS_MARGIN_M),
      maxX: Math.min(chart.range.maxX, high.x + BOUNDS_MARGIN_M),
      maxY: Math.min(chart.range.maxY, high.y + BOUNDS_MARGIN_M),
    };
  }

  indexTracks(tracks: readonly (readonly Point[])[]): Promise<EdgeIndex> {
    return indexTracks(tracks, this.task);
  }

  /** Null when a path can end at `position`. */
  checkTarget(position: Position): Refusal | null {
    const {chart} = this;
    const point = chart.projection.project(position);
    if (!chart.isInRange(point)) {
      return {status: 'blocked', reason: 'tooFar', position};
    }
    const obstacle =
      chart.findObstacleAtPoint(point) ??
      chart.borders.findEdgeWithin(point.x, point.y, MIN_END_CLEARANCE_M)
        ?.owner;
    return obstacle
      ? {status: 'blocked', reason: 'targetObstructed', obstacle, position}
      : null;
  }

  /** For the start or Home, where the boat is known to float: the nearest point that a path can end at. */
  async findFreeStop(
    position: Position,
    reason: 'startObstructed' | 'targetObstructed',
  ): Promise<Stop | Refusal> {
    const point = this.chart.projection.project(position);
    const refusal = this.checkTarget(position);
    if (refusal && refusal.reason !== 'targetObstructed') {
      return refusal;
    }
    const obstacle = refusal?.obstacle ?? null;
    const exit = await findExit(
      this.chart,
      this.crossed,
      {point, obstacle},
      this.task,
    );
    return exit
      ? {position, point: exit}
      : {status: 'blocked', reason, obstacle, position};
  }

  /** Both points must be free. Null when there is no way. */
  async findWay(
    from: Point,
    to: Point,
    rules: WayRules,
  ): Promise<Section[] | null> {
    const {chart, bounds, task} = this;
    const {direction, tracks, fence} = rules;
    const costs = new CostField({...rules, depths: chart.depths});
    const options: WayOptions = {
      borders: chart.borders,
      costs,
      fence,
      isInBounds: (x, y) =>
        x >= bounds.minX &&
        x <= bounds.maxX &&
        y >= bounds.minY &&
        y <= bounds.maxY,
    };
    const sections = await findWay(options, from, to, task);
    if (sections || fence || direction === 'outbound' || tracks.isEmpty) {
      return sections;
    }
    const narrows = {
      clearanceM: CROSSED_CLEARANCE_M,
      isCrossed: (x: number, y: number) => costs.isCrossed(x, y),
    };
    return findWay({...options, narrows}, from, to, task);
  }

  /** The waypoints after `from`, up to and with `to`. `coarseness` multiplies the cost that a waypoint is worth. */
  async listWaypoints(
    from: Stop,
    way: Section[],
    to: Stop,
    coarseness = 1,
  ): Promise<Position[]> {
    const {project, unproject} = this.chart.projection;
    const points = [project(from.position), from.point];
    for (const section of way) {
      const lengthM = sum(pairs(section.points, getPointDistanceM));
      const tolerance =
        coarseness * Math.min(MAX_WAYPOINT_COST, WAYPOINT_COST_SHARE * lengthM);
      points.push(...(await reduceCorners(section, tolerance, this.task)));
    }
    points.push(project(to.position));
    const corners = pairs(points)
      .filter(
        ([previous, point]) =>
          getPointDistanceM(previous, point) > SAME_POINT_M,
      )
      .map(([, point]) => unproject(point));
    return [...corners.slice(0, -1), to.position];
  }

  /** Marks the first obstacle on the straight line, or else `to`. */
  createNoWayRefusal(from: Position, to: Position): Refusal {
    const hit = this.chart.findObstacleAhead(from, to);
    return {
      status: 'blocked',
      reason: 'noWay',
      obstacle: hit && {kind: hit.kind, areaIndex: hit.areaIndex},
      position: hit?.position ?? to,
    };
  }
}

export function isRefusal(result: object): result is Refusal {
  return 'reason' in result;
}
