import type {LaunchSite} from '../../../models/launchSite';
import type {MapArea} from '../../../models/mapArea';
import type {Position} from '../../../models/position';
import {isRouteValid, type Route} from '../../../models/route';
import type {Scan} from '../../../models/scan';
import type {Spot} from '../../../models/spot';
import type {BoatServices} from '../../boat';
import type {Task} from '../../common/Task';
import type {CoreServices} from '../../core';
import {listAll} from '../listAll';
import {isNear} from './isNear';

/** A waypoint this near to a position gives it away. */
const SECRET_RADIUS_M = 5;

/** Secret unless the record with its `id` is selected. */
type SecretPosition = Position & {id?: string | null};

export interface SelectableRecords {
  spots: Spot[];
  launchSites: LaunchSite[];
  routes: Route[];
}

/** What can be shared of a water. */
export interface WaterContents extends SelectableRecords {
  name: string;
  /** Without those that expire, which mark where somebody is fishing. */
  areas: MapArea[];
  /** Finished scans with a depth, oldest first. */
  scans: Scan[];
  secretPositions: SecretPosition[];
  /** Those that a boat is sent to: spots and bait drops. */
  secretTargets: SecretPosition[];
}

export async function loadWaterContents(
  {records, home}: Pick<CoreServices & BoatServices, 'records' | 'home'>,
  waterId: string,
  task: Task,
): Promise<WaterContents> {
  const filter = {waterId};
  // A route can also pass the records of another water, or of none.
  const spots = await listAll(records.spots, task);
  const launchSites = await listAll(records.launchSites, task);
  const areas = await listAll(records.mapAreas, task, filter);
  const scans = await listAll(records.scans, task, filter);
  const baitDrops = await listAll(records.baitDrops, task, filter);
  const secretTargets = [
    ...spots,
    ...baitDrops.map(({lat, lon, spotId}) => ({lat, lon, id: spotId})),
  ];
  return {
    name: (await records.waters.get(waterId))?.name ?? '',
    spots: spots.filter(spot => spot.waterId === waterId),
    launchSites: launchSites.filter(site => site.waterId === waterId),
    routes: (await listAll(records.routes, task, filter)).filter(isRouteValid),
    areas: areas.filter(area => area.expiresAt === null),
    scans: scans
      .filter(scan => scan.endedAt !== null && scan.maxDepthM !== null)
      .reverse(),
    secretTargets,
    secretPositions: [
      ...secretTargets,
      ...launchSites,
      ...spots.flatMap(spot => spot.approachPosition ?? []),
      ...home.listHomes().map(({position}) => position),
    ],
  };
}

export function countRecords({
  spots,
  launchSites,
  routes,
  areas,
  scans,
}: Omit<WaterContents, 'secretPositions'>): number {
  return [spots, launchSites, routes, areas, scans].flat().length;
}

export function omitSelected(
  secrets: SecretPosition[],
  selectedIds: ReadonlySet<string>,
): Position[] {
  return secrets.filter(({id}) => !id || !selectedIds.has(id));
}

/** Keeps the waypoints at selected spots, and the plain ones that neither release bait nor lie at a secret position. */
export function removeSecretWaypoints(
  route: Route,
  {secretPositions}: WaterContents,
  selectedIds: ReadonlySet<string>,
): Route {
  const secrets = omitSelected(secretPositions, selectedIds);
  const waypoints = route.waypoints.filter(waypoint =>
    waypoint.spotId === null
      ? waypoint.hopperIndexes.length === 0 &&
        !secrets.some(secret => isNear(secret, waypoint, SECRET_RADIUS_M))
      : selectedIds.has(waypoint.spotId),
  );
  return {...route, waypoints};
}

/** The records that a shared file or picture may show. */
export function selectRecords(
  contents: WaterContents,
  selectedIds: ReadonlySet<string>,
): SelectableRecords {
  const isSelected = ({id}: {id: string}): boolean => selectedIds.has(id);
  return {
    spots: contents.spots.filter(isSelected),
    launchSites: contents.launchSites.filter(isSelected),
    routes: contents.routes
      .filter(isSelected)
      .map(route => removeSecretWaypoints(route, contents, selectedIds))
      .filter(isRouteValid),
  };
}
