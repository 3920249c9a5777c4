import {getDistanceM} from '../../models/geometry';
import type {Position} from '../../models/position';
import {MAV_CMD} from './constants';
import {isArmed} from './heartbeat';
import type {Message} from './messages';
import type {Telemetry} from './Telemetry';
import type {VehicleChannel} from './VehicleChannel';

const HOME_RADIUS_M = 15;

function isNear(
  center: Position | null,
  position: Position | null,
): boolean | null {
  return center && position && getDistanceM(center, position) <= HOME_RADIUS_M;
}

/** The app's Home, locked on the boat, which otherwise moves its own to wherever it lies disarmed. */
export class HomePosition {
  private home: Position | null = null;
  private lastPosition: Position | null = null;
  /** Null when the boat was armed before this link. */
  private armingPosition: Position | null = null;

  constructor(
    private readonly channel: VehicleChannel,
    private readonly telemetry: Telemetry,
  ) {}

  /** By the boat's present fix. */
  get isAtHome(): boolean {
    return isNear(this.home, this.telemetry.getPosition()) === true;
  }

  /** By the boat's last fix. */
  get isAway(): boolean {
    return isNear(this.home, this.lastPosition) === false;
  }

  /**
   * By the boat's last fix: near Home or, while the app has sent none, near where the boat was armed. Also true
   * for a boat that has had no fix, which no failsafe can bring back.
   */
  get isInLaunchArea(): boolean {
    const {lastPosition} = this;
    const center = this.home ?? this.armingPosition;
    return !lastPosition || isNear(center, lastPosition) === true;
  }

  /** Null without a Home, and when the boat was armed before this link. */
  get wasArmedAway(): boolean | null {
    const wasNear = isNear(this.home, this.armingPosition);
    return wasNear === null ? null : !wasNear;
  }

  lock(home: Position): Promise<void> {
    this.home = home;
    this.channel.cancel(MAV_CMD.DO_SET_HOME);
    const params = [0, 0, 0, 0, home.lat, home.lon, this.telemetry.altitudeM];
    return this.channel.sendCommand(MAV_CMD.DO_SET_HOME, params);
  }

  handleMessage(message: Message): void {
    if (message.name === 'GLOBAL_POSITION_INT') {
      this.lastPosition = this.telemetry.getPosition() ?? this.lastPosition;
    } else if (message.name === 'HEARTBEAT' && !isArmed(message)) {
      this.armingPosition = this.lastPosition;
    }
  }
}
