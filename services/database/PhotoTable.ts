import type {Photo} from '../../models/photo';
import type {SqlSession} from './Database';
import {RecordTable} from './RecordTable';

export class PhotoTable extends RecordTable<'photos', Photo> {
  constructor(session: SqlSession) {
    super(session, {
      kind: 'photos',
      sortColumns: {newest: 'createdAt'},
      toColumns: photo => photo,
      fromRow: row => row,
    });
  }

  /** Oldest first. */
  listByCatch(catchId: string): Promise<Photo[]> {
    return this.select('WHERE catchId = ? ORDER BY createdAt, id', [catchId]);
  }
}
