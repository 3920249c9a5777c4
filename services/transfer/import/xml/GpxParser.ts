import type {Position} from '../../../../models/position';
import {toValidReading} from '../../../../models/readingLimits';
import {BOTTOM_TYPES} from '../../../../models/spot';
import type {Task} from '../../../common/Task';
import type {FileContents, FormatParser, ParsedTrack} from '../parsedFile';
import {isEpochTime, parseDateTime} from '../parseTime';
import {parseNumber} from '../parseValues';
import type {SkipLog} from '../SkipLog';
import {TrackBuilder} from '../TrackBuilder';
import {parsePosition, RecordCollector} from '../RecordCollector';
import {XmlReader, type XmlElement} from './XmlReader';

const POINT_ELEMENTS = ['wpt', 'rtept', 'trkpt'];

/** Text of an element's descendants, by element name. */
type Fields = Map<string, string>;

/** Reads waypoints as spots, routes as routes, and tracks with depths as soundings. */
export class GpxParser implements FormatParser {
  private readonly reader = new XmlReader({
    onOpen: element => this.openElement(element),
    onClose: element => this.closeElement(element),
  });
  private readonly records: RecordCollector;
  private readonly tracks: {name: string; builder: TrackBuilder}[] = [];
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
    const tracks: ParsedTrack[] = [];
    for (const {name, builder} of this.tracks) {
      const track = await builder.finish(name, task);
      if (track) {
        tracks.push(track);
      }
    }
    const {spots, routes} = this.records;
    return {spots, routes, tracks};
  }

  private openElement({name, parent}: XmlElement): void {
    if (parent?.name === 'gpx' && ['wpt', 'rte', 'trk'].includes(name)) {
      this.records.countRecord();
      this.pathFields = new Map();
      this.routePoints = [];
      this.track = name === 'trk' ? new TrackBuilder(this.skipLog) : null;
    }
    if (POINT_ELEMENTS.includes(name)) {
      this.pointFields = new Map();
    }
  }

  private closeElement({name, text, attributes, parent}: XmlElement): void {
    if (this.pointFields && POINT_ELEMENTS.includes(name)) {
      const position = parsePosition(attributes.lat, attributes.lon);
      this.addPoint(name, position, this.pointFields);
      this.pointFields = null;
    } else if (name === 'rte') {
      this.records.addRoute(
        this.pathFields.get('name') ?? '',
        getNotes(this.pathFields),
        this.routePoints,
      );
    } else if (name === 'trk') {
      this.addTrack(this.pathFields.get('name') ?? '');
    } else if (text && parent?.name !== 'link') {
      // The standard fields precede the extensions, which may reuse their names.
      const fields = this.pointFields ?? this.pathFields;
      fields.set(name, fields.get(name) ?? text.trim());
    }
  }

  private addPoint(
    elementName: string,
    position: Position | null,
    fields: Fields,
  ): void {
    if (elementName === 'rtept') {
      this.routePoints.push(position);
      return;
    }
    const depthM = getNumber(fields, ['depth', 'waterdepth']);
    const timeMs = parseDateTime(fields.get('time') ?? '');
    if (elementName === 'trkpt') {
      this.track?.add({
        lat: position?.lat ?? NaN,
        lon: position?.lon ?? NaN,
        depthM,
        tempC: getNumber(fields, ['wtemp', 'watertemp', 'temperature']),
        timeMs,
      });
      return;
    }
    const type = fields.get('type')?.toLowerCase();
    this.records.addSpot(
      {
        name: fields.get('name') ?? '',
        notes: getNotes(fields),
        depthM: toValidReading('depthM', Math.abs(depthM)),
        bottomType: BOTTOM_TYPES.find(item => item === type) ?? null,
        createdAt: isEpochTime(timeMs) ? new Date(timeMs).toISOString() : null,
      },
      position,
    );
  }

  private addTrack(name: string): void {
    if (this.track?.hasDepth) {
      this.tracks.push({name, builder: this.track});
    } else {
      this.skipLog.add('trackWithoutDepth', name);
    }
  }
}

/** GPX has no standard depth or temperature element, so each maker names its own. */
function getNumber(fields: Fields, names: string[]): number {
  const name = names.find(item => fields.has(item));
  return name ? parseNumber(fields.get(name) ?? '') : NaN;
}

function getNotes(fields: Fields): string {
  const notes = new Set([fields.get('desc'), fields.get('cmt')]);
  // Converters fill both elements with the name when there are no notes.
  if (fields.get('cmt') === fields.get('name')) {
    notes.delete(fields.get('name'));
  }
  return [...notes].filter(Boolean).join('\n');
}
