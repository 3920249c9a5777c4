import {
  AXIS_SCALE,
  MANUAL_CONTROL_TIMEOUT_MS,
  ROVER_MODE,
} from '../../../../protocols/mavlink/constants';
import {BoatPhysics, PHYSICS_STEP_MS} from '../../BoatPhysics';
import {LANDMARKS} from '../../lake/lake';
import {RoverMission} from './RoverMission';

const SERVO_TRIM_US = 1500;
/** FS_GCS_TIMEOUT plus FS_TIMEOUT, at their defaults. */
const FAILSAFE_DELAY_MS = 6500;
const FAILSAFE_MODES = new Map([
  [1, ROVER_MODE.RTL],
  [2, ROVER_MODE.HOLD],
]);

/** The behaviour of ArduPilot Rover that the app relies on. Link timeouts run in real time, as the app's messages do. */
export class SimulatedRover {
  readonly physics = new BoatPhysics();
  readonly mission = new RoverMission();
  /** As in the firmware, the failsafe is off at first. */
  readonly parameters = new Map([
    ['FS_GCS_ENABLE', 0],
    ['FS_ACTION', 2],
    ['MAV_GCS_SYSID', 255],
    ['BATT2_MONITOR', 4],
    ['RNGFND1_TYPE', 17],
    ['RNGFND1_ORIENT', 25],
  ]);
  /** The servo output of each release, in order. */
  readonly releasedServos: number[] = [];
  readonly servoPulsesUs: number[] = new Array(16).fill(SERVO_TRIM_US);
  batteryV = [12.4, 12.3];
  batteryPct = [91, 87];
  mode = ROVER_MODE.MANUAL;
  isArmed = false;
  relayBits = 0;

  private manualControl = {throttle: 0, steering: 0, expiresAtMs: 0};
  private servoCycle: {servo: number; remainingMs: number} | null = null;
  private groundStationSeenAtMs = 0;

  get isAtRest(): boolean {
    const {throttle, steering, speedMps} = this.physics;
    return (
      !this.isRunningMission &&
      !this.servoCycle &&
      throttle === 0 &&
      steering === 0 &&
      speedMps === 0
    );
  }

  private get isRunningMission(): boolean {
    const {mission} = this;
    return (
      this.isArmed &&
      this.mode === ROVER_MODE.AUTO &&
      mission.isPresent &&
      !mission.isComplete
    );
  }

  noteGroundStation(): void {
    this.groundStationSeenAtMs = performance.now();
  }

  setManualControl(throttleAxis: number, steeringAxis: number): void {
    this.noteGroundStation();
    this.manualControl = {
      throttle: throttleAxis / AXIS_SCALE,
      steering: steeringAxis / AXIS_SCALE,
      expiresAtMs: performance.now() + MANUAL_CONTROL_TIMEOUT_MS,
    };
    this.updateMotors();
  }

  setMode(mode: number): void {
    if (mode === ROVER_MODE.AUTO && this.mode !== mode) {
      this.mission.startOrResume();
    }
    this.mode = mode;
    this.updateMotors();
  }

  setArmed(isArmed: boolean): void {
    this.isArmed = isArmed;
    if (!isArmed && this.mode !== ROVER_MODE.AUTO) {
      this.mission.setCurrent(0);
    }
    this.updateMotors();
  }

  /** As in the firmware, a new cycle abandons the previous one with its servo still open. */
  repeatServo([servo, pulseUs, , cycleS]: number[]): void {
    this.releasedServos.push(servo);
    this.servoPulsesUs[servo - 1] = pulseUs;
    this.servoCycle = {servo, remainingMs: (cycleS * 1000) / 2};
  }

  step(): void {
    this.checkFailsafe();
    this.updateMotors();
    if (this.isRunningMission) {
      this.mission.step(this.physics, params => this.repeatServo(params));
    } else if (this.isArmed && this.mode === ROVER_MODE.RTL) {
      this.physics.steerTowards(LANDMARKS.launch);
    }
    this.physics.step(PHYSICS_STEP_MS);
    if (
      this.servoCycle &&
      (this.servoCycle.remainingMs -= PHYSICS_STEP_MS) <= 0
    ) {
      this.servoPulsesUs[this.servoCycle.servo - 1] = SERVO_TRIM_US;
      this.servoCycle = null;
    }
  }

  private updateMotors(): void {
    const {throttle, steering, expiresAtMs} = this.manualControl;
    if (
      this.isArmed &&
      this.mode === ROVER_MODE.MANUAL &&
      performance.now() < expiresAtMs
    ) {
      this.physics.setMotors(throttle, steering);
    } else if (!this.isRunningMission) {
      this.physics.setMotors(0, 0);
    }
  }

  private checkFailsafe(): void {
    const isTriggered =
      this.parameters.get('FS_GCS_ENABLE') === 1 &&
      this.mode !== ROVER_MODE.HOLD &&
      performance.now() - this.groundStationSeenAtMs > FAILSAFE_DELAY_MS;
    if (isTriggered) {
      this.setMode(
        FAILSAFE_MODES.get(this.parameters.get('FS_ACTION') ?? 0) ?? this.mode,
      );
    }
  }
}
