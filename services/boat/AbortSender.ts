import {z} from 'zod';

import {Emitter} from '../../models/emitter';
import type {DeviceServices} from '../connection';
import {isConnected} from '../connection/selectors';
import type {CoreServices} from '../core';
import {StoredValue} from '../core/StoredValue';

const RESEND_DELAY_MS = 200;

/** Sends abort until the boat acknowledges it, across lost links and restarts of the app. */
export class AbortSender {
  private readonly acknowledgements = new Emitter<string>();
  /** Reports the ID of the boat that acknowledged. */
  readonly onAcknowledged = this.acknowledgements.subscribe;

  private pendingDeviceIds = new Set<string>();
  private readonly storedDeviceIds: StoredValue<string[]>;
  private resendTimer: ReturnType<typeof setTimeout> | undefined;
  /** Only the newest attempt counts, so that there is never more than one resend loop. */
  private attemptId = 0;

  constructor(private readonly dependencies: CoreServices & DeviceServices) {
    const {adapters, connections, disposer} = dependencies;
    this.storedDeviceIds = new StoredValue(
      adapters.keyValue,
      'pendingAborts',
      z.array(z.string()),
    );
    disposer.add(
      connections.onConnected(({kind}) => {
        if (kind === 'boat') {
          this.sendPendingAbort();
        }
      }),
    );
    disposer.add(() => this.cancelAttempt());
  }

  async restore(): Promise<void> {
    this.pendingDeviceIds = new Set(await this.storedDeviceIds.load());
  }

  isPending(deviceId: string): boolean {
    return this.pendingDeviceIds.has(deviceId);
  }

  /** Also restarts the retries of a link that has used them up. */
  request(deviceId: string): void {
    const {connections} = this.dependencies;
    const {boat} = connections.store.getState();
    this.pendingDeviceIds.add(deviceId);
    if (boat?.device.id === deviceId && boat.state === 'disconnected') {
      connections.resume(boat.device);
    }
    this.sendPendingAbort();
    this.save();
  }

  private async sendPendingAbort(): Promise<void> {
    const {connections} = this.dependencies;
    const {boat} = connections.store.getState();
    if (!boat || !isConnected(boat) || !this.isPending(boat.device.id)) {
      return;
    }
    this.cancelAttempt();
    const {attemptId} = this;
    const isAcknowledged = await connections.send('boat', {type: 'abort'}).then(
      () => true,
      () => false,
    );
    if (attemptId !== this.attemptId) {
      return;
    }
    if (isAcknowledged) {
      this.pendingDeviceIds.delete(boat.device.id);
      this.save();
      this.acknowledgements.emit(boat.device.id);
    } else {
      this.resendTimer = setTimeout(
        () => this.sendPendingAbort(),
        RESEND_DELAY_MS,
      );
    }
  }

  private cancelAttempt(): void {
    this.attemptId++;
    clearTimeout(this.resendTimer);
  }

  private save(): void {
    const deviceIds = [...this.pendingDeviceIds];
    this.storedDeviceIds.save(deviceIds.length > 0 ? deviceIds : null);
  }
}
