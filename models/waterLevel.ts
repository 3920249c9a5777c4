import {group as groupBy, min, sort} from 'd3-array';

import {getScanTiming, type Scan} from './scan';

/** Scans with a longer pause between them get separate levels, even within one visit. */
const MAX_GROUP_PAUSE_MS = 8 * 3_600_000;
/** A level counts as today's for this long after its scan. */
const MAX_LEVEL_AGE_MS = 24 * 3_600_000;

export type LevelScan = Pick<
  Scan,
  | 'id'
  | 'deviceId'
  | 'startedAt'
  | 'endedAt'
  | 'timing'
  | 'frameCount'
  | 'levelOffsetM'
  | 'isLevelTyped'
  | 'sharedLevel'
  | 'transducerOffsetM'
>;

/** The height of the water above its reference level during a scan. */
export interface ScanLevel {
  levelM: number;
  /**
   * `reference`: the first level group, which defines the level 0. `estimated`: found from the
   * overlap with other groups. `unknown`: too little overlap, so `levelM` is 0, or what its sender had.
   */
  source: 'typed' | 'reference' | 'estimated' | 'unknown';
}

/** By scan ID. */
export type ScanLevels = Readonly<Record<string, ScanLevel>>;

export function hasTypedLevel(scan: LevelScan): boolean {
  return scan.isLevelTyped || scan.levelOffsetM !== 0;
}

/** A scan's level before its group is compared with the others. */
export function getStatedLevelM(scan: LevelScan): number {
  return hasTypedLevel(scan)
    ? scan.levelOffsetM
    : (scan.sharedLevel?.levelM ?? 0);
}

/** `levels` can be older than `scan`, or be those of another water. */
export function getScanLevel(scan: LevelScan, levels: ScanLevels): ScanLevel {
  if (hasTypedLevel(scan)) {
    return {levelM: scan.levelOffsetM, source: 'typed'};
  }
  const level: ScanLevel | undefined = levels[scan.id];
  return level && level.source !== 'typed'
    ? level
    : {levelM: getStatedLevelM(scan), source: 'unknown'};
}

/** A copy whose `levelOffsetM` is the level that the depth map uses. It is not for storing. */
export function applyLevel(scan: Scan, levels: ScanLevels): Scan {
  return {...scan, levelOffsetM: getScanLevel(scan, levels).levelM};
}

function getEndMs({startedAt, endedAt}: LevelScan): number {
  return Date.parse(endedAt ?? startedAt);
}

/** A file without dates is dated by its import, which says nothing about the water. */
function hasOwnTimes(scan: LevelScan): boolean {
  return getScanTiming(scan) === 'absolute';
}

function continuesGroup(previous: LevelScan, scan: LevelScan): boolean {
  const pauseMs = Date.parse(scan.startedAt) - getEndMs(previous);
  return (
    previous.deviceId === scan.deviceId &&
    pauseMs <= MAX_GROUP_PAUSE_MS &&
    (scan.deviceId !== null ||
      (pauseMs >= 0 && hasOwnTimes(previous) && hasOwnTimes(scan)))
  );
}

/** Groups a water's scans, oldest first, into level groups: one sonar's scans without a long pause, which share a level. */
export function groupByLevel<Item extends LevelScan>(scans: Item[]): Item[][] {
  const groups: Item[][] = [];
  const latestGroups = new Map<string | null, Item[]>();
  for (const scan of scans) {
    const group = latestGroups.get(scan.deviceId);
    if (group && continuesGroup(group[group.length - 1], scan)) {
      group.push(scan);
    } else {
      groups.push([scan]);
      latestGroups.set(scan.deviceId, groups[groups.length - 1]);
    }
  }
  return groups;
}

/**
 * The sets of scans that the depth map raises or lowers as one: each own level group, and the shared scans
 * with one reference. Shared ones are ordered by their arrival, so that they never displace the water's reference.
 */
export function groupByReference<Item extends LevelScan>(
  scans: Item[],
): Item[][] {
  const groups = [
    ...groupBy(scans, scan => scan.sharedLevel?.referenceKey),
  ].flatMap(([key, members]) =>
    key === undefined ? groupByLevel(members) : [members],
  );
  return sort(groups, members =>
    min(members, scan => scan.sharedLevel?.receivedAt ?? scan.startedAt),
  );
}

/** The level of the newest of `scans`, given oldest first, that has one and is from the last day. */
export function findTodayLevelM(
  scans: LevelScan[],
  levels: ScanLevels,
  nowMs: number,
): number | null {
  const scan = scans.findLast(
    candidate =>
      candidate.id in levels &&
      levels[candidate.id].source !== 'unknown' &&
      Math.abs(nowMs - getEndMs(candidate)) <= MAX_LEVEL_AGE_MS &&
      (candidate.deviceId !== null || hasOwnTimes(candidate)),
  );
  return scan ? levels[scan.id].levelM : null;
}
