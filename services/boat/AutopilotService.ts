import {createStore} from 'zustand/vanilla';

import type {AutopilotState, BoatStatus} from '../../models/boatStatus';
import {isUnanswered} from '../../models/deviceCommand';
import {Emitter} from '../../models/emitter';
import {isSessionExpired} from '../../models/home';
import {
  computeProgress,
  isAutopilotActive,
  type Mission,
  type MissionProgress,
} from '../../models/mission';
import {toPosition} from '../../models/position';
import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import {StoredValue} from '../core/StoredValue';
import {AbortSender} from './AbortSender';
import {missionSchema} from './storedSchemas';

/** A status can be older than the acknowledgement before it, so one that contradicts it is ignored this long. */
const STATUS_LAG_MS = 2500;

/** `stopping` lasts until the boat acknowledges abort; `checking`, until its state is known. */
export type MissionPhase =
  'idle' | 'starting' | 'checking' | 'running' | 'paused' | 'stopping';

export interface AutopilotServiceState {
  /** Null exactly when `phase` is `idle`. */
  mission: Mission | null;
  phase: MissionPhase;
  progress: MissionProgress | null;
}

export interface MissionEnd {
  mission: Mission;
  /** `stopped` is the angler's Stop; `interrupted` is any other early end, such as the boat's failsafe. */
  outcome: 'arrived' | 'stopped' | 'interrupted';
}

/** Runs one mission and mirrors the boat's autopilot, whose status has the last word. */
export class AutopilotService {
  readonly store = createStore<AutopilotServiceState>(() => ({
    mission: null,
    phase: 'idle',
    progress: null,
  }));
  private readonly missionEnds = new Emitter<MissionEnd>();
  readonly onMissionEnd = this.missionEnds.subscribe;

  private readonly abortSender: AbortSender;
  private readonly storedMission: StoredValue<Mission>;
  private expectation: {state: AutopilotState; untilMs: number} | null = null;
  /** True while `arrived` may still be the result of the previous mission. */
  private isArrivalStale = false;

  constructor(private readonly dependencies: CoreServices & DeviceServices) {
    const {adapters, connections, disposer} = dependencies;
    this.abortSender = new AbortSender(dependencies);
    this.storedMission = new StoredValue(
      adapters.keyValue,
      'mission',
      missionSchema,
    );
    disposer.add(this.abortSender.onAcknowledged(id => this.handleAbort(id)));
    disposer.add(
      connections.onStatus(({kind, status}) => {
        const {boat} = connections.store.getState();
        if (kind === 'boat' && boat) {
          this.handleStatus(boat.device.id, status);
        }
      }),
    );
  }

  /** Returns the mission during which the app was closed. */
  async restore(): Promise<Mission | null> {
    await this.abortSender.restore();
    const mission = await this.storedMission.load();
    if (!mission || isSessionExpired(mission.startedAtMs)) {
      return null;
    }
    const isStopping = this.abortSender.isPending(mission.deviceId);
    this.store.setState({mission, phase: isStopping ? 'stopping' : 'checking'});
    return mission;
  }

  isBusy(deviceId: string): boolean {
    const {phase} = this.store.getState();
    return phase !== 'idle' || this.abortSender.isPending(deviceId);
  }

  /** Uploads and starts `mission`. Rejects with a `CommandError`; a Stop in between cancels it. */
  async start(mission: Mission): Promise<void> {
    const {connections} = this.dependencies;
    const {waypoints} = mission;
    const isStarting = (): boolean => {
      const current = this.store.getState();
      return current.mission === mission && current.phase === 'starting';
    };
    const progress = computeProgress(waypoints, {
      position: waypoints[0],
      waypointIndex: 1,
      speedMps: null,
    });
    this.store.setState({mission, phase: 'starting', progress});
    this.isArrivalStale =
      connections.store.getState().boat?.status?.autopilotState === 'arrived';
    let isGoSent = false;
    try {
      await Promise.all([
        connections.send('boat', {type: 'uploadRoute', waypoints}),
        this.storedMission.save(mission),
      ]);
      if (isStarting()) {
        isGoSent = true;
        await this.sendTransition(mission, 'go', 'running');
        this.isArrivalStale = false;
      }
    } catch (error) {
      if (!isStarting()) {
        return;
      }
      if (!isGoSent || !isUnanswered(error)) {
        this.dismiss();
        throw error;
      }
      // Without an answer to `go` the boat may be under way: Stop stays on screen, and the next status decides.
      this.store.setState({phase: 'checking'});
    }
  }

