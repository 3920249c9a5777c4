import {
  FINDING_CODES,
  needsReboot,
  type Finding,
  type FindingCode,
} from '../../../models/boatCheck';
import {FAILSAFE_ENABLE, MISSION_DONE_BEHAVIOR} from '../constants';
import {RADIO_KEEP_ALIVE_INTERVAL_MS} from '../ManualControl';
import type {Parameters} from '../Parameters';
import {runInBackground} from '../runInBackground';
import type {VehicleChannel} from '../VehicleChannel';
import type {CheckFacts, CheckResult, Correction} from './check';
import {checkEquipment, getEquipmentParameterNames} from './equipmentChecks';
import {
  checkSafety,
  getDrivingParameterNames,
  TRIP_PARAMETER_NAMES,
} from './safetyChecks';

const RETRY_INTERVAL_MS = 5000;

/** Reads the boat's parameters, finds what is wrong with them, and corrects it. */
export class BoatCheck {
  /** Every parameter has been answered or has timed out. */
  hasReadOnce = false;

  private isRebootPending = false;
  private isReading = false;
  private lastReadAtMs = 0;

  constructor(
    private readonly channel: VehicleChannel,
    private readonly parameters: Parameters,
    private readonly getFacts: () => CheckFacts,
  ) {}

  /** In order of importance, without duplicates. */
  getFindings(): Finding[] {
    const results = this.getFailedResults();
    return FINDING_CODES.flatMap(code => {
      const hopperIndexes = new Set(
        results
          .filter(result => result.code === code)
          .map(({hopperIndex}) => hopperIndex),
      );
      return [...hopperIndexes].map(hopperIndex =>
        hopperIndex === undefined ? {code} : {code, hopperIndex},
      );
    });
  }

  async read(): Promise<void> {
    this.isReading = true;
    try {
      await this.parameters.readUnknown(() => this.getParameterNames());
      this.hasReadOnce = true;
    } finally {
      this.isReading = false;
      this.lastReadAtMs = performance.now();
    }
  }

  /** Reads the parameters that new settings need, and retries those without an answer. */
  refresh(): void {
    const isDue =
      performance.now() - this.lastReadAtMs >= RETRY_INTERVAL_MS ||
      this.getParameterNames().some(
        name => !this.parameters.wasRequested(name),
      );
    if (isDue && !this.isReading) {
      runInBackground('Reading the parameters', this.read());
    }
  }

  async correct(codes: FindingCode[]): Promise<void> {
    await this.read();
    const results = this.getFailedResults().filter(({code}) =>
      codes.includes(code),
    );
    for (const result of results) {
      await this.writeCorrection(result.correction ?? {});
      this.isRebootPending ||= needsReboot(result);
    }
  }

  private async writeCorrection(correction: Correction): Promise<void> {
    for (const [name, value] of Object.entries(correction)) {
      if (name === 'FS_THR_ENABLE' && value === FAILSAFE_ENABLE.OFF) {
        await this.clearRadioFailsafe();
      } else if (name === 'FRAME_CLASS') {
        await this.storeMissionDoneBehavior();
      }
      await this.parameters.write(name, value);
    }
  }

  /**
   * Switched off while active, the radio failsafe stays active: the boat ignores the joystick, and its link failsafe never
   * triggers. It clears when it is on and receives the app's zeros.
   */
  private async clearRadioFailsafe(): Promise<void> {
    await this.parameters.write('FS_THR_ENABLE', FAILSAFE_ENABLE.ON);
    await this.channel.wait(4 * RADIO_KEEP_ALIVE_INTERVAL_MS);
  }

  /** At the next boot, a boat's default for MIS_DONE_BEHAVE becomes LOITER. ArduPilot stores a value only when it changes. */
  private async storeMissionDoneBehavior(): Promise<void> {
    const {HOLD, LOITER} = MISSION_DONE_BEHAVIOR;
    if (this.parameters.get('MIS_DONE_BEHAVE') === HOLD) {
      await this.parameters.write('MIS_DONE_BEHAVE', LOITER);
      await this.parameters.write('MIS_DONE_BEHAVE', HOLD);
    }
  }

  private getParameterNames(): string[] {
    const facts = this.getFacts();
    return [
      ...getDrivingParameterNames(facts),
      ...TRIP_PARAMETER_NAMES,
      ...getEquipmentParameterNames(facts),
    ];
  }

  private getFailedResults(): CheckResult[] {
    const facts = this.getFacts();
    const isUnknown = (name: string): boolean =>
      this.parameters.get(name) === null;
    const isSafetyUnread =
      facts.health.hasReceiver === null ||
      getDrivingParameterNames(facts).some(isUnknown);
    const isRestUnread =
      !this.hasReadOnce || TRIP_PARAMETER_NAMES.some(isUnknown);
    const results: CheckResult[] = [
      {code: 'parametersUnread', isFailed: isSafetyUnread},
      {code: 'equipmentUnread', isFailed: isRestUnread && !isSafetyUnread},
      ...checkSafety(facts),
      ...checkEquipment(facts),
      {code: 'rebootPending', isFailed: this.isRebootPending},
    ];
    return results.filter(({isFailed}) => isFailed);
  }
}
