import type {ByteTransport} from '../../adapters/transport';
import type {BleEndpoint, NetworkEndpoint} from '../../models/device';
import type {FailureStore} from './failures';
import type {SimulationClock} from './SimulationClock';

export interface BleAdvertisement extends BleEndpoint {
  name: string;
  serviceUuid: string;
  rssi: number;
}

/** A device that speaks bytes, on an in-memory link or a loopback socket. */
export interface SimulatedDevice {
  /** Where the in-memory adapters find it. */
  readonly endpoints: readonly (BleAdvertisement | NetworkEndpoint)[];
  /** False while it is switched off or restarting: it neither advertises nor answers. */
  readonly isReachable: boolean;
  /** How many source ports it answers on UDP; it never forgets one. Unlimited when omitted. */
  readonly maxUdpClientCount?: number;
  /** Takes the device's end of a new connection. Its `write` resolves at the link's speed. */
  accept(transport: ByteTransport): void;
  /** Closes its connections and releases its timers. */
  dispose(): void;
}

/** Devices apply `gpsLoss`, `gpsJump`, `lowBattery` and `refusal`; the links apply the other failures. */
export interface SimulationContext {
  clock: SimulationClock;
  failures: FailureStore;
}
