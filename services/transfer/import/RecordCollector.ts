import type {MapAreaKind} from '../../../models/mapArea';
import {toPosition, type Position} from '../../../models/position';
import {MIN_ROUTE_WAYPOINT_COUNT} from '../../../models/route';
import {TransferError} from '../TransferError';
import {
  MAX_OUTLINE_COUNT,
  MAX_OUTLINE_POINT_COUNT,
  MAX_RECORD_COUNT,
  MAX_ROUTE_POINT_COUNT,
} from './limits';
import type {ParsedArea, ParsedRoute, ParsedSpot} from './parsedFile';
import {parseNumber} from './parseValues';
import type {SkipLog} from './SkipLog';

/** Null for missing, unreadable and out-of-range values. */
export function parsePosition(latText = '', lonText = ''): Position | null {
  return toPosition({lat: parseNumber(latText), lon: parseNumber(lonText)});
}

/** Applies the rules that GPX, KML and GeoJSON share to their spots, routes and areas. */
export class RecordCollector {
  readonly spots: ParsedSpot[] = [];
  readonly routes: ParsedRoute[] = [];
  readonly areas: ParsedArea[] = [];
  private outlineCount = 0;
  private recordCount = 0;

  constructor(private readonly skipLog: SkipLog) {}

  /** Call once for each spot, route and track as it opens. */
  countRecord(): void {
    if (++this.recordCount > MAX_RECORD_COUNT) {
      throw new TransferError({
        reason: 'tooManyRecords',
        limit: MAX_RECORD_COUNT,
      });
    }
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
  ): void {
    this.outlineCount += rings.length;
    if (this.outlineCount > MAX_OUTLINE_COUNT) {
      throw new TransferError({
        reason: 'tooManyAreas',
        limit: MAX_OUTLINE_COUNT,
      });
    }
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
      this.areas.push({name, kind, corners, holes});
    }
  }

  /** A route with an invalid point is skipped whole: the boat would take a path that nobody planned. */
  addRoute(name: string, notes: string, positions: (Position | null)[]): void {
    const points = positions.filter(position => position !== null);
    if (positions.length > MAX_ROUTE_POINT_COUNT) {
      this.skipLog.add('routeTooLong', name);
    } else if (points.length < positions.length) {
      this.skipLog.add('routeWithInvalidPoint', name);
    } else if (points.length < MIN_ROUTE_WAYPOINT_COUNT) {
      this.skipLog.add('routeTooShort', name);
    } else {
      this.routes.push({name, notes, points});
    }
  }
}
