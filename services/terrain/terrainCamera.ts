import {type Point, RADIANS_PER_DEGREE} from '../../models/geometry';
import type {Size} from '../../models/mapCamera';
import {clamp} from '../../models/math';
import type {HeightField, TerrainPoint} from './heightField';

export const MAX_TILT_DEG = 80;
export const MIN_ZOOM = -1;
export const EXAGGERATIONS = [1, 2, 3, 5, 8, 12, 20, 30];

const MAX_DP_PER_M = 16;

/** An orthographic camera. It orbits its own point, which is at the centre of the viewport. */
export interface TerrainCamera extends TerrainPoint {
  /** The direction of view, clockwise from north. It is not normalised, so that it can be animated. */
  azimuthDeg: number;
  /** 0 looks straight down. */
  tiltDeg: number;
  /** Each step doubles the scale. */
  zoom: number;
  /** The picture that just fits the viewport at zoom 0. */
  fitWidthM: number;
  fitHeightM: number;
  exaggeration: number;
}

/** A camera on one field and viewport, with the factors that its projection needs. */
export interface TerrainView {
  camera: TerrainCamera;
  field: HeightField;
  size: Size;
  dpPerM: number;
  sinAzimuth: number;
  cosAzimuth: number;
  cosTilt: number;
  /** How far down the screen a metre of depth moves a point, in metres. */
  dropPerM: number;
}

export function createView(
  camera: TerrainCamera,
  field: HeightField,
  size: Size,
): TerrainView {
  'worklet';
  const fitDpPerM = Math.min(
    size.width / camera.fitWidthM,
    size.height / camera.fitHeightM,
  );
  const azimuth = camera.azimuthDeg * RADIANS_PER_DEGREE;
  const tilt = camera.tiltDeg * RADIANS_PER_DEGREE;
  return {
    camera,
    field,
    size,
    dpPerM: fitDpPerM * 2 ** camera.zoom,
    sinAzimuth: Math.sin(azimuth),
    cosAzimuth: Math.cos(azimuth),
    cosTilt: Math.cos(tilt),
    dropPerM: Math.sin(tilt) * camera.exaggeration,
  };
}

/** The row-major 3 × 3 matrix from the horizontal plane at `depthM` to the viewport. */
export function getPlaneMatrix(view: TerrainView, depthM: number): number[] {
  'worklet';
  const {camera, size, dpPerM, sinAzimuth, cosAzimuth, cosTilt} = view;
  const scaleX = dpPerM * cosAzimuth;
  const skewX = -dpPerM * sinAzimuth;
  const skewY = skewX * cosTilt;
  const scaleY = -scaleX * cosTilt;
  const dropDp = (depthM - camera.depthM) * view.dropPerM * dpPerM;
  const offsetX = size.width / 2 - scaleX * camera.x - skewX * camera.y;
  const offsetY =
    size.height / 2 - skewY * camera.x - scaleY * camera.y + dropDp;
  return [scaleX, skewX, offsetX, skewY, scaleY, offsetY, 0, 0, 1];
}

/** In dp from the viewport's top left corner. */
export function projectPoint(
  view: TerrainView,
  {x, y}: Point,
  depthM: number,
): Point {
  'worklet';
  const matrix = getPlaneMatrix(view, depthM);
  return {
    x: matrix[0] * x + matrix[1] * y + matrix[2],
    y: matrix[3] * x + matrix[4] * y + matrix[5],
  };
}

/** The point at `depthM` that is drawn at `screenPoint`. */
export function unprojectPoint(
  view: TerrainView,
  screenPoint: Point,
  depthM: number,
): TerrainPoint {
  'worklet';
  const {camera, size, dpPerM, sinAzimuth, cosAzimuth} = view;
  const rightM = (screenPoint.x - size.width / 2) / dpPerM;
  const upM = (size.height / 2 - screenPoint.y) / dpPerM;
  const forwardM =
    (upM + (depthM - camera.depthM) * view.dropPerM) / view.cosTilt;
  return {
    x: camera.x + rightM * cosAzimuth + forwardM * sinAzimuth,
    y: camera.y - rightM * sinAzimuth + forwardM * cosAzimuth,
    depthM,
  };
}

export function getViewportCentre({size}: TerrainView): Point {
  'worklet';
  return {x: size.width / 2, y: size.height / 2};
}

export function isInViewport(
  {size}: TerrainView,
  {x, y}: Point,
  marginDp: number,
): boolean {
  'worklet';
  return (
    x >= -marginDp &&
    y >= -marginDp &&
    x <= size.width + marginDp &&
    y <= size.height + marginDp
  );
}

export function getMaxZoom({camera, dpPerM}: TerrainView): number {
  'worklet';
  return Math.max(
    1,
    Math.round(camera.zoom + Math.log2(MAX_DP_PER_M / dpPerM)),
  );
}

export function orbitCamera(
  {camera}: TerrainView,
  turnDeg: number,
  tiltChangeDeg: number,
): TerrainCamera {
  'worklet';
  return {
    ...camera,
    azimuthDeg: camera.azimuthDeg + turnDeg,
    tiltDeg: clamp(camera.tiltDeg + tiltChangeDeg, 0, MAX_TILT_DEG),
  };
}

/** Moves the picture by `offsetDp`, as far as the camera stays over the field. */
export function panCamera(view: TerrainView, offsetDp: Point): TerrainCamera {
  'worklet';
  const {minX, minY, columnCount, rowCount, spacingM} = view.field;
  const centre = getViewportCentre(view);
  const {x, y} = unprojectPoint(
    view,
    {x: centre.x - offsetDp.x, y: centre.y - offsetDp.y},
    view.camera.depthM,
  );
  return {
    ...view.camera,
    x: clamp(x, minX, minX + columnCount * spacingM),
    y: clamp(y, minY, minY + rowCount * spacingM),
  };
}

/** What is drawn at `focalPoint` stays there. */
export function zoomCamera(
  view: TerrainView,
  zoomChange: number,
  focalPoint: Point,
): TerrainCamera {
  'worklet';
  const zoom = clamp(view.camera.zoom + zoomChange, MIN_ZOOM, getMaxZoom(view));
  const centre = getViewportCentre(view);
  const fraction = 1 - 2 ** (view.camera.zoom - zoom);
  const offsetDp = {
    x: (centre.x - focalPoint.x) * fraction,
    y: (centre.y - focalPoint.y) * fraction,
  };
  return {...panCamera(view, offsetDp), zoom};
}
