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
import {expandRuns, parseFeature} from './positionRuns';
import {parsePosition, RecordCollector} from './RecordCollector';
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
    const root = toObject(await parseFeature(this.splitter.rootText, task));
    if (getType(root) === '') {
      throw new TransferError({reason: 'unknownFormat'});
    }
    if (getType(root) !== 'featurecollection') {
      await this.readFeature(root, task);
    }
    for (const text of this.featureTexts) {
      await this.readFeature(toObject(await parseFeature(text, task)), task);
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
      getType(feature) === 'feature' ? feature.geometry : feature,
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
    const {coordinates, geometries} = toObject(geometry);
    // A feature without a geometry is a place whose address was never located.
    const type = geometry ? getType(geometry) : 'point';
    const isMulti = type.startsWith('multi');
    const partType = isMulti ? type.slice('multi'.length) : type;
    const parts = isMulti ? expandRuns(toArray(coordinates)) : [coordinates];
    for (const part of parts) {
      await task.checkpoint();
      if (partType === 'point') {
        this.addPoint(parsePoint(part), fields);
      } else if (partType === 'geometrycollection') {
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
    type: string,
    coordinates: unknown,
    {name, notes, kind, depthM}: FeatureFields,
    task: Task,
  ): Promise<void> {
    const {records} = this;
    if (type === 'linestring' && !kind && Number.isFinite(depthM)) {
      this.skipLog.add('depthContour', name);
      return;
    }
    records.countRecord();
    if (type === 'polygon') {
      const rings = [];
      for (const ring of toArray(coordinates).slice(0, MAX_OUTLINE_COUNT + 1)) {
        rings.push(await parsePath(ring, task));
      }
      records.addArea(name, kind, rings);
    } else if (type !== 'linestring') {
      this.skipLog.add('unsupportedShape', name);
    } else if (kind) {
      records.addArea(name, kind, [await parsePath(coordinates, task)]);
    } else {
      records.addRoute(name, notes, await parsePath(coordinates, task));
    }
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

/** In lower case, because writers differ in it. */
function getType(value: unknown): string {
  const {type} = toObject(value);
  return typeof type === 'string' ? type.trim().toLowerCase() : '';
}

/** Converters from CSV write numbers as strings. */
function parsePoint(value: unknown): Position | null {
  const {0: lon, 1: lat} = toArray(value);
  if (typeof lat === 'string' && typeof lon === 'string') {
    return parsePosition(lat, lon);
  }
  return typeof lat === 'number' && typeof lon === 'number'
    ? toPosition({lat, lon})
    : null;
}

/** Stops one point past the highest limit, which is enough to refuse the shape. */
async function parsePath(
  value: unknown,
  task: Task,
): Promise<(Position | null)[]> {
  const positions: (Position | null)[] = [];
  for (const point of expandRuns(toArray(value))) {
    await task.checkpoint();
    if (positions.push(parsePoint(point)) > MAX_OUTLINE_POINT_COUNT) {
      break;
    }
  }
  return positions;
}
