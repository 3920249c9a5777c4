import type {Position} from '../../../models/position';
import {DepthDeduplicator} from '../../../protocols/nmea/DepthDeduplicator';
import {NmeaDecoder} from '../../../protocols/nmea/NmeaDecoder';
import type {
  DepthSentence,
  NmeaSentence,
  PositionSentence,
} from '../../../protocols/nmea/sentence';
import type {Task} from '../../common/Task';
import type {FileContents, FormatParser} from './parsedFile';
import {DAY_MS, toIsoDate} from './parseTime';
import type {TrackRow} from './RowTable';
import type {SkipLog} from './SkipLog';
import {TrackBuilder} from './TrackBuilder';

/** A repeater or a second receiver sends its fixes up to this late. */
const MAX_TALKER_LAG_MS = 60_000;
/** Rows are timed from this midnight, because the log's own date can come at any point in it. */
const PROVISIONAL_DATE_MS = Date.UTC(2050, 0);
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
  private fix: {position: Position | null; timeMs: number} | null = null;
  private readings: (Pick<TrackRow, 'depthM' | 'tempC'> &
    Pick<DepthSentence, 'source'>)[] = [];
  /** The time of the last fix that had a position and a time. */
  private clockMs = NaN;
  /** The true time minus the provisional one. */
  private dateOffsetMs: number | null = null;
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
    this.flushReadings(NaN);
    const track = await this.track.finish('', task);
    if (track) {
      track.startedAt = toIsoDate(
        Date.parse(track.startedAt ?? '') + (this.dateOffsetMs ?? NaN),
      );
      track.transducerOffsetM = this.deduplicator.hasTransducerDepth
        ? this.transducerOffsetM
        : 0;
    }
    return {spots: [], routes: [], tracks: track ? [track] : []};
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
        this.addDepth(sentence);
      }
    }
  }

  private addDepth(sentence: DepthSentence): void {
    const {deduplicator} = this;
    this.transducerOffsetM =
      sentence.transducerOffsetM ?? this.transducerOffsetM;
    if (!deduplicator.isNewReading(sentence)) {
      return;
    }
    // The first reading can come as DBS before anything shows that DBT or DPT follows.
    if (
      deduplicator.hasTransducerDepth &&
      this.readings.at(-1)?.source === 'DBS'
    ) {
      this.readings.pop();
    }
    const {source, depthM} = sentence;
    this.readings.push({source, depthM: depthM ?? NaN, tempC: this.tempC});
    if (this.readings.length === MAX_READINGS_PER_FIX) {
      this.flushReadings(NaN);
    }
  }

  /** GGA, RMC and GLL repeat a fix, and another talker repeats it later or without its time. Only a newer one counts. */
  private addFix(sentence: PositionSentence): void {
    const {position} = sentence;
    const timeMs = this.resolveTimeMs(sentence);
    const stepMs = timeMs - this.clockMs;
    if (
      Number.isNaN(this.clockMs) ||
      stepMs > 0 ||
      stepMs < -MAX_TALKER_LAG_MS
    ) {
      this.flushReadings(timeMs);
      this.fix = {position, timeMs};
      this.clockMs = position ? timeMs : this.clockMs;
    }
  }

  /** NaN without a time of day. A receiver without a fix sends a default date. */
  private resolveTimeMs({
    position,
    timeOfDayMs,
    dateMs,
  }: PositionSentence): number {
    if (timeOfDayMs === null) {
      return NaN;
    }
    const midnightMs = Number.isNaN(this.clockMs)
      ? PROVISIONAL_DATE_MS
      : Math.round((this.clockMs - timeOfDayMs) / DAY_MS) * DAY_MS;
    if (dateMs === null || !position) {
      return midnightMs + timeOfDayMs;
    }
    this.dateOffsetMs ??= dateMs - midnightMs;
    const nearestMs = midnightMs + timeOfDayMs;
    // Talkers can disagree about the date, so only a pause in the log lets it change.
    return Math.abs(nearestMs - this.clockMs) <= MAX_TALKER_LAG_MS
      ? nearestMs
      : dateMs - this.dateOffsetMs + timeOfDayMs;
  }

  private flushReadings(nextTimeMs: number): void {
    const startMs = this.fix?.timeMs ?? NaN;
    const gapMs = nextTimeMs >= startMs ? nextTimeMs - startMs : NaN;
    this.readings.forEach(({depthM, tempC}, index) => {
      const position = index === 0 ? this.fix?.position : null;
      const delayMs = index === 0 ? 0 : (gapMs * index) / this.readings.length;
      this.track.add({
        lat: position?.lat ?? NaN,
        lon: position?.lon ?? NaN,
        depthM,
        tempC,
        timeMs: startMs + delayMs,
      });
    });
    this.readings = [];
    this.fix = null;
  }
}
