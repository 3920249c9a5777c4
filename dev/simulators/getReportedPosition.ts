import {METRES_PER_DEGREE} from '../../models/geometry';
import type {Position} from '../../models/position';
import type {Failures} from './failures';

const GPS_JUMP_DISTANCE_M = 5000;

/** What a GPS receiver at `position` reports. */
export function getReportedPosition(
  position: Position,
  {gpsJump}: Pick<Failures, 'gpsJump'>,
): Position {
  return gpsJump
    ? {...position, lat: position.lat + GPS_JUMP_DISTANCE_M / METRES_PER_DEGREE}
    : position;
}
