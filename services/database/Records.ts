import type {Listener, Unsubscribe} from '../../models/emitter';
import type {Database, SqlSession, TableName} from './Database';
import {DeviceTable} from './DeviceTable';
import {RouteTable} from './RouteTable';
import {ScanTable} from './ScanTable';
import {SpotTable} from './SpotTable';
import {WaterTable} from './WaterTable';

export interface Tables {
  devices: DeviceTable;
  spots: SpotTable;
  routes: RouteTable;
  scans: ScanTable;
  waters: WaterTable;
}

export interface Records extends Tables {
  /** `task` must use the tables that it is given: the outer ones wait until the transaction ends. */
  transaction<Result>(
    task: (tables: Tables) => Promise<Result>,
  ): Promise<Result>;
  onChange(listener: Listener<TableName>): Unsubscribe;
}

function createTables(session: SqlSession): Tables {
  return {
    devices: new DeviceTable(session),
    spots: new SpotTable(session),
    routes: new RouteTable(session),
    scans: new ScanTable(session),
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
