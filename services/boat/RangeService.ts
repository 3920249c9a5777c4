import {createStore} from 'zustand/vanilla';

import {
  type Consumption,
  estimateRangeM,
  estimateTripBattery,
  type TripBattery,
  type TripLengths,
} from '../../models/range';
import type {DeviceServices} from '../connection';

export interface RangeState {
  /** Of the connected boat; null without enough history, or without a battery level. */
  estimate: {consumption: Consumption; batteryPct: number} | null;
}

/** Estimates how far the connected boat can go. */
export class RangeService {
  readonly store = createStore<RangeState>(() => ({estimate: null}));

  constructor(private readonly dependencies: DeviceServices) {}

  /** Null without an estimate, which refuses no trip. */
  estimateTrip(lengths: TripLengths): TripBattery | null {
    const {estimate} = this.store.getState();
    return (
      estimate &&
      estimateTripBattery(estimate.consumption, estimate.batteryPct, lengths)
    );
  }

  /** How far the boat can still go; null without an estimate. */
  getRangeM(): number | null {
    const {estimate} = this.store.getState();
    return (
      estimate && estimateRangeM(estimate.consumption, estimate.batteryPct)
    );
  }
}
