import type {ByteTransport} from '../../../adapters/transport';
import {Emitter} from '../../../models/emitter';
import type {SimulationContext} from '../SimulatedDevice';

/** From the app: under one joystick command per 100 ms. From the device: about two echo columns a second. */
const LIMITED_BYTES_PER_S = {uplink: 80, downlink: 1000};
/** A write that ends within this time needs no timer, like one that fits the radio's buffer. */
const BUFFER_DURATION_MS = 25;
const CORRUPT_WRITE_INTERVAL = 7;

type Direction = keyof typeof LIMITED_BYTES_PER_S;

export interface LinkProfile {
  maxChunkBytes: number;
  bytesPerS: number;
  rssi: number | null;
}

export interface MemoryLink {
  appEnd: ByteTransport;
  deviceEnd: ByteTransport;
  /** Fires when the link closes for any reason. */
  closed: Emitter;
  /** Breaks the link, which both ends notice. */
  interrupt(): void;
}

/** One direction of a link. It delivers writes in order and applies the link failures. */
class Channel {
  readonly received = new Emitter<Uint8Array>();
  isClosed = false;
  private lastWrite = Promise.resolve();
  private busyUntilMs = 0;
  private writeCount = 0;
  private cancelWait?: () => void;

  constructor(
    private readonly direction: Direction,
    private readonly profile: LinkProfile,
    private readonly context: SimulationContext,
  ) {}

  write(bytes: Uint8Array): Promise<void> {
    const write = this.lastWrite.then(() => this.transmit(bytes));
    this.lastWrite = write.catch(() => {});
    return write;
  }

  close(): void {
    this.isClosed = true;
    this.cancelWait?.();
  }

  private async transmit(bytes: Uint8Array): Promise<void> {
    const waitMs = this.reserveTime(bytes.length);
    if (waitMs > BUFFER_DURATION_MS && !this.isClosed) {
      await new Promise<void>(resolve => {
        const timer = setTimeout(resolve, waitMs);
        this.cancelWait = () => {
          clearTimeout(timer);
          resolve();
        };
      });
    }
    if (this.isClosed) {
      throw new Error('The simulated link is closed');
    }
    if (!this.context.failures.getState().signalLoss) {
      this.deliver(this.applyCorruption(bytes));
    }
  }

  /** Returns the time until `byteCount` more bytes have crossed the link. */
  private reserveTime(byteCount: number): number {
    const {clock, failures} = this.context;
    const bytesPerS = failures.getState().limitedBandwidth
      ? LIMITED_BYTES_PER_S[this.direction]
      : this.profile.bytesPerS;
    const nowMs = performance.now();
    const durationMs = (1000 * byteCount) / (bytesPerS * clock.timeScale);
    this.busyUntilMs = Math.max(this.busyUntilMs, nowMs) + durationMs;
    return this.busyUntilMs - nowMs;
  }

  private applyCorruption(bytes: Uint8Array): Uint8Array {
    const isCorrupt =
      this.direction === 'downlink' &&
      this.context.failures.getState().corruptBytes &&
      ++this.writeCount % CORRUPT_WRITE_INTERVAL === 0;
    if (!isCorrupt) {
      return bytes;
    }
    const corruptBytes = bytes.slice();
    corruptBytes[(this.writeCount * 31) % bytes.length] ^= 0x55;
    return corruptBytes;
  }

  private deliver(bytes: Uint8Array): void {
    const {maxChunkBytes} = this.profile;
    for (let start = 0; start < bytes.length; start += maxChunkBytes) {
      if (!this.isClosed) {
        this.received.emit(bytes.slice(start, start + maxChunkBytes));
      }
    }
  }
}

/** Two connected transports that open no socket. */
export function createMemoryLink(
  profile: LinkProfile,
  context: SimulationContext,
): MemoryLink {
  const uplink = new Channel('uplink', profile, context);
  const downlink = new Channel('downlink', profile, context);
  const closedForApp = new Emitter();
  const closedForDevice = new Emitter();
  const closed = new Emitter();

  function closeLink(...notifiedEnds: Emitter[]): void {
    if (!uplink.isClosed) {
      uplink.close();
      downlink.close();
      [closed, ...notifiedEnds].forEach(emitter => emitter.emit());
    }
  }

  return {
    appEnd: {
      write: bytes => uplink.write(bytes),
      onData: downlink.received.subscribe,
      onClose: closedForApp.subscribe,
      getRssi: () => profile.rssi,
      close: () => closeLink(closedForDevice),
    },
    deviceEnd: {
      write: bytes => downlink.write(bytes),
      onData: uplink.received.subscribe,
      onClose: closedForDevice.subscribe,
      getRssi: () => null,
      close: () => closeLink(closedForApp),
    },
    closed,
    interrupt: () => closeLink(closedForDevice, closedForApp),
  };
}
