import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';

import {
  type BackgroundRestriction,
  getBackgroundTimeoutMs,
  hasWork,
  type Workload,
} from '../../models/background';
import {logEvent} from '../../models/log';
import {mayMoveWithoutLink} from '../../models/missionState';
import {SerialQueue} from '../common/SerialQueue';
import {AndroidKeepAlive} from './AndroidKeepAlive';
import {type BackgroundDependencies, getWorkload} from './getWorkload';
import {IosKeepAlive} from './IosKeepAlive';
import type {KeepAlive} from './KeepAlive';
import type {NotificationPermission} from './NotificationPermission';

/** For the figures in the notification. Android drops updates that come too fast. */
const REFRESH_INTERVAL_MS = 5000;

interface BackgroundState {
  restriction: BackgroundRestriction | null;
  /** There is work, and nothing keeps the app running for it off screen. */
  willSuspend: boolean;
}

/** Keeps the app running off screen while it has work, and ends that after a timeout. */
export class BackgroundService {
  readonly store = createStore<BackgroundState>(() => ({
    restriction: null,
    willSuspend: false,
  }));

  private readonly keepAlive: KeepAlive;
  private readonly queue = new SerialQueue();
  private lastRequest = {key: '', timeMs: -Infinity};
  private timeoutMs: number | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** True from the timeout until the app returns. */
  private hasTimedOut = false;

  constructor(
    private readonly dependencies: BackgroundDependencies,
    private readonly notificationPermission: NotificationPermission,
  ) {
    const {adapters, connections, disposer, lifecycle, location, workspace} =
      dependencies;
    this.keepAlive = adapters.foregroundService.isSupported
      ? new AndroidKeepAlive(dependencies, notificationPermission)
      : new IosKeepAlive(dependencies);
    disposer.add(() => this.queue.run(() => this.applyWorkload(null)));
    for (const {store} of [
      connections,
      lifecycle,
      location,
      notificationPermission,
      workspace,
    ]) {
      disposer.add(store.subscribe(() => this.update()));
    }
    disposer.add(dependencies.onOperationChange(() => this.update()));
  }

  private update(): void {
    const {autopilot, lifecycle, location} = this.dependencies;
    const isForeground = lifecycle.isForeground();
    this.hasTimedOut &&= !isForeground;
    const workload = this.getDueWorkload();
    const key = JSON.stringify(
      workload && [
        workload,
        isForeground,
        location.store.getState().isGranted,
        this.notificationPermission.store.getState().isGranted,
        autopilot.getMissionState().phase,
      ],
    );
    const timeMs = performance.now();
    if (
      key !== this.lastRequest.key ||
      timeMs - this.lastRequest.timeMs >= REFRESH_INTERVAL_MS
    ) {
      this.lastRequest = {key, timeMs};
      // Read again, because a switch of boats passes through a state without a link, and a stop in the background is final.
      void this.queue.run(() => this.applyWorkload(this.getDueWorkload()));
    }
  }

  private getDueWorkload(): Workload | null {
    const workload = getWorkload(this.dependencies);
    return hasWork(workload) && !this.hasTimedOut ? workload : null;
  }

  private async applyWorkload(workload: Workload | null): Promise<void> {
    const {lifecycle, location} = this.dependencies;
    const isForeground = lifecycle.isForeground();
    this.setTimeoutMs(
      workload && !isForeground ? getBackgroundTimeoutMs(workload) : null,
    );
    if (workload && isForeground) {
      // The Bluetooth prompt asks for location too, which `LocationService` does not see.
      await location.refreshPermission();
    }
    const {mode, restriction} = await this.keepAlive.apply(workload);
    if (mode !== lifecycle.store.getState().backgroundMode) {
      logEvent(`The background mode is ${mode ?? 'off'}`);
      lifecycle.store.setState({backgroundMode: mode});
    }
    const state = {
      restriction,
      willSuspend: workload !== null && mode === null,
    };
    if (!shallow(state, this.store.getState())) {
      this.store.setState(state);
    }
  }

  /** An unchanged `timeoutMs` leaves the timer running. */
  private setTimeoutMs(timeoutMs: number | null): void {
    if (timeoutMs === this.timeoutMs) {
      return;
    }
    this.timeoutMs = timeoutMs;
    clearTimeout(this.timer);
    if (timeoutMs !== null) {
      this.timer = setTimeout(() => this.handleTimeout(), timeoutMs);
    }
  }

  private async handleTimeout(): Promise<void> {
    const {autopilot, connections, driving} = this.dependencies;
    const {timeoutMs} = this;
    await driving.holdNearHome();
    if (timeoutMs !== this.timeoutMs) {
      return;
    }
    const boat = autopilot.getMissionState();
    if (boat.status && mayMoveWithoutLink(boat)) {
      // Closing the link would start the motors. The next refresh restarts the timer.
      this.setTimeoutMs(null);
      return;
    }
    logEvent('Background work timed out');
    this.hasTimedOut = true;
    connections.closeUntilForeground();
    this.update();
  }
}
