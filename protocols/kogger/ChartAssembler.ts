import {MAX_ECHO_SAMPLE_COUNT, type SonarFrame} from '../../models/sonarFrame';
import type {ChartFragment} from './messages';

export type EchoColumn = Pick<SonarFrame, 'echo' | 'rangeM'>;

/** The protocol allows 5,000 samples, after an offset; fragments beyond this are dropped. */
const MAX_SAMPLE_COUNT = 16_384;
/** A column is as long as the longest of this many, so that a lost last fragment does not change the range. */
const LENGTH_HISTORY_COUNT = 8;

/** Keeps the strongest sample of each group, so that a thin echo survives. */
function downsampleEcho(samples: Uint8Array, factor: number): Uint8Array {
  const echo = new Uint8Array(Math.ceil(samples.length / factor));
  for (let echoIndex = 0, index = 0; index < samples.length; echoIndex++) {
    const end = Math.min(index + factor, samples.length);
    let maximum = 0;
    for (; index < end; index++) {
      if (samples[index] > maximum) {
        maximum = samples[index];
      }
    }
    echo[echoIndex] = maximum;
  }
  return echo;
}

/** Joins chart fragments into columns. Each is written at its own offset, so a lost one leaves a gap and shifts nothing. */
export class ChartAssembler {
  private readonly samples = new Uint8Array(MAX_SAMPLE_COUNT);
  private lastFragment: ChartFragment | null = null;
  private sampleCount = 0;
  private recentSampleCounts: number[] = [];

  /** The protocol marks no end of a column, so this returns a column when `fragment` starts the next one. */
  push(fragment: ChartFragment): EchoColumn | null {
    const start = fragment.absoluteOffset + fragment.sequenceOffset;
    const end = start + fragment.samples.length;
    if (end > MAX_SAMPLE_COUNT || fragment.resolutionMm === 0) {
      return null;
    }
    const {lastFragment} = this;
    const isSameScale =
      lastFragment?.resolutionMm === fragment.resolutionMm &&
      lastFragment.absoluteOffset === fragment.absoluteOffset;
    const column =
      lastFragment && (!isSameScale || start < this.sampleCount)
        ? this.finishColumn(lastFragment.resolutionMm)
        : null;
    if (!isSameScale) {
      this.recentSampleCounts = [];
    }
    this.samples.set(fragment.samples, start);
    this.sampleCount = end;
    this.lastFragment = fragment;
    return column;
  }

  private finishColumn(resolutionMm: number): EchoColumn {
    this.recentSampleCounts = [
      ...this.recentSampleCounts,
      this.sampleCount,
    ].slice(-LENGTH_HISTORY_COUNT);
    const sampleCount = Math.max(...this.recentSampleCounts);
    const factor = Math.ceil(sampleCount / MAX_ECHO_SAMPLE_COUNT);
    const echo =
      factor === 1
        ? this.samples.slice(0, sampleCount)
        : downsampleEcho(this.samples.subarray(0, sampleCount), factor);
    this.samples.fill(0, 0, sampleCount);
    return {echo, rangeM: (echo.length * factor * resolutionMm) / 1000};
  }
}
