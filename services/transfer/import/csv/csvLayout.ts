import type {HeaderMatch} from './matchHeader';
import type {TimeFormat} from './parseTimeCell';

export interface Column extends HeaderMatch {
  header: string;
  index: number;
}

/** The column of the rows' times, and that of their dates if they are apart. */
export interface TimeColumns extends TimeFormat {
  index: number;
  dateIndex?: number;
}

export interface ColumnIndexes {
  lat: number;
  lon: number;
  latHemisphere?: number;
  lonHemisphere?: number;
  /** Only a list of spots can lack it. */
  depth?: number;
  temperature?: number;
  /** Set when the rows are spots. */
  name?: number;
  notes?: number;
  /** Only the app's own export has these. */
  hardness?: number;
  scan?: number;
}

/** Where a table's values are and how to read them. */
export interface CsvLayout {
  delimiter: string;
  /** Line of the first data row, counted from 1. */
  firstLine: number;
  /** Values beyond this many cells mean that a row is misaligned. */
  cellCount: number;
  columns: ColumnIndexes;
  time?: TimeColumns;
  /** Null when the header names no depth unit. */
  metresPerUnit: number | null;
  isElevation?: boolean;
  isFahrenheit?: boolean;
  isOwnExport?: boolean;
}

export type ColumnLayout = Omit<CsvLayout, 'delimiter' | 'firstLine'>;

/** Space-separated columns are often aligned with runs of spaces. */
export function normalizeCells(cells: string[], delimiter: string): string[] {
  return delimiter === ' ' ? cells.filter(cell => cell !== '') : cells;
}

export function getCell(cells: string[], index: number | undefined): string {
  return index === undefined ? '' : (cells[index] ?? '');
}
