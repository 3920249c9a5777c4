import {createStore} from 'zustand/vanilla';

import {Emitter} from '../../../models/emitter';
import {logEvent} from '../../../models/log';
import {clamp} from '../../../models/math';
import type {Ping} from '../../../models/ping';
import {SerialQueue} from '../../common/SerialQueue';
import type {AnalysisOptions} from '../../echogram/analysis/EchoAnalyzer';
import type {
  EchogramChange,
  EchogramSource,
} from '../../echogram/EchogramSource';
import type {ScanReader} from '../storage/ScanReader';
import {PingBlockCache} from './PingBlockCache';

export const PLAYBACK_SPEEDS = [1, 2, 4, 8, 16] as const;
export type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

const TICK_INTERVAL_MS = 50;
/** Timers stop in the background; that time is not played. */
const MAX_TICK_MS = 1000;
const PUBLISH_INTERVAL_MS = 200;
/** A longer silence, such as the break between two imported tracks, is skipped. */
const MAX_GAP_MS = 5000;
/** The share of the view to the right of the cursor. */
const LOOK_AHEAD_FRACTION = 0.3;
const PRELOAD_PING_COUNT = 64;

export interface PlaybackState {
  isPlaying: boolean;
  speed: PlaybackSpeed;
  /** The ping under the cursor, updated a few times a second; its `t` is the playback time. */
  ping: Ping | null;
  hasFailed: boolean;
}

/** Replays a scan by its timestamps, keeping only the visible pings in memory. */
export class ScanPlayer implements EchogramSource {
  readonly store = createStore<PlaybackState>(() => ({
    isPlaying: false,
    speed: 1,
    ping: null,
    hasFailed: false,
  }));
  readonly pings: PingBlockCache;
  cursorIndex = 0;

  private readonly changes = new Emitter<EchogramChange>();
  readonly onChange = this.changes.subscribe;

  private readonly reads = new SerialQueue();
  private columnCount = 1;
  private timeMs = 0;
  private timer: ReturnType<typeof setInterval> | undefined;
  private lastTickMs = 0;
  private lastPublishMs = 0;
  private isPreloading = false;
  /** The newest seek that has not started; it replaces any earlier one. */
  private pendingSeek: (() => number | Promise<number>) | null = null;
  /** Where a drag has asked the cursor to be, between two pings. */
  private dragIndex: number | null = null;

  constructor(
    private readonly reader: ScanReader,
    options: AnalysisOptions,
  ) {
    this.pings = new PingBlockCache(reader, options);
  }

  get durationMs(): number {
    return this.reader.durationMs;
  }

  get scrollIndex(): number {
    return this.getScrollIndex(this.cursorIndex);
  }

  /** Starts again from the beginning when the cursor is at the end. */
  async play(): Promise<void> {
    if (this.store.getState().isPlaying) {
      return;
    }
    const isAtEnd = this.isAtEnd();
    this.store.setState({isPlaying: true});
    this.lastTickMs = performance.now();
    this.timer = setInterval(() => this.advancePlayback(), TICK_INTERVAL_MS);
    if (isAtEnd) {
      await this.seekToFrame(0);
    }
  }

  pause(): void {
    clearInterval(this.timer);
    this.store.setState({isPlaying: false});
    this.publishPing();
  }

  setSpeed(speed: PlaybackSpeed): void {
    this.store.setState({speed});
  }

  seekToTime(timeMs: number): Promise<void> {
    this.dragIndex = null;
    return this.seek(() => this.reader.findFrameIndex(timeMs));
  }

  skip(durationMs: number): Promise<void> {
    // Set now, so that a second skip adds to one whose pings are still being read.
    const timeMs = clamp(this.timeMs + durationMs, 0, this.durationMs);
    this.timeMs = timeMs;
    this.dragIndex = null;
    // Without this, a silence longer than `durationMs` could not be crossed forwards.
    const minIndex = durationMs > 0 ? this.cursorIndex + 1 : 0;
    return this.seek(async () =>
      Math.max(minIndex, await this.reader.findFrameIndex(timeMs)),
    );
  }

