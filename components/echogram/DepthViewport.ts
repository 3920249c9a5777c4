import {createStore} from 'zustand/vanilla';

import {DEFAULT_RANGE_M, getAutoRangeM} from '../../models/autoRange';
import {
  panWindow,
  zoomWindow,
  type DepthWindow,
} from '../../models/depthWindow';
import {interpolate} from '../../models/math';
import type {Ping} from '../../models/ping';

const EASING_TIME_CONSTANT_MS = 110;
/** The easing ends when both edges are within this share of the span. */
const SETTLED_FRACTION = 0.002;
/** A picture that would have less left hides its buttons. */
const MIN_UNCOVERED_FRACTION = 0.48;

interface DepthViewportState {
  /** What is on the screen now. */
  depthWindow: DepthWindow;
  isAuto: boolean;
}

/** The depths that an echogram shows: fitted to the bottom until the user zooms or pans. */
export class DepthViewport {
  readonly store = createStore<DepthViewportState>(() => ({
    depthWindow: {topM: 0, bottomM: DEFAULT_RANGE_M},
    isAuto: true,
  }));
  private autoRangeM: number | null = null;

  /** `coveredHeight` is what buttons cover of the picture's lower edge, in dp. */
  constructor(private readonly coveredHeight = 0) {}

  zoom(scale: number, focusFraction: number): void {
    this.store.setState(({depthWindow}) => ({
      depthWindow: zoomWindow(depthWindow, scale, focusFraction),
      isAuto: false,
    }));
  }

  pan(heightFraction: number): void {
    this.store.setState(({depthWindow}) => ({
      depthWindow: panWindow(depthWindow, heightFraction),
      isAuto: false,
    }));
  }

  setAuto(isAuto: boolean): void {
    this.store.setState({isAuto});
  }

  /** Eases the automatic range towards the depths of `visiblePings`. Each step updates the store, until it has settled. */
  followBottom(
    visiblePings: readonly Ping[],
    transducerOffsetM: number,
    elapsedMs: number,
    pictureHeight: number,
  ): void {
    const isFirstRange = this.autoRangeM === null;
    this.autoRangeM = getAutoRangeM(
      visiblePings,
      this.autoRangeM,
      transducerOffsetM,
      Math.max(MIN_UNCOVERED_FRACTION, 1 - this.coveredHeight / pictureHeight),
    );
    const bottomM = this.autoRangeM ?? DEFAULT_RANGE_M;
    const {depthWindow, isAuto} = this.store.getState();
    const distanceM = Math.max(
      depthWindow.topM,
      Math.abs(depthWindow.bottomM - bottomM),
    );
    if (!isAuto || distanceM === 0) {
      return;
    }
    const fraction = 1 - Math.exp(-elapsedMs / EASING_TIME_CONSTANT_MS);
    this.store.setState({
      depthWindow:
        isFirstRange || distanceM < bottomM * SETTLED_FRACTION
          ? {topM: 0, bottomM}
          : {
              topM: interpolate(depthWindow.topM, 0, fraction),
              bottomM: interpolate(depthWindow.bottomM, bottomM, fraction),
            },
    });
  }
}
