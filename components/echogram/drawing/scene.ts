import type {SkFont} from '@shopify/react-native-skia';

import {getDepthY, type DepthWindow} from '../../../models/depthWindow';
import type {PingSequence} from '../../../models/ping';
import type {Palette} from '../../../stylesheets/palettes';
import {getColumnX, type EchogramLayout} from '../echogramLayout';

/** How far the animated scroll can be behind the pings; the picture extends this far past the left edge. */
export const MAX_SCROLL_LAG_COLUMNS = 64;

/** What changes only with the settings or the size of the view. */
export interface EchogramAppearance {
  layout: EchogramLayout;
  palette: Palette;
  gain: number;
  noiseFilter: number;
  transducerOffsetM: number;
  /** Null hides the fish icons. */
  fishLabels: {font: SkFont | null; format(depthM: number): string} | null;
}

export interface EchogramScene extends EchogramAppearance {
  pings: PingSequence;
  scrollIndex: number;
  cursorIndex: number | null;
  depthWindow: DepthWindow;
}

/** The pings to draw, from `startIndex` up to but excluding `endIndex`. */
export function getDrawnRange({layout, scrollIndex}: EchogramScene): {
  startIndex: number;
  endIndex: number;
} {
  const endIndex = Math.ceil(scrollIndex);
  return {
    startIndex: Math.max(
      0,
      endIndex - layout.columnCount - MAX_SCROLL_LAG_COLUMNS,
    ),
    endIndex,
  };
}

export function getSceneX(scene: EchogramScene, index: number): number {
  return getColumnX(scene.layout, scene.scrollIndex, index);
}

/** `rawDepthM` is below the transducer, while the axis is below the surface. */
export function getSceneY(scene: EchogramScene, rawDepthM: number): number {
  return getDepthY(
    scene.depthWindow,
    rawDepthM + scene.transducerOffsetM,
    scene.layout.height,
  );
}

/** The ping that the A-scope and the bottom pointer show. */
export function getFocusIndex({
  cursorIndex,
  scrollIndex,
}: EchogramScene): number {
  return cursorIndex ?? Math.ceil(scrollIndex) - 1;
}
