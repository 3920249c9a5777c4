import {sum} from 'd3-array';
import {v4 as createUuid} from 'uuid';

import type {FileAdapter} from '../../../adapters/storage';
import type {MapAreaKind} from '../../../models/mapArea';
import type {DepthUnit} from '../../../models/settings';
import type {Task} from '../../common/Task';
import type {AttachmentJournal} from '../../database/AttachmentJournal';
import type {Records} from '../../database/Records';
import type {ScanLibrary} from '../../scans/ScanLibrary';
import {getScanFilePath} from '../../scans/storage/scanFiles';
import {omitClippingShorelines} from '../sharing/omitClippingShorelines';
import {fitName} from './fitText';
import {getDepthScale} from './getDepthScale';
import {resolveAreas} from './planAreas';
import type {ImportPlan, PlannedRoute} from './planImport';
import {saveRecords, type NewRecords, type WaterTarget} from './saveRecords';
import {writeTrack} from './writeTrack';

/** A database row takes about as long to save as this many soundings. */
const SOUNDINGS_PER_RECORD = 50;

export type LongRouteHandling = 'simplify' | 'split';

export interface ImportOptions {
  water: WaterTarget;
  longRoutes: LongRouteHandling;
  /** Applies only when the file names no unit. */
  depthUnit: DepthUnit;
  /** For the polygons whose kind the file leaves open. */
  areaKind: MapAreaKind;
}

export interface ImportResult {
  spotCount: number;
  launchSiteCount: number;
  routeCount: number;
  areaCount: number;
  scanCount: number;
  soundingCount: number;
  /** True when a shared shoreline would have clipped the water's stored scans. */
  isShorelineOmitted: boolean;
  /** Null when the records were assigned by position. */
  waterId: string | null;
}

interface Dependencies {
  files: FileAdapter;
  records: Records;
  journal: AttachmentJournal;
  scanLibrary: Pick<ScanLibrary, 'open'>;
}

/** The routes that would be saved. */
function resolveRoutes(
  routes: PlannedRoute[],
  longRoutes: LongRouteHandling,
): NewRecords['routes'] {
  return routes.flatMap(({id, name, parts, simplified}) => {
    if (simplified && longRoutes === 'split') {
      return parts.map((points, index) => ({
        name: fitName(name, ` ${index + 1}/${parts.length}`),
        points,
      }));
    }
    return [{id, name, points: simplified?.points ?? parts[0]}];
  });
}

/** Adds everything in `plan`, or nothing when it fails or is cancelled. */
export async function commitImport(
  {files, records, journal, scanLibrary}: Dependencies,
  plan: ImportPlan,
  options: ImportOptions,
  task: Task,
): Promise<ImportResult> {
  const {launchSites} = plan;
  const routes = resolveRoutes(plan.routes, options.longRoutes);
  const plannedAreas = resolveAreas(plan.areas, options.areaKind);
  const areas =
    options.water.type === 'existing'
      ? await omitClippingShorelines(
          {records, scanLibrary},
          plannedAreas,
          options.water.waterId,
          task,
        )
      : plannedAreas;
  const soundingCount = sum(plan.tracks, track => track.soundingCount);
  const addProgress = task.trackProgress(
    sum(
      plan.tracks,
      track => track.echoLog?.frameCount ?? track.soundingCount,
    ) +
      [plan.spots, launchSites, routes, areas, plan.tracks].flat().length *
        SOUNDINGS_PER_RECORD,
  );
  const spots = plan.spots.map(spot => ({
    ...spot,
    depthM: spot.depthM && spot.depthM * getDepthScale(spot, options.depthUnit),
  }));
  const scanIds = plan.tracks.map(() => createUuid());

  return journal.run(scanIds.map(getScanFilePath), async () => {
    const scans: NewRecords['scans'] = [];
    for (const [index, track] of plan.tracks.entries()) {
      const depthScale = getDepthScale(track, options.depthUnit);
      const scan = await writeTrack(
        files,
        {scanId: scanIds[index], track, depthScale, onRowsWritten: addProgress},
        task,
      );
      scans.push({scan, track});
    }

    const waterId = await records.transaction(tables =>
      saveRecords(
        tables,
        {spots, launchSites, routes, areas, scans},
        {
          target: options.water,
          onRecordSaved: () => addProgress(SOUNDINGS_PER_RECORD),
        },
        task,
      ),
    );
    return {
      spotCount: plan.spots.length,
      launchSiteCount: launchSites.length,
      routeCount: routes.length,
      areaCount: areas.length,
      scanCount: scans.length,
      soundingCount,
      isShorelineOmitted: areas.length < plannedAreas.length,
      waterId,
    };
  });
}
