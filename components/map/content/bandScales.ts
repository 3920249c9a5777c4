import {interpolateColor} from 'react-native-reanimated';

import {
  isInRange,
  type BandRange,
  type BandScale,
} from '../../../models/depthLayer';
import {
  HARDNESS_LEVELS,
  HARDNESS_SCALE,
  WEED_SCALE,
} from '../../../models/depthMap';
import type {MapColors} from '../../../stylesheets/mapColors';

/** Taller weed has the last band's colour. */
const WEED_BAND_COUNT = 6;
export const NO_ECHOES_LEVEL = -WEED_SCALE.interval;

export function sampleRamp(ramp: string[], count: number): string[] {
  const stops = ramp.map((_, index) => index / (ramp.length - 1));
  return Array.from({length: count}, (_, index) =>
    interpolateColor(count > 1 ? index / (count - 1) : 0.5, stops, ramp),
  );
}

/** With a `highlight`, the other bands turn grey so that it stands out. */
export function createDepthScale(
  {levels, interval}: Pick<BandScale, 'levels' | 'interval'>,
  highlight: BandRange | null,
  colors: MapColors,
): BandScale {
  const ramp = highlight ? colors.mutedRamp : colors.depthRamp;
  return {
    levels,
    interval,
    highlight,
    colors: sampleRamp(ramp, levels.length).map((color, index) =>
      isInRange(highlight, index) ? colors.highlight : color,
    ),
  };
}

export function createHardnessScale(colors: MapColors): BandScale {
  return {
    levels: HARDNESS_LEVELS,
    interval: HARDNESS_SCALE.interval,
    highlight: null,
    colors: sampleRamp(colors.hardnessRamp, HARDNESS_LEVELS.length),
  };
}

/** A band for water without echoes, one for clean ground, and then the heights of weed. */
export function createWeedScale(colors: MapColors): BandScale {
  const {interval} = WEED_SCALE;
  const bandColors = [
    colors.noEchoes,
    colors.weedFree,
    ...sampleRamp(colors.weedRamp, WEED_BAND_COUNT),
  ];
  return {
    levels: bandColors.map((_, index) => NO_ECHOES_LEVEL + index * interval),
    interval,
    // The online map then never merges clean ground with another band.
    highlight: {fromIndex: 1, toIndex: 1},
    colors: bandColors,
  };
}
