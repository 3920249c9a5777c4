import type {DepthUnit} from '../../../models/settings';
import {fromDepthUnit} from '../../../models/units';

/** The factor from a parsed spot's or track's depths to metres. `depthUnit` applies only where the file names none. */
export function getDepthScale(
  {isDepthUnitAssumed}: {isDepthUnitAssumed?: boolean},
  depthUnit: DepthUnit,
): number {
  return isDepthUnitAssumed ? fromDepthUnit(1, depthUnit) : 1;
}
