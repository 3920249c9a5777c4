import type {Visit} from '../../models/visit';
import type {SqlSession} from './Database';
import {RecordTable} from './RecordTable';

export class VisitTable extends RecordTable<'visits', Visit> {
  constructor(session: SqlSession) {
    super(session, {
      kind: 'visits',
      sortColumns: {newest: 'startedAt'},
      toColumns: visit => visit,
      fromRow: row => row,
    });
  }
}
