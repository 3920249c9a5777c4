import {z} from 'zod';

import {dateSchema, latitudeSchema, longitudeSchema} from './fields';
import {positionSchema} from './position';
import {MAX_DEPTH_M} from './readingLimits';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 500;
export const BOTTOM_TYPES = [
  'gravel',
  'sand',
  'clay',
  'silt',
  'weed',
  'snag',
] as const;

export type BottomType = (typeof BOTTOM_TYPES)[number];

export const spotSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  depthM: z.number().nullable(),
  bottomType: z.enum(BOTTOM_TYPES).nullable(),
  notes: z.string(),
  /** The boat passes this point on its way to the spot. */
  approachPosition: positionSchema.nullable().default(null),
  waterId: z.string().nullable(),
  createdAt: dateSchema,
  updatedAt: dateSchema,
});

export type Spot = z.infer<typeof spotSchema>;

/** Applies to the names of all records and devices. */
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** What the user enters, with the form's limits. */
export const spotFieldsSchema = spotSchema
  .omit({id: true, createdAt: true, updatedAt: true})
  .extend({
    name: nameSchema,
    depthM: z.number().nonnegative().max(MAX_DEPTH_M).nullable(),
    notes: z.string().max(MAX_NOTES_LENGTH),
  });

export type SpotFields = z.input<typeof spotFieldsSchema>;
