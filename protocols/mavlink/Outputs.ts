import type {BoatStatus} from '../../models/boatStatus';
import type {OutputChannels} from '../../models/device';
import {CommandError} from '../../models/deviceCommand';
import {MAV_CMD} from './constants';
import type {Message} from './messages';
import type {VehicleChannel} from './VehicleChannel';

export const HOPPER_OPEN_DURATION_S = 2;
const HOPPER_OPEN_PULSE_US = 1900;
const HOPPER_OPEN_THRESHOLD_US = 1800;
const HOPPER_CYCLE_MS = HOPPER_OPEN_DURATION_S * 1000 + 300;
const RELEASE_POLICY = {timeoutMs: 2000, maxAttemptCount: 1};

/**
 * The parameters of DO_REPEAT_SERVO. One cycle opens the hopper for its first half and then returns the servo to its trim,
 * so the hopper closes even if the link is lost.
 */
export function getReleaseParams(
  channels: OutputChannels | null,
  hopperIndex: number,
): number[] {
  const servo = channels?.hopperServos[hopperIndex];
  if (servo === undefined) {
    throw new CommandError('invalidArgument');
  }
  return [servo, HOPPER_OPEN_PULSE_US, 1, 2 * HOPPER_OPEN_DURATION_S];
}

/** Hoppers on servo outputs and lights on a relay. */
export class Outputs {
  private servoPulsesUs: number[] = [];
  private relayBits = 0;
  private hopperCycle: Promise<void> = Promise.resolve();

  constructor(
    private readonly channel: VehicleChannel,
    private readonly getChannels: () => OutputChannels | null,
  ) {}

  getState(): Pick<BoatStatus, 'hopperOpen' | 'lightsOn'> {
    const {hopperServos = [], lightRelay = null} = this.getChannels() ?? {};
    return {
      hopperOpen: hopperServos.map(
        servo => this.servoPulsesUs[servo - 1] >= HOPPER_OPEN_THRESHOLD_US,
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

  /** Waits for the previous release: the boat runs one cycle at a time, and a second would leave the first hopper open. */
  async releaseHopper(hopperIndex: number): Promise<void> {
    const params = getReleaseParams(this.getChannels(), hopperIndex);
    const release = this.hopperCycle.then(() =>
      this.channel.sendCommand(MAV_CMD.DO_REPEAT_SERVO, params, RELEASE_POLICY),
    );
    this.hopperCycle = release
      .then(() => this.channel.wait(HOPPER_CYCLE_MS))
      .catch(() => {});
    await release;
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
}
