import type {MapAreaKind} from '../../../../models/mapArea';
import type {Position} from '../../../../models/position';
import {toValidReading} from '../../../../models/readingLimits';
import type {Task} from '../../../common/Task';
import {PropertyReader} from '../PropertyReader';
import {
  MAX_OUTLINE_COUNT,
  MAX_OUTLINE_POINT_COUNT,
  MAX_TEXT_LENGTH,
} from '../limits';
import type {FileContents, FormatParser, ParsedSpot} from '../parsedFile';
import type {SkipLog} from '../SkipLog';
import {parsePosition, RecordCollector} from '../RecordCollector';
import {XmlReader, type XmlElement} from './XmlReader';

const SHAPE_ELEMENTS = ['model', 'track'];
/** Features that refer to a picture or to another file. */
const LINKED_ELEMENTS = ['groundoverlay', 'photooverlay', 'networklink'];
/** `lon,lat` with an optional altitude. Some writers put spaces after the commas. */
const TUPLE_PATTERN = /([^\s,]+)(?:\s*,\s*([^\s,]+))?(?:\s*,\s*[^\s,]+)?/g;

interface Placemark {
  name: string;
  notes: string;
  kind: MapAreaKind | null;
  depth: Pick<ParsedSpot, 'depthM' | 'isDepthUnitAssumed'>;
  /** The text of each geometry's `coordinates`. */
  points: string[];
  lines: string[];
  polygons: {outline: string; holes: string[]}[];
  shapes: string[];
}

/** Reads points as spots, lines as routes and polygons as areas. */
export class KmlParser implements FormatParser {
  private readonly reader = new XmlReader({
    onOpen: element => this.openElement(element),
    onClose: element => this.closeElement(element),
  });
  private readonly records: RecordCollector;
  private readonly propertyReader = new PropertyReader();
  private readonly placemarks: Placemark[] = [];
  /** The one that is open. */
  private placemark: Placemark | null = null;
  private linkedName = '';

  constructor(private readonly skipLog: SkipLog) {
    this.records = new RecordCollector(skipLog);
  }

  write(text: string): void {
    this.reader.write(text);
  }

  async finish(task: Task): Promise<FileContents> {
    this.reader.end();
    for (const placemark of this.placemarks) {
      const {name, notes, kind, points, lines, polygons, shapes} = placemark;
      await task.checkpoint();
      for (const text of points) {
        const [position = null] = await parseCoordinates(text, task);
        this.records.addSpot(
          {name, notes, ...placemark.depth, bottomType: null, createdAt: null},
          position,
        );
      }
      for (const text of lines) {
        const positions = await parseCoordinates(text, task);
        if (kind) {
          this.records.addArea(name, kind, [positions]);
        } else {
          this.records.addRoute(name, notes, positions);
        }
      }
      for (const {outline, holes} of polygons) {
        const rings = [];
        for (const text of [outline, ...holes.slice(0, MAX_OUTLINE_COUNT)]) {
          rings.push(await parseCoordinates(text, task));
        }
        this.records.addArea(name, kind, rings);
      }
      for (const shape of shapes) {
        this.skipLog.add(
          shape === 'track' ? 'trackWithoutDepth' : 'unsupportedShape',
          name,
        );
      }
    }
    return this.records.finish(task);
  }

  private openElement({name}: XmlElement): void {
    if (name === 'placemark') {
      this.placemark = {
        name: '',
        notes: '',
        kind: null,
        depth: {depthM: null},
        points: [],
        lines: [],
        polygons: [],
        shapes: [],
      };
    } else if (name === 'polygon') {
      this.records.countRecord();
      this.placemark?.polygons.push({outline: '', holes: []});
    } else if (name === 'coordinates' || SHAPE_ELEMENTS.includes(name)) {
      this.records.countRecord();
    }
  }

  private closeElement(element: XmlElement): void {
    const {name, text, parent} = element;
    if (this.placemark && name === 'placemark') {
      this.closePlacemark(this.placemark);
    } else if (this.placemark) {
      this.readField(this.placemark, element);
    } else if (
      name === 'name' &&
      LINKED_ELEMENTS.includes(parent?.name ?? '')
    ) {
      this.linkedName = text.trim();
    } else if (LINKED_ELEMENTS.includes(name)) {
      this.skipLog.add('unsupportedShape', this.linkedName);
      this.linkedName = '';
    }
  }

  /** My Maps exports a place that was entered by its address without a geometry. */
  private closePlacemark(placemark: Placemark): void {
    const {name, points, lines, polygons, shapes} = placemark;
    if (points.length + lines.length + polygons.length + shapes.length > 0) {
      this.placemarks.push(placemark);
    } else {
      this.records.countRecord();
      this.skipLog.add('spotWithoutPosition', name);
    }
    this.placemark = null;
  }

  private readField(
    placemark: Placemark,
    {name, text, parent, attributes}: XmlElement,
  ): void {
    if (name === 'name' && parent?.name === 'placemark') {
      placemark.name = text.trim();
    } else if (name === 'description' && parent?.name === 'placemark') {
      placemark.notes = removeFormatting(text);
    } else if (name === 'coordinates' && parent?.name === 'point') {
      placemark.points.push(text);
    } else if (name === 'coordinates' && parent?.name === 'linestring') {
      placemark.lines.push(text);
    } else if (name === 'coordinates' && parent?.name === 'linearring') {
      addRing(placemark, parent.parent?.name, text);
    } else if (name === 'simpledata' || name === 'value') {
      const key = attributes.name ?? parent?.attributes.name ?? '';
      const {kind, depthM, isDepthUnitAssumed} = this.propertyReader.read({
        [key]: text,
      });
      placemark.kind ??= kind;
      if (depthM) {
        placemark.depth = {
          depthM: toValidReading('depthM', Math.abs(depthM)),
          isDepthUnitAssumed,
        };
      }
    } else if (SHAPE_ELEMENTS.includes(name)) {
      placemark.shapes.push(name);
    }
  }
}

function addRing(
  {polygons}: Placemark,
  parentName: string | undefined,
  text: string,
): void {
  const polygon = polygons.at(-1);
  if (polygon && parentName === 'outerboundaryis') {
    polygon.outline = text;
  } else if (polygon && parentName === 'innerboundaryis') {
    polygon.holes.push(text);
  } else {
    polygons.push({outline: text, holes: []});
  }
}

/** Stops one point past the highest limit, which is enough to refuse the shape. */
async function parseCoordinates(
  text: string,
  task: Task,
): Promise<(Position | null)[]> {
  const positions: (Position | null)[] = [];
  for (const [, lonText, latText] of text.matchAll(TUPLE_PATTERN)) {
    await task.checkpoint();
    positions.push(parsePosition(latText, lonText));
    if (positions.length > MAX_OUTLINE_POINT_COUNT) {
      break;
    }
  }
  return positions;
}

/** Google Earth and My Maps format descriptions with HTML; other text in angle brackets stays. */
function removeFormatting(description: string): string {
  return description
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/<br\s*\/?>|<\/(p|div|tr|li)>/gi, '\n')
    .replace(
      /<\/?(p|div|span|font|b|i|u|em|strong|ul|ol|li|table|tbody|tr|td|th)(\s[^<>]*)?>/gi,
      '',
    )
    .trim();
}
