import {pairs, sum} from 'd3-array';

import {
  getPointDistanceM,
  interpolatePoint,
  type Point,
} from '../../../models/geometry';
import type {Task} from '../../common/Task';
import type {CostField} from './CostField';
import type {FreeSpace} from './FreeSpace';

/** Absorbs the sampling error of a leg's cost. */
const COST_NOISE = 0.05;
/** Not a half, which would put a corner on the border between two nodes' costs. */
const SLIDE_FRACTIONS = [0.47, 0.23, 0.11, 0.06];
/** A smaller gain is not worth the checks. */
const MIN_SLIDE_GAIN_M = 0.2;

/** A part of a path with the rules that it was planned under. Its ends are fixed. */
export interface Section {
  points: Point[];
  space: FreeSpace;
  costs: CostField;
}

/** Where the legs before `first` and after `second` meet when extended; null if they diverge. */
function findMergedCorner([
  before,
  first,
  second,
  after,
]: Point[]): Point | null {
  const [inX, inY] = [first.x - before.x, first.y - before.y];
  const [outX, outY] = [second.x - after.x, second.y - after.y];
  const [gapX, gapY] = [after.x - before.x, after.y - before.y];
  const determinant = inX * outY - inY * outX;
  const inFraction = (gapX * outY - gapY * outX) / determinant;
  const outFraction = (gapX * inY - gapY * inX) / determinant;
  const corner = interpolatePoint(before, first, inFraction);
  const isNear =
    getPointDistanceM(first, corner) <= 2 * getPointDistanceM(first, second);
  return inFraction >= 1 && outFraction >= 1 && isNear ? corner : null;
}

/** Edits the corners of a section. Each edit is checked against its space and its costs. */
class PathEditor {
  readonly points: Point[];
  /** Of the leg from each point to the next. */
  private readonly legCosts: number[] = [];

  constructor(
    private readonly section: Section,
    private readonly task: Task,
  ) {
    this.points = [...section.points];
  }

  /** Each round removes at most every other corner, so that a leg is measured only a few times. */
  async removeCorners(tolerance: number): Promise<void> {
    const {points} = this;
    const keptCorners = new Set<Point>();
    while (keptCorners.size < points.length - 2) {
      for (let index = 1; index < points.length - 1; index++) {
        const corner = points[index];
        if (keptCorners.has(corner)) {
          continue;
        }
        await this.task.checkpoint();
        if (this.replaceCorners(index, 1, [], tolerance)) {
          keptCorners.delete(points[index - 1]);
          keptCorners.delete(points[index]);
        } else {
          keptCorners.add(corner);
        }
      }
    }
  }

  /** Moves each corner along its legs, which pulls the path taut. */
  async slideCorners(): Promise<void> {
    const {points} = this;
    for (let index = 1; index < points.length - 1; index++) {
      const [before, after] = [points[index - 1], points[index + 1]];
      const getLengthM = (corner: Point): number =>
        getPointDistanceM(before, corner) + getPointDistanceM(corner, after);
      for (const neighbour of [before, after]) {
        await this.task.checkpoint();
        for (const fraction of SLIDE_FRACTIONS) {
          const corner = interpolatePoint(points[index], neighbour, fraction);
          if (
            getLengthM(points[index]) - getLengthM(corner) >=
            MIN_SLIDE_GAIN_M
          ) {
            this.replaceCorners(index, 1, [corner], 0);
          }
        }
      }
    }
  }

  /** Replaces pairs of corners by one farther out, since a boat cannot follow a fine arc. */
  async mergeCorners(tolerance: number): Promise<void> {
    const {points} = this;
    for (let lastCount = Infinity; points.length < lastCount;) {
      lastCount = points.length;
      for (let index = 1; index < points.length - 2; index++) {
        await this.task.checkpoint();
        const corner = findMergedCorner(points.slice(index - 1, index + 3));
        if (corner) {
          this.replaceCorners(index, 2, [corner], tolerance);
        }
      }
    }
  }

  async measureLegs(): Promise<void> {
    const {points, legCosts, section} = this;
    await this.task.forEachIndex(points.length - 1, index => {
      legCosts[index] = section.costs.getLegCost(
        points[index],
        points[index + 1],
      );
    });
  }

  /** Replaces `count` corners from `index`, unless that blocks a leg or adds more than `tolerance` to the cost. */
  private replaceCorners(
    index: number,
    count: number,
    corners: Point[],
    tolerance: number,
  ): boolean {
    const {points, legCosts} = this;
    const {space, costs} = this.section;
    const legs = pairs([points[index - 1], ...corners, points[index + count]]);
    if (!legs.every(([from, to]) => space.isLegClear(from, to))) {
      return false;
    }
    const newCosts = legs.map(([from, to]) => costs.getLegCost(from, to));
    if (
      sum(newCosts) >
      sum(legCosts.slice(index - 1, index + count)) + tolerance
    ) {
      return false;
    }
    points.splice(index, count, ...corners);
    legCosts.splice(index - 1, count + 1, ...newCosts);
    return true;
  }
}

/** Turns the nodes of a search into a few straight legs that cost no more. */
export async function straightenPath(
  section: Section,
  task: Task,
): Promise<Section> {
  const editor = new PathEditor(section, task);
  await editor.measureLegs();
  await editor.removeCorners(COST_NOISE);
  await editor.slideCorners();
  return {...section, points: editor.points};
}

/** Removes each corner whose removal adds at most `tolerance` to the cost. */
export async function reduceCorners(
  section: Section,
  tolerance: number,
  task: Task,
): Promise<Point[]> {
  if (section.points.length <= 2) {
    return section.points;
  }
  const editor = new PathEditor(section, task);
  await editor.measureLegs();
  await editor.removeCorners(tolerance);
  await editor.mergeCorners(tolerance);
  await editor.removeCorners(COST_NOISE);
  return editor.points;
}
