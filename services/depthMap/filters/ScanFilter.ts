import {DepthFilter, hasMappableDepth} from './DepthFilter';
import {isPingOrder} from './isPingOrder';
import {PositionFilter} from './PositionFilter';
import {PositionInterpolator} from './PositionInterpolator';
import type {Sample, SampleSink} from './Sample';
import {TrackDensifier} from './TrackDensifier';

/** Cleans one scan's samples. The track filters compare consecutive samples, so a batch in another order bypasses them. */
export class ScanFilter {
  private readonly trackFilters: SampleSink;

  constructor(
    private readonly onSample: (sample: Sample) => void,
    /** A recording is in ping order, however noisy its positions are. */
    private readonly isRecording: boolean,
  ) {
    this.trackFilters = new PositionFilter(
      new PositionInterpolator(
        new DepthFilter(new TrackDensifier({add: onSample, finish: () => {}})),
      ),
    );
  }

  addBatch(samples: Sample[]): void {
    if (this.isRecording || isPingOrder(samples)) {
      samples.forEach(sample => this.trackFilters.add(sample));
    } else {
      samples
        .filter(sample => hasMappableDepth(sample) && !Number.isNaN(sample.x))
        .forEach(this.onSample);
    }
  }

  finish(): void {
    this.trackFilters.finish();
  }
}
