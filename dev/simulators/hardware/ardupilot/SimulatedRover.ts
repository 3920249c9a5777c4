import {Emitter} from '../../../../models/emitter';
import {NEUTRAL_INPUT} from '../../../../models/joystick';
import type {Position} from '../../../../models/position';
import {
  MISSION_DONE_BEHAVIOR,
  ROVER_MODE,
} from '../../../../protocols/mavlink/constants';
import {BoatPhysics, PHYSICS_STEP_MS} from '../../BoatPhysics';
import {drainBattery} from '../../drainBattery';
import type {FailureStore} from '../../failures';
import {RadioInput} from './RadioInput';
import {Rangefinder} from './Rangefinder';
import {ReturnPath} from './ReturnPath';
import {RoverFailsafes} from './RoverFailsafes';
import {RoverMission} from './RoverMission';
import {RoverOutputs} from './RoverOutputs';
import {
  FACTORY_PARAMETERS,
  getCorrectedParameters,
  RoverParameters,
  type ParameterValues,
} from './RoverParameters';
import type {RoverState} from './RoverState';
import {SEVERITY, type StatusText} from './statusText';

const AUTONOMOUS_MODES = [
  ROVER_MODE.LOITER,
  ROVER_MODE.AUTO,
  ROVER_MODE.RTL,
  ROVER_MODE.SMART_RTL,
];
const MODE_BY_DONE_BEHAVIOR = new Map([
  [MISSION_DONE_BEHAVIOR.ACRO, ROVER_MODE.ACRO],
  [MISSION_DONE_BEHAVIOR.MANUAL, ROVER_MODE.MANUAL],
]);

export interface RoverSetup {
  /** `corrected`, the default, passes the Boat check. */
  settings?: 'factory' | 'corrected';
  hasReceiver?: boolean;
  firmware?: '4.6.3' | '4.7.3';
  /** Applied on top of `settings`, by their names in 4.7. */
  parameters?: ParameterValues;
}

/** The behaviour of ArduPilot Rover that the app relies on. */
export class SimulatedRover implements RoverState {
  readonly physics = new BoatPhysics();
  readonly mission = new RoverMission();
  readonly parameters = new RoverParameters();
  readonly radio = new RadioInput(this.parameters);
  readonly outputs = new RoverOutputs(this.parameters);
  readonly rangefinder = new Rangefinder();
  readonly texts = new Emitter<StatusText>();
  readonly modeChanges = new Emitter();
  failsafes = new RoverFailsafes(this);
  firmware = '';
  batteryV = [12.4, 12.3];
  batteryPct = [91, 87];
  mode = ROVER_MODE.MANUAL;
  isArmed = false;
  home = this.physics.position;
  rebootCount = 0;

  private isHomeLocked = false;
  private returnPath = new ReturnPath(this.home);
  /** Set in LOITER, and after a mission or a return that ends in a loiter. */
  private loiterPosition: Position | null = null;

  constructor(private readonly failures: FailureStore) {
    this.configure({});
  }

  get hasFix(): boolean {
    return !this.failures.getState().gpsLoss;
  }

  get isInAutonomousMode(): boolean {
    return AUTONOMOUS_MODES.includes(this.mode);
  }

  get isRunningMission(): boolean {
    const {mission} = this;
    return (
      this.isArmed &&
      this.mode === ROVER_MODE.AUTO &&
      mission.isPresent &&
      !mission.isComplete
    );
  }

  /** True in a return or a loiter, in which the motors may run outside the mission. */
  get isManeuvering(): boolean {
    return (
      this.isArmed &&
      this.isInAutonomousMode &&
      (this.mode !== ROVER_MODE.AUTO || this.loiterPosition !== null)
    );
  }

  /** The point that a return or a loiter steers for. */
  get maneuverTarget(): Position | null {
    if (!this.isManeuvering) {
      return null;
    }
    return (
      this.loiterPosition ??
      (this.mode === ROVER_MODE.RTL ? this.home : this.returnPath.nextPoint)
    );
  }

  /** The servo output of each release, in order. */
  get releasedServos(): number[] {
    return this.outputs.releasedServos;
  }

