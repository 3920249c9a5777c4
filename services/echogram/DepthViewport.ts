import {max} from 'd3-array';
import {createStore} from 'zustand/vanilla';

import {DEFAULT_RANGE_M, getAutoRangeM} from '../../models/autoRange';
import {
  panWindow,
  zoomWindow,
  type DepthWindow,
} from '../../models/depthWindow';
import {clamp, interpolate} from '../../models/math';
import type {Ping} from '../../models/ping';

const EASING_TIME_CONSTANT_MS = 110;
/** The easing ends when both edges are within this share of the span. */
const SETTLED_FRACTION = 0.002;
/** A picture that would have less left hides its buttons. */
const MIN_UNCOVERED_FRACTION = 0.48;
/** The height of water above a locked bottom. */
const LOCK_HEIGHT_M = {initial: 3, min: 0.75, max: 12};
/** Where a locked bottom lies in the uncovered part of the picture. */
const LOCK_POSITION_FRACTION = 0.88;
/** Room between the bottom and the buttons in a manual range. */
const MANUAL_CLEARANCE_FACTOR = 1.06;

type RangeMode = 'auto' | 'manual' | 'bottomLock';

interface DepthViewportState {
  /** What is on the screen now. In bottom lock, it is measured from each ping's bottom instead of the surface. */
  depthWindow: DepthWindow;
  mode: RangeMode;
}

/** The depths that an echogram shows: fitted to the bottom until the user zooms, pans or locks the bottom. */
export class DepthViewport {
  readonly store = createStore<DepthViewportState>(() => ({
    depthWindow: {topM: 0, bottomM: DEFAULT_RANGE_M},
    mode: 'auto',
  }));
  private autoRangeM: number | null = null;
  /** The user's range, which `depthWindow` extends while the bottom would lie under the buttons. */
  private manualWindow = this.store.getState().depthWindow;
  private uncoveredFraction = 1;

  zoom(scale: number, focusFraction: number): void {
    const {depthWindow, mode} = this.store.getState();
    if (mode === 'bottomLock') {
      this.lockBottom(-depthWindow.topM / scale);
    } else {
      this.changeManualWindow(window =>
        zoomWindow(window, scale, focusFraction),
      );
    }
  }

  pan(heightFraction: number): void {
    if (this.store.getState().mode !== 'bottomLock') {
      this.changeManualWindow(window => panWindow(window, heightFraction));
    }
  }

  setMode(mode: RangeMode): void {
    if (mode === 'bottomLock') {
      this.lockBottom(LOCK_HEIGHT_M.initial);
    } else if (this.store.getState().mode === 'bottomLock') {
      const bottomM = this.autoRangeM ?? DEFAULT_RANGE_M;
      this.store.setState({depthWindow: {topM: 0, bottomM}, mode});
    } else {
      this.store.setState({mode});
    }
    this.manualWindow = this.store.getState().depthWindow;
  }

  reset(): void {
    this.autoRangeM = null;
    this.store.setState(this.store.getInitialState());
  }

  /** `fraction` is the share of the picture's height above the buttons along its lower edge. */
  setUncoveredFraction(fraction: number): void {
    this.uncoveredFraction = Math.max(MIN_UNCOVERED_FRACTION, fraction);
    const {depthWindow, mode} = this.store.getState();
    if (mode === 'bottomLock') {
      this.lockBottom(-depthWindow.topM);
    }
  }

  /** Eases the range towards the depths of `visiblePings`. Each step updates the store, until it has settled. */
  followBottom(
    visiblePings: readonly Ping[],
    transducerOffsetM: number,
    elapsedMs: number,
  ): void {
    const isFirstRange = this.autoRangeM === null;
    this.autoRangeM = getAutoRangeM(
      visiblePings,
      this.autoRangeM,
      transducerOffsetM,
      this.uncoveredFraction,
    );
    const {depthWindow, mode} = this.store.getState();
    if (mode === 'bottomLock') {
      return;
    }
    const target =
      mode === 'auto'
        ? {topM: 0, bottomM: this.autoRangeM ?? DEFAULT_RANGE_M}
        : this.extendManualWindow(visiblePings, transducerOffsetM);
    const distanceM = Math.max(
      Math.abs(depthWindow.topM - target.topM),
      Math.abs(depthWindow.bottomM - target.bottomM),
    );
    if (distanceM === 0) {
      return;
    }
    const fraction = 1 - Math.exp(-elapsedMs / EASING_TIME_CONSTANT_MS);
    const isSettled =
      distanceM < (target.bottomM - target.topM) * SETTLED_FRACTION;
    this.store.setState({
      depthWindow:
        isFirstRange || isSettled
          ? target
          : {
              topM: interpolate(depthWindow.topM, target.topM, fraction),
              bottomM: interpolate(
                depthWindow.bottomM,
                target.bottomM,
                fraction,
              ),
            },
    });
  }

  /** Changes the shown window too, so that it follows a gesture without easing. */
  private changeManualWindow(
    change: (window: DepthWindow) => DepthWindow,
  ): void {
    const {depthWindow, mode} = this.store.getState();
    this.manualWindow = change(
      mode === 'manual' ? this.manualWindow : depthWindow,
    );
    this.store.setState({depthWindow: change(depthWindow), mode: 'manual'});
  }

  /** `manualWindow`, made deep enough that each bottom within it lies above the buttons. */
  private extendManualWindow(
    visiblePings: readonly Ping[],
    transducerOffsetM: number,
  ): DepthWindow {
    const {topM, bottomM} = this.manualWindow;
    const deepestM = max(visiblePings, ({depthM}) =>
      depthM !== null && depthM + transducerOffsetM <= bottomM
        ? depthM + transducerOffsetM
        : undefined,
    );
    const uncoveredSpanM = Math.min(
      bottomM - topM,
      ((deepestM ?? topM) - topM) * MANUAL_CLEARANCE_FACTOR,
    );
    const extendedBottomM = topM + uncoveredSpanM / this.uncoveredFraction;
    return {topM, bottomM: Math.max(bottomM, extendedBottomM)};
  }

  private lockBottom(requestedHeightM: number): void {
    const heightM = clamp(
      requestedHeightM,
      LOCK_HEIGHT_M.min,
      LOCK_HEIGHT_M.max,
    );
    const spanM = heightM / (LOCK_POSITION_FRACTION * this.uncoveredFraction);
    this.store.setState({
      depthWindow: {topM: -heightM, bottomM: spanM - heightM},
      mode: 'bottomLock',
    });
  }
}
