import type {ComponentType} from 'react';

import type {Insets, MapCamera} from '../models/mapCamera';
import type {Position} from '../models/position';

export type MapLayer = 'map' | 'satellite';

/** A square image that the app has drawn in the current theme. */
export interface MapIcon {
  /** A PNG data URI, `sizePx` wide and high. */
  uri: string;
  sizePx: number;
  sizeDp: number;
  /** The point that is aligned with the position, as fractions of the size. */
  anchor: {x: number; y: number};
}

/** A spot, cluster, waypoint, Home or any other marker. The app draws its text and detects taps on it. */
export interface MapPin {
  id: string;
  position: Position;
  icon: MapIcon;
  /** Clockwise from north, about the anchor; null stays upright when the map rotates. */
  rotationDeg: number | null;
  /** Order among the pins, from 0; all pins lie above all shapes. */
  zIndex: number;
}

interface MapShape {
  id: string;
  /** Replaces the array index in the drawing order, so that an inserted shape leaves the others unchanged. */
  zIndex?: number;
}

export interface MapLine extends MapShape {
  points: Position[];
  color: string;
  widthDp: number;
  /** Length of each dash and gap; 0 for a solid line. */
  dashDp: number;
}

export interface MapPolygon extends MapShape {
  points: Position[];
  holes: Position[][];
  color: string;
}

/** Drawn in array order, polygons below lines. */
export interface MapShapes {
  polygons: MapPolygon[];
  lines: MapLine[];
}

/** From bottom to top; the pins and then the boat lie above them. Both renderers draw every layer in this list. */
export const SHAPE_LAYER_NAMES = [
  'chart',
  'depthMap',
  'areas',
  'track',
  'rangeRings',
  'areaDraft',
  'surveyArea',
  'rodLines',
  'trail',
  'route',
] as const;

export type ShapeLayerName = (typeof SHAPE_LAYER_NAMES)[number];
export type ShapeLayers = Partial<Record<ShapeLayerName, MapShapes>>;

export interface CameraRequest {
  camera: MapCamera;
  isAnimated: boolean;
}

export interface CameraChange {
  camera: MapCamera;
  /** True when the user moved the map, false for a `CameraRequest`. */
  isGesture: boolean;
}

export interface MapViewProps {
  /** Where the map opens. The map moves again each time that this object is replaced. */
  cameraRequest: CameraRequest;
  isDark: boolean;
  /** False disables pan and zoom. Rotation and tilt gestures are always off. */
  isInteractive: boolean;
  /** What the app's controls cover; the provider's logo stays inside the rest. */
  insets: Insets;
  /** Fires on each frame of a movement. */
  onCameraChange(change: CameraChange): void;
  onCameraIdle(camera: MapCamera): void;
  /** Fires for taps on pins and shapes too. */
  onPress(position: Position): void;
  onLongPress(position: Position): void;
}

/** One map on the screen. `MapView` fills its parent, and the setters work before it mounts. */
export interface MapRenderer<ViewProps = MapViewProps> {
  MapView: ComponentType<ViewProps>;
  /** Replaces a pin with the same `id`. */
  addPin(pin: MapPin): void;
  removePin(id: string): void;
  /** Sets the shapes of the layer `track`. */
  setTrack(track: MapShapes): void;
  setBoat(boat: MapPin | null): void;
  setLayer(layer: MapLayer): void;
  setShapes(layerName: ShapeLayerName, shapes: MapShapes): void;
}

export interface OnlineMapAdapter {
  /** Yandex opens satellite imagery only to keys that it has approved. */
  hasSatellite: boolean;
  /** Starts the map SDK, which contacts its provider. Call it only with the user's consent. */
  initialize(): Promise<void>;
  /** Call it only after `initialize` has resolved. */
  createRenderer(): MapRenderer;
}
