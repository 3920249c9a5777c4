import {Emitter} from '../../models/emitter';
import type {ByteTransport} from '../transport';

/** A library that loses a write's callback would block every later command, Stop included. */
const WRITE_TIMEOUT_MS = 2000;
const FLUSH_TIMEOUT_MS = 500;

interface TransportDriver {
  /** A longer write is split, and each chunk has its own timeout. */
  maxChunkBytes?: number;
  write(bytes: Uint8Array): Promise<void>;
  /** Called once, whichever side closes. */
  release(): void;
  getRssi?(): number | null;
}

/** Resolves when `promise` settles, or after `timeoutMs`. */
export function waitUntilSettled(
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  return new Promise(resolve => {
    const finishWait = (): void => {
      clearTimeout(timer);
      resolve();
    };
    const timer = setTimeout(finishWait, timeoutMs);
    promise.then(finishWait, finishWait);
  });
}

/** Gives `ByteTransport`'s guarantees on top of libraries that report a close twice, late or never. */
export class ManagedTransport implements ByteTransport {
  private isOpen = true;
  private lastWrite = Promise.resolve();
  private readonly data = new Emitter<Uint8Array>();
  private readonly closes = new Emitter();
  private readonly pendingWriteRejections = new Set<(error: Error) => void>();
  readonly onData = this.data.subscribe;
  readonly onClose = this.closes.subscribe;

  constructor(private readonly driver: TransportDriver) {}

  async write(bytes: Uint8Array): Promise<void> {
    const {maxChunkBytes = bytes.length} = this.driver;
    for (let offset = 0; offset < bytes.length; offset += maxChunkBytes) {
      await this.writeChunk(bytes.subarray(offset, offset + maxChunkBytes));
    }
  }

  /** For `release`: closing a socket discards the write in flight, which may be the command that stops the motors. */
  flush(): Promise<void> {
    return waitUntilSettled(this.lastWrite, FLUSH_TIMEOUT_MS);
  }

  getRssi(): number | null {
    return this.driver.getRssi?.() ?? null;
  }

  close(): void {
    if (this.isOpen) {
      this.isOpen = false;
      this.pendingWriteRejections.forEach(reject =>
        reject(new Error('Transport closed during a write')),
      );
      this.driver.release();
    }
  }

  readonly handleData = (bytes: Uint8Array): void => {
    if (this.isOpen) {
      // The socket libraries deliver a Buffer, whose `slice` shares memory unlike a Uint8Array's.
      this.data.emit(
        new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length),
      );
    }
  };

  readonly handleClose = (): void => {
    if (this.isOpen) {
      this.close();
      this.closes.emit();
    }
  };

  private writeChunk(bytes: Uint8Array): Promise<void> {
    if (!this.isOpen) {
      return Promise.reject(new Error('Transport is closed'));
    }
    this.lastWrite = this.driver.write(bytes);
    const timer = setTimeout(this.handleClose, WRITE_TIMEOUT_MS);
    return new Promise<void>((resolve, reject) => {
      this.pendingWriteRejections.add(reject);
      this.lastWrite
        .then(resolve, reject)
        .finally(() => this.pendingWriteRejections.delete(reject));
    }).finally(() => clearTimeout(timer));
  }
}
