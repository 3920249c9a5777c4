import {MAV_MISSION_RESULT} from '../../../../protocols/mavlink/constants';
import type {
  Message,
  OutgoingMessage,
} from '../../../../protocols/mavlink/messages';
import type {RoverMission} from './RoverMission';

type MissionMessage = Message<
  'MISSION_COUNT' | 'MISSION_ITEM_INT' | 'MISSION_REQUEST_INT'
>;

/** The boat's side of the mission protocol. As in the firmware, items replace the stored ones as they arrive. */
export class MissionServer {
  private itemCount = 0;
  private requestedSeq = 0;

  constructor(private readonly mission: RoverMission) {}

  /** The firmware asks again for an item that has not come. */
  getRepeatedRequests(): OutgoingMessage[] {
    return this.requestedSeq < this.itemCount
      ? [{name: 'MISSION_REQUEST', seq: this.requestedSeq}]
      : [];
  }

  answer(message: MissionMessage): OutgoingMessage {
    const {items} = this.mission;
    if (message.name === 'MISSION_REQUEST_INT') {
      const {seq} = message;
      return seq < items.length
        ? {name: 'MISSION_ITEM_INT', seq, ...items[seq]}
        : {name: 'MISSION_ACK', type: MAV_MISSION_RESULT.ERROR};
    }
    if (message.name === 'MISSION_COUNT') {
      items.splice(message.count);
      this.itemCount = message.count;
      this.requestedSeq = 0;
    } else if (this.requestedSeq === this.itemCount) {
      return {name: 'MISSION_ACK', type: MAV_MISSION_RESULT.ERROR};
    } else if (message.seq !== this.requestedSeq) {
      return {name: 'MISSION_ACK', type: MAV_MISSION_RESULT.INVALID_SEQUENCE};
    } else {
      const {command, params, x, y, frame} = message;
      items[this.requestedSeq++] = {command, params, x, y, frame};
    }
    return this.requestedSeq < this.itemCount
      ? {name: 'MISSION_REQUEST', seq: this.requestedSeq}
      : {name: 'MISSION_ACK', type: MAV_MISSION_RESULT.ACCEPTED};
  }
}
