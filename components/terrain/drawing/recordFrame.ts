import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkFont,
  type SkImage,
  type SkPicture,
  type SkRect,
} from '@shopify/react-native-skia';

import type {
  AnnotationLayout,
  MarkerAnchor,
} from '../../../services/terrain/annotations';
import type {TerrainPoint} from '../../../services/terrain/heightField';
import type {TerrainView} from '../../../services/terrain/terrainCamera';
import type {TerrainMesh} from '../../../services/terrain/terrainMesh';
import type {TerrainScene} from './createScene';
import {drawGround} from './drawGround';

export const LABEL_FONT_SIZE = 11;
const DIGIT_WIDTH_DP = 0.55 * LABEL_FONT_SIZE;
const DIGIT_HEIGHT_DP = 0.7 * LABEL_FONT_SIZE;
const BOTTOM_DOT_RADIUS_DP = 1.5;

export interface DepthLabel extends TerrainPoint {
  text: string;
}

export interface DrawnMarker extends MarkerAnchor {
  image: SkImage | null;
  sourceRect: SkRect;
  /** Relative to the marker's point. */
  targetRect: SkRect;
}

export interface Frame {
  scene: TerrainScene;
  view: TerrainView;
  mesh: TerrainMesh;
  labels: DepthLabel[];
  markers: DrawnMarker[];
  layout: AnnotationLayout;
  /** Null while it loads. */
  font: SkFont | null;
}

function drawLabels(
  canvas: SkCanvas,
  {scene, labels, layout, font}: Frame,
): void {
  'worklet';
  layout.labels.forEach((point, index) => {
    if (point && font) {
      const {text} = labels[index];
      const x = point.x - (text.length * DIGIT_WIDTH_DP) / 2;
      const y = point.y + DIGIT_HEIGHT_DP / 2;
      canvas.drawText(text, x, y, scene.paints.textHalo, font);
      canvas.drawText(text, x, y, scene.paints.text, font);
    }
  });
}

function drawMarkerLines(canvas: SkCanvas, {scene, layout}: Frame): void {
  'worklet';
  for (const paint of [scene.paints.lineCasing, scene.paints.line]) {
    for (const {x, y, lineEndY, isBottomVisible} of layout.markers) {
      canvas.drawLine(x, y, x, lineEndY, paint);
      if (isBottomVisible) {
        canvas.drawCircle(x, lineEndY, BOTTOM_DOT_RADIUS_DP, paint);
      }
    }
  }
}

function drawMarkerIcons(canvas: SkCanvas, {markers, layout}: Frame): void {
  'worklet';
  const backToFront = layout.markers
    .map(({x, y}, index) => ({x, y, marker: markers[index]}))
    .sort((first, second) => first.y - second.y);
  for (const {x, y, marker} of backToFront) {
    const {image, sourceRect, targetRect} = marker;
    if (image) {
      const target = {...targetRect, x: x + targetRect.x, y: y + targetRect.y};
      canvas.drawImageRectOptions(
        image,
        sourceRect,
        target,
        FilterMode.Linear,
        MipmapMode.None,
      );
    }
  }
}

export function recordFrame(frame: Frame): SkPicture {
  'worklet';
  const {scene, view, mesh} = frame;
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording({
    x: 0,
    y: 0,
    width: view.size.width,
    height: view.size.height,
  });
  drawGround(canvas, scene, view, mesh, () => {
    drawLabels(canvas, frame);
    drawMarkerLines(canvas, frame);
  });
  drawMarkerIcons(canvas, frame);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
