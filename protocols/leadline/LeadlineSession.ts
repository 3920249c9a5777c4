import {range} from 'd3-array';

import {EMPTY_STATUS} from '../../models/boatStatus';
import {ConnectionError} from '../../models/connectionError';
import {type DeviceInfo, hasCapability} from '../../models/device';
import {
  CommandError,
  type DeviceCommand,
  type DeviceWaypoint,
} from '../../models/deviceCommand';
import {logEvent} from '../../models/log';
import {clamp} from '../../models/math';
import {type OptionalPosition, toPosition} from '../../models/position';
import {AcknowledgementTracker} from '../AcknowledgementTracker';
import type {ProtocolSession, SessionContext} from '../TransportLink';
import {WriteQueue} from '../WriteQueue';
import {decodeMessage, encodeMessage} from './codec';
import type {Message} from './messages';
import {createPacketScanner, type Packet, PROTOCOL_VERSION} from './packet';
import {REQUEST_POLICIES, type RequestType} from './requestPolicies';

const HELLO_SEQUENCE = 1;
const MAX_SEQUENCE = 0xffff;
/** Keeps each write short, because an abort waits for the write in flight. */
const ROUTE_CHUNK_WAYPOINT_COUNT = 8;
const NO_FIX: OptionalPosition = {lat: null, lon: null};

function encodeCommand(message: Message, sequence?: number): Uint8Array {
  try {
    return encodeMessage(message, sequence);
  } catch (error) {
    logEvent(`Failed to encode ${message.type}`, error);
    throw new CommandError('invalidArgument');
  }
}

/** An empty route is one chunk, which the device refuses. */
function createRouteChunks(
  waypoints: DeviceWaypoint[],
): Message<'routeChunk'>[] {
  const totalCount = waypoints.length;
  return range(0, Math.max(1, totalCount), ROUTE_CHUNK_WAYPOINT_COUNT).map(
    startIndex => ({
      type: 'routeChunk',
      totalCount,
      startIndex,
      waypoints: waypoints.slice(
        startIndex,
        startIndex + ROUTE_CHUNK_WAYPOINT_COUNT,
      ),
    }),
  );
}

function normalizeFix(position: OptionalPosition): OptionalPosition {
  return toPosition(position) ?? NO_FIX;
}

/** The app's side of the Leadline protocol. */
export class LeadlineSession implements ProtocolSession {
  private readonly scanner = createPacketScanner();
  private readonly writeQueue: WriteQueue;
  private readonly tracker: AcknowledgementTracker;
  private info: DeviceInfo | null = null;
  private nextSequence = HELLO_SEQUENCE;
  private abortCount = 0;
  private isClosed = false;

  constructor(private readonly context: SessionContext) {
    this.writeQueue = new WriteQueue(context.transport);
    this.tracker = new AcknowledgementTracker(this.writeQueue);
  }

  async start(): Promise<DeviceInfo> {
    await this.sendRequest({type: 'hello'});
    if (!this.info) {
      throw new ConnectionError('incompatible');
    }
    return this.info;
  }

  receive(bytes: Uint8Array): void {
    for (const packet of this.scanner.push(bytes)) {
      // A listener may have disconnected on the previous packet.
      if (!this.isClosed) {
        this.handlePacket(packet);
      }
    }
  }

  async send(command: DeviceCommand): Promise<void> {
    switch (command.type) {
      case 'joystick':
        return this.sendJoystick(command.throttle, command.steering);
      case 'suspendDriving':
        // The boat's joystick timeout keeps it stopped.
        return this.sendJoystick(0, 0);
      case 'uploadRoute':
        return this.uploadRoute(command.waypoints, command.speedMps);
      case 'abort':
        this.abortCount++;
        return this.sendRequest(command);
      case 'setArmed':
      case 'correctFindings':
      case 'reboot':
      case 'testHopper':
      case 'setHome':
      case 'holdNearHome':
        throw new CommandError('unsupported');
      default:
        return this.sendRequest(command);
    }
  }

  close(): void {
    this.isClosed = true;
    this.tracker.close();
  }

  private sendJoystick(throttle: number, steering: number): Promise<void> {
    return this.writeQueue.writeLatest(
      encodeCommand({
        type: 'joystick',
        throttle: clamp(throttle, -1, 1),
        steering: clamp(steering, -1, 1),
      }),
    );
  }

  private async uploadRoute(
    waypoints: DeviceWaypoint[],
    speedMps?: number,
  ): Promise<void> {
    const {abortCount, info} = this;
    const requests: Message<RequestType>[] = createRouteChunks(waypoints);
    if (speedMps !== undefined) {
      // A device without the capability would drop the message unanswered.
      if (!info || !hasCapability(info, 'tripSpeed')) {
        throw new CommandError('unsupported');
      }
      requests.push({type: 'routeSpeed', speedMps});
    }
    for (const request of requests) {
      await this.sendRequest(request);
      // The tracker cannot cancel between two requests, when none is pending.
      if (this.abortCount !== abortCount) {
        throw new CommandError('cancelled');
      }
    }
  }

  private sendRequest(message: Message<RequestType>): Promise<void> {
    const sequence = this.nextSequence;
    this.nextSequence = (sequence % MAX_SEQUENCE) + 1;
    return this.tracker.request({
      key: sequence,
      bytes: encodeCommand(message, sequence),
      ...REQUEST_POLICIES[message.type],
    });
  }

  private handlePacket(packet: Packet): void {
    const message = decodeMessage(packet);
    if (this.info) {
      this.handleMessage(message, packet.sequence);
    } else if (packet.version !== PROTOCOL_VERSION) {
      this.tracker.reject(HELLO_SEQUENCE, new ConnectionError('incompatible'));
    } else if (message?.type === 'info') {
      this.info = message.info;
      this.tracker.resolve(HELLO_SEQUENCE);
    }
  }

  private handleMessage(message: Message | null, sequence: number): void {
    const {emitFrame, emitStatus, emitInfo, transport} = this.context;
    switch (message?.type) {
      case 'frame':
        return emitFrame({...message.frame, ...normalizeFix(message.frame)});
      case 'status':
        return emitStatus({
          ...EMPTY_STATUS,
          ...message.status,
          ...normalizeFix(message.status),
          // The reported failsafe covers manual driving only; a mission continues without a link.
          failsafe:
            message.status.autopilotState === 'running'
              ? 'continue'
              : message.status.failsafe,
          // A waypoint is complete only after its release.
          isReleaseRefused: false,
          rssi: transport.getRssi(),
        });
      case 'info':
        return emitInfo(message.info);
      case 'acknowledgement':
        return this.tracker.resolve(sequence);
      case 'refusal':
        return this.tracker.reject(
          sequence,
          new CommandError(message.reason, message.text || null),
        );
    }
  }
}
