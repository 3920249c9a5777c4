import {createStore} from 'zustand/vanilla';

import {isUnderWay} from '../../models/boatStatus';
import {Emitter} from '../../models/emitter';
import {getDistanceM} from '../../models/geometry';
import {
  AT_HOME_DISTANCE_M,
  HOME_CONFIRMATION_DISTANCE_M,
  isSessionExpired,
  type Home,
} from '../../models/home';
import {toPosition, type Position} from '../../models/position';
import {extendTrail, trimTrail} from '../../models/trail';
import type {DeviceServices} from '../connection';
import {getFreshPosition} from '../connection/selectors';
import type {CoreServices} from '../core';
import type {DrivingService} from './DrivingService';
import {HomeStorage} from './HomeStorage';

/** After a longer time without a fix, the boat may have been taken to another swim. */
const MAX_FIX_INTERRUPTION_MS = 10 * 60 * 1000;
const CONFIRMATION_ALERT = {kind: 'homeUnconfirmed'} as const;

interface Dependencies extends CoreServices, DeviceServices {
  driving: DrivingService;
}

interface HomeState {
  homePosition: Position | null;
  trail: Position[];
  /** False from when the boat appears away from a doubtful Home until `move` or `confirm`. */
  isConfirmed: boolean;
}

/** Home of the boat that was connected last, and the trail that leads back to it. Only the angler moves a Home that the boat is away from. */
export class HomeService {
  readonly store = createStore<HomeState>(() => ({
    homePosition: null,
    trail: [],
    isConfirmed: true,
  }));
  private readonly relocations = new Emitter<void>();
  readonly onRelocate = this.relocations.subscribe;

  private readonly storage: HomeStorage;
  private deviceId: string | null = null;
  /** Epoch milliseconds, because `performance.now()` stands still while the phone sleeps. Null forces a check of Home. */
  private lastFixAtMs: number | null = null;
  /** Set when the angler drives off, which can be before the first position and before answering the question. */
  private launch: {position: Position | null} | null = null;
  /** The boats that were under way before they had a Home, whose position is therefore no Home. */
  private readonly departedDeviceIds = new Set<string>();

