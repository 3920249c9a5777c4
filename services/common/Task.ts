import {throwIfAborted} from '../../models/cancellation';
import {yieldToEventLoop} from './yieldToEventLoop';

const TIME_SLICE_MS = 12;
const BATCH_SIZE = 250;

/** One long operation: it shares the thread, reports progress and can be cancelled. */
export class Task {
  private readonly controller = new AbortController();
  private sliceStartMs = performance.now();
  private progress = 0;

  constructor(private readonly onProgress?: (fraction: number) => void) {}

  /** A task that `signal` cancels. */
  static fromSignal(signal: AbortSignal): Task {
    const task = new Task();
    signal.addEventListener('abort', () => task.cancel());
    return task;
  }

  cancel(): void {
    this.controller.abort();
  }

  /** Reports whole percents only, since each report renders the screen. */
  setProgress(fraction: number): void {
    const progress = Math.floor(fraction * 100) / 100;
    if (progress !== this.progress && Number.isFinite(progress)) {
      this.progress = progress;
      this.onProgress?.(progress);
    }
  }

  /** Starts a stage of `total` units of work, and returns the function that adds the completed ones. */
  trackProgress(total: number): (amount: number) => void {
    let completed = 0;
    this.setProgress(0);
    return amount => {
      completed += amount;
      this.setProgress(completed / total);
    };
  }

  /** Yields when the time slice is used up, and rejects with `CancelledError` after `cancel`. */
  async checkpoint(): Promise<void> {
    if (performance.now() - this.sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      this.sliceStartMs = performance.now();
    }
    throwIfAborted(this.controller.signal);
  }

  /** Calls `visit` for consecutive ranges `[start, end)` of `count` items, with a checkpoint before each. */
  async forEachBatch(
    count: number,
    visit: (start: number, end: number) => void | Promise<void>,
    batchSize = BATCH_SIZE,
  ): Promise<void> {
    for (let start = 0; start < count; start += batchSize) {
      await this.checkpoint();
      await visit(start, Math.min(count, start + batchSize));
    }
  }

  /** For loop bodies that are too cheap for a checkpoint each. */
  forEachIndex(count: number, visit: (index: number) => void): Promise<void> {
    return this.forEachBatch(count, (start, end) => {
      for (let index = start; index < end; index++) {
        visit(index);
      }
    });
  }
}
