import type {DepthUnit, DistanceUnit, SpeedUnit, TempUnit} from './settings';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const BYTES_PER_GIGABYTE = 1000 * BYTES_PER_MEGABYTE;
export const FEET_PER_METRE = 3.2808;
export const METRES_PER_MILE = 1609.344;
const METRES_PER_YARD = 0.9144;
const SECONDS_PER_HOUR = 3600;

export function toDepthUnit(metres: number, unit: DepthUnit): number {
  'worklet';
  return unit === 'ft' ? metres * FEET_PER_METRE : metres;
}

export function fromDepthUnit(value: number, unit: DepthUnit): number {
  'worklet';
  return unit === 'ft' ? value / FEET_PER_METRE : value;
}

export function toTempUnit(celsius: number, unit: TempUnit): number {
  return unit === 'F' ? celsius * 1.8 + 32 : celsius;
}

export function fromTempUnit(value: number, unit: TempUnit): number {
  return unit === 'F' ? (value - 32) / 1.8 : value;
}

export function toDistanceUnit(metres: number, unit: DistanceUnit): number {
  return unit === 'yd' ? metres / METRES_PER_YARD : metres;
}

export function fromDistanceUnit(value: number, unit: DistanceUnit): number {
  return unit === 'yd' ? value * METRES_PER_YARD : value;
}

export function toSpeedUnit(metresPerSecond: number, unit: SpeedUnit): number {
  return (
    (metresPerSecond * SECONDS_PER_HOUR) /
    (unit === 'mph' ? METRES_PER_MILE : 1000)
  );
}

/** Parses a typed number with a decimal point or comma; null when `text` is not one. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(normalized)
    ? Number(normalized)
    : null;
}
