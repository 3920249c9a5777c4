import type {Device} from '../../models/device';
import type {SqlSession} from './Database';
import {RecordTable} from './RecordTable';

interface DeviceRow {
  json: string;
}

/** A device is nested data that is only ever read whole, so it is stored as JSON. */
export class DeviceTable extends RecordTable<Device, DeviceRow> {
  constructor(session: SqlSession) {
    super(session, {
      name: 'devices',
      affectedTables: ['devices'],
      sortColumns: {newest: 'lastConnectedAt'},
      toColumns: device => ({
        id: device.id,
        lastConnectedAt: device.lastConnectedAt,
        json: JSON.stringify(device),
      }),
      fromRow: row => JSON.parse(row.json),
    });
  }
}
