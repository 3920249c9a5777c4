import {getDistanceM} from '../../models/geometry';
import type {Position} from '../../models/position';
import type {Scan} from '../../models/scan';
import {WATER_RADIUS_M} from '../../models/water';
import type {CoreServices} from '../core';
import type {DepthMapServices} from '../depthMap';

/** Locating a scan reads its index, so only the newest are considered. */
const MAX_CANDIDATE_SCAN_COUNT = 20;

type Dependencies = Pick<CoreServices, 'currentWater' | 'records'> &
  Pick<DepthMapServices, 'scanSeries'>;

/** Creates the current water at `position`, and gives it the unassigned records that lie on it. */
export async function nameWater(
  {currentWater, records, scanSeries}: Dependencies,
  name: string,
  position: Position,
): Promise<void> {
  const isOnWater = (other: Position | undefined): boolean =>
    other !== undefined && getDistanceM(position, other) <= WATER_RADIUS_M;
  // An unreadable scan stays unassigned; its own screen reports the damage.
  const locateScan = (scan: Scan): Promise<Position | undefined> =>
    scanSeries.load(scan).then(
      ({track}) => track.at(0),
      () => undefined,
    );

  const scanIds: string[] = [];
  const query = {waterId: null, limit: MAX_CANDIDATE_SCAN_COUNT};
  for (const scan of await records.scans.list(query)) {
    if (isOnWater(await locateScan(scan))) {
      scanIds.push(scan.id);
    }
  }

  const water = await records.transaction(async tables => {
    const created = await tables.waters.create(name, position);
    const changes = {waterId: created.id};
    for (const id of scanIds) {
      await tables.scans.update(id, changes);
    }
    for (const spot of await tables.spots.list({waterId: null})) {
      if (isOnWater(spot)) {
        await tables.spots.update(spot.id, changes);
      }
    }
    for (const route of await tables.routes.list({waterId: null})) {
      if (isOnWater(route.waypoints.at(0))) {
        await tables.routes.update(route.id, changes);
      }
    }
    return created;
  });
  await currentWater.select(water.id);
}
