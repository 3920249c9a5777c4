import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Segment} from '../../../models/crossSection';
import type {Position} from '../../../models/position';

/** Clear of both ends, and of the crosshair in the middle. */
const INITIAL_CURSOR_FRACTION = 0.75;
/** A shorter line has no direction that a finger could have meant. */
export const MIN_RULER_LENGTH_M = 1;

export interface RulerState extends Segment {
  cursorFraction: number;
}

/** Outside React's state, so that a drag renders the ruler and its card but not the map. */
export type RulerStore = StoreApi<RulerState>;

export function createRulerStore(start: Position, end: Position): RulerStore {
  return createStore(() => ({
    start,
    end,
    cursorFraction: INITIAL_CURSOR_FRACTION,
  }));
}
