import type {BatteryReading, Device, PackType} from './device';
import {clamp} from './math';

/** At or below this level the badge turns red and the app warns once. */
const LOW_BATTERY_PCT = 15;

export const PACK_CAPACITY_RANGE_MAH = {min: 500, max: 200_000};

interface VoltageRange {
  /** 0%. */
  minV: number;
  /** 100%. */
  maxV: number;
}

interface CellVoltages extends VoltageRange {
  nominalV: number;
  /** Under load, the voltage at which the boat must return by itself. */
  failsafeV: number;
  /** Of a deeply discharged cell. */
  lowestV: number;
  /** Of a cell straight from the charger, with the error of an uncalibrated sensor. */
  highestV: number;
}

type Chemistry = 'leadAcid' | 'lithium' | 'lifepo';

const CELL_VOLTAGES: Record<Chemistry, CellVoltages> = {
  leadAcid: {
    lowestV: 1.6,
    failsafeV: 1.8,
    minV: 1.75,
    nominalV: 2,
    maxV: 2.1,
    highestV: 2.3,
  },
  lithium: {
    lowestV: 3,
    failsafeV: 3.4,
    minV: 3.3,
    nominalV: 3.7,
    maxV: 4.2,
    highestV: 4.4,
  },
  // The discharge curve is flat, so a line down to the cut-off voltage would show an almost empty pack as half full.
  lifepo: {
    lowestV: 2.5,
    failsafeV: 3.05,
    minV: 3.175,
    nominalV: 3.2,
    maxV: 3.35,
    highestV: 3.7,
  },
};

interface PackLayout {
  chemistry: Chemistry;
  cellCount: number;
}

export const PACK_LAYOUTS: Record<PackType, PackLayout> = {
  leadAcid6V: {chemistry: 'leadAcid', cellCount: 3},
  leadAcid12V: {chemistry: 'leadAcid', cellCount: 6},
  lithium2S: {chemistry: 'lithium', cellCount: 2},
  lithium3S: {chemistry: 'lithium', cellCount: 3},
  lithium4S: {chemistry: 'lithium', cellCount: 4},
  lithium5S: {chemistry: 'lithium', cellCount: 5},
  lithium6S: {chemistry: 'lithium', cellCount: 6},
  lifepo2S: {chemistry: 'lifepo', cellCount: 2},
  lifepo4S: {chemistry: 'lifepo', cellCount: 4},
};

const PACK_12_V: VoltageRange = {minV: 10.5, maxV: 12.6};

const VOLTAGE_RANGE_BY_MODEL = new Map<string, VoltageRange>([
  ['BB-1', PACK_12_V],
  ['BB-2', PACK_12_V],
  ['BB-2 Lite', PACK_12_V],
  ['WS-1', CELL_VOLTAGES.lithium],
]);

/** Null is an unknown value, never an empty pack. */
export interface BatteryPack {
  voltageV: number | null;
  /** A whole number, so that the limits agree with the value on screen. */
  percentage: number | null;
}

export type BatteryDevice = Pick<
  Device,
  'model' | 'batteryLayout' | 'packType'
>;

export function getPackVoltageV(
  packType: PackType,
  name: keyof CellVoltages,
): number {
  const {chemistry, cellCount} = PACK_LAYOUTS[packType];
  return cellCount * CELL_VOLTAGES[chemistry][name];
}

/** The threshold of the boat's own battery failsafe. It is below the level that a mission needs. */
export function getLowVoltageV(packType: PackType): number {
  return getPackVoltageV(packType, 'failsafeV');
}

export function getVoltagesV(reading: BatteryReading | null): number[] {
  return reading?.batteryV.filter(voltageV => voltageV !== null) ?? [];
}

function isAbovePackType(
  packType: PackType,
  reading: BatteryReading | null,
): boolean {
  return (
    Math.max(...getVoltagesV(reading)) > getPackVoltageV(packType, 'highestV')
  );
}

/** Whether a pack of `packType` can have the highest voltage of `reading`; true without a voltage. */
export function isPackTypePlausible(
  packType: PackType,
  reading: BatteryReading | null,
): boolean {
  const voltagesV = getVoltagesV(reading);
  return (
    voltagesV.length === 0 ||
    (Math.max(...voltagesV) >= getPackVoltageV(packType, 'lowestV') &&
      !isAbovePackType(packType, reading))
  );
}

/** A voltage above the pack type's would read as 100% whatever the charge, so it has no range. One below reads as 0%. */
function getVoltageRange(
  {model, packType}: BatteryDevice,
  reading: BatteryReading | null,
): VoltageRange | undefined {
  if (!packType) {
    return VOLTAGE_RANGE_BY_MODEL.get(model);
  }
  return isAbovePackType(packType, reading)
    ? undefined
    : {
        minV: getPackVoltageV(packType, 'minV'),
        maxV: getPackVoltageV(packType, 'maxV'),
      };
}

function estimatePercentage(
  range: VoltageRange | undefined,
  voltageV: number | null,
): number | null {
  if (!range || voltageV === null) {
    return null;
  }
  return (100 * (voltageV - range.minV)) / (range.maxV - range.minV);
}

/** One pack, or left then right. The device's own percentage takes precedence over an estimate. */
export function getBatteryPacks(
  device: BatteryDevice,
  reading: BatteryReading | null,
): BatteryPack[] {
  const packCount = device.batteryLayout === 'dual' ? 2 : 1;
  const range = getVoltageRange(device, reading);
  return Array.from({length: packCount}, (_, index) => {
    const voltageV = reading?.batteryV[index] ?? null;
    const percentage =
      reading?.batteryPct[index] ?? estimatePercentage(range, voltageV);
    return {
      voltageV,
      percentage:
        percentage === null ? null : Math.round(clamp(percentage, 0, 100)),
    };
  });
}

/** Whether a pack's level depends on `packType`: it has a voltage alone, and the model is not in the table. */
export function usesPackType(
  device: BatteryDevice,
  reading: BatteryReading | null,
): boolean {
  return getBatteryPacks({...device, packType: undefined}, reading).some(
    pack => pack.voltageV !== null && pack.percentage === null,
  );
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
