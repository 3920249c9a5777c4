import {getDistanceM} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import {SOUNDING_BATCH_SIZE} from '../../../models/soundings';
import type {Task} from '../../common/Task';
import type {ScanReader} from '../../scans/storage/ScanReader';

/** A scan starts and ends at Home, a swim or a spot. */
const END_RADIUS_M = 10;
/** A boat that needs longer for a step is at rest, and its position only wanders. */
const STEP_LENGTH_M = 1.5;
const MAX_STEP_DURATION_MS = 5000;
/** A slow drift and a sparse log keep their soundings at this spacing. */
const SLOW_SPACING_M = 5;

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

/** The pings of a scan without those at its two ends and those at rest, which would mark Home and the angler's spots. */
export async function selectPings(
  reader: ScanReader,
  task: Task,
): Promise<PingRange[]> {
  const ends: Fix[] = [];
  await forEachFix(reader, task, fix => {
    ends[0] ??= fix;
    ends[1] = fix;
  });

  const ranges: PingRange[] = [];
  const addRange = (start: number, end: number): void => {
    const last = ranges.at(-1);
    if (last && start <= last.end) {
      last.end = end;
    } else {
      ranges.push({start, end});
    }
  };
  let stepStart: Fix | null = null;
  let lastSelected = ends[0];
  await forEachFix(reader, task, fix => {
    if (ends.some(end => getDistanceM(end, fix) < END_RADIUS_M)) {
      stepStart = null;
      return;
    }
    if (stepStart && getDistanceM(stepStart, fix) < STEP_LENGTH_M) {
      return;
    }
    if (stepStart && fix.timeMs - stepStart.timeMs <= MAX_STEP_DURATION_MS) {
      addRange(stepStart.index, fix.index + 1);
      lastSelected = fix;
    } else if (getDistanceM(lastSelected, fix) >= SLOW_SPACING_M) {
      addRange(fix.index, fix.index + 1);
      lastSelected = fix;
    }
    stepStart = fix;
  });
  return ranges;
}
