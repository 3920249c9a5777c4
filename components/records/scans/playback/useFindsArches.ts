import {hasCapability} from '../../../../models/device';
import type {Scan} from '../../../../models/scan';
import {useRecordQuery} from '../../../queries/useRecordQuery';

/** True unless the scan's sonar is known to report fish itself; undefined while loading. */
export function useFindsArches({deviceId}: Scan): boolean | undefined {
  const {data: devices = [], isPending} = useRecordQuery(
    'devices',
    ['list'],
    records => records.devices.list(),
  );
  const device = devices.find(({id}) => id === deviceId);
  return isPending ? undefined : !(device && hasCapability(device, 'fish'));
}
