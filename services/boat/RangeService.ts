import {median} from 'd3-array';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';

import {getLowestBatteryPct} from '../../models/battery';
import {type BoatStatus, isUnderWay} from '../../models/boatStatus';
import {
  ConsumptionMeter,
  type ConsumptionSample,
  consumptionSampleSchema,
} from '../../models/consumptionMeter';
import type {Device} from '../../models/device';
import {MIN_CRUISE_SPEED_MPS} from '../../models/mission';
import {toPosition} from '../../models/position';
import {
  type Consumption,
  estimateConsumption,
  estimateRangeM,
  estimateTripBattery,
  trimSamples,
  type TripBattery,
  type TripLengths,
} from '../../models/range';
import {StoredValue} from '../common/StoredValue';
import type {DeviceServices} from '../connection';
import {getFreshBatteryPct} from '../connection/selectors';
import type {CoreServices} from '../core';
import type {AutopilotService} from './AutopilotService';
import type {DrivingService} from './DrivingService';

/** The cruise speed is the median of a trip's readings, taken each time that it has this many more. */
const SPEED_READING_COUNT = 15;

const historySchema = z.object({
  /** The pack's type and capacity; samples of another pack do not apply. */
  packKey: z.string(),
  samples: z.array(consumptionSampleSchema),
  cruiseSpeedMps: z.number().positive().optional(),
});

type History = z.infer<typeof historySchema>;

interface Measurement {
  deviceId: string;
  packKey: string;
  meter: ConsumptionMeter;
  /** Without the meter's open sample. */
  finalSamples: ConsumptionSample[];
}

interface Dependencies extends CoreServices, DeviceServices {
  autopilot: AutopilotService;
  driving: DrivingService;
}

export interface RangeState {
  /** Of the connected boat; null without enough history, or without a battery level. */
  estimate: {consumption: Consumption; batteryPct: number} | null;
  /** What the connected boat showed on its last trip without a chosen speed; null before the first. */
  cruiseSpeedMps: number | null;
}

export function selectRangeM({estimate}: RangeState): number | null {
  return estimate && estimateRangeM(estimate.consumption, estimate.batteryPct);
}

export function getPackKey({packType, packCapacityMah}: Device): string {
  return [packType, packCapacityMah].join('/');
}

/** Learns each boat's consumption and cruise speed, and estimates how far the connected one can go. */
export class RangeService {
  readonly store = createStore<RangeState>(() => ({
    estimate: null,
    cruiseSpeedMps: null,
  }));

  private readonly storedHistories: StoredValue<Record<string, History>>;
  private histories = new Map<string, History>();
  private measurement: Measurement | null = null;
  private tripSpeedsMps: number[] = [];

  constructor(private readonly dependencies: Dependencies) {
    const {adapters, connections, disposer} = dependencies;
    this.storedHistories = new StoredValue(
      adapters.keyValue,
      'consumption',
      z.record(z.string(), historySchema),
    );
    disposer.add(
      connections.onStatus(({kind, status}) => {
        const {boat} = connections.store.getState();
        if (kind === 'boat' && boat) {
          this.measureConsumption(boat.device, status);
          this.measureSpeed(boat.device, status);
        }
      }),
    );
    disposer.add(connections.store.subscribe(() => this.updateEstimate()));
  }

  get deviceIds(): string[] {
    return [...this.histories.keys()];
  }

  async restore(): Promise<void> {
    const histories = await this.storedHistories.load();
    this.histories = new Map(Object.entries(histories ?? {}));
    this.measurement = null;
    this.updateEstimate();
  }

  remove(deviceId: string): void {
    if (this.measurement?.deviceId === deviceId) {
      this.measurement = null;
    }
    if (this.histories.delete(deviceId)) {
      this.save();
    }
  }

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
    return selectRangeM(this.store.getState());
  }

  private getSamples(device: Device): ConsumptionSample[] {
    const history = this.histories.get(device.id);
    return history?.packKey === getPackKey(device) ? history.samples : [];
  }

  private getMeasurement(device: Device): Measurement {
    const packKey = getPackKey(device);
    if (
      this.measurement?.deviceId !== device.id ||
      this.measurement.packKey !== packKey
    ) {
      this.measurement = {
        deviceId: device.id,
        packKey,
        meter: new ConsumptionMeter(),
        finalSamples: this.getSamples(device),
      };
    }
    return this.measurement;
  }

  private measureSpeed(device: Device, {speedMps}: BoatStatus): void {
    const {phase, mission} = this.dependencies.autopilot.getMissionState();
    if (phase !== 'running' || mission?.speedMps !== undefined) {
      this.tripSpeedsMps = [];
    } else if (speedMps !== null && speedMps >= MIN_CRUISE_SPEED_MPS) {
      this.tripSpeedsMps.push(speedMps);
      if (this.tripSpeedsMps.length % SPEED_READING_COUNT === 0) {
        this.updateHistory(device, {
          cruiseSpeedMps: median(this.tripSpeedsMps),
        });
      }
    }
  }

  private measureConsumption(device: Device, status: BoatStatus): void {
    const position = toPosition(status);
    const batteryPct = getLowestBatteryPct(device, status);
    if (!position || batteryPct === null || status.speedMps === null) {
      return;
    }
    const measurement = this.getMeasurement(device);
    const {meter} = measurement;
    const previousOpenSample = meter.openSample;
    const {phase, progress} = this.dependencies.autopilot.getMissionState();
    const finalSample = meter.add({
      nowMs: performance.now(),
      position,
      speedMps: status.speedMps,
      batteryPct,
      remainingM: phase === 'running' && progress ? progress.remainingM : null,
      isPowered:
        isUnderWay(status) ||
        this.dependencies.driving.store.getState().isDriving,
    });
    if (finalSample) {
      measurement.finalSamples = trimSamples([
        ...measurement.finalSamples,
        finalSample,
      ]);
    }
    // The open sample is stored at once, because the angler may close the app after a trip.
    const {openSample} = meter;
    if (openSample && openSample.endPct !== previousOpenSample?.endPct) {
      const samples = trimSamples([...measurement.finalSamples, openSample]);
      this.updateHistory(device, {samples});
    }
  }

  private updateHistory(device: Device, changes: Partial<History>): void {
    this.histories.set(device.id, {
      ...this.histories.get(device.id),
      packKey: getPackKey(device),
      samples: this.getSamples(device),
      ...changes,
    });
    this.save();
  }

  private updateEstimate(): void {
    const {boat} = this.dependencies.connections.store.getState();
    const batteryPct = getFreshBatteryPct(boat);
    const consumption =
      boat && estimateConsumption(this.getSamples(boat.device));
    const estimate =
      consumption && batteryPct !== null ? {consumption, batteryPct} : null;
    const history = boat && this.histories.get(boat.device.id);
    const state = {estimate, cruiseSpeedMps: history?.cruiseSpeedMps ?? null};
    if (JSON.stringify(state) !== JSON.stringify(this.store.getState())) {
      this.store.setState(state);
    }
  }

  private save(): void {
    const {histories} = this;
    this.storedHistories.save(
      histories.size > 0 ? Object.fromEntries(histories) : null,
    );
  }
}
