import {strToU8} from 'fflate';

import {EMPTY_STATUS} from '../../models/boatStatus';
import {ConnectionError} from '../../models/connectionError';
import type {DeviceInfo} from '../../models/device';
import {CommandError} from '../../models/deviceCommand';
import {MAX_FIX_AGE_MS, type Position} from '../../models/position';
import {createDepthFrame} from '../createDepthFrame';
import {ExpiringValue} from '../ExpiringValue';
import type {ProtocolSession, SessionContext} from '../TransportLink';
import {WriteQueue} from '../WriteQueue';
import {DepthDeduplicator} from './DepthDeduplicator';
import {createDeviceInfo} from './deviceInfo';
import {NmeaDecoder} from './NmeaDecoder';
import {formatSentence, type Motion, type NmeaSentence} from './sentence';

const DEEPER_START_SENTENCE = formatSentence('DEEP230,1');
const DEEPER_STOP_SENTENCE = formatSentence('DEEP230,0');

const START_INTERVAL_MS = 2000;
const FIRST_SENTENCE_TIMEOUT_MS = 5000;
/** One full 1 Hz cycle of sentences shows what the sounder has. */
const OBSERVATION_DURATION_MS = 1200;
const STATUS_INTERVAL_MS = 500;
const MAX_TEMPERATURE_AGE_MS = 10_000;

/** A sounder that only talks: it has no identity and takes no commands. */
export class NmeaSession implements ProtocolSession {
  private readonly decoder = new NmeaDecoder();
  private readonly deduplicator = new DepthDeduplicator();
  private readonly position = new ExpiringValue<Position>(MAX_FIX_AGE_MS);
  private readonly motion = new ExpiringValue<Motion>(MAX_FIX_AGE_MS);
  private readonly satelliteCount = new ExpiringValue<number>(MAX_FIX_AGE_MS);
  private readonly accuracyM = new ExpiringValue<number>(MAX_FIX_AGE_MS);
  private readonly tempC = new ExpiringValue<number>(MAX_TEMPERATURE_AGE_MS);
  private readonly writeQueue: WriteQueue;
  private readonly isUdp: boolean;
  private hasGps = false;
  private transducerOffsetM: number | null = null;
  private statusDueMs = 0;
  private startTimer?: ReturnType<typeof setInterval>;
  private handshakeTimer?: ReturnType<typeof setTimeout>;
  private handleFirstSentence: (() => void) | null = null;
  private isStarted = false;

  constructor(private readonly context: SessionContext) {
    this.writeQueue = new WriteQueue(context.transport);
    this.isUdp = context.options.endpoint.type === 'udp';
  }

  async start(): Promise<DeviceInfo> {
    if (this.isUdp) {
      // A Deeper is silent until asked. Other sounders ignore the sentence, and a gateway learns the phone's address from it.
      this.write(DEEPER_START_SENTENCE);
      this.startTimer = setInterval(
        () => this.write(DEEPER_START_SENTENCE),
        START_INTERVAL_MS,
      );
    }
    await this.observeSentences();
    this.isStarted = true;
    return this.createInfo();
  }

  receive(bytes: Uint8Array): void {
    const sentences = this.decoder
      .push(bytes)
      .filter(({type}) => type !== 'invalid');
    const previousPosition = this.position.get();
    sentences.forEach(sentence => this.handleSentence(sentence));
    const position = this.position.get();
    const hasMoved =
      position?.lat !== previousPosition?.lat ||
      position?.lon !== previousPosition?.lon;
    if (
      this.isStarted &&
      sentences.length > 0 &&
      (hasMoved || performance.now() >= this.statusDueMs)
    ) {
      this.emitStatus(position);
    }
  }

  send(): Promise<void> {
    return Promise.reject(new CommandError('unsupported'));
  }

  close(): void {
    this.isStarted = false;
    clearInterval(this.startTimer);
    clearTimeout(this.handshakeTimer);
    if (this.isUdp) {
      this.write(DEEPER_STOP_SENTENCE);
    }
    this.writeQueue.close();
  }

  private observeSentences(): Promise<void> {
    return new Promise((resolve, reject) => {
      this.handshakeTimer = setTimeout(
        () => reject(new ConnectionError('unreachable')),
        FIRST_SENTENCE_TIMEOUT_MS,
      );
      this.handleFirstSentence = () => {
        this.handleFirstSentence = null;
        clearTimeout(this.handshakeTimer);
        this.handshakeTimer = setTimeout(resolve, OBSERVATION_DURATION_MS);
      };
    });
  }

  private handleSentence(sentence: NmeaSentence): void {
    if (sentence.type !== 'unknown') {
      this.handleFirstSentence?.();
    }
    switch (sentence.type) {
      case 'depth':
        this.transducerOffsetM ??= sentence.transducerOffsetM;
        if (this.deduplicator.isNewReading(sentence) && this.isStarted) {
          const reading = {depthM: sentence.depthM, tempC: this.tempC.get()};
          this.context.emitFrame(
            createDepthFrame(reading, this.position.get()),
          );
        }
        break;
      case 'position':
        this.position.set(sentence.position);
        if (sentence.motion) {
          this.motion.set(sentence.motion);
        }
        if (sentence.satelliteCount !== undefined) {
          this.satelliteCount.set(sentence.satelliteCount);
        }
        this.reportGps();
        break;
      case 'accuracy':
        this.accuracyM.set(sentence.accuracyM);
        break;
      case 'motion':
        this.motion.set(sentence.motion);
        break;
      case 'temperature':
        this.tempC.set(sentence.tempC);
        break;
    }
  }

  private reportGps(): void {
    const isNewCapability = this.isStarted && !this.hasGps;
    this.hasGps = true;
    if (isNewCapability) {
      this.context.emitInfo(this.createInfo());
    }
  }

  private emitStatus(position: Position | null): void {
    const motion = position && this.motion.get();
    this.statusDueMs = performance.now() + STATUS_INTERVAL_MS;
    this.context.emitStatus({
      ...EMPTY_STATUS,
      ...position,
      headingDeg: motion?.courseDeg ?? null,
      speedMps: motion?.speedMps ?? null,
      satelliteCount: this.satelliteCount.get(),
      accuracyM: position && this.accuracyM.get(),
    });
  }

  private createInfo(): DeviceInfo {
    return createDeviceInfo(
      this.context.options.endpoint,
      this.hasGps,
      this.transducerOffsetM,
    );
  }

  /** A failed write shows as silence. */
  private write(sentence: string): void {
    this.writeQueue.write(strToU8(sentence)).catch(() => {});
  }
}
