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
    this.readRows(`${this.pendingText}\n`, true);
  }

  private readRows(text: string, isLast: boolean): void {
    // A carriage return at the very end may be half of a CRLF.
    const input = text.replace(/\r\n|\r(?!$)/g, '\n');
    const lines = input.slice(0, input.lastIndexOf('\n') + 1);
    const cursor = lines.includes('"')
      ? this.readQuotedRows(lines)
      : this.readPlainRows(lines);
    this.pendingText = input.slice(cursor);
    if (this.pendingText.length > (isLast ? 0 : MAX_ROW_LENGTH)) {
      throw new TransferError({reason: 'unclosedQuote', line: this.line});
    }
  }

  /** Twice as fast as the parser's own path for text without quotes. Returns the length that was read. */
  private readPlainRows(text: string): number {
    const lines = text.split('\n');
    for (let index = 0; index < lines.length; index++) {
      if (lines[index] !== '') {
        this.onRow(lines[index].split(this.delimiter), this.line + index);
      }
    }
    this.line += lines.length - 1;
    return text.length;
  }

  /** Returns the length that was read, which leaves out a row whose quote is still open. */
  private readQuotedRows(text: string): number {
    let cursor = 0;
    // The parser reads past a stray quote to the end of its input, so after one it gets a line at a time, and then more.
    let windowLength = text.length;
    while (cursor < text.length) {
      const end = text.indexOf('\n', cursor + windowLength) + 1 || text.length;
      const {length, errorCode} = this.readValidRows(text.slice(cursor, end));
      windowLength = 2 * (end - cursor);
      cursor += length;
      if (errorCode === 'InvalidQuotes') {
        cursor = this.readStrayQuoteRows(text, cursor);
        windowLength = 0;
      } else if (end === text.length) {
        break;
      }
    }
    return cursor;
  }

  /**
   * Read as an opening quote, the one in `"big" fish` would swallow the rows up to the next quote.
   * Also reads the rows after it that are like it, since starting the parser costs far more than a row.
   * Returns the offset after them.
   */
  private readStrayQuoteRows(text: string, start: number): number {
    let cursor = start;
    let lineText = getLine(text, cursor);
    do {
      this.onRow(lineText.split(this.delimiter), this.line++);
      cursor += lineText.length + 1;
      lineText = getLine(text, cursor);
    } while (hasStrayQuote(lineText, this.delimiter));
    return cursor;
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

/** `text` ends with a line break. Empty when `start` is its length. */
function getLine(text: string, start: number): string {
  return text.slice(start, Math.max(start, text.indexOf('\n', start)));
}

/** Whether the line's first quote opens a cell, and text follows the second in that cell. */
function hasStrayQuote(lineText: string, delimiter: string): boolean {
  const [before, , after = ''] = lineText.split('"', 3);
  return (
    (before === '' || before.endsWith(delimiter)) &&
    after.split(delimiter, 1)[0].trim() !== ''
  );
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
