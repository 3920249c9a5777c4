import {DashPathEffect, Group, Path} from '@shopify/react-native-skia';
import {memo, useEffect, useMemo, type ReactElement} from 'react';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';

import type {MapShapes} from '../../../adapters/map';
import type {MapCamera} from '../../../models/mapCamera';
import {useChartSpace} from './chartSpace';
import {
  createShapePaths,
  type ShapePaths,
  type StyledPath,
} from './createShapePaths';
import {disposeLater} from './skiaResources';

function ShapePath({
  styledPath: {path, color, stroke},
  unitsPerDp,
}: {
  styledPath: StyledPath;
  unitsPerDp: SharedValue<number>;
}): ReactElement {
  const widthDp = stroke?.widthDp ?? 0;
  const dashDp = stroke?.dashDp ?? 0;
  const strokeWidth = useDerivedValue(() => widthDp * unitsPerDp.get());
  const intervals = useDerivedValue(() => [
    dashDp * unitsPerDp.get(),
    dashDp * unitsPerDp.get(),
  ]);
  return (
    <Path
      path={path}
      color={color}
      style={stroke ? 'stroke' : 'fill'}
      strokeWidth={strokeWidth}
      strokeCap="round"
      strokeJoin="round">
      {dashDp > 0 && <DashPathEffect intervals={intervals} />}
    </Path>
  );
}

function ShapeGroup({
  camera,
  origin,
  paths,
}: ShapePaths & {camera: SharedValue<MapCamera>}): ReactElement {
  const {transform, unitsPerDp} = useChartSpace(camera, origin);
  useEffect(() => () => disposeLater(paths.map(({path}) => path)), [paths]);
  return (
    <Group transform={transform}>
      {paths.map(styledPath => (
        <ShapePath
          key={styledPath.key}
          styledPath={styledPath}
          unitsPerDp={unitsPerDp}
        />
      ))}
    </Group>
  );
}

export const ShapeLayer = memo(function ShapeLayer({
  camera,
  shapes,
}: {
  camera: SharedValue<MapCamera>;
  shapes: MapShapes;
}): ReactElement | null {
  const group = useMemo(() => createShapePaths(shapes), [shapes]);
  // A new origin remounts the group, because its transform would otherwise follow the paths a frame late.
  return (
    group && (
      <ShapeGroup
        key={`${group.origin.lat},${group.origin.lon}`}
        camera={camera}
        {...group}
      />
    )
  );
});
