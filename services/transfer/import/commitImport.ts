import {sum} from 'd3-array';
import {v4 as createUuid} from 'uuid';

import type {FileAdapter} from '../../../adapters/storage';
import type {Position} from '../../../models/position';
import type {Scan} from '../../../models/scan';
import type {DepthUnit} from '../../../models/settings';
import {fromDepthUnit} from '../../../models/units';
import type {Records, Tables} from '../../database/Records';
import {getScanFilePath} from '../../scans/scanFiles';
import type {ScanFileJournal} from '../ScanFileJournal';
import type {Task} from '../Task';
import {fitName} from './fitText';
import {
  getFirstPosition,
  getPositionKey,
  type ImportPlan,
  type PlannedRoute,
} from './planImport';
import {writeTrack} from './writeTrack';

/** A database row takes about as long to save as this many soundings. */
const SOUNDINGS_PER_RECORD = 50;

export type WaterTarget =
  /** Each record goes to the water in range of it, or stays unassigned. */
  | {type: 'nearest'}
  | {type: 'existing'; waterId: string}
  | {type: 'new'; name: string};

export type LongRouteHandling = 'simplify' | 'split';

export interface ImportOptions {
  water: WaterTarget;
  longRoutes: LongRouteHandling;
  /** Applies only when the file names no unit. */
  depthUnit: DepthUnit;
}

export interface ImportResult {
  spotCount: number;
  routeCount: number;
  soundingCount: number;
  /** Null when the records were assigned by position. */
  waterId: string | null;
}

interface Dependencies {
  files: FileAdapter;
  records: Records;
  journal: ScanFileJournal;
}

interface NamedPath {
  name: string;
  points: Position[];
}

/** The routes that would be saved. */
export function resolveRoutes(
  routes: PlannedRoute[],
  longRoutes: LongRouteHandling,
): NamedPath[] {
  return routes.flatMap(({name, parts, simplified}) => {
    if (simplified && longRoutes === 'split') {
      return parts.map((points, index) => ({
        name: fitName(name, ` ${index + 1}/${parts.length}`),
        points,
      }));
    }
    return [{name, points: simplified?.points ?? parts[0]}];
  });
}

/** Adds everything in `plan`, or nothing when it fails or is cancelled. */
export function commitImport(
  {files, records, journal}: Dependencies,
  plan: ImportPlan,
  options: ImportOptions,
  task: Task,
): Promise<ImportResult> {
  const routes = resolveRoutes(plan.routes, options.longRoutes);
  const soundingCount = sum(plan.tracks, track => track.soundings.count);
  const addProgress = task.trackProgress(
    soundingCount + (plan.spots.length + routes.length) * SOUNDINGS_PER_RECORD,
  );
  const depthScale = plan.isDepthUnitAssumed
    ? fromDepthUnit(1, options.depthUnit)
    : 1;
  const scanIds = plan.tracks.map(() => createUuid());

  return journal.run(scanIds.map(getScanFilePath), async () => {
    const scans: {scan: Omit<Scan, 'waterId'>; position: Position}[] = [];
    for (const [index, track] of plan.tracks.entries()) {
      const scan = await writeTrack(
        files,
        {scanId: scanIds[index], track, depthScale, onRowsWritten: addProgress},
        task,
      );
      const {lat, lon} = track.soundings;
      scans.push({scan, position: {lat: lat[0], lon: lon[0]}});
    }

    return records.transaction(async tables => {
      const waterId = await prepareWater(tables, options.water, plan);
      const findWaterId = async (position: Position): Promise<string | null> =>
        waterId ?? (await tables.waters.findNearbyIds(position)).at(0) ?? null;
      const finishRecord = (): Promise<void> => {
        addProgress(SOUNDINGS_PER_RECORD);
        return task.checkpoint();
      };

      const now = new Date().toISOString();
      const spotIds = new Map<string, string>();
      for (const spot of plan.spots) {
        const id = createUuid();
        await tables.spots.save({
          ...spot,
          id,
          waterId: await findWaterId(spot),
          createdAt: spot.createdAt ?? now,
          updatedAt: now,
        });
        spotIds.set(getPositionKey(spot), id);
        await finishRecord();
      }
      for (const {name, points} of routes) {
        await tables.routes.create({
          name,
          waterId: await findWaterId(points[0]),
          waypoints: points.map(point => ({
            ...point,
            spotId: spotIds.get(getPositionKey(point)) ?? null,
          })),
        });
        await finishRecord();
      }
      for (const {scan, position} of scans) {
        await tables.scans.save({
          ...scan,
          waterId: await findWaterId(position),
        });
        await task.checkpoint();
      }
      return {
        spotCount: plan.spots.length,
        routeCount: routes.length,
        soundingCount,
        waterId,
      };
    });
  });
}

/** The one water that gets all records, created if need be; null when they are assigned by position. */
async function prepareWater(
  {waters}: Tables,
  target: WaterTarget,
  plan: ImportPlan,
): Promise<string | null> {
  const position = getFirstPosition(plan);
  if (target.type === 'nearest' || !position) {
    return null;
  }
  if (target.type === 'new') {
    return (await waters.create(target.name, position)).id;
  }
  await waters.setMissingPosition(target.waterId, position);
  return target.waterId;
}
