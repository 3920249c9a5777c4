import {createStore} from 'zustand/vanilla';

import {Emitter} from '../../models/emitter';
import {clamp} from '../../models/math';
import type {Ping} from '../../models/ping';
import type {EchogramChange, EchogramSource} from './EchogramSource';
import {PingRingBuffer} from './PingRingBuffer';

/** Nine minutes at 15 pings a second. */
export const HISTORY_PING_COUNT = 8192;
/** Of the width of the view. */
const CURSOR_STEP_FRACTION = 0.08;

interface LiveHistoryState {
  isEmpty: boolean;
  isPaused: boolean;
  /** The ping under the cursor while paused. */
  cursorPing: Ping | null;
}

/** The recent pings of the live sonar, and the pause that lets the user scroll back through them. */
export class LiveHistory implements EchogramSource {
  readonly store = createStore<LiveHistoryState>(() => ({
    isEmpty: true,
    isPaused: false,
    cursorPing: null,
  }));
  scrollIndex = 0;
  cursorIndex: number | null = null;

  private readonly changes = new Emitter<EchogramChange>();
  readonly onChange = this.changes.subscribe;

  private buffer = new PingRingBuffer(HISTORY_PING_COUNT);
  /** A copy, so that new pings never overwrite the paused picture. */
  private pausedBuffer: PingRingBuffer | null = null;
  private columnCount = 1;

  get pings(): PingRingBuffer {
    return this.pausedBuffer ?? this.buffer;
  }

  push(ping: Ping): void {
    this.buffer.push(ping);
    if (this.buffer.endIndex === 1) {
      this.store.setState({isEmpty: false});
    }
    if (!this.pausedBuffer) {
      this.scrollIndex = this.buffer.endIndex;
      this.changes.emit('advance');
    }
  }

  clear(): void {
    this.buffer = new PingRingBuffer(HISTORY_PING_COUNT);
    this.store.setState({isEmpty: true});
    this.resume();
  }

  pause(): void {
    if (!this.pausedBuffer && this.buffer.endIndex > 0) {
      this.pausedBuffer = this.buffer.clone();
      this.store.setState({isPaused: true});
      this.moveCursor(this.scrollIndex - 1);
    }
  }

  resume(): void {
    this.pausedBuffer = null;
    this.scrollIndex = this.buffer.endIndex;
    this.cursorIndex = null;
    this.store.setState({isPaused: false, cursorPing: null});
    this.changes.emit('jump');
  }

  setColumnCount(columnCount: number): void {
    this.columnCount = columnCount;
    this.scrollBy(0);
  }

  /** Applies only while paused. The cursor keeps its position on the screen, then moves on at either end. */
  scrollBy(columnCount: number): void {
    if (this.cursorIndex === null) {
      return;
    }
    const {startIndex, endIndex} = this.pings;
    const previousIndex = Math.round(this.scrollIndex);
    const targetIndex = this.scrollIndex + columnCount;
    this.scrollIndex = clamp(
      targetIndex,
      Math.min(startIndex + this.columnCount, endIndex),
      endIndex,
    );
    this.moveCursor(this.cursorIndex + Math.round(targetIndex) - previousIndex);
  }

  /** Moves the cursor one step earlier (-1) or later (1), and scrolls when it would leave the view. */
  stepCursor(direction: -1 | 1): void {
    if (this.cursorIndex === null) {
      return;
    }
    const step = direction * Math.ceil(this.columnCount * CURSOR_STEP_FRACTION);
    const index = this.cursorIndex + step;
    if (
      index < this.scrollIndex - this.columnCount ||
      index >= this.scrollIndex
    ) {
      this.scrollBy(step);
    } else {
      this.moveCursor(index);
    }
  }

  /** Applies only while paused, and keeps the cursor on a visible ping. */
  moveCursor(index: number): void {
    if (!this.pausedBuffer) {
      return;
    }
    this.cursorIndex = clamp(
      index,
      Math.max(
        this.pausedBuffer.startIndex,
        Math.ceil(this.scrollIndex - this.columnCount),
      ),
      Math.floor(this.scrollIndex) - 1,
    );
    this.store.setState({cursorPing: this.pausedBuffer.get(this.cursorIndex)});
    this.changes.emit('jump');
  }
}
