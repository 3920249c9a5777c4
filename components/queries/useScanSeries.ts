import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {Scan} from '../../models/scan';
import type {ScanSeries} from '../../models/scanSeries';
import {useServices} from '../generic/hooks/useServices';

const RECORDING_REFRESH_INTERVAL_MS = 5000;

/** A scan's reduced profile and track. It stays pending while `scan` is null. */
export function useScanSeries(scan: Scan | null): UseQueryResult<ScanSeries> {
  const {scanSeries} = useServices();
  return useQuery({
    // Frames are only ever appended, so their count identifies the content.
    queryKey: ['scanSeries', scan?.id, scan?.frameCount],
    queryFn: scan ? () => scanSeries.load(scan) : skipToken,
    refetchInterval: scan?.endedAt === null && RECORDING_REFRESH_INTERVAL_MS,
    structuralSharing: false,
  });
}
