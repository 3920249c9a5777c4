import {z} from 'zod';

import {dateSchema} from './fields';

export const visitSchema = z.object({
  id: z.string(),
  waterId: z.string().nullable(),
  launchSiteId: z.string().nullable(),
  startedAt: dateSchema,
  lastActivityAt: dateSchema,
  /** Null while the visit is unfinished. */
  endedAt: dateSchema.nullable(),
});

/** One stay at a water. Scans, bait drops and catches belong to it by their water and time. */
export type Visit = z.infer<typeof visitSchema>;
