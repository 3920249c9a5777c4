import type {Position} from '../../../models/position';
import type {Task} from '../../common/Task';
import type {Tables} from '../../database/Records';
import {getPositionKey} from './recordKeys';

/** Positions in a cell of about 50 m share one query. */
function getCellKey({lat, lon}: Position): string {
  return `${Math.round(lat * 2000)},${Math.round(lon * 2000)}`;
}

/** By position key. Call it before any spot is saved: spots extend their water, whose range would otherwise grow with each saved spot. */
export async function findNearestWaters(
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
