import {DepthDeduplicator} from '../../../protocols/nmea/DepthDeduplicator';
import {NmeaDecoder} from '../../../protocols/nmea/NmeaDecoder';
import type {
  NmeaSentence,
  PositionSentence,
} from '../../../protocols/nmea/sentence';
import type {Task} from '../../common/Task';
import type {FileContents, FormatParser} from './parsedFile';
import type {SkipLog} from './SkipLog';
import {TrackBuilder, type TrackRow} from './TrackBuilder';

const DAY_MS = 86_400_000;
/** More readings than this after one fix mean that the receiver has gone silent. */
const MAX_READINGS_PER_FIX = 1000;

/**
 * Reads an NMEA 0183 log as one track. Depth sentences carry no time or position,
 * so the first reading after a fix takes that fix and the others are spread evenly up to the next.
 */
export class NmeaLogParser implements FormatParser {
  private readonly encoder = new TextEncoder();
  private readonly decoder = new NmeaDecoder();
  private readonly deduplicator = new DepthDeduplicator();
  private readonly track: TrackBuilder;
  private fix: PositionSentence | null = null;
  private readings: Pick<TrackRow, 'depthM' | 'tempC'>[] = [];
  private dateMs = 0;
  private tempC = NaN;
  private transducerOffsetM = 0;

  constructor(private readonly skipLog: SkipLog) {
    this.track = new TrackBuilder(skipLog);
  }

  write(text: string): void {
    this.addSentences(this.decoder.push(this.encoder.encode(text)));
  }

  async finish(task: Task): Promise<FileContents> {
    this.addSentences(this.decoder.flush());
    this.flushReadings(null);
    const track = await this.track.finish('', task);
    const {transducerOffsetM} = this;
    return {
      spots: [],
      routes: [],
      tracks: track ? [{...track, transducerOffsetM}] : [],
    };
  }

  private addSentences(sentences: NmeaSentence[]): void {
    for (const sentence of sentences) {
      if (sentence.type === 'position') {
        this.addFix(sentence);
      } else if (sentence.type === 'temperature') {
        this.tempC = sentence.tempC ?? NaN;
      } else if (sentence.type === 'invalid') {
        this.skipLog.add('invalidSentence');
      } else if (sentence.type === 'depth') {
        this.transducerOffsetM =
          sentence.transducerOffsetM ?? this.transducerOffsetM;
        if (this.deduplicator.isNewReading(sentence)) {
          this.addReading(sentence.depthM ?? NaN);
        }
      }
    }
  }

  private addReading(depthM: number): void {
    this.readings.push({depthM, tempC: this.tempC});
    if (this.readings.length === MAX_READINGS_PER_FIX) {
      this.flushReadings(null);
    }
  }

  private addFix(sentence: PositionSentence): void {
    // GGA, RMC and GLL repeat the same fix.
    const isRepeat =
      sentence.timeOfDayMs !== null &&
      sentence.timeOfDayMs === this.fix?.timeOfDayMs &&
      this.fix.position !== null;
    if (!isRepeat) {
      this.flushReadings(sentence.timeOfDayMs);
      this.fix = sentence;
    }
    this.dateMs = sentence.dateMs ?? this.dateMs;
  }

  private flushReadings(nextTimeOfDayMs: number | null): void {
    const startMs = this.fix?.timeOfDayMs ?? NaN;
    const gapMs = ((nextTimeOfDayMs ?? NaN) - startMs + DAY_MS) % DAY_MS;
    this.readings.forEach((reading, index) => {
      const position = index === 0 ? this.fix?.position : null;
      const delayMs = index === 0 ? 0 : (gapMs * index) / this.readings.length;
      this.track.add({
        ...reading,
        lat: position?.lat ?? NaN,
        lon: position?.lon ?? NaN,
        timeMs: this.dateMs + startMs + delayMs,
      });
    });
    this.readings = [];
    this.fix = null;
  }
}
