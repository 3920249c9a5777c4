import {getDistanceM} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import {PathSimplifier} from '../../../models/simplifyPath';
import {SOUNDING_BATCH_SIZE} from '../../../models/soundings';
import type {Task} from '../../common/Task';
import type {ScanReader} from '../../scans/storage/ScanReader';
import {hasParallelPasses} from './hasParallelPasses';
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
/** These two limit the cost of a survey. The steps cover 3 km or more. */
const MAX_TRIP_STEP_COUNT = 2000;
const MAX_TRIP_CORNER_COUNT = 32;
/** A winding trip has up to this many corners for each one where it stops at a target. */
const MAX_CORNERS_PER_VISIT = 8;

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

function isNearAny(position: Position, others: Position[]): boolean {
  return others.some(other => isNear(other, position, TARGET_RADIUS_M));
}

/** A part of a track between two visits to the scan's ends. */
class Excursion {
  /** Without the pings at rest. */
  readonly ranges: PingRange[] = [];
  private readonly path: Position[];
  private readonly stops: Position[] = [];
  private stepStart: Fix;
  private lastSelected: Fix;
  private farthest: Fix;
  private reachM = 0;
  private lengthM = 0;

  constructor(private readonly start: Fix) {
    this.path = [start];
    this.stepStart = start;
    this.lastSelected = start;
    this.farthest = start;
  }

  addFix(fix: Fix): void {
    const {stepStart} = this;
    if (getDistanceM(stepStart, fix) < STEP_LENGTH_M) {
      return;
    }
    if (fix.timeMs - stepStart.timeMs <= MAX_STEP_DURATION_MS) {
      this.selectRange(stepStart.index, fix);
    } else {
      if (this.path.length < MAX_TRIP_STEP_COUNT) {
        this.stops.push(stepStart);
      }
      if (getDistanceM(this.lastSelected, fix) >= SLOW_SPACING_M) {
        this.selectRange(fix.index, fix);
      }
    }
    this.stepStart = fix;
  }

  /** Whether its shape points at one of `targets`: it leads there, turns there, or comes from there. */
  isTripTo(targets: Position[], scanEnds: Position[]): boolean {
    const corners = this.listCorners();
    if (hasParallelPasses(corners)) {
      return false;
    }
    if (this.lengthM <= MAX_TRIP_DETOUR_RATIO * this.reachM) {
      return [this.farthest, ...scanEnds, ...corners].some(position =>
        isNearAny(position, targets),
      );
    }
    const isSurvey =
      this.path.length === MAX_TRIP_STEP_COUNT ||
      corners.length > MAX_TRIP_CORNER_COUNT;
    const visitCount = corners.filter(
      corner => isNearAny(corner, targets) && isNearAny(corner, this.stops),
    ).length;
    return (
      !isSurvey &&
      visitCount > 0 &&
      corners.length <= MAX_CORNERS_PER_VISIT * visitCount
    );
  }

  private listCorners(): Position[] {
    const simplifier = new PathSimplifier(this.path, MAX_TRIP_CORNER_COUNT + 2);
    return simplifier.simplify(CORNER_TOLERANCE_M).points.slice(1, -1);
  }

  private selectRange(start: number, lastFix: Fix): void {
    const previous = this.ranges.at(-1);
    if (previous && start <= previous.end) {
      previous.end = lastFix.index + 1;
    } else {
      this.ranges.push({start, end: lastFix.index + 1});
    }
    this.lengthM += getDistanceM(this.lastSelected, lastFix);
    this.lastSelected = lastFix;
    if (this.path.length < MAX_TRIP_STEP_COUNT) {
      this.path.push(lastFix);
    }
    const distanceM = getDistanceM(this.start, lastFix);
    if (distanceM > this.reachM) {
      this.reachM = distanceM;
      this.farthest = lastFix;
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
    if (!excursion.isTripTo(secretTargets, ends)) {
      rangeLists.push(excursion.ranges);
    }
  }
  return rangeLists.flat();
}
