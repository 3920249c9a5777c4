import {isEpochTime, parseDateTime} from '../parseTime';
import {parseNumber} from '../parseValues';

const DIGIT_GROUPS_PATTERN = /^\d{1,3}([,.'’\s]\d{3})+([.,]0+)?$/;

/** Milliseconds since 1970, midnight or the start of the log; NaN when `text` is not a time. */
export function parseTimeCell(text: string, isInMilliseconds: boolean): number {
  const trimmed = text.trim();
  let value = parseNumber(trimmed);
  // Milliseconds are whole, so 28.769 is a grouped 28769 and not a fraction.
  if (
    (isInMilliseconds || Number.isNaN(value)) &&
    DIGIT_GROUPS_PATTERN.test(trimmed)
  ) {
    value = Number(trimmed.replace(/[.,]0{1,2}$/, '').replace(/\D/g, ''));
  }
  if (Number.isNaN(value)) {
    return parseDateTime(trimmed);
  }
  return isInMilliseconds || isEpochTime(value) ? value : value * 1000;
}
