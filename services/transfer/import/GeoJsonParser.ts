import {type Position, toPosition} from '../../../models/position';
import {toValidReading} from '../../../models/readingLimits';
import type {Task} from '../../common/Task';
import {TransferError} from '../TransferError';
import {assertUtf8} from './assertUtf8';
import {FeatureSplitter} from './FeatureSplitter';
import {PropertyReader, type FeatureFields} from './PropertyReader';
import {MAX_OUTLINE_COUNT, MAX_OUTLINE_POINT_COUNT} from './limits';
import type {FileContents, FormatParser} from './parsedFile';
import {toIsoDate} from './parseTime';
import {RecordCollector} from './RecordCollector';
import type {SkipLog} from './SkipLog';
import {TrackBuilder} from './TrackBuilder';

/** Reads polygons as areas, lines as routes, unnamed points with a depth as soundings, and other points as spots. */
export class GeoJsonParser implements FormatParser {
  private readonly featureTexts: string[] = [];
  private readonly splitter = new FeatureSplitter(text =>
    this.featureTexts.push(text),
  );
  private readonly propertyReader = new PropertyReader();
  private readonly records: RecordCollector;
  private readonly track: TrackBuilder;
  private isDepthUnitAssumed = false;

  constructor(private readonly skipLog: SkipLog) {
    this.records = new RecordCollector(skipLog);
    this.track = new TrackBuilder(skipLog);
    this.records.addTrack('', this.track);
  }

  write(text: string): void {
    assertUtf8(text);
    this.splitter.write(text);
  }

  async finish(task: Task): Promise<FileContents> {
    const root = toObject(parseJson(this.splitter.rootText));
    if (typeof root.type !== 'string') {
      throw new TransferError({reason: 'unknownFormat'});
    }
    if (root.type !== 'FeatureCollection') {
      await this.readFeature(root, task);
    }
    for (const text of this.featureTexts) {
      await this.readFeature(toObject(parseJson(text)), task);
    }
    const contents = await this.records.finish(task);
    const {isDepthUnitAssumed} = this;
    return {
      ...contents,
      tracks: contents.tracks.map(track => ({...track, isDepthUnitAssumed})),
    };
  }

  /** Also accepts a bare geometry. */
  private readFeature(
    feature: Record<string, unknown>,
    task: Task,
  ): Promise<void> {
    return this.readGeometry(
      feature.type === 'Feature' ? feature.geometry : feature,
      this.propertyReader.read(toObject(feature.properties)),
      task,
    );
  }

  /** `FeatureSplitter` has limited the depth of this recursion. */
  private async readGeometry(
    geometry: unknown,
    fields: FeatureFields,
    task: Task,
  ): Promise<void> {
    // A feature without a geometry is a place whose address was never located.
    const {type = 'Point', coordinates, geometries} = toObject(geometry);
    const isMulti = typeof type === 'string' && type.startsWith('Multi');
    const partType = isMulti ? type.slice('Multi'.length) : type;
    for (const part of isMulti ? toArray(coordinates) : [coordinates]) {
      await task.checkpoint();
      if (partType === 'Point') {
        this.addPoint(parsePoint(part), fields);
      } else if (partType === 'GeometryCollection') {
        for (const member of toArray(geometries)) {
          await this.readGeometry(member, fields, task);
        }
      } else {
        await this.addShape(partType, part, fields, task);
      }
    }
  }

  private addPoint(position: Position | null, fields: FeatureFields): void {
    const {name, notes, depthM, isDepthUnitAssumed, tempC, timeMs} = fields;
    if (name === '' && depthM !== null) {
      const {lat, lon} = position ?? {lat: NaN, lon: NaN};
      this.track.add({lat, lon, depthM, tempC, timeMs});
      this.isDepthUnitAssumed ||= isDepthUnitAssumed;
      return;
    }
    this.records.countRecord();
    this.records.addSpot(
      {
        name,
        notes,
        depthM: toValidReading('depthM', depthM && Math.abs(depthM)),
        isDepthUnitAssumed,
        bottomType: null,
        createdAt: toIsoDate(timeMs),
      },
      position,
    );
  }

  private async addShape(
    type: unknown,
    coordinates: unknown,
    {name, notes, kind, depthM}: FeatureFields,
    task: Task,
  ): Promise<void> {
    const {records} = this;
    if (type === 'LineString' && !kind && Number.isFinite(depthM)) {
      this.skipLog.add('depthContour', name);
      return;
    }
    records.countRecord();
    if (type === 'Polygon') {
      const rings = [];
      for (const ring of toArray(coordinates).slice(0, MAX_OUTLINE_COUNT + 1)) {
        rings.push(await parsePath(ring, task));
      }
      records.addArea(name, kind, rings);
    } else if (type !== 'LineString') {
      this.skipLog.add('unsupportedShape', name);
    } else if (kind) {
      records.addArea(name, kind, [await parsePath(coordinates, task)]);
    } else {
      records.addRoute(name, notes, await parsePath(coordinates, task));
    }
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new TransferError({reason: 'malformedJson'}, {cause});
  }
}

function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function toObject(value: unknown): Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
    ? (value as Record<string, unknown>)
    : {};
}

function parsePoint(value: unknown): Position | null {
  const {0: lon, 1: lat} = toArray(value);
  return typeof lat === 'number' && typeof lon === 'number'
    ? toPosition({lat, lon})
    : null;
}

/** Stops one point past the highest limit, which is enough to refuse the shape. */
async function parsePath(
  value: unknown,
  task: Task,
): Promise<(Position | null)[]> {
  await task.checkpoint();
  return toArray(value)
    .slice(0, MAX_OUTLINE_POINT_COUNT + 1)
    .map(parsePoint);
}
