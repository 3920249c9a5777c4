import {useMemo} from 'react';

import type {Scan} from '../../models/scan';
import {
  applyLevel,
  getScanLevel,
  type ScanLevel,
} from '../../models/waterLevel';
import {useDepthMap} from './useDepthMap';

/** The level that the depth map uses for a scan; null while the map is still finding it. */
export function useScanLevel(scan: Scan | null): ScanLevel | null {
  const {levels, status} = useDepthMap(scan?.waterId ?? null);
  const level = scan && getScanLevel(scan, levels);
  return level?.source === 'unknown' && status === 'building' ? null : level;
}

/** For showing a scan's depths below the water's reference level. */
export function useLevelledScan(scan: Scan): Scan {
  const {levels} = useDepthMap(scan.waterId);
  return useMemo(() => applyLevel(scan, levels), [scan, levels]);
}
