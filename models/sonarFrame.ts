import type {OptionalPosition} from './position';

export const MAX_ECHO_SAMPLE_COUNT = 1024;

export interface FishTarget {
  depthM: number;
  size: 1 | 2 | 3;
}

/** One ping. */
export interface SonarFrame extends OptionalPosition {
  /** Milliseconds from an arbitrary origin; only differences are meaningful. */
  t: number;
  /** Below the transducer; null without a bottom lock. */
  depthM: number | null;
  tempC: number | null;
  /** Intensities 0–255; sample `i` is centred at `(i + 0.5) * rangeM / echo.length`. May be empty. */
  echo: Uint8Array;
  rangeM: number;
  fish: FishTarget[];
}
