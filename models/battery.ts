import type {BatteryReading, DeviceInfo} from './device';
import {clamp} from './math';

/** At or below this level the badge turns red and the app warns once. */
const LOW_BATTERY_PCT = 15;

interface VoltageRange {
  minV: number;
  maxV: number;
}

const PACK_12_V: VoltageRange = {minV: 10.5, maxV: 12.6};
const SINGLE_CELL: VoltageRange = {minV: 3.3, maxV: 4.2};

const VOLTAGE_RANGE_BY_MODEL = new Map<string, VoltageRange>([
  ['BB-1', PACK_12_V],
  ['BB-2', PACK_12_V],
  ['BB-2 Lite', PACK_12_V],
  ['WS-1', SINGLE_CELL],
]);

/** Null is an unknown value, never an empty pack. */
export interface BatteryPack {
  voltageV: number | null;
  /** A whole number, so that the limits agree with the figure on screen. */
  percentage: number | null;
}

type BatteryDevice = Pick<DeviceInfo, 'model' | 'batteryLayout'>;

function estimatePercentage(
  model: string,
  voltageV: number | null,
): number | null {
  const range = VOLTAGE_RANGE_BY_MODEL.get(model);
  if (!range || voltageV === null) {
    return null;
  }
  return (100 * (voltageV - range.minV)) / (range.maxV - range.minV);
}

/** One pack, or left then right. The device's own percentage takes precedence over the model table. */
export function getBatteryPacks(
  device: BatteryDevice,
  reading: BatteryReading | null,
): BatteryPack[] {
  const packCount = device.batteryLayout === 'dual' ? 2 : 1;
  return Array.from({length: packCount}, (_, index) => {
    const voltageV = reading?.batteryV[index] ?? null;
    const percentage =
      reading?.batteryPct[index] ?? estimatePercentage(device.model, voltageV);
    return {
      voltageV,
      percentage:
        percentage === null ? null : Math.round(clamp(percentage, 0, 100)),
    };
  });
}

/** The level that battery limits apply to; null when no pack has a known level. */
export function getLowestBatteryPct(
  device: BatteryDevice,
  reading: BatteryReading | null,
): number | null {
  const percentages = getBatteryPacks(device, reading)
    .map(pack => pack.percentage)
    .filter(percentage => percentage !== null);
  return percentages.length > 0 ? Math.min(...percentages) : null;
}

export function isBatteryLow(percentage: number | null): boolean {
  return percentage !== null && percentage <= LOW_BATTERY_PCT;
}
