import {createStore} from 'zustand/vanilla';

import {
  DEVICE_KINDS,
  type Device,
  type DeviceKind,
  type ProtocolId,
} from '../../models/device';
import {Emitter, type Unsubscribe} from '../../models/emitter';
import {logEvent, logWarning} from '../../models/log';
import type {Lifecycle} from '../core/Lifecycle';
import type {DeviceTable} from '../database/DeviceTable';
import {ConnectionSession} from './ConnectionSession';
import type {MonitoredLink} from './MonitoredLink';
import {isConnected} from './selectors';
import type {
  ConnectedEvent,
  Connections,
  DisconnectedEvent,
  FrameEvent,
  StatusEvent,
} from './types';

interface Dependencies {
  lifecycle: Lifecycle;
  devices: DeviceTable;
  createLink(protocol: ProtocolId): MonitoredLink;
  isLinkRequired(deviceId: string): boolean;
}

/** Holds one session of each kind and one candidate to replace it, and publishes their state and events. */
export class SessionRegistry {
  readonly store = createStore<Connections>(() => ({boat: null, sonar: null}));
  readonly candidateStore = createStore<Connections>(() => ({
    boat: null,
    sonar: null,
  }));
  readonly frames = new Emitter<FrameEvent>();
  readonly statuses = new Emitter<StatusEvent>();
  readonly connected = new Emitter<ConnectedEvent>();
  readonly disconnected = new Emitter<DisconnectedEvent>();

  private readonly sessions = new Map<DeviceKind, ConnectionSession>();
  private readonly candidates = new Map<DeviceKind, ConnectionSession>();
  private readonly subscriptions: Unsubscribe[];

  constructor(private readonly dependencies: Dependencies) {
    this.subscriptions = [
      this.store.subscribe((next, previous) =>
        this.emitConnected(next, previous),
      ),
      dependencies.lifecycle.onSuspendedChange(isSuspended =>
        this.sessions.forEach(session => session.setSuspended(isSuspended)),
      ),
      dependencies.lifecycle.store.subscribe(({isForeground}, previous) => {
        if (isForeground !== previous.isForeground) {
          this.sessions.forEach(session =>
            isForeground ? session.retryIfLost() : session.saveLastReading(),
          );
        }
      }),
    ];
  }

  getSession(kind: DeviceKind): ConnectionSession | undefined {
    return this.sessions.get(kind);
  }

  /** Searches the candidates too. */
  findSession(
    predicate: (device: Device) => boolean,
  ): ConnectionSession | undefined {
    return [...this.sessions.values(), ...this.candidates.values()].find(
      session => predicate(session.connection.device),
    );
  }

  /** Disconnects any other device of the same kind. */
  getOrCreateSession(device: Device): ConnectionSession {
    const {kind} = device;
    const existingSession = this.sessions.get(kind);
    if (existingSession?.connection.device.id === device.id) {
      this.discardCandidate(kind);
      return existingSession;
    }
    this.disconnect(kind);
    const session = this.createSession(device);
    this.sessions.set(kind, session);
    return session;
  }

  getOrCreateCandidate(device: Device): ConnectionSession {
    const existingCandidate = this.candidates.get(device.kind);
    if (existingCandidate?.connection.device.id === device.id) {
      return existingCandidate;
    }
    this.discardCandidate(device.kind);
    const candidate = this.createSession(device);
    this.candidates.set(device.kind, candidate);
    return candidate;
  }

  discardCandidate(kind: DeviceKind): void {
    this.candidates.get(kind)?.release();
    this.candidates.delete(kind);
    if (this.candidateStore.getState()[kind]) {
      this.candidateStore.setState({[kind]: null});
    }
  }

  disconnect(kind: DeviceKind): void {
    this.discardCandidate(kind);
    const session = this.sessions.get(kind);
    if (!session) {
      return;
    }
    logEvent(`The user closed the ${kind}'s link`);
    session.saveLastReading();
    session.release();
    this.sessions.delete(kind);
    this.store.setState({[kind]: null});
    if (session.wasLost || isConnected(session.connection)) {
      this.disconnected.emit({kind, reason: 'user'});
    }
  }

  disconnectDevice(id: string): void {
    for (const kind of DEVICE_KINDS) {
      if (this.sessions.get(kind)?.connection.device.id === id) {
        this.disconnect(kind);
      } else if (this.candidates.get(kind)?.connection.device.id === id) {
        this.discardCandidate(kind);
      }
    }
  }

  closeWithoutRetries(): void {
    this.sessions.forEach(session => session.closeWithoutRetries());
  }

  dispose(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    DEVICE_KINDS.forEach(kind => this.discardCandidate(kind));
    this.sessions.forEach(session => session.release());
    this.sessions.clear();
  }

  /** A candidate that has connected replaces the session of its kind. */
  private publishConnection(session: ConnectionSession): void {
    const {connection} = session;
    const {kind} = connection.device;
    if (this.candidates.get(kind) === session) {
      if (!isConnected(connection)) {
        this.candidateStore.setState({[kind]: connection});
        return;
      }
      this.candidates.delete(kind);
      this.disconnect(kind);
      this.sessions.set(kind, session);
    }
    this.store.setState({[kind]: connection});
  }

  private createSession(device: Device): ConnectionSession {
    const {kind} = device;
    const session: ConnectionSession = new ConnectionSession(device, {
      createLink: this.dependencies.createLink,
      isSuspended: () => this.dependencies.lifecycle.isSuspended(),
      isLinkRequired: () =>
        this.sessions.get(kind) === session &&
        this.dependencies.isLinkRequired(device.id),
      saveDevice: changedDevice => this.saveInBackground(changedDevice),
      onChange: () => this.publishConnection(session),
      onFrame: frame => this.frames.emit({kind, frame}),
      onStatus: status => this.statuses.emit({kind, status}),
      onLost: () => this.disconnected.emit({kind, reason: 'lost'}),
    });
    return session;
  }

  /** A full disk must not cost the link to a boat on the water, and the device reports these fields again. */
  private saveInBackground(device: Device): void {
    this.dependencies.devices
      .save(device)
      .catch(error => logWarning(`Saving device ${device.id} failed`, error));
  }

  private emitConnected(next: Connections, previous: Connections): void {
    for (const kind of DEVICE_KINDS) {
      if (isConnected(next[kind]) && !isConnected(previous[kind])) {
        const isReconnection = this.sessions.get(kind)?.wasLost ?? false;
        this.connected.emit({kind, isReconnection});
      }
    }
  }
}
