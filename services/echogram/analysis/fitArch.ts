import {mean, sum} from 'd3-array';

import {clamp} from '../../../models/math';

/** The end of the longer limb lies this far below the apex. */
const MIN_SAG_M = 0.06;
/** The curvature must exceed this many of its standard errors, and more for few points, as in Student's t-test. */
const MIN_CURVATURE_SCORE = 2.5;
const SMALL_SAMPLE_SCORE = 24;
/** A tilted transducer shows one limb, which can start this share of its length after the apex. */
const MAX_APEX_OFFSET_FRACTION = 0.25;

export interface TracePoint {
  pingIndex: number;
  depthM: number;
}

/** The apex of the least-squares parabola through at least 4 `points`. Null unless they clearly arch. */
export function fitArch(points: readonly TracePoint[]): TracePoint | null {
  const count = points.length;
  const meanIndex = mean(points, point => point.pingIndex) ?? 0;
  const meanDepthM = mean(points, point => point.depthM) ?? 0;
  const xs = points.map(point => point.pingIndex - meanIndex);
  const ys = points.map(point => point.depthM - meanDepthM);
  const xSquareSum = sum(xs, x => x * x);
  const skew = sum(xs, x => x * x * x) / xSquareSum;
  // The quadratic term is made orthogonal to the others, so each coefficient is one projection.
  const qs = xs.map(x => x * x - skew * x - xSquareSum / count);
  const qSquareSum = sum(qs, q => q * q);
  const slope = sum(xs, (x, index) => x * ys[index]) / xSquareSum;
  const curvature = sum(qs, (q, index) => q * ys[index]) / qSquareSum;
  const degreesOfFreedom = count - 3;
  const residualVariance =
    sum(
      ys,
      (y, index) => (y - slope * xs[index] - curvature * qs[index]) ** 2,
    ) / degreesOfFreedom;
  const minScore =
    MIN_CURVATURE_SCORE + SMALL_SAMPLE_SCORE / degreesOfFreedom ** 2;

  const apexX = (skew - slope / curvature) / 2;
  const limbs = [apexX - xs[0], xs[count - 1] - apexX];
  const isArch =
    curvature > minScore * Math.sqrt(residualVariance / qSquareSum) &&
    Math.min(...limbs) >= -MAX_APEX_OFFSET_FRACTION * count &&
    curvature * Math.max(...limbs) ** 2 >= MIN_SAG_M;
  return isArch
    ? {
        pingIndex: Math.round(meanIndex + clamp(apexX, xs[0], xs[count - 1])),
        depthM: meanDepthM - curvature * (apexX ** 2 + xSquareSum / count),
      }
    : null;
}
