import type {Unsubscribe} from '../../models/emitter';

/** Keeps a resource started while at least one caller holds it. */
export class SharedResource {
  private readonly holders = new Set<object>();
  private stop: Unsubscribe | null = null;

  constructor(private readonly start: () => Unsubscribe) {}

  /** The returned function releases the hold; a second call does nothing. */
  readonly acquire = (): Unsubscribe => {
    const holder = {};
    this.holders.add(holder);
    this.stop ??= this.start();
    return () => {
      this.holders.delete(holder);
      if (this.holders.size === 0) {
        this.stop?.();
        this.stop = null;
      }
    };
  };
}
