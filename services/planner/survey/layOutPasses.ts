import {least, pairs, range, sort, sum} from 'd3-array';

import type {Coordinates} from '../../../models/depthMap';
import {
  getExtent,
  getPointDistanceM,
  interpolatePoint,
  type Point,
  rotatePoint,
} from '../../../models/geometry';
import {clamp} from '../../../models/math';
import {CLEARANCE_M} from '../../../models/plan';
import {findCrossings, getEdges} from '../../../models/polygon';
import type {Task} from '../../common/Task';
import type {Chart} from '../Chart';
import {toCoordinates} from '../chart/areaBorders';
import {RISKS} from '../chart/findRisks';
import {FENCE_CLEARANCE_M} from '../search/FreeSpace';
import type {SurveyArea} from './SurveyArea';

const MIN_PASS_LENGTH_M = 3;
/** Passes run along one of this many longest edges. */
const MAX_DIRECTION_COUNT = 24;
const MIN_STEP_M = 0.25;
const MAX_STEP_M = 2;
/** Over half of `MIN_STEP_M`, so that the clearance holds between the samples too. */
const MARGIN_M = 0.15;
/** In spacings. Water this far from every pass, as in an arm between two lines, gets a pass of its own. */
const MAX_GAP = 0.8;
/** In spacings from a line: where such passes may run. */
const FILL_OFFSETS = [0.5, 0.25, 0.75];

export type Pass = [Point, Point];
/** From its first to its second x. */
type Interval = [number, number];

/** The outline rotated by `-angle`, so that passes run along x at each of `levels`. */
interface Layout {
  angle: number;
  ring: Coordinates;
  levels: number[];
  passCount: number;
}

function listIntervals(ring: Coordinates, y: number): Interval[] {
  return pairs(findCrossings(ring, y)).filter((_, index) => index % 2 === 0);
}

function subtractInterval(
  intervals: Interval[],
  [start, end]: Interval,
): Interval[] {
  return intervals
    .flatMap(([from, to]): Interval[] => [
      [from, Math.min(to, start)],
      [Math.max(from, end), to],
    ])
    .filter(([from, to]) => to - from >= MIN_PASS_LENGTH_M);
}

/** The direction that needs the fewest passes. */
async function chooseLayout(
  corners: Point[],
  spacingM: number,
  task: Task,
): Promise<Layout> {
  const edges = sort(getEdges(corners), edge => -getPointDistanceM(...edge));
  const layouts: Layout[] = [];
  for (const [from, to] of edges.slice(0, MAX_DIRECTION_COUNT)) {
    await task.checkpoint();
    const angle = Math.atan2(to.y - from.y, to.x - from.x);
    const rotated = corners.map(corner => rotatePoint(corner, -angle));
    const [low, high] = getExtent(rotated);
    const lineCount = Math.max(
      1,
      Math.ceil((high.y - low.y - MIN_STEP_M) / spacingM),
    );
    const firstY = (low.y + high.y - (lineCount - 1) * spacingM) / 2;
    const countLinesBelow = ({y}: Point): number =>
      clamp(Math.ceil((y - firstY) / spacingM), 0, lineCount);
    layouts.push({
      angle,
      ring: toCoordinates(rotated),
      levels: range(lineCount).map(index => firstY + index * spacingM),
      passCount:
        sum(getEdges(rotated), ([start, end]) =>
          Math.abs(countLinesBelow(end) - countLinesBelow(start)),
        ) / 2,
    });
  }
  return least(layouts, layout => layout.passCount)!;
}

/** The parts of `line` that keep the clearance, stay inside `area` and avoid suspect water. */
export async function clipPass(
  chart: Chart,
  area: SurveyArea,
  line: Pass,
  task: Task,
): Promise<Pass[]> {
  const {borders, depths} = chart;
  const lengthM = getPointDistanceM(...line);
  const runs: Pass[] = [];
  let isInRun = false;
  for (let distanceM = 0, isAtEnd = false; !isAtEnd;) {
    isAtEnd = distanceM >= lengthM;
    const point = isAtEnd
      ? line[1]
      : interpolatePoint(...line, distanceM / lengthM);
    const {x, y} = point;
    const slackM = Math.min(
      borders.getDistanceM(x, y) - CLEARANCE_M,
      area.fence.getDistanceM(x, y) - FENCE_CLEARANCE_M,
    );
    const isSuspect =
      depths?.risks[depths.raster.findNearestNode(x, y)] === RISKS.land;
    const isUsable = slackM >= MARGIN_M && !isSuspect;
    if (isUsable && isInRun) {
      runs[runs.length - 1][1] = point;
    } else if (isUsable) {
      runs.push([point, point]);
    }
    isInRun = isUsable;
    distanceM += clamp(Math.abs(slackM - MARGIN_M), MIN_STEP_M, MAX_STEP_M);
  }
  await task.checkpoint();
  return runs.filter(
    run =>
      getPointDistanceM(...run) >= MIN_PASS_LENGTH_M &&
      !chart.findObstacleAtPoint(run[0]),
  );
}

/** Parallel passes, from one side of `area` to the other. `fullLengthM` is their length without any obstacle. */
export async function layOutPasses(
  chart: Chart,
  area: SurveyArea,
  spacingM: number,
  task: Task,
): Promise<{passes: Pass[]; fullLengthM: number}> {
  const {angle, ring, levels} = await chooseLayout(
    area.corners,
    spacingM,
    task,
  );
  const placed: {pass: Pass; y: number; interval: Interval}[] = [];
  const addPasses = async (y: number, intervals: Interval[]): Promise<void> => {
    for (const interval of intervals) {
      const line = interval.map(x => rotatePoint({x, y}, angle)) as Pass;
      for (const pass of await clipPass(chart, area, line, task)) {
        placed.push({
          pass,
          y,
          interval: pass.map(end => rotatePoint(end, -angle).x) as Interval,
        });
      }
    }
  };

  let fullLengthM = 0;
  for (const y of levels) {
    const intervals = listIntervals(ring, y);
    fullLengthM += sum(intervals, ([from, to]) => Math.max(0, to - from - 1));
    await addPasses(y, intervals);
  }
  for (const offset of FILL_OFFSETS) {
    for (const level of [levels[0] - spacingM, ...levels]) {
      await task.checkpoint();
      const y = level + offset * spacingM;
      let gaps = listIntervals(ring, y);
      for (const other of placed) {
        const reachM = Math.sqrt(
          (MAX_GAP * spacingM) ** 2 - (other.y - y) ** 2,
        );
        if (reachM >= 0) {
          gaps = subtractInterval(gaps, [
            other.interval[0] - reachM,
            other.interval[1] + reachM,
          ]);
        }
      }
      await addPasses(y, gaps);
    }
  }
  return {passes: sort(placed, ({y}) => y).map(({pass}) => pass), fullLengthM};
}
