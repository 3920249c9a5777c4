import type {Unsubscribe} from '../../../../models/emitter';
import {
  createMavlinkDecoder,
  MavlinkEncoder,
  type DecodedMessage,
} from '../../../../protocols/mavlink/codec';
import {MAV_CMD, MAV_RESULT} from '../../../../protocols/mavlink/constants';
import {
  DRONEBRIDGE_BLE_PROFILE,
  DRONEBRIDGE_TCP_ENDPOINT,
  DRONEBRIDGE_UDP_ENDPOINT,
} from '../../../../protocols/mavlink/endpoints';
import {
  MESSAGE_NAMES_BY_ID,
  type Message,
  type MessageName,
  type OutgoingMessage,
} from '../../../../protocols/mavlink/messages';
import {PHYSICS_STEP_MS} from '../../BoatPhysics';
import type {BleAdvertisement, SimulationContext} from '../../SimulatedDevice';
import {HardwareDevice} from '../HardwareDevice';
import {createTelemetry} from './createTelemetry';
import {executeCommand} from './executeCommand';
import {MissionServer} from './MissionServer';
import {SimulatedRover} from './SimulatedRover';

const HEARTBEAT_INTERVAL_MS = 1000;
const REQUEST_INTERVAL_MS = 1000;
const BOOT_DURATION_MS = 5000;
const ADVERTISEMENT: BleAdvertisement = {
  type: 'ble',
  peripheralId: 'simulated-dronebridge',
  name: 'DroneBridge',
  serviceUuid: DRONEBRIDGE_BLE_PROFILE.serviceUuid,
  rssi: -63,
};

/** An ArduPilot boat behind a DroneBridge, with free servo outputs 9 and 10 and its lights on relay 0. */
export class ArduPilotBoat extends HardwareDevice {
  readonly maxUdpClientCount = 8;
  readonly rover = new SimulatedRover(this.context.failures);
  readonly receivedMessages: DecodedMessage[] = [];
  /** Lets a test lose chosen messages on their way to the boat, or from it. */
  shouldDropMessage: (message: DecodedMessage | OutgoingMessage) => boolean =
    () => false;

  private readonly encoder = new MavlinkEncoder({systemId: 1, componentId: 1});
  private missionServer = new MissionServer(this.rover.mission);
  private readonly streamedNames = new Set<MessageName>();
  private remainingBootMs = 0;
  private cancelPhysics: Unsubscribe | null = null;

  constructor(context: SimulationContext) {
    super(
      'mavlink',
      [DRONEBRIDGE_UDP_ENDPOINT, DRONEBRIDGE_TCP_ENDPOINT, ADVERTISEMENT],
      context,
    );
    const {texts, modeChanges} = this.rover;
    texts.subscribe(text => this.send([{name: 'STATUSTEXT', ...text}]));
    modeChanges.subscribe(() => this.send(this.createMessages('HEARTBEAT')));
  }

  override dispose(): void {
    super.dispose();
    this.cancelPhysics?.();
    this.cancelPhysics = null;
  }

  protected startSession(): (bytes: Uint8Array) => void {
    const decoder = createMavlinkDecoder();
    this.missionServer = new MissionServer(this.rover.mission);
    this.scheduleInterval(
      () => this.send(this.missionServer.getRepeatedRequests()),
      REQUEST_INTERVAL_MS,
    );
    this.streamedNames.clear();
    this.startStream('HEARTBEAT', HEARTBEAT_INTERVAL_MS);
    // From the first connection on, the boat moves with or without an app.
    this.cancelPhysics ??= this.context.clock.scheduleInterval(
      () => this.stepPhysics(),
      PHYSICS_STEP_MS,
    );
    return bytes => {
      for (const message of decoder.push(bytes)) {
        if (this.isPassing(message)) {
          this.receivedMessages.push(message);
          this.handleMessage(message);
        }
      }
    };
  }

  private stepPhysics(): void {
    this.remainingBootMs -= PHYSICS_STEP_MS;
    this.rover.step();
  }

  /** The bridge keeps the link open while the autopilot boots. */
  private isPassing(message: DecodedMessage | OutgoingMessage): boolean {
    return this.remainingBootMs <= 0 && !this.shouldDropMessage(message);
  }

  private handleMessage(message: DecodedMessage): void {
    const {rover} = this;
    const isFromOwnStation =
      message.sender.systemId === rover.parameters.getActive('MAV_GCS_SYSID');
    switch (message.name) {
      case 'HEARTBEAT':
        if (isFromOwnStation) {
          rover.failsafes.noteGroundStation();
        }
        return;
      case 'MANUAL_CONTROL':
        if (isFromOwnStation) {
          rover.setManualControl(message.z, message.y);
        }
        return;
      case 'COMMAND_LONG':
        return this.handleCommand(message);
      case 'PARAM_SET':
        rover.parameters.writeFromLink(message.paramId, message.paramValue);
        return this.sendParameter(message.paramId);
      case 'PARAM_REQUEST_READ':
        return this.sendParameter(message.paramId);
      case 'MISSION_COUNT':
      case 'MISSION_ITEM_INT':
      case 'MISSION_REQUEST_INT':
        return this.send([this.missionServer.answer(message)]);
    }
  }

  private handleCommand(message: Message<'COMMAND_LONG'>): void {
    const {command, params} = message;
    const acknowledgement = {name: 'COMMAND_ACK', command} as const;
    const requestedName = MESSAGE_NAMES_BY_ID.get(params[0]);
    if (command === MAV_CMD.REQUEST_MESSAGE && requestedName) {
      return this.send([
        acknowledgement,
        ...this.createMessages(requestedName),
      ]);
    }
    if (command === MAV_CMD.SET_MESSAGE_INTERVAL && requestedName) {
      this.startStream(requestedName, params[1] / 1000);
      return this.send([acknowledgement]);
    }
    if (command === MAV_CMD.PREFLIGHT_REBOOT_SHUTDOWN && !this.rover.isArmed) {
      this.send([acknowledgement]);
      this.remainingBootMs = BOOT_DURATION_MS;
      return this.rover.reboot();
    }
    const refusal = executeCommand(
      message,
      this.rover,
      this.context.failures.getState(),
    );
    if (!refusal) {
      return this.send([acknowledgement, ...this.createMessages('HEARTBEAT')]);
    }
    this.send([{...acknowledgement, result: MAV_RESULT.FAILED}]);
    if (refusal.text) {
      this.send([{name: 'STATUSTEXT', ...refusal}]);
    }
  }

  private sendParameter(paramId: string): void {
    const paramValue = this.rover.parameters.readFromLink(paramId);
    if (paramValue !== undefined) {
      this.send([{name: 'PARAM_VALUE', paramId, paramValue}]);
    }
  }

  private startStream(name: MessageName, intervalMs: number): void {
    if (!this.streamedNames.has(name)) {
      this.streamedNames.add(name);
      this.scheduleInterval(
        () => this.writeTelemetry(this.encode(this.createMessages(name))),
        intervalMs,
      );
    }
  }

  private createMessages(name: MessageName): OutgoingMessage[] {
    return createTelemetry(name, this.rover, this.context.failures.getState());
  }

  private send(messages: OutgoingMessage[]): void {
    this.encode(messages).forEach(bytes => this.write(bytes));
  }

  private encode(messages: OutgoingMessage[]): Uint8Array[] {
    return messages
      .filter(message => this.isPassing(message))
      .map(message => this.encoder.encode(message));
  }
}
