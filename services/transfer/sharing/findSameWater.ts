import {greatest, groups} from 'd3-array';

import type {Position} from '../../../models/position';
import {getScanKey} from '../../../models/scan';
import type {Task} from '../../common/Task';
import type {Tables} from '../../database/Records';
import type {FileContents} from '../import/parsedFile';
import {listAll} from '../listAll';

const SAMPLE_POSITION_COUNT = 40;

/** The stored water that is the same lake as a shared one. */
export async function findSameWater(
  tables: Tables,
  contents: FileContents,
  task: Task,
): Promise<string | undefined> {
  const commonIds = await listWatersOfCommonRecords(tables, contents, task);
  const waterIds =
    commonIds.length > 0
      ? commonIds
      : await listWatersAt(tables, samplePositions(contents), task);
  const votes = groups(waterIds, id => id);
  return greatest(votes, ([, ids]) => ids.length)?.[0];
}

/** One ID for each stored record that the file also holds. */
async function listWatersOfCommonRecords(
  tables: Tables,
  {tracks, spots, areas = []}: FileContents,
  task: Task,
): Promise<string[]> {
  const scanKeys = new Set(tracks.map(track => track.importKey));
  const ids = new Set([...spots, ...areas].map(record => record.id));
  const scans = await listAll(tables.scans, task);
  const records = [
    ...(await listAll(tables.spots, task)),
    ...(await listAll(tables.mapAreas, task)),
  ];
  return [
    ...scans.filter(scan => scanKeys.has(getScanKey(scan))),
    ...records.filter(record => ids.has(record.id)),
  ].flatMap(record => record.waterId ?? []);
}

/** One ID for each position with a water. A water with a shoreline ends there, which tells neighbouring lakes apart. */
async function listWatersAt(
  {mapAreas, waters}: Tables,
  positions: Position[],
  task: Task,
): Promise<string[]> {
  const boundedIds = new Set(
    (await listAll(mapAreas, task))
      .filter(area => area.kind === 'shoreline')
      .map(area => area.waterId),
  );
  const enclosingIds: string[] = [];
  const nearestIds: string[] = [];
  for (const position of positions) {
    await task.checkpoint();
    enclosingIds.push(...(await mapAreas.findEnclosingWaterIds(position)));
    const nearbyIds = await waters.findNearbyIds(position);
    nearestIds.push(...nearbyIds.filter(id => !boundedIds.has(id)).slice(0, 1));
  }
  return enclosingIds.length > 0 ? enclosingIds : nearestIds;
}

function samplePositions(contents: FileContents): Position[] {
  const {tracks, spots, routes, launchSites = [], areas = []} = contents;
  const positions = [
    ...tracks.flatMap(({soundings: {lat, lon}}) =>
      Array.from(lat, (value, index) => ({lat: value, lon: lon[index]})),
    ),
    ...spots,
    ...launchSites,
    ...routes.map(route => route.points[0]),
    ...areas.flatMap(area => takeSample(area.corners)),
  ];
  return takeSample(positions);
}

function takeSample(positions: Position[]): Position[] {
  const stride = Math.ceil(positions.length / SAMPLE_POSITION_COUNT);
  return positions.filter((_, index) => index % stride === 0);
}
