import {toValidReading} from '../../../models/readingLimits';
import type {SonarFrame} from '../../../models/sonarFrame';

/** A step of 2.6 cm at a range of 20 m. An import's time and storage grow with it. */
const MAX_SAMPLE_COUNT = 768;
/** Less than any sounder shows. */
const MIN_SPAN_M = 0.1;

export type Echo = Pick<SonarFrame, 'echo' | 'rangeM'>;

export const NO_ECHO: Echo = {echo: new Uint8Array(0), rangeM: 0};

/** An echo as a log holds it. */
export interface LoggedEcho {
  samples: Uint8Array | Uint16Array;
  /** The depths of the first sample's start and of the last one's end. */
  upperLimitM: number;
  lowerLimitM: number;
}

/** 0 for an echo that has no possible scale. */
export function getRangeM({
  samples,
  upperLimitM,
  lowerLimitM,
}: LoggedEcho): number {
  const spanM = toValidReading('rangeM', lowerLimitM - upperLimitM) ?? 0;
  return samples.length > 0 && Math.min(spanM, lowerLimitM) >= MIN_SPAN_M
    ? (toValidReading('rangeM', lowerLimitM) ?? 0)
    : 0;
}

/**
 * Converts to a frame's echo, which starts at the transducer, and multiplies each intensity by `gain`.
 * The nearest sample is enough: a pulse is longer than the step between two that are kept.
 */
export function resampleEcho(logged: LoggedEcho, gain = 1): Echo {
  const {samples, upperLimitM} = logged;
  const rangeM = getRangeM(logged);
  if (rangeM === 0) {
    return NO_ECHO;
  }
  const count = Math.min(samples.length, MAX_SAMPLE_COUNT);
  const samplesPerMetre = samples.length / (rangeM - upperLimitM);
  const step = (rangeM * samplesPerMetre) / count;
  const firstPosition = step / 2 - upperLimitM * samplesPerMetre;
  const echo = new Uint8ClampedArray(count);
  // Above a zoomed view's upper limit, the echo stays 0.
  const start = Math.max(0, Math.ceil(-firstPosition / step));
  for (let index = start; index < count; index++) {
    echo[index] = samples[(firstPosition + index * step) | 0] * gain;
  }
  return {echo: new Uint8Array(echo.buffer), rangeM};
}
