import {toPosition} from '../../../../models/position';
import type {Task} from '../../../common/Task';
import type {FileContents, FormatParser} from '../parsedFile';
import {parseDegrees, parseDepthM, parseNumber} from '../parseValues';
import type {SkipLog} from '../SkipLog';
import {TrackBuilder} from '../TrackBuilder';
import {normalizeCells, type CsvLayout} from './csvLayout';
import {CsvRowReader} from './CsvRowReader';
import {parseTimeCell} from './parseTimeCell';

/** Spreadsheet errors such as #REF! and #N/A are not comments. */
const COMMENT_PATTERN = /^\s*#(?![A-Z0-9/]+[!?]?\s*$)/;
const MISSING_VALUE_PATTERN = /^\s*(|-|nan|#?n\/?a|null|none)\s*$/i;

/** Reads a table of soundings as one track. */
export class CsvParser implements FormatParser {
  private readonly rowReader: CsvRowReader;
  private readonly track: TrackBuilder;

  constructor(
    private readonly layout: CsvLayout,
    private readonly skipLog: SkipLog,
  ) {
    this.track = new TrackBuilder(skipLog);
    this.rowReader = new CsvRowReader(layout.delimiter, (cells, line) => {
      if (line >= layout.firstLine) {
        this.addRow(normalizeCells(cells, layout.delimiter), line);
      }
    });
  }

  write(text: string): void {
    this.rowReader.write(text);
  }

  async finish(task: Task): Promise<FileContents> {
    this.rowReader.end();
    const track = await this.track.finish('', task);
    return {
      spots: [],
      routes: [],
      tracks: track
        ? [{...track, isDepthUnitAssumed: this.layout.metresPerUnit === null}]
        : [],
    };
  }

  private addRow(cells: string[], line: number): void {
    const {columns, cellCount, metresPerUnit} = this.layout;
    if (cells.every(isBlank) || COMMENT_PATTERN.test(cells[0])) {
      return;
    }
    if (cells.length > cellCount && !cells.slice(cellCount).every(isBlank)) {
      this.skipLog.add('extraCells', line);
      return;
    }

    const latText = cells[columns.lat] ?? '';
    const lonText = cells[columns.lon] ?? '';
    const depthText = cells[columns.depth] ?? '';
    const lat = parseDegrees(latText + getCell(cells, columns.latHemisphere));
    const lon = parseDegrees(lonText + getCell(cells, columns.lonHemisphere));
    const depthM = parseDepthM(depthText, metresPerUnit ?? 1);
    if (
      isUnreadable(lat, latText) ||
      isUnreadable(lon, lonText) ||
      isUnreadable(depthM, depthText)
    ) {
      this.skipLog.add('unreadableValue', line);
    } else if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
      this.skipLog.add('positionOutOfRange', line);
    } else {
      const position = toPosition({lat, lon});
      this.track.add({
        lat: position?.lat ?? NaN,
        lon: position?.lon ?? NaN,
        depthM,
        tempC: this.readTempC(cells),
        timeMs: this.readTimeMs(cells),
      });
    }
  }

  private readTempC(cells: string[]): number {
    const text = getCell(cells, this.layout.columns.temperature);
    const value = text ? parseNumber(text) : NaN;
    return this.layout.isFahrenheit ? (value - 32) / 1.8 : value;
  }

  private readTimeMs(cells: string[]): number {
    const {columns, isTimeInMilliseconds} = this.layout;
    const date = getCell(cells, columns.date);
    const time = getCell(cells, columns.time);
    const text =
      date && /^\s*\d+:/.test(time) ? `${date} ${time}` : time || date;
    return text ? parseTimeCell(text, isTimeInMilliseconds) : NaN;
  }
}

function getCell(cells: string[], index: number | undefined): string {
  return index === undefined ? '' : (cells[index] ?? '');
}

/** Dashes alone are a rule or a placeholder. */
function isBlank(cell: string): boolean {
  return /^[\s-]*$/.test(cell);
}

function isUnreadable(value: number, text: string): boolean {
  return Number.isNaN(value) && !MISSING_VALUE_PATTERN.test(text);
}
