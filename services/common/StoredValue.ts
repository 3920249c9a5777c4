import type {z} from 'zod';

import type {KeyValueAdapter} from '../../adapters/storage';
import {logEvent, logWarning} from '../../models/log';

/** One JSON value that survives a restart. A storage failure never interrupts the caller. */
export class StoredValue<Value> {
  constructor(
    private readonly keyValue: KeyValueAdapter,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  /** Null when the value is missing or unreadable. */
  async load(): Promise<Value | null> {
    try {
      const text = await this.keyValue.getItem(this.key);
      return text === null ? null : this.schema.parse(JSON.parse(text));
    } catch (error) {
      logEvent(`Failed to load key ${this.key}`, error);
      return null;
    }
  }

  /** Null removes the value. Resolves with false after a failed write. */
  async save(value: Value | null): Promise<boolean> {
    try {
      await (value === null
        ? this.keyValue.removeItem(this.key)
        : this.keyValue.setItem(this.key, JSON.stringify(value)));
      return true;
    } catch (error) {
      logWarning(`Failed to save key ${this.key}`, error);
      return false;
    }
  }
}
