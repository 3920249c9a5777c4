import {
  applyDepthOffset,
  getDepthOffsetM,
  type Scan,
} from '../../../models/scan';
import {SOUNDING_BATCH_SIZE, type Soundings} from '../../../models/soundings';
import type {ScanReader} from '../../scans/storage/ScanReader';
import type {TextFileWriter} from '../TextFileWriter';

/** Every column is a number or a date, so no cell can run as a spreadsheet formula. */
export const CSV_HEADER = 'lat,lon,depth_m,temperature_c,hardness,time\r\n';

/** Writes each ping that has a depth, with the scan's offsets applied as on the depth map. */
export async function writeSoundingsCsv(
  writer: TextFileWriter,
  scan: Scan,
  reader: ScanReader,
  onRowsRead: (rowCount: number) => void,
): Promise<void> {
  const startMs = Date.parse(scan.startedAt);
  const offsetM = getDepthOffsetM(scan);
  for (let start = 0; start < reader.frameCount; start += SOUNDING_BATCH_SIZE) {
    const soundings = await reader.readSoundings(start, SOUNDING_BATCH_SIZE);
    for (let index = 0; index < soundings.count; index++) {
      if (!Number.isNaN(soundings.depthM[index])) {
        await writer.write(formatRow(soundings, index, startMs, offsetM));
      }
    }
    onRowsRead(soundings.count);
  }
}

function formatRow(
  {lat, lon, depthM, tempC, hardness, timeMs}: Soundings,
  index: number,
  startMs: number,
  offsetM: number,
): string {
  const cells = [
    formatNumber(lat[index], 7),
    formatNumber(lon[index], 7),
    formatNumber(applyDepthOffset(depthM[index], offsetM), 3),
    formatNumber(tempC[index], 1),
    formatNumber(hardness[index], 2),
    new Date(startMs + timeMs[index]).toISOString(),
  ];
  return `${cells.join(',')}\r\n`;
}

function formatNumber(value: number, fractionDigits: number): string {
  return Number.isFinite(value) ? value.toFixed(fractionDigits) : '';
}
