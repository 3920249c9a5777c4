import type {FileAdapter} from '../../adapters/storage';
import {getDistanceM} from '../../models/geometry';
import {logEvent} from '../../models/log';
import {type Position, toPosition} from '../../models/position';
import {getVisitFilter} from '../../models/visit';
import {WATER_RADIUS_M, type Water} from '../../models/water';
import type {Records} from '../database/Records';
import {readFirstPosition} from '../scans/storage/readFirstPosition';

/** Locating a scan reads its index, so only the newest are considered. */
const MAX_CANDIDATE_SCAN_COUNT = 20;

/** Creates a water, and assigns to it the unassigned records within `WATER_RADIUS_M` of `position`. */
export async function createWater(
  {records, files}: {records: Records; files: FileAdapter},
  name: string,
  position: Position | null,
): Promise<Water> {
  if (position === null) {
    return records.waters.create(name, null);
  }
  const isOnWater = (other?: Position | null): boolean =>
    !!other && getDistanceM(position, other) <= WATER_RADIUS_M;

  const scanIds: string[] = [];
  const query = {waterId: null, limit: MAX_CANDIDATE_SCAN_COUNT};
  for (const {id, filePath} of await records.scans.list(query)) {
    // An unreadable scan stays unassigned; its own screen reports the damage.
    const position = await readFirstPosition(files, filePath).catch(error => {
      logEvent(`Failed to read scan ${id}`, error);
      return null;
    });
    if (isOnWater(position)) {
      scanIds.push(id);
    }
  }

  return records.transaction(async tables => {
    const water = await tables.waters.create(name, position);
    const changes = {waterId: water.id};
    for (const id of scanIds) {
      await tables.scans.update(id, changes);
    }
    for (const table of [
      tables.spots,
      tables.launchSites,
      tables.baitDrops,
      tables.catches,
    ]) {
      for (const record of await table.list({waterId: null})) {
        if (isOnWater(toPosition(record))) {
          await table.update(record.id, changes);
        }
      }
    }
    for (const route of await tables.routes.list({waterId: null})) {
      if (isOnWater(route.waypoints.at(0))) {
        await tables.routes.update(route.id, changes);
      }
    }
    // A visit has no position, and follows its records.
    for (const visit of await tables.visits.list({waterId: null})) {
      for (const table of [tables.scans, tables.baitDrops, tables.catches]) {
        if ((await table.count({...getVisitFilter(visit), ...changes})) > 0) {
          await tables.visits.update(visit.id, changes);
        }
      }
    }
    return water;
  });
}
