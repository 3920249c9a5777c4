import {greatest} from 'd3-array';

import {getFeatureAccess, type Device} from '../../../models/device';
import {useBoat} from '../../autopilot/useBoat';
import {useRecordQuery} from '../../queries/useRecordQuery';

export interface AutopilotBoat {
  device: Device;
  access: 'active' | 'locked';
}

/** The connected boat, or the last one used, so that routes can be planned at home. Null without Autopilot. */
export function useAutopilotBoat(): AutopilotBoat | null {
  const connectedDevice = useBoat(boat => boat?.device);
  const {data: savedDevices = []} = useRecordQuery(
    'devices',
    ['map'],
    records => records.devices.list(),
  );
  const device =
    connectedDevice ??
    greatest(
      savedDevices.filter(({kind}) => kind === 'boat'),
      ({lastConnectedAt}) => lastConnectedAt,
    );
  if (!device) {
    return null;
  }
  const access = getFeatureAccess(device, 'autopilot');
  return access === 'unsupported' ? null : {device, access};
}
