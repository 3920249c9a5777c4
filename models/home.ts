import {z} from 'zod';

import {positionSchema} from './position';

/** A Home that is older than this may belong to an earlier visit. */
const MAX_SESSION_AGE_MS = 12 * 60 * 60 * 1000;
/** A boat that connects farther from Home than this may be on another swim or lake. */
export const HOME_CONFIRMATION_DISTANCE_M = 200;
/** Within this distance the boat counts as being at Home. */
export const AT_HOME_DISTANCE_M = 3;

export const homeSchema = z.object({
  deviceId: z.string(),
  position: positionSchema,
  /** Epoch milliseconds, because the age must survive a restart. */
  setAtMs: z.number(),
  /** The boat's outbound path, oldest point first, with loops cut. */
  trail: z.array(positionSchema),
});

export type Home = z.infer<typeof homeSchema>;

/** A time far in the future means that the clock was changed, which makes the age unknown. */
export function isSessionExpired(startMs: number): boolean {
  return Math.abs(Date.now() - startMs) > MAX_SESSION_AGE_MS;
}
