import type {Listener, Unsubscribe} from '../../models/emitter';
import {
  RECORD_KIND_NAMES,
  type RecordCounts,
  type RecordKind,
} from '../../models/recordKinds';
import {BaitDropTable} from './BaitDropTable';
import {CatchTable} from './CatchTable';
import type {Database, SqlSession} from './Database';
import {DeviceTable} from './DeviceTable';
import {LaunchSiteTable} from './LaunchSiteTable';
import {MapAreaTable} from './MapAreaTable';
import {PhotoTable} from './PhotoTable';
import type {RecordTable} from './RecordTable';
import {RodTable} from './RodTable';
import {RouteTable} from './RouteTable';
import {ScanTable} from './ScanTable';
import {SpotTable} from './SpotTable';
import {VisitTable} from './VisitTable';
import {WaterTable} from './WaterTable';

export interface Tables {
  devices: DeviceTable;
  spots: SpotTable;
  routes: RouteTable;
  scans: ScanTable;
  mapAreas: MapAreaTable;
  baitDrops: BaitDropTable;
  launchSites: LaunchSiteTable;
  rods: RodTable;
  visits: VisitTable;
  catches: CatchTable;
  photos: PhotoTable;
  waters: WaterTable;
}

export interface Records extends Tables {
  /** `task` must use the tables that it is given: the outer ones wait until the transaction ends. */
  transaction<Result>(
    task: (tables: Tables) => Promise<Result>,
  ): Promise<Result>;
  onChange(listener: Listener<RecordKind>): Unsubscribe;
}

function createTables(session: SqlSession): Tables {
  return {
    devices: new DeviceTable(session),
    spots: new SpotTable(session),
    routes: new RouteTable(session),
    scans: new ScanTable(session),
    mapAreas: new MapAreaTable(session),
    baitDrops: new BaitDropTable(session),
    launchSites: new LaunchSiteTable(session),
    rods: new RodTable(session),
    visits: new VisitTable(session),
    catches: new CatchTable(session),
    photos: new PhotoTable(session),
    waters: new WaterTable(session),
  };
}

export function createRecords(database: Database): Records {
  return {
    ...createTables(database),
    transaction: task =>
      database.transaction(session => task(createTables(session))),
    onChange: database.onChange,
  };
}

/** Keeps the link between a generic `kind` and its model. It does not compile while a kind lacks its table. */
export function getTable<Kind extends RecordKind>(
  tables: Tables,
  kind: Kind,
): RecordTable<Kind> {
  const tablesByKind: {[Key in RecordKind]: RecordTable<Key>} = tables;
  return tablesByKind[kind];
}

export async function countRecords(tables: Tables): Promise<RecordCounts> {
  const counts: RecordCounts = {};
  for (const kind of RECORD_KIND_NAMES) {
    counts[kind] = await tables[kind].count();
  }
  return counts;
}
