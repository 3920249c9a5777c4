import {z} from 'zod';

import type {Position} from './position';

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

export interface Spot extends Position {
  id: string;
  name: string;
  depthM: number | null;
  bottomType: BottomType | null;
  notes: string;
  waterId: string | null;
  createdAt: string;
  updatedAt: string;
}

export type SpotFields = Omit<Spot, 'id' | 'createdAt' | 'updatedAt'>;

/** Applies to the names of all records and devices. */
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const spotFieldsSchema: z.ZodType<SpotFields> = z.object({
  name: nameSchema,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  depthM: z.number().nonnegative().nullable(),
  bottomType: z.enum(BOTTOM_TYPES).nullable(),
  notes: z.string().max(MAX_NOTES_LENGTH),
  waterId: z.string().nullable(),
});
