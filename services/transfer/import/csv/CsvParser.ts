import {toPosition} from '../../../../models/position';
import {toValidReading} from '../../../../models/readingLimits';
import type {Task} from '../../../common/Task';
import {assertUtf8} from '../assertUtf8';
import type {FileContents, FormatParser} from '../parsedFile';
import {toIsoDate} from '../parseTime';
import {
  parseDegrees,
  parseDepthM,
  parseNumber,
  toCelsius,
} from '../parseValues';
import {RecordCollector} from '../RecordCollector';
import type {TrackRow} from '../RowTable';
import type {SkipLog} from '../SkipLog';
import {TrackBuilder} from '../TrackBuilder';
import {getCell, normalizeCells, type CsvLayout} from './csvLayout';
import {CsvRowReader} from './CsvRowReader';
import {readTimeMs} from './selectTimeColumns';

/** Spreadsheet errors such as #REF! and #N/A are not comments. */
const COMMENT_PATTERN = /^\s*#(?![A-Z0-9/]+[!?]?\s*$)/;
const MISSING_VALUE_PATTERN = /^(|-|nan|#?n\/?a|null|none)$/i;
// In an export from before the `scan` column, a larger step is the only sign of the next scan.
const MAX_SCAN_PAUSE_MS = 5 * 60_000;
const MAX_SCAN_STEP_DEG = 0.01;

/** Reads a table as spots or as one track; the app's own export has a track for each scan. */
export class CsvParser implements FormatParser {
  private readonly rowReader: CsvRowReader;
  private readonly records: RecordCollector;
  private readonly tracks = new Map<string, TrackBuilder>();
  private previousRow: TrackRow | null = null;
  private scanBreakCount = 0;

  constructor(
    private readonly layout: CsvLayout,
    private readonly skipLog: SkipLog,
  ) {
    this.records = new RecordCollector(skipLog);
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
    const {metresPerUnit, isOwnExport} = this.layout;
    const contents = await this.records.finish(task);
    for (const track of contents.tracks) {
      track.isOwnExport = isOwnExport;
      track.isDepthUnitAssumed = metresPerUnit === null;
    }
    return contents;
  }

  private addRow(cells: string[], line: number): void {
    const {columns, isOwnExport} = this.layout;
    const row = this.readRow(cells, line);
    if (!row) {
      return;
    }
    if (columns.name !== undefined) {
      this.addSpot(row, cells);
    } else if (isOwnExport) {
      this.addExportedRow(row, cells);
    } else {
      this.getTrack('').add(row);
    }
  }

  /** Null for a row without data, and after noting why a row is unusable. */
  private readRow(cells: string[], line: number): TrackRow | null {
    const {columns, cellCount, metresPerUnit, isFahrenheit, time} = this.layout;
    const latText = cells[columns.lat] ?? '';
    const lonText = cells[columns.lon] ?? '';
    const depthText = getCell(cells, columns.depth);
    const {latHemisphere, lonHemisphere} = columns;
    const lat = parseDegrees(
      latHemisphere === undefined
        ? latText
        : latText + getCell(cells, latHemisphere),
    );
    const lon = parseDegrees(
      lonHemisphere === undefined
        ? lonText
        : lonText + getCell(cells, lonHemisphere),
    );
    const depthM = parseDepthM(depthText, metresPerUnit ?? 1);
    const isComplete = !Number.isNaN(lat + lon + depthM);
    // A spot can be named "#1 by the reeds".
    const startsWithValue =
      (columns.lat === 0 || columns.name === 0) && !Number.isNaN(lat);
    if (
      (!isComplete && cells.every(isBlank)) ||
      (!startsWithValue &&
        cells[0].includes('#') &&
        COMMENT_PATTERN.test(cells[0]))
    ) {
      return null;
    }

    if (cells.length > cellCount && !cells.slice(cellCount).every(isBlank)) {
      this.skipLog.add('extraCells', line);
    } else if (
      !isComplete &&
      (isUnreadable(lat, latText) ||
        isUnreadable(lon, lonText) ||
        isUnreadable(depthM, depthText))
    ) {
      this.skipLog.add('unreadableValue', line);
    } else if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
      this.skipLog.add('positionOutOfRange', line);
    } else {
      const hasFix = !Number.isNaN(lat + lon) && (lat !== 0 || lon !== 0);
      const temperature = parseNumber(getCell(cells, columns.temperature));
      return {
        lat: hasFix ? lat : NaN,
        lon: hasFix ? lon : NaN,
        depthM,
        tempC: isFahrenheit ? toCelsius(temperature) : temperature,
        timeMs: time ? readTimeMs(time, cells) : NaN,
      };
    }
    return null;
  }

  private addSpot(row: TrackRow, cells: string[]): void {
    const {columns, metresPerUnit, isElevation} = this.layout;
    const depthM = toValidReading(
      'depthM',
      isElevation ? -row.depthM : Math.abs(row.depthM),
    );
    this.records.countRecord();
    this.records.addSpot(
      {
        name: readText(cells, columns.name),
        notes: readText(cells, columns.notes),
        depthM,
        bottomType: null,
        createdAt: toIsoDate(row.timeMs),
        isDepthUnitAssumed: depthM !== null && metresPerUnit === null,
      },
      toPosition(row),
    );
  }

  /** A ping without a fix is not interpolated, because its scan's own map leaves it out too. */
  private addExportedRow(row: TrackRow, cells: string[]): void {
    const {columns} = this.layout;
    if (Number.isNaN(row.lat)) {
      this.skipLog.add('noPosition');
      return;
    }
    if (this.previousRow && isScanBreak(this.previousRow, row)) {
      this.scanBreakCount++;
    }
    this.previousRow = row;
    const hardness = parseNumber(getCell(cells, columns.hardness));
    row.hardness = toValidReading('hardness', hardness) ?? NaN;
    this.records.countSounding();
    const scanKey = getCell(cells, columns.scan) || `${this.scanBreakCount}`;
    this.getTrack(scanKey).add(row);
  }

  private getTrack(key: string): TrackBuilder {
    let track = this.tracks.get(key);
    if (!track) {
      track = new TrackBuilder(this.skipLog, this.layout.isElevation);
      this.records.countRecord();
      this.records.addTrack('', track);
      this.tracks.set(key, track);
    }
    return track;
  }
}

function isScanBreak(previous: TrackRow, row: TrackRow): boolean {
  const pauseMs = row.timeMs - previous.timeMs;
  const stepDeg = Math.hypot(row.lat - previous.lat, row.lon - previous.lon);
  return (
    pauseMs < 0 || pauseMs > MAX_SCAN_PAUSE_MS || stepDeg > MAX_SCAN_STEP_DEG
  );
}

/** A CSV parser keeps the quotes of a cell that follows a space. */
function readText(cells: string[], index: number | undefined): string {
  const text = getCell(cells, index);
  assertUtf8(text);
  return text.replace(/^ +"(.*)"$/, '$1').trim();
}

/** Dashes alone are a rule or a placeholder. */
function isBlank(cell: string): boolean {
  return !/[^\s-]/.test(cell);
}

function isUnreadable(value: number, text: string): boolean {
  return (
    Number.isNaN(value) &&
    text !== '' &&
    !MISSING_VALUE_PATTERN.test(text.trim())
  );
}
