import type {OptionalPosition} from './position';

/** A position belongs to the nearest water within this distance. */
export const WATER_RADIUS_M = 1000;

/** A lake or river section. Its position is where it was created, if that was known. */
export interface Water extends OptionalPosition {
  id: string;
  name: string;
  createdAt: string;
}
