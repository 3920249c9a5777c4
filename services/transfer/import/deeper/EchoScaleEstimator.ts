import {max, median} from 'd3-array';

import {MAX_INTENSITY} from './EchoRowDecoder';

/** The full scale of Deeper PRO and START. */
const LOW_MAX_INTENSITY = 1600;
/** For a file in which no echo shows the bottom. */
const USUAL_SAMPLES_PER_METRE = 100;
const EDGE_WINDOW_SAMPLE_COUNT = 8;
/** After this many rows, and each multiple of it, rows are examined at a wider stride. */
const ROWS_PER_STRIDE = 100;

export interface EchoScale {
  samplesPerMetre: number;
  maxIntensity: number;
}

/** The file states neither its sample spacing nor its full scale, so both come from a sample of its rows. */
export class EchoScaleEstimator {
  private readonly spacings: number[] = [];
  private peakIntensity = 0;
  private rowCount = 0;
  private examinedCount = 0;

  /** `depthM` is what the sonar reported for these samples. */
  add(samples: Uint16Array, depthM: number): void {
    const stride = 1 + Math.floor(this.examinedCount / ROWS_PER_STRIDE);
    if (this.rowCount++ % stride !== 0) {
      return;
    }
    this.examinedCount++;
    this.peakIntensity = Math.max(this.peakIntensity, max(samples) ?? 0);
    const bottomIndex = findSteepestRise(samples);
    if (bottomIndex !== null && depthM > 0) {
      this.spacings.push(bottomIndex / depthM);
    }
  }

  getScale(): EchoScale {
    return {
      // The median ignores the rows in which a fish or weed is the steepest rise.
      samplesPerMetre: median(this.spacings) ?? USUAL_SAMPLES_PER_METRE,
      maxIntensity:
        this.peakIntensity > LOW_MAX_INTENSITY
          ? MAX_INTENSITY
          : LOW_MAX_INTENSITY,
    };
  }
}

/** The index at which the window after it most exceeds the window before it. Surface clutter only falls. */
function findSteepestRise(samples: Uint16Array): number | null {
  const width = EDGE_WINDOW_SAMPLE_COUNT;
  const sums = new Float64Array(samples.length + 1);
  for (let index = 0; index < samples.length; index++) {
    sums[index + 1] = sums[index] + samples[index];
  }
  let steepestIndex: number | null = null;
  let steepestRise = 1;
  // The first window is left out, because the transmit pulse rises in it.
  for (let index = 2 * width; index + width <= samples.length; index++) {
    const rise = sums[index + width] - 2 * sums[index] + sums[index - width];
    if (rise >= steepestRise) {
      steepestRise = rise;
      steepestIndex = index;
    }
  }
  return steepestIndex;
}
