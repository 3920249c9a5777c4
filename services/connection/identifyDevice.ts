import {
  createAdditionalUnit,
  createDevice,
  getReportedId,
  type Device,
  type DeviceAddress,
  type DeviceInfo,
} from '../../models/device';
import type {DeviceTable} from '../database/DeviceTable';
import type {AddressOptions} from './types';

export async function listUnits(
  devices: DeviceTable,
  reportedId: string,
): Promise<Device[]> {
  return (await devices.list()).filter(
    device => getReportedId(device) === reportedId,
  );
}

/** The saved or new record of the device that has answered at `address` with `info`. */
export async function identifyDevice(
  devices: DeviceTable,
  info: DeviceInfo,
  address: DeviceAddress,
  chooseDevice: AddressOptions['chooseDevice'],
): Promise<Device> {
  const savedUnits = await listUnits(devices, info.id);
  if (!info.isIdShared || !chooseDevice || savedUnits.length === 0) {
    return createDevice(info, address, savedUnits.at(0) ?? null);
  }
  const chosenUnit = await chooseDevice(savedUnits);
  return chosenUnit
    ? createDevice(info, address, chosenUnit)
    : createAdditionalUnit(info, address, savedUnits);
}
