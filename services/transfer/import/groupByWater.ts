import {getDistanceM} from '../../../models/geometry';
import {clamp} from '../../../models/math';
import type {Bounds, Position} from '../../../models/position';
import {WATER_RADIUS_M} from '../../../models/water';
import type {Task} from '../../common/Task';
import type {Tables} from '../../database/Records';
import {TransferError} from '../TransferError';
import {findNearestWaters} from './findNearestWaters';
import {MAX_WATER_COUNT} from './limits';
import type {ParsedTrack} from './parsedFile';
import {getPositionKey} from './recordKeys';
import {getStartPosition} from './trackColumns';

/** The tracks of one water. */
export interface TrackGroup {
  /** Undefined when none of the stored waters is in range. */
  waterId: string | undefined;
  position: Position;
  tracks: ParsedTrack[];
}

/** A track with no stored water in range joins a track that comes near it. One without positions is in no group. */
export async function groupByWater(
  tables: Tables,
  tracks: ParsedTrack[],
  task: Task,
): Promise<TrackGroup[]> {
  const starts = tracks.flatMap(track => {
    const position = getStartPosition(track.soundings);
    return position ? {track, position} : [];
  });
  const waterIds = await findNearestWaters(
    tables,
    starts.map(start => start.position),
    task,
  );
  const items = starts
    .map(start => ({
      ...start,
      waterId: waterIds.get(getPositionKey(start.position)),
    }))
    .sort((a, b) => Number(!a.waterId) - Number(!b.waterId));

  const groups: TrackGroup[] = [];
  for (const {track, position, waterId} of items) {
    await task.checkpoint();
    const group = groups.find(candidate =>
      waterId
        ? candidate.waterId === waterId
        : candidate.tracks.some(other =>
            areInRange(track.bounds, other.bounds),
          ),
    );
    if (group) {
      group.tracks.push(track);
    } else {
      groups.push({waterId, position, tracks: [track]});
      if (groups.length > MAX_WATER_COUNT) {
        throw new TransferError({
          reason: 'tooManyWaters',
          limit: MAX_WATER_COUNT,
        });
      }
    }
  }
  return groups;
}

function areInRange(first: Bounds | null, second: Bounds | null): boolean {
  if (!first || !second) {
    return false;
  }
  const nearest = clampPosition({lat: second.south, lon: second.west}, first);
  return (
    getDistanceM(nearest, clampPosition(nearest, second)) <= WATER_RADIUS_M
  );
}

function clampPosition(
  {lat, lon}: Position,
  {south, west, north, east}: Bounds,
): Position {
  return {lat: clamp(lat, south, north), lon: clamp(lon, west, east)};
}
