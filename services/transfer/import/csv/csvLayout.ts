export interface ColumnIndexes {
  lat: number;
  lon: number;
  depth: number;
  /** Columns of N or S, and of E or W. */
  latHemisphere?: number;
  lonHemisphere?: number;
  temperature?: number;
  date?: number;
  time?: number;
}

/** Where a table's values are and how to read them. */
export interface CsvLayout {
  delimiter: string;
  /** Line of the first data row, counted from 1. */
  firstLine: number;
  /** Values beyond this many cells mean that a row is misaligned. */
  cellCount: number;
  columns: ColumnIndexes;
  /** Null when the header names no depth unit. */
  metresPerUnit: number | null;
  isFahrenheit: boolean;
  isTimeInMilliseconds: boolean;
}

export type ColumnLayout = Omit<CsvLayout, 'delimiter' | 'firstLine'>;

/** Space-separated columns are often aligned with runs of spaces. */
export function normalizeCells(cells: string[], delimiter: string): string[] {
  return delimiter === ' ' ? cells.filter(cell => cell !== '') : cells;
}
