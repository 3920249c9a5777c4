import {least, pairs, sort} from 'd3-array';
import {z} from 'zod';

import {createProjection, getDistanceM, type Point} from './geometry';
import {type Position, positionSchema} from './position';

/** A boat leaves its line by up to 2.5 m, and its fix adds to that. */
const MAX_OFFSET_M = 5;
/** Between closely spaced passes, a sounding this near to both counts for both. */
const SHARED_OFFSET_M = 1.8;
/** A pass with a longer stretch without soundings was missed. A 1 Hz sounder leaves 2 m. */
const MAX_GAP_M = 8;

export const surveyPassSchema = z.object({
  from: positionSchema,
  to: positionSchema,
  isRecorded: z.boolean(),
});

export type SurveyPass = z.infer<typeof surveyPassSchema>;

/** Collects where soundings lie along each pass. */
export class SurveyCoverage {
  private readonly project: (position: Position) => Point;
  private readonly lines: {
    from: Point;
    to: Point;
    lengthM: number;
    distancesM: number[];
  }[];

  constructor(private readonly passes: readonly SurveyPass[]) {
    this.project = createProjection(passes[0].from).project;
    this.lines = passes.map(({from, to}) => ({
      from: this.project(from),
      to: this.project(to),
      lengthM: getDistanceM(from, to),
      distancesM: [],
    }));
  }

  addSounding(position: Position): void {
    const {x, y} = this.project(position);
    const matches = this.lines.map(({from, to, lengthM, distancesM}) => {
      const [unitX, unitY] = [
        (to.x - from.x) / lengthM,
        (to.y - from.y) / lengthM,
      ];
      const alongM = (x - from.x) * unitX + (y - from.y) * unitY;
      const offsetM = Math.abs((x - from.x) * unitY - (y - from.y) * unitX);
      return {distancesM, lengthM, alongM, offsetM};
    });
    const nearest = least(matches, ({offsetM}) => offsetM);
    for (const match of matches) {
      const {alongM, distancesM, lengthM, offsetM} = match;
      const maxOffsetM = match === nearest ? MAX_OFFSET_M : SHARED_OFFSET_M;
      if (offsetM <= maxOffsetM && alongM >= 0 && alongM <= lengthM) {
        distancesM.push(alongM);
      }
    }
  }

  getPasses(): SurveyPass[] {
    return this.passes.map((pass, index) => {
      const {distancesM, lengthM} = this.lines[index];
      const gapsM = pairs(
        sort([0, ...distancesM, lengthM]),
        (startM, endM) => endM - startM,
      );
      const isCovered =
        distancesM.length > 0 && gapsM.every(gapM => gapM <= MAX_GAP_M);
      return {...pass, isRecorded: pass.isRecorded || isCovered};
    });
  }
}

/**
 * The waypoints that run the unrecorded passes, starting from the side of the survey nearer to `start`.
 * The boat passes a recorded one at its end, so that it stays inside a concave area.
 */
export function planMissedPasses(
  passes: readonly SurveyPass[],
  start: Position,
): Position[] {
  const orderEnds = ({from, to}: SurveyPass, origin: Position): Position[] =>
    sort([from, to], end => getDistanceM(origin, end));
  const getDistanceToPassM = (pass: SurveyPass): number =>
    getDistanceM(start, orderEnds(pass, start)[0]);
  const ordered =
    getDistanceToPassM(passes[0]) <=
    getDistanceToPassM(passes[passes.length - 1])
      ? passes
      : [...passes].reverse();
  const lastIndex = ordered.findLastIndex(pass => !pass.isRecorded);
  const waypoints: Position[] = [];
  for (const pass of ordered.slice(0, lastIndex + 1)) {
    const [nearEnd, farEnd] = orderEnds(pass, waypoints.at(-1) ?? start);
    waypoints.push(nearEnd, ...(pass.isRecorded ? [] : [farEnd]));
  }
  return waypoints;
}
