import type {Position} from './position';

export const MIN_ROUTE_WAYPOINT_COUNT = 2;
export const MAX_ROUTE_WAYPOINT_COUNT = 20;

export interface Waypoint extends Position {
  spotId: string | null;
}

export interface Route {
  id: string;
  name: string;
  waypoints: Waypoint[];
  waterId: string | null;
  createdAt: string;
}

export type RouteFields = Omit<Route, 'id' | 'createdAt'>;

/** A saved route becomes invalid when its spots are deleted. */
export function isRouteValid({waypoints}: Pick<Route, 'waypoints'>): boolean {
  return (
    waypoints.length >= MIN_ROUTE_WAYPOINT_COUNT &&
    waypoints.length <= MAX_ROUTE_WAYPOINT_COUNT
  );
}
