import type {Unsubscribe} from '../../models/emitter';
import {markExternal} from './externalCallbacks';

const TICK_INTERVAL_MS = 25;
/** Bounds the catch-up work after the thread was suspended. */
const MAX_ELAPSED_MS = 1000;

interface Task {
  callback(): void;
  intervalMs: number;
  dueMs: number;
}

/** Simulated time. It advances, and runs a timer, only while a task is scheduled. */
export class SimulationClock {
  /** Simulated milliseconds per real millisecond. */
  timeScale = 1;
  /** Inside a task, the exact time at which it was due. */
  nowMs = 0;

  private readonly tasks = new Set<Task>();
  private timer?: ReturnType<typeof setInterval>;
  private lastTickMs = 0;

  /** Calls `callback` once per `intervalMs` of simulated time. */
  scheduleInterval(callback: () => void, intervalMs: number): Unsubscribe {
    const task = {callback, intervalMs, dueMs: this.nowMs + intervalMs};
    if (this.tasks.size === 0) {
      this.lastTickMs = performance.now();
      this.timer = setInterval(
        markExternal(() => this.handleTick()),
        TICK_INTERVAL_MS,
      );
    }
    this.tasks.add(task);
    return () => {
      this.tasks.delete(task);
      if (this.tasks.size === 0) {
        clearInterval(this.timer);
      }
    };
  }

  /** Runs the tasks of the next `durationMs` at once, in order. */
  advance(durationMs: number): void {
    const endMs = this.nowMs + durationMs;
    let task = this.findNextTask();
    while (task && task.dueMs <= endMs) {
      this.nowMs = task.dueMs;
      task.dueMs += task.intervalMs;
      task.callback();
      task = this.findNextTask();
    }
    this.nowMs = endMs;
  }

  private handleTick(): void {
    const tickMs = performance.now();
    const elapsedMs = Math.min(tickMs - this.lastTickMs, MAX_ELAPSED_MS);
    this.lastTickMs = tickMs;
    this.advance(elapsedMs * this.timeScale);
  }

  private findNextTask(): Task | null {
    let nextTask: Task | null = null;
    for (const task of this.tasks) {
      if (!nextTask || task.dueMs < nextTask.dueMs) {
        nextTask = task;
      }
    }
    return nextTask;
  }
}
