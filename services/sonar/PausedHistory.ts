import {clamp} from '../../models/math';
import type {PingRingBuffer} from './PingRingBuffer';

/** Of the width of the view. */
const CURSOR_STEP_FRACTION = 0.08;

/** A view that scrolls through a fixed set of pings, with a cursor that stays on a visible one. */
export class PausedHistory {
  scrollIndex: number;
  cursorIndex: number;

  constructor(
    readonly pings: PingRingBuffer,
    private columnCount: number,
  ) {
    this.scrollIndex = pings.endIndex;
    this.cursorIndex = pings.endIndex - 1;
  }

  setColumnCount(columnCount: number): void {
    this.columnCount = columnCount;
    this.scrollBy(0);
  }

  /** The cursor keeps its position on the screen, then moves on at either end. */
  scrollBy(columnCount: number): void {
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

  moveCursor(index: number): void {
    this.cursorIndex = clamp(
      index,
      Math.max(
        this.pings.startIndex,
        Math.ceil(this.scrollIndex - this.columnCount),
      ),
      Math.floor(this.scrollIndex) - 1,
    );
  }
}
