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
const DISCOVERY_POLICY = {timeoutMs: 4000};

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
  private readonly heartbeatTimer: ReturnType<typeof setInterval>;
  private heartbeat: Heartbeat | null = null;
  private hasSeenOtherVehicle = false;
  private rover: Rover | null = null;

  constructor(private readonly context: SessionContext) {
    this.channel = new VehicleChannel(context.transport);
    // The boat's failsafe watches these.
    this.heartbeatTimer = setInterval(
      () => this.channel.post(GROUND_STATION_HEARTBEAT),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  async start(): Promise<DeviceInfo> {
    const firstHeartbeat = await this.findRover();
    const version = await requestMessage(this.channel, 'AUTOPILOT_VERSION');
    const identity = getIdentity(version, this.context.options.endpoint);
    this.rover = new Rover(
      this.context,
      this.channel,
      identity,
      this.heartbeat ?? firstHeartbeat,
    );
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
      return await this.channel.request<Heartbeat>(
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
      return;
    }
    if (message.name === 'HEARTBEAT') {
      this.heartbeat = message;
    }
    this.rover?.handleMessage(message);
    this.channel.handleMessage(message);
    this.channel.resolve(message.name, message);
  }
}
