import {createStore} from 'zustand/vanilla';

import {type BaitRelease, isReleased} from '../../models/baitRelease';
import {areTripsBlocked} from '../../models/boatCheck';
import {CommandError, isUnanswered} from '../../models/deviceCommand';
import {Emitter} from '../../models/emitter';
import {logEvent, logWarning} from '../../models/log';
import {isOffPath, type Mission, MissionError} from '../../models/mission';
import {
  createMissionState,
  isOnMission,
  type MissionEnd,
  type MissionEvent,
  type MissionState,
} from '../../models/missionState';
import {toDeviceWaypoints, toMissionIndex} from '../../models/missionWaypoint';
import {toPosition} from '../../models/position';
import {reduceMission} from '../../models/reduceMission';
import type {DeviceServices} from '../connection';
import {isConnected} from '../connection/selectors';
import type {Connections} from '../connection/types';
import type {CoreServices} from '../core';
import {MissionStorage} from './MissionStorage';

export interface ConfirmedRelease extends BaitRelease {
  mission: Mission;
  startedAtMs: number;
  /** The best estimate of when the hopper opened. */
  timeMs: number;
  /** True for the one that leaves no release of `mission` unconfirmed. */
  isLast: boolean;
}

function getLinkedBoatId({boat}: Connections): string | null {
  return boat && isConnected(boat) ? boat.device.id : null;
}

/** Feeds `reduceMission` with each boat's events, and carries out what the resulting state requires. */
export class AutopilotService {
  /** One entry per boat, because a boat stays under way when the app connects another. */
  readonly store = createStore<{states: MissionState[]}>(() => ({states: []}));
  private readonly starts = new Emitter<{
    mission: Mission;
    startedAtMs: number;
  }>();
  /** Fires when the boat has the mission's waypoints and is sent `go`. */
  readonly onStart = this.starts.subscribe;
  private readonly missionEnds = new Emitter<MissionEnd & {deviceId: string}>();
  readonly onMissionEnd = this.missionEnds.subscribe;
  private readonly confirmedReleases = new Emitter<ConfirmedRelease>();
  readonly onRelease = this.confirmedReleases.subscribe;

  private readonly storage: MissionStorage;
  private isAbortInFlight = false;

  constructor(private readonly dependencies: CoreServices & DeviceServices) {
    const {adapters, connections, disposer} = dependencies;
    this.storage = new MissionStorage(adapters.keyValue);
    connections.setLinkRequirement(deviceId =>
      isOnMission(this.getMissionState(deviceId)),
    );
    disposer.add(connections.onConnected(() => this.sendPendingAbort()));
    disposer.add(
      connections.store.subscribe((next, previous) => {
        const deviceId = getLinkedBoatId(previous);
        if (deviceId !== null && deviceId !== getLinkedBoatId(next)) {
          this.dispatch({type: 'linkClosed'}, deviceId);
        }
      }),
    );
    disposer.add(
      connections.onStatus(({kind, status}) => {
        if (kind === 'boat') {
          const nowMs = performance.now();
          this.dispatch({type: 'statusReceived', status, nowMs});
        }
      }),
    );
  }

  async restore(): Promise<void> {
    this.store.setState({states: await this.storage.load()});
  }

  /** `deviceId` defaults to the boat of the current connection, here and in the other methods. */
  getMissionState(deviceId = this.getCurrentBoatId()): MissionState {
    return (
      this.store.getState().states.find(state => state.deviceId === deviceId) ??
      createMissionState(deviceId)
    );
  }

  dispatch(event: MissionEvent, deviceId = this.getCurrentBoatId()): void {
    const {states} = this.store.getState();
    const previous = this.getMissionState(deviceId);
    const next = reduceMission(previous, event);
    if (next.phase !== previous.phase || next.end) {
      const outcome = next.end
        ? `, ${next.end.outcome}, bait ${next.end.release}`
        : '';
      logEvent(
        `Mission ${previous.phase} → ${next.phase} on ${event.type}${outcome}`,
      );
    }
    this.setStates(
      states.includes(previous)
        ? states.map(state => (state === previous ? next : state))
        : [...states, next],
    );
    this.sendPendingAbort();
    this.emitReleases(previous, next.confirmedReleases);
    if (next.end) {
      this.missionEnds.emit({...next.end, deviceId});
    }
  }

  /** Uploads and starts `mission`. Rejects with a `CommandError`; a Stop in between cancels it. */
  async start(mission: Mission): Promise<void> {
    const {connections} = this.dependencies;
    const deviceId = this.getCurrentBoatId();
    const isCurrent = (): boolean => {
      const state = this.getMissionState(deviceId);
      return state.mission === mission && !state.stop;
    };
    const startedAtMs = Date.now();
    this.dispatch({type: 'startRequested', mission, startedAtMs});
    let isGoSent = false;
    try {
      await Promise.all([
        connections.send('boat', {
          type: 'uploadRoute',
          waypoints: toDeviceWaypoints(mission.waypoints),
          speedMps: mission.speedMps,
        }),
        this.storage.waitUntilSaved(),
      ]);
      if (this.getMissionState(deviceId).phase !== 'starting') {
        throw new CommandError('disconnected');
      }
      isGoSent = true;
      this.starts.emit({mission, startedAtMs});
      await this.sendTransition('go', 'running');
    } catch (error) {
      if (isCurrent()) {
        const mayBeRunning = isGoSent && isUnanswered(error);
        this.dispatch({type: 'startFailed', mayBeRunning}, deviceId);
        if (!mayBeRunning) {
          throw error;
        }
      }
    }
  }

