import type {ReactElement} from 'react';

import {type Device, hasCapability} from '../../models/device';
import {getFreshStatus} from '../../services/connection/selectors';
import {BatteryBadge} from './BatteryBadge';
import {useConnection} from './useDevice';

/** The live level, or else the last one that was read. */
export function DeviceBattery({device}: {device: Device}): ReactElement | null {
  const status = getFreshStatus(useConnection(device.id));
  if (!hasCapability(device, 'battery')) {
    return null;
  }
  return (
    <BatteryBadge
      device={device}
      reading={status ?? device.lastBattery}
      isStale={status === null}
    />
  );
}
