import type {BottomType} from '../../../models/spot';

/** Each symbol fits a disc of this radius about the origin, with a margin. */
export const SYMBOL_DISC_RADIUS = 10;

/** An SVG path to stroke with round caps, so that a short segment is a dot. */
export interface BottomSymbol {
  path: string;
  strokeWidth: number;
}

export const BOTTOM_SYMBOLS: Record<BottomType, BottomSymbol> = {
  gravel: {
    path: 'M-3.8 2.2l1.4 .5M3.1 2.9l.6 -.8M-.8 -2.8l1.6 -.5',
    strokeWidth: 4.2,
  },
  sand: {
    path: 'M-2.3 -4h.01M2.3 -4h.01M-4.6 0h.01M0 0h.01M4.6 0h.01M-2.3 4h.01M2.3 4h.01',
    strokeWidth: 2.2,
  },
  clay: {path: 'M-4.2 -2.5H4.2M-4.2 2.5H4.2', strokeWidth: 3.2},
  silt: {
    path: 'M-5.5 -2.4q2.75 -3 5.5 0t5.5 0M-5.5 2.4q2.75 -3 5.5 0t5.5 0',
    strokeWidth: 1.7,
  },
  weed: {
    path: 'M0 5.5V-6M-1.5 5.5Q-2 0 -5.2 -2.8M1.5 5.5Q2 0 5.2 -2.8',
    strokeWidth: 1.7,
  },
  snag: {
    path: 'M-4.2 4.8L3.8 -5M-1.6 1.6L-3.6 -3.8M.4 -.8L5.4 1',
    strokeWidth: 2,
  },
};
