import {
  getBearingDeg,
  getDistanceM,
  RADIANS_PER_DEGREE,
} from '../../models/geometry';
import {clamp} from '../../models/math';
import type {Position} from '../../models/position';
import {getBottom, LAKE_PROJECTION, LANDMARKS} from './lake/lake';

const MAX_SPEED_MPS = 1.5;
/** Longer steps make `steerTowards` oscillate. */
export const PHYSICS_STEP_MS = 100;

const ACCELERATION_MPS2 = 1.5;
const TURN_RATE_DEG_PER_S = 90;
const DRAUGHT_M = 0.2;
const ARRIVAL_RADIUS_M = 0.8;
/** The heading error at which the autopilot steers fully and turns on the spot. */
const FULL_STEERING_ERROR_DEG = 25;

/** A twin-motor hull on the simulated lake. It has no timer: its owner calls `step`. */
export class BoatPhysics {
  headingDeg = 0;
  /** Negative in reverse. */
  speedMps = 0;
  throttle = 0;
  steering = 0;
  /** True when land blocked the last attempt to move. */
  isAground = false;

  constructor(public position: Position = LANDMARKS.launch) {}

  /** How far one step at the present throttle takes a boat in open water. */
  get stepWorkM(): number {
    return (Math.abs(this.throttle) * MAX_SPEED_MPS * PHYSICS_STEP_MS) / 1000;
  }

  /** Both values are in [-1, 1]; positive is forward and right. */
  setMotors(throttle: number, steering: number): void {
    this.throttle = clamp(throttle, -1, 1);
    this.steering = clamp(steering, -1, 1);
  }

  /** Sets the motors for the next step. Returns true, with the motors stopped, once at `target`. */
  steerTowards(target: Position, cruiseSpeedMps = MAX_SPEED_MPS): boolean {
    const distanceM = getDistanceM(this.position, target);
    if (distanceM <= ARRIVAL_RADIUS_M) {
      this.setMotors(0, 0);
      return true;
    }
    const bearingDeg = getBearingDeg(this.position, target);
    const errorDeg = ((bearingDeg - this.headingDeg + 540) % 360) - 180;
    const steering = clamp(errorDeg / FULL_STEERING_ERROR_DEG, -1, 1);
    const approachThrottle = Math.min(
      1,
      cruiseSpeedMps / MAX_SPEED_MPS,
      distanceM / 2,
    );
    this.setMotors(approachThrottle * (1 - Math.abs(steering)), steering);
    return false;
  }

  step(durationMs: number): void {
    const durationS = durationMs / 1000;
    const maxSpeedChangeMps = ACCELERATION_MPS2 * durationS;
    this.speedMps += clamp(
      this.throttle * MAX_SPEED_MPS - this.speedMps,
      -maxSpeedChangeMps,
      maxSpeedChangeMps,
    );
    const turnDeg = this.steering * TURN_RATE_DEG_PER_S * durationS;
    this.headingDeg = (this.headingDeg + turnDeg + 360) % 360;
    if (this.speedMps !== 0) {
      this.moveForward(this.speedMps * durationS);
    }
  }

  private moveForward(distanceM: number): void {
    const {x, y} = LAKE_PROJECTION.project(this.position);
    const headingRad = this.headingDeg * RADIANS_PER_DEGREE;
    const nextPosition = LAKE_PROJECTION.unproject({
      x: x + distanceM * Math.sin(headingRad),
      y: y + distanceM * Math.cos(headingRad),
    });
    this.isAground = getBottom(nextPosition).depthM < DRAUGHT_M;
    if (this.isAground) {
      this.speedMps = 0;
    } else {
      this.position = nextPosition;
    }
  }
}
