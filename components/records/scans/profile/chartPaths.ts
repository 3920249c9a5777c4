import {type Area, area} from 'd3-shape';

import type {SectionSample} from '../../../../models/crossSection';
import type {DepthSample} from '../../../../models/profile';
import {type ChartScale, toChartX, toChartY} from './chartScale';

/** SVG path data. */
interface ProfilePaths {
  water: string;
  ground: string;
  measuredLine: string;
  estimatedLine: string;
}

/** Its top line is the bottom of the lake. */
function createBottomArea<Sample extends DepthSample>(
  scale: ChartScale,
): Area<Sample> {
  return area<Sample>()
    .digits(1)
    .defined(sample => sample.depthM !== null)
    .x(sample => toChartX(scale, sample.x))
    .y1(sample => toChartY(scale, sample.depthM ?? 0));
}

export function createProfilePaths(
  samples: DepthSample[],
  scale: ChartScale,
): ProfilePaths {
  const water = createBottomArea(scale).y0(scale.top);
  const ground = createBottomArea(scale).y0(scale.top + scale.height);
  const measuredLine = water
    .lineY1()
    .defined(({depthM, isEstimated}) => depthM !== null && !isEstimated);
  // It reaches the measured sample on either side.
  const estimatedLine = water
    .lineY1()
    .defined(
      ({depthM, isEstimated}, index) =>
        depthM !== null &&
        Boolean(
          isEstimated ||
          samples[index - 1]?.isEstimated ||
          samples[index + 1]?.isEstimated,
        ),
    );
  return {
    water: water(samples) ?? '',
    ground: ground(samples) ?? '',
    measuredLine: measuredLine(samples) ?? '',
    estimatedLine: estimatedLine(samples) ?? '',
  };
}

export function createWeedPath(
  samples: SectionSample[],
  scale: ChartScale,
): string {
  const weed = createBottomArea<SectionSample>(scale)
    .defined(
      ({weedHeightM}, index) =>
        weedHeightM !== null &&
        Boolean(
          weedHeightM ||
          samples[index - 1]?.weedHeightM ||
          samples[index + 1]?.weedHeightM,
        ),
    )
    .y0(({depthM, weedHeightM}) =>
      toChartY(scale, (depthM ?? 0) - (weedHeightM ?? 0)),
    );
  return weed(samples) ?? '';
}
