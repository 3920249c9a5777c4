import type {Rod} from '../../models/rod';
import type {SqlSession} from './Database';
import {RecordTable} from './RecordTable';

type RodRow = Omit<Rod, 'hopperIndexes' | 'confirmedPath'> & {
  hopperIndexes: string;
  confirmedPath: string;
};

export class RodTable extends RecordTable<'rods', RodRow> {
  constructor(session: SqlSession) {
    super(session, {
      kind: 'rods',
      sortColumns: {newest: 'baitedAt', name: 'number'},
      toColumns: rod => ({
        ...rod,
        hopperIndexes: JSON.stringify(rod.hopperIndexes),
        confirmedPath: JSON.stringify(rod.confirmedPath),
      }),
      fromRow: row => ({
        ...row,
        hopperIndexes: JSON.parse(row.hopperIndexes) as Rod['hopperIndexes'],
        confirmedPath: JSON.parse(row.confirmedPath) as Rod['confirmedPath'],
      }),
    });
  }
}
