import {isEpochTime, parseDateTime} from '../parseTime';
import {parseGroupedNumber} from '../parseValues';

/** Milliseconds since 1970, midnight or the start of the log; NaN when `text` is not a time. */
export function parseTimeCell(text: string, isInMilliseconds: boolean): number {
  const value = parseGroupedNumber(text, isInMilliseconds);
  if (Number.isNaN(value)) {
    return parseDateTime(text);
  }
  return isInMilliseconds || isEpochTime(value) ? value : value * 1000;
}
