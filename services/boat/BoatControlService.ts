import {createStore} from 'zustand/vanilla';

import {needsReboot, type Finding} from '../../models/boatCheck';
import type {BoatStatus} from '../../models/boatStatus';
import {
  CommandError,
  isUnanswered,
  type DeviceCommand,
} from '../../models/deviceCommand';
import {Emitter} from '../../models/emitter';
import type {Hopper} from '../../models/hopper';
import {type Position, toPosition} from '../../models/position';
import {withTimeout} from '../common/withTimeout';
import type {DeviceServices} from '../connection';
import {getFreshPosition, getFreshStatus} from '../connection/selectors';
import type {DrivingService} from './DrivingService';

/** Longer than the interval between two statuses. */
const STATUS_TIMEOUT_MS = 3000;

/** `unconfirmed` means that the bait may or may not have dropped. */
export type ReleaseResult = 'released' | 'unconfirmed';

/** After `rebooting` the link drops and returns by itself. `rebootPostponed` leaves a `rebootPending` finding. */
export type CorrectionResult = 'corrected' | 'rebooting' | 'rebootPostponed';

interface Dependencies extends Pick<DeviceServices, 'connections'> {
  driving: DrivingService;
}

/** Hoppers, lights, arming and the Boat check's corrections. Each method rejects with a `CommandError`. */
export class BoatControlService {
  readonly store = createStore(() => ({
    releasingHopperIndexes: [] as number[],
  }));
  private readonly confirmedReleases = new Emitter<{
    hopperIndex: number;
    position: Position | null;
  }>();
  /** Fires for each confirmed release by hand. */
  readonly onRelease = this.confirmedReleases.subscribe;

  constructor(private readonly dependencies: Dependencies) {}

  /** Sends the release once. Without an acknowledgement, a status that shows the hopper opening confirms it. */
  async releaseHopper(hopperIndex: number): Promise<ReleaseResult> {
    const {connections} = this.dependencies;
    const status = getFreshStatus(connections.store.getState().boat);
    if (!status) {
      throw new CommandError('disconnected');
    }
    if (this.store.getState().releasingHopperIndexes.includes(hopperIndex)) {
      throw new CommandError('busy');
    }

    const openStatuses: BoatStatus[] = [];
    const unsubscribe = connections.onStatus(event => {
      if (
        event.kind === 'boat' &&
        !status.hopperOpen[hopperIndex] &&
        event.status.hopperOpen[hopperIndex]
      ) {
        openStatuses.push(event.status);
      }
    });
    this.setReleasing(hopperIndex, true);
    try {
      await this.send({type: 'releaseHopper', hopperIndex});
    } catch (error) {
      if (!isUnanswered(error)) {
        throw error;
      }
      if (openStatuses.length === 0) {
        return 'unconfirmed';
      }
    } finally {
      unsubscribe();
      this.setReleasing(hopperIndex, false);
    }
    const position =
      openStatuses.length > 0
        ? toPosition(openStatuses[0])
        : getFreshPosition(connections.store.getState().boat);
    this.confirmedReleases.emit({hopperIndex, position});
    return 'released';
  }

  setLights(lightsOn: boolean): Promise<void> {
    return this.send({type: 'setLights', lightsOn});
  }

  setArmed(armed: boolean): Promise<void> {
    // A stick that is already deflected must not start the motors on arming.
    this.dependencies.driving.release();
    return this.send({type: 'setArmed', armed});
  }

  /** Resolves once the status shows the boat armed, which a mission's start requires. */
  async arm(): Promise<void> {
    const {store} = this.dependencies.connections;
    await this.setArmed(true);
    let unsubscribe = (): void => {};
    const armedStatus = new Promise<void>(resolve => {
      const checkStatus = (): void => {
        if (getFreshStatus(store.getState().boat)?.armed) {
          resolve();
        }
      };
      unsubscribe = store.subscribe(checkStatus);
      checkStatus();
    });
    try {
      await withTimeout(armedStatus, STATUS_TIMEOUT_MS);
    } catch {
      throw new CommandError('timeout');
    } finally {
      unsubscribe();
    }
  }

  /** Reboots the boat if one of `findings` needs it, but only while the boat is at rest at Home. */
  async correctFindings(findings: Finding[]): Promise<CorrectionResult> {
    const codes = findings.map(({code}) => code);
    await this.send({type: 'correctFindings', codes});
    if (!findings.some(needsReboot)) {
      return 'corrected';
    }
    try {
      await this.send({type: 'reboot'});
      return 'rebooting';
    } catch (error) {
      if (error instanceof CommandError && error.failure === 'busy') {
        return 'rebootPostponed';
      }
      throw error;
    }
  }

  /** Call after saving the hoppers: the boat itself stores their closed positions. */
  applyClosedPositions(): Promise<void> {
    return this.send({
      type: 'correctFindings',
      codes: ['hopperClosedPosition'],
    });
  }

  /** Resolves when the hopper has closed again. */
  testHopper(hopper: Hopper): Promise<void> {
    return this.send({type: 'testHopper', hopper});
  }

  private setReleasing(hopperIndex: number, isReleasing: boolean): void {
    const otherIndexes = this.store
      .getState()
      .releasingHopperIndexes.filter(index => index !== hopperIndex);
    this.store.setState({
      releasingHopperIndexes: isReleasing
        ? [...otherIndexes, hopperIndex]
        : otherIndexes,
    });
  }

  private send(command: DeviceCommand): Promise<void> {
    return this.dependencies.connections.send('boat', command);
  }
}