  constructor(private readonly dependencies: Dependencies) {
    const {adapters, connections, disposer, driving} = dependencies;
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
        if (this.store.getState().isConfirmed) {
          this.launch = null;
        }
      }),
    );
    disposer.add(
      connections.onStatus(({kind, status}) => {
        const position = toPosition(status);
        if (kind === 'boat' && position) {
          this.handleFix(position, isUnderWay(status));
        }
      }),
    );
    disposer.add(
      connections.onDisconnected(({kind, reason}) => {
        // The next connection asks again.
        if (kind === 'boat' && reason === 'user') {
          this.publishHome();
        }
      }),
    );
    disposer.add(
      driving.store.subscribe(({isDriving}) => {
        if (isDriving) {
          const {boat} = connections.store.getState();
          this.launch ??= {position: getFreshPosition(boat)};
        }
      }),
    );
    disposer.add(adapters.appState.onChange(() => this.storage.save()));
  }

  /** The boats that have a Home. */
  get deviceIds(): string[] {
    return this.storage.list().map(home => home.deviceId);
  }

  getHome(deviceId: string | null): Home | null {
    return this.storage.get(deviceId);
  }

  /** Null while Home is unconfirmed, or has not been compared with the boat's position since an interruption. */
  getVerifiedPosition(): Position | null {
    const {homePosition, isConfirmed} = this.store.getState();
    return isConfirmed && !this.isCheckDue() ? homePosition : null;
  }

  /** An expired Home is kept, but shown only once its boat is connected or on a mission. */
  async restore(missionDeviceId: string | null): Promise<void> {
    await this.storage.load();
    const newest = this.storage
      .list()
      .findLast(home => !isSessionExpired(home.setAtMs));
    this.selectBoat(missionDeviceId ?? newest?.deviceId ?? null);
  }

  listHomes(): Home[] {
    return this.storage.list();
  }

  /** Adds the Homes of a backup while no boat is connected. */
  async mergeHomes(homes: Home[]): Promise<void> {
    await this.storage.merge(homes);
    this.selectBoat(null);
    await this.restore(null);
  }

  /** Does nothing before a boat has been connected. */
  move(position: Position): void {
    this.setHome(position, this.store.getState().trail);
  }

  /** Moves Home to where the angler drove off, or else to the boat. False without a position for that. */
  moveToLaunch(): boolean {
    const {boat} = this.dependencies.connections.store.getState();
    const position = this.launch
      ? (this.launch.position ?? boat?.trackOrigin)
      : getFreshPosition(boat);
    if (position) {
      this.setHome(position, trimTrail(this.store.getState().trail, position));
    }
    return Boolean(position);
  }

  /** Starts again from `boatPosition`, without the trail to the previous Home. */
  relocate(boatPosition: Position): void {
    this.setHome(boatPosition, [boatPosition]);
    this.relocations.emit();
  }

  confirm(): void {
    const {homePosition} = this.store.getState();
    if (homePosition) {
      this.move(homePosition);
    }
  }

  remove(deviceId: string): void {
    this.storage.remove(deviceId);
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
      this.lastFixAtMs = null;
      this.publishHome();
    }
  }

  private handleFix(position: Position, isBoatUnderWay: boolean): void {
    const home = this.getHome(this.deviceId);
    if (!home) {
      this.setFirstHome(isBoatUnderWay);
      return;
    }
    const distanceM = getDistanceM(home.position, position);
    const isExpired = isSessionExpired(home.setAtMs);
    const {isConfirmed} = this.store.getState();
    const isDoubtful =
      !isConfirmed ||
      (this.isCheckDue() &&
        (isExpired || distanceM > HOME_CONFIRMATION_DISTANCE_M));
    if (distanceM <= AT_HOME_DISTANCE_M && (isDoubtful || isExpired)) {
      this.setHome(home.position, [position]);
      return;
    }
    // A boat that is under way has left from a recent Home. The question about an expired one waits until it stops.
    if (isDoubtful && !isBoatUnderWay) {
      this.requestConfirmation(distanceM);
    }
    this.lastFixAtMs = isDoubtful && isExpired ? null : Date.now();
    this.recordPosition(home, position);
  }

  private isCheckDue(): boolean {
    return (
      this.lastFixAtMs === null ||
      Math.abs(Date.now() - this.lastFixAtMs) > MAX_FIX_INTERRUPTION_MS
    );
  }

  private requestConfirmation(distanceM: number): void {
    this.store.setState({isConfirmed: false});
    this.dependencies.alerts.raise({
      ...CONFIRMATION_ALERT,
      severity: 'warning',
      distanceM: Math.round(distanceM),
      hasLeftLaunch: this.launch !== null,
    });
  }

  private setFirstHome(isBoatUnderWay: boolean): void {
    if (this.deviceId === null || this.departedDeviceIds.has(this.deviceId)) {
      return;
    }
    if (isBoatUnderWay) {
      this.departedDeviceIds.add(this.deviceId);
      return;
    }
    // The angler may have driven off while the position filter confirmed the first fix.
    const origin =
      this.dependencies.connections.store.getState().boat?.trackOrigin;
    if (origin) {
      this.setHome(origin, [origin]);
    }
  }

  private recordPosition(home: Home, position: Position): void {
    const trail = extendTrail(home.trail, position);
    if (trail === home.trail) {
      return;
    }
    this.storage.set({...home, trail});
    this.store.setState({trail});
    this.storage.saveThrottled();
  }

  private setHome(position: Position, trail: Position[]): void {
    const {deviceId} = this;
    if (deviceId !== null) {
      const {lat, lon} = position;
      this.storage.set({
        deviceId,
        position: {lat, lon},
        setAtMs: Date.now(),
        trail,
      });
      this.lastFixAtMs = Date.now();
      this.publishHome();
      this.storage.save();
    }
  }

  private publishHome(): void {
    const home = this.getHome(this.deviceId);
    this.dependencies.alerts.clear(CONFIRMATION_ALERT);
    this.store.setState({
      homePosition: home?.position ?? null,
      trail: home?.trail ?? [],
      isConfirmed: true,
    });
  }
}
