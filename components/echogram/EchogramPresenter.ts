import {range} from 'd3-array';

import type {Unsubscribe} from '../../models/emitter';
import {interpolate} from '../../models/math';
import type {Ping} from '../../models/ping';
import type {Lifecycle} from '../../services/core/Lifecycle';
import type {EchogramSource} from '../../services/echogram/EchogramSource';
import type {DepthViewport} from '../../services/echogram/DepthViewport';
import {
  EchogramRenderer,
  type EchogramLayers,
} from './drawing/EchogramRenderer';
import type {EchogramAppearance} from './drawing/scene';
import {MIN_REDRAW_INTERVAL_MS} from './redrawRate';

const FRAME_INTERVAL_MS = 16;
const MAX_PING_INTERVAL_MS = 1500;
const INTERVAL_SMOOTHING = 0.3;
/** The scroll runs this far behind the pings, so that it keeps moving when one is late. */
const SCROLL_DELAY_MS = 120;

export interface EchogramFrame {
  layers: EchogramLayers;
  /** The ping index at the right edge of `layers.scrolling`. */
  scrollIndex: number;
  columnWidth: number;
  /** Time in which to reach `scrollIndex`; 0 jumps, and null leaves the running animation alone. */
  scrollDurationMs: number | null;
}

/** Records new pictures when the source or the viewport changes, at most about 60 times a second, outside React and only in the foreground. */
export class EchogramPresenter {
  private readonly renderer = new EchogramRenderer();
  private readonly subscriptions: Unsubscribe[];
  private appearance: EchogramAppearance | null = null;
  private frameRequest: number | null = null;
  private lastFrameMs = 0;
  private lastDrawMs = -Infinity;
  private hasJumped = true;
  private scrollIndex = 0;
  private lastAdvanceMs = 0;
  private advanceIntervalMs = 0;

  constructor(
    private readonly source: EchogramSource,
    private readonly viewport: DepthViewport,
    private readonly lifecycle: Lifecycle,
    private readonly showFrame: (frame: EchogramFrame) => void,
  ) {
    this.subscriptions = [
      source.onChange(change => {
        this.hasJumped ||= change === 'jump';
        this.requestFrame();
      }),
      viewport.store.subscribe(() => this.requestFrame()),
      lifecycle.store.subscribe(() => {
        this.hasJumped = true;
        this.requestFrame();
      }),
    ];
  }

  setAppearance(appearance: EchogramAppearance): void {
    if (appearance.layout !== this.appearance?.layout) {
      this.hasJumped = true;
      this.source.setColumnCount(appearance.layout.columnCount);
      this.viewport.setUncoveredFraction(appearance.layout.uncoveredFraction);
    }
    this.appearance = appearance;
    this.requestFrame();
  }

  dispose(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    if (this.frameRequest !== null) {
      cancelAnimationFrame(this.frameRequest);
    }
    this.renderer.dispose();
  }

  private requestFrame(): void {
    if (this.frameRequest === null && this.lifecycle.isForeground()) {
      this.lastFrameMs = performance.now();
      this.frameRequest = requestAnimationFrame(() => {
        this.frameRequest = null;
        if (performance.now() - this.lastDrawMs < MIN_REDRAW_INTERVAL_MS) {
          this.requestFrame();
        } else if (this.appearance && this.lifecycle.isForeground()) {
          this.lastDrawMs = performance.now();
          this.drawFrame(this.appearance);
        }
      });
    }
  }

  private drawFrame(appearance: EchogramAppearance): void {
    const {pings, scrollIndex, cursorIndex} = this.source;
    this.viewport.followBottom(
      this.getVisiblePings(appearance.layout.columnCount),
      appearance.transducerOffsetM,
      Math.max(FRAME_INTERVAL_MS, performance.now() - this.lastFrameMs),
    );
    const {depthWindow, mode} = this.viewport.store.getState();
    this.showFrame({
      layers: this.renderer.record({
        ...appearance,
        pings,
        scrollIndex,
        cursorIndex,
        depthWindow,
        isBottomLocked: mode === 'bottomLock',
      }),
      scrollIndex,
      columnWidth: appearance.layout.columnWidth,
      scrollDurationMs: this.updateScroll(scrollIndex),
    });
  }

  private getVisiblePings(columnCount: number): Ping[] {
    const {pings, scrollIndex} = this.source;
    const endIndex = Math.ceil(scrollIndex);
    return range(endIndex - columnCount, endIndex)
      .map(index => pings.get(index))
      .filter(ping => ping !== undefined);
  }

  private updateScroll(scrollIndex: number): number | null {
    const {hasJumped} = this;
    const hasAdvanced = scrollIndex !== this.scrollIndex;
    this.hasJumped = false;
    this.scrollIndex = scrollIndex;
    if (hasJumped) {
      return 0;
    }
    if (!hasAdvanced) {
      return null;
    }
    const nowMs = performance.now();
    if (nowMs - this.lastAdvanceMs <= MAX_PING_INTERVAL_MS) {
      this.advanceIntervalMs = interpolate(
        this.advanceIntervalMs,
        nowMs - this.lastAdvanceMs,
        INTERVAL_SMOOTHING,
      );
    }
    this.lastAdvanceMs = nowMs;
    return this.advanceIntervalMs + SCROLL_DELAY_MS;
  }
}
