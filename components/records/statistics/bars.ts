import type {ViewStyle} from 'react-native';

const LOWER_BAR_OPACITY = 0.5;

export interface Bar {
  name: string;
  catchCount: number;
}

export function getMaxCount(bars: readonly Bar[]): number {
  return Math.max(...bars.map(bar => bar.catchCount));
}

/** Undefined when several bars share the highest count. */
export function findPeakName(bars: readonly Bar[]): string | undefined {
  const maxCount = getMaxCount(bars);
  const peaks = bars.filter(bar => bar.catchCount === maxCount);
  return peaks.length === 1 ? peaks[0].name : undefined;
}

/** The length of a bar along `dimension`. The highest bars stand out. */
export function getBarStyle(
  dimension: 'width' | 'height',
  catchCount: number,
  maxCount: number,
): ViewStyle {
  return {
    [dimension]: `${(100 * catchCount) / maxCount}%`,
    opacity: catchCount === maxCount ? 1 : LOWER_BAR_OPACITY,
  };
}
