import type {Listener, Unsubscribe} from '../../models/emitter';
import type {PingSequence} from '../../models/ping';

/** `advance` is the steady arrival of pings, which the view animates; a `jump` is shown at once. */
export type EchogramChange = 'advance' | 'jump';

/** What an echogram draws. It is read outside React, on each change. */
export interface EchogramSource {
  readonly pings: PingSequence;
  /** Position of the right edge, in pings: ping `i` covers `i` to `i + 1`. */
  readonly scrollIndex: number;
  /** The marked ping; null while following a live sonar. */
  readonly cursorIndex: number | null;
  onChange(listener: Listener<EchogramChange>): Unsubscribe;
  /** Tells the source how many pings fit across the view. */
  setColumnCount(columnCount: number): void;
  /** A negative `columnCount` goes back in time. */
  scrollBy(columnCount: number): void;
}
