import {greatest, least, range} from 'd3-array';

import {
  createProjection,
  getExtent,
  interpolatePoint,
} from '../../models/geometry';
import type {Size} from '../../models/mapCamera';
import {containsPoint} from '../depthMap/surface/grid';
import type {Terrain} from './buildTerrain';
import type {TerrainPoint} from './heightField';
import {
  createView,
  EXAGGERATIONS,
  projectPoint,
  type TerrainCamera,
  unprojectPoint,
} from './terrainCamera';

/** All oblique, because a view along the grid looks flat. */
const AZIMUTHS_DEG = [20, -20, 55, -55];
const TILT_DEG = 55;
/** The exaggeration makes the water about this deep, as a fraction of its width. */
const DEPTH_FRACTION = 0.17;
/** The fraction of the viewport that the water fills. */
const FIT_WIDTH_FRACTION = 0.92;
const FIT_HEIGHT_FRACTION = 0.78;
const MAX_OUTLINE_POINT_COUNT = 300;

/** Points of the painted edge, and the deepest point. */
function listOutlinePoints({
  map,
  field,
  extrapolatedField,
}: Terrain): TerrainPoint[] {
  const {minX, minY, columnCount, rowCount, spacingM} = field;
  const area = {
    minX,
    minY,
    maxX: minX + columnCount * spacingM,
    maxY: minY + rowCount * spacingM,
  };
  const coordinates = map.tiles
    .flatMap(tile => tile.outlines)
    .filter(([x, y]) => containsPoint(area, {x, y}))
    .flat();
  const step = 2 * Math.ceil(coordinates.length / 2 / MAX_OUTLINE_POINT_COUNT);
  return [
    ...range(0, coordinates.length, step).map(index => {
      const [x, y] = coordinates.slice(index, index + 2);
      const [column, row] = [x - minX, y - minY].map(offsetM =>
        Math.round(offsetM / spacingM),
      );
      return {x, y, depthM: extrapolatedField.getDepthM(column, row)};
    }),
    {
      ...createProjection(map.origin).project(map.deepestPoint),
      depthM: field.maxDepthM,
    },
  ].filter(point => containsPoint(area, point));
}

/** Shows the whole water, from the direction in which it fills most of the viewport. */
export function getInitialCamera(terrain: Terrain, size: Size): TerrainCamera {
  const {map, field} = terrain;
  const ideal = (DEPTH_FRACTION * Math.sqrt(map.areaM2)) / field.maxDepthM;
  const exaggeration =
    least(EXAGGERATIONS, value => Math.abs(value - ideal)) ?? 1;
  const points = listOutlinePoints(terrain);
  const cameras = AZIMUTHS_DEG.map(azimuthDeg => {
    // One dp is one metre in this view.
    const view = createView(
      {
        x: 0,
        y: 0,
        depthM: 0,
        azimuthDeg,
        tiltDeg: TILT_DEG,
        zoom: 0,
        exaggeration,
        fitWidthM: size.width,
        fitHeightM: size.height,
      },
      field,
      size,
    );
    const [low, high] = getExtent(
      points.map(point => projectPoint(view, point, point.depthM)),
    );
    return {
      ...view.camera,
      ...unprojectPoint(
        view,
        interpolatePoint(low, high, 0.5),
        field.maxDepthM / 4,
      ),
      fitWidthM: (high.x - low.x) / FIT_WIDTH_FRACTION,
      fitHeightM: (high.y - low.y) / FIT_HEIGHT_FRACTION,
    };
  });
  return (
    greatest(cameras, camera => createView(camera, field, size).dpPerM) ??
    cameras[0]
  );
}
