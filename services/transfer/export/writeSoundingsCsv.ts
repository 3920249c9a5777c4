import {toValidReading} from '../../../models/readingLimits';
import {
  applyDepthOffset,
  getDepthOffsetM,
  getScanTiming,
  type Scan,
} from '../../../models/scan';
import {SOUNDING_BATCH_SIZE, type Soundings} from '../../../models/soundings';
import type {ScanReader} from '../../scans/storage/ScanReader';
import type {TextFileWriter} from '../TextFileWriter';

/** Opening a scan can repair it, which moves its end. */
const END_MARGIN_MS = 24 * 3_600_000;

/** Every column is a number or a date, so no cell can run as a spreadsheet formula. */
export const CSV_COLUMNS = [
  'lat',
  'lon',
  'depth_m',
  'temperature_c',
  'hardness',
  'time',
  'scan',
];
export const CSV_HEADER = `${CSV_COLUMNS.join(',')}\r\n`;

/**
 * Writes each ping that has a depth, with the scan's offsets applied as on the depth map.
 * `scanNumber` tells the scans of one file apart.
 */
export async function writeSoundingsCsv(
  writer: TextFileWriter,
  {scan, scanNumber}: {scan: Scan; scanNumber: number},
  reader: ScanReader,
  onRowsRead: (rowCount: number) => void,
): Promise<void> {
  const formatTime = createTimeFormatter(scan);
  const offsetM = getDepthOffsetM(scan);
  for (let start = 0; start < reader.frameCount; start += SOUNDING_BATCH_SIZE) {
    const soundings = await reader.readSoundings(start, SOUNDING_BATCH_SIZE);
    const {lat, lon, depthM, tempC, hardness, timeMs} = soundings;
    for (let index = 0; index < soundings.count; index++) {
      if (isExportable(soundings, index)) {
        const cells = [
          formatNumber(lat[index], 7),
          formatNumber(lon[index], 7),
          formatNumber(applyDepthOffset(depthM[index], offsetM), 3),
          formatNumber(toValidReading('tempC', tempC[index]) ?? NaN, 1),
          formatNumber(toValidReading('hardness', hardness[index]) ?? NaN, 2),
          formatTime(timeMs[index]),
          scanNumber,
        ];
        await writer.write(`${cells.join(',')}\r\n`);
      }
    }
    onRowsRead(soundings.count);
  }
}

/** The index has no checksum, so damage can leave any number in a field. A ping without a fix has NaN. */
function isExportable({lat, lon, depthM}: Soundings, index: number): boolean {
  return (
    toValidReading('depthM', depthM[index]) !== null &&
    !(Math.abs(lat[index]) > 90 || Math.abs(lon[index]) > 180)
  );
}

/** Writes only what is known: a date, the seconds since the start, or nothing. A time outside the scan is damage. */
function createTimeFormatter(scan: Scan): (timeMs: number) => string {
  const timing = getScanTiming(scan);
  const startMs = Date.parse(scan.startedAt);
  const maxTimeMs =
    Date.parse(scan.endedAt ?? scan.startedAt) - startMs + END_MARGIN_MS;
  return timeMs => {
    if (timing === 'none' || !(timeMs >= 0 && timeMs <= maxTimeMs)) {
      return '';
    }
    return timing === 'absolute'
      ? new Date(startMs + timeMs).toISOString()
      : formatNumber(timeMs / 1000, 3);
  };
}

function formatNumber(value: number, fractionDigits: number): string {
  return Number.isFinite(value) ? value.toFixed(fractionDigits) : '';
}
