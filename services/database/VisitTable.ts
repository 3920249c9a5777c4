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

  async findUnfinished(): Promise<Visit | null> {
    const [visit] = await this.select('WHERE endedAt IS NULL', []);
    return visit ?? null;
  }

  /** The visit that `time` lies in, at any water. */
  async findAt(time: string): Promise<Visit | null> {
    const [visit] = await this.select(
      'WHERE ? BETWEEN startedAt AND coalesce(endedAt, ?) ORDER BY startedAt DESC LIMIT 1',
      [time, time],
    );
    return visit ?? null;
  }
}
