import {median} from 'd3-array';
import {z} from 'zod';

import {getDistanceM} from './geometry';
import type {Position} from './position';

/** Below this the boat is at rest, and its position changes by GPS noise. */
const MIN_SPEED_MPS = 0.3;
/** Across a longer gap the positions do not give the distance, and the pack may have been changed. */
const MAX_GAP_MS = 10_000;
/** The level is the median of the readings of this period. */
const SMOOTHING_MS = 3000;
/** Until then the voltage is still recovering from the load. */
const MIN_REST_MS = 5000;
/** After this a drop is due to idling. */
const MAX_REST_MS = 60_000;
const MIN_DISTANCE_M = 10;
/** A level this far above the one at the start belongs to another pack. */
const MAX_RISE_PCT = 2;

export const consumptionSampleSchema = z.object({
  distanceM: z.number(),
  startPct: z.number(),
  endPct: z.number(),
  /** The smallest change between two readings; null when the level never changed. */
  minStepPct: z.number().nullable(),
});

/** One run between two rests. Both levels are taken at rest, so voltage sag is in neither. */
export type ConsumptionSample = z.infer<typeof consumptionSampleSchema>;

export interface MeterReading {
  /** Monotonic time. */
  nowMs: number;
  position: Position;
  speedMps: number;
  batteryPct: number;
  /** The autopilot or the joystick controls the motors. */
  isPowered: boolean;
  /** What is left of a running mission's path; null otherwise. */
  remainingM: number | null;
}

interface Run {
  startPct: number;
  distanceM: number;
  poweredDistanceM: number;
  poweredMs: number;
  minStepPct: number | null;
  /** Null until the boat has rested. */
  endPct: number | null;
}

/** A boat that was carried or drifted, or that held its position under power, says nothing about its range. */
function isRepresentative(run: Run): boolean {
  return (
    run.distanceM >= MIN_DISTANCE_M &&
    run.poweredDistanceM >= run.distanceM / 2 &&
    run.distanceM >= (MIN_SPEED_MPS * run.poweredMs) / 1000
  );
}

/** Null when it is unknown. A boat that follows its mission before and after a link gap has followed it meanwhile. */
function getTravelledM(
  previous: MeterReading,
  reading: MeterReading,
): number | null {
  if (reading.nowMs - previous.nowMs > MAX_GAP_MS) {
    return previous.remainingM !== null && reading.remainingM !== null
      ? previous.remainingM - reading.remainingM
      : null;
  }
  return Math.max(previous.speedMps, reading.speedMps) >= MIN_SPEED_MPS
    ? getDistanceM(previous.position, reading.position)
    : 0;
}

/** Turns one boat's readings into consumption samples. */
export class ConsumptionMeter {
  private recentReadings: MeterReading[] = [];
  /** Null while the boat moves. */
  private restSinceMs: number | null = null;
  /** The level of a boat that has rested; null otherwise. */
  private restPct: number | null = null;
  private run: Run | null = null;

  /** The last run, while the boat rests after it. Its `endPct` can still change. */
  get openSample(): ConsumptionSample | null {
    const {run} = this;
    if (!run || run.endPct === null || !isRepresentative(run)) {
      return null;
    }
    const {distanceM, startPct, endPct, minStepPct} = run;
    return {distanceM, startPct, endPct, minStepPct};
  }

  /** Returns the sample that `reading` makes final. */
  add(reading: MeterReading): ConsumptionSample | null {
    const {nowMs, isPowered, speedMps} = reading;
    const previous = this.recentReadings.at(-1);
    const distanceM = previous ? getTravelledM(previous, reading) : null;
    const isMoving = isPowered || speedMps >= MIN_SPEED_MPS;
    let sample = null;
    if (distanceM === null) {
      sample = this.openSample;
      this.run = this.restPct = this.restSinceMs = null;
    } else if (isMoving && this.restPct !== null) {
      sample = this.openSample;
      this.startRun(this.restPct);
    }
    this.recentReadings = [...this.recentReadings, reading].filter(
      recent => nowMs - recent.nowMs <= SMOOTHING_MS,
    );
    if (previous && distanceM !== null) {
      this.extendRun(previous, reading, distanceM);
    }
    if (isMoving) {
      this.restSinceMs = this.restPct = null;
    } else {
      this.updateRest(nowMs);
    }
    return sample;
  }

  private startRun(startPct: number): void {
    this.run = {
      startPct,
      distanceM: 0,
      poweredDistanceM: 0,
      poweredMs: 0,
      minStepPct: null,
      endPct: null,
    };
  }

  private extendRun(
    previous: MeterReading,
    reading: MeterReading,
    distanceM: number,
  ): void {
    const {run} = this;
    if (!run) {
      return;
    }
    const stepPct = Math.abs(reading.batteryPct - previous.batteryPct);
    if (stepPct > 0) {
      run.minStepPct = Math.min(stepPct, run.minStepPct ?? stepPct);
    }
    run.distanceM += distanceM;
    if (reading.isPowered) {
      run.poweredDistanceM += distanceM;
      run.poweredMs += reading.nowMs - previous.nowMs;
    }
  }

  private updateRest(nowMs: number): void {
    const {run} = this;
    const batteryPct = median(
      this.recentReadings,
      reading => reading.batteryPct,
    );
    this.restSinceMs ??= nowMs;
    const restMs = nowMs - this.restSinceMs;
    if (restMs < MIN_REST_MS || batteryPct === undefined) {
      return;
    }
    this.restPct = batteryPct;
    if (
      run &&
      restMs <= MAX_REST_MS &&
      batteryPct <= run.startPct + MAX_RISE_PCT
    ) {
      run.endPct = batteryPct;
    }
  }
}
