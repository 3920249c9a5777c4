import {deviceSchema} from '../../models/device';
import type {SqlSession} from './Database';
import {RecordTable} from './RecordTable';

interface DeviceRow {
  json: string;
}

/** A device is nested data that is only ever read whole, so it is stored as JSON. */
export class DeviceTable extends RecordTable<'devices', DeviceRow> {
  constructor(session: SqlSession) {
    super(session, {
      kind: 'devices',
      sortColumns: {newest: 'lastConnectedAt'},
      toColumns: device => ({
        id: device.id,
        lastConnectedAt: device.lastConnectedAt,
        json: JSON.stringify(device),
      }),
      fromRow: row => deviceSchema.parse(JSON.parse(row.json)),
    });
  }
}
