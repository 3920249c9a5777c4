import {createStore} from 'zustand/vanilla';

import {
  CommandError,
  isUnanswered,
  type DeviceCommand,
} from '../../models/deviceCommand';
import type {DeviceServices} from '../connection';
import {getFreshStatus} from '../connection/selectors';
import type {DrivingService} from './DrivingService';

/** `unconfirmed` means that the bait may or may not have dropped. */
export type ReleaseResult = 'released' | 'unconfirmed';

interface Dependencies extends Pick<DeviceServices, 'connections'> {
  driving: DrivingService;
}

/** Hoppers, lights, arming and the failsafe. Each method rejects with a `CommandError`. */
export class BoatControlService {
  readonly store = createStore(() => ({
    releasingHopperIndexes: [] as number[],
  }));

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

    let hasOpened = false;
    const unsubscribe = connections.onStatus(event => {
      hasOpened ||=
        event.kind === 'boat' &&
        !status.hopperOpen[hopperIndex] &&
        event.status.hopperOpen[hopperIndex];
    });
    this.setReleasing(hopperIndex, true);
    try {
      await this.send({type: 'releaseHopper', hopperIndex});
      return 'released';
    } catch (error) {
      if (!isUnanswered(error)) {
        throw error;
      }
      return hasOpened ? 'released' : 'unconfirmed';
    } finally {
      unsubscribe();
      this.setReleasing(hopperIndex, false);
    }
  }

  setLights(lightsOn: boolean): Promise<void> {
    return this.send({type: 'setLights', lightsOn});
  }

  setArmed(armed: boolean): Promise<void> {
    // A stick that is already deflected must not start the motors on arming.
    this.dependencies.driving.release();
    return this.send({type: 'setArmed', armed});
  }

  enableFailsafe(): Promise<void> {
    return this.send({type: 'enableFailsafe'});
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
