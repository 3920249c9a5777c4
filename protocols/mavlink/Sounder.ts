import {ExpiringValue} from '../ExpiringValue';
import {getDepthReading, type DepthReading} from './depth';
import type {Message} from './messages';

const SOURCE_TIMEOUT_MS = 3000;
/** Longer than the 3 s for which the boat repeats the last reading of a silent sounder. */
const MAX_REPEAT_DURATION_MS = 3200;
const SILENCE_TIMEOUT_MS = 5000;
/** Spans the shallow end of a survey pass, so that the angler is told once. */
const EXCEEDED_LIMIT_TIMEOUT_MS = 120_000;

/** A boat reports each depth in two messages, and may have several sounders. WATER_DEPTH is preferred for its temperature. */
function isFromCurrentSource(
  reading: DepthReading,
  lastReading: DepthReading,
): boolean {
  return reading.source === lastReading.source
    ? reading.sensorId === lastReading.sensorId
    : reading.source === 'WATER_DEPTH';
}

/** Picks the real soundings out of the boat's depth messages. */
export class Sounder {
  hasReported = false;
  /** Another component on the link sends depths, which the autopilot may not be reading. */
  isExternal = false;
  /** The boat's depth limit, while it has recently hidden a reading. */
  readonly exceededLimitM = new ExpiringValue<number>(
    EXCEEDED_LIMIT_TIMEOUT_MS,
  );

  private lastReading: DepthReading | null = null;
  private lastReadingAtMs = performance.now();
  private lastSoundingAtMs = -Infinity;

  get isSilent(): boolean {
    return performance.now() - this.lastReadingAtMs > SILENCE_TIMEOUT_MS;
  }

  /**
   * Null for anything but a new sounding. The boat repeats its last reading without the time of measurement, so a reading
   * is new only if it differs, or has outlasted those repeats. A log passes its own clock as `nowMs`.
   */
  extractSounding(
    message: Message,
    nowMs = performance.now(),
  ): DepthReading | null {
    const reading = getDepthReading(message);
    if (reading?.exceededLimitM) {
      this.exceededLimitM.set(reading.exceededLimitM);
    }
    const lastReading =
      nowMs - this.lastReadingAtMs <= SOURCE_TIMEOUT_MS
        ? this.lastReading
        : null;
    if (
      !reading ||
      (lastReading && !isFromCurrentSource(reading, lastReading))
    ) {
      return null;
    }
    this.hasReported = true;
    this.lastReading = reading;
    this.lastReadingAtMs = nowMs;
    if (
      reading.depthM === lastReading?.depthM &&
      nowMs - this.lastSoundingAtMs <= MAX_REPEAT_DURATION_MS
    ) {
      return null;
    }
    this.lastSoundingAtMs = nowMs;
    return reading;
  }
}
