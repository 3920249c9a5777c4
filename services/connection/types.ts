import type {BoatStatus} from '../../models/boatStatus';
import type {ConnectionFailure} from '../../models/connectionError';
import type {Device, DeviceKind} from '../../models/device';
import type {Position} from '../../models/position';
import type {SonarFrame} from '../../models/sonarFrame';

/** `lost` lasts while the app retries; `connecting` is an attempt that the user started. */
export type ConnectionState =
  'disconnected' | 'connecting' | 'connected' | 'lost';

export interface Connection {
  device: Device;
  state: ConnectionState;
  /** The last status received; its `connected` is false once it is stale. */
  status: BoatStatus | null;
  /** The newest position of any status; it outlasts the fix and the link. */
  lastPosition: Position | null;
  /** Where the current run of plausible positions began. */
  trackOrigin: Position | null;
  /** Why the last attempt failed; null while connected. */
  failure: ConnectionFailure | null;
}

/** An entry is null until the user connects a device of that kind, and after the user disconnects it. */
export type Connections = Record<DeviceKind, Connection | null>;

export interface AddressOptions {
  signal?: AbortSignal;
  /** Asks which of the saved units with a shared ID has answered; null is a new one. The default is the last one used. */
  chooseDevice?(savedUnits: Device[]): Promise<Device | null>;
  /** Awaited before the device that has answered replaces another of `kind`. Aborting `signal` in it keeps that one. */
  beforeReplace?(kind: DeviceKind): Promise<void>;
}

export interface FrameEvent {
  kind: DeviceKind;
  frame: SonarFrame;
}

export interface StatusEvent {
  kind: DeviceKind;
  status: BoatStatus;
}

export interface ConnectedEvent {
  kind: DeviceKind;
  /** True after a lost link, whether a retry or the user restored it. */
  isReconnection: boolean;
}

export interface DisconnectedEvent {
  kind: DeviceKind;
  reason: 'lost' | 'user';
}
