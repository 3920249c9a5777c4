import type {MapAreaKind} from '../../../models/mapArea';
import {toPosition, type Position} from '../../../models/position';
import {hasTwoPositions} from '../../../models/route';
import type {Task} from '../../common/Task';
import {TransferError} from '../TransferError';
import {
  MAX_OUTLINE_COUNT,
  MAX_OUTLINE_POINT_COUNT,
  MAX_RECORD_COUNT,
  MAX_ROUTE_POINT_COUNT,
  MAX_SHAPE_POINT_COUNT,
  MAX_SOUNDING_COUNT,
} from './limits';
import type {
  FileContents,
  ParsedArea,
  ParsedRoute,
  ParsedSpot,
  ParsedTrack,
} from './parsedFile';
import {parseNumber} from './parseValues';
import type {SkipLog} from './SkipLog';
import type {TrackBuilder} from './TrackBuilder';

/** Null for missing, unreadable and out-of-range values. */
export function parsePosition(latText = '', lonText = ''): Position | null {
  return toPosition({lat: parseNumber(latText), lon: parseNumber(lonText)});
}

/** Applies the rules and limits that all formats share to a file's spots, routes, areas and tracks. */
export class RecordCollector {
  readonly spots: ParsedSpot[] = [];
  readonly routes: ParsedRoute[] = [];
  readonly areas: ParsedArea[] = [];
  private readonly tracks: {name: string; builder: TrackBuilder}[] = [];
  private soundingCount = 0;
  private pointCount = 0;
  private outlineCount = 0;
  private recordCount = 0;

  constructor(private readonly skipLog: SkipLog) {}

  /** Call once for each spot, route and track as it opens. */
  countRecord(): void {
    assertCount(++this.recordCount, MAX_RECORD_COUNT, 'tooManyRecords');
  }

  /** Call for each row in a format with several tracks, which share the limit of one. */
  countSounding(): void {
    assertCount(++this.soundingCount, MAX_SOUNDING_COUNT, 'tooManySoundings');
  }

  addTrack(name: string, builder: TrackBuilder): void {
    this.tracks.push({name, builder});
  }

  addSpot(
    fields: Omit<ParsedSpot, keyof Position>,
    position: Position | null,
  ): void {
    if (position) {
      this.spots.push({...fields, ...position});
    } else {
      this.skipLog.add('spotWithoutPosition', fields.name);
    }
  }

  /** `rings` are the outline, then its holes. With an invalid point in any of them, the area is skipped whole. */
  addArea(
    name: string,
    kind: MapAreaKind | null,
    rings: (Position | null)[][],
    id?: string,
  ): void {
    this.outlineCount += rings.length;
    assertCount(this.outlineCount, MAX_OUTLINE_COUNT, 'tooManyAreas');
    const [corners = [], ...holes] = rings.map(ring =>
      ring.filter(position => position !== null),
    );
    if (rings.some(ring => ring.length > MAX_OUTLINE_POINT_COUNT)) {
      this.skipLog.add('areaTooLong', name);
    } else if (rings.some(ring => ring.includes(null))) {
      this.skipLog.add('areaWithInvalidPoint', name);
    } else if (corners.length === 0) {
      this.skipLog.add('areaTooSmall', name);
    } else {
      rings.forEach(ring => this.countPoints(ring));
      this.areas.push({id, name, kind, corners, holes});
    }
  }

  /** A route with an invalid point is skipped whole: the boat would take a path that nobody planned. */
  addRoute(
    name: string,
    notes: string,
    positions: (Position | null)[],
    id?: string,
  ): void {
    const points = positions.filter(position => position !== null);
    if (positions.length > MAX_ROUTE_POINT_COUNT) {
      this.skipLog.add('routeTooLong', name);
    } else if (points.length < positions.length) {
      this.skipLog.add('routeWithInvalidPoint', name);
    } else if (!hasTwoPositions(points)) {
      this.skipLog.add('routeTooShort', name);
    } else {
      this.countPoints(points);
      this.routes.push({id, name, notes, points});
    }
  }

  async finish(task: Task): Promise<FileContents> {
    const tracks: ParsedTrack[] = [];
    for (const {name, builder} of this.tracks) {
      const track = await builder.finish(name, task);
      if (track) {
        tracks.push(track);
      }
    }
    const {spots, routes, areas} = this;
    return {spots, routes, areas, tracks};
  }

  private countPoints(points: unknown[]): void {
    this.pointCount += points.length;
    assertCount(this.pointCount, MAX_SHAPE_POINT_COUNT, 'tooManyPoints');
  }
}

function assertCount(
  count: number,
  limit: number,
  reason:
    'tooManySoundings' | 'tooManyRecords' | 'tooManyAreas' | 'tooManyPoints',
): void {
  if (count > limit) {
    throw new TransferError({reason, limit});
  }
}
