import {z} from 'zod';

import {mapAreaSchema} from './mapArea';
import type {Position} from './position';

/** An area while the user marks or changes it. */
export const areaDraftSchema = mapAreaSchema
  .omit({id: true, createdAt: true})
  .extend({
    /** Null for a new area. */
    areaId: z.string().nullable(),
    isTraced: z.boolean(),
    isChanged: z.boolean(),
  });

export type AreaDraft = z.infer<typeof areaDraftSchema>;

export type TraceSource = 'phone' | 'boat';

/** Follows the phone or the boat along an outline. */
export interface Trace {
  source: TraceSource;
  positions: Position[];
  hasFix: boolean;
}

/** The draft's corners, then what has been traced so far. */
export function listDraftCorners(
  draft: AreaDraft,
  trace: Trace | null,
): Position[] {
  return trace ? [...draft.corners, ...trace.positions] : draft.corners;
}
