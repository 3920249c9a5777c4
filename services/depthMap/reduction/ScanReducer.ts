import {median} from 'd3-array';

import {createProjection} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import {SOUNDING_BATCH_SIZE, type Soundings} from '../../../models/soundings';
import {DepthFilter, hasMappableDepth} from '../filters/DepthFilter';
import {isPingOrder} from '../filters/isPingOrder';
import {PositionFilter} from '../filters/PositionFilter';
import {PositionInterpolator} from '../filters/PositionInterpolator';
import {RestFilter} from '../filters/RestFilter';
import type {Sample, SampleSink} from '../filters/Sample';
import {TrackDensifier} from '../filters/TrackDensifier';
import {CellAccumulator} from './CellAccumulator';
import type {ScanCells} from './ScanCells';

const ORIGIN_SOUNDING_COUNT = 200;

/** A median, so that a wild first fix cannot distort the projection. Null without a fix. */
export function findOrigin({lat, lon}: Soundings): Position | null {
  const start = lat.findIndex(value => !Number.isNaN(value));
  if (start === -1) {
    return null;
  }
  const getMedian = (values: Float64Array): number =>
    median(values.subarray(start, start + ORIGIN_SOUNDING_COUNT)) ??
    values[start];
  return {lat: getMedian(lat), lon: getMedian(lon)};
}

/** Filters one scan's soundings, in order, and reduces them to cells. */
export class ScanReducer {
  private readonly cells = new CellAccumulator();
  private readonly trackFilters: SampleSink = new PositionFilter(
    new PositionInterpolator(
      new DepthFilter(new TrackDensifier(new RestFilter(this.cells))),
    ),
  );

  constructor(
    private readonly origin: Position,
    /** Only an import can be out of ping order. */
    private readonly isImported: boolean,
  ) {}

  /** `attributes` is parallel to `soundings`. */
  add(soundings: Soundings, attributes = soundings.hardness): void {
    for (let start = 0; start < soundings.count; start += SOUNDING_BATCH_SIZE) {
      const end = Math.min(soundings.count, start + SOUNDING_BATCH_SIZE);
      this.addBatch(this.projectSoundings(soundings, attributes, start, end));
    }
  }

  getPartialCells(): ScanCells {
    return this.cells.getPartialCells();
  }

  /** Ends the scan, in short steps. */
  *finish(): Generator<void, ScanCells> {
    this.trackFilters.finish();
    return yield* this.cells.encodeCells();
  }

  /** The track filters compare consecutive samples, so a batch in another order bypasses them. */
  private addBatch(samples: Sample[]): void {
    const {trackFilters, cells} = this;
    if (!this.isImported || isPingOrder(samples)) {
      for (let index = 0; index < samples.length; index++) {
        trackFilters.add(samples[index]);
      }
    } else {
      samples
        .filter(sample => hasMappableDepth(sample) && !Number.isNaN(sample.x))
        .forEach(sample => cells.add(sample));
    }
  }

  private projectSoundings(
    {lat, lon, timeMs, depthM}: Soundings,
    attributes: Float32Array,
    start: number,
    end: number,
  ): Sample[] {
    const {lat: originLat, lon: originLon} = this.origin;
    // The projection is linear, so two factors replace a call per sounding.
    const {x: metresPerLon, y: metresPerLat} = createProjection(
      this.origin,
    ).project({lat: originLat + 1, lon: originLon + 1});
    const samples: Sample[] = [];
    for (let index = start; index < end; index++) {
      samples[index - start] = {
        x: (lon[index] - originLon) * metresPerLon,
        y: (lat[index] - originLat) * metresPerLat,
        timeMs: timeMs[index],
        depthM: depthM[index],
        attribute: attributes[index],
        weight: 1,
      };
    }
    return samples;
  }
}
