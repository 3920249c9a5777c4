import {least, pairs, range} from 'd3-array';

import {getDistanceM} from './geometry';
import {interpolate} from './math';
import type {ObstacleSource} from './plan';
import type {Position} from './position';

/** A boat that is back at Home can lie this far from where it started the last time. */
const MAX_OFFSET_M = 6;
const SAMPLE_SPACING_M = 1;

function samplePath(path: readonly Position[]): Position[] {
  return pairs(path)
    .flatMap(([from, to]) =>
      range(0, 1, SAMPLE_SPACING_M / getDistanceM(from, to)).map(fraction => ({
        lat: interpolate(from.lat, to.lat, fraction),
        lon: interpolate(from.lon, to.lon, fraction),
      })),
    )
    .concat(path.slice(-1));
}

/** Whether two boats could follow the paths side by side, a few metres apart at most and with no obstacle between them. */
export function isSamePath(
  path: readonly Position[],
  otherPath: readonly Position[],
  chart: ObstacleSource,
): boolean {
  const [samples, otherSamples] = [path, otherPath].map(samplePath);
  const getOffsetM = ([index, otherIndex]: number[]): number =>
    getDistanceM(samples[index], otherSamples[otherIndex]);
  // A start on the bank lies in an obstacle, which is then entered in one direction only.
  const isSeparated = ([index, otherIndex]: number[]): boolean =>
    !!chart.findObstacleAhead(samples[index], otherSamples[otherIndex]) &&
    !!chart.findObstacleAhead(otherSamples[otherIndex], samples[index]);
  const isInRange = ([index, otherIndex]: number[]): boolean =>
    index < samples.length && otherIndex < otherSamples.length;
  const findNextIndexes = ([index, otherIndex]: number[]):
    number[] | undefined =>
    least(
      [
        [index + 1, otherIndex + 1],
        [index + 1, otherIndex],
        [index, otherIndex + 1],
      ].filter(isInRange),
      getOffsetM,
    );

  let indexes: number[] | undefined = [0, 0];
  for (; indexes; indexes = findNextIndexes(indexes)) {
    if (
      !isInRange(indexes) ||
      getOffsetM(indexes) > MAX_OFFSET_M ||
      isSeparated(indexes)
    ) {
      return false;
    }
  }
  return true;
}
