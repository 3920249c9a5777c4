import {
  ACQUISITION_DURATION_MS,
  RELOCATION_DURATION_MS,
} from '../../models/positionFilter';

/** The first fix arrives within a second, and the deciding one within another. */
const FIX_DELAY_MS = 2000;

/** From a connection until the app has a position. */
export const ACQUISITION_MS = ACQUISITION_DURATION_MS + FIX_DELAY_MS;
/** From a simulated device's `setPosition` until the app has the new position. */
export const RELOCATION_MS = RELOCATION_DURATION_MS + FIX_DELAY_MS;
