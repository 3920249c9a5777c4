import {FEET_PER_METRE, parseDecimal} from '../../../models/units';
import {MAX_VALUE_LENGTH} from './limits';

const METRES_PER_MILLIMETRE = 0.001;
const EXPONENT_PATTERN = /^(.+)e([+-]?\d+)$/i;
/** Such as `1,234,567` or `1 234,5`: the groups share a separator, and the decimals have another. */
const GROUPED_PATTERN =
  /^(-?\d{1,3}([,.'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const DEGREES_PATTERN =
  /^([nsew+-]?)\s*([\d.,]+)\s*(?:°\s*(?:([\d.,]+)\s*['′’]?\s*(?:([\d.,]+)\s*(?:["″”]|'')?)?)?)?\s*([nsew]?)$/;

/** Metres per unit, by the lower-case names that files use. */
const DEPTH_UNITS: [RegExp, number][] = [
  [/^(m|met(er|re|ro|ri)[sn]?)$/, 1],
  [/^(ft|feet|foot)$/, 1 / FEET_PER_METRE],
  [/^dm$/, 0.1],
  [/^cm$/, 0.01],
  [/^mm$/, METRES_PER_MILLIMETRE],
  [/^(fm|ftm|fathoms?)$/, 6 / FEET_PER_METRE],
];

export function findMetresPerUnit(unit: string): number | null {
  return DEPTH_UNITS.find(([pattern]) => pattern.test(unit))?.[1] ?? null;
}

export function toCelsius(fahrenheit: number): number {
  return (fahrenheit - 32) / 1.8;
}

/** In lower case with single spaces, and empty when it is too long to be a value, so that no pattern can backtrack far in it. */
export function normalizeValue(text: string): string {
  const trimmed = text.trim();
  return trimmed.length > MAX_VALUE_LENGTH
    ? ''
    : trimmed.replace(/\s{2,}/g, ' ').toLowerCase();
}

/** Accepts a decimal point or comma and an exponent. NaN when `text` is not a number. */
export function parseNumber(text: string): number {
  if (text === '') {
    return NaN;
  }
  // `+` also reads blank and hexadecimal text, but as an integer on which `parseFloat` disagrees.
  let value = +text;
  if (value % 1) {
    return value;
  }
  if (value !== parseFloat(text)) {
    const pointText = text.replace(',', '.');
    value = parseFloat(pointText) === +pointText ? +pointText : NaN;
  }
  if (Number.isFinite(value)) {
    return value;
  }
  // A CSV parser keeps the quotes of a cell that follows a space.
  const unquoted = normalizeValue(text).replace(/^"(.*)"$/, '$1');
  const [, mantissa = unquoted, exponent = '0'] =
    EXPONENT_PATTERN.exec(unquoted) ?? [];
  return Number(`${parseDecimal(mantissa)}e${exponent}`);
}

/**
 * Also accepts thousands separators. `1,234` alone could be either, and is a decimal
 * unless `isWhole` says that the column has no fractions.
 */
export function parseGroupedNumber(text: string, isWhole: boolean): number {
  const value = parseNumber(text);
  const match =
    isWhole || Number.isNaN(value)
      ? GROUPED_PATTERN.exec(normalizeValue(text))
      : null;
  if (!match) {
    return value;
  }
  const [, groups, , decimals = '0'] = match;
  return Number(`${groups.replace(/[^\d-]/g, '')}.${decimals}`);
}

/** Accepts `-4.5`, `4.5° W`, `W 4° 30'` and `4° 30' 0" W`. NaN for anything else. */
export function parseDegrees(text: string): number {
  const decimal = parseNumber(text);
  const match = Number.isNaN(decimal)
    ? DEGREES_PATTERN.exec(normalizeValue(text))
    : null;
  if (!match) {
    return decimal;
  }
  const [, prefix, degrees, minutes = '0', seconds = '0', suffix] = match;
  const magnitude =
    parseNumber(degrees) +
    parseNumber(minutes) / 60 +
    parseNumber(seconds) / 3600;
  return /[sw-]/.test(prefix + suffix) ? -magnitude : magnitude;
}

/** A unit after the number overrides `metresPerUnit`. NaN when `text` is not a depth. */
export function parseDepthM(text: string, metresPerUnit: number): number {
  const value = parseGroupedNumber(
    text,
    metresPerUnit <= METRES_PER_MILLIMETRE,
  );
  if (!Number.isNaN(value)) {
    return value * metresPerUnit;
  }
  const [, number = '', unit = ''] =
    /^([^a-z]+)([a-z]+)$/.exec(normalizeValue(text)) ?? [];
  return parseNumber(number) * (findMetresPerUnit(unit) ?? NaN);
}
