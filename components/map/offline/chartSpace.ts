import type {Transforms3d} from '@shopify/react-native-skia';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';

import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Point,
} from '../../../models/geometry';
import {
  getMetresPerDp,
  getNorthAngle,
  toScreenOffset,
  type MapCamera,
} from '../../../models/mapCamera';
import type {Position} from '../../../models/position';

// Skia's 32-bit floats cannot hold world coordinates, so each drawing has its
// own chart space: Mercator, y southwards, one unit per metre at its origin.

export function toChartPoint(origin: Position, position: Position): Point {
  const zoom = Math.log2(getMetresPerDp({...origin, zoom: 0}));
  return toScreenOffset({...origin, zoom}, position);
}

/** Converts metres north of `origin` by the second-order series of the Mercator projection, which is cheap per vertex. */
export function createNorthingConverter(
  origin: Position,
): (northM: number) => number {
  const curvature =
    (Math.tan(origin.lat * RADIANS_PER_DEGREE) * RADIANS_PER_DEGREE) /
    (2 * METRES_PER_DEGREE);
  return northM => -northM * (1 + curvature * northM);
}

/** The transform from chart space to dp about the viewport's centre, and the chart length of one dp. */
export function useChartSpace(
  camera: SharedValue<MapCamera>,
  {lat, lon}: Position,
): {transform: SharedValue<Transforms3d>; unitsPerDp: SharedValue<number>} {
  const unitsPerDp = useDerivedValue(() =>
    getMetresPerDp({lat, lon, zoom: camera.get().zoom}),
  );
  const transform = useDerivedValue<Transforms3d>(() => {
    const {x, y} = toScreenOffset(camera.get(), {lat, lon});
    const scale = 1 / getMetresPerDp({lat, lon, zoom: camera.get().zoom});
    const rotate = getNorthAngle(camera.get());
    return [{translateX: x}, {translateY: y}, {rotate}, {scale}];
  });
  return {transform, unitsPerDp};
}
