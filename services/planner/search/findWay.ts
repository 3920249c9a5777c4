import {cross, least, pairs, sum} from 'd3-array';

import {getPointDistanceM, type Point} from '../../../models/geometry';
import {CLEARANCE_M} from '../../../models/plan';
import type {Task} from '../../common/Task';
import {EdgeIndex, REACH_M} from '../chart/EdgeIndex';
import {type CostField, NODE_SPACING_M} from './CostField';
import {FreeSpace, type SpaceOptions} from './FreeSpace';
import {PathSearch} from './PathSearch';
import {type Section, straightenPath} from './straightenPath';

/** A straight leg within this ratio of the least possible cost needs no search. */
const MAX_STRAIGHT_COST_RATIO = 1.03;
/** Two ends this close along a bank are joined directly, not by way of open water. */
const MAX_HOP_M = 10;
/** Tried in turn for an end in a channel that is too narrow for the full clearance. */
const NARROW_CLEARANCES_M = [4, 3, 2, 1];
/** Exits closer together than this are the same mouth of a channel. */
const MIN_EXIT_SPACING_M = 15;
const MAX_EXIT_COUNT = 4;
/** A search on fine cells that visits more nodes starts again on coarse ones. */
const MAX_FINE_NODE_COUNT = 4000;
const MAX_REFINED_LENGTH_M = 600;
const MIN_REFINED_COST_RATIO = 1.08;

export interface WayOptions extends Omit<SpaceOptions, 'clearanceM'> {
  costs: CostField;
  isInBounds(x: number, y: number): boolean;
}

/** Finest first. */
function listCellSizesM(distanceM: number): number[] {
  if (distanceM < 400) {
    return distanceM < 200 ? [3, 6, 9] : [6, 9];
  }
  return [distanceM < 1500 ? 9 : 12];
}

function reverseSections(sections: Section[]): Section[] {
  return sections
    .map(section => ({...section, points: [...section.points].reverse()}))
    .reverse();
}

function createSpace(
  options: WayOptions,
  clearanceM: number,
  ends: Point[],
): FreeSpace {
  return new FreeSpace({...options, clearanceM}, ends);
}

/** Whether `point` has the full clearance or a straight leg to it. */
function isInOpenWater(options: WayOptions, point: Point): boolean {
  const space = createSpace(options, CLEARANCE_M, [point]);
  return (
    space.getRoomM(point.x, point.y) >= 0 ||
    space.listDepartures(point).length > 0
  );
}

/** Where a short path enters dear water decides much of its cost, so it is searched again on the finest cells. */
async function refineSection(section: Section, task: Task): Promise<Section> {
  const {points, space, costs} = section;
  const lengthM = sum(pairs(points, getPointDistanceM));
  if (
    lengthM > MAX_REFINED_LENGTH_M ||
    costs.getPathCost(points) <=
      MIN_REFINED_COST_RATIO * costs.minWeight * lengthM
  ) {
    return section;
  }
  const corridor = new EdgeIndex();
  corridor.addPolyline(points, null);
  const finePoints = await new PathSearch({
    space,
    costs,
    isInBounds: (x, y) => corridor.getDistanceM(x, y) < REACH_M,
    cellSizeM: NODE_SPACING_M,
    from: points[0],
    to: points[points.length - 1],
  }).findPath(task);
  const refined =
    finePoints &&
    (await straightenPath({...section, points: finePoints}, task));
  return refined &&
    costs.getPathCost(refined.points) < costs.getPathCost(points)
    ? refined
    : section;
}

