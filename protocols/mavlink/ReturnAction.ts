import {FAILSAFE_ACTION} from './constants';
import {runInBackground} from './runInBackground';
import type {Vehicle} from './Vehicle';

const {RTL, SMART_RTL_OR_RTL, SMART_RTL_OR_HOLD} = FAILSAFE_ACTION;
const ACTION_PARAMETERS = ['FS_ACTION', 'BATT_FS_LOW_ACT', 'BATT2_FS_LOW_ACT'];

/**
 * SmartRTL ends where the boat was last armed, and no command changes that. A boat that is armed away from Home therefore
 * gets RTL as its failsafes' action, until it is armed at Home again. The state is the parameters, so it outlasts the link.
 */
export class ReturnAction {
  private isWriting = false;
  /** SmartRTL is restored once per arming, so that another ground station can still choose RTL. */
  private hasRestored = false;

  constructor(private readonly vehicle: Vehicle) {}

  update(): void {
    const {autopilot, boatCheck, home} = this.vehicle;
    const wasArmedAway = autopilot.isArmed ? home.wasArmedAway : null;
    this.hasRestored &&= wasArmedAway === false;
    if (wasArmedAway === null || this.isWriting || this.hasRestored) {
      return;
    }
    if (wasArmedAway) {
      this.replaceActions([SMART_RTL_OR_RTL, SMART_RTL_OR_HOLD], RTL);
    } else if (!this.replaceActions([RTL], SMART_RTL_OR_HOLD)) {
      this.hasRestored = boatCheck.hasReadOnce;
    }
  }

  /** Returns false when no parameter has one of `oldActions`. */
  private replaceActions(oldActions: number[], action: number): boolean {
    const {parameters} = this.vehicle;
    const names = ACTION_PARAMETERS.filter(name =>
      oldActions.includes(parameters.get(name) ?? action),
    );
    this.isWriting = names.length > 0;
    if (this.isWriting) {
      runInBackground(
        `Setting the failsafe action to ${action}`,
        this.writeActions(names, action),
      );
    }
    return names.length > 0;
  }

  private async writeActions(names: string[], action: number): Promise<void> {
    try {
      for (const name of names) {
        await this.vehicle.parameters.write(name, action);
      }
    } finally {
      this.isWriting = false;
    }
  }
}
