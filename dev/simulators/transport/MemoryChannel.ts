import {Emitter} from '../../../models/emitter';
import type {SimulationContext} from '../SimulatedDevice';

/** From the app: under one joystick command per 100 ms. From the device: two to four echo columns a second. */
const LIMITED_BYTES_PER_S = {uplink: 80, downlink: 1000};
/** A write that ends within this time needs no timer, like one that fits the radio's buffer. */
const BUFFER_DURATION_MS = 25;
const CORRUPT_WRITE_INTERVAL = 7;

export interface LinkProfile {
  maxChunkBytes: number;
  bytesPerS: number;
  rssi: number | null;
}

interface PendingWrite {
  bytes: Uint8Array;
  endMs: number;
  resolve(): void;
  reject(error: Error): void;
}

/** One direction of an in-memory link. It delivers writes in order and applies the link failures. */
export class MemoryChannel {
  readonly received = new Emitter<Uint8Array>();
  isClosed = false;

  private readonly pendingWrites: PendingWrite[] = [];
  private timer?: ReturnType<typeof setTimeout>;
  private busyUntilMs = 0;
  private writeCount = 0;

  constructor(
    private readonly direction: keyof typeof LIMITED_BYTES_PER_S,
    private readonly profile: LinkProfile,
    private readonly context: SimulationContext,
  ) {}

  write(bytes: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      const endMs = this.reserveTime(bytes.length);
      this.pendingWrites.push({bytes, endMs, resolve, reject});
      if (this.isClosed) {
        this.close();
      } else {
        // Jest's fake timers replace queueMicrotask, but not promises.
        void Promise.resolve().then(() => this.flush());
      }
    });
  }

  /** Delivers the writes that fit the buffer, and waits for the next. */
  flush(): void {
    clearTimeout(this.timer);
    while (this.pendingWrites.length > 0) {
      const {bytes, endMs, resolve} = this.pendingWrites[0];
      const waitMs = endMs - performance.now();
      if (waitMs > BUFFER_DURATION_MS) {
        this.timer = setTimeout(() => this.flush(), waitMs);
        return;
      }
      this.pendingWrites.shift();
      resolve();
      if (!this.context.failures.getState().signalLoss) {
        this.deliver(this.applyCorruption(bytes));
      }
    }
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.timer);
    for (const {reject} of this.pendingWrites.splice(0)) {
      reject(new Error('The simulated link is closed'));
    }
  }

  /** Returns the time at which `byteCount` more bytes have crossed the link. */
  private reserveTime(byteCount: number): number {
    const {clock, failures} = this.context;
    const bytesPerS = failures.getState().limitedBandwidth
      ? LIMITED_BYTES_PER_S[this.direction]
      : this.profile.bytesPerS;
    const durationMs = (1000 * byteCount) / (bytesPerS * clock.timeScale);
    this.busyUntilMs =
      Math.max(this.busyUntilMs, performance.now()) + durationMs;
    return this.busyUntilMs;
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
