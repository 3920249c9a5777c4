import type {Adapters} from '../../adapters';
import {onLogMessage} from '../../models/log';

const STORAGE_KEY = 'diagnosticLog';
const MAX_LINE_COUNT = 500;

/** Keeps the newest log messages on the phone. They leave it only when the user shares them. */
export class DiagnosticLog {
  private lines: string[] = [];
  private lastMessage = '';
  private hasUnsavedLines = false;
  /** The load comes first, so that a save never replaces the lines of earlier launches. */
  private pendingStorage: Promise<void>;
  readonly dispose = onLogMessage(message => this.append(message));

  constructor(private readonly adapters: Pick<Adapters, 'keyValue'>) {
    this.pendingStorage = adapters.keyValue.getItem(STORAGE_KEY).then(
      text => {
        this.lines = [...(text ? text.split('\n') : []), ...this.lines];
      },
      () => undefined,
    );
  }

  async getText(): Promise<string> {
    await this.pendingStorage;
    return this.lines.join('\n');
  }

  /** Empties the log in memory; the caller clears the storage afterwards. */
  async clear(): Promise<void> {
    await this.pendingStorage;
    this.lines = [];
  }

  private append(message: string): void {
    // A failure that repeats at the joystick's or the retries' rate would displace everything else.
    if (message === this.lastMessage) {
      return;
    }
    this.lastMessage = message;
    this.lines.push(`${new Date().toISOString()} ${message}`);
    if (!this.hasUnsavedLines) {
      this.hasUnsavedLines = true;
      this.pendingStorage = this.pendingStorage.then(() => this.save());
    }
  }

  private async save(): Promise<void> {
    this.hasUnsavedLines = false;
    this.lines = this.lines.slice(-MAX_LINE_COUNT);
    // Logging this failure would cause another write. The lines stay in memory for sharing.
    await this.adapters.keyValue
      .setItem(STORAGE_KEY, this.lines.join('\n'))
      .catch(() => undefined);
  }
}
