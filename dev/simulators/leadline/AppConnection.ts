import type {ByteTransport} from '../../../adapters/transport';
import type {Unsubscribe} from '../../../models/emitter';
import type {SonarFrame} from '../../../models/sonarFrame';
import {decodeMessage, encodeMessage} from '../../../protocols/leadline/codec';
import type {Message} from '../../../protocols/leadline/messages';
import {createPacketScanner} from '../../../protocols/leadline/packet';
import {WriteQueue} from '../../../protocols/WriteQueue';

/** A write fails only on a closed link, which `onClose` already reports. */
function ignoreClosedLink(): void {}

/** The device's end of a connection. */
export class AppConnection {
  private readonly scanner = createPacketScanner();
  private readonly writeQueue: WriteQueue;
  private readonly cleanups: Unsubscribe[] = [];
  private isClosed = false;

  constructor(
    private readonly transport: ByteTransport,
    handleMessage: (message: Message, sequence: number) => void,
  ) {
    this.writeQueue = new WriteQueue(transport);
    this.addCleanup(transport.onClose(() => this.close()));
    this.addCleanup(
      transport.onData(bytes => {
        for (const packet of this.scanner.push(bytes)) {
          const message = decodeMessage(packet);
          if (message && !this.isClosed) {
            handleMessage(message, packet.sequence);
          }
        }
      }),
    );
  }

  /** `cleanup` runs when either end closes the connection. */
  addCleanup(cleanup: Unsubscribe): void {
    this.cleanups.push(cleanup);
  }

  /** Goes before any echo data. */
  sendMessage(message: Message, sequence?: number): Promise<void> {
    return this.writeQueue
      .write(encodeMessage(message, sequence), {isUrgent: true})
      .catch(ignoreClosedLink);
  }

  /** On a slow link only the newest frame waits, which lowers the echo rate. */
  sendFrame(frame: SonarFrame, isLinkSlow: boolean): void {
    const bytes = encodeMessage({type: 'frame', frame});
    const write = isLinkSlow
      ? this.writeQueue.writeLatest(bytes)
      : this.writeQueue.write(bytes);
    write.catch(ignoreClosedLink);
  }

  close(): void {
    this.isClosed = true;
    this.writeQueue.close();
    this.cleanups.splice(0).forEach(cleanup => cleanup());
    this.transport.close();
  }
}
