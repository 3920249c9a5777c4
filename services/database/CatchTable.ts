import type {CatchRecord} from '../../models/catchRecord';
import type {SqlSession} from './Database';
import {RecordTable, toSearchText} from './RecordTable';

type CatchRow = CatchRecord & {searchText: string};

export class CatchTable extends RecordTable<'catches', CatchRow> {
  constructor(session: SqlSession) {
    super(session, {
      kind: 'catches',
      sortColumns: {newest: 'caughtAt', name: 'searchText', depth: 'depthM'},
      toColumns: record => ({
        ...record,
        searchText: toSearchText(
          `${record.species}\n${record.bait}\n${record.notes}`,
        ),
      }),
      fromRow: ({searchText, ...record}) => record,
    });
  }
}
