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
interface TrackGroup {
  /** Undefined when none of the stored waters is in range. */
  waterId: string | undefined;
  position: Position;
  bounds: Bounds;
  tracks: ParsedTrack[];
}

/** A track with no stored water in range joins a group that comes near it. One without positions is in no group. */
export async function groupByWater(
  tables: Tables,
  tracks: ParsedTrack[],
  task: Task,
): Promise<TrackGroup[]> {
  const starts = tracks.flatMap(track => {
    const position = getStartPosition(track.soundings);
    const {bounds} = track;
    return position && bounds ? {track, position, bounds} : [];
  });
  const waterIds = await findNearestWaters(
    tables,
    starts.map(start => start.position),
    task,
  );
  const getWaterId = (position: Position): string | undefined =>
    waterIds.get(getPositionKey(position));
  const assigned: typeof starts = [];
  const unassigned: typeof starts = [];
  await task.forEachIndex(starts.length, index => {
    const start = starts[index];
    (getWaterId(start.position) ? assigned : unassigned).push(start);
  });

  const groups: TrackGroup[] = [];
  for (const {track, position, bounds} of assigned.concat(unassigned)) {
    await task.checkpoint();
    const waterId = getWaterId(position);
    const group = groups.find(candidate =>
      waterId
        ? candidate.waterId === waterId
        : areInRange(bounds, candidate.bounds),
    );
    if (group) {
      group.tracks.push(track);
      group.bounds = mergeBounds(group.bounds, bounds);
    } else {
      groups.push({waterId, position, bounds, tracks: [track]});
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

function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    south: Math.min(first.south, second.south),
    west: Math.min(first.west, second.west),
    north: Math.max(first.north, second.north),
    east: Math.max(first.east, second.east),
  };
}

function areInRange(first: Bounds, second: Bounds): boolean {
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