  seekToFrame(index: number): Promise<void> {
    this.dragIndex = null;
    return this.seek(() => index);
  }

  setColumnCount(columnCount: number): void {
    this.columnCount = columnCount;
    this.preload();
  }

  scrollBy(columnCount: number): void {
    this.pause();
    const index = this.clampIndex(
      (this.dragIndex ?? this.cursorIndex) + columnCount,
    );
    this.dragIndex = index;
    this.seek(() => Math.round(index));
  }

  private isAtEnd(): boolean {
    return this.cursorIndex >= this.reader.frameCount - 1;
  }

  private clampIndex(index: number): number {
    return clamp(index, 0, Math.max(0, this.reader.frameCount - 1));
  }

  private getScrollIndex(cursorIndex: number): number {
    const lookAheadCount = Math.round(this.columnCount * LOOK_AHEAD_FRACTION);
    return Math.min(
      Math.max(cursorIndex + 1 + lookAheadCount, this.columnCount),
      this.reader.frameCount,
    );
  }

  private getRequiredRange(cursorIndex: number): [number, number] {
    const scrollIndex = this.getScrollIndex(cursorIndex);
    return [
      scrollIndex - this.columnCount - PRELOAD_PING_COUNT,
      scrollIndex + PRELOAD_PING_COUNT,
    ];
  }

  /** The old picture stays until the pings of the new one are in memory. */
  private seek(findIndex: () => number | Promise<number>): Promise<void> {
    this.pendingSeek = findIndex;
    return this.read(async () => {
      if (this.pendingSeek !== findIndex) {
        return;
      }
      const index = this.clampIndex(await findIndex());
      const range = this.getRequiredRange(index);
      await this.pings.load(...range);
      this.pings.retain(...range);
      if (this.pendingSeek === findIndex) {
        this.pendingSeek = null;
      }
      this.cursorIndex = index;
      this.timeMs = this.pings.get(index)?.t ?? 0;
      this.publishPing();
      this.changes.emit('jump');
    });
  }

  private preload(): void {
    if (this.isPreloading) {
      return;
    }
    this.isPreloading = true;
    this.read(async () => {
      this.isPreloading = false;
      const range = this.getRequiredRange(this.cursorIndex);
      this.pings.retain(...range);
      if (await this.pings.load(...range)) {
        this.changes.emit('advance');
      }
    });
  }

  private read(task: () => Promise<void>): Promise<void> {
    return this.reads.run(task).catch(error => {
      logEvent('Failed to read a scan for playback', error);
      this.pause();
      this.store.setState({hasFailed: true});
    });
  }

  private advancePlayback(): void {
    const nowMs = performance.now();
    const elapsedMs = Math.min(nowMs - this.lastTickMs, MAX_TICK_MS);
    this.lastTickMs = nowMs;
    if (this.pendingSeek) {
      return;
    }
    this.dragIndex = null;
    const previousIndex = this.cursorIndex;
    this.advanceCursor(elapsedMs * this.store.getState().speed);
    if (this.cursorIndex !== previousIndex) {
      this.changes.emit('advance');
      this.preload();
    }
    if (this.isAtEnd()) {
      this.pause();
    } else if (nowMs - this.lastPublishMs >= PUBLISH_INTERVAL_MS) {
      this.publishPing();
    }
  }

  private advanceCursor(elapsedMs: number): void {
    this.timeMs += elapsedMs;
    let current = this.pings.get(this.cursorIndex);
    let next = this.pings.get(this.cursorIndex + 1);
    while (current && next) {
      if (next.t - current.t > MAX_GAP_MS) {
        this.timeMs = Math.max(this.timeMs, next.t);
      }
      if (next.t > this.timeMs) {
        return;
      }
      this.cursorIndex++;
      current = next;
      next = this.pings.get(this.cursorIndex + 1);
    }
    // The next ping is still being read, so the clock waits for it.
    this.timeMs = current?.t ?? 0;
  }

  private publishPing(): void {
    this.lastPublishMs = performance.now();
    this.store.setState({ping: this.pings.get(this.cursorIndex) ?? null});
  }
}