  /** Replaces every parameter. Call it before the app connects. */
  configure({
    settings = 'corrected',
    hasReceiver = false,
    firmware = '4.7.3',
    parameters = {},
  }: RoverSetup): void {
    this.firmware = firmware;
    this.radio.hasReceiver = hasReceiver;
    this.parameters.isLegacy = firmware === '4.6.3';
    this.parameters.setAll({
      ...(settings === 'factory'
        ? FACTORY_PARAMETERS
        : getCorrectedParameters(hasReceiver)),
      ...parameters,
    });
  }

  sendText(text: string, severity: number): void {
    this.texts.emit({text, severity});
  }

  setManualControl(throttleAxis: number, steeringAxis: number): void {
    this.failsafes.noteGroundStation();
    this.radio.override(throttleAxis, steeringAxis);
    this.applyPilotInput();
  }

  setMode(mode: number): boolean {
    if (mode === this.mode) {
      return true;
    }
    if (this.isArmed && !this.hasFix && AUTONOMOUS_MODES.includes(mode)) {
      this.sendText('Flight mode change failed', SEVERITY.WARNING);
      return false;
    }
    if (mode === ROVER_MODE.AUTO) {
      this.mission.startOrResume(this.parameters.getActive('MIS_RESTART') > 0);
    }
    this.mode = mode;
    this.loiterPosition =
      mode === ROVER_MODE.LOITER ? this.physics.position : null;
    this.applyPilotInput();
    this.modeChanges.emit();
    return true;
  }

  setArmed(isArmed: boolean): void {
    if (isArmed && !this.isArmed) {
      this.returnPath = new ReturnPath(this.physics.position);
    } else if (!isArmed && this.mode !== ROVER_MODE.AUTO) {
      this.mission.seq = 0;
    }
    this.isArmed = isArmed;
    this.applyPilotInput();
  }

  lockHome(position: Position): void {
    this.home = position;
    this.isHomeLocked = true;
  }

  /** Parameters and mission items survive. */
  reboot(): void {
    this.rebootCount++;
    this.mode = ROVER_MODE.MANUAL;
    this.setArmed(false);
    this.isHomeLocked = false;
    this.failsafes = new RoverFailsafes(this);
    this.mission.setCurrent(0);
    this.parameters.reboot();
    this.radio.reboot();
  }

  step(): void {
    const {physics} = this;
    this.radio.step();
    this.failsafes.step();
    this.applyPilotInput();
    if (this.isArmed) {
      this.navigate();
    } else if (!this.isHomeLocked) {
      this.home = physics.position;
    }
    physics.step(PHYSICS_STEP_MS);
    if (physics.speedMps !== 0 && this.mode !== ROVER_MODE.SMART_RTL) {
      this.returnPath.record(physics.position);
    }
    Object.assign(this, drainBattery(this, physics.stepWorkM));
    this.outputs.step();
    this.rangefinder.step(physics.position);
  }

  private applyPilotInput(): void {
    const isPiloted =
      this.isArmed &&
      this.mode === ROVER_MODE.MANUAL &&
      !this.failsafes.lostInputs.has('Radio');
    if (!this.isRunningMission && !this.isManeuvering) {
      const {throttle, steering} = isPiloted ? this.radio.input : NEUTRAL_INPUT;
      this.physics.setMotors(throttle, steering);
    }
  }

  private navigate(): void {
    const {physics, mode} = this;
    if (this.isRunningMission) {
      this.stepMission();
    } else if (this.loiterPosition) {
      physics.steerTowards(this.loiterPosition);
    } else if (
      (mode === ROVER_MODE.RTL && physics.steerTowards(this.home)) ||
      (mode === ROVER_MODE.SMART_RTL && this.returnPath.follow(physics))
    ) {
      this.sendText('Reached destination', SEVERITY.INFO);
      this.loiterPosition = physics.position;
    }
  }

  private stepMission(): void {
    this.mission.step(this.physics, params => {
      const refusal = this.outputs.repeatServo(params);
      if (refusal) {
        this.texts.emit(refusal);
      }
    });
    if (this.mission.isComplete) {
      this.sendText('Mission Complete', SEVERITY.NOTICE);
      const behavior = this.parameters.getActive('MIS_DONE_BEHAVE');
      this.setMode(MODE_BY_DONE_BEHAVIOR.get(behavior) ?? ROVER_MODE.AUTO);
      if (behavior === MISSION_DONE_BEHAVIOR.LOITER) {
        this.loiterPosition = this.physics.position;
      }
    }
  }
}
