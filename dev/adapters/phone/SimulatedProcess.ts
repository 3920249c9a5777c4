import type {TransportAdapters} from '../../../adapters';
import type {ByteTransport} from '../../../adapters/transport';
import type {PhoneState, PhoneStore} from './phoneStore';
import {ProcessTimers} from './ProcessTimers';

/** How long a process stays awake once nothing keeps it running. */
const GRACE_MS = {android: 10_000, ios: 5000};
/** What iOS's `bluetooth-central` mode grants for each received packet. */
const BLUETOOTH_WAKE_MS = 10_000;

function isKeptRunning(state: PhoneState): boolean {
  if (state.isForeground) {
    return true;
  }
  return state.platform === 'android'
    ? state.service !== null
    : (state.hasLocationSession && state.permissions.location === 'granted') ||
        state.sound !== null;
}

/** When each platform lets the app's process run. A suspended process sends and receives nothing. */
export class SimulatedProcess {
  readonly timers = new ProcessTimers(() => this.areTimersRunning());

  private awakeUntilMs = -Infinity;
  private readonly transports = new Set<ByteTransport>();

  constructor(private readonly store: PhoneStore) {
    store.subscribe((state, previous) => {
      if (isKeptRunning(previous) && !isKeptRunning(state)) {
        this.stayAwake(GRACE_MS[state.platform]);
      }
      if (state.isKilled !== previous.isKilled) {
        this.timers.discardAll();
        this.transports.forEach(transport => transport.close());
        this.transports.clear();
      }
    });
  }

  isSuspended(): boolean {
    const state = this.store.getState();
    return (
      state.isKilled ||
      (!isKeptRunning(state) && performance.now() > this.awakeUntilMs)
    );
  }

  wrapTransports(adapters: TransportAdapters): TransportAdapters {
    return {
      ble: {
        scan: (...parameters) => adapters.ble.scan(...parameters),
        connect: async (...parameters) =>
          this.wrapTransport(await adapters.ble.connect(...parameters), true),
      },
      tcp: {
        connect: async (...parameters) =>
          this.wrapTransport(await adapters.tcp.connect(...parameters), false),
      },
      udp: {
        connect: async (...parameters) =>
          this.wrapTransport(await adapters.udp.connect(...parameters), false),
      },
    };
  }

  /** React Native's JavaTimerManager stops as the activity pauses, unless a headless task runs. RCTTiming never does. */
  private areTimersRunning(): boolean {
    const state = this.store.getState();
    return state.platform === 'android'
      ? isKeptRunning(state)
      : !this.isSuspended();
  }

  private stayAwake(durationMs: number): void {
    this.awakeUntilMs = Math.max(
      this.awakeUntilMs,
      performance.now() + durationMs,
    );
  }

  private wrapTransport(
    transport: ByteTransport,
    isBluetooth: boolean,
  ): ByteTransport {
    this.transports.add(transport);
    return {
      ...transport,
      write: bytes =>
        this.isSuspended() ? Promise.resolve() : transport.write(bytes),
      onData: listener =>
        transport.onData(bytes => {
          if (isBluetooth && this.store.getState().platform === 'ios') {
            this.stayAwake(BLUETOOTH_WAKE_MS);
            this.timers.fireOverdue();
          }
          if (!this.isSuspended()) {
            listener(bytes);
          }
        }),
      close: () => {
        this.transports.delete(transport);
        transport.close();
      },
    };
  }
}
