import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {DepthMap} from '../../../models/depthMap';
import {Task} from '../../../services/common/Task';
import {buildSharedMap} from '../../../services/transfer/sharing/buildSharedMap';
import type {WaterContents} from '../../../services/transfer/sharing/selectRecords';
import {useServices} from '../../generic/hooks/useServices';

/** The picture's depth map. It reads every scan, so the rest of the screen does not wait for it. */
export function useSharedMap(
  waterId: string,
  contents: WaterContents,
): UseQueryResult<DepthMap | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['sharedMap', waterId],
    queryFn: ({signal}) =>
      buildSharedMap(services, waterId, contents, Task.fromSignal(signal)),
    structuralSharing: false,
    gcTime: 0,
  });
}
