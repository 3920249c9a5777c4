import {z} from 'zod';
import {createStore} from 'zustand/vanilla';

import {getDistanceM} from '../../models/geometry';
import {
  HOME_CONFIRMATION_DISTANCE_M,
  isSessionExpired,
  type Home,
} from '../../models/home';
import {toPosition, type Position} from '../../models/position';
import {extendTrail} from '../../models/trail';
import type {DeviceServices} from '../connection';
import {getFreshPosition} from '../connection/selectors';
import type {CoreServices} from '../core';
import type {AutopilotService} from './AutopilotService';
import {positionSchema, StoredValue} from './StoredValue';

const TRAIL_SAVE_INTERVAL_MS = 5000;
/** A link that comes back within this time continues the same trip. */
const MAX_TRIP_INTERRUPTION_MS = 10 * 60 * 1000;
/** During a trip an expired Home is renewed only this close to it, never out on the lake. */
const RENEWAL_DISTANCE_M = 10;

const storedHomeSchema = z.object({
  home: z.object({
    deviceId: z.string(),
    position: positionSchema,
    setAtMs: z.number(),
  }),
  trail: z.array(positionSchema),
});

export interface HomeState {
  homePosition: Position | null;
  /** The boat's outbound path, oldest point first, with loops cut. */
  trail: Position[];
  /** Set when the boat connected far from Home, until `move` or `confirm` answers it. */
  unconfirmedDistanceM: number | null;
}

interface Dependencies extends CoreServices, DeviceServices {
  autopilot: AutopilotService;
}

/** Home and the trail that leads back to it. */
export class HomeService {
  readonly store = createStore<HomeState>(() => ({
    homePosition: null,
    trail: [],
    unconfirmedDistanceM: null,
  }));

  private home: Home | null = null;
  private lastFixAtMs: number | null = null;
  private lastSaveTimeMs = -Infinity;
  private readonly storedHome: StoredValue<z.infer<typeof storedHomeSchema>>;

  constructor(private readonly dependencies: Dependencies) {
    const {adapters, connections, disposer} = dependencies;
    this.storedHome = new StoredValue(
      adapters.keyValue,
      'home',
      storedHomeSchema,
    );
    disposer.add(
      connections.onConnected(({kind, isReconnection}) => {
        if (kind === 'boat' && !isReconnection) {
          this.lastFixAtMs = null;
        }
      }),
    );
    disposer.add(
      connections.onStatus(({kind, status}) => {
        const position = toPosition(status);
        if (kind === 'boat' && position) {
          this.handleFix(position);
        }
      }),
    );
    disposer.add(adapters.appState.onChange(() => this.save()));
  }

  get deviceId(): string | undefined {
    return this.home?.deviceId;
  }

  /** An expired Home is restored only for a mission that started from it and may still be running. */
  async restore(hasMission: boolean): Promise<void> {
    const stored = await this.storedHome.load();
    if (stored && (hasMission || !isSessionExpired(stored.home.setAtMs))) {
      this.home = stored.home;
      this.store.setState({
        homePosition: stored.home.position,
        trail: stored.trail,
      });
    }
  }

  /** Does nothing before a boat has been connected. */
  move(position: Position): void {
    const {boat} = this.dependencies.connections.store.getState();
    const deviceId = boat?.device.id ?? this.deviceId;
    if (deviceId) {
      this.setHome(deviceId, position, this.store.getState().trail);
    }
  }

  /** Starts afresh at the boat's position; does nothing without a fix. */
  moveToBoat(): void {
    const {boat} = this.dependencies.connections.store.getState();
    const position = getFreshPosition(boat);
    if (boat && position) {
      this.setHome(boat.device.id, position, [position]);
    }
  }

  confirm(): void {
    this.store.setState({unconfirmedDistanceM: null});
  }

  clear(): void {
    this.home = null;
    this.store.setState(this.store.getInitialState());
    this.storedHome.save(null);
  }

  private handleFix(position: Position): void {
    const nowMs = Date.now();
    const isNewTrip =
      this.lastFixAtMs === null ||
      Math.abs(nowMs - this.lastFixAtMs) > MAX_TRIP_INTERRUPTION_MS;
    this.lastFixAtMs = nowMs;

    const {boat} = this.dependencies.connections.store.getState();
    if (!this.home || this.home.deviceId !== boat?.device.id) {
      this.moveToBoat();
      return;
    }
    const distanceM = getDistanceM(this.home.position, position);
    const {mission} = this.dependencies.autopilot.store.getState();
    const hasLeftFromHome = mission !== null && mission.kind !== 'unknown';
    const canRenew = isNewTrip || distanceM <= RENEWAL_DISTANCE_M;
    if (!hasLeftFromHome && canRenew && isSessionExpired(this.home.setAtMs)) {
      this.moveToBoat();
      return;
    }
    if (isNewTrip) {
      const isFar = distanceM > HOME_CONFIRMATION_DISTANCE_M;
      this.store.setState({
        unconfirmedDistanceM: isFar && !mission ? distanceM : null,
      });
    }
    this.recordPosition(position);
  }

  private recordPosition(position: Position): void {
    const {trail} = this.store.getState();
    const extendedTrail = extendTrail(trail, position);
    if (extendedTrail === trail) {
      return;
    }
    this.store.setState({trail: extendedTrail});
    if (performance.now() - this.lastSaveTimeMs >= TRAIL_SAVE_INTERVAL_MS) {
      this.save();
    }
  }

  private setHome(
    deviceId: string,
    {lat, lon}: Position,
    trail: Position[],
  ): void {
    this.home = {deviceId, position: {lat, lon}, setAtMs: Date.now()};
    this.store.setState({
      homePosition: this.home.position,
      trail,
      unconfirmedDistanceM: null,
    });
    this.save();
  }

  private save(): void {
    if (this.home) {
      this.lastSaveTimeMs = performance.now();
      const {trail} = this.store.getState();
      this.storedHome.save({home: this.home, trail});
    }
  }
}
