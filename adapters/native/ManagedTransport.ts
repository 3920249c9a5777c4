import {Emitter} from '../../models/emitter';
import type {ByteTransport} from '../transport';

interface TransportDriver {
  write(bytes: Uint8Array): Promise<void>;
  /** Called once, whichever side closes. */
  release(): void;
  getRssi?(): number | null;
}

/** Gives `ByteTransport`'s guarantees on top of libraries that report a close twice, late or never. */
export class ManagedTransport implements ByteTransport {
  private isOpen = true;
  private readonly data = new Emitter<Uint8Array>();
  private readonly closes = new Emitter();
  private readonly pendingWriteRejections = new Set<(error: Error) => void>();
  readonly onData = this.data.subscribe;
  readonly onClose = this.closes.subscribe;

  constructor(private readonly driver: TransportDriver) {}

  async write(bytes: Uint8Array): Promise<void> {
    if (!this.isOpen) {
      throw new Error('Transport is closed');
    }
    return new Promise((resolve, reject) => {
      this.pendingWriteRejections.add(reject);
      this.driver
        .write(bytes)
        .then(resolve, reject)
        .finally(() => this.pendingWriteRejections.delete(reject));
    });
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
}
