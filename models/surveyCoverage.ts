import {least, pairs, sort} from 'd3-array';
import {z} from 'zod';

import {
  createProjection,
  getDistanceM,
  getLineFraction,
  getPointDistanceM,
  interpolatePoint,
  type Point,
} from './geometry';
import {type Position, positionSchema} from './position';

export const SURVEY_SPACINGS_M = [3, 5, 10, 20] as const;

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

export const surveyAreaSchema = z.object({
  waterId: z.string().nullable(),
  corners: z.array(positionSchema),
  spacingM: z.number(),
});

export const surveySchema = surveyAreaSchema.extend({
  passes: z.array(surveyPassSchema),
});

export type SurveyArea = z.infer<typeof surveyAreaSchema>;
export type Survey = z.infer<typeof surveySchema>;

export function countOpenPasses(passes: readonly SurveyPass[]): number {
  return passes.filter(pass => !pass.isRecorded).length;
}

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
    const point = this.project(position);
    const matches = this.lines
      .map(line => {
        const fraction = getLineFraction(point, line.from, line.to);
        const linePoint = interpolatePoint(line.from, line.to, fraction);
        return {line, fraction, offsetM: getPointDistanceM(point, linePoint)};
      })
      // Passes on either side of an island share a line.
      .filter(({fraction}) => fraction >= 0 && fraction <= 1);
    const nearest = least(matches, ({offsetM}) => offsetM);
    for (const match of matches) {
      const {line, fraction, offsetM} = match;
      const maxOffsetM = match === nearest ? MAX_OFFSET_M : SHARED_OFFSET_M;
      if (offsetM <= maxOffsetM) {
        line.distancesM.push(fraction * line.lengthM);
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
