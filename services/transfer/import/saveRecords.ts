import {v4 as createUuid} from 'uuid';

import type {Position} from '../../../models/position';
import type {Scan} from '../../../models/scan';
import type {Task} from '../../common/Task';
import type {Tables} from '../../database/Records';
import {listAll} from '../listAll';
import {findNearestWaters} from './findNearestWaters';
import {groupByWater} from './groupByWater';
import type {
  ParsedLaunchSite,
  ParsedRecord,
  ParsedSpot,
  ParsedTrack,
} from './parsedFile';
import type {ImportedArea} from './planAreas';
import {getPositionKey} from './recordKeys';
import {getStartPosition} from './trackColumns';

export type WaterTarget =
  /** Each record goes to the water in range of it, or stays unassigned; a scan then gets a new water. */
  | {type: 'nearest'}
  | {type: 'existing'; waterId: string}
  | {type: 'new'; name: string};

export interface NewRecords {
  spots: ParsedSpot[];
  launchSites: ParsedLaunchSite[];
  routes: (ParsedRecord & {points: Position[]})[];
  /** These need a target water. */
  areas: ImportedArea[];
  scans: {scan: Omit<Scan, 'waterId'>; track: ParsedTrack}[];
}

/** Call it inside a transaction. Returns the water that got all records, if one did. */
export async function saveRecords(
  tables: Tables,
  {spots, launchSites, routes, areas, scans}: NewRecords,
  {target, onRecordSaved}: {target: WaterTarget; onRecordSaved(): void},
  task: Task,
): Promise<string | null> {
  const tracks = scans.map(({track}) => track);
  const positions = [
    ...tracks.flatMap(track => getStartPosition(track.soundings) ?? []),
    ...areas.map(({corners}) => corners[0]),
    ...spots,
    ...launchSites,
    ...routes.map(({points}) => points[0]),
  ];
  const targetId = await prepareWater(tables, target, positions.at(0));
  const scanWaterIds = await prepareScanWaters(
    tables,
    targetId ? [] : tracks,
    task,
  );
  const nearestIds = await findNearestWaters(
    tables,
    targetId ? [] : positions,
    task,
  );
  const getWaterId = (position: Position): string | null =>
    targetId ?? nearestIds.get(getPositionKey(position)) ?? null;
  const finishRecord = (): Promise<void> => {
    onRecordSaved();
    return task.checkpoint();
  };

  const now = new Date().toISOString();
  const spotIds =
    routes.length > 0
      ? await loadSpotIds(tables, task)
      : new Map<string, string>();
  for (const {isDepthUnitAssumed, ...spot} of spots) {
    const id = await chooseId(tables.spots, spot.id);
    await tables.spots.save({
      ...spot,
      id,
      approachPosition: null,
      waterId: getWaterId(spot),
      createdAt: spot.createdAt ?? now,
      updatedAt: now,
    });
    spotIds.set(getPositionKey(spot), id);
    await finishRecord();
  }
  for (const site of launchSites) {
    await tables.launchSites.save({
      ...site,
      id: await chooseId(tables.launchSites, site.id),
      waterId: getWaterId(site),
      createdAt: now,
    });
    await finishRecord();
  }
  for (const {id, name, points} of routes) {
    await tables.routes.save({
      id: await chooseId(tables.routes, id),
      name,
      shouldReturn: false,
      speedMps: null,
      createdAt: new Date().toISOString(),
      waterId: getWaterId(points[0]),
      waypoints: points.map(point => ({
        ...point,
        spotId: spotIds.get(getPositionKey(point)) ?? null,
        hopperIndexes: [],
      })),
    });
    await finishRecord();
  }
  for (const area of areas) {
    if (targetId === null) {
      throw new Error(`Areas cannot be saved to the target "${target.type}"`);
    }
    await tables.mapAreas.save({
      ...area,
      id: await chooseId(tables.mapAreas, area.id),
      waterId: targetId,
      expiresAt: null,
      createdAt: new Date().toISOString(),
    });
    await finishRecord();
  }
  for (const {scan, track} of scans) {
    await tables.scans.save({
      ...scan,
      waterId: targetId ?? scanWaterIds.get(track) ?? null,
    });
    await finishRecord();
  }
  return targetId;
}

/** A shared record keeps its ID, unless saving it would overwrite a record that came after the preview. */
async function chooseId(
  table: {get(id: string): Promise<unknown>},
  sharedId: string | undefined,
): Promise<string> {
  return sharedId && !(await table.get(sharedId)) ? sharedId : createUuid();
}

/** Creates the target water if it is new; null when records are assigned by position. */
async function prepareWater(
  {waters}: Tables,
  target: WaterTarget,
  position: Position | undefined,
): Promise<string | null> {
  if (target.type === 'nearest') {
    return null;
  }
  if (target.type === 'new') {
    return position ? (await waters.create(target.name, position)).id : null;
  }
  if (position) {
    await waters.setMissingPosition(target.waterId, position);
  }
  return target.waterId;
}

/** A scan without a water would appear on no map, so each group that has none in range gets a new one. */
async function prepareScanWaters(
  tables: Tables,
  tracks: ParsedTrack[],
  task: Task,
): Promise<Map<ParsedTrack, string>> {
  const waterIds = new Map<ParsedTrack, string>();
  for (const group of await groupByWater(tables, tracks, task)) {
    const waterId =
      group.waterId ??
      (await tables.waters.create(group.tracks[0].name, group.position)).id;
    group.tracks.forEach(track => waterIds.set(track, waterId));
  }
  return waterIds;
}

/** By position key. A route's point on a spot is linked to it, so that it moves with the spot. */
async function loadSpotIds(
  {spots}: Tables,
  task: Task,
): Promise<Map<string, string>> {
  const spotIds = new Map<string, string>();
  const storedSpots = await listAll(spots, task);
  await task.forEachIndex(storedSpots.length, index => {
    spotIds.set(getPositionKey(storedSpots[index]), storedSpots[index].id);
  });
  return spotIds;
}
