import {toDepthUnit} from '../../../models/units';
import type {Formatter} from '../../../translation/formatter';

/** A contour's depth without unit or trailing zeros: 3, 3.5, 3.25. */
export function formatLevel(levelM: number, formatter: Formatter): string {
  const hundredths = Math.round(toDepthUnit(levelM, formatter.depthUnit) * 100);
  const fractionDigits = [100, 10, 1].findIndex(
    step => hundredths % step === 0,
  );
  return formatter.formatDepthValue(levelM, fractionDigits);
}
