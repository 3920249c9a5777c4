import type {BaitDrop} from '../../models/baitDrop';
import type {SqlSession} from './Database';
import {RecordTable} from './RecordTable';

type BaitDropRow = Omit<BaitDrop, 'hopperIndexes'> & {hopperIndexes: string};

export class BaitDropTable extends RecordTable<'baitDrops', BaitDropRow> {
  constructor(session: SqlSession) {
    super(session, {
      kind: 'baitDrops',
      sortColumns: {newest: 'releasedAt'},
      toColumns: drop => ({
        ...drop,
        hopperIndexes: JSON.stringify(drop.hopperIndexes),
      }),
      fromRow: row => ({
        ...row,
        hopperIndexes: JSON.parse(row.hopperIndexes) as number[],
      }),
    });
  }
}
