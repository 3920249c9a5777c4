import type {BlePeripheral} from '../adapters/transport';
import type {BoatStatus} from '../models/boatStatus';
import type {BoatSettings, DeviceAddress, DeviceInfo} from '../models/device';
import type {DeviceCommand} from '../models/deviceCommand';
import type {Listener, Unsubscribe} from '../models/emitter';
import type {SonarFrame} from '../models/sonarFrame';

export interface ConnectOptions {
  endpoint: DeviceAddress['endpoint'];
  /** Read at each use, because the user can change the settings while connected. */
  getBoatSettings(): BoatSettings;
}

/** One connection to one device. A link connects once; a reconnection uses a new link, so nothing queued survives. */
export interface DeviceLink {
  /** Reports nearby Bluetooth devices of this protocol until `signal` aborts. */
  scan(listener: Listener<BlePeripheral>, signal: AbortSignal): Promise<void>;
  /** Rejects with a `ConnectionError`, also when `disconnect` is called first. Starts nothing on the device that moves it. */
  connect(options: ConnectOptions): Promise<DeviceInfo>;
  /**
   * Resolves when the device has acknowledged `command`, or rejects with a `CommandError`.
   * A joystick command has no acknowledgement: it resolves when written or replaced by a newer one.
   * Abort is written before anything queued. A bait release is written once and never retried.
   */
  send(command: DeviceCommand): Promise<void>;
  onFrame(listener: Listener<SonarFrame>): Unsubscribe;
  /** Fires at least once a second while the device is sending. */
  onStatus(listener: Listener<BoatStatus>): Unsubscribe;
  /** Fires when the information changes after `connect`, as it does on activation. */
  onInfo(listener: Listener<DeviceInfo>): Unsubscribe;
  /** Fires when the transport closes, and never for `disconnect()`. */
  onClose(listener: Listener<void>): Unsubscribe;
  disconnect(): void;
}
