import type {SkPath} from '@shopify/react-native-skia';
import {groups} from 'd3-array';

import type {MapShapes} from '../../../adapters/map';
import type {Position} from '../../../models/position';
import {toChartPoint} from './chartSpace';
import {createPath} from './skiaResources';

export interface StyledPath {
  key: string;
  path: SkPath;
  color: string;
  /** Null for a filled path. */
  stroke: {widthDp: number; dashDp: number} | null;
}

export interface ShapePaths {
  origin: Position;
  paths: StyledPath[];
}

export function createShapePaths({
  polygons,
  lines,
}: MapShapes): ShapePaths | null {
  const origin = (polygons[0] ?? lines[0])?.points[0];
  if (!origin) {
    return null;
  }
  const toPath = (polylines: Position[][]): SkPath =>
    createPath(
      polylines.map(points =>
        points.flatMap(position => {
          const {x, y} = toChartPoint(origin, position);
          return [x, y];
        }),
      ),
    );
  const fills = polygons.map(({id, points, holes, color}) => {
    return {key: id, path: toPath([points, ...holes]), color, stroke: null};
  });
  // Lines of one style share a path, which keeps a long track to a few draw calls.
  const strokes = groups(
    lines,
    ({color, widthDp, dashDp}) => `${color}/${widthDp}/${dashDp}`,
  ).map(([key, group]) => ({
    key,
    path: toPath(group.map(line => line.points)),
    color: group[0].color,
    stroke: group[0],
  }));
  return {origin, paths: [...fills, ...strokes]};
}
