import type {ByteTransport} from '../../adapters/transport';
import {CommandError, type RefusalReason} from '../../models/deviceCommand';
import {
  AcknowledgementTracker,
  type RequestKey,
  type RequestPolicy,
} from '../AcknowledgementTracker';
import {WriteQueue} from '../WriteQueue';
import {MavlinkEncoder} from './codec';
import {GROUND_STATION, MAV_RESULT} from './constants';
import type {Heartbeat} from './heartbeat';
import type {Message, OutgoingMessage, Sender} from './messages';
import {RefusalReasons} from './RefusalReasons';
import {runInBackground} from './runInBackground';

export const IDEMPOTENT_POLICY: RequestPolicy = {
  timeoutMs: 1200,
  maxAttemptCount: 3,
};

/** The explanation of a refusal arrives after the refusal. */
const REFUSAL_REASON_DELAY_MS = 600;

const REFUSAL_BY_RESULT = new Map<number, RefusalReason>([
  [MAV_RESULT.TEMPORARILY_REJECTED, 'busy'],
  [MAV_RESULT.UNSUPPORTED, 'unsupported'],
]);

interface StateChange {
  isAccepted: boolean;
  isApplied(heartbeat: Heartbeat): boolean;
}

/** Requests to one vehicle, matched with their replies. */
export class VehicleChannel {
  /** Broadcast until the handshake has found the vehicle. */
  vehicle: Sender = {systemId: 0, componentId: 0};
  isClosed = false;

  private readonly encoder = new MavlinkEncoder(GROUND_STATION);
  private readonly writeQueue: WriteQueue;
  private readonly tracker: AcknowledgementTracker<Message>;
  private readonly refusalReasons = new RefusalReasons();
  private readonly stateChanges = new Map<number, StateChange>();
  private readonly delayCancellers = new Set<() => void>();

  constructor(transport: Pick<ByteTransport, 'write'>) {
    this.writeQueue = new WriteQueue(transport);
    this.tracker = new AcknowledgementTracker(this.writeQueue);
  }

  /** For a message without a reply. A failed write shows as a closed or silent link. */
  post(message: OutgoingMessage): void {
    runInBackground(
      `Sending ${message.name}`,
      this.writeQueue.write(this.encode(message)),
    );
  }

  writeLatest(message: OutgoingMessage): Promise<void> {
    return this.writeQueue.writeLatest(this.encode(message));
  }

  /** Resolves with the reply that is passed to `resolve` under `key`. */
  request<Reply = Message>(
    key: RequestKey,
    message: OutgoingMessage,
    policy = IDEMPOTENT_POLICY,
  ): Promise<Reply> {
    const bytes = this.encode(message);
    return this.tracker.request({...policy, key, bytes}) as Promise<Reply>;
  }

  /** As `request`, with the message encoded as from `sender`. */
  requestAs<Reply = Message>(
    sender: Sender,
    key: RequestKey,
    message: OutgoingMessage,
    policy: RequestPolicy,
  ): Promise<Reply> {
    const bytes = new MavlinkEncoder(sender).encode(message);
    return this.tracker.request({...policy, key, bytes}) as Promise<Reply>;
  }

  resolve(key: RequestKey, reply: Message): void {
    this.tracker.resolve(key, reply);
  }

  /** Ends the retries of a pending request, which rejects with `cancelled`. */
  cancel(key: RequestKey): void {
    this.tracker.reject(key, new CommandError('cancelled'));
  }

  /** Rejects a refused command with the boat's own reason. */
  async sendCommand(
    command: number,
    params: number[],
    policy = IDEMPOTENT_POLICY,
  ): Promise<void> {
    const startMs = performance.now();
    const reply = await this.request(
      command,
      {name: 'COMMAND_LONG', command, params},
      policy,
    );
    if (reply.name === 'COMMAND_ACK' && reply.result !== MAV_RESULT.ACCEPTED) {
      await this.wait(REFUSAL_REASON_DELAY_MS);
      throw new CommandError(
        REFUSAL_BY_RESULT.get(reply.result) ?? 'other',
        this.refusalReasons.findFirstSince(startMs),
      );
    }
  }

  /** Ignores a refusal, but not a timeout. */
  async sendOptionalCommand(
    command: number,
    params: number[],
    policy = IDEMPOTENT_POLICY,
  ): Promise<void> {
    await this.request(
      command,
      {name: 'COMMAND_LONG', command, params},
      policy,
    );
  }

  /**
   * Replaces a pending `command`. An acknowledgement names only the command, so that of AUTO looks like that of HOLD;
   * the change therefore counts only when a heartbeat after the acknowledgement shows it.
   */
  changeState(
    command: number,
    params: number[],
    policy: RequestPolicy,
    isApplied: StateChange['isApplied'],
  ): Promise<void> {
    this.cancel(command);
    this.stateChanges.set(command, {isAccepted: false, isApplied});
    return this.sendCommand(command, params, policy);
  }

  /** Rejects with `disconnected` when the channel closes. */
  wait(durationMs: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        this.delayCancellers.delete(cancelWait);
        resolve();
      }, durationMs);
      const cancelWait = (): void => {
        clearTimeout(timer);
        reject(new CommandError('disconnected'));
      };
      this.delayCancellers.add(cancelWait);
      if (this.isClosed) {
        cancelWait();
      }
    });
  }

  handleMessage(message: Message): void {
    if (message.name === 'COMMAND_ACK') {
      const stateChange = this.stateChanges.get(message.command);
      if (stateChange && message.result === MAV_RESULT.ACCEPTED) {
        stateChange.isAccepted = true;
      } else {
        this.resolve(message.command, message);
      }
    } else if (message.name === 'HEARTBEAT') {
      for (const [command, {isAccepted, isApplied}] of this.stateChanges) {
        if (isAccepted && isApplied(message)) {
          this.stateChanges.delete(command);
          this.resolve(command, message);
        }
      }
    } else if (message.name === 'STATUSTEXT') {
      this.refusalReasons.add(message);
    }
  }

  close(): void {
    this.isClosed = true;
    this.tracker.close();
    this.delayCancellers.forEach(cancel => cancel());
  }

  /** A message without target fields ignores them. */
  private encode(message: OutgoingMessage): Uint8Array {
    const {systemId, componentId} = this.vehicle;
    const target = {
      target: systemId,
      targetSystem: systemId,
      targetComponent: componentId,
    };
    return this.encoder.encode({...target, ...message});
  }
}
