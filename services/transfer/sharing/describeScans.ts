import {
  getDepthOffsetM,
  getScanKey,
  getScanTiming,
  type Scan,
} from '../../../models/scan';
import {
  applyLevel,
  getScanLevel,
  type ScanLevels,
} from '../../../models/waterLevel';
import type {SharedScan} from './sharedWaterFormat';

/** What a shared file says about each of `scans`, given oldest first. Their names stay private, since they often name a spot. */
export function describeScans(
  scans: Scan[],
  levels: ScanLevels,
): Omit<SharedScan, 'frameCount'>[] {
  const hasLevel = (scan: Scan): boolean =>
    getScanLevel(scan, levels).source !== 'unknown';
  // Two maps that give one scan the same offset have the same reference level.
  const getReferenceKey = (scan: Scan): string =>
    `${getScanKey(scan)} ${getDepthOffsetM(applyLevel(scan, levels)).toFixed(2)}`;
  const firstWithLevel = scans.find(hasLevel);

  return scans.map(scan => ({
    key: getScanKey(scan),
    startedAt:
      getScanTiming(scan) === 'absolute'
        ? new Date(scan.startedAt).toISOString()
        : null,
    isTimed: getScanTiming(scan) !== 'none',
    transducerOffsetM: scan.transducerOffsetM,
    levelM: getScanLevel(scan, levels).levelM,
    referenceKey:
      firstWithLevel && hasLevel(scan)
        ? getReferenceKey(firstWithLevel)
        : (scan.sharedLevel?.referenceKey ?? getReferenceKey(scan)),
  }));
}
