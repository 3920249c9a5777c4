import type {ProtocolDefinition} from '../TransportLink';
import {DRONEBRIDGE_BLE_PROFILE} from './endpoints';
import {MavlinkSession} from './MavlinkSession';

export const MAVLINK_PROTOCOL: ProtocolDefinition = {
  bleProfile: DRONEBRIDGE_BLE_PROFILE,
  createSession: context => new MavlinkSession(context),
};
