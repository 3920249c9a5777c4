import type {BackgroundStatus, ServiceType} from '../../adapters/background';
import type {Workload} from '../../models/background';
import {logEvent} from '../../models/log';
import {isOnMission} from '../../models/missionState';
import {withTimeout} from '../common/withTimeout';
import {
  getFreshBatteryPct,
  getLinks,
  isConnected,
} from '../connection/selectors';
import type {BackgroundDependencies} from './getWorkload';
import {type KeepAlive, type KeepAliveResult, NO_KEEP_ALIVE} from './KeepAlive';
import type {NotificationPermission} from './NotificationPermission';

/** The library reports some failed starts only in its log. Android itself allows a start no longer. */
const START_TIMEOUT_MS = 10_000;

/** Holds the foreground service, and keeps its notification current. */
export class AndroidKeepAlive implements KeepAlive {
  /** Null while the service is stopped. `key` identifies the last request. */
  private service: {types: ServiceType[]; key: string} | null = null;
  private wasRefused = false;

  constructor(
    private readonly dependencies: BackgroundDependencies,
    private readonly notificationPermission: NotificationPermission,
  ) {}

  async apply(workload: Workload | null): Promise<KeepAliveResult> {
    try {
      await (workload ? this.runService(workload) : this.stopService());
    } catch (error) {
      logEvent('The foreground service failed', error);
      this.wasRefused = true;
    }
    if (!workload) {
      return NO_KEEP_ALIVE;
    }
    const isRestricted = this.wasRefused && workload.hasLink;
    return this.service
      ? {mode: 'service', restriction: null}
      : {mode: null, restriction: isRestricted ? 'noService' : null};
  }

  private async runService(workload: Workload): Promise<void> {
    const {adapters, lifecycle, settings} = this.dependencies;
    const types = lifecycle.isForeground()
      ? this.getTypes(workload)
      : this.service?.types;
    if (!types) {
      return;
    }
    const content = adapters.notificationTranslator.describeStatus(
      this.getStatus(workload),
      settings.store.getState(),
    );
    // Android drops a notification that precedes its permission, so a grant posts it again.
    const {isGranted} = this.notificationPermission.store.getState();
    const key = JSON.stringify([content, types, isGranted]);
    if (key !== this.service?.key) {
      await withTimeout(
        adapters.foregroundService.run(content, types),
        START_TIMEOUT_MS,
      );
      this.service = {types, key};
      this.wasRefused = false;
    }
  }

  private async stopService(): Promise<void> {
    if (this.service) {
      this.service = null;
      await this.dependencies.adapters.foregroundService.stop();
    }
  }

  private getTypes({hasLink}: Workload): ServiceType[] {
    if (!hasLink) {
      return ['dataSync'];
    }
    // A sonar can take its position from the phone.
    return this.dependencies.location.store.getState().isGranted
      ? ['connectedDevice', 'location']
      : ['connectedDevice'];
  }

  private getStatus({operation}: Workload): BackgroundStatus {
    const {autopilot, connections, recorder} = this.dependencies;
    const {states} = autopilot.store.getState();
    return {
      operation,
      mission:
        [autopilot.getMissionState(), ...states].find(isOnMission) ?? null,
      recordedMs: recorder.store.getState().elapsedMs,
      links: getLinks(connections.store.getState()).map(connection => ({
        name: connection.device.name,
        isConnected: isConnected(connection),
        isLost: connection.state === 'lost',
        batteryPct: getFreshBatteryPct(connection),
      })),
    };
  }
}
