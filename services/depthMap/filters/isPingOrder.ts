import type {Point} from '../../../models/geometry';
import {getSeparationM, isWithin, type Sample} from './Sample';

/** A shorter step is GPS wander or a dense track, whatever its direction. */
const MAX_JITTER_M = 15;
/** Real tracks have about 5% at most, through sharp turns and GPS glitches; shuffled points have 67%. */
const MAX_OFF_TRACK_SHARE = 0.1;
/** A straight pass is sorted too, and a GPS glitch in it has this many steps off track. */
const MAX_GLITCH_STEP_COUNT = 2;
const DENSE_STRIDE = 5;
const SORT_KEYS = ['x', 'y', 'depthM'] as const;

/** On a track, `first` and `third` are the farthest apart of three consecutive points. */
function isTrackStep(first: Point, second: Point, third: Point): boolean {
  const stepM = getSeparationM(second, third);
  const spanM = getSeparationM(first, third);
  return spanM >= stepM && spanM >= getSeparationM(first, second);
}

function isSortedBy(
  samples: Sample[],
  key: (typeof SORT_KEYS)[number],
): boolean {
  const direction = Math.sign(
    samples[samples.length - 1][key] - samples[0][key],
  );
  return (
    direction !== 0 &&
    samples.every(
      (sample, index) =>
        index === 0 || (sample[key] - samples[index - 1][key]) * direction >= 0,
    )
  );
}

/** A shortcut for the usual case: even samples a few rows apart are near each other. */
function isDense(samples: Sample[]): boolean {
  for (
    let index = DENSE_STRIDE;
    index < samples.length;
    index += DENSE_STRIDE
  ) {
    if (
      !isWithin(samples[index - DENSE_STRIDE], samples[index], MAX_JITTER_M)
    ) {
      return false;
    }
  }
  return samples.length > DENSE_STRIDE;
}

/** False for shuffled, sorted and gridded samples, among which a neighbouring row says nothing about a sounding. */
export function isPingOrder(samples: Sample[]): boolean {
  if (isDense(samples)) {
    return true;
  }
  const fixes = samples.filter(sample => !Number.isNaN(sample.x));
  let offTrackCount = 0;
  for (let index = 2; index < fixes.length; index++) {
    if (
      !isWithin(fixes[index - 1], fixes[index], MAX_JITTER_M) &&
      !isTrackStep(fixes[index - 2], fixes[index - 1], fixes[index])
    ) {
      offTrackCount++;
    }
  }
  // A grid, which is sorted by one coordinate, and a sorted dense track have few steps off track.
  return (
    offTrackCount <= MAX_GLITCH_STEP_COUNT ||
    (offTrackCount <= MAX_OFF_TRACK_SHARE * fixes.length &&
      !SORT_KEYS.some(key => isSortedBy(fixes, key)))
  );
}
