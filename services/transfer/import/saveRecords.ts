import {v4 as createUuid} from 'uuid';

import type {Position} from '../../../models/position';
import type {Scan} from '../../../models/scan';
import type {Task} from '../../common/Task';
import type {Tables} from '../../database/Records';
import type {ParsedSpot} from './parsedFile';
import type {ImportedArea} from './planAreas';
import {getPositionKey} from './planImport';

export type WaterTarget =
  /** Each record goes to the water in range of it, or stays unassigned. */
  | {type: 'nearest'}
  | {type: 'existing'; waterId: string}
  | {type: 'new'; name: string};

export interface NewRecords {
  spots: ParsedSpot[];
  routes: {name: string; points: Position[]}[];
  /** These need a target water. */
  areas: ImportedArea[];
  scans: {scan: Omit<Scan, 'waterId'>; position: Position | null}[];
}

/** Call it inside a transaction. Returns the water that got all records, if one did. */
export async function saveRecords(
  tables: Tables,
  {spots, routes, areas, scans}: NewRecords,
  {target, onRecordSaved}: {target: WaterTarget; onRecordSaved(): void},
  task: Task,
): Promise<string | null> {
  const positions = [
    ...scans.flatMap(({position}) => position ?? []),
    ...areas.map(({corners}) => corners[0]),
    ...spots,
    ...routes.map(({points}) => points[0]),
  ];
  const targetId = await prepareWater(tables, target, positions.at(0));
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
  const spotIds = new Map<string, string>();
  for (const {isDepthUnitAssumed, ...spot} of spots) {
    const id = createUuid();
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
  for (const {name, points} of routes) {
    await tables.routes.create({
      name,
      waterId: getWaterId(points[0]),
      waypoints: points.map(point => ({
        ...point,
        spotId: spotIds.get(getPositionKey(point)) ?? null,
      })),
    });
    await finishRecord();
  }
  for (const area of areas) {
    if (targetId === null) {
      throw new Error(`Areas cannot be saved to the target "${target.type}"`);
    }
    await tables.mapAreas.create({...area, waterId: targetId, expiresAt: null});
    await finishRecord();
  }
  for (const {scan, position} of scans) {
    await tables.scans.save({
      ...scan,
      waterId: position ? getWaterId(position) : targetId,
    });
    await finishRecord();
  }
  return targetId;
}

/** Creates the target water if it is new; null when records are assigned by position. */
async function prepareWater(
  {waters}: Tables,
  target: WaterTarget,
  position: Position | undefined,
): Promise<string | null> {
  if (target.type === 'nearest' || !position) {
    return null;
  }
  if (target.type === 'new') {
    return (await waters.create(target.name, position)).id;
  }
  await waters.setMissingPosition(target.waterId, position);
  return target.waterId;
}

/** Positions in a cell of about 50 m share one query. */
function getCellKey({lat, lon}: Position): string {
  return `${Math.round(lat * 2000)},${Math.round(lon * 2000)}`;
}

/** Runs before any spot is saved: spots extend their water, whose range would otherwise grow with each saved spot. */
async function findNearestWaters(
  {mapAreas, waters}: Tables,
  positions: Position[],
  task: Task,
): Promise<Map<string, string | undefined>> {
  const hasAreas = (await mapAreas.count()) > 0;
  const cellWaterIds = new Map<string, string | undefined>();
  const waterIds = new Map<string, string | undefined>();
  for (const position of positions) {
    await task.checkpoint();
    const key = getCellKey(position);
    if (!cellWaterIds.has(key)) {
      cellWaterIds.set(key, (await waters.findNearbyIds(position)).at(0));
    }
    const enclosingIds = hasAreas
      ? await mapAreas.findEnclosingWaterIds(position)
      : [];
    waterIds.set(
      getPositionKey(position),
      enclosingIds.at(0) ?? cellWaterIds.get(key),
    );
  }
  return waterIds;
}
