import Papa from 'papaparse';

import {TransferError, type ColumnName} from '../../TransferError';
import {isEpochTime} from '../parseTime';
import {parseGroupedNumber, parseNumber} from '../parseValues';
import {
  getCell,
  normalizeCells,
  type ColumnLayout,
  type CsvLayout,
} from './csvLayout';
import {findMissingColumns, findNameIndex, parseHeader} from './parseHeader';

/** The comma comes late because it is also a decimal separator. */
const DELIMITERS = ['\t', ';', '|', ',', ' '];
const MAX_TITLE_LINE_COUNT = 40;
/** The rows that show what the columns hold. */
const SAMPLE_ROW_COUNT = 40;

interface Line {
  text: string;
  /** Counted from 1. */
  number: number;
}

/** Finds the first header row or Deeper row in the start of a file; throws with the cause when there is none. */
export function detectLayout(head: string): CsvLayout {
  const lines = head
    .split(/\r\n?|\n/)
    .map((text, index) => ({text, number: index + 1}))
    .filter(({text}) => /[a-z\d]/i.test(text));
  let missingColumn: ColumnName | null = null;
  let hasNumericRow = false;
  // It can also be a title block above a table with depths.
  let spotHeader: {index: number; delimiter: string} | null = null;

  for (const [index, line] of lines.slice(0, MAX_TITLE_LINE_COUNT).entries()) {
    const delimiters = DELIMITERS.filter(item => line.text.includes(item));
    for (const delimiter of delimiters) {
      const cells = splitLine(line, delimiter);
      const numberCount = cells.filter(isNumber).length;
      hasNumericRow ||= numberCount >= 3;

      if (numberCount > 0) {
        // After an incomplete header, the rows may only look like Deeper's.
        const deeperLayout = missingColumn ? null : matchDeeperRow(cells);
        if (deeperLayout) {
          return {...deeperLayout, delimiter, firstLine: line.number};
        }
      }
      if (delimiter !== ' ' || cells.every(isBareWord)) {
        const missingColumns = findMissingColumns(cells);
        if (missingColumns.length === 0) {
          return readTableStart(lines.slice(index), delimiter);
        }
        if (missingColumns.length === 1) {
          missingColumn = missingColumns[0];
          if (missingColumn === 'depth' && findNameIndex(cells) >= 0) {
            spotHeader ??= {index, delimiter};
          }
        }
      }
    }
  }

  if (spotHeader) {
    return readTableStart(lines.slice(spotHeader.index), spotHeader.delimiter);
  }
  if (missingColumn) {
    throw new TransferError({reason: 'missingColumn', column: missingColumn});
  }
  throw new TransferError({
    reason: hasNumericRow ? 'missingHeader' : 'unknownFormat',
  });
}

function splitLine({text}: Line, delimiter: string): string[] {
  return normalizeCells(
    Papa.parse<string[]>(text, {delimiter}).data[0],
    delimiter,
  );
}

/** `lines` start with the header. */
function readTableStart(lines: Line[], delimiter: string): CsvLayout {
  const [header, ...rows] = lines
    .slice(0, 1 + SAMPLE_ROW_COUNT)
    .map(line => splitLine(line, delimiter));
  // In `# lon lat depth` the first cell is no column, unless the rows have a cell for it.
  if (header[0] === '#' && rows[0]?.length < header.length) {
    header.shift();
  }
  // Loggers often put the units in a row of their own under the header.
  const hasUnitsRow = rows.length > 0 && isUnitsRow(header, rows[0]);
  const units = hasUnitsRow ? rows.splice(0, 1)[0] : [];
  return {
    ...parseHeader(header, units, rows),
    delimiter,
    firstLine: lines[hasUnitsRow ? 1 : 0].number + 1,
  };
}

/** A row without numbers that has a name is a spot without a position. */
function isUnitsRow(header: string[], cells: string[]): boolean {
  const name = getCell(cells, findNameIndex(header));
  return !/\d/.test(cells.join()) && !/\p{L}/u.test(name);
}

function isNumber(cell: string): boolean {
  return !Number.isNaN(parseNumber(cell));
}

function isUnixTime(cell: string): boolean {
  const value = parseGroupedNumber(cell, true);
  return isEpochTime(value) || isEpochTime(value * 1000);
}

/** Keeps a title such as "Latitude, longitude, depth" and a header such as "depth (m)" from being split at spaces. */
function isBareWord(cell: string): boolean {
  return /^[^(,;[][^,;]*$/.test(cell);
}

/** Deeper writes latitude, longitude and depth in metres, then Unix time and temperature in either order. */
function matchDeeperRow(cells: string[]): ColumnLayout | null {
  const time = [3, 4].find(index => isUnixTime(getCell(cells, index)));
  const hasValidValues =
    cells.slice(0, 3).every(cell => cell.trim() === '' || isNumber(cell)) &&
    cells.slice(5).every(cell => cell.trim() === '');
  if (time === undefined || !hasValidValues) {
    return null;
  }
  return {
    cellCount: 5,
    columns: {lat: 0, lon: 1, depth: 2, temperature: time === 3 ? 4 : 3},
    metresPerUnit: 1,
    time: {index: time, unit: 's', isUtc: true},
  };
}
