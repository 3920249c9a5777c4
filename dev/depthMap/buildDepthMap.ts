import type {DepthMap, MapDepth} from '../../models/depthMap';
import {type AreaOutline, isLandKind} from '../../models/mapArea';
import type {Position} from '../../models/position';
import {getEndedAt} from '../../models/scan';
import type {Soundings} from '../../models/soundings';
import type {LevelScan, ScanLevels} from '../../models/waterLevel';
import {getShoreKey} from '../../services/depthMap/CachedMapBuilder';
import {
  DepthMapBuilder,
  type DrawOptions,
} from '../../services/depthMap/DepthMapBuilder';
import {
  estimateLevels,
  type ReducedScan,
} from '../../services/depthMap/levels/estimateLevels';
import {
  findOrigin,
  ScanReducer,
} from '../../services/depthMap/reduction/ScanReducer';

const METRIC_OPTIONS: DrawOptions = {
  depthUnit: 'm',
  includeHardness: false,
  levelM: 0,
};
const DAY_MS = 24 * 3_600_000;

/** By default an import without offsets, a day after the scan before it. */
export interface ScanInput extends Partial<LevelScan> {
  soundings: Soundings;
}

export interface BuildResult {
  builder: DepthMapBuilder;
  map: DepthMap | null;
  levels: ScanLevels;
  /** What a tap reads; null where the map is unpainted. */
  getDepth(position: Position): MapDepth | null;
}

/** Runs `steps` to their end without yielding. */
function completeSteps<Result>(steps: Generator<unknown, Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

export function reduceScans(
  inputs: ScanInput[],
  origin: Position,
): ReducedScan[] {
  return inputs.map(({soundings, ...fields}, index) => {
    const startedAt =
      fields.startedAt ?? new Date(index * DAY_MS).toISOString();
    const reducer = new ScanReducer(origin, !fields.deviceId);
    reducer.add(soundings);
    return {
      id: String(index),
      deviceId: null,
      endedAt: getEndedAt(startedAt, soundings.timeMs.at(-1) ?? 0),
      frameCount: soundings.count,
      levelOffsetM: 0,
      isLevelTyped: false,
      transducerOffsetM: 0,
      ...fields,
      startedAt,
      cells: completeSteps(reducer.finish()),
    };
  });
}

export function runBuild(
  builder: DepthMapBuilder,
  scans: ReducedScan[],
  options = METRIC_OPTIONS,
): BuildResult {
  const levels = completeSteps(estimateLevels(scans));
  completeSteps(builder.update(scans, levels, options.includeHardness));
  const map = completeSteps(builder.draw(options));
  return {
    builder,
    levels,
    map,
    getDepth: position => map && builder.getDepth(position, map),
  };
}

/** Builds the map of finished scans, oldest first, through the app's stages but without its storage. */
export function buildDepthMap(
  inputs: ScanInput[],
  options = METRIC_OPTIONS,
  areas: readonly AreaOutline[] = [],
): BuildResult {
  const origin = inputs
    .map(({soundings}) => findOrigin(soundings))
    .find(position => position !== null) ?? {lat: 0, lon: 0};
  const builder = new DepthMapBuilder(origin);
  const shore = areas.filter(area => isLandKind(area.kind));
  builder.setShore(getShoreKey(shore), shore);
  return runBuild(builder, reduceScans(inputs, origin), options);
}
