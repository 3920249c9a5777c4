import {createStore} from 'zustand/vanilla';

import {getDistanceM} from '../../models/geometry';
import {
  HOME_CONFIRMATION_DISTANCE_M,
  isSessionExpired,
  type Home,
} from '../../models/home';
import {isAutopilotActive, type Mission} from '../../models/mission';
import {toPosition, type Position} from '../../models/position';
import {extendTrail} from '../../models/trail';
import type {DeviceServices} from '../connection';
import {getFreshPosition} from '../connection/selectors';
import type {CoreServices} from '../core';
import type {AutopilotService} from './AutopilotService';
import {HomeStorage} from './HomeStorage';

const TRAIL_SAVE_INTERVAL_MS = 5000;
/** A link that comes back within this time continues the same trip. */
const MAX_TRIP_INTERRUPTION_MS = 10 * 60 * 1000;
/** During a trip an expired Home is renewed only this close to it, never out on the lake. */
const RENEWAL_DISTANCE_M = 10;

interface HomeState {
  homePosition: Position | null;
  trail: Position[];
  /** Set when the boat connected far from Home, until `move` or `confirm` answers it. */
  unconfirmedDistanceM: number | null;
}

interface Dependencies extends CoreServices, DeviceServices {
  autopilot: AutopilotService;
}

/** Home of the boat that was connected last, and the trail that leads back to it. */
export class HomeService {
  readonly store = createStore<HomeState>(() => ({
    homePosition: null,
    trail: [],
    unconfirmedDistanceM: null,
  }));

  private readonly storage: HomeStorage;
  private deviceId: string | null = null;
  /** Epoch milliseconds, because `performance.now()` stands still while the phone sleeps. */
  private lastFixAtMs: number | null = null;
  private lastSaveTimeMs = -Infinity;
  /** A mission that has ended since the last fix. */
  private endedMission: Mission | null = null;

  constructor(private readonly dependencies: Dependencies) {
    const {adapters, autopilot, connections, disposer} = dependencies;
    this.storage = new HomeStorage(adapters.keyValue);
    disposer.add(
      connections.onConnected(({kind, isReconnection}) => {
        const {boat} = connections.store.getState();
        if (kind !== 'boat' || !boat) {
          return;
        }
        this.selectBoat(boat.device.id);
        if (!isReconnection) {
          this.lastFixAtMs = null;
        }
      }),
    );
    disposer.add(
      connections.onStatus(({kind, status}) => {
        const position = toPosition(status);
        if (kind === 'boat' && position) {
          this.handleFix(position, isAutopilotActive(status.autopilotState));
        }
      }),
    );
    disposer.add(
      autopilot.onMissionEnd(({mission}) => {
        this.endedMission = mission;
      }),
    );
    disposer.add(adapters.appState.onChange(() => this.save()));
  }

  /** The boats that have a Home. */
  get deviceIds(): string[] {
    return this.storage.deviceIds;
  }

  /** An expired Home is restored only for the boat whose mission may still be running. */
  async restore(missionDeviceId: string | null): Promise<void> {
    await this.storage.load(missionDeviceId);
    this.selectBoat(missionDeviceId ?? this.deviceIds.at(-1) ?? null);
  }

  /** Does nothing before a boat has been connected. */
  move(position: Position): void {
    this.setHome(position, this.store.getState().trail);
  }

  /** Starts afresh at the boat's position; does nothing without a fix. */
  moveToBoat(): void {
    const {boat} = this.dependencies.connections.store.getState();
    const position = getFreshPosition(boat);
    if (position) {
      this.setHome(position, [position]);
    }
  }

  confirm(): void {
    this.store.setState({unconfirmedDistanceM: null});
  }

  remove(deviceId: string): void {
    this.storage.remove(deviceId);
    this.storage.save();
    if (deviceId === this.deviceId) {
      this.publishHome();
    }
  }

  clear(): void {
    this.deviceIds.forEach(deviceId => this.remove(deviceId));
  }

  private selectBoat(deviceId: string | null): void {
    if (deviceId !== this.deviceId) {
      this.deviceId = deviceId;
      this.publishHome();
    }
  }

  private handleFix(position: Position, isOnMission: boolean): void {
    const nowMs = Date.now();
    const isNewTrip =
      this.lastFixAtMs === null ||
      Math.abs(nowMs - this.lastFixAtMs) > MAX_TRIP_INTERRUPTION_MS;
    const hasLeftFromHome = this.hasRecentMission();
    this.lastFixAtMs = nowMs;
    this.endedMission = null;

    const home = this.storage.get(this.deviceId);
    if (!home) {
      this.moveToBoat();
      return;
    }
    const distanceM = getDistanceM(home.position, position);
    const canRenew = isNewTrip || distanceM <= RENEWAL_DISTANCE_M;
    if (!hasLeftFromHome && canRenew && isSessionExpired(home.setAtMs)) {
      this.moveToBoat();
      return;
    }
    if (isNewTrip) {
      const isFar = distanceM > HOME_CONFIRMATION_DISTANCE_M;
      this.store.setState({
        unconfirmedDistanceM: isFar && !isOnMission ? distanceM : null,
      });
    }
    this.recordPosition(home, position);
  }

  /** True when this app sent the boat out in this session, so that it may be on the lake. */
  private hasRecentMission(): boolean {
    const mission =
      this.dependencies.autopilot.store.getState().mission ?? this.endedMission;
    return (
      mission?.deviceId === this.deviceId &&
      mission.kind !== 'unknown' &&
      !isSessionExpired(mission.startedAtMs)
    );
  }

  private recordPosition(home: Home, position: Position): void {
    const trail = extendTrail(home.trail, position);
    if (trail === home.trail) {
      return;
    }
    this.storage.set({...home, trail});
    this.store.setState({trail});
    if (performance.now() - this.lastSaveTimeMs >= TRAIL_SAVE_INTERVAL_MS) {
      this.save();
    }
  }

  private setHome({lat, lon}: Position, trail: Position[]): void {
    if (this.deviceId !== null) {
      this.storage.set({
        deviceId: this.deviceId,
        position: {lat, lon},
        setAtMs: Date.now(),
        trail,
      });
      this.publishHome();
      this.save();
    }
  }

  private publishHome(): void {
    const home = this.storage.get(this.deviceId);
    this.store.setState({
      homePosition: home?.position ?? null,
      trail: home?.trail ?? [],
      unconfirmedDistanceM: null,
    });
  }

  private save(): void {
    // Before `restore` there is nothing to save, and saving would erase the stored value.
    if (this.deviceId !== null) {
      this.lastSaveTimeMs = performance.now();
      this.storage.save();
    }
  }
}
