import type {OutputChannels} from '../../models/device';
import type {DeviceWaypoint} from '../../models/deviceCommand';
import {getDistanceM} from '../../models/geometry';
import type {Hopper} from '../../models/hopper';
import type {Position} from '../../models/position';
import {COORDINATE_SCALE, MAV_CMD} from './constants';
import type {MessageFields} from './messages';
import {getHopper, getReleaseParams} from './Outputs';

export type MissionItem = Pick<
  MessageFields<'MISSION_ITEM_INT'>,
  'command' | 'params' | 'x' | 'y' | 'frame'
>;

export const FIRST_ITEM_SEQ = 1;

const START_RADIUS_M = 5;
const FRAME_MISSION = 2;
const FRAME_GLOBAL_RELATIVE_ALT = 3;
/** Without a delay the boat cuts the corner instead of stopping at the waypoint. */
const SETTLE_DELAY_S = 2;

function createWaypointItem({lat, lon}: Position, delayS = 0): MissionItem {
  return {
    command: MAV_CMD.NAV_WAYPOINT,
    params: [delayS],
    x: Math.round(lat * COORDINATE_SCALE),
    y: Math.round(lon * COORDINATE_SCALE),
    frame: FRAME_GLOBAL_RELATIVE_ALT,
  };
}

function createCommandItem(command: number, params: number[]): MissionItem {
  return {command, params, x: 0, y: 0, frame: FRAME_MISSION};
}

/** A release takes three items: stop at the waypoint, open the hopper, and stay there until it has closed. */
function createReleaseItems(position: Position, hopper: Hopper): MissionItem[] {
  return [
    createWaypointItem(position, SETTLE_DELAY_S),
    createCommandItem(MAV_CMD.DO_REPEAT_SERVO, getReleaseParams(hopper)),
    createCommandItem(MAV_CMD.NAV_DELAY, [hopper.openDurationS + 1]),
  ];
}

export function createMissionItems(
  waypoints: DeviceWaypoint[],
  channels: OutputChannels | null,
): MissionItem[] {
  const items = waypoints.flatMap(waypoint =>
    waypoint.hopperIndex === null
      ? [createWaypointItem(waypoint)]
      : createReleaseItems(waypoint, getHopper(channels, waypoint.hopperIndex)),
  );
  // Item 0 stands for the boat's own home position, which the boat keeps.
  return [createWaypointItem(waypoints[0]), ...items];
}

/** The first waypoint is where the boat lay. It is skipped, because a boat that has drifted would circle back to it. */
export function getStartSeq(
  items: MissionItem[],
  position: Position | null,
): number {
  const {x, y} = items[FIRST_ITEM_SEQ];
  const firstWaypoint = {lat: x / COORDINATE_SCALE, lon: y / COORDINATE_SCALE};
  const isAtStart =
    position !== null &&
    getDistanceM(position, firstWaypoint) <= START_RADIUS_M;
  const isNextAWaypoint =
    items[FIRST_ITEM_SEQ + 1]?.command === MAV_CMD.NAV_WAYPOINT;
  return isAtStart && isNextAWaypoint ? FIRST_ITEM_SEQ + 1 : FIRST_ITEM_SEQ;
}

/** The index of the waypoint from which `createMissionItems` made item `seq`. */
export function getWaypointIndex(items: MissionItem[], seq: number): number {
  return items
    .slice(FIRST_ITEM_SEQ + 1, seq + 1)
    .filter(({command}) => command === MAV_CMD.NAV_WAYPOINT).length;
}
