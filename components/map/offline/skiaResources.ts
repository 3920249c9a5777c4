import {
  PathVerb,
  Skia,
  type PathCommand,
  type SkPath,
} from '@shopify/react-native-skia';

import type {Coordinates} from '../../../models/depthMap';

const DISPOSAL_DELAY_FRAME_COUNT = 10;

export interface SkiaResource {
  dispose(): void;
}

export function runAfterFrames(frameCount: number, callback: () => void): void {
  if (frameCount === 0) {
    callback();
  } else {
    requestAnimationFrame(() => runAfterFrames(frameCount - 1, callback));
  }
}

/** Frames that are already queued still draw a replaced resource, however late they run, so the delay counts frames. */
export function disposeLater(resources: SkiaResource[]): void {
  if (resources.length > 0) {
    runAfterFrames(DISPOSAL_DELAY_FRAME_COUNT, () =>
      resources.forEach(resource => resource.dispose()),
    );
  }
}

/** Makes one native call, however many vertices `polylines` have. */
export function createPath(
  polylines: Coordinates[],
  convertY: (y: number) => number = y => y,
): SkPath {
  const commands: PathCommand[] = [];
  for (const polyline of polylines) {
    for (let index = 0; index < polyline.length; index += 2) {
      commands.push([
        index === 0 ? PathVerb.Move : PathVerb.Line,
        polyline[index],
        convertY(polyline[index + 1]),
      ]);
    }
  }
  const path = Skia.Path.MakeFromCmds(commands);
  if (path === null) {
    throw new Error(`Skia rejected a path of ${commands.length} commands`);
  }
  return path;
}
