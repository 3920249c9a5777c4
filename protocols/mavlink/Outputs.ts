import type {BoatStatus} from '../../models/boatStatus';
import type {OutputChannels} from '../../models/device';
import {CommandError} from '../../models/deviceCommand';
import {
  getHoppers,
  MIN_HOPPER_TRAVEL_US,
  type Hopper,
} from '../../models/hopper';
import {MAV_CMD} from './constants';
import type {Message} from './messages';
import type {Parameters} from './Parameters';
import {getServoParameterNames, getServoUse} from './servos';
import type {VehicleChannel} from './VehicleChannel';

const OPEN_TOLERANCE_US = MIN_HOPPER_TRAVEL_US / 4;
const CLOSING_MARGIN_MS = 300;
const RELEASE_POLICY = {timeoutMs: 2000, maxAttemptCount: 1};

export function getHopper(
  channels: OutputChannels | null,
  hopperIndex: number,
): Hopper {
  const hopper = getHoppers(channels)[hopperIndex];
  if (!hopper) {
    throw new CommandError('invalidArgument');
  }
  return hopper;
}

/**
 * The parameters of DO_REPEAT_SERVO. One cycle opens the hopper for its first half and then returns the servo to its trim,
 * so the hopper closes even if the link is lost.
 */
export function getReleaseParams({
  servo,
  openPulseUs,
  openDurationS,
}: Hopper): number[] {
  return [servo, openPulseUs, 1, 2 * openDurationS];
}

/** Hoppers on servo outputs and lights on a relay. */
export class Outputs {
  private servoPulsesUs: number[] = [];
  private relayBits = 0;
  private hopperCycle: Promise<void> = Promise.resolve();

  constructor(
    private readonly channel: VehicleChannel,
    private readonly parameters: Parameters,
    private readonly getChannels: () => OutputChannels | null,
  ) {}

  getState(): Pick<BoatStatus, 'hopperOpen' | 'lightsOn'> {
    const channels = this.getChannels();
    const lightRelay = channels?.lightRelay ?? null;
    return {
      hopperOpen: getHoppers(channels).map(
        ({servo, openPulseUs}) =>
          Math.abs(this.servoPulsesUs[servo - 1] - openPulseUs) <=
          OPEN_TOLERANCE_US,
      ),
      lightsOn:
        lightRelay !== null && (this.relayBits & (1 << lightRelay)) !== 0,
    };
  }

  handleMessage(message: Message): void {
    if (message.name === 'SERVO_OUTPUT_RAW' && message.port === 0) {
      this.servoPulsesUs = [...message.servos1To8, ...message.servos9To16];
    } else if (message.name === 'RELAY_STATUS') {
      this.relayBits = message.on;
    }
  }

  throwIfUnusable(hopper: Hopper): void {
    const use = getServoUse(this.parameters, hopper.servo);
    const travelUs = Math.abs(
      hopper.openPulseUs - (this.getClosedPulseUs(hopper) ?? Infinity),
    );
    if (use === 'motor' || use === 'other' || travelUs < MIN_HOPPER_TRAVEL_US) {
      throw new CommandError('hopperUnusable');
    }
  }

  /** Makes the trim the closed position, because a release ends there. */
  async prepareHopper(hopper: Hopper): Promise<void> {
    const {servo, closedPulseUs} = hopper;
    const names = getServoParameterNames(servo);
    await this.parameters.readUnknown(() => names);
    this.throwIfUnusable(hopper);
    const [, trimName] = names;
    if (
      closedPulseUs !== null &&
      closedPulseUs !== this.parameters.get(trimName)
    ) {
      // The trim of an output whose function is unknown may be a motor's neutral.
      if (getServoUse(this.parameters, servo) !== 'free') {
        throw new CommandError('hopperUnusable');
      }
      await this.parameters.write(trimName, closedPulseUs);
    }
  }

  /** Waits for the previous release: the boat runs one cycle at a time, and a second would leave the first hopper open. */
  async releaseHopper(hopperIndex: number): Promise<void> {
    const hopper = getHopper(this.getChannels(), hopperIndex);
    const release = this.hopperCycle.then(async () => {
      await this.prepareHopper(hopper);
      await this.channel.sendCommand(
        MAV_CMD.DO_REPEAT_SERVO,
        getReleaseParams(hopper),
        RELEASE_POLICY,
      );
    });
    this.hopperCycle = release
      .then(() =>
        this.channel.wait(hopper.openDurationS * 1000 + CLOSING_MARGIN_MS),
      )
      // The caller gets the failure from `release`.
      .catch(() => {});
    await release;
  }

  /** Sets each position in turn, because a cycle would need the unsaved closed position as the boat's trim. */
  async testHopper(hopper: Hopper): Promise<void> {
    const {servo, openPulseUs, openDurationS} = hopper;
    await this.parameters.readUnknown(() => getServoParameterNames(servo));
    this.throwIfUnusable(hopper);
    const closedPulseUs = this.getClosedPulseUs(hopper);
    if (closedPulseUs === null) {
      throw new CommandError('hopperUnusable');
    }
    await this.channel.sendCommand(MAV_CMD.DO_SET_SERVO, [servo, openPulseUs]);
    await this.channel.wait(openDurationS * 1000);
    await this.channel.sendCommand(MAV_CMD.DO_SET_SERVO, [
      servo,
      closedPulseUs,
    ]);
  }

  async setLights(lightsOn: boolean): Promise<void> {
    const relay = this.getChannels()?.lightRelay ?? null;
    if (relay === null) {
      throw new CommandError('unsupported');
    }
    await this.channel.sendCommand(MAV_CMD.DO_SET_RELAY, [
      relay,
      Number(lightsOn),
    ]);
    this.relayBits =
      (this.relayBits & ~(1 << relay)) | (Number(lightsOn) << relay);
  }

  private getClosedPulseUs({servo, closedPulseUs}: Hopper): number | null {
    const [, trimName] = getServoParameterNames(servo);
    return closedPulseUs ?? this.parameters.get(trimName);
  }
}
