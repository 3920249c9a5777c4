import {getDistanceM} from '../../../../models/geometry';
import {
  FAILSAFE_ACTION,
  FAILSAFE_ENABLE,
  ROVER_MODE,
} from '../../../../protocols/mavlink/constants';
import {PHYSICS_STEP_MS} from '../../BoatPhysics';
import type {RoverState} from './RoverState';
import {SEVERITY} from './statusText';

const GPS_FAILSAFE_DELAY_MS = 5000;
/** BATT_LOW_TIMER at its default. */
const BATTERY_FAILSAFE_DELAY_MS = 10_000;
/** A boat that goes this much farther out breaches the fence again. */
const FENCE_BACKUP_DISTANCE_M = 20;

/** The modes that each action tries, in order. */
const MODES_BY_ACTION = new Map([
  [FAILSAFE_ACTION.RTL, [ROVER_MODE.RTL, ROVER_MODE.HOLD]],
  [FAILSAFE_ACTION.HOLD, [ROVER_MODE.HOLD]],
  [
    FAILSAFE_ACTION.SMART_RTL_OR_RTL,
    [ROVER_MODE.SMART_RTL, ROVER_MODE.RTL, ROVER_MODE.HOLD],
  ],
  [FAILSAFE_ACTION.SMART_RTL_OR_HOLD, [ROVER_MODE.SMART_RTL, ROVER_MODE.HOLD]],
  [FAILSAFE_ACTION.LOITER_OR_HOLD, [ROVER_MODE.LOITER, ROVER_MODE.HOLD]],
]);

type InputName = 'Radio' | 'GCS';

/** The radio, ground station, battery, GPS and fence failsafes. Link timeouts run in real time, as the app's messages do. */
export class RoverFailsafes {
  readonly lostInputs = new Set<InputName>();
  /** While this is set, losing the other input triggers nothing. */
  isInputFailsafeTriggered = false;
  isGpsFailsafeTriggered = false;
  /** Stays set until a reboot. */
  isBatteryFailsafeTriggered = false;

  private groundStationSeenAtMs: number | null = null;
  private inputLostAtMs = 0;
  private gpsLossDurationMs = 0;
  private lowVoltageDurationMs = 0;
  private breachDistanceM: number | null = null;

  constructor(private readonly rover: RoverState) {}

  get isFenceBreached(): boolean {
    return this.breachDistanceM !== null;
  }

  noteGroundStation(): void {
    this.groundStationSeenAtMs = performance.now();
  }

  step(): void {
    this.checkInputs();
    this.checkGps();
    this.checkBattery();
    this.checkFence();
  }

  private getParameter(name: string): number {
    return this.rover.parameters.getActive(name);
  }

  /** As in the firmware, a check that is switched off keeps its last result. */
  private checkInputs(): void {
    const radioEnable = this.getParameter('FS_THR_ENABLE');
    if (radioEnable) {
      this.updateInput('Radio', this.rover.radio.isLost, radioEnable);
    }
    const linkEnable = this.getParameter('FS_GCS_ENABLE');
    if (linkEnable && this.groundStationSeenAtMs !== null) {
      const silenceMs = performance.now() - this.groundStationSeenAtMs;
      const isLost = silenceMs >= this.getParameter('FS_GCS_TIMEOUT') * 1000;
      this.updateInput('GCS', isLost, linkEnable);
    }
  }

  /** The first check after FS_TIMEOUT acts, under its own name and setting, whichever input was lost. */
  private updateInput(name: InputName, isLost: boolean, enable: number): void {
    const {rover, lostInputs} = this;
    if (lostInputs.size === 0) {
      this.inputLostAtMs = performance.now();
    }
    if (isLost) {
      lostInputs.add(name);
    } else {
      lostInputs.delete(name);
    }
    if (this.isInputFailsafeTriggered && lostInputs.size === 0) {
      this.isInputFailsafeTriggered = false;
      rover.sendText(`${name} Failsafe Cleared`, SEVERITY.INFO);
    }
    if (!this.isInputFailsafeDue()) {
      return;
    }
    this.isInputFailsafeTriggered = true;
    rover.sendText(`${name} Failsafe`, SEVERITY.WARNING);
    rover.radio.clearOverride();
    if (
      rover.mode !== ROVER_MODE.AUTO ||
      enable !== FAILSAFE_ENABLE.EXCEPT_IN_AUTO
    ) {
      this.runAction('FS_ACTION');
    }
  }

