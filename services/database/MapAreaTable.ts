import {v4 as createUuid} from 'uuid';

import {getBounds} from '../../models/geometry';
import {
  containsPosition,
  isAreaActive,
  type MapArea,
  type MapAreaFields,
} from '../../models/mapArea';
import type {Bounds, Position} from '../../models/position';
import type {SqlSession} from './Database';
import {RecordTable} from './RecordTable';

type MapAreaRow = Omit<MapArea, 'corners'> & Bounds & {corners: string};

export class MapAreaTable extends RecordTable<'mapAreas', MapAreaRow> {
  constructor(session: SqlSession) {
    super(session, {
      kind: 'mapAreas',
      sortColumns: {newest: 'createdAt'},
      toColumns: area => ({
        ...area,
        ...getBounds(area.corners),
        corners: JSON.stringify(area.corners.map(({lat, lon}) => ({lat, lon}))),
      }),
      fromRow: ({south, west, north, east, corners, ...area}) => ({
        ...area,
        corners: JSON.parse(corners) as Position[],
      }),
    });
  }

  async create(fields: MapAreaFields): Promise<MapArea> {
    const area = {
      ...fields,
      id: createUuid(),
      createdAt: new Date().toISOString(),
    };
    await this.save(area);
    return area;
  }

  /** The areas that have not expired. */
  async listActive(waterId: string): Promise<MapArea[]> {
    const areas = await this.list({waterId});
    return areas.filter(area => isAreaActive(area, Date.now()));
  }

  /** The waters with a shoreline around `position`. */
  async findEnclosingWaterIds(position: Position): Promise<string[]> {
    const shorelines = await this.select(
      "WHERE kind = 'shoreline' AND ? BETWEEN south AND north AND ? BETWEEN west AND east ORDER BY createdAt",
      [position.lat, position.lon],
    );
    return shorelines
      .filter(shoreline => containsPosition(shoreline, position))
      .map(({waterId}) => waterId);
  }
}
