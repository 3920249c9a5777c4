import {v4 as createUuid} from 'uuid';

import {
  type Route,
  type RouteFields,
  routeSchema,
  type Waypoint,
} from '../../models/route';
import type {SqlSession} from './Database';
import {RecordTable, toSearchText, toSortKey} from './RecordTable';

type RouteRow = Omit<Route, 'waypoints' | 'shouldReturn'> & {
  shouldReturn: number;
  searchText: string;
  sortKey: string;
  waypointsJson: string;
};

// SQLite prints a REAL with 15 digits in JSON; the `!.17g` format keeps the exact value.
const WAYPOINTS_COLUMN = `(
  SELECT json_group_array(
    json_object('lat', json(format('%!.17g', lat)), 'lon', json(format('%!.17g', lon)), 'spotId', spotId,
                'hopperIndexes', json(hopperIndexes))
    ORDER BY waypointIndex
  ) FROM waypoints WHERE routeId = routes.id
) AS waypointsJson`;

export class RouteTable extends RecordTable<'routes', RouteRow> {
  constructor(session: SqlSession) {
    super(session, {
      kind: 'routes',
      sortColumns: {newest: 'createdAt', name: 'sortKey'},
      extraColumns: WAYPOINTS_COLUMN,
      toColumns: ({waypoints, ...route}) => ({
        ...route,
        shouldReturn: Number(route.shouldReturn),
        searchText: toSearchText(route.name),
        sortKey: toSortKey(route.name),
      }),
      fromRow: ({searchText, sortKey, waypointsJson, ...route}) => ({
        ...route,
        shouldReturn: route.shouldReturn === 1,
        waypoints: JSON.parse(waypointsJson) as Waypoint[],
      }),
    });
  }

  async create(fields: RouteFields): Promise<Route> {
    const route = routeSchema.parse({
      ...fields,
      id: createUuid(),
      createdAt: new Date().toISOString(),
    });
    await this.save(route);
    return route;
  }

  listBySpot(spotId: string): Promise<Route[]> {
    return this.select(
      'WHERE id IN (SELECT routeId FROM waypoints WHERE spotId = ?) ORDER BY sortKey',
      [spotId],
    );
  }

  protected override upsert(
    outerSession: SqlSession,
    route: Route,
  ): Promise<void> {
    return outerSession.transaction(async session => {
      await super.upsert(session, route);
      await session.write(
        ['routes'],
        'DELETE FROM waypoints WHERE routeId = ?',
        [route.id],
      );
      for (const [
        waypointIndex,
        {lat, lon, spotId, hopperIndexes},
      ] of route.waypoints.entries()) {
        // The subquery turns a spot that was deleted while the route was being drawn into a plain waypoint.
        await session.write(
          ['routes'],
          `INSERT INTO waypoints (routeId, waypointIndex, lat, lon, hopperIndexes, spotId)
           VALUES (?, ?, ?, ?, ?, (SELECT id FROM spots WHERE id = ?))`,
          [
            route.id,
            waypointIndex,
            lat,
            lon,
            JSON.stringify(hopperIndexes),
            spotId,
          ],
        );
      }
    });
  }
}
