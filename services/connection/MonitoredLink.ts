import type {BoatStatus} from '../../models/boatStatus';
import {ConnectionError} from '../../models/connectionError';
import type {DeviceInfo} from '../../models/device';
import type {DeviceCommand} from '../../models/deviceCommand';
import type {Unsubscribe} from '../../models/emitter';
import {MAX_FIX_AGE_MS} from '../../models/position';
import type {SonarFrame} from '../../models/sonarFrame';
import type {ConnectOptions, DeviceLink} from '../../protocols/DeviceLink';
import {Watchdog} from './Watchdog';

const SILENCE_TIMEOUT_MS = 3000;

export interface LinkObserver {
  onFrame(frame: SonarFrame): void;
  onStatus(status: BoatStatus): void;
  onInfo(info: DeviceInfo): void;
  /** No status has arrived within `MAX_FIX_AGE_MS`, although frames may have. */
  onStatusStale(): void;
  /** The transport closed, or the device was silent for `SILENCE_TIMEOUT_MS`. */
  onLost(): void;
}

/** A `DeviceLink` with silence detection. */
export class MonitoredLink {
  /** The newest status, including one that arrived before `observe`. */
  latestStatus: BoatStatus | null = null;
  isClosed = false;

  private observer: LinkObserver | null = null;
  private isMonitoring = false;
  private readonly subscriptions: Unsubscribe[];
  private readonly silenceWatchdog = new Watchdog(SILENCE_TIMEOUT_MS, () =>
    this.observer?.onLost(),
  );
  private readonly statusWatchdog = new Watchdog(MAX_FIX_AGE_MS, () =>
    this.observer?.onStatusStale(),
  );

  constructor(private readonly link: DeviceLink) {
    this.subscriptions = [
      link.onFrame(frame => this.handleFrame(frame)),
      link.onStatus(status => this.handleStatus(status)),
      link.onInfo(info => this.observer?.onInfo(info)),
      link.onClose(() => this.observer?.onLost()),
    ];
  }

  /** Rejects with a `ConnectionError`, also when `close` is called first. */
  connect(options: ConnectOptions): Promise<DeviceInfo> {
    return this.isClosed
      ? Promise.reject(new ConnectionError('unreachable'))
      : this.link.connect(options);
  }

  observe(observer: LinkObserver): void {
    this.observer = observer;
  }

  /** Enabling restarts both timeouts from now. */
  setMonitoring(isMonitoring: boolean): void {
    this.isMonitoring = isMonitoring;
    for (const watchdog of [this.silenceWatchdog, this.statusWatchdog]) {
      if (isMonitoring) {
        watchdog.restart();
      } else {
        watchdog.stop();
      }
    }
  }

  send(command: DeviceCommand): Promise<void> {
    return this.link.send(command);
  }

  close(): void {
    this.isClosed = true;
    this.observer = null;
    this.setMonitoring(false);
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.link.disconnect();
  }

  private handleFrame(frame: SonarFrame): void {
    if (this.isMonitoring) {
      this.silenceWatchdog.restart();
    }
    this.observer?.onFrame(frame);
  }

  private handleStatus(status: BoatStatus): void {
    this.latestStatus = status;
    if (this.isMonitoring) {
      this.silenceWatchdog.restart();
      this.statusWatchdog.restart();
    }
    this.observer?.onStatus(status);
  }
}