  private isInputFailsafeDue(): boolean {
    const {mode} = this.rover;
    const lostDurationMs = performance.now() - this.inputLostAtMs;
    return (
      !this.isInputFailsafeTriggered &&
      this.lostInputs.size > 0 &&
      lostDurationMs > this.getParameter('FS_TIMEOUT') * 1000 &&
      mode !== ROVER_MODE.RTL &&
      (mode !== ROVER_MODE.HOLD || this.getParameter('FS_OPTIONS') === 1)
    );
  }

  private checkGps(): void {
    const {rover} = this;
    this.gpsLossDurationMs =
      rover.isArmed && !rover.hasFix
        ? this.gpsLossDurationMs + PHYSICS_STEP_MS
        : 0;
    const isTriggered = this.gpsLossDurationMs >= GPS_FAILSAFE_DELAY_MS;
    if (isTriggered === this.isGpsFailsafeTriggered) {
      return;
    }
    this.isGpsFailsafeTriggered = isTriggered;
    if (!isTriggered) {
      rover.sendText('EKF failsafe cleared', SEVERITY.CRITICAL);
    } else if (rover.isInAutonomousMode) {
      rover.setMode(ROVER_MODE.HOLD);
      rover.sendText('EKF failsafe', SEVERITY.CRITICAL);
    }
  }

  private checkBattery(): void {
    const {rover} = this;
    const [voltageV] = rover.batteryV;
    this.lowVoltageDurationMs =
      rover.isArmed && voltageV < this.getParameter('BATT_LOW_VOLT')
        ? this.lowVoltageDurationMs + PHYSICS_STEP_MS
        : 0;
    if (this.lowVoltageDurationMs > BATTERY_FAILSAFE_DELAY_MS) {
      this.triggerBatteryFailsafe();
    }
  }

  /** Acts as if the voltage had been below BATT_LOW_VOLT for long enough. */
  triggerBatteryFailsafe(): void {
    if (!this.isBatteryFailsafeTriggered) {
      this.isBatteryFailsafeTriggered = true;
      const voltage = this.rover.batteryV[0].toFixed(2);
      this.rover.sendText(
        `Battery 1 is low ${voltage}V used 9000 mAh`,
        SEVERITY.WARNING,
      );
      this.runAction('BATT_FS_LOW_ACT');
    }
  }

  private checkFence(): void {
    const {rover} = this;
    const distanceM = getDistanceM(rover.physics.position, rover.home);
    if (
      !this.getParameter('FENCE_ENABLE') ||
      distanceM < this.getParameter('FENCE_RADIUS')
    ) {
      this.breachDistanceM = null;
    } else if (
      this.breachDistanceM === null ||
      distanceM >= this.breachDistanceM + FENCE_BACKUP_DISTANCE_M
    ) {
      this.breachDistanceM = distanceM;
      if (rover.isArmed) {
        this.runAction('FENCE_ACTION');
        rover.sendText('Manual recovery started', SEVERITY.INFO);
      }
    }
  }

  private runAction(parameterName: string): void {
    const {rover} = this;
    const action = this.getParameter(parameterName);
    if (action === FAILSAFE_ACTION.DISARM) {
      rover.setArmed(false);
    } else if (
      action !== FAILSAFE_ACTION.LOITER_OR_HOLD ||
      !rover.parameters.isLegacy
    ) {
      MODES_BY_ACTION.get(action)?.some(mode => rover.setMode(mode));
    }
  }
}
