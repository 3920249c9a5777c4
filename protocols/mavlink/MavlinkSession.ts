import {ConnectionError} from '../../models/connectionError';
import type {DeviceInfo} from '../../models/device';
import {CommandError, type DeviceCommand} from '../../models/deviceCommand';
import type {ProtocolSession, SessionContext} from '../TransportLink';
import {createMavlinkDecoder} from './codec';
import {GROUND_STATION} from './constants';
import {getIdentity} from './deviceInfo';
import {
  GROUND_STATION_HEARTBEAT,
  isRover,
  isVehicle,
  type Heartbeat,
} from './heartbeat';
import type {Message} from './messages';
import {Rover} from './Rover';
import {requestMessage} from './streams';
import {VehicleChannel} from './VehicleChannel';

const HEARTBEAT_INTERVAL_MS = 1000;
const DISCOVERY_POLICY = {timeoutMs: 1000, maxAttemptCount: 4};
/** A boat that the app cannot hear must not be kept from its failsafe, so the search uses a system ID that it does not watch. */
const DISCOVERY_SENDER = {...GROUND_STATION, systemId: 254};

/** Zero addresses everybody. */
function isForOtherStation(message: Message): boolean {
  return (
    'targetSystem' in message &&
    !(
      [0, GROUND_STATION.systemId].includes(message.targetSystem) &&
      [0, GROUND_STATION.componentId].includes(message.targetComponent)
    )
  );
}

/** Finds the Rover among the systems and components on a link, and ignores the rest. */
export class MavlinkSession implements ProtocolSession {
  private readonly decoder = createMavlinkDecoder();
  private readonly channel: VehicleChannel;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private heartbeat: Heartbeat | null = null;
  private hasSeenOtherVehicle = false;
  private rover: Rover | null = null;

  constructor(private readonly context: SessionContext) {
    this.channel = new VehicleChannel(context.transport);
  }

  async start(): Promise<DeviceInfo> {
    const firstHeartbeat = await this.findRover();
    const version = await requestMessage(this.channel, 'AUTOPILOT_VERSION');
    if (this.channel.isClosed) {
      throw new CommandError('disconnected');
    }
    const identity = getIdentity(version, this.context.options.endpoint);
    this.rover = new Rover(
      this.context,
      this.channel,
      identity,
      this.heartbeat ?? firstHeartbeat,
    );
    // The boat's failsafe watches these. The first ends it, which the boat reports in a text that `rover` must receive.
    const sendHeartbeat = (): void =>
      this.channel.post(GROUND_STATION_HEARTBEAT);
    sendHeartbeat();
    this.heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    return this.rover.start();
  }

  receive(bytes: Uint8Array): void {
    for (const message of this.decoder.push(bytes)) {
      if (message.name !== 'UNKNOWN' && !isForOtherStation(message)) {
        this.handleMessage(message);
      }
    }
  }

  send(command: DeviceCommand): Promise<void> {
    return this.rover
      ? this.rover.send(command)
      : Promise.reject(new CommandError('disconnected'));
  }

  close(): void {
    clearInterval(this.heartbeatTimer);
    this.rover?.close();
    this.channel.close();
  }

  /** A UDP bridge learns the phone's address from the heartbeat that this sends. */
  private async findRover(): Promise<Heartbeat> {
    try {
      return await this.channel.requestAs<Heartbeat>(
        DISCOVERY_SENDER,
        'HEARTBEAT',
        GROUND_STATION_HEARTBEAT,
        DISCOVERY_POLICY,
      );
    } catch (cause) {
      throw new ConnectionError(
        this.hasSeenOtherVehicle ? 'notABoat' : 'unreachable',
        {cause},
      );
    }
  }

  private handleMessage(message: Message): void {
    if (!this.heartbeat && message.name === 'HEARTBEAT') {
      this.hasSeenOtherVehicle ||= isVehicle(message) && !isRover(message);
      if (isRover(message)) {
        this.heartbeat = message;
        this.channel.vehicle = message.sender;
      }
    }
    const {systemId, componentId} = this.channel.vehicle;
    if (
      !this.heartbeat ||
      message.sender.systemId !== systemId ||
      message.sender.componentId !== componentId
    ) {
      return this.rover?.handleForeignMessage(message);
    }
    if (message.name === 'HEARTBEAT') {
      this.heartbeat = message;
    }
    this.rover?.handleMessage(message);
    this.channel.handleMessage(message);
    this.channel.resolve(message.name, message);
  }
}
