import type {ReactElement} from 'react';

import {type Device, hasCapability} from '../../models/device';
import {getFreshStatus} from '../../services/connection/selectors';
import type {Connection} from '../../services/connection/types';
import {BatteryBadge} from './BatteryBadge';

interface DeviceBatteryProps {
  device: Device;
  connection: Connection | null;
}

/** The live level, or else the last one that was read. */
export function DeviceBattery({
  device,
  connection,
}: DeviceBatteryProps): ReactElement | null {
  if (!hasCapability(device, 'battery')) {
    return null;
  }
  const status = getFreshStatus(connection);
  return (
    <BatteryBadge
      device={device}
      reading={status ?? device.lastBattery}
      isStale={status === null}
    />
  );
}
