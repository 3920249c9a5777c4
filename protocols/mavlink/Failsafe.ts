import {compare} from 'compare-versions';

import type {FailsafeAction} from '../../models/boatStatus';
import {GROUND_STATION} from './constants';
import type {Parameters} from './Parameters';

const ENABLE_PARAMETER = 'FS_GCS_ENABLE';
const ACTION_PARAMETER = 'FS_ACTION';
/** The only value that covers a mission too: 2 lets the mission continue. */
const ENABLED = 1;
const ACTION_HOLD = 2;

/** Indexed by FS_ACTION: nothing, RTL, hold, SmartRTL or RTL, SmartRTL or hold, disarm, loiter or hold. */
const ACTIONS: FailsafeAction[] = [
  'none',
  'return',
  'stop',
  'return',
  'return',
  'stop',
  'stop',
];

/** What the boat does when the app's heartbeats stop. */
export class Failsafe {
  private readonly systemIdParameter: string;

  constructor(
    private readonly parameters: Parameters,
    firmware: string,
  ) {
    this.systemIdParameter = compare(firmware, '4.7.0', '<')
      ? 'SYSID_MYGCS'
      : 'MAV_GCS_SYSID';
  }

  get action(): FailsafeAction {
    const enableValue = this.parameters.get(ENABLE_PARAMETER);
    if (enableValue !== null && enableValue !== ENABLED) {
      return 'none';
    }
    // The failsafe watches the heartbeats of one system ID, which may not be the app's.
    const isWatchingApp =
      this.parameters.get(this.systemIdParameter) === GROUND_STATION.systemId;
    return enableValue === ENABLED && isWatchingApp
      ? this.getConfiguredAction()
      : 'unknown';
  }

  async read(): Promise<void> {
    const names = [ENABLE_PARAMETER, ACTION_PARAMETER, this.systemIdParameter];
    await Promise.all(names.map(name => this.parameters.read(name)));
  }

  /** Keeps an action that the owner has chosen. */
  async enable(): Promise<void> {
    await this.read();
    if (this.getConfiguredAction() === 'none') {
      await this.parameters.write(ACTION_PARAMETER, ACTION_HOLD);
    }
    await this.parameters.write(ENABLE_PARAMETER, ENABLED);
  }

  private getConfiguredAction(): FailsafeAction {
    return ACTIONS[this.parameters.get(ACTION_PARAMETER) ?? -1] ?? 'unknown';
  }
}
