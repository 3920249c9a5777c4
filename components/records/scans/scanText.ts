import type {TFunction} from 'i18next';

import {getScanTiming, type Scan} from '../../../models/scan';
import type {ScanLevel} from '../../../models/waterLevel';
import type {Formatter} from '../../../translation/formatter';

export function getScanTitle(formatter: Formatter, scan: Scan): string {
  return scan.name || formatter.formatDateTime(scan.startedAt);
}

/** Zero while recording, and for imported soundings without times. */
export function getScanDurationMs(scan: Scan): number {
  const {startedAt, endedAt} = scan;
  return getScanTiming(scan) === 'none'
    ? 0
    : Date.parse(endedAt ?? startedAt) - Date.parse(startedAt);
}

/** `level` is null while it is being found. */
export function describeLevel(
  t: TFunction,
  formatter: Formatter,
  level: ScanLevel | null,
): string {
  if (level === null) {
    return t('records.scan.levelSources.pending');
  }
  return t(`records.scan.levelSources.${level.source}`, {
    level:
      level.levelM === 0
        ? t('records.scan.usualLevel')
        : formatter.formatWaterLevel(level.levelM),
  });
}
