import {shallow} from 'zustand/shallow';
import {createStore} from 'zustand/vanilla';

import type {CameraRequest} from '../../../adapters/map';
import {getTurnDeg} from '../../../models/angle';
import {getBounds, type Point} from '../../../models/geometry';
import {
  anchorCamera,
  DEFAULT_ZOOM,
  fitCamera,
  fromScreenOffset,
  getFreeArea,
  getVisibleBounds,
  padInsets,
  panCamera,
  toScreenOffset,
  zoomCamera,
  type Insets,
  type MapCamera,
  type Size,
} from '../../../models/mapCamera';
import type {Bounds, Position} from '../../../models/position';

const NO_INSETS: Insets = {top: 0, right: 0, bottom: 0, left: 0};

const FIT_PADDING_DP = 18;
/** A followed or selected position may be this far from the centre, as a fraction of the free area. */
const MAX_BOAT_OFFSET = 0.25;
const MAX_SELECTION_OFFSET = 0.42;
/** Further out than this, centring on a position also zooms in. */
const MIN_CENTRING_ZOOM = 15.5;
/** Smaller corrections are skipped, so that a growing depth map does not keep the camera moving. */
const MIN_FIT_SHIFT_DP = 10;
const MIN_FIT_ZOOM_CHANGE = 0.06;
/** A boat yaws by less than this on a straight course. */
const MIN_TURN_DEG = 4;
/** Heading up, the boat stays near the centre, so that the water ahead is in view. */
const MAX_HEADING_UP_OFFSET = 0.08;

/** What the camera keeps in view until the user moves the map. */
export type MapFocus =
  | {type: 'content' | 'boat' | 'none'}
  | {type: 'bounds'; bounds: Bounds}
  | {type: 'positions'; positions: readonly Position[]}
  | {type: 'position'; position: Position};

export interface ViewportLayout {
  size: Size | null;
  insets: Insets;
  contentBounds: Bounds | null;
  boatPosition: Position | null;
  /** The heading that points up while the boat is followed; null is north up. */
  headingDeg: number | null;
  /** Encloses the points of the route or area that is being marked. */
  draftBounds: Bounds | null;
}

interface ViewportState extends ViewportLayout {
  focus: MapFocus;
  /** The idle camera, or the target of its animation; null until there is content. */
  camera: MapCamera | null;
  request: CameraRequest | null;
}

/** Decides where a map's camera goes, whichever renderer draws it. */
export class MapViewport {
  readonly store = createStore<ViewportState>(() => ({
    size: null,
    insets: NO_INSETS,
    contentBounds: null,
    boatPosition: null,
    headingDeg: null,
    draftBounds: null,
    focus: {type: 'content'},
    camera: null,
    request: null,
  }));

  /** Recorded at each move, because a rotation changes the insets before the size. */
  private viewedBounds: Bounds | null = null;

  constructor(focus: MapFocus, insets = NO_INSETS) {
    this.store.setState({focus, insets});
  }

  setLayout<Key extends keyof ViewportLayout>(
    key: Key,
    value: ViewportLayout[Key],
  ): void {
    if (!shallow(this.store.getState()[key], value)) {
      this.store.setState({[key]: value});
      this.applyFocus();
    }
  }

  /** After a rotation, the draft stays in view, or else the area that the user had moved to. */
  resize(newSize: Size): void {
    const {size, focus, draftBounds} = this.store.getState();
    const bounds = draftBounds ?? this.viewedBounds;
    if (bounds && size?.width !== newSize.width && focus.type === 'none') {
      this.store.setState({focus: {type: 'bounds', bounds}});
    }
    this.setLayout('size', newSize);
  }

  setFocus(focus: MapFocus): void {
    this.store.setState({focus});
    this.applyFocus();
  }

  readonly releaseFocus = (): void => {
    if (this.store.getState().focus.type !== 'none') {
      this.setFocus({type: 'none'});
    }
  };

  /** Reports where a gesture or an animation has left the camera. */
  readonly handleCameraIdle = (camera: MapCamera): void => {
    if (!shallow(this.store.getState().camera, camera)) {
      this.store.setState({camera});
      this.recordViewedBounds(camera);
    }
  };

  /** Falls back to the content when `positions` is empty. */
  fitPositions(positions: readonly Position[]): void {
    const bounds = getBounds(positions);
    this.setFocus(bounds ? {type: 'bounds', bounds} : {type: 'content'});
  }

  /** Keeps `positions` in view, and moves the camera only when one of them is not. */
  revealPositions(positions: readonly Position[]): void {
    this.setFocus({type: 'positions', positions});
  }

  centreOn(position: Position): void {
    this.store.setState({focus: {type: 'position', position}});
    this.keepInView(position, 0);
  }

  followBoat(): void {
    const {boatPosition} = this.store.getState();
    this.store.setState({focus: {type: 'boat'}});
    if (boatPosition) {
      this.keepInView(boatPosition, 0);
    }
  }

