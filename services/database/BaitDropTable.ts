import {v4 as createUuid} from 'uuid';

import type {BaitDrop, BaitDropFields} from '../../models/baitDrop';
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

  /** A spot or water that was deleted during the trip becomes null. */
  create(fields: BaitDropFields): Promise<BaitDrop> {
    return this.session.transaction(async session => {
      const [parentIds] = await session.read<
        Pick<BaitDrop, 'waterId' | 'spotId'>
      >(
        `SELECT (SELECT id FROM waters WHERE id = ?) AS waterId,
                (SELECT id FROM spots WHERE id = ?) AS spotId`,
        [fields.waterId, fields.spotId],
      );
      const drop = {...fields, ...parentIds, id: createUuid()};
      await this.upsert(session, drop);
      return drop;
    });
  }
}
