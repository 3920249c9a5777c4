import Papa from 'papaparse';

import {TransferError, type ColumnName} from '../../TransferError';
import {isEpochTime} from '../parseTime';
import {findMetresPerUnit, parseNumber} from '../parseValues';
import {normalizeCells, type ColumnLayout, type CsvLayout} from './csvLayout';
import {findMissingColumns, parseHeader} from './parseHeader';
import {parseTimeCell} from './parseTimeCell';

/** The comma comes late because it is also a decimal separator. */
const DELIMITERS = ['\t', ';', '|', ',', ' '];
const MAX_TITLE_LINE_COUNT = 40;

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
    .filter(({text}) => /[a-z\d]/i.test(text))
    .slice(0, MAX_TITLE_LINE_COUNT);
  let missingColumn: ColumnName | null = null;
  let hasNumericRow = false;

  for (const [index, line] of lines.entries()) {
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
          const firstLine = line.number + 1;
          const nextLine = lines.at(index + 1);
          const header = removeCommentMarker(cells, delimiter, nextLine);
          const layout = {...parseHeader(header), delimiter, firstLine};
          return applyUnitsRow(layout, nextLine);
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

function splitLine({text}: Line, delimiter: string): string[] {
  return normalizeCells(
    Papa.parse<string[]>(text, {delimiter}).data[0],
    delimiter,
  );
}

/** In `# lon lat depth` the first cell is no column, unless the rows have a cell for it. */
function removeCommentMarker(
  cells: string[],
  delimiter: string,
  nextLine: Line | undefined,
): string[] {
  const isMarker =
    cells[0] === '#' &&
    nextLine !== undefined &&
    splitLine(nextLine, delimiter).length < cells.length;
  return isMarker ? cells.slice(1) : cells;
}

function isNumber(cell: string): boolean {
  return !Number.isNaN(parseNumber(cell));
}

/** Loggers often put the units in a row of their own under the header. */
function applyUnitsRow(layout: CsvLayout, line: Line | undefined): CsvLayout {
  if (!line || /\d/.test(line.text)) {
    return layout;
  }
  const units = splitLine(line, layout.delimiter).map(cell =>
    cell.toLowerCase().replace(/[^a-z]/g, ''),
  );
  const {depth, temperature = -1, time = -1} = layout.columns;
  return {
    ...layout,
    firstLine: line.number + 1,
    metresPerUnit:
      layout.metresPerUnit ?? findMetresPerUnit(units[depth] ?? ''),
    isFahrenheit: layout.isFahrenheit || units[temperature] === 'f',
    isTimeInMilliseconds: layout.isTimeInMilliseconds || units[time] === 'ms',
  };
}

/** Keeps a title such as "Latitude, longitude, depth" and a header such as "depth (m)" from being split at spaces. */
function isBareWord(cell: string): boolean {
  return /^[^(,;[][^,;]*$/.test(cell);
}

/** Deeper writes latitude, longitude and depth in metres, then time and temperature in either order. */
function matchDeeperRow(cells: string[]): ColumnLayout | null {
  const time = [3, 4].find(index =>
    isEpochTime(parseTimeCell(cells[index] ?? '', false)),
  );
  const hasValidValues =
    cells.slice(0, 3).every(cell => cell.trim() === '' || isNumber(cell)) &&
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
