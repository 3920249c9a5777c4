import {greatest, max} from 'd3-array';

import {isEpochTime} from '../parseTime';
import {parseGroupedNumber} from '../parseValues';
import {getCell, type Column, type TimeColumns} from './csvLayout';
import {isSerialDate, parseTimeCell, type TimeFormat} from './parseTimeCell';

/** No sounder pings 100 times a second, so numbers that are closer together count days. */
const MIN_STEP_S = 0.01;
/** Of time columns, and of date columns: each pair is tried on every row. */
const MAX_CANDIDATE_COUNT = 4;
const COMPACT_CLOCK_PATTERN = /^([01]\d|2[0-3])[0-5]\d[0-5]\d([.,]\d+)?$/;
const ZONE_PATTERN = /(z|utc|gmt|[+-]\d\d(:?\d\d)?)$/i;

/** What a column says about the instant of a row, from least to most. */
const CERTAINTY = {none: 0, date: 1, elapsed: 2, localTime: 3, instant: 4};

/** The least ambiguous source of the times of `rows`; undefined when the table has none. */
export function selectTimeColumns(
  columns: Column[],
  rows: string[][],
): TimeColumns | undefined {
  const dates = columns
    .filter(({role}) => role === 'date')
    .slice(0, MAX_CANDIDATE_COUNT);
  const times = columns
    .filter(({role}) => role === 'time')
    .slice(0, MAX_CANDIDATE_COUNT);
  const candidates = [...times, ...dates].flatMap(column => {
    const {index, isUtc} = column;
    const single = {index, isUtc, unit: detectUnit(column, rows)};
    const dated = dates
      .filter(date => date !== column)
      .sort((a, b) => Number(b.isUtc === isUtc) - Number(a.isUtc === isUtc))
      .map(date => ({
        ...single,
        dateIndex: date.index,
        isUtc: isUtc || date.isUtc,
      }));
    return [single, ...dated];
  });
  return (
    greatest(candidates, candidate =>
      max(rows, cells => getCertainty(candidate, cells)),
    ) ?? candidates.at(0)
  );
}

export function readTimeMs(time: TimeColumns, cells: string[]): number {
  return parseTimeCell(
    cells[time.index] ?? '',
    time,
    getCell(cells, time.dateIndex),
  );
}

function detectUnit(column: Column, rows: string[][]): TimeFormat['unit'] {
  const texts = rows
    .map(cells => getCell(cells, column.index).trim())
    .filter(text => /^\d/.test(text));
  if (column.unit !== '' || texts.length === 0) {
    return column.unit.startsWith('m') ? 'ms' : 's';
  }
  if (texts.every(text => COMPACT_CLOCK_PATTERN.test(text))) {
    return 'clock';
  }
  const values = texts.map(text => parseGroupedNumber(text, false));
  const meanStep = (Math.max(...values) - Math.min(...values)) / values.length;
  const hasFractions = !values.every(Number.isInteger);
  const isDayCount =
    column.role === 'date'
      ? values.every(isSerialDate)
      : hasFractions &&
        meanStep < MIN_STEP_S &&
        values.every(value => value < 1 || isSerialDate(value));
  return isDayCount ? 'day' : 's';
}

function getCertainty(time: TimeColumns, cells: string[]): number {
  const timeMs = readTimeMs(time, cells);
  if (!isEpochTime(timeMs)) {
    return Number.isNaN(timeMs) ? CERTAINTY.none : CERTAINTY.elapsed;
  }
  const text = getCell(cells, time.index).trim();
  const value = parseGroupedNumber(text, false);
  const isWritten = Number.isNaN(value);
  if (
    isWritten
      ? !text.includes(':')
      : time.unit === 'day' && Number.isInteger(value)
  ) {
    return CERTAINTY.date;
  }
  const hasZone = isWritten
    ? ZONE_PATTERN.test(text)
    : time.unit === 's' || time.unit === 'ms';
  return hasZone || time.isUtc ? CERTAINTY.instant : CERTAINTY.localTime;
}
