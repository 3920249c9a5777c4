import type {Coordinates} from '../../../models/depthMap';
import type {Point} from '../../../models/geometry';
import {findCrossings} from '../../../models/polygon';
import {createBorder, toCoordinates} from '../chart/areaBorders';
import {EdgeIndex} from '../chart/EdgeIndex';

const ROW_SPACING_M = 0.1;

/** The outline of a survey. */
export class SurveyArea {
  readonly fence = new EdgeIndex();

  private readonly ring: Coordinates;
  private readonly rowCrossings = new Map<number, number[]>();

  constructor(readonly corners: Point[]) {
    this.ring = toCoordinates(corners);
    this.fence.addPolyline(createBorder('shoreline', corners), null);
  }

  /** Accurate to 5 cm. A search asks thousands of times, so each row is intersected once. */
  readonly contains = (x: number, y: number): boolean => {
    const row = Math.round(y / ROW_SPACING_M);
    const crossings =
      this.rowCrossings.get(row) ??
      findCrossings(this.ring, row * ROW_SPACING_M);
    this.rowCrossings.set(row, crossings);
    return crossings.findIndex(crossing => crossing > x) % 2 === 1;
  };
}
