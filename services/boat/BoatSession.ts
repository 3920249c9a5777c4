import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import type {AutopilotService} from './AutopilotService';
import type {DrivingService} from './DrivingService';
import type {HomeService} from './HomeService';

interface Dependencies extends CoreServices, DeviceServices {
  autopilot: AutopilotService;
  driving: DrivingService;
  home: HomeService;
}

/** Ties the boat's state to the app's life cycle: launch, the screen's sleep, and forgetting the boat. */
export class BoatSession {
  private releaseKeepAwake: (() => void) | null = null;

  constructor(private readonly dependencies: Dependencies) {
    const {autopilot, disposer, driving, records} = dependencies;
    disposer.add(autopilot.store.subscribe(() => this.updateKeepAwake()));
    disposer.add(driving.store.subscribe(() => this.updateKeepAwake()));
    disposer.add(() => this.releaseKeepAwake?.());
    disposer.add(
      records.onChange(tableName => {
        if (tableName === 'devices') {
          this.clearForgottenBoats().catch(error =>
            console.warn('Failed to clear a forgotten boat', error),
          );
        }
      }),
    );
  }

  /** Call once at launch. If the app was closed during a mission, it starts to reconnect and does not wait. */
  async restore(): Promise<void> {
    const {autopilot, connections, home, records} = this.dependencies;
    const mission = await autopilot.restore();
    await home.restore(mission?.deviceId ?? null);
    await this.clearForgottenBoats();
    const device = mission && (await records.devices.get(mission.deviceId));
    if (device) {
      connections.resume(device);
    }
  }

  /** Connects the mission's boat, or else the last one. The connection's state shows a failure. */
  async reconnect(): Promise<void> {
    const {autopilot, connections, records} = this.dependencies;
    const deviceId =
      autopilot.store.getState().mission?.deviceId ??
      connections.store.getState().boat?.device.id;
    const device = deviceId ? await records.devices.get(deviceId) : null;
    if (device) {
      await connections.connect(device).catch(() => undefined);
    }
  }

  private updateKeepAwake(): void {
    const {autopilot, driving, keepAwake} = this.dependencies;
    if (
      driving.store.getState().isDriving ||
      autopilot.store.getState().mission
    ) {
      this.releaseKeepAwake ??= keepAwake.acquire();
    } else {
      this.releaseKeepAwake?.();
      this.releaseKeepAwake = null;
    }
  }

  private async clearForgottenBoats(): Promise<void> {
    const {autopilot, home} = this.dependencies;
    if (await this.isForgotten(autopilot.store.getState().mission?.deviceId)) {
      autopilot.dismiss();
    }
    for (const deviceId of home.deviceIds) {
      if (await this.isForgotten(deviceId)) {
        home.remove(deviceId);
      }
    }
  }

  private async isForgotten(deviceId: string | undefined): Promise<boolean> {
    const {connections, records} = this.dependencies;
    if (
      !deviceId ||
      connections.store.getState().boat?.device.id === deviceId
    ) {
      return false;
    }
    return (await records.devices.get(deviceId)) === null;
  }
}
