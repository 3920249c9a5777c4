import {EMPTY_STATUS} from '../../models/boatStatus';
import type {DeviceInfo} from '../../models/device';
import {CommandError} from '../../models/deviceCommand';
import {AcknowledgementTracker} from '../AcknowledgementTracker';
import {createDepthFrame} from '../createDepthFrame';
import {ExpiringValue} from '../ExpiringValue';
import type {ProtocolSession, SessionContext} from '../TransportLink';
import {WriteQueue} from '../WriteQueue';
import {ChartAssembler, type EchoColumn} from './ChartAssembler';
import {createKoggerDecoder} from './codec';
import {createDeviceInfo} from './deviceInfo';
import {
  encodeDatasetSetting,
  encodeVersionQuery,
  parseMessage,
  type ChartFragment,
  type KoggerMessage,
} from './messages';

const BROADCAST_ROUTE = 0;
const MAX_SONAR_ROUTE = 15;
const PING_INTERVAL_MS = 100;
const SETTING_INTERVAL_MS = 2000;
const STATUS_INTERVAL_MS = 500;
const MAX_DEPTH_AGE_MS = 1000;
const MAX_TEMPERATURE_AGE_MS = 10_000;
/** After this many distances without a chart, depths are reported on their own. */
const MAX_UNPAIRED_DISTANCE_COUNT = 5;

type VersionMessage<Type> = Extract<KoggerMessage, {type: Type}>;

/** One Kogger sonar behind its Wi-Fi bridge. */
export class KoggerSession implements ProtocolSession {
  private readonly decoder = createKoggerDecoder();
  private readonly assembler = new ChartAssembler();
  private readonly depthM = new ExpiringValue<number>(MAX_DEPTH_AGE_MS);
  private readonly tempC = new ExpiringValue<number>(MAX_TEMPERATURE_AGE_MS);
  private readonly writeQueue: WriteQueue;
  private readonly tracker: AcknowledgementTracker<KoggerMessage>;
  private route: number | null = null;
  /** The depth that belongs to the column being assembled. */
  private columnDepthM: number | null = null;
  private unpairedDistanceCount = 0;
  private statusDueMs = 0;
  private settingTimer?: ReturnType<typeof setInterval>;
  private isStarted = false;

  constructor(private readonly context: SessionContext) {
    this.writeQueue = new WriteQueue(context.transport);
    this.tracker = new AcknowledgementTracker(this.writeQueue);
  }

  async start(): Promise<DeviceInfo> {
    // A sonar that restarts resets the setting.
    this.settingTimer = setInterval(
      () => this.requestStream().catch(() => {}),
      SETTING_INTERVAL_MS,
    );
    const hardware = await this.queryVersion('hardware', 8);
    const firmware = await this.queryFirmware();
    await this.requestStream();
    this.isStarted = true;
    return createDeviceInfo(this.context.options.endpoint, hardware, firmware);
  }

  receive(bytes: Uint8Array): void {
    for (const frame of this.decoder.push(bytes)) {
      const message = parseMessage(frame);
      // The bridge answers the version query too, from an address of its own.
      if (message?.type === 'hardware' && frame.route <= MAX_SONAR_ROUTE) {
        this.route ??= frame.route;
      }
      if (message && frame.route === this.route) {
        this.tracker.resolve(message.type, message);
        if (this.isStarted) {
          this.handleMessage(message);
        }
      }
    }
  }

  send(): Promise<void> {
    return Promise.reject(new CommandError('unsupported'));
  }

  close(): void {
    this.isStarted = false;
    clearInterval(this.settingTimer);
    this.tracker.close();
  }

  private queryVersion<Type extends 'hardware' | 'firmware'>(
    type: Type,
    maxAttemptCount: number,
  ): Promise<VersionMessage<Type>> {
    const bytes = encodeVersionQuery(this.route ?? BROADCAST_ROUTE, type);
    return this.tracker.request({
      key: type,
      bytes,
      timeoutMs: 500,
      maxAttemptCount,
    }) as Promise<VersionMessage<Type>>;
  }

  /** Older sonars do not answer this query. */
  private queryFirmware(): Promise<string> {
    return this.queryVersion('firmware', 2).then(
      ({version}) => version,
      () => '',
    );
  }

  private async requestStream(): Promise<void> {
    if (this.route !== null) {
      await this.writeQueue.write(
        encodeDatasetSetting(this.route, PING_INTERVAL_MS),
      );
    }
  }

  private handleMessage(message: KoggerMessage): void {
    if (message.type === 'chart') {
      this.handleFragment(message);
    } else if (message.type === 'temperature') {
      this.tempC.set(message.tempC);
    } else if (message.type === 'distance') {
      this.depthM.set(message.depthM);
      if (++this.unpairedDistanceCount > MAX_UNPAIRED_DISTANCE_COUNT) {
        this.emitFrame(message.depthM);
      }
    }
    if (performance.now() >= this.statusDueMs) {
      this.statusDueMs = performance.now() + STATUS_INTERVAL_MS;
      this.context.emitStatus(EMPTY_STATUS);
    }
  }

  private handleFragment(fragment: ChartFragment): void {
    const column = this.assembler.push(fragment);
    if (column) {
      this.emitFrame(this.columnDepthM, column);
    }
    this.columnDepthM = this.depthM.get();
    this.unpairedDistanceCount = 0;
  }

  private emitFrame(depthM: number | null, column?: EchoColumn): void {
    const frame = createDepthFrame({depthM, tempC: this.tempC.get()}, null);
    this.context.emitFrame({...frame, ...column});
  }
}
