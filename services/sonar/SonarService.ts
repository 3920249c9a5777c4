import {shallow} from 'zustand/vanilla/shallow';
import {createStore} from 'zustand/vanilla';

import type {BoatStatus} from '../../models/boatStatus';
import type {DeviceKind} from '../../models/device';
import {Emitter, type Unsubscribe} from '../../models/emitter';
import {estimateHardness} from '../../models/hardness';
import {
  getReading,
  MAX_PING_INTERVAL_MS,
  type Ping,
  type SonarReading,
} from '../../models/ping';
import {MAX_FIX_AGE_MS, toPosition, type Position} from '../../models/position';
import type {SonarFrame} from '../../models/sonarFrame';
import type {ConnectionManager} from '../connection/ConnectionManager';
import {getFreshStatus} from '../connection/selectors';
import type {FrameEvent} from '../connection/types';
import type {Lifecycle} from '../core/Lifecycle';
import type {LocationService} from '../core/LocationService';
import type {SettingsService} from '../core/SettingsService';
import {DepthViewport} from '../echogram/DepthViewport';
import {LiveAnalysis} from './LiveAnalysis';
import {LiveHistory} from './LiveHistory';
import {PingClock} from './PingClock';
import {isSourceLive, selectSonarSource, type SonarSource} from './sonarSource';

const READOUT_INTERVAL_MS = 250;
/** No screen shows the readouts then, and each timer wakes the thread. */
const BACKGROUND_READOUT_INTERVAL_MS = 1000;

export interface SonarState {
  /** Null when no connected device has a sonar. It keeps its identity while unchanged. */
  source: SonarSource | null;
  /** False when the last ping is stale; the readouts are then null. */
  isReceiving: boolean;
  /** Below the surface: the transducer offset is included. */
  depthM: number | null;
  tempC: number | null;
  speedMps: number | null;
  weedHeightM: number | null;
}

interface Dependencies {
  connections: Pick<ConnectionManager, 'store' | 'onFrame' | 'onStatus'>;
  lifecycle: Lifecycle;
  settings: Pick<SettingsService, 'store'>;
  location: Pick<LocationService, 'acquireInBackground' | 'getPosition'>;
}

/** The device whose GPS receiver locates the sonar. */
function getReceiverKind({kind, positionSource}: SonarSource): DeviceKind {
  return positionSource === 'boat' ? 'boat' : kind;
}

/** Turns the frames of the active sonar into pings, and publishes readouts a few times a second. */
export class SonarService {
  readonly store = createStore<SonarState>(() => ({
    source: null,
    isReceiving: false,
    depthM: null,
    tempC: null,
    speedMps: null,
    weedHeightM: null,
  }));
  readonly history = new LiveHistory();
  /** Live's zoom lasts as long as the sonar, also while its panel is hidden. */
  readonly viewport = new DepthViewport();

  private readonly pings = new Emitter<Ping>();
  readonly onPing = this.pings.subscribe;

  private readonly clock = new PingClock();
  private readonly subscriptions: Unsubscribe[];
  private readonly analysis: LiveAnalysis;
  private latestPing: Ping | undefined;
  private latestArrivalMs = 0;
  private readonly statusArrivalMs: Record<DeviceKind, number> = {
    boat: -Infinity,
    sonar: -Infinity,
  };
  private readoutTimer: ReturnType<typeof setInterval> | null = null;
  private releaseLocation: Unsubscribe | null = null;

  constructor(private readonly dependencies: Dependencies) {
    const {connections, lifecycle} = dependencies;
    this.analysis = new LiveAnalysis(dependencies);
    this.subscriptions = [
      connections.store.subscribe(() => this.updateSource()),
      connections.onFrame(event => this.handleFrame(event)),
      connections.onStatus(({kind}) => {
        this.statusArrivalMs[kind] = performance.now();
      }),
      lifecycle.onSuspendedChange(isSuspended => {
        if (!isSuspended) {
          // `performance.now()` stands still while the phone sleeps, so the last ping's age is unknown.
          this.latestPing = undefined;
          this.publishReadouts();
        }
      }),
      lifecycle.store.subscribe(({isForeground}, previous) => {
        if (isForeground !== previous.isForeground) {
          this.restartReadouts();
        }
      }),
    ];
    this.updateSource();
  }

