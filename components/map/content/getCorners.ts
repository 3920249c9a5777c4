import type {Bounds, Position} from '../../../models/position';

/** Lets `getBounds` enclose other bounds. */
export function getCorners(bounds: Bounds | null | undefined): Position[] {
  return bounds
    ? [
        {lat: bounds.south, lon: bounds.west},
        {lat: bounds.north, lon: bounds.east},
      ]
    : [];
}