  /** Rejects with a `CommandError`. */
  async pause(): Promise<void> {
    const {mission, phase} = this.store.getState();
    if (mission && phase === 'running') {
      await this.sendTransition(mission, 'pause', 'paused');
    }
  }

  /** Rejects with a `CommandError`. */
  async resume(): Promise<void> {
    const {mission, phase} = this.store.getState();
    if (mission && phase === 'paused') {
      await this.sendTransition(mission, 'resume', 'running');
    }
  }

  /** Works without a link too: abort is then the first command after reconnecting. */
  stop(): void {
    const {mission} = this.store.getState();
    if (mission) {
      this.abortSender.request(mission.deviceId);
      this.store.setState({phase: 'stopping'});
    }
  }

  /** Forgets the mission without telling the boat. An unacknowledged abort stays pending. */
  dismiss(): void {
    this.store.setState(this.store.getInitialState());
    this.storedMission.save(null);
  }

  private async sendTransition(
    mission: Mission,
    type: 'go' | 'pause' | 'resume',
    state: 'running' | 'paused',
  ): Promise<void> {
    await this.dependencies.connections.send('boat', {type});
    const current = this.store.getState();
    if (current.mission === mission && current.phase !== 'stopping') {
      this.expectState(state);
      this.store.setState({phase: state});
    }
  }

  private expectState(state: AutopilotState): void {
    this.expectation = {state, untilMs: performance.now() + STATUS_LAG_MS};
  }

  private isOutdated(state: AutopilotState): boolean {
    const {expectation} = this;
    if (
      expectation &&
      expectation.state !== state &&
      performance.now() < expectation.untilMs
    ) {
      return true;
    }
    this.expectation = null;
    return false;
  }

  private handleAbort(deviceId: string): void {
    this.expectState('aborted');
    if (this.store.getState().mission?.deviceId === deviceId) {
      this.endMission('stopped');
    }
  }

  private handleStatus(deviceId: string, status: BoatStatus): void {
    const {mission, phase} = this.store.getState();
    if (mission && mission.deviceId !== deviceId) {
      this.dismiss();
    }
    const state = status.autopilotState;
    if (
      phase === 'starting' ||
      this.abortSender.isPending(deviceId) ||
      this.isOutdated(state)
    ) {
      return;
    }
    if (isAutopilotActive(state)) {
      this.isArrivalStale = false;
      this.followMission(deviceId, state, status);
    } else {
      const hasArrived = state === 'arrived' && !this.isArrivalStale;
      this.endMission(hasArrived ? 'arrived' : 'interrupted');
    }
  }

  private followMission(
    deviceId: string,
    phase: MissionPhase,
    status: BoatStatus,
  ): void {
    let {mission, progress} = this.store.getState();
    if (!mission) {
      mission = {
        deviceId,
        kind: 'unknown',
        name: null,
        waypoints: [],
        startedAtMs: Date.now(),
      };
      this.storedMission.save(mission);
    }
    const position = toPosition(status);
    if (position) {
      progress = computeProgress(mission.waypoints, {...status, position});
    }
    this.store.setState({mission, phase, progress});
  }

  private endMission(outcome: MissionEnd['outcome']): void {
    const {mission} = this.store.getState();
    if (mission) {
      this.dismiss();
      this.missionEnds.emit({mission, outcome});
    }
  }
}