  /** The newest ping's values; all null when it is stale. */
  getReading(): SonarReading {
    const {source} = this.store.getState();
    return getReading(this.getFreshPing(), source?.transducerOffsetM ?? 0);
  }

  dispose(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.stopReadoutTimer();
    this.releaseLocation?.();
  }

  private getFreshPing(): Ping | undefined {
    return performance.now() - this.latestArrivalMs <= MAX_PING_INTERVAL_MS
      ? this.latestPing
      : undefined;
  }

  private updateSource(): void {
    const {connections, location} = this.dependencies;
    const source = selectSonarSource(connections.store.getState());
    const previous = this.store.getState().source;
    if (shallow(source, previous)) {
      return;
    }
    const isSameDevice = source?.deviceId === previous?.deviceId;
    if (!isSameDevice) {
      this.history.clear();
      this.viewport.reset();
    }
    if (!isSameDevice || source?.hasFish !== previous?.hasFish) {
      this.analysis.reset({findsArches: !source?.hasFish});
    }
    if (!isSameDevice || !isSourceLive(source)) {
      this.latestPing = undefined;
    }
    this.releaseLocation?.();
    this.releaseLocation =
      isSourceLive(source) && source?.positionSource === 'phone'
        ? location.acquireInBackground()
        : null;
    this.store.setState({source});
    this.publishReadouts();
  }

  private handleFrame({kind, frame}: FrameEvent): void {
    const {source} = this.store.getState();
    if (source?.kind !== kind || !isSourceLive(source)) {
      return;
    }
    const position = this.getPosition(source, frame);
    this.latestArrivalMs = performance.now();
    const ping: Ping = {
      ...frame,
      t: this.clock.advance(frame.t, this.latestArrivalMs),
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
      hardness: estimateHardness(frame),
    };
    this.analysis.annotate(ping);
    this.latestPing = ping;
    this.history.push(ping);
    this.pings.emit(ping);
    if (this.readoutTimer === null) {
      this.restartReadouts();
    }
  }

  private getPosition(source: SonarSource, frame: SonarFrame): Position | null {
    if (source.positionSource === 'phone') {
      return this.dependencies.location.getPosition();
    }
    const framePosition =
      getReceiverKind(source) === source.kind ? toPosition(frame) : null;
    const status = this.getReceiverStatus(source);
    return framePosition ?? (status && toPosition(status));
  }

  /** Checks the age itself: while the app is suspended no timer marks a status stale, and pings can still arrive. */
  private getReceiverStatus(source: SonarSource): BoatStatus | null {
    const kind = getReceiverKind(source);
    return performance.now() - this.statusArrivalMs[kind] <= MAX_FIX_AGE_MS
      ? getFreshStatus(this.dependencies.connections.store.getState()[kind])
      : null;
  }

  private restartReadouts(): void {
    this.stopReadoutTimer();
    this.readoutTimer = setInterval(
      () => this.publishReadouts(),
      this.dependencies.lifecycle.isForeground()
        ? READOUT_INTERVAL_MS
        : BACKGROUND_READOUT_INTERVAL_MS,
    );
    this.publishReadouts();
  }

  private publishReadouts(): void {
    const isReceiving = this.getFreshPing() !== undefined;
    const {depthM, tempC} = this.getReading();
    const {source} = this.store.getState();
    const status =
      source && isReceiving ? this.getReceiverStatus(source) : null;
    this.store.setState({
      isReceiving,
      depthM,
      tempC,
      speedMps: status?.speedMps ?? null,
      weedHeightM: this.getFreshPing()?.weed?.heightM ?? null,
    });
    if (!isReceiving) {
      this.stopReadoutTimer();
    }
  }

  private stopReadoutTimer(): void {
    if (this.readoutTimer !== null) {
      clearInterval(this.readoutTimer);
      this.readoutTimer = null;
    }
  }
}
