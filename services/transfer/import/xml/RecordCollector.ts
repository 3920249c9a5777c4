import {toPosition, type Position} from '../../../../models/position';
import {MIN_ROUTE_WAYPOINT_COUNT} from '../../../../models/route';
import {TransferError} from '../../TransferError';
import {MAX_RECORD_COUNT, MAX_ROUTE_POINT_COUNT} from '../limits';
import type {ParsedRoute, ParsedSpot} from '../parsedFile';
import {parseNumber} from '../parseValues';
import type {SkipLog} from '../SkipLog';

/** Null for missing, unreadable and out-of-range values. */
export function parsePosition(latText = '', lonText = ''): Position | null {
  return toPosition({lat: parseNumber(latText), lon: parseNumber(lonText)});
}

/** Applies the rules that GPX and KML share to their spots and routes. */
export class RecordCollector {
  readonly spots: ParsedSpot[] = [];
  readonly routes: ParsedRoute[] = [];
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
