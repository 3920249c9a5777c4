import type {Scan} from '../../../models/scan';
import type {Formatter} from '../../../translation/formatter';

export function getScanTitle(formatter: Formatter, scan: Scan): string {
  return scan.name || formatter.formatDateTime(scan.startedAt);
}

/** Zero while recording, and for imported soundings without times. */
export function getScanDurationMs({startedAt, endedAt}: Scan): number {
  return Date.parse(endedAt ?? startedAt) - Date.parse(startedAt);
}
