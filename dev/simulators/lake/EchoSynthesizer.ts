import type {Position} from '../../../models/position';
import type {FishTarget, SonarFrame} from '../../../models/sonarFrame';
import {EchoColumn} from './EchoColumn';
import {findNearbyFish} from './fish';
import {
  type Bottom,
  getBottom,
  LAKE_PROJECTION,
  WATER_TEMPERATURE_C,
} from './lake';
import {getValueNoise, hashToUnit} from './noise';

const RANGES_M = [4, 6, 10, 16, 24];
/** The range holds the second echo; the gap between the two ratios is hysteresis. */
const MIN_RANGE_RATIO = 2.15;
const MAX_RANGE_RATIO = 4;
const MIN_LOCK_DEPTH_M = 0.3;
const NOISE_LEVEL = 48;
const MAX_BEAM_RADIUS_M = 3.5;
/** A fish is reported if it passes within this fraction of the beam's radius. */
const DETECTION_RADIUS_FRACTION = 0.55;

export function getBeamRadiusM(depthM: number): number {
  return Math.min(0.7 + 0.4 * depthM, MAX_BEAM_RADIUS_M);
}

/** Produces the pings of one transducer on the simulated lake. The same calls give the same frames. */
export class EchoSynthesizer {
  private readonly column: EchoColumn;
  private pingIndex = 0;
  private rangeM = RANGES_M[0];
  /** Horizontal distance of each fish in the beam at the previous ping; null once it is reported. */
  private fishDistancesM = new Map<string, number | null>();

  constructor(
    sampleCount: number,
    private readonly seed = 0,
  ) {
    this.column = new EchoColumn(sampleCount);
  }

  createFrame(position: Position, timeMs: number): SonarFrame {
    this.pingIndex++;
    const bottom = getBottom(position);
    const waveM = 0.015 * getValueNoise(timeMs / 500, 0, 10);
    const depthM = bottom.depthM + waveM;
    const hasLock = depthM >= MIN_LOCK_DEPTH_M;
    this.updateRange(depthM);
    this.column.reset(this.rangeM, NOISE_LEVEL + 16 * this.getRandom(0) ** 3);
    this.drawSurface(timeMs);
    if (hasLock) {
      this.drawBottom({...bottom, depthM});
    }
    const fish = hasLock ? this.drawFish(position, depthM, timeMs) : [];
    return {
      t: Math.round(timeMs),
      depthM: hasLock ? Math.round(depthM * 100) / 100 : null,
      tempC: Math.round(10 * WATER_TEMPERATURE_C - bottom.depthM / 2) / 10,
      echo: this.column.renderEcho(this.getRandom(1)),
      rangeM: this.rangeM,
      fish,
      lat: position.lat,
      lon: position.lon,
    };
  }

  private getRandom(channel: number): number {
    return hashToUnit(this.pingIndex, channel, 30 + this.seed);
  }

  private updateRange(depthM: number): void {
    const ratio = this.rangeM / depthM;
    if (ratio < MIN_RANGE_RATIO || ratio > MAX_RANGE_RATIO) {
      this.rangeM =
        RANGES_M.find(rangeM => rangeM >= depthM * MIN_RANGE_RATIO) ??
        this.rangeM;
    }
  }

  /** The transducer's ringing, then bubbles from waves. */
  private drawSurface(timeMs: number): void {
    const bubbles = getValueNoise(timeMs / 350, 0, 11) + this.getRandom(2);
    const surface = {depthM: 0.05, risePerM: 10};
    this.column.addReflection({...surface, peak: 225, decayPerM: 260});
    this.column.addReflection({
      ...surface,
      peak: 135,
      decayPerM: 92 - 22 * bubbles,
    });
  }

  /** A harder bottom has a stronger peak, a longer tail and a stronger second echo. */
  private drawBottom({depthM, hardness, weedHeightM}: Bottom): void {
    const {column} = this;
    const peak = 172 + 62 * hardness - 2 * depthM + 8 * this.getRandom(3);
    const risePerM = 500 + 700 * hardness;
    const peakDepthM = depthM + 0.06;
    column.addReflection({
      depthM: peakDepthM,
      peak,
      risePerM,
      decayPerM: 62 - 3.5 * depthM,
    });
    column.addReflection({
      depthM: peakDepthM,
      peak: 0.7 * peak + 12,
      risePerM,
      decayPerM: 38 / (1.5 + 0.45 * depthM),
    });
    column.addReflection({
      depthM: 2 * peakDepthM,
      peak: 0.45 * peak + 26 + 64 * hardness,
      risePerM: 160,
      decayPerM: 40,
    });
    if (weedHeightM > 0.05) {
      const heightM = weedHeightM * (0.55 + 0.45 * this.getRandom(4));
      column.addReflection({
        depthM: depthM - Math.min(heightM, 0.6 * depthM),
        peak: 108 + 32 * this.getRandom(5),
        risePerM: 350,
        decayPerM: 8,
      });
    }
  }

  /** The slant range to a passing fish draws an arch. Returns each fish once, at the top of its arch. */
  private drawFish(
    position: Position,
    bottomDepthM: number,
    timeMs: number,
  ): FishTarget[] {
    const point = LAKE_PROJECTION.project(position);
    const distancesM = new Map<string, number | null>();
    const targets: FishTarget[] = [];
    for (const {id, x, y, relativeDepth, size} of findNearbyFish(
      point,
      timeMs,
    )) {
      const fishDepthM = relativeDepth * bottomDepthM;
      const beamRadiusM = getBeamRadiusM(fishDepthM);
      const distanceM = Math.hypot(x - point.x, y - point.y);
      const offAxis = distanceM / beamRadiusM;
      if (offAxis > 1) {
        continue;
      }
      const depthM = Math.hypot(fishDepthM, distanceM);
      this.column.addReflection({
        depthM,
        peak: 128 + 17 * size - 100 * offAxis ** 2,
        risePerM: 900,
        decayPerM: 520 - 90 * size,
      });
      const previousM = this.fishDistancesM.get(id);
      const hasPassed =
        typeof previousM === 'number' &&
        distanceM > previousM &&
        offAxis < DETECTION_RADIUS_FRACTION;
      if (hasPassed) {
        targets.push({depthM: Math.round(depthM * 100) / 100, size});
      }
      distancesM.set(id, hasPassed || previousM === null ? null : distanceM);
    }
    this.fishDistancesM = distancesM;
    return targets;
  }
}
