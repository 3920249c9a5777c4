import type {CatchRecord} from '../../../models/catchRecord';
import {isRouteValid, type Route} from '../../../models/route';
import type {Scan} from '../../../models/scan';
import type {Spot} from '../../../models/spot';
import type {Task} from '../../common/Task';
import type {Tables} from '../../database/Records';
import type {RecordFilter} from '../../database/RecordTable';
import {listAll} from '../listAll';

export type ExportScope =
  | {type: 'all'}
  | {type: 'catches'; filter: RecordFilter}
  | {type: 'spot' | 'route' | 'scan' | 'water'; id: string};

/** The records that a scope covers. */
export interface ScopeContents {
  /** The record's name; empty when it has none or the scope is everything. */
  title: string;
  spots: Spot[];
  routes: Route[];
  /** Finished scans with at least one depth. */
  scans: Scan[];
  catches: CatchRecord[];
}

export async function loadScope(
  tables: Tables,
  scope: ExportScope,
  task: Task,
): Promise<ScopeContents> {
  const {routes, scans, ...contents} = {
    title: '',
    spots: [],
    routes: [],
    scans: [],
    catches: [],
    ...(await findRecords(tables, scope, task)),
  };
  return {
    ...contents,
    routes: routes.filter(isRouteValid),
    scans: scans.filter(
      scan => scan.endedAt !== null && scan.maxDepthM !== null,
    ),
  };
}

async function findRecords(
  tables: Tables,
  scope: ExportScope,
  task: Task,
): Promise<Partial<ScopeContents>> {
  if (scope.type === 'spot') {
    const spot = await tables.spots.get(scope.id);
    return spot ? {title: spot.name, spots: [spot]} : {};
  }
  if (scope.type === 'route') {
    const route = await tables.routes.get(scope.id);
    return route ? {title: route.name, routes: [route]} : {};
  }
  if (scope.type === 'scan') {
    const scan = await tables.scans.get(scope.id);
    return scan
      ? {title: scan.name || scan.startedAt.slice(0, 10), scans: [scan]}
      : {};
  }
  if (scope.type === 'catches') {
    return {
      catches: (await listAll(tables.catches, task, scope.filter)).reverse(),
    };
  }
  const waterId = scope.type === 'all' ? undefined : scope.id;
  const water = waterId ? await tables.waters.get(waterId) : null;
  // Oldest first, so that times in the file ascend.
  return {
    title: water?.name ?? '',
    spots: (await listAll(tables.spots, task, {waterId})).reverse(),
    routes: (await listAll(tables.routes, task, {waterId})).reverse(),
    scans: (await listAll(tables.scans, task, {waterId})).reverse(),
    catches: (await listAll(tables.catches, task, {waterId})).reverse(),
  };
}
