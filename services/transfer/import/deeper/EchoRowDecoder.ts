/** Further samples of a row are dropped. At the usual spacing, 100 m take 10,000. */
const MAX_SAMPLE_COUNT = 65_536;
const LINE_FEED = 0x0a;
const COMMA = 0x2c;
const PERIOD = 0x2e;
const DIGIT_ZERO = 0x30;

export const MAX_INTENSITY = 4096;

export interface EchoRow {
  timeMs: number;
  samples: Uint16Array;
}

/** Reads `sonar.csv`, whose rows are a Unix time and the samples. It works on bytes, since a file has hundreds of millions of cells. */
export class EchoRowDecoder {
  private readonly cells = new Float64Array(1 + MAX_SAMPLE_COUNT);
  private cellCount = 0;
  /** -1 before the cell's first digit. */
  private value = -1;
  private isInFraction = false;

  /** Returns the rows that `bytes` completes. */
  push(bytes: Uint8Array): EchoRow[] {
    const rows: EchoRow[] = [];
    const {cells} = this;
    let {cellCount, value, isInFraction} = this;
    for (let index = 0, {length} = bytes; index < length; index++) {
      const byte = bytes[index];
      const digit = byte - DIGIT_ZERO;
      if (digit >= 0 && digit <= 9 && !isInFraction) {
        value = value < 0 ? digit : value * 10 + digit;
      } else if (byte === COMMA || byte === LINE_FEED) {
        // A comma at the end of a row starts no cell.
        if (byte === COMMA || value >= 0) {
          const isSaturated = value > MAX_INTENSITY && cellCount > 0;
          cells[cellCount++] = isSaturated
            ? MAX_INTENSITY
            : value < 0
              ? 0
              : value;
        }
        value = -1;
        isInFraction = false;
        if (byte === LINE_FEED) {
          if (cellCount > 1) {
            const samples = new Uint16Array(cells.subarray(1, cellCount));
            rows.push({timeMs: cells[0], samples});
          }
          cellCount = 0;
        }
      } else if (byte === PERIOD) {
        isInFraction = true;
      }
    }
    Object.assign(this, {cellCount, value, isInFraction});
    return rows;
  }

  /** Returns the last row of a file that does not end with a line break. */
  flush(): EchoRow[] {
    return this.push(Uint8Array.of(LINE_FEED));
  }
}
