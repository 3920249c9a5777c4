import {z} from 'zod';

import {dateSchema} from './fields';
import type {Period} from './period';

/** Longer than a winter night, from baiting at dusk to a late breakfast. */
export const VISIT_TIMEOUT_HOURS = 18;
export const VISIT_TIMEOUT_MS = VISIT_TIMEOUT_HOURS * 3_600_000;

export const visitSchema = z.object({
  id: z.string(),
  waterId: z.string().nullable(),
  launchSiteId: z.string().nullable(),
  startedAt: dateSchema,
  lastActivityAt: dateSchema,
  /** Null while the visit is unfinished. */
  endedAt: dateSchema.nullable(),
  /** The sonar's last reading in the water, and its time. */
  waterTempC: z.number().nullable().default(null),
  waterTempAt: dateSchema.nullable().default(null),
});

/** One stay at a water. Scans, bait drops and catches belong to it by their water and time. */
export type Visit = z.infer<typeof visitSchema>;

/** A clock that was set back by the timeout ends the visit too. */
export function isTimedOut(lastActivityAt: string, nowMs: number): boolean {
  return Math.abs(nowMs - Date.parse(lastActivityAt)) >= VISIT_TIMEOUT_MS;
}

/** The filter that selects the records of `visit`. */
export function getVisitFilter(visit: Visit): {
  waterId: string | null;
  period: Period;
} {
  return {
    waterId: visit.waterId,
    period: {from: visit.startedAt, to: visit.endedAt},
  };
}
