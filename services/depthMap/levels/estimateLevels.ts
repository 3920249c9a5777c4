import {
  getStatedLevelM,
  groupByReference,
  hasTypedLevel,
  type LevelScan,
  type ScanLevel,
  type ScanLevels,
} from '../../../models/waterLevel';
import type {ScanCells} from '../reduction/ScanCells';
import {compareGrids} from './compareGrids';
import {DepthGrid} from './DepthGrid';

/** A smaller difference is within the error of the estimate. */
const MIN_LEVEL_M = 0.025;

export interface ReducedScan extends LevelScan {
  cells: ScanCells;
}

/** The scans of one visit that have no typed level. */
interface Visit {
  scans: ReducedScan[];
  /** Of another scan of the visit, less the level that its sender had. */
  typedLevelM: number | undefined;
  grid: DepthGrid;
  tileKeys: Set<string>;
  /** False while the reference has not grown near the visit since they were compared. */
  isComparable: boolean;
}

function* addScans(
  grid: DepthGrid,
  scans: ReducedScan[],
): Generator<void, DepthGrid> {
  for (const scan of scans) {
    for (const {records} of scan.cells.values()) {
      grid.addCells(records, scan.transducerOffsetM - getStatedLevelM(scan));
      yield;
    }
  }
  return grid;
}

function* listVisits(scanGroups: ReducedScan[][]): Generator<void, Visit[]> {
  const visits: Visit[] = [];
  for (const group of scanGroups) {
    const scans = group.filter(scan => !hasTypedLevel(scan));
    const typed = group.find(hasTypedLevel);
    if (scans.length > 0) {
      visits.push({
        scans,
        typedLevelM:
          typed && typed.levelOffsetM - (typed.sharedLevel?.levelM ?? 0),
        grid: yield* addScans(new DepthGrid(), scans),
        tileKeys: new Set(scans.flatMap(scan => [...scan.cells.keys()])),
        isComparable: true,
      });
    }
  }
  return visits;
}

/** To whole centimetres, so that a small change of the reference rebuilds few tiles. */
function roundLevel(levelM: number): number {
  return Math.abs(levelM) < MIN_LEVEL_M ? 0 : Math.round(levelM * 100) / 100;
}

/** The level that a scan has as a part of the reference. */
function getInitialLevel(scan: ReducedScan): ScanLevel {
  const levelM = getStatedLevelM(scan);
  if (hasTypedLevel(scan)) {
    return {levelM, source: 'typed'};
  }
  if (scan.cells.size === 0) {
    return {levelM, source: 'unknown'};
  }
  return {levelM, source: levelM === 0 ? 'reference' : 'estimated'};
}

/** The oldest visit that overlaps the reference, or else the oldest of all. */
function* findNextLevel(
  visits: Visit[],
  reference: DepthGrid,
): Generator<void, [Visit, ScanLevel]> {
  for (const visit of visits.filter(({isComparable}) => isComparable)) {
    visit.isComparable = false;
    const levelM = yield* compareGrids(visit.grid, reference);
    if (levelM !== null) {
      return [visit, {levelM: roundLevel(levelM), source: 'estimated'}];
    }
  }
  const {typedLevelM} = visits[0];
  return [
    visits[0],
    typedLevelM === undefined
      ? {levelM: 0, source: 'unknown'}
      : {levelM: typedLevelM, source: 'estimated'},
  ];
}

/**
 * The level of each of a water's scans, which are given oldest first. The first visit and the
 * typed levels form the reference, and each visit that overlaps it is compared and joins it.
 */
export function* estimateLevels(
  scans: ReducedScan[],
): Generator<void, ScanLevels> {
  const levels: Record<string, ScanLevel> = {};
  for (const scan of scans) {
    levels[scan.id] = getInitialLevel(scan);
  }
  const [firstGroup = [], ...laterGroups] = groupByReference(
    scans.filter(scan => scan.cells.size > 0),
  );
  let visits = yield* listVisits(laterGroups);
  if (visits.length === 0) {
    return levels;
  }

  const reference = yield* addScans(new DepthGrid(), [
    ...firstGroup,
    ...laterGroups.flat().filter(hasTypedLevel),
  ]);
  while (visits.length > 0) {
    const [visit, level] = yield* findNextLevel(visits, reference);
    for (const scan of visit.scans) {
      levels[scan.id] = {
        ...level,
        levelM: level.levelM + getStatedLevelM(scan),
      };
    }
    reference.addGrid(visit.grid, -level.levelM);
    visits = visits.filter(other => other !== visit);
    for (const other of visits) {
      other.isComparable ||= [...other.tileKeys].some(key =>
        visit.tileKeys.has(key),
      );
    }
    yield;
  }
  return levels;
}
