import type {TableName} from '../database/Database';
import type {Tables} from '../database/Records';

export type RecordCounts = Record<TableName, number>;

export async function countRecords(tables: Tables): Promise<RecordCounts> {
  return {
    spots: await tables.spots.count(),
    scans: await tables.scans.count(),
    routes: await tables.routes.count(),
    waters: await tables.waters.count(),
    devices: await tables.devices.count(),
  };
}
