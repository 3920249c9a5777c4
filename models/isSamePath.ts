import {pairs, range} from 'd3-array';

import {getDistanceM} from './geometry';
import {interpolate} from './math';
import type {ObstacleSource} from './plan';
import type {Position} from './position';

/** A boat that is back at Home can lie this far from where it started the last time. */
const MAX_OFFSET_M = 6;
const SAMPLE_SPACING_M = 2;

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
  const isBeside = (first: Position, second: Position): boolean =>
    getDistanceM(first, second) <= MAX_OFFSET_M &&
    // A start on the bank lies in an obstacle, which is then entered in one direction only.
    !(
      chart.findObstacleAhead(first, second) &&
      chart.findObstacleAhead(second, first)
    );

  // A depth-first search over the pairs of indexes, which decides the discrete Fréchet distance.
  const visitedKeys = new Set<number>();
  const stack = [[0, 0]];
  while (stack.length > 0) {
    const [index, otherIndex] = stack.pop()!;
    const [sample, otherSample] = [
      samples.at(index),
      otherSamples.at(otherIndex),
    ];
    const key = index * otherSamples.length + otherIndex;
    if (!sample || !otherSample || visitedKeys.has(key)) {
      continue;
    }
    visitedKeys.add(key);
    if (isBeside(sample, otherSample)) {
      if (
        index === samples.length - 1 &&
        otherIndex === otherSamples.length - 1
      ) {
        return true;
      }
      stack.push(
        [index, otherIndex + 1],
        [index + 1, otherIndex],
        [index + 1, otherIndex + 1],
      );
    }
  }
  return false;
}
