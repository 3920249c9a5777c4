import type {SkFont} from '@shopify/react-native-skia';

import {getDepthY, type DepthWindow} from '../../../models/depthWindow';
import type {Box} from '../../../models/labelLayout';
import {getGroundDepthM, type PingSequence} from '../../../models/ping';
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
  showsFish: boolean;
  showsWeed: boolean;
  /** The area under the depth, then that under the chips. Fish icons avoid the first, and their labels both. */
  readoutBoxes?: Box[];
  /** Null until the font has loaded. */
  labels: {
    font: SkFont;
    formatDepth(depthM: number): string;
    listAxisBoxes(scene: EchogramScene): Box[];
    formatGap(durationMs: number): string;
  } | null;
}

export interface EchogramScene extends EchogramAppearance {
  pings: PingSequence;
  scrollIndex: number;
  cursorIndex: number | null;
  depthWindow: DepthWindow;
  /** `depthWindow` is then measured from each ping's ground. */
  isBottomLocked: boolean;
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

/** The y of a depth below the transducer in the ping at `index`. Null in bottom lock if that ping has no depth. */
export function getSceneY(
  scene: EchogramScene,
  index: number,
  rawDepthM: number,
): number | null {
  const ping = scene.pings.get(index);
  const originM = scene.isBottomLocked
    ? ping && getGroundDepthM(ping)
    : -scene.transducerOffsetM;
  return typeof originM === 'number'
    ? getDepthY(scene.depthWindow, rawDepthM - originM, scene.layout.height)
    : null;
}

/** Null without a bottom lock. */
export function getBottomY(scene: EchogramScene, index: number): number | null {
  const depthM = scene.pings.get(index)?.depthM ?? null;
  return depthM === null ? null : getSceneY(scene, index, depthM);
}

/** The ping that the A-scope and the bottom pointer show. */
export function getFocusIndex({
  cursorIndex,
  scrollIndex,
}: EchogramScene): number {
  return cursorIndex ?? Math.ceil(scrollIndex) - 1;
}
