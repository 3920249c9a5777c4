import type {Position} from '../../../../models/position';
import type {Task} from '../../../common/Task';
import {MAX_ROUTE_POINT_COUNT} from '../limits';
import type {FileContents, FormatParser} from '../parsedFile';
import type {SkipLog} from '../SkipLog';
import {parsePosition, RecordCollector} from './RecordCollector';
import {XmlReader, type XmlElement} from './XmlReader';

const SHAPE_ELEMENTS = ['polygon', 'model', 'track'];
/** `lon,lat` with an optional altitude. Some writers put spaces after the commas. */
const TUPLE_PATTERN = /([^\s,]+)(?:\s*,\s*([^\s,]+))?(?:\s*,\s*[^\s,]+)?/g;

interface Placemark {
  name: string;
  notes: string;
  /** The text of each geometry's `coordinates`. */
  points: string[];
  lines: string[];
  shapes: string[];
}

/** Reads points as spots and lines as routes. */
export class KmlParser implements FormatParser {
  private readonly reader = new XmlReader({
    onOpen: element => this.openElement(element),
    onClose: element => this.closeElement(element),
  });
  private readonly records: RecordCollector;
  private readonly placemarks: Placemark[] = [];

  constructor(private readonly skipLog: SkipLog) {
    this.records = new RecordCollector(skipLog);
  }

  write(text: string): void {
    this.reader.write(text);
  }

  async finish(task: Task): Promise<FileContents> {
    this.reader.end();
    for (const {name, notes, points, lines, shapes} of this.placemarks) {
      for (const text of points) {
        const [position = null] = await parseCoordinates(text, task);
        this.records.addSpot(
          {name, notes, depthM: null, bottomType: null, createdAt: null},
          position,
        );
      }
      for (const text of lines) {
        this.records.addRoute(name, notes, await parseCoordinates(text, task));
      }
      for (const shape of shapes) {
        this.skipLog.add(
          shape === 'track' ? 'trackWithoutDepth' : 'unsupportedShape',
          name,
        );
      }
    }
    const {spots, routes} = this.records;
    return {spots, routes, tracks: [], isDepthUnitAssumed: false};
  }

  private openElement({name}: XmlElement): void {
    if (name === 'placemark') {
      this.placemarks.push({
        name: '',
        notes: '',
        points: [],
        lines: [],
        shapes: [],
      });
    } else if (name === 'coordinates') {
      this.records.countRecord();
    }
  }

  private closeElement({name, text, parent}: XmlElement): void {
    const placemark = this.placemarks.at(-1);
    if (!placemark) {
      return;
    }
    if (name === 'name' && parent?.name === 'placemark') {
      placemark.name = text.trim();
    } else if (name === 'description' && parent?.name === 'placemark') {
      placemark.notes = removeFormatting(text);
    } else if (name === 'coordinates' && parent?.name === 'point') {
      placemark.points.push(text);
    } else if (name === 'coordinates' && parent?.name === 'linestring') {
      placemark.lines.push(text);
    } else if (SHAPE_ELEMENTS.includes(name)) {
      placemark.shapes.push(name);
    }
  }
}

/** Stops one point past the route limit, which is enough to refuse the line. */
async function parseCoordinates(
  text: string,
  task: Task,
): Promise<(Position | null)[]> {
  const positions: (Position | null)[] = [];
  for (const [, lonText, latText] of text.matchAll(TUPLE_PATTERN)) {
    await task.checkpoint();
    positions.push(parsePosition(latText, lonText));
    if (positions.length > MAX_ROUTE_POINT_COUNT) {
      break;
    }
  }
  return positions;
}

/** Google Earth and My Maps format descriptions with HTML; other text in angle brackets stays. */
function removeFormatting(description: string): string {
  return description
    .replace(/<br\s*\/?>|<\/(p|div|tr|li)>/gi, '\n')
    .replace(
      /<\/?(p|div|span|font|b|i|u|em|strong|ul|ol|li|table|tbody|tr|td|th)(\s[^<>]*)?>/gi,
      '',
    )
    .trim();
}
