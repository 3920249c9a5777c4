import {z} from 'zod';

import {dateSchema} from './fields';
import {positionSchema} from './position';

export const launchSiteSchema = positionSchema.extend({
  id: z.string(),
  name: z.string(),
  waterId: z.string().nullable(),
  createdAt: dateSchema,
});

/** A named position on the bank, which the angler knows as a swim. */
export type LaunchSite = z.infer<typeof launchSiteSchema>;
