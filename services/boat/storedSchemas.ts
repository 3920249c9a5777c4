import {z} from 'zod';

import type {Home} from '../../models/home';
import {MISSION_KINDS, type Mission} from '../../models/mission';

const positionSchema = z.object({lat: z.number(), lon: z.number()});

export const missionSchema: z.ZodType<Mission> = z.object({
  deviceId: z.string(),
  kind: z.enum([...MISSION_KINDS, 'unknown']),
  name: z.string().nullable(),
  waypoints: z.array(
    positionSchema.extend({hopperIndex: z.number().nullable()}),
  ),
  startedAtMs: z.number(),
});

export const homesSchema: z.ZodType<Home[]> = z.array(
  z.object({
    deviceId: z.string(),
    position: positionSchema,
    setAtMs: z.number(),
    trail: z.array(positionSchema),
  }),
);
