import {normalizeValue} from './parseValues';

export const DAY_MS = 86_400_000;
const MIN_EPOCH_MS = Date.UTC(1980, 0);
const MAX_EPOCH_MS = Date.UTC(2200, 0);
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);

const ISO_UTC_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?Z$/;
const CLOCK_PATTERN =
  /(\d\d?):(\d\d?)(?::(\d\d?(?:[.,]\d+)?))?\s*([ap]m)?\s*(z|utc|gmt|[+-]\d\d(?::?\d\d)?)?$/;

type CalendarDate = [year: number, month: number, day: number];

/** True for milliseconds since 1970, as opposed to since midnight or since the start of a log. */
export function isEpochTime(timeMs: number): boolean {
  return timeMs >= MIN_EPOCH_MS && timeMs < MAX_EPOCH_MS;
}

export function toIsoDate(timeMs: number): string | null {
  return isEpochTime(timeMs) ? new Date(timeMs).toISOString() : null;
}

/**
 * Parses a written date and time to epoch milliseconds; a time without a zone is local unless `isUtc`.
 * When the date is missing or ambiguous (01/02/2024), the result counts from midnight instead.
 * NaN when `text` holds neither.
 */
export function parseDateTime(text: string, isUtc = false): number {
  if (ISO_UTC_PATTERN.test(text)) {
    return Date.parse(text);
  }
  const normalized = normalizeValue(text);
  const clock = CLOCK_PATTERN.exec(normalized);
  const date = toValidDate(parseDate(normalized.slice(0, clock?.index)));
  if (!clock) {
    return date ? new Date(date[0], date[1] - 1, date[2]).getTime() : NaN;
  }

  const [
    ,
    hourText,
    minuteText,
    secondText = '0',
    period,
    zone = isUtc ? 'z' : '',
  ] = clock;
  const hour = period
    ? (Number(hourText) % 12) + (period === 'pm' ? 12 : 0)
    : Number(hourText);
  const minute = Number(minuteText);
  const secondMs = Math.round(Number(secondText.replace(',', '.')) * 1000);
  if (!date) {
    return (hour * 60 + minute) * 60_000 + secondMs;
  }
  const [year, month, day] = date;
  const minuteStartMs = zone
    ? Date.UTC(year, month - 1, day, hour, minute - parseZoneMinutes(zone))
    : new Date(year, month - 1, day, hour, minute).getTime();
  return minuteStartMs + secondMs;
}

function parseZoneMinutes(zone: string): number {
  const [, sign, hours = '0', minutes = '0'] =
    /([+-])(\d\d):?(\d\d)?/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function parseDate(text: string): CalendarDate | null {
  const numbers = (
    text.replace(/^(\d{4})(\d\d)(\d\d)(?!\d)/, '$1-$2-$3').match(/\d+/g) ?? []
  ).map(Number);
  const namedMonth = /[a-z]{3}/.test(text)
    ? MONTH_NAMES.findIndex(name => text.includes(name)) + 1
    : 0;
  if (namedMonth > 0 && numbers.length === 2) {
    const [first, second] = numbers;
    return first > 31
      ? [first, namedMonth, second]
      : [expandYear(second), namedMonth, first];
  }
  if (numbers.length !== 3) {
    return null;
  }
  const [first, second, third] = numbers;
  if (first > 31) {
    return [first, second, third];
  }
  if (second > 12) {
    return [expandYear(third), first, second];
  }
  const isDayFirst = first > 12 || first === second || text.includes('.');
  return isDayFirst ? [expandYear(third), second, first] : null;
}

/** `Date` would turn a placeholder such as 00.00.00 into a day of another month. */
function toValidDate(date: CalendarDate | null): CalendarDate | null {
  const [, month = 0, day = 0] = date ?? [];
  return month >= 1 && month <= 12 && day >= 1 && day <= 31 ? date : null;
}

function expandYear(year: number): number {
  return year < 100 ? 2000 + year : year;
}
