import type {Position} from '../../../../models/position';
import {toValidReading} from '../../../../models/readingLimits';
import {BOTTOM_TYPES} from '../../../../models/spot';
import type {Task} from '../../../common/Task';
import type {FileContents, FormatParser} from '../parsedFile';
import {parseDateTime, toIsoDate} from '../parseTime';
import {MAX_ROUTE_POINT_COUNT} from '../limits';
import type {SkipLog} from '../SkipLog';
import {TrackBuilder} from '../TrackBuilder';
import {parsePosition, RecordCollector} from '../RecordCollector';
import {
  READING_ELEMENTS,
  readDepthM,
  readTempC,
  type Fields,
} from './gpxReadings';
import {XmlReader, type XmlElement} from './XmlReader';

const POINT_ELEMENTS = ['wpt', 'rtept', 'trkpt'];
const FIELD_ELEMENTS = new Set([
  'name',
  'desc',
  'cmt',
  'type',
  'time',
  ...READING_ELEMENTS,
]);

/** Reads waypoints as spots, routes as routes, and tracks with depths as soundings. */
export class GpxParser implements FormatParser {
  private readonly reader = new XmlReader({
    onOpen: element => this.openElement(element),
    onClose: element => this.closeElement(element),
  });
  private readonly records: RecordCollector;
  private isFromGpsBabel = false;
  private pointFields: Fields | null = null;
  private pathFields: Fields = new Map();
  private routePoints: (Position | null)[] = [];
  private track: TrackBuilder | null = null;

  constructor(private readonly skipLog: SkipLog) {
    this.records = new RecordCollector(skipLog);
  }

  write(text: string): void {
    this.reader.write(text);
  }

  async finish(task: Task): Promise<FileContents> {
    this.reader.end();
    return this.records.finish(task);
  }

  private openElement({name, attributes}: XmlElement): void {
    if (name === 'gpx') {
      this.isFromGpsBabel = (attributes.creator ?? '').startsWith('GPSBabel');
    } else if (name === 'rte' || name === 'trk') {
      this.records.countRecord();
      this.pathFields = new Map();
      this.routePoints = [];
      this.track = name === 'trk' ? new TrackBuilder(this.skipLog) : null;
    } else if (POINT_ELEMENTS.includes(name)) {
      this.pointFields = new Map();
    }
  }

  private closeElement(element: XmlElement): void {
    const {name, text, attributes, parent} = element;
    if (this.pointFields && POINT_ELEMENTS.includes(name)) {
      const position = parsePosition(attributes.lat, attributes.lon);
      this.addPoint(name, position, this.pointFields);
      this.pointFields = null;
    } else if (name === 'rte') {
      this.records.addRoute(
        getText(this.pathFields, 'name'),
        getNotes(this.pathFields),
        this.routePoints.splice(0),
      );
    } else if (name === 'trk') {
      this.addTrack(getText(this.pathFields, 'name'));
    } else if (text && FIELD_ELEMENTS.has(name) && parent?.name !== 'link') {
      // The standard fields precede the extensions, which may reuse their names.
      const fields = this.pointFields ?? this.pathFields;
      fields.set(name, fields.get(name) ?? element);
    }
  }

  private addPoint(
    elementName: string,
    position: Position | null,
    fields: Fields,
  ): void {
    if (elementName === 'rtept') {
      // One point past the limit is enough to skip the route.
      if (this.routePoints.length <= MAX_ROUTE_POINT_COUNT) {
        this.routePoints.push(position);
      }
      return;
    }
    const depthM = readDepthM(fields);
    const timeMs = parseDateTime(getText(fields, 'time'));
    if (elementName === 'trkpt') {
      this.records.countSounding();
      this.track?.add({
        lat: position?.lat ?? NaN,
        lon: position?.lon ?? NaN,
        depthM,
        tempC: readTempC(fields, this.isFromGpsBabel),
        timeMs,
      });
      return;
    }
    const type = getText(fields, 'type').toLowerCase();
    this.records.countRecord();
    this.records.addSpot(
      {
        name: getText(fields, 'name'),
        notes: getNotes(fields),
        depthM: toValidReading('depthM', Math.abs(depthM)),
        bottomType: BOTTOM_TYPES.find(item => item === type) ?? null,
        createdAt: toIsoDate(timeMs),
      },
      position,
    );
  }

  private addTrack(name: string): void {
    if (this.track?.hasDepth) {
      this.records.addTrack(name, this.track);
    } else {
      this.skipLog.add('trackWithoutDepth', name);
    }
    this.track = null;
  }
}

function getText(fields: Fields, name: string): string {
  return fields.get(name)?.text.trim() ?? '';
}

function getNotes(fields: Fields): string {
  const comment = getText(fields, 'cmt');
  const notes = new Set([getText(fields, 'desc'), comment]);
  // Converters fill both elements with the name when there are no notes.
  if (comment === getText(fields, 'name')) {
    notes.delete(comment);
  }
  return [...notes].filter(Boolean).join('\n');
}
