import {v4 as createUuid} from 'uuid';

import {createProjection, getDistanceM} from '../../models/geometry';
import type {Position} from '../../models/position';
import {nameSchema} from '../../models/spot';
import {type Water, WATER_RADIUS_M} from '../../models/water';
import type {SqlSession} from './Database';
import {RecordTable, toSearchText, toSortKey} from './RecordTable';

type WaterRow = Water & {searchText: string; sortKey: string};

// A large lake extends as far as its spots do.
const LOCATIONS = `(
  SELECT id AS waterId, lat, lon FROM waters WHERE lat IS NOT NULL
  UNION ALL SELECT waterId, lat, lon FROM spots WHERE waterId IS NOT NULL
)`;

export class WaterTable extends RecordTable<'waters', WaterRow> {
  constructor(session: SqlSession) {
    super(session, {
      kind: 'waters',
      sortColumns: {newest: 'createdAt', name: 'sortKey'},
      toColumns: water => ({
        ...water,
        searchText: toSearchText(water.name),
        sortKey: toSortKey(water.name),
      }),
      fromRow: ({searchText, sortKey, ...water}) => water,
    });
  }

  async create(name: string, position: Position | null): Promise<Water> {
    const water = {
      id: createUuid(),
      name: nameSchema.parse(name),
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
      createdAt: new Date().toISOString(),
    };
    await this.save(water);
    return water;
  }

  /** The waters within `WATER_RADIUS_M` of `position`, nearest first. */
  async findNearbyIds(position: Position): Promise<string[]> {
    const {unproject} = createProjection(position);
    const southWest = unproject({x: -WATER_RADIUS_M, y: -WATER_RADIUS_M});
    const northEast = unproject({x: WATER_RADIUS_M, y: WATER_RADIUS_M});
    const locations = await this.session.read<Position & {waterId: string}>(
      `SELECT * FROM ${LOCATIONS} WHERE lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?`,
      [southWest.lat, northEast.lat, southWest.lon, northEast.lon],
    );
    const waterIds = locations
      .map(location => ({
        waterId: location.waterId,
        distanceM: getDistanceM(position, location),
      }))
      .filter(({distanceM}) => distanceM <= WATER_RADIUS_M)
      .sort((first, second) => first.distanceM - second.distanceM)
      .map(({waterId}) => waterId);
    return [...new Set(waterIds)];
  }

  async hasLocation(id: string): Promise<boolean> {
    const rows = await this.session.read(
      `SELECT 1 FROM ${LOCATIONS} WHERE waterId = ? LIMIT 1`,
      [id],
    );
    return rows.length > 0;
  }

  setMissingPosition(id: string, {lat, lon}: Position): Promise<void> {
    return this.session.write(
      ['waters'],
      'UPDATE waters SET lat = ?, lon = ? WHERE id = ? AND lat IS NULL',
      [lat, lon, id],
    );
  }
}
