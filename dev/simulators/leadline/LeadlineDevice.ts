import type {ByteTransport} from '../../../adapters/transport';
import {type DeviceAddress, getFeatureAccess} from '../../../models/device';
import type {Unsubscribe} from '../../../models/emitter';
import type {Message} from '../../../protocols/leadline/messages';
import {PHYSICS_STEP_MS} from '../BoatPhysics';
import type {SimulatedDevice, SimulationContext} from '../SimulatedDevice';
import {AppConnection} from './AppConnection';
import type {DeviceModel} from './deviceModels';
import {DeviceState} from './DeviceState';
import {type CommandMessage, executeCommand, isCommand} from './executeCommand';
import {Refusal, refuseUnless} from './refuseUnless';

const STATUS_INTERVAL_MS = 1000;
const RESTART_DURATION_MS = 2000;

/** A boat or sonar that speaks the Leadline protocol to one app at a time. */
export class LeadlineDevice extends DeviceState implements SimulatedDevice {
  readonly endpoints: SimulatedDevice['endpoints'];
  /** What the app connects to. */
  readonly address: DeviceAddress;
  isReachable = true;

  private connection: AppConnection | null = null;
  private hasHandshake = false;
  private isSonarStreaming = false;
  private droppedAcknowledgementType: CommandMessage['type'] | null = null;
  private shouldDisconnect: ((command: CommandMessage) => boolean) | null =
    null;
  private cancelPhysics: Unsubscribe | null = null;
  private restartTimer?: ReturnType<typeof setTimeout>;

  constructor(model: DeviceModel, context: SimulationContext) {
    super(model, context);
    const {endpoint} = model;
    this.endpoints = [endpoint];
    this.address = {
      protocol: 'leadline',
      endpoint:
        endpoint.type === 'ble'
          ? {type: 'ble', peripheralId: endpoint.peripheralId}
          : endpoint,
    };
    this.boat.waypointReached.subscribe(() => this.sendStatus());
    this.sonar.onFrame(frame => {
      const {limitedBandwidth} = context.failures.getState();
      this.connection?.sendFrame(frame, limitedBandwidth);
    });
  }

  get isConnected(): boolean {
    return this.connection !== null;
  }

  accept(transport: ByteTransport): void {
    this.disconnect();
    const connection = new AppConnection(transport, (message, sequence) =>
      this.handleMessage(message, sequence),
    );
    connection.addCleanup(() => {
      this.connection = null;
      this.hasHandshake = false;
      this.isSonarStreaming = false;
      this.firmware.discard();
      this.updatePhysicsTask();
    });
    this.connection = connection;
    this.updatePhysicsTask();
  }

  /** Closes the connection; a mission continues. */
  disconnect(): void {
    this.connection?.close();
  }

  /** Disconnects once, instead of executing the first command that matches `predicate`. */
  disconnectOnCommand(predicate: (command: CommandMessage) => boolean): void {
    this.shouldDisconnect = predicate;
  }

  /** Executes the next command of `type` and sends no reply to it. */
  dropAcknowledgement(type: CommandMessage['type']): void {
    this.droppedAcknowledgementType = type;
  }

  /** Sends a status without waiting for the interval. */
  sendStatus(): void {
    if (this.hasHandshake) {
      const status = this.getStatus();
      void this.connection?.sendMessage({type: 'status', status});
    }
  }

  dispose(): void {
    this.disconnect();
    this.cancelPhysics?.();
    this.cancelPhysics = null;
    clearTimeout(this.restartTimer);
  }

  private handleMessage(message: Message, sequence: number): void {
    if (message.type === 'hello') {
      this.handleHello();
    } else if (message.type === 'joystick') {
      this.receivedCommands.push(message);
      this.boat.setJoystick(message.throttle, message.steering);
    } else if (isCommand(message)) {
      this.handleCommand(message, sequence);
    }
  }

  private handleHello(): void {
    if (!this.hasHandshake) {
      this.hasHandshake = true;
      this.connection?.addCleanup(
        this.context.clock.scheduleInterval(
          () => this.sendStatus(),
          STATUS_INTERVAL_MS,
        ),
      );
    }
    this.publishInfo();
    this.sendStatus();
  }

  /** Sends the information, and starts the echo stream once the sonar is unlocked. */
  private publishInfo(): void {
    const {connection, info} = this;
    void connection?.sendMessage({type: 'info', info});
    if (
      getFeatureAccess(info, 'sonar') === 'active' &&
      !this.isSonarStreaming
    ) {
      this.isSonarStreaming = true;
      connection?.addCleanup(this.sonar.startStreaming());
    }
  }

  private handleCommand(command: CommandMessage, sequence: number): void {
    if (this.shouldDisconnect?.(command)) {
      this.shouldDisconnect = null;
      this.disconnect();
      return;
    }
    if (command.type !== 'routeChunk' && command.type !== 'routeSpeed') {
      this.receivedCommands.push(command);
    }
    const reply = this.answerCommand(command);
    let replyWrite: Promise<void> | undefined;
    if (this.droppedAcknowledgementType === command.type) {
      this.droppedAcknowledgementType = null;
    } else {
      replyWrite = this.connection?.sendMessage(reply, sequence);
    }
    if (command.type === 'firmwareCommit' && reply.type === 'acknowledgement') {
      void this.restartAfter(replyWrite);
    }
  }

  /** Reports the new state before the reply, so that the app has it when the command resolves. */
  private answerCommand(
    command: CommandMessage,
  ): Message<'acknowledgement' | 'refusal'> {
    try {
      const {refusal} = this.context.failures.getState();
      refuseUnless(!refusal || command.type === 'abort', 'busy');
      executeCommand(this, command);
    } catch (error) {
      if (error instanceof Refusal) {
        return {type: 'refusal', reason: error.reason, text: ''};
      }
      throw error;
    }
    if (command.type === 'activate') {
      this.publishInfo();
    } else if (
      !['routeChunk', 'routeSpeed', 'firmwareChunk'].includes(command.type)
    ) {
      this.sendStatus();
    }
    return {type: 'acknowledgement'};
  }

  private async restartAfter(replyWrite?: Promise<void>): Promise<void> {
    this.isReachable = false;
    this.restartTimer = setTimeout(() => {
      this.isReachable = true;
    }, RESTART_DURATION_MS);
    await replyWrite;
    this.disconnect();
  }

  /** The physics runs while an app is connected, and afterwards until the boat is at rest. */
  private updatePhysicsTask(): void {
    const isNeeded =
      this.isConnected || !(this.boat.isAtRest || this.boat.isCruising);
    if (isNeeded) {
      this.cancelPhysics ??= this.context.clock.scheduleInterval(() => {
        this.step();
        this.updatePhysicsTask();
      }, PHYSICS_STEP_MS);
    } else {
      this.cancelPhysics?.();
      this.cancelPhysics = null;
    }
  }
}
