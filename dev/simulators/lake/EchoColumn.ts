import {hashToUnit} from './noise';

const SPECKLE_TABLE_LENGTH = 16_384;

/** The logarithm of exponentially distributed power, as an envelope detector sees it; neighbours are correlated. */
const SPECKLE = Float32Array.from(
  {length: SPECKLE_TABLE_LENGTH},
  (_, index) => {
    const getPower = (offset: number): number =>
      -Math.log(1 - hashToUnit(index + offset, 0, 20));
    return 22 * Math.log((getPower(0) + getPower(1)) / 2) + 5;
  },
);

/** A reflection. Intensities are logarithmic, so it falls off linearly on both sides of its peak. */
export interface Reflection {
  depthM: number;
  peak: number;
  risePerM: number;
  decayPerM: number;
}

/** Draws the reflections of one ping; where they overlap, the strongest shows. */
export class EchoColumn {
  private readonly levels: Float32Array;
  private samplesPerM = 1;
  private noiseLevel = 0;

  constructor(sampleCount: number) {
    this.levels = new Float32Array(sampleCount);
  }

  reset(rangeM: number, noiseLevel: number): void {
    this.samplesPerM = this.levels.length / rangeM;
    this.noiseLevel = noiseLevel;
    this.levels.fill(noiseLevel);
  }

  addReflection({depthM, peak, risePerM, decayPerM}: Reflection): void {
    const {levels, samplesPerM} = this;
    const height = peak - this.noiseLevel;
    const topIndex = Math.floor((depthM - height / risePerM) * samplesPerM);
    const endIndex = Math.min(
      levels.length,
      (depthM + height / decayPerM) * samplesPerM,
    );
    for (let index = Math.max(0, topIndex); index < endIndex; index++) {
      const offsetM = (index + 0.5) / samplesPerM - depthM;
      const level = peak - offsetM * (offsetM < 0 ? -risePerM : decayPerM);
      if (level > levels[index]) {
        levels[index] = level;
      }
    }
  }

  /** Adds speckle, which is weaker in strong echoes. `random` in [0, 1) selects its pattern. */
  renderEcho(random: number): Uint8Array {
    const {levels} = this;
    const samples = new Uint8ClampedArray(levels.length);
    const start = Math.floor(random * (SPECKLE_TABLE_LENGTH - levels.length));
    for (let index = 0; index < levels.length; index++) {
      const level = levels[index];
      samples[index] = level + SPECKLE[start + index] * (1 - level / 290);
    }
    return new Uint8Array(samples.buffer);
  }
}