  /** Zooms about the selected position or the followed boat, else about the centre. */
  zoomBy(zoomDelta: number): void {
    const {camera, size, insets, focus, boatPosition} = this.store.getState();
    if (!camera || !size) {
      return;
    }
    const followed = focus.type === 'boat' ? boatPosition : null;
    const pivot = focus.type === 'position' ? focus.position : followed;
    if (pivot) {
      this.moveTo(zoomCamera(camera, zoomDelta, toScreenOffset(camera, pivot)));
    } else {
      this.releaseFocus();
      this.moveTo(zoomCamera(camera, zoomDelta, getFreeArea(size, insets)));
    }
  }

  /** Fits `bounds`, but always zooms in by at least one step. */
  zoomInto(bounds: Bounds): void {
    const {camera, size, insets} = this.store.getState();
    if (camera && size) {
      const fitted = fitCamera(bounds, size, padInsets(insets, FIT_PADDING_DP));
      const zoomDelta = Math.max(0, camera.zoom + 1 - fitted.zoom);
      this.releaseFocus();
      this.moveTo(zoomCamera(fitted, zoomDelta, getFreeArea(size, insets)));
    }
  }

  panBy(delta: Point): void {
    const {camera} = this.store.getState();
    if (camera) {
      this.releaseFocus();
      this.moveTo(panCamera(camera, delta));
    }
  }

  /** The position in the middle of the area that the controls leave free. */
  getCentre(): Position | null {
    const {camera, size, insets} = this.store.getState();
    return (
      camera && size && fromScreenOffset(camera, getFreeArea(size, insets))
    );
  }

  private applyFocus(): void {
    const {focus, camera, contentBounds, boatPosition, headingDeg} =
      this.store.getState();
    if (focus.type === 'bounds') {
      this.fitBounds(focus.bounds);
    } else if (focus.type === 'positions') {
      const bounds = getBounds(focus.positions);
      if (
        bounds &&
        !focus.positions.every(position => this.isInFreeArea(position))
      ) {
        this.fitBounds(bounds);
      }
    } else if (focus.type === 'position') {
      this.keepInView(focus.position, MAX_SELECTION_OFFSET);
    } else if (focus.type === 'boat' && boatPosition) {
      this.keepInView(
        boatPosition,
        headingDeg === null ? MAX_BOAT_OFFSET : MAX_HEADING_UP_OFFSET,
      );
    } else if (contentBounds && (focus.type === 'content' || !camera)) {
      this.fitBounds(contentBounds);
    }
  }

  private isInFreeArea(position: Position): boolean {
    const {camera, size, insets} = this.store.getState();
    if (!camera || !size) {
      return false;
    }
    const area = getFreeArea(size, padInsets(insets, FIT_PADDING_DP));
    const {x, y} = toScreenOffset(camera, position);
    return (
      Math.abs(x - area.x) <= area.width / 2 &&
      Math.abs(y - area.y) <= area.height / 2
    );
  }

  private fitBounds(bounds: Bounds): void {
    const {camera, size, insets} = this.store.getState();
    if (!size) {
      return;
    }
    const target = fitCamera(bounds, size, padInsets(insets, FIT_PADDING_DP));
    const {x, y} = toScreenOffset(target, camera ?? target);
    if (
      !camera ||
      Math.hypot(x, y) > MIN_FIT_SHIFT_DP ||
      Math.abs(camera.zoom - target.zoom) > MIN_FIT_ZOOM_CHANGE
    ) {
      this.moveTo(target);
    }
  }

  private keepInView(position: Position, maxOffset: number): void {
    const {camera, size, insets, headingDeg} = this.store.getState();
    if (!size) {
      return;
    }
    const area = getFreeArea(size, insets);
    if (camera) {
      const {x, y} = toScreenOffset(camera, position);
      const {azimuthDeg = 0} = camera;
      const isAligned =
        headingDeg === null
          ? azimuthDeg === 0
          : Math.abs(getTurnDeg(azimuthDeg, headingDeg)) < MIN_TURN_DEG;
      if (
        isAligned &&
        Math.abs(x - area.x) < area.width * maxOffset &&
        Math.abs(y - area.y) < area.height * maxOffset
      ) {
        return;
      }
    }
    const zoom =
      camera && camera.zoom >= MIN_CENTRING_ZOOM ? camera.zoom : DEFAULT_ZOOM;
    this.moveTo(anchorCamera(position, area, zoom, headingDeg ?? 0));
  }

  private moveTo(camera: MapCamera): void {
    const isAnimated = this.store.getState().camera !== null;
    this.store.setState({camera, request: {camera, isAnimated}});
    this.recordViewedBounds(camera);
  }

  private recordViewedBounds(camera: MapCamera): void {
    const {size, insets} = this.store.getState();
    if (size) {
      const area = getFreeArea(size, padInsets(insets, FIT_PADDING_DP));
      const centre = {...fromScreenOffset(camera, area), zoom: camera.zoom};
      this.viewedBounds = getVisibleBounds(centre, area);
    }
  }
}
