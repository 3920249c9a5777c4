import type {DepthUnit, TempUnit} from './settings';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const FEET_PER_METRE = 3.2808;
const FEET_PER_WRAP = 12;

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

/** Anglers measure a cast in wraps of line around two sticks. */
export function toWraps(metres: number): number {
  return (metres * FEET_PER_METRE) / FEET_PER_WRAP;
}

/** Parses a typed number with a decimal point or comma; null when `text` is not one. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalized)
    ? Number(normalized)
    : null;
}
