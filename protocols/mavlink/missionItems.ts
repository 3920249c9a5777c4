import {pairs} from 'd3-array';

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
const SPEED_TYPE_GROUND = 1;
const THROTTLE_UNCHANGED = -1;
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

/** The boat stays until the hopper has closed, because it runs one servo cycle at a time. */
function createReleaseItems(hopper: Hopper): MissionItem[] {
  return [
    createCommandItem(MAV_CMD.DO_REPEAT_SERVO, getReleaseParams(hopper)),
    createCommandItem(MAV_CMD.NAV_DELAY, [hopper.openDurationS + 1]),
  ];
}

function isAtPreviousRelease(
  waypoint: DeviceWaypoint,
  previous: DeviceWaypoint | undefined,
): boolean {
  return (
    previous !== undefined &&
    previous.hopperIndex !== null &&
    getDistanceM(previous, waypoint) === 0
  );
}

export function createMissionItems(
  waypoints: DeviceWaypoint[],
  channels: OutputChannels | null,
  speedMps?: number,
): MissionItem[] {
  const items = waypoints.flatMap((waypoint, index) => {
    if (waypoint.hopperIndex === null) {
      return createWaypointItem(waypoint);
    }
    const releaseItems = createReleaseItems(
      getHopper(channels, waypoint.hopperIndex),
    );
    // A boat with a rudder would drive a circle to reach the same position again.
    return isAtPreviousRelease(waypoint, waypoints[index - 1])
      ? releaseItems
      : [createWaypointItem(waypoint, SETTLE_DELAY_S), ...releaseItems];
  });
  if (speedMps !== undefined) {
    // The boat ignores this item before the first waypoint.
    items.splice(
      1,
      0,
      createCommandItem(MAV_CMD.DO_CHANGE_SPEED, [
        SPEED_TYPE_GROUND,
        speedMps,
        THROTTLE_UNCHANGED,
      ]),
    );
  }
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
  const nextSeq = items.findIndex(
    ({command}, seq) =>
      seq > FIRST_ITEM_SEQ && command !== MAV_CMD.DO_CHANGE_SPEED,
  );
  const isNextAWaypoint = items[nextSeq]?.command === MAV_CMD.NAV_WAYPOINT;
  return isAtStart && isNextAWaypoint ? nextSeq : FIRST_ITEM_SEQ;
}

/** The index of the waypoint from which `createMissionItems` made item `seq`. */
export function getWaypointIndex(items: MissionItem[], seq: number): number {
  return pairs(items.slice(FIRST_ITEM_SEQ, seq + 1)).filter(
    ([previous, {command}]) =>
      command === MAV_CMD.NAV_WAYPOINT ||
      (command === MAV_CMD.DO_REPEAT_SERVO &&
        previous.command === MAV_CMD.NAV_DELAY),
  ).length;
}
