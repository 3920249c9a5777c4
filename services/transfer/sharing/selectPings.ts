import {greatest, max} from 'd3-array';

import {getDistanceM, getPathLengthM} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import {PathSimplifier} from '../../../models/simplifyPath';
import {SOUNDING_BATCH_SIZE} from '../../../models/soundings';
import type {Task} from '../../common/Task';
import type {ScanReader} from '../../scans/storage/ScanReader';
import {findParallelPasses} from './findParallelPasses';
import {isNear} from './isNear';

/** A scan starts and ends at Home, a swim or a spot. */
const END_RADIUS_M = 10;
/** A boat that needs longer for a step is at rest, and its position only wanders. */
const STEP_LENGTH_M = 1.5;
const MAX_STEP_DURATION_MS = 5000;
/** A slow drift and a sparse log keep their soundings at this spacing. */
const SLOW_SPACING_M = 5;
/** Of a track's length to its reach: 2 for straight out and back, and far more for a survey. */
const MAX_TRIP_DETOUR_RATIO = 4;
const TARGET_RADIUS_M = 8;
/** A track that deviates this far from a straight line has a corner. */
const CORNER_TOLERANCE_M = 3;
/** Bounds the time and memory of one search for corners. The steps cover 3 km or more. */
const MAX_STEP_COUNT = 2000;
/** A winding track hides a target among more corners than this. */
const MAX_CORNERS_PER_TARGET = 8;

/** Ping indexes `[start, end)`. */
export interface PingRange {
  start: number;
  end: number;
}

interface Fix extends Position {
  index: number;
  timeMs: number;
}

/** Visits each ping whose position differs from the previous one. */
function forEachFix(
  reader: ScanReader,
  task: Task,
  visit: (fix: Fix) => void,
): Promise<void> {
  let fix: Fix | null = null;
  const visitBatch = async (start: number, end: number): Promise<void> => {
    const {count, lat, lon, timeMs} = await reader.readSoundings(
      start,
      end - start,
    );
    for (let index = 0; index < count; index++) {
      const isNew = lat[index] !== fix?.lat || lon[index] !== fix.lon;
      if (isNew && !Number.isNaN(lat[index] + lon[index])) {
        fix = {
          index: start + index,
          lat: lat[index],
          lon: lon[index],
          timeMs: timeMs[index],
        };
        visit(fix);
      }
    }
  };
  return task.forEachBatch(reader.frameCount, visitBatch, SOUNDING_BATCH_SIZE);
}

/** Whether `path` points at `targets`: it is direct and turns or ends at one, or many of its corners lie at them. */
function isTrip(
  path: Position[],
  ends: Position[],
  targets: Position[],
): boolean {
  const corners = path.slice(1, -1);
  const hitCount = [...new Set([...corners, ...ends])].filter(position =>
    targets.some(target => isNear(target, position, TARGET_RADIUS_M)),
  ).length;
  const reachM = max(path, position => getDistanceM(path[0], position)) ?? 0;
  return (
    hitCount > 0 &&
    (getPathLengthM(path) <= MAX_TRIP_DETOUR_RATIO * reachM ||
      corners.length <= MAX_CORNERS_PER_TARGET * hitCount)
  );
}

/** A part of a track between two visits to the scan's ends. */
class Excursion {
  /** Without the pings at rest. */
  private readonly ranges: PingRange[] = [];
  /** The start and the corners, up to the first of `steps`. */
  private readonly path: Fix[];
  private steps: Fix[];
  private stepStart: Fix;
  private lastSelected: Fix;

  constructor(start: Fix) {
    this.path = [start];
    this.steps = [start];
    this.stepStart = start;
    this.lastSelected = start;
  }

  addFix(fix: Fix): void {
    const {stepStart} = this;
    if (getDistanceM(stepStart, fix) < STEP_LENGTH_M) {
      return;
    }
    if (fix.timeMs - stepStart.timeMs <= MAX_STEP_DURATION_MS) {
      this.selectRange(stepStart.index, fix);
    } else if (getDistanceM(this.lastSelected, fix) >= SLOW_SPACING_M) {
      this.selectRange(fix.index, fix);
    }
    this.stepStart = fix;
  }

  /** Without trips to `targets`. Parallel passes stay whole, since a gap would mark a target. */
  listSharedRanges(targets: Position[], scanEnds: Position[]): PingRange[] {
    this.flushSteps();
    const {path, ranges} = this;
    const passes = findParallelPasses(path);
    if (!passes) {
      const farthest = greatest(path, fix => getDistanceM(path[0], fix));
      const ends = [farthest ?? path[0], ...scanEnds];
      return isTrip(path, ends, targets) ? [] : ranges;
    }
    const {firstIndex, lastIndex} = passes;
    const wayOut = path.slice(0, firstIndex + 1);
    const wayBack = path.slice(lastIndex);
    const minStart = isTrip(wayOut, scanEnds, targets)
      ? path[firstIndex].index
      : 0;
    const maxEnd = isTrip(wayBack, scanEnds, targets)
      ? path[lastIndex].index + 1
      : Infinity;
    return ranges
      .map(({start, end}) => ({
        start: Math.max(start, minStart),
        end: Math.min(end, maxEnd),
      }))
      .filter(({start, end}) => start < end);
  }

  private flushSteps(): void {
    const simplifier = new PathSimplifier(this.steps, MAX_STEP_COUNT);
    this.path.push(...simplifier.simplify(CORNER_TOLERANCE_M).points.slice(1));
    this.steps = [this.lastSelected];
  }

  private selectRange(start: number, lastFix: Fix): void {
    const previous = this.ranges.at(-1);
    if (previous && start <= previous.end) {
      previous.end = lastFix.index + 1;
    } else {
      this.ranges.push({start, end: lastFix.index + 1});
    }
    this.lastSelected = lastFix;
    if (this.steps.push(lastFix) === MAX_STEP_COUNT) {
      this.flushSteps();
    }
  }
}

/** The pings of a scan without those that would mark Home or a spot: at its two ends, at rest, and on trips to `secretTargets`. */
export async function selectPings(
  reader: ScanReader,
  secretTargets: Position[],
  task: Task,
): Promise<PingRange[]> {
  const ends: Fix[] = [];
  await forEachFix(reader, task, fix => {
    ends[0] ??= fix;
    ends[1] = fix;
  });

  const excursions: Excursion[] = [];
  let current: Excursion | null = null;
  await forEachFix(reader, task, fix => {
    if (ends.some(end => isNear(end, fix, END_RADIUS_M))) {
      current = null;
    } else if (current) {
      current.addFix(fix);
    } else {
      current = new Excursion(fix);
      excursions.push(current);
    }
  });

  const rangeLists: PingRange[][] = [];
  for (const excursion of excursions) {
    await task.checkpoint();
    rangeLists.push(excursion.listSharedRanges(secretTargets, ends));
  }
  return rangeLists.flat();
}
