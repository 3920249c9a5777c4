// Compares the app's weed and fish with the lake's truth, on straight passes that a seed chooses.
import {mean, range} from 'd3-array';

import type {Point} from '../../../models/geometry';
import {interpolate} from '../../../models/math';
import type {EchoAnalysis} from '../../../models/ping';
import type {Position} from '../../../models/position';
import type {SonarFrame} from '../../../models/sonarFrame';
import {MIN_WEED_HEIGHT_M} from '../../../models/weed';
import {EchoAnalyzer} from '../../../services/echogram/analysis/EchoAnalyzer';
import {EchoSynthesizer, getBeamRadiusM} from './EchoSynthesizer';
import type {EchoVariant} from './echoVariants';
import {findNearbyFish} from './fish';
import {type Bottom, getBottom, LAKE_PROJECTION, LANDMARKS} from './lake';
import {hashToUnit} from './noise';

const PASS_LENGTH_M = 80;
const SAMPLE_COUNTS = [200, 480, 768];
const MIN_DEPTH_M = 1;
const TOLERANCE_M = 0.2;

interface ScoredPing extends EchoAnalysis {
  frame: SonarFrame;
  point: Point;
  bottom: Bottom;
}

/** The seed sets the line, the speed, the ping rate, the sample count and the noise. */
function simulatePass(
  seed: number,
  area: {centre: Position; halfWidthM: number; halfHeightM: number},
  applyVariant: EchoVariant,
): ScoredPing[] {
  const getRandom = (channel: number, min: number, max: number): number =>
    interpolate(min, max, hashToUnit(seed, channel, 50));
  const {x, y} = LAKE_PROJECTION.project(area.centre);
  const headingRad = getRandom(0, 0, 2 * Math.PI);
  const intervalMs = 1000 / getRandom(1, 8, 20);
  const stepM = (getRandom(2, 0.5, 1.5) * intervalMs) / 1000;
  const synthesizer = new EchoSynthesizer(
    SAMPLE_COUNTS[seed % SAMPLE_COUNTS.length],
    seed,
  );
  const analyzer = new EchoAnalyzer({findsArches: true});
  return range(-PASS_LENGTH_M / 2, PASS_LENGTH_M / 2, stepM).flatMap(
    (offsetM, index) => {
      const point = {
        x:
          x +
          getRandom(3, -1, 1) * area.halfWidthM +
          offsetM * Math.sin(headingRad),
        y:
          y +
          getRandom(4, -1, 1) * area.halfHeightM +
          offsetM * Math.cos(headingRad),
      };
      const position = LAKE_PROJECTION.unproject(point);
      const bottom = getBottom(position);
      if (bottom.depthM < MIN_DEPTH_M) {
        return [];
      }
      const timeMs = getRandom(5, 0, 1e6) + index * intervalMs;
      const frame = synthesizer.createFrame(position, timeMs);
      const analysis = analyzer.analyze(applyVariant(frame, bottom));
      return {...analysis, frame, point, bottom};
    },
  );
}

function getShare<Item>(
  items: Item[],
  isMatch: (item: Item) => boolean,
): number {
  return mean(items, item => Number(isMatch(item))) ?? NaN;
}

/** Shares of the pings on passes through the weed bed. An unknown height counts as wrong. */
export function scoreWeed(
  seeds: number[],
  variant: EchoVariant,
): {weedShare: number; classAccuracy: number; heightAccuracy: number} {
  const area = {centre: LANDMARKS.weedBed, halfWidthM: 40, halfHeightM: 15};
  const pings = seeds.flatMap(seed => simulatePass(seed, area, variant));
  const hasWeed = ({bottom}: ScoredPing): boolean =>
    bottom.weedHeightM >= MIN_WEED_HEIGHT_M;
  return {
    weedShare: getShare(pings, hasWeed),
    classAccuracy: getShare(
      pings,
      ping => ping.weed !== null && ping.weed.heightM > 0 === hasWeed(ping),
    ),
    heightAccuracy: getShare(
      pings.filter(hasWeed),
      ({weed, bottom}) =>
        weed !== null &&
        Math.abs(weed.heightM - bottom.weedHeightM) <= TOLERANCE_M,
    ),
  };
}

/** The fish in the beam whose range is within the tolerance of `depthM`, the best match first. */
function findFishIds(
  {frame, point, bottom}: ScoredPing,
  depthM: number,
): string[] {
  return findNearbyFish(point, frame.t)
    .flatMap(({id, x, y, relativeDepth}) => {
      const fishDepthM = relativeDepth * bottom.depthM;
      const distanceM = Math.hypot(x - point.x, y - point.y);
      const errorM = Math.abs(Math.hypot(fishDepthM, distanceM) - depthM);
      return distanceM <= getBeamRadiusM(fishDepthM) && errorM <= TOLERANCE_M
        ? {id, errorM}
        : [];
    })
    .sort((a, b) => a.errorM - b.errorM)
    .map(({id}) => id);
}

/** Precision counts one mark for each fish in the beam. Recall counts the fish that the simulated sonar reports. */
export function scoreFish(
  seeds: number[],
  variant: EchoVariant,
): {fishCount: number; precision: number; recall: number} {
  const area = {centre: LANDMARKS.dropOff, halfWidthM: 100, halfHeightM: 90};
  const marks: boolean[] = [];
  const fish: boolean[] = [];
  for (const seed of seeds) {
    const pings = simulatePass(seed, area, variant);
    const markedIds = new Set<string>();
    pings.forEach(({arches}, index) => {
      for (const {delayPingCount, depthM} of arches) {
        const id = findFishIds(pings[index - delayPingCount], depthM).find(
          candidate => !markedIds.has(candidate),
        );
        marks.push(id !== undefined);
        if (id !== undefined) {
          markedIds.add(id);
        }
      }
    });
    for (const ping of pings) {
      for (const {depthM} of ping.frame.fish) {
        fish.push(markedIds.has(findFishIds(ping, depthM)[0]));
      }
    }
  }
  return {
    fishCount: fish.length,
    precision: getShare(marks, Boolean),
    recall: getShare(fish, Boolean),
  };
}
