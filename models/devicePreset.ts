import {z} from 'zod';

import type {DeviceKind, NetworkEndpoint, ProtocolId} from './device';

/** A kind of hardware as its owner knows it; also the key of its texts. */
export type DevicePresetId =
  | 'leadlineBoat'
  | 'ardupilotBoat'
  | 'leadlineSonar'
  | 'deeper'
  | 'kogger'
  | 'nmeaSounder';

/** One way to reach the hardware; `id` is the key of its label. */
export interface ConnectionOption {
  id: 'bluetooth' | 'wifi' | 'udp' | 'tcp' | 'rangeExtender';
  /** A network endpoint is the factory default, which the user can edit. */
  endpoint: {type: 'ble'} | NetworkEndpoint;
}

export interface DevicePreset {
  id: DevicePresetId;
  kind: DeviceKind;
  protocol: ProtocolId;
  /** The first is preselected. */
  options: ConnectionOption[];
}

/** Only an IPv4 address: these networks have no name server, and UDP compares the sender's address. */
export const hostSchema = z.string().trim().pipe(z.ipv4());

export const portSchema = z
  .string()
  .trim()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(z.number().min(1).max(65_535));
