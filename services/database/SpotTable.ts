import {v4 as createUuid} from 'uuid';

import {toPosition} from '../../models/position';
import {type Spot, type SpotFields, spotFieldsSchema} from '../../models/spot';
import type {SqlSession} from './Database';
import {RecordTable, toSearchText, toSortKey} from './RecordTable';

type SpotRow = Omit<Spot, 'approachPosition'> & {
  searchText: string;
  sortKey: string;
  approachLat: number | null;
  approachLon: number | null;
};

export class SpotTable extends RecordTable<'spots', SpotRow> {
  constructor(session: SqlSession) {
    super(session, {
      kind: 'spots',
      sortColumns: {newest: 'createdAt', name: 'sortKey', depth: 'depthM'},
      toColumns: ({approachPosition, ...spot}) => ({
        ...spot,
        approachLat: approachPosition?.lat ?? null,
        approachLon: approachPosition?.lon ?? null,
        searchText: toSearchText(`${spot.name}\n${spot.notes}`),
        sortKey: toSortKey(spot.name),
      }),
      fromRow: ({searchText, sortKey, approachLat, approachLon, ...spot}) => ({
        ...spot,
        approachPosition: toPosition({lat: approachLat, lon: approachLon}),
      }),
    });
  }

  async create(fields: SpotFields): Promise<Spot> {
    const now = new Date().toISOString();
    const spot = {
      ...spotFieldsSchema.parse(fields),
      id: createUuid(),
      createdAt: now,
      updatedAt: now,
    };
    await this.save(spot);
    return spot;
  }

  override update(
    id: string,
    changes: Partial<SpotFields>,
  ): Promise<Spot | null> {
    return super.update(id, {...changes, updatedAt: new Date().toISOString()});
  }
}
