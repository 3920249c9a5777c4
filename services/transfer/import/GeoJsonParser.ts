import {z} from 'zod';

import {type Position, toPosition} from '../../../models/position';
import type {Task} from '../../common/Task';
import {TransferError} from '../TransferError';
import {parseAreaKind} from './areaKinds';
import {MAX_UNSTREAMED_BYTES} from './limits';
import type {FileContents, FormatParser} from './parsedFile';
import {RecordCollector} from './RecordCollector';
import type {SkipLog} from './SkipLog';

/** A collection, a feature or a geometry. */
const objectSchema = z.object({
  type: z.string(),
  properties: z.record(z.string(), z.unknown()).nullish().catch(null),
  features: z.unknown().optional(),
  geometry: z.unknown().optional(),
  geometries: z.unknown().optional(),
  coordinates: z.unknown().optional(),
});

type Properties = Record<string, unknown>;

/** Collections within collections are followed this deep. */
const MAX_NESTING_DEPTH = 8;

function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function parsePoint(value: unknown): Position | null {
  const [lon, lat] = toArray(value);
  return typeof lat === 'number' && typeof lon === 'number'
    ? toPosition({lat, lon})
    : null;
}

function parsePath(value: unknown): (Position | null)[] {
  return toArray(value).map(parsePoint);
}

/** Writers differ in the letter case of their keys. */
function getText(properties: Properties, ...keys: string[]): string {
  const entry = Object.entries(properties).find(
    ([key, value]) =>
      typeof value === 'string' && keys.includes(key.toLowerCase()),
  );
  return entry ? String(entry[1]).trim() : '';
}

/** Reads polygons as areas, points as spots and lines as routes. */
export class GeoJsonParser implements FormatParser {
  private readonly records: RecordCollector;
  private text = '';

  constructor(private readonly skipLog: SkipLog) {
    this.records = new RecordCollector(skipLog);
  }

  write(text: string): void {
    if (text.includes('\uFFFD')) {
      throw new TransferError({reason: 'notUtf8'});
    }
    this.text += text;
    if (this.text.length > MAX_UNSTREAMED_BYTES) {
      throw new TransferError({
        reason: 'fileTooLarge',
        limitBytes: MAX_UNSTREAMED_BYTES,
      });
    }
  }

  async finish(task: Task): Promise<FileContents> {
    let root: unknown;
    try {
      root = JSON.parse(this.text);
    } catch (cause) {
      throw new TransferError({reason: 'malformedJson'}, {cause});
    }
    if (!objectSchema.safeParse(root).success) {
      throw new TransferError({reason: 'unknownFormat'});
    }
    await this.readObject(root, {}, 0, task);
    const {spots, routes, areas} = this.records;
    return {spots, routes, areas, tracks: []};
  }

  private async readObject(
    value: unknown,
    parentProperties: Properties,
    depth: number,
    task: Task,
  ): Promise<void> {
    await task.checkpoint();
    const {data} = objectSchema.safeParse(value);
    if (!data || depth > MAX_NESTING_DEPTH) {
      this.skipLog.add('unsupportedShape', getText(parentProperties, 'name'));
      return;
    }
    const {type, coordinates} = data;
    if (type === 'Feature') {
      await this.readObject(
        data.geometry,
        data.properties ?? {},
        depth + 1,
        task,
      );
    } else if (type.endsWith('Collection')) {
      for (const member of toArray(data.features ?? data.geometries)) {
        await this.readObject(member, parentProperties, depth + 1, task);
      }
    } else {
      const parts = type.startsWith('Multi')
        ? toArray(coordinates)
        : [coordinates];
      for (const part of parts) {
        await task.checkpoint();
        this.readGeometry(type.replace('Multi', ''), part, parentProperties);
      }
    }
  }

  private readGeometry(
    type: string,
    coordinates: unknown,
    properties: Properties,
  ): void {
    const {records} = this;
    const name = getText(properties, 'name', 'title');
    const notes = getText(properties, 'description');
    const kind = parseAreaKind(
      getText(properties, 'kind') || getText(properties, 'place'),
    );
    records.countRecord();
    if (type === 'Polygon') {
      records.addArea(name, kind, toArray(coordinates).map(parsePath));
    } else if (type === 'LineString' && kind) {
      records.addArea(name, kind, [parsePath(coordinates)]);
    } else if (type === 'LineString' && !('depth_m' in properties)) {
      // With that property it is one of the app's own depth contours.
      records.addRoute(name, notes, parsePath(coordinates));
    } else if (type === 'Point') {
      records.addSpot(
        {name, notes, depthM: null, bottomType: null, createdAt: null},
        parsePoint(coordinates),
      );
    } else {
      this.skipLog.add('unsupportedShape', name);
    }
  }
}
