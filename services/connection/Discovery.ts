import {createStore} from 'zustand/vanilla';

import type {PermissionAdapter} from '../../adapters/system';
import type {BlePeripheral} from '../../adapters/transport';
import type {ConnectionFailure} from '../../models/connectionError';
import type {ProtocolId} from '../../models/device';
import {logEvent} from '../../models/log';
import type {DeviceLink} from '../../protocols/DeviceLink';
import {getConnectionFailure} from './getConnectionFailure';
import {requireBluetoothPermission} from './requireBluetoothPermission';

const SCAN_DURATION_MS = 15_000;

export interface DiscoveryState {
  phase: 'idle' | 'scanning' | 'finished' | 'failed';
  /** In order of first advertisement, so that a row never moves under a finger. */
  peripherals: BlePeripheral[];
  failure: ConnectionFailure | null;
}

interface Dependencies {
  permissions: PermissionAdapter;
  createLink(protocol: ProtocolId): DeviceLink;
}

const IDLE_STATE: DiscoveryState = {
  phase: 'idle',
  peripherals: [],
  failure: null,
};

/** Runs one Bluetooth scan at a time. */
export class Discovery {
  readonly store = createStore<DiscoveryState>(() => IDLE_STATE);

  private controller: AbortController | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  /** Prompts for the permission, then scans for `SCAN_DURATION_MS`. The outcome is in `store`. */
  async startScan(protocol: ProtocolId): Promise<void> {
    this.stopScan();
    const controller = new AbortController();
    this.controller = controller;
    this.store.setState({...IDLE_STATE, phase: 'scanning'});
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      await requireBluetoothPermission(this.dependencies.permissions);
      if (!controller.signal.aborted) {
        timer = setTimeout(() => this.stopScan(), SCAN_DURATION_MS);
        await this.dependencies
          .createLink(protocol)
          .scan(found => this.addPeripheral(found), controller.signal);
      }
    } catch (error) {
      if (!controller.signal.aborted) {
        logEvent('The Bluetooth scan failed', error);
        this.controller = null;
        const failure = getConnectionFailure(error);
        this.store.setState({phase: 'failed', failure});
      }
    } finally {
      clearTimeout(timer);
    }
  }

  /** Keeps the peripherals found so far. */
  stopScan(): void {
    if (this.controller) {
      this.controller.abort();
      this.controller = null;
      this.store.setState({phase: 'finished'});
    }
  }

  reset(): void {
    this.stopScan();
    this.store.setState(IDLE_STATE);
  }

  private addPeripheral(found: BlePeripheral): void {
    const peripherals = [...this.store.getState().peripherals];
    const index = peripherals.findIndex(
      known => known.peripheralId === found.peripheralId,
    );
    if (index === -1) {
      peripherals.push(found);
    } else {
      // Not every advertisement carries the name.
      peripherals[index] = {
        ...found,
        name: found.name ?? peripherals[index].name,
      };
    }
    this.store.setState({peripherals});
  }
}
