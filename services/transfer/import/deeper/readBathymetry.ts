import {TransferError} from '../../TransferError';
import {isEpochTime} from '../parseTime';
import {parseNumber} from '../parseValues';
import {parsePosition} from '../RecordCollector';
import {RowTable} from '../RowTable';
import {readText, type ReadContext, type SourceFile} from '../sourceFile';

const MAX_LINE_LENGTH = 10_000;

/**
 * Reads Deeper's `bathymetry.csv`: latitude, longitude and depth, then Unix time and temperature in either order.
 * Unlike `CsvParser`, it keeps each row's Unix time and the rows without a position, since the echoes refer to them.
 */
export async function readBathymetry(
  file: SourceFile,
  context: ReadContext,
): Promise<RowTable> {
  const pings = new RowTable();
  let lineNumber = 0;
  const addLine = (line: string): void => {
    lineNumber++;
    const [latText, lonText, ...cells] = line.trim().split(',');
    const [depthM, ...values] = cells.map(parseNumber);
    const timeMs = values.find(isEpochTime);
    if (timeMs !== undefined) {
      const {lat = NaN, lon = NaN} = parsePosition(latText, lonText) ?? {};
      const tempC = values.find(value => value !== timeMs) ?? NaN;
      pings.add({lat, lon, depthM, tempC, timeMs});
    } else if (lineNumber > 1 && line.trim() !== '') {
      context.skipLog.add('unreadableValue', lineNumber);
    }
  };

  let partialLine = '';
  await readText(file, context, text => {
    const lines = (partialLine + text).split('\n');
    partialLine = lines.pop() ?? '';
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new TransferError({reason: 'damagedLog'});
    }
    lines.forEach(addLine);
  });
  addLine(partialLine);
  if (pings.count === 0) {
    throw new TransferError({reason: 'damagedLog'});
  }
  return pings;
}