async function findOpenWay(
  options: WayOptions,
  from: Point,
  to: Point,
  task: Task,
): Promise<Section[] | null> {
  const {costs, isInBounds} = options;
  // A dear end is left at once from its own side. As the goal, it makes the search try everything else first.
  if (costs.getWeight(to.x, to.y) > costs.getWeight(from.x, from.y)) {
    const sections = await findOpenWay(options, to, from, task);
    return sections && reverseSections(sections);
  }
  const space = createSpace(options, CLEARANCE_M, [from, to]);
  const distanceM = getPointDistanceM(from, to);
  if (
    space.isLegClear(from, to) &&
    costs.getLegCost(from, to) <=
      MAX_STRAIGHT_COST_RATIO * costs.minWeight * distanceM
  ) {
    return [{points: [from, to], space, costs}];
  }
  const cellSizesM = listCellSizesM(distanceM);
  for (const cellSizeM of cellSizesM) {
    const search = new PathSearch({
      space,
      costs,
      isInBounds,
      cellSizeM,
      from,
      to,
    });
    const isLast = cellSizeM === cellSizesM.at(-1);
    const points = await search.findPath(
      task,
      isLast ? Infinity : MAX_FINE_NODE_COUNT,
    );
    if (points) {
      const section = await straightenPath({points, space, costs}, task);
      return [
        cellSizeM > NODE_SPACING_M
          ? await refineSection(section, task)
          : section,
      ];
    }
    if (search.isExhausted) {
      break;
    }
  }
  return null;
}

/** The ways from `from` to each mouth of the narrow water around it, or else the one to `to` within that water. */
async function listExits(
  options: WayOptions,
  clearanceM: number,
  [from, to]: Point[],
  task: Task,
): Promise<{sections: Section[]; isComplete: boolean}> {
  const {costs, isInBounds} = options;
  const space = createSpace(options, clearanceM, [from, to]);
  const search = new PathSearch({
    space,
    costs,
    isInBounds,
    cellSizeM: NODE_SPACING_M,
    from,
    to,
    isExit: point => isInOpenWater(options, point),
  });
  const wholePath = await search.findPath(task);
  const paths: Point[][] = [];
  for (const path of wholePath ? [wholePath] : search.exitPaths) {
    const isDistinct = paths.every(
      other =>
        getPointDistanceM(other.at(-1)!, path.at(-1)!) >= MIN_EXIT_SPACING_M,
    );
    if (isDistinct && paths.length < MAX_EXIT_COUNT) {
      paths.push(path);
    }
  }
  const sections: Section[] = [];
  for (const points of paths) {
    sections.push(await straightenPath({points, space, costs}, task));
  }
  return {sections, isComplete: wholePath !== null};
}

/** Keeps only `clearanceM` between each end and the open water nearest to it. */
async function findNarrowWay(
  options: WayOptions,
  clearanceM: number,
  [from, to]: Point[],
  task: Task,
): Promise<Section[] | null> {
  const departures = await listExits(options, clearanceM, [from, to], task);
  if (departures.isComplete) {
    return departures.sections;
  }
  const arrivals = await listExits(options, clearanceM, [to, from], task);
  if (arrivals.isComplete) {
    return reverseSections(arrivals.sections);
  }
  const ways: Section[][] = [];
  for (const [departure, arrival] of cross(
    departures.sections,
    arrivals.sections,
  )) {
    const middle = await findOpenWay(
      options,
      departure.points.at(-1)!,
      arrival.points.at(-1)!,
      task,
    );
    if (middle) {
      ways.push([departure, ...middle, ...reverseSections([arrival])]);
    }
  }
  return (
    least(ways, way =>
      sum(way, ({points}) => options.costs.getPathCost(points)),
    ) ?? null
  );
}

/** The cheapest way between two points that lie in no obstacle; null when there is none. */
export async function findWay(
  options: WayOptions,
  from: Point,
  to: Point,
  task: Task,
): Promise<Section[] | null> {
  const {borders, costs} = options;
  const ends = [from, to];
  const endClearanceM = Math.min(
    ...ends.map(({x, y}) => borders.getDistanceM(x, y)),
  );
  if (endClearanceM < CLEARANCE_M && getPointDistanceM(from, to) <= MAX_HOP_M) {
    const space = createSpace(options, endClearanceM, []);
    if (space.isLegClear(from, to)) {
      return [{points: ends, space, costs}];
    }
  }
  if (ends.every(end => isInOpenWater(options, end))) {
    return findOpenWay(options, from, to, task);
  }
  // Leaving a survey's outline is better than giving up clearance.
  if (options.fence) {
    return null;
  }
  for (const clearanceM of NARROW_CLEARANCES_M) {
    const sections = await findNarrowWay(options, clearanceM, ends, task);
    if (sections) {
      return sections;
    }
  }
  return null;
}
