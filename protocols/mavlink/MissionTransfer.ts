import {CommandError} from '../../models/deviceCommand';
import {MAV_MISSION_RESULT} from './constants';
import type {Message, OutgoingMessage} from './messages';
import type {MissionItem} from './missionItems';
import type {VehicleChannel} from './VehicleChannel';

type UploadReply = Message<
  'MISSION_REQUEST' | 'MISSION_REQUEST_INT' | 'MISSION_ACK'
>;

const UPLOAD_KEY = 'missionUpload';
const UPLOAD_POLICY = {
  timeoutMs: 1500,
  maxAttemptCount: 4,
  isCancelledByAbort: true,
};
/** Ends an upload to a boat that keeps asking for the same items. */
const MAX_REQUEST_COUNT_PER_ITEM = 5;
/** Fences and rally points use the same messages, with other types. */
const MISSION_TYPE_MISSION = 0;

function getDownloadKey(seq: number): string {
  return `missionItem${seq}`;
}

/** MAVLink's mission protocol, in which the receiver asks for each item. */
export class MissionTransfer {
  /** The item that is being sent; null for the count. */
  private pendingSeq: number | null = null;

  constructor(private readonly channel: VehicleChannel) {}

  /** Calls `throwIfCancelled` before each write. */
  async upload(
    items: MissionItem[],
    throwIfCancelled: () => void,
  ): Promise<void> {
    let message: OutgoingMessage = {name: 'MISSION_COUNT', count: items.length};
    this.pendingSeq = null;
    const maxRequestCount = items.length * MAX_REQUEST_COUNT_PER_ITEM;
    for (let requestCount = 0; requestCount < maxRequestCount; requestCount++) {
      throwIfCancelled();
      const reply: UploadReply = await this.channel.request(
        UPLOAD_KEY,
        message,
        UPLOAD_POLICY,
      );
      if (
        reply.name === 'MISSION_ACK' &&
        reply.type === MAV_MISSION_RESULT.ACCEPTED &&
        this.pendingSeq === items.length - 1
      ) {
        return;
      }
      if (reply.name === 'MISSION_ACK' || reply.seq >= items.length) {
        throw new CommandError('other');
      }
      const seq: number = reply.seq;
      message = {name: 'MISSION_ITEM_INT', seq, autocontinue: 1, ...items[seq]};
      this.pendingSeq = seq;
    }
    throw new CommandError('timeout');
  }

  downloadItem(seq: number): Promise<MissionItem> {
    return this.channel.request<Message<'MISSION_ITEM_INT'>>(
      getDownloadKey(seq),
      {name: 'MISSION_REQUEST_INT', seq},
    );
  }

  handleMessage(message: Message): void {
    if (
      !('missionType' in message) ||
      message.missionType !== MISSION_TYPE_MISSION
    ) {
      return;
    }
    switch (message.name) {
      case 'MISSION_ITEM_INT':
        return this.channel.resolve(getDownloadKey(message.seq), message);
      case 'MISSION_REQUEST':
      case 'MISSION_REQUEST_INT':
        // The boat repeats its request each second. On a slow link, answering each would pile up copies of the item.
        if (message.seq !== this.pendingSeq) {
          this.channel.resolve(UPLOAD_KEY, message);
        }
        return;
      case 'MISSION_ACK':
        // The boat answers a repeated item this way, and carries on.
        if (message.type !== MAV_MISSION_RESULT.INVALID_SEQUENCE) {
          this.channel.resolve(UPLOAD_KEY, message);
        }
    }
  }
}
