import {getBounds} from '../../../models/geometry';
import {isLandKind, type MapArea} from '../../../models/mapArea';
import type {Bounds} from '../../../models/position';
import type {Task} from '../../common/Task';
import type {Tables} from '../../database/Records';
import {fitName} from '../import/fitText';
import type {ParsedArea, ParsedFile, ParsedRecord} from '../import/parsedFile';
import type {SkipLog, SkipReason} from '../import/SkipLog';
import {listAll} from '../listAll';

/** Two tracings of one bank have bounds that overlap by more than this share. */
const MIN_OVERLAP_SHARE = 0.6;

/**
 * A shared record keeps its ID, so it is recognised after either angler has edited it.
 * A bank or an island that the angler has marked too is also left out: a second shoreline would widen the first.
 */
export async function omitStoredRecords(
  tables: Tables,
  file: ParsedFile,
  skipLog: SkipLog,
  task: Task,
): Promise<ParsedFile> {
  async function omitStored<Item extends ParsedRecord>(
    items: Item[],
    table: {listIds(): Promise<string[]>},
    reason: SkipReason,
    isStored: (item: Item) => Promise<boolean> = async () => false,
  ): Promise<Item[]> {
    const ids = new Set<string | undefined>(await table.listIds());
    const newItems: Item[] = [];
    for (const item of items) {
      await task.checkpoint();
      if (ids.has(item.id) || (await isStored(item))) {
        skipLog.add(reason, fitName(item.name));
      } else {
        ids.add(item.id);
        newItems.push(item);
      }
    }
    return newItems;
  }

  const {spots, routes, launchSites = [], areas = []} = file;
  const storedAreas = await listAll(tables.mapAreas, task);
  return {
    ...file,
    spots: await omitStored(spots, tables.spots, 'duplicateSpot'),
    routes: await omitStored(routes, tables.routes, 'duplicateRoute'),
    launchSites: await omitStored(
      launchSites,
      tables.launchSites,
      'duplicateLaunchSite',
    ),
    areas: await omitStored(areas, tables.mapAreas, 'duplicateArea', area =>
      isLandStored(area, storedAreas, task),
    ),
  };
}

async function isLandStored(
  area: ParsedArea,
  storedAreas: MapArea[],
  task: Task,
): Promise<boolean> {
  const bounds = getBounds(area.corners);
  for (const {kind, corners} of storedAreas) {
    await task.checkpoint();
    const other = kind === area.kind && isLandKind(kind) && getBounds(corners);
    if (bounds && other && getOverlapShare(bounds, other) > MIN_OVERLAP_SHARE) {
      return true;
    }
  }
  return false;
}

/** Of the larger of the two. */
function getOverlapShare(first: Bounds, second: Bounds): number {
  const getSize = ({south, west, north, east}: Bounds): number =>
    Math.max(0, north - south) * Math.max(0, east - west);
  const overlap = {
    south: Math.max(first.south, second.south),
    west: Math.max(first.west, second.west),
    north: Math.min(first.north, second.north),
    east: Math.min(first.east, second.east),
  };
  return getSize(overlap) / Math.max(getSize(first), getSize(second));
}
