import type {ProtocolDefinition} from '../TransportLink';
import {DRONEBRIDGE_BLE_PROFILE} from './endpoints';
import {MavlinkSession} from './MavlinkSession';

export const MAVLINK_PROTOCOL: ProtocolDefinition = {
  bleProfile: DRONEBRIDGE_BLE_PROFILE,
  // DroneBridge keeps 8 UDP clients, and registers each phone with this port when it joins.
  bindsRemoteUdpPort: true,
  createSession: context => new MavlinkSession(context),
};