  /** Rejects with a `CommandError`. */
  async pause(): Promise<void> {
    if (this.getMissionState().phase === 'running') {
      await this.sendTransition('pause', 'paused');
    }
  }

  /** Rejects with a `CommandError` or a `MissionError`. */
  async resume(): Promise<void> {
    const {mission, phase} = this.getMissionState();
    const {boat} = this.dependencies.connections.store.getState();
    if (phase !== 'paused') {
      return;
    }
    if (mission?.kind !== 'return' && areTripsBlocked(boat?.status)) {
      throw new MissionError('unsafeSettings');
    }
    if (mission && boat?.status) {
      const {status} = boat;
      const {waypoints} = mission;
      const waypointIndex = toMissionIndex(waypoints, status.waypointIndex);
      if (isOffPath(waypoints, {...status, waypointIndex})) {
        throw new MissionError(toPosition(status) ? 'offPath' : 'noFix');
      }
    }
    await this.sendTransition('resume', 'running');
  }

  /** Works without a link too: the app connects that boat, and abort is its first command. */
  stop(deviceId = this.getCurrentBoatId()): void {
    this.dispatch({type: 'stopRequested'}, deviceId);
    // A linked boat keeps the link until it has confirmed its own Stop; `shareBoatLink` then passes it on.
    const isLinkBusy =
      this.getMissionState().stop &&
      isConnected(this.dependencies.connections.store.getState().boat);
    if (this.getMissionState(deviceId).stop && !isLinkBusy) {
      this.reconnect(deviceId);
    }
  }

  /** Retries the link to a saved boat, in place of any other boat's. */
  async reconnect(deviceId: string): Promise<void> {
    const {connections, records} = this.dependencies;
    const {boat} = connections.store.getState();
    const device =
      boat?.device.id === deviceId
        ? boat.device
        : await records.devices
            .get(deviceId)
            .catch(error =>
              logWarning(`Failed to read device ${deviceId}`, error),
            );
    if (device) {
      connections.resume(device);
    }
  }

  remove(deviceId: string): void {
    const {states} = this.store.getState();
    this.setStates(states.filter(state => state.deviceId !== deviceId));
  }

  private getCurrentBoatId(): string {
    return this.dependencies.connections.store.getState().boat?.device.id ?? '';
  }

  /** Takes the state before the event, since the one after it may have ended the mission. */
  private emitReleases(
    {mission, releases, startedAtMs}: MissionState,
    confirmedReleases: BaitRelease[],
  ): void {
    if (!mission) {
      return;
    }
    const openCount = releases.filter(release => !isReleased(release)).length;
    confirmedReleases.forEach((release, index) =>
      this.confirmedReleases.emit({
        ...release,
        mission,
        startedAtMs,
        // A release during a link gap can be confirmed hours later; the start is nearer to it.
        timeMs: release.openPosition ? Date.now() : startedAtMs,
        isLast: index === openCount - 1,
      }),
    );
  }

  private setStates(states: MissionState[]): void {
    this.storage.save(states);
    this.store.setState({states});
  }

  private async sendTransition(
    type: 'go' | 'pause' | 'resume',
    phase: 'running' | 'paused',
  ): Promise<void> {
    const {deviceId, mission} = this.getMissionState();
    this.dispatch({type: 'commandSent'});
    await this.dependencies.connections.send('boat', {type});
    if (this.getMissionState(deviceId).mission === mission) {
      const nowMs = performance.now();
      this.dispatch({type: 'commandAcknowledged', phase, nowMs}, deviceId);
    }
  }

  /** Runs after every event and on every new link, so abort is resent until it is acknowledged. */
  private async sendPendingAbort(): Promise<void> {
    const {connections} = this.dependencies;
    const {deviceId, stop} = this.getMissionState();
    const isLinked = isConnected(connections.store.getState().boat);
    if (!stop || stop.isAcknowledged || !isLinked || this.isAbortInFlight) {
      return;
    }
    this.isAbortInFlight = true;
    const error = await connections.send('boat', {type: 'abort'}).then(
      () => null,
      (cause: CommandError) => cause,
    );
    this.isAbortInFlight = false;
    if (!error) {
      const nowMs = performance.now();
      this.dispatch({type: 'stopAcknowledged', nowMs}, deviceId);
    } else if (error.failure === 'timeout') {
      this.sendPendingAbort();
    }
  }
}
