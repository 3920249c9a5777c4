import {z} from 'zod';

import {
  createProjection,
  getBearingDeg,
  getDistanceM,
  RADIANS_PER_DEGREE,
} from './geometry';
import type {Position} from './position';
import {spotFieldsSchema} from './spot';

/** More line than a reel holds. */
export const MAX_LINE_LENGTH_M = 1000;
/** Over a shorter distance, GPS error decides the bearing. */
const MIN_BEARING_DISTANCE_M = 3;

/** What the user enters for a spot that was found with a marker float. */
export const castFieldsSchema = spotFieldsSchema.pick({depthM: true}).extend({
  distanceM: z.number().positive().max(MAX_LINE_LENGTH_M),
  bearingDeg: z.number().min(0).max(360),
});

export interface Cast {
  distanceM: number;
  /** Null beyond `MAX_LINE_LENGTH_M`. */
  lineLengthM: number | null;
  /** From true north; null when the target is at the origin. */
  bearingDeg: number | null;
}

export function measureCast(origin: Position, target: Position): Cast {
  const distanceM = getDistanceM(origin, target);
  return {
    distanceM,
    lineLengthM: distanceM > MAX_LINE_LENGTH_M ? null : distanceM,
    bearingDeg:
      distanceM < MIN_BEARING_DISTANCE_M ? null : getBearingDeg(origin, target),
  };
}

export function getCastTarget(
  origin: Position,
  distanceM: number,
  bearingDeg: number,
): Position {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  return createProjection(origin).unproject({
    x: distanceM * Math.sin(bearing),
    y: distanceM * Math.cos(bearing),
  });
}
