import type {ByteTransport} from '../adapters/transport';
import {CommandError} from '../models/deviceCommand';
import {logEvent} from '../models/log';

export interface WriteOptions {
  /** Written before everything else that is queued. */
  isUrgent?: boolean;
  /** Checked when the write is due; a cancelled write is skipped and resolves. */
  isCancelled?(): boolean;
}

interface QueuedWrite extends WriteOptions {
  bytes: Uint8Array;
  resolve(): void;
  reject(error: CommandError): void;
}

/** Keeps one transport write in flight. Writes reject with `CommandError('disconnected')`. */
export class WriteQueue {
  private readonly urgentWrites: QueuedWrite[] = [];
  private readonly orderedWrites: QueuedWrite[] = [];
  private latestWrite: QueuedWrite | null = null;
  private activeWrite: QueuedWrite | null = null;
  private isLatestPreferred = true;
  private isClosed = false;

  constructor(private readonly transport: Pick<ByteTransport, 'write'>) {}

  write(bytes: Uint8Array, options: WriteOptions = {}): Promise<void> {
    const writes = options.isUrgent ? this.urgentWrites : this.orderedWrites;
    return this.enqueue(bytes, write => writes.push({...options, ...write}));
  }

  /** For a value of which only the newest matters, such as the joystick. The write that it replaces resolves. */
  writeLatest(bytes: Uint8Array): Promise<void> {
    return this.enqueue(bytes, write => {
      this.latestWrite?.resolve();
      this.latestWrite = write;
    });
  }

  /** Rejects every unfinished write and every later one. */
  close(): void {
    this.isClosed = true;
    const unfinishedWrites = [
      this.activeWrite,
      this.latestWrite,
      ...this.urgentWrites.splice(0),
      ...this.orderedWrites.splice(0),
    ];
    this.latestWrite = null;
    for (const write of unfinishedWrites) {
      write?.reject(new CommandError('disconnected'));
    }
  }

  private enqueue(
    bytes: Uint8Array,
    insert: (write: QueuedWrite) => void,
  ): Promise<void> {
    if (this.isClosed) {
      return Promise.reject(new CommandError('disconnected'));
    }
    return new Promise((resolve, reject) => {
      insert({bytes, resolve, reject});
      if (!this.activeWrite) {
        void this.drain();
      }
    });
  }

  private async drain(): Promise<void> {
    while ((this.activeWrite = this.takeNextWrite())) {
      const {bytes, isCancelled, resolve, reject} = this.activeWrite;
      try {
        if (!isCancelled?.()) {
          await this.transport.write(bytes);
        }
        resolve();
      } catch (error) {
        logEvent('A transport write failed', error);
        reject(new CommandError('disconnected'));
      }
    }
  }

  /** The latest value alternates with ordered writes, so that neither starves the other on a slow link. */
  private takeNextWrite(): QueuedWrite | null {
    const urgentWrite = this.urgentWrites.shift();
    if (urgentWrite) {
      return urgentWrite;
    }
    const {latestWrite} = this;
    const isLatestDue =
      this.isLatestPreferred || this.orderedWrites.length === 0;
    if (latestWrite && isLatestDue) {
      this.latestWrite = null;
      this.isLatestPreferred = false;
      return latestWrite;
    }
    this.isLatestPreferred = true;
    return this.orderedWrites.shift() ?? null;
  }
}
