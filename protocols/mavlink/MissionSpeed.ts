import {MAV_CMD} from './constants';
import type {MissionItem} from './missionItems';
import {MOTION_POLICY} from './ModeControl';
import {logFailure} from './runInBackground';
import type {VehicleChannel} from './VehicleChannel';

/**
 * Entering AUTO resets the boat's speed, whoever starts or resumes the mission. This then repeats the mission's
 * speed item as a command. The boat ignores that while it waits at a release, so each further item gets it too.
 */
export class MissionSpeed {
  private sentSeq: number | null = null;
  private isPending = false;

  constructor(private readonly channel: VehicleChannel) {}

  update(isRunning: boolean, items: MissionItem[] | null, seq: number): void {
    if (!isRunning) {
      this.sentSeq = null;
    } else if (items && seq !== this.sentSeq && !this.isPending) {
      this.sentSeq = seq;
      this.sendSpeed(items);
    }
  }

  private async sendSpeed(items: MissionItem[]): Promise<void> {
    const item = items.find(({command}) => command === MAV_CMD.DO_CHANGE_SPEED);
    if (!item) {
      return;
    }
    this.isPending = true;
    // After a failure the boat keeps its own cruise speed until the next item.
    await this.channel
      .sendOptionalCommand(item.command, item.params, MOTION_POLICY)
      .catch(error => logFailure('Setting the mission speed', error));
    this.isPending = false;
  }
}
