import type {CatchRecord} from './catchRecord';
import {toValidReading} from './readingLimits';
import type {Settings} from './settings';
import {MAX_NAME_LENGTH, MAX_NOTES_LENGTH} from './spot';
import {
  fromDepthUnit,
  fromTempUnit,
  parseDecimal,
  toDepthUnit,
  toTempUnit,
} from './units';
import {OUNCES_PER_POUND, toKilograms, toPoundsAndOunces} from './weight';

/** Above the largest sturgeon on rod and line, and below most weights that are typed in grams. */
export const MAX_WEIGHT_KG = 500;
const MIN_YEAR = 1900;

type Units = Pick<Settings, 'depthUnit' | 'tempUnit' | 'weightUnit'>;

/** The typed text of a catch's fields. */
export interface CatchForm {
  species: string;
  /** `whole` is in kilograms or pounds. */
  weight: {whole: string; ounces: string};
  bait: string;
  time: Record<'year' | 'month' | 'day' | 'hour' | 'minute', string>;
  depth: string;
  waterTemp: string;
  notes: string;
}

export type CatchFormError = keyof CatchForm | 'ounces' | 'date' | 'futureTime';

export function toCatchForm(
  record: CatchRecord,
  units: Units,
  formatNumber: (value: number, fractionDigits: number) => string,
): CatchForm {
  const {species, bait, notes, weightKg, depthM, waterTempC} = record;
  const date = new Date(record.caughtAt);
  const {pounds, ounces} = toPoundsAndOunces(weightKg ?? 0);
  const weight =
    units.weightUnit === 'kg'
      ? {whole: formatNumber(weightKg ?? 0, 2), ounces: ''}
      : {whole: String(pounds), ounces: String(ounces)};
  return {
    species,
    bait,
    notes,
    weight: weightKg === null ? {whole: '', ounces: ''} : weight,
    time: {
      year: String(date.getFullYear()),
      month: String(date.getMonth() + 1),
      day: String(date.getDate()),
      hour: String(date.getHours()),
      minute: String(date.getMinutes()).padStart(2, '0'),
    },
    depth:
      depthM === null
        ? ''
        : formatNumber(toDepthUnit(depthM, units.depthUnit), 1),
    waterTemp:
      waterTempC === null
        ? ''
        : formatNumber(toTempUnit(waterTempC, units.tempUnit), 1),
  };
}

/** `edits` holds only the fields that were typed in, so the others keep their unrounded values. */
export function applyCatchEdits(
  record: CatchRecord,
  edits: Partial<CatchForm>,
  units: Units,
  nowMs: number,
): {record: CatchRecord; errors: CatchFormError[]} {
  const errors: CatchFormError[] = [];
  const addErrorUnless = (isValid: boolean, error: CatchFormError): void => {
    if (!isValid) {
      errors.push(error);
    }
  };
  const edited = {
    ...record,
    species: (edits.species ?? record.species).trim(),
    bait: (edits.bait ?? record.bait).trim(),
    notes: edits.notes ?? record.notes,
  };
  addErrorUnless(edited.species.length <= MAX_NAME_LENGTH, 'species');
  addErrorUnless(edited.bait.length <= MAX_NAME_LENGTH, 'bait');
  addErrorUnless(edited.notes.length <= MAX_NOTES_LENGTH, 'notes');

  if (edits.weight) {
    const whole = parseOptional(edits.weight.whole);
    const ounces = parseOptional(edits.weight.ounces);
    const weightKg =
      units.weightUnit === 'kg' || (whole ?? ounces) === null
        ? whole
        : toKilograms(whole ?? 0, ounces || 0);
    addErrorUnless(
      weightKg === null || (weightKg > 0 && weightKg <= MAX_WEIGHT_KG),
      'weight',
    );
    addErrorUnless(
      ounces === null || (ounces >= 0 && ounces < OUNCES_PER_POUND),
      'ounces',
    );
    edited.weightKg = weightKg;
  }
  if (edits.depth !== undefined) {
    const depth = parseOptional(edits.depth);
    edited.depthM = toValidReading(
      'depthM',
      fromDepthUnit(depth ?? NaN, units.depthUnit),
    );
    addErrorUnless(depth === null || edited.depthM !== null, 'depth');
  }
  if (edits.waterTemp !== undefined) {
    const temperature = parseOptional(edits.waterTemp);
    edited.waterTempC = toValidReading(
      'tempC',
      fromTempUnit(temperature ?? NaN, units.tempUnit),
    );
    addErrorUnless(
      temperature === null || edited.waterTempC !== null,
      'waterTemp',
    );
  }
  if (edits.time) {
    const time = parseTime(edits.time);
    if (typeof time === 'string') {
      errors.push(time);
    } else {
      addErrorUnless(time.getTime() <= nowMs, 'futureTime');
      Object.assign(edited, moveCatchTime(record, time));
    }
  }
  return {record: edited, errors};
}

/** Null for an empty field, and NaN for text that is no number. */
function parseOptional(text: string): number | null {
  return text.trim() === '' ? null : (parseDecimal(text) ?? NaN);
}

function parseTime(fields: CatchForm['time']): Date | 'date' | 'time' {
  const [year, month, day, hour, minute] = [
    fields.year,
    fields.month,
    fields.day,
    fields.hour,
    fields.minute,
  ].map(text => (/^\d{1,4}$/.test(text.trim()) ? Number(text) : NaN));
  // `Date` carries a day that the month lacks into the next month.
  const date = new Date(year, month - 1, day);
  if (
    year < MIN_YEAR ||
    date.getMonth() !== month - 1 ||
    date.getDate() !== day
  ) {
    return 'date';
  }
  return hour < 24 && minute < 60
    ? new Date(year, month - 1, day, hour, minute)
    : 'time';
}

/** The time of baiting stays, so the bait's duration changes with the catch's time. */
function moveCatchTime(
  {caughtAt, baitDurationS}: CatchRecord,
  time: Date,
): Pick<CatchRecord, 'caughtAt' | 'baitDurationS'> {
  const shiftS = Math.round((time.getTime() - Date.parse(caughtAt)) / 1000);
  return {
    caughtAt: time.toISOString(),
    baitDurationS:
      baitDurationS === null || baitDurationS + shiftS < 0
        ? null
        : baitDurationS + shiftS,
  };
}
