import {DashPathEffect, Group, Path} from '@shopify/react-native-skia';
import {memo, type ReactElement} from 'react';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';
import {useStore} from 'zustand';

import type {MapCamera} from '../../../models/mapCamera';
import {useChartSpace} from './chartSpace';
import type {ShapeDrawing, ShapePaths, StyledPath} from './ShapeDrawing';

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
  shapes,
}: {
  camera: SharedValue<MapCamera>;
  shapes: ShapePaths;
}): ReactElement {
  const {transform, unitsPerDp} = useChartSpace(camera, shapes.origin);
  return (
    <Group transform={transform}>
      {shapes.paths.map(styledPath => (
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
  drawing,
}: {
  camera: SharedValue<MapCamera>;
  drawing: ShapeDrawing;
}): ReactElement | null {
  const shapes = useStore(drawing.store, state => state.shapes);
  // A new origin remounts the group, because its transform would otherwise follow the paths a frame late.
  return (
    shapes && (
      <ShapeGroup
        key={`${shapes.origin.lat},${shapes.origin.lon}`}
        camera={camera}
        shapes={shapes}
      />
    )
  );
});
