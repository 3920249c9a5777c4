import type {DepthMap} from '../../models/depthMap';
import type {Soundings} from '../../models/soundings';
import {
  type BuildOptions,
  DepthMapBuilder,
} from '../../services/depthMap/DepthMapBuilder';

const METRIC_OPTIONS: BuildOptions = {
  depthUnit: 'm',
  includeHardness: false,
};

/** Runs a build to its end without yielding. */
export function runBuild(
  builder: DepthMapBuilder,
  options = METRIC_OPTIONS,
): DepthMap | null {
  const steps = builder.build(options);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Builds the map of finished scans that have no depth offset. */
export function buildDepthMap(
  scans: Soundings[],
  options = METRIC_OPTIONS,
): {builder: DepthMapBuilder; map: DepthMap | null} {
  const builder = new DepthMapBuilder();
  for (const soundings of scans) {
    const input = builder.addScan(0);
    input.add(soundings);
    input.finish();
  }
  return {builder, map: runBuild(builder, options)};
}
