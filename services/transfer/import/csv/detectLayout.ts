import Papa from 'papaparse';

import {TransferError, type ColumnName} from '../../TransferError';
import {isEpochTime} from '../parseTime';
import {parseNumber} from '../parseValues';
import {normalizeCells, type ColumnLayout, type CsvLayout} from './csvLayout';
import {findMissingColumns, parseHeader} from './parseHeader';
import {parseTimeCell} from './parseTimeCell';

/** The comma comes late because it is also a decimal separator. */
const DELIMITERS = ['\t', ';', '|', ',', ' '];
const MAX_TITLE_LINE_COUNT = 40;

/** Finds the first header row or Deeper row in the start of a file; throws with the cause when there is none. */
export function detectLayout(head: string): CsvLayout {
  const lines = head
    .split(/\r\n?|\n/)
    .map((text, index) => ({text, line: index + 1}))
    .filter(({text}) => /[\p{L}\d]/u.test(text))
    .slice(0, MAX_TITLE_LINE_COUNT);
  let missingColumn: ColumnName | null = null;
  let hasNumericRow = false;

  for (const {text, line} of lines) {
    for (const delimiter of DELIMITERS.filter(item => text.includes(item))) {
      const cells = normalizeCells(
        Papa.parse<string[]>(text, {delimiter}).data[0],
        delimiter,
      );
      const numberCount = cells.filter(
        cell => !Number.isNaN(parseNumber(cell)),
      ).length;
      hasNumericRow ||= numberCount >= 3;

      if (numberCount > 0) {
        // After an incomplete header, the rows may only look like Deeper's.
        const deeperLayout = missingColumn ? null : matchDeeperRow(cells);
        if (deeperLayout) {
          return {...deeperLayout, delimiter, firstLine: line};
        }
      } else if (delimiter !== ' ' || cells.every(isBareWord)) {
        const missingColumns = findMissingColumns(cells);
        if (missingColumns.length === 0) {
          return {...parseHeader(cells), delimiter, firstLine: line + 1};
        }
        if (missingColumns.length === 1) {
          missingColumn = missingColumns[0];
        }
      }
    }
  }

  if (missingColumn) {
    throw new TransferError({reason: 'missingColumn', column: missingColumn});
  }
  throw new TransferError({
    reason: hasNumericRow ? 'missingHeader' : 'unknownFormat',
  });
}

/** Keeps a title such as "Latitude, longitude and depth" from passing as a space-separated header. */
function isBareWord(cell: string): boolean {
  return /^[^(,;[][^,;]*$/.test(cell);
}

/** Deeper writes latitude, longitude and depth in metres, then time and temperature in either order. */
function matchDeeperRow(cells: string[]): ColumnLayout | null {
  const time = [3, 4].find(index =>
    isEpochTime(parseTimeCell(cells[index] ?? '', false)),
  );
  const hasValidValues =
    cells
      .slice(0, 3)
      .every(cell => cell.trim() === '' || !Number.isNaN(parseNumber(cell))) &&
    cells.slice(5).every(cell => cell.trim() === '');
  if (time === undefined || !hasValidValues) {
    return null;
  }
  return {
    cellCount: 5,
    columns: {lat: 0, lon: 1, depth: 2, time, temperature: time === 3 ? 4 : 3},
    metresPerUnit: 1,
    isFahrenheit: false,
    isTimeInMilliseconds: false,
  };
}
