import {
  METRES_PER_DEGREE,
  type Point,
  RADIANS_PER_DEGREE,
  rotatePoint,
} from './geometry';
import {clamp} from './math';
import type {Bounds, Position} from './position';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 21;
/** Shows a swim: about 150 m across a phone. */
export const DEFAULT_ZOOM = 18;

const MAX_FIT_ZOOM = 19;
const MIN_FREE_SIZE_DP = 48;
const MAX_MERCATOR_LAT = 85;
const WORLD_SIZE_DP = 256;

/** The centre of a Mercator map that is `256 * 2 ** zoom` dp wide. */
export interface MapCamera extends Position {
  zoom: number;
  /** The bearing that points up on the screen; north by default. */
  azimuthDeg?: number;
}

/** In dp. */
export interface Size {
  width: number;
  height: number;
}

/** The margins of a viewport that controls cover, in dp. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Mercator coordinates in dp at zoom 0; y grows southwards, as on the screen. */
function toWorld({lat, lon}: Position): Point {
  'worklet';
  const sine = Math.sin(
    clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE,
  );
  return {
    x: (lon / 360) * WORLD_SIZE_DP,
    y: (-Math.atanh(sine) / (2 * Math.PI)) * WORLD_SIZE_DP,
  };
}

function fromWorld({x, y}: Point): Position {
  'worklet';
  const lat =
    Math.atan(Math.sinh((-y / WORLD_SIZE_DP) * 2 * Math.PI)) /
    RADIANS_PER_DEGREE;
  return {
    lat: clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT),
    lon: clamp((x / WORLD_SIZE_DP) * 360, -180, 180),
  };
}

/** Where north points on the screen, in radians clockwise from up. */
export function getNorthAngle({azimuthDeg = 0}: MapCamera): number {
  'worklet';
  return -azimuthDeg * RADIANS_PER_DEGREE;
}

export function getMetresPerDp({lat, zoom}: MapCamera): number {
  'worklet';
  const parallelLengthM =
    360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  return parallelLengthM / (WORLD_SIZE_DP * 2 ** zoom);
}

/** Where `position` appears, in dp from the centre of the viewport. */
export function toScreenOffset(camera: MapCamera, position: Position): Point {
  'worklet';
  const centre = toWorld(camera);
  const {x, y} = toWorld(position);
  const scale = 2 ** camera.zoom;
  return rotatePoint(
    {x: (x - centre.x) * scale, y: (y - centre.y) * scale},
    getNorthAngle(camera),
  );
}

export function fromScreenOffset(camera: MapCamera, offset: Point): Position {
  'worklet';
  const centre = toWorld(camera);
  const scale = 2 ** camera.zoom;
  const {x, y} = rotatePoint(offset, -getNorthAngle(camera));
  return fromWorld({x: centre.x + x / scale, y: centre.y + y / scale});
}

/** The camera at `zoom` in which `position` appears at `offset` from the centre. */
export function anchorCamera(
  position: Position,
  offset: Point,
  zoom: number,
  azimuthDeg = 0,
): MapCamera {
  'worklet';
  const clampedZoom = clamp(zoom, MIN_ZOOM, MAX_ZOOM);
  const {lat, lon} = fromScreenOffset(
    {lat: position.lat, lon: position.lon, zoom: clampedZoom, azimuthDeg},
    {x: -offset.x, y: -offset.y},
  );
  return {lat, lon, zoom: clampedZoom, azimuthDeg};
}

/** Changes the zoom and keeps the position at `focalOffset` where it is. */
export function zoomCamera(
  camera: MapCamera,
  zoomDelta: number,
  focalOffset: Point,
): MapCamera {
  'worklet';
  return anchorCamera(
    fromScreenOffset(camera, focalOffset),
    focalOffset,
    camera.zoom + zoomDelta,
    camera.azimuthDeg,
  );
}

/** Moves the map's content by `delta` dp. */
export function panCamera(camera: MapCamera, delta: Point): MapCamera {
  'worklet';
  return anchorCamera(camera, delta, camera.zoom, camera.azimuthDeg);
}

export function padInsets(insets: Insets, paddingDp: number): Insets {
  return {
    top: insets.top + paddingDp,
    right: insets.right + paddingDp,
    bottom: insets.bottom + paddingDp,
    left: insets.left + paddingDp,
  };
}

/** The part of the viewport that `insets` leave free, with its centre in dp from the viewport's. */
export function getFreeArea(
  {width, height}: Size,
  {top, right, bottom, left}: Insets,
): Point & Size {
  return {
    x: (left - right) / 2,
    y: (top - bottom) / 2,
    width: Math.max(MIN_FREE_SIZE_DP, width - left - right),
    height: Math.max(MIN_FREE_SIZE_DP, height - top - bottom),
  };
}

export function fitCamera(
  {south, west, north, east}: Bounds,
  size: Size,
  insets: Insets,
): MapCamera {
  const topLeft = toWorld({lat: north, lon: west});
  const bottomRight = toWorld({lat: south, lon: east});
  const area = getFreeArea(size, insets);
  const scale = Math.min(
    area.width / (bottomRight.x - topLeft.x),
    area.height / (bottomRight.y - topLeft.y),
  );
  const zoom = Math.log2(scale);
  return anchorCamera(
    fromWorld({
      x: (topLeft.x + bottomRight.x) / 2,
      y: (topLeft.y + bottomRight.y) / 2,
    }),
    area,
    // Bounds of a few metres are treated as one position, so that its surroundings stay visible.
    zoom > MAX_ZOOM ? DEFAULT_ZOOM : Math.min(zoom, MAX_FIT_ZOOM),
  );
}

/** Encloses the viewport, also when it is rotated. */
export function getVisibleBounds(
  camera: MapCamera,
  {width, height}: Size,
): Bounds {
  const sine = Math.abs(Math.sin(getNorthAngle(camera)));
  const cosine = Math.abs(Math.cos(getNorthAngle(camera)));
  const x = (width * cosine + height * sine) / 2;
  const y = (width * sine + height * cosine) / 2;
  const northUpCamera = {...camera, azimuthDeg: 0};
  const northWest = fromScreenOffset(northUpCamera, {x: -x, y: -y});
  const southEast = fromScreenOffset(northUpCamera, {x, y});
  return {
    south: southEast.lat,
    west: northWest.lon,
    north: northWest.lat,
    east: southEast.lon,
  };
}
