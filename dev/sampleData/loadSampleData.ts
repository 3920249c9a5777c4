import {v4 as createUuid} from 'uuid';

import type {Waypoint} from '../../models/route';
import type {Scan} from '../../models/scan';
import type {Spot} from '../../models/spot';
import type {CatchServices} from '../../services/catches';
import type {CoreServices} from '../../services/core';
import type {Tables} from '../../services/database/Records';
import {getBottom, LANDMARKS} from '../simulators/lake/lake';
import {
  createSampleScans,
  getPastDate,
  SAMPLE_ROUTES,
  SAMPLE_SPOTS,
  SAMPLE_WATER_NAME,
} from './sampleRecords';
import {saveSampleVisits} from './saveSampleVisits';
import {saveSampleRods} from './saveSampleRods';
import {writeSampleScan} from './writeSampleScan';

function createSpots(waterId: string): Spot[] {
  return SAMPLE_SPOTS.map(({position, ageDays, ...fields}) => ({
    ...fields,
    ...position,
    id: createUuid(),
    depthM: Math.round(10 * getBottom(position).depthM) / 10,
    approachPosition: null,
    waterId,
    createdAt: getPastDate(ageDays, 18),
    updatedAt: getPastDate(ageDays, 18),
  }));
}

function findWaypoint(spots: Spot[], name: string): Waypoint {
  const spot = spots.find(candidate => candidate.name === name);
  if (!spot) {
    throw new Error(`A sample route names the unknown spot "${name}"`);
  }
  return {lat: spot.lat, lon: spot.lon, spotId: spot.id, hopperIndexes: []};
}

/** Returns the new water's ID. */
async function saveRecords(
  tables: Tables,
  scans: Omit<Scan, 'waterId'>[],
): Promise<string> {
  const {id: waterId} = await tables.waters.create(
    SAMPLE_WATER_NAME,
    LANDMARKS.launch,
  );
  const spots = createSpots(waterId);
  for (const spot of spots) {
    await tables.spots.save(spot);
  }
  await saveSampleRods(tables, waterId, spots);
  for (const {name, stops} of SAMPLE_ROUTES) {
    const waypoints = stops.map(stop =>
      typeof stop === 'string'
        ? findWaypoint(spots, stop)
        : {...stop, spotId: null},
    );
    await tables.routes.create({name, waypoints, waterId});
  }
  for (const scan of scans) {
    await tables.scans.save({...scan, waterId});
  }
  await saveSampleVisits(tables, waterId, spots);
  return waterId;
}

/** Adds the simulators' lake, surveyed, with spots, routes, swims, rods and catches. Does nothing when it is already there. */
export async function loadSampleData({
  adapters,
  currentWater,
  photoLibrary,
  records,
}: CoreServices & CatchServices): Promise<void> {
  if ((await records.waters.count({search: SAMPLE_WATER_NAME})) > 0) {
    return;
  }
  const scans: Omit<Scan, 'waterId'>[] = [];
  for (const sampleScan of createSampleScans()) {
    scans.push(await writeSampleScan(adapters.files, sampleScan));
  }
  await currentWater.switchTo(
    await records.transaction(tables => saveRecords(tables, scans)),
  );
  for (const {id} of (await records.catches.listPersonalBests()).slice(0, 3)) {
    const jpeg = await photoLibrary.pick('library');
    if (jpeg) {
      await photoLibrary.add(id, jpeg);
    }
  }
}
