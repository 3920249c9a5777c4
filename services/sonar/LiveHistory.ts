import {createStore} from 'zustand/vanilla';

import {Emitter} from '../../models/emitter';
import type {Ping} from '../../models/ping';
import type {EchogramChange, EchogramSource} from '../echogram/EchogramSource';
import {PausedHistory} from './PausedHistory';
import {PingRingBuffer} from './PingRingBuffer';

/** Nine minutes at 15 pings a second. */
export const HISTORY_PING_COUNT = 8192;

interface LiveHistoryState {
  isEmpty: boolean;
  isPaused: boolean;
  /** The ping under the cursor while paused. */
  cursorPing: Ping | null;
}

/** The recent pings of the live sonar. During a pause it shows a `PausedHistory` instead of the newest ones. */
export class LiveHistory implements EchogramSource {
  readonly store = createStore<LiveHistoryState>(() => ({
    isEmpty: true,
    isPaused: false,
    cursorPing: null,
  }));

  private readonly changes = new Emitter<EchogramChange>();
  readonly onChange = this.changes.subscribe;

  private buffer = new PingRingBuffer(HISTORY_PING_COUNT);
  private pausedHistory: PausedHistory | null = null;
  private columnCount = 1;

  get pings(): PingRingBuffer {
    return this.pausedHistory?.pings ?? this.buffer;
  }

  get scrollIndex(): number {
    return this.pausedHistory?.scrollIndex ?? this.buffer.endIndex;
  }

  get cursorIndex(): number | null {
    return this.pausedHistory?.cursorIndex ?? null;
  }

  push(ping: Ping): void {
    this.buffer.push(ping);
    if (this.buffer.endIndex === 1) {
      this.store.setState({isEmpty: false});
    }
    if (!this.pausedHistory) {
      this.changes.emit('advance');
    }
  }

  clear(): void {
    this.buffer = new PingRingBuffer(HISTORY_PING_COUNT);
    this.store.setState({isEmpty: true});
    this.resume();
  }

  pause(): void {
    if (!this.pausedHistory && this.buffer.endIndex > 0) {
      // A copy, so that new pings never overwrite the paused picture.
      this.pausedHistory = new PausedHistory(
        this.buffer.clone(),
        this.columnCount,
      );
      this.publishView();
    }
  }

  resume(): void {
    this.pausedHistory = null;
    this.publishView();
  }

  setColumnCount(columnCount: number): void {
    this.columnCount = columnCount;
    this.updatePausedHistory(history => history.setColumnCount(columnCount));
  }

  scrollBy(columnCount: number): void {
    this.updatePausedHistory(history => history.scrollBy(columnCount));
  }

  stepCursor(direction: -1 | 1): void {
    this.updatePausedHistory(history => history.stepCursor(direction));
  }

  moveCursor(index: number): void {
    this.updatePausedHistory(history => history.moveCursor(index));
  }

  private updatePausedHistory(update: (history: PausedHistory) => void): void {
    if (this.pausedHistory) {
      update(this.pausedHistory);
      this.publishView();
    }
  }

  private publishView(): void {
    const {pausedHistory: history} = this;
    this.store.setState({
      isPaused: history !== null,
      cursorPing: history?.pings.get(history.cursorIndex) ?? null,
    });
    this.changes.emit('jump');
  }
}
