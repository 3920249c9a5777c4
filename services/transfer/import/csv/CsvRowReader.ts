import Papa from 'papaparse';

import {TransferError} from '../../TransferError';

const MAX_ROW_LENGTH = 16 * 1024;

/** Splits text that arrives in pieces into rows. A quoted cell may span lines. */
export class CsvRowReader {
  private pendingText = '';
  private line = 1;

  constructor(
    private readonly delimiter: string,
    private readonly onRow: (cells: string[], line: number) => void,
  ) {}

  write(text: string): void {
    this.readRows(this.pendingText + text, false);
  }

  end(): void {
    this.readRows(this.pendingText, true);
  }

  private readRows(text: string, isLast: boolean): void {
    // A carriage return at the very end may be half of a CRLF.
    const input = text.replace(/\r\n|\r(?!$)/g, '\n');
    let cursor = 0;
    Papa.parse<string[]>(input, {
      delimiter: this.delimiter,
      newline: '\n',
      step: ({data, errors, meta}) => {
        // The last row may continue in the next piece.
        if (meta.cursor === input.length && !isLast) {
          return;
        }
        if (errors.some(({code}) => code === 'MissingQuotes')) {
          throw new TransferError({reason: 'unclosedQuote', line: this.line});
        }
        this.onRow(data, this.line);
        this.line += countLineBreaks(input, cursor, meta.cursor);
        cursor = meta.cursor;
      },
    });
    this.pendingText = input.slice(cursor);
    if (this.pendingText.length > MAX_ROW_LENGTH) {
      throw new TransferError({reason: 'unclosedQuote', line: this.line});
    }
  }
}

function countLineBreaks(text: string, start: number, end: number): number {
  let count = 0;
  let index = text.indexOf('\n', start);
  while (index >= 0 && index < end) {
    count++;
    index = text.indexOf('\n', index + 1);
  }
  return count;
}
