import type {Rod, RodWithSpot} from '../../models/rod';
import type {SqlSession} from './Database';
import {RecordTable} from './RecordTable';
import {SpotTable} from './SpotTable';

type JsonColumn = 'hopperIndexes' | 'baitPosition' | 'confirmedPath';
type RodRow = Omit<Rod, JsonColumn> & Record<JsonColumn, string>;

export class RodTable extends RecordTable<'rods', RodRow> {
  constructor(session: SqlSession) {
    super(session, {
      kind: 'rods',
      sortColumns: {newest: 'baitedAt', name: 'number'},
      toColumns: rod => ({
        ...rod,
        hopperIndexes: JSON.stringify(rod.hopperIndexes),
        baitPosition: JSON.stringify(rod.baitPosition),
        confirmedPath: JSON.stringify(rod.confirmedPath),
      }),
      fromRow: row => ({
        ...row,
        hopperIndexes: JSON.parse(row.hopperIndexes) as Rod['hopperIndexes'],
        baitPosition: JSON.parse(row.baitPosition) as Rod['baitPosition'],
        confirmedPath: JSON.parse(row.confirmedPath) as Rod['confirmedPath'],
      }),
    });
  }

  /** By number. One transaction, so that results arrive in the order of the calls. */
  listWithSpots(waterId: string | null): Promise<RodWithSpot[]> {
    return this.session.transaction(async session => {
      const spots = new SpotTable(session);
      const clauses = 'WHERE waterId = ? ORDER BY number';
      const rods: RodWithSpot[] = [];
      for (const rod of await this.select(clauses, [waterId], session)) {
        const spot = rod.spotId === null ? null : await spots.get(rod.spotId);
        rods.push({...rod, spot});
      }
      return rods;
    });
  }
}
