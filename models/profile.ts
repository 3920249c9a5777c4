import {bisector, mean} from 'd3-array';

import {interpolate} from './math';
import {applyDepthOffset} from './scan';
import type {ProfilePoint, ScanSeries} from './scanSeries';

/** What runs along a profile: metres, milliseconds or frames. */
export type ProfileAxis = 'distanceM' | 'timeMs' | 'frameIndex';

/** A point of a drawn profile. */
export interface DepthSample {
  /** In the unit of the axis; never decreases. */
  x: number;
  /** With the profile's depth offset. */
  depthM: number | null;
  /** The depth bridges a gap in a survey. */
  isEstimated?: boolean;
}

/** A point of a scan's profile. */
export interface ProfileSample extends DepthSample {
  point: ProfilePoint;
}

/** A shorter track is a sonar at rest, with GPS jitter. */
const MIN_TRACK_LENGTH_M = 10;
const DIFFERENCE_SAMPLE_COUNT = 200;

const sampleBisector = bisector((sample: DepthSample) => sample.x);

function hasTrack({lengthM}: ScanSeries): boolean {
  return lengthM >= MIN_TRACK_LENGTH_M;
}

function hasTimes({durationMs}: ScanSeries): boolean {
  return durationMs > 0;
}

/** Time, as on the echogram; imported soundings may have none. */
export function chooseProfileAxis(series: ScanSeries): ProfileAxis {
  if (hasTimes(series)) {
    return 'timeMs';
  }
  return hasTrack(series) ? 'distanceM' : 'frameIndex';
}

/** Distance, which does not depend on the boat's speed, if every scan has a track. */
export function chooseComparisonAxis(seriesList: ScanSeries[]): ProfileAxis {
  if (seriesList.every(hasTrack)) {
    return 'distanceM';
  }
  return seriesList.every(hasTimes) ? 'timeMs' : 'frameIndex';
}

export function createProfileSamples(
  {profile}: ScanSeries,
  axis: ProfileAxis,
  depthOffsetM: number,
): ProfileSample[] {
  return profile.map(point => ({
    x: point[axis],
    depthM:
      point.depthM === null
        ? null
        : applyDepthOffset(point.depthM, depthOffsetM),
    point,
  }));
}

export function getProfileEnd(samples: DepthSample[]): number {
  return samples.at(-1)?.x ?? 0;
}

/** The profile from its end to its start. */
export function reverseProfile(samples: ProfileSample[]): ProfileSample[] {
  const end = getProfileEnd(samples);
  return samples.map(sample => ({...sample, x: end - sample.x})).reverse();
}

/** `samples` must not be empty. */
export function findNearestIndex(samples: ProfileSample[], x: number): number {
  return sampleBisector.center(samples, x);
}

/** The depth of the drawn line; null beyond its ends and in its gaps. */
export function interpolateDepthM(
  samples: DepthSample[],
  x: number,
): number | null {
  const index = sampleBisector.left(samples, x);
  const after = samples.at(index);
  if (after?.x === x) {
    return after.depthM;
  }
  const before = index > 0 ? samples[index - 1] : undefined;
  if (!before || !after || before.depthM === null || after.depthM === null) {
    return null;
  }
  const fraction = (x - before.x) / (after.x - before.x);
  return interpolate(before.depthM, after.depthM, fraction);
}

/** Positive where `second` is deeper; null unless both have a depth at `x`. */
export function getDifferenceM(
  first: ProfileSample[],
  second: ProfileSample[],
  x: number,
): number | null {
  const firstM = interpolateDepthM(first, x);
  const secondM = interpolateDepthM(second, x);
  return firstM === null || secondM === null ? null : secondM - firstM;
}

/** The mean of `getDifferenceM` over the stretch that both profiles cover. */
export function getMeanDifferenceM(
  first: ProfileSample[],
  second: ProfileSample[],
): number | null {
  const step =
    Math.min(getProfileEnd(first), getProfileEnd(second)) /
    DIFFERENCE_SAMPLE_COUNT;
  const differencesM = Array.from(
    {length: DIFFERENCE_SAMPLE_COUNT},
    (_, index) => getDifferenceM(first, second, (index + 0.5) * step),
  );
  return mean(differencesM) ?? null;
}
