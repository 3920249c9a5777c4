import type {ByteTransport} from '../../../adapters/transport';
import type {
  DeviceAddress,
  NetworkEndpoint,
  ProtocolId,
} from '../../../models/device';
import type {Unsubscribe} from '../../../models/emitter';
import {WriteQueue} from '../../../protocols/WriteQueue';
import type {SimulatedDevice, SimulationContext} from '../SimulatedDevice';

const MAX_QUEUED_FRAME_COUNT = 12;

/** The connection handling that the third-party devices share. Each serves one app at a time. */
export abstract class HardwareDevice implements SimulatedDevice {
  /** What the app connects to. */
  readonly address: DeviceAddress;
  isReachable = true;

  private writeQueue: WriteQueue | null = null;
  private queuedFrameCount = 0;
  private readonly cleanups: Unsubscribe[] = [];

  constructor(
    protocol: ProtocolId,
    readonly endpoints: readonly [
      NetworkEndpoint,
      ...SimulatedDevice['endpoints'],
    ],
    protected readonly context: SimulationContext,
  ) {
    this.address = {protocol, endpoint: endpoints[0]};
  }

  get isConnected(): boolean {
    return this.writeQueue !== null;
  }

  accept(transport: ByteTransport): void {
    this.disconnect();
    this.writeQueue = new WriteQueue(transport);
    this.cleanups.push(
      transport.onClose(() => this.disconnect()),
      transport.onData(this.startSession()),
      () => transport.close(),
    );
  }

  disconnect(): void {
    this.writeQueue?.close();
    this.writeQueue = null;
    this.cleanups.splice(0).forEach(cleanup => cleanup());
  }

  dispose(): void {
    this.disconnect();
  }

  /** A write fails only on a closed link, which `onClose` reports. */
  write(bytes: Uint8Array): void {
    this.writeQueue?.write(bytes).catch(() => {});
  }

  /** Drops `frames` while a slow link is behind, as a device with a full serial buffer does. */
  protected writeTelemetry(frames: Uint8Array[]): void {
    const {writeQueue} = this;
    const isLinkSlow = this.context.failures.getState().limitedBandwidth;
    if (
      !writeQueue ||
      (isLinkSlow && this.queuedFrameCount > MAX_QUEUED_FRAME_COUNT)
    ) {
      return;
    }
    for (const frame of frames) {
      this.queuedFrameCount++;
      void writeQueue
        .write(frame)
        .catch(() => {})
        .then(() => this.queuedFrameCount--);
    }
  }

  /** Runs `callback` until the connection closes. */
  protected scheduleInterval(callback: () => void, intervalMs: number): void {
    this.cleanups.push(
      this.context.clock.scheduleInterval(callback, intervalMs),
    );
  }

  /** Called for each connection; returns the handler of its received bytes. */
  protected abstract startSession(): (bytes: Uint8Array) => void;
}
