import type {DeviceInfo} from '../../../models/device';
import {Emitter} from '../../../models/emitter';
import {BoatPhysics, PHYSICS_STEP_MS} from '../BoatPhysics';
import {CRUISE_PATH} from '../lake/lake';
import type {SimulationContext} from '../SimulatedDevice';
import {refuseUnless} from './refuseUnless';
import {SimulatedAutopilot} from './SimulatedAutopilot';

/** Real time, because the app sends the joystick in real time at any time scale. */
const JOYSTICK_TIMEOUT_MS = 500;
const HOPPER_OPEN_MS = 2000;

/** The moving parts of a device: motors, hoppers, lights and autopilot. */
export class SimulatedBoat {
  readonly physics = new BoatPhysics();
  readonly autopilot: SimulatedAutopilot;
  /** How often each hopper has opened. */
  readonly releaseCounts: number[];
  /** Fires when the boat reaches a waypoint. */
  readonly waypointReached = new Emitter();
  lightsOn = false;

  private readonly hopperOpenMs: number[];
  private joystick = {throttle: 0, steering: 0, expiresMs: 0};
  private cruiseIndex: number | null = null;

  constructor(
    info: DeviceInfo,
    private readonly context: SimulationContext,
  ) {
    this.autopilot = new SimulatedAutopilot(info);
    this.releaseCounts = Array<number>(info.hopperCount).fill(0);
    this.hopperOpenMs = Array<number>(info.hopperCount).fill(0);
  }

  get hopperOpen(): boolean[] {
    return this.hopperOpenMs.map(remainingMs => remainingMs > 0);
  }

  get isCruising(): boolean {
    return this.cruiseIndex !== null;
  }

  /** True when further steps would change nothing. */
  get isAtRest(): boolean {
    const {throttle, steering, speedMps} = this.physics;
    return (
      this.autopilot.state !== 'running' &&
      !this.hopperOpen.includes(true) &&
      [throttle, steering, speedMps].every(value => value === 0)
    );
  }

  /** Jumps to the start of the lake's circuit and follows it, without the autopilot, until it is driven or stopped. */
  startCruise(): void {
    this.physics.position = CRUISE_PATH[0];
    this.cruiseIndex = 1;
  }

  stopMotors(): void {
    this.cruiseIndex = null;
    this.joystick.expiresMs = 0;
    this.physics.setMotors(0, 0);
  }

  /** Ignored while the autopilot runs. */
  setJoystick(throttle: number, steering: number): void {
    if (this.autopilot.state === 'running') {
      return;
    }
    if (throttle !== 0 || steering !== 0) {
      this.cruiseIndex = null;
    }
    const expiresMs = performance.now() + JOYSTICK_TIMEOUT_MS;
    this.joystick = {throttle, steering, expiresMs};
    this.physics.setMotors(throttle, steering);
  }

  releaseHopper(hopperIndex: number): void {
    refuseUnless(hopperIndex < this.releaseCounts.length, 'invalidArgument');
    this.releaseCounts[hopperIndex]++;
    this.hopperOpenMs[hopperIndex] = HOPPER_OPEN_MS;
  }

  /** Advances by `PHYSICS_STEP_MS`. */
  step(): void {
    const {physics, joystick} = this;
    this.hopperOpenMs.forEach((remainingMs, index) => {
      this.hopperOpenMs[index] = Math.max(0, remainingMs - PHYSICS_STEP_MS);
    });
    if (this.autopilot.state === 'running') {
      this.followMission();
    } else if (this.cruiseIndex !== null) {
      if (physics.steerTowards(CRUISE_PATH[this.cruiseIndex])) {
        this.cruiseIndex = (this.cruiseIndex + 1) % CRUISE_PATH.length;
      }
    } else if (performance.now() >= joystick.expiresMs) {
      physics.setMotors(0, 0);
    }
    physics.step(PHYSICS_STEP_MS);
  }

  /** The boat waits while it has no fix, and while a hopper empties. */
  private followMission(): void {
    const {autopilot, physics} = this;
    const {gpsLoss} = this.context.failures.getState();
    if (gpsLoss || this.hopperOpen.includes(true)) {
      physics.setMotors(0, 0);
    } else if (physics.steerTowards(autopilot.target, autopilot.speedMps)) {
      const {hopperIndex} = autopilot.target;
      if (hopperIndex !== null) {
        this.releaseHopper(hopperIndex);
      }
      autopilot.completeWaypoint();
      this.waypointReached.emit();
    }
  }
}
