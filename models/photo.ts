import {z} from 'zod';

import type {AttachmentType} from './attachment';
import {dateSchema} from './fields';

/** Fills a tablet's screen, at about half a megabyte. */
export const MAX_PHOTO_SIDE_PX = 2048;

export const PHOTO_ATTACHMENT: AttachmentType = {
  directory: 'photos',
  extension: 'jpg',
  derivedSuffixes: [],
  cacheSuffixes: [],
};

export const photoSchema = z.object({
  id: z.string(),
  catchId: z.string(),
  /** Relative to the app's data directory. */
  filePath: z.string(),
  createdAt: dateSchema,
});

export type Photo = z.infer<typeof photoSchema>;
