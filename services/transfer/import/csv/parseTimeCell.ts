import {DAY_MS, isEpochTime, parseDateTime} from '../parseTime';
import {parseGroupedNumber} from '../parseValues';

/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** A spreadsheet saves a Unix time as 1.71472E+12, which is up to an hour off. */
const ROUNDED_PATTERN = /^\s*\d[.,]\d{0,8}e\+/i;
const UNIX_MS_LENGTH = 13;

export interface TimeFormat {
  /** Of a number that is no Unix time. `clock` is hhmmss, and `day` is a spreadsheet's serial date. */
  unit: 's' | 'ms' | 'day' | 'clock';
  /** The header says that times without a zone are UTC. */
  isUtc: boolean;
}

/**
 * Milliseconds since 1970, midnight or the start of the log; NaN when `text` is not a time.
 * `dateText` is the cell of a separate date column.
 */
export function parseTimeCell(
  text: string,
  {unit, isUtc}: TimeFormat,
  dateText = '',
): number {
  // The usual value, Unix milliseconds, needs none of the checks below.
  const unixMs =
    text.length === UNIX_MS_LENGTH && text[1] !== '.' ? +text : NaN;
  if (isEpochTime(unixMs)) {
    return unixMs;
  }
  if (dateText === '' && text.includes(':')) {
    return parseDateTime(text, isUtc);
  }
  const value = parseGroupedNumber(text, unit === 'ms');
  if (unit === 'clock' || Number.isNaN(value)) {
    const clock = text.trim().replace(/^(\d\d)(\d\d)(\d\d)\b/, '$1:$2:$3');
    return clock ? parseDateTime(`${dateText} ${clock}`.trim(), isUtc) : NaN;
  }
  if (unit === 'day') {
    const dayCount = dateText ? parseGroupedNumber(dateText, false) : 0;
    return convertSerialDate(dayCount + value, isUtc);
  }
  if (text.includes('+') && ROUNDED_PATTERN.test(text) && value > 1e8) {
    return NaN;
  }
  if (unit === 'ms' || isEpochTime(value)) {
    return value;
  }
  // ArduPilot's tools count microseconds.
  return isEpochTime(value / 1000) ? value / 1000 : value * 1000;
}

export function isSerialDate(dayCount: number): boolean {
  return isEpochTime(SERIAL_EPOCH_MS + dayCount * DAY_MS);
}

/** A serial date has no zone, like the written date that a spreadsheet shows for it. */
function convertSerialDate(dayCount: number, isUtc: boolean): number {
  const timeMs = Math.round(dayCount * DAY_MS);
  if (!isSerialDate(dayCount)) {
    return timeMs;
  }
  const text = new Date(SERIAL_EPOCH_MS + timeMs).toISOString();
  return parseDateTime(text.replace('Z', ''), isUtc);
}
