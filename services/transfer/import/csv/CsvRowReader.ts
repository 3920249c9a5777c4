import Papa from 'papaparse';

import {TransferError} from '../../TransferError';

const MAX_ROW_LENGTH = 16 * 1024;

/** Splits text that arrives in chunks into rows. A quoted cell may span lines. */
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
    const end = isLast ? input.length : input.lastIndexOf('\n') + 1;
    let cursor = 0;
    while (cursor < end) {
      const {length, errorCode} = this.readValidRows(input.slice(cursor, end));
      cursor += length;
      if (errorCode !== 'InvalidQuotes') {
        break;
      }
      // Read as an opening quote, the one in `"big" fish` would swallow the rows up to the next quote.
      const [lineText] = input.slice(cursor, end).split('\n', 1);
      this.onRow(lineText.split(this.delimiter), this.line++);
      cursor += lineText.length + 1;
    }
    this.pendingText = input.slice(cursor);
    if (this.pendingText.length > (isLast ? 0 : MAX_ROW_LENGTH)) {
      throw new TransferError({reason: 'unclosedQuote', line: this.line});
    }
  }

  /** Reads up to the first row with a quoting error, and returns the length of the text before it. */
  private readValidRows(text: string): {length: number; errorCode?: string} {
    let length = 0;
    let errorCode: string | undefined;
    Papa.parse<string[]>(text, {
      delimiter: this.delimiter,
      newline: '\n',
      step: ({data, errors, meta}, parser) => {
        if (errors.length > 0) {
          errorCode = errors[0].code;
          parser.abort();
          return;
        }
        this.onRow(data, this.line);
        this.line += countLineBreaks(text, length, meta.cursor);
        length = meta.cursor;
      },
    });
    return errorCode ? {length, errorCode} : {length: text.length};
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
