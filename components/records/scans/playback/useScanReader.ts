import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {Scan} from '../../../../models/scan';
import type {ScanReader} from '../../../../services/scans/storage/ScanReader';
import {useServices} from '../../../generic/hooks/useServices';

/** Opens the scan's files anew for each screen. */
export function useScanReader(scan: Scan): UseQueryResult<ScanReader> {
  const {scanLibrary} = useServices();
  return useQuery({
    queryKey: ['scanReader', scan.id],
    queryFn: () => scanLibrary.open(scan),
    gcTime: 0,
  });
}
