import {createFrame} from './createFrames';

export const WEED_LEVEL = 100;
const FISH_LEVEL = 150;

/** A frame over a bottom at 3 m. Each layer is its top, its bottom and its level. */
export function createLayeredFrame(layers, fields = {}) {
  const frame = createFrame({rangeM: 6, ...fields});
  const toIndex = depthM =>
    Math.round((depthM * frame.echo.length) / frame.rangeM);
  for (const [topM, bottomM, level] of layers) {
    frame.echo.fill(level, toIndex(topM), toIndex(bottomM));
  }
  return frame;
}

/** Frames 100 ms apart. `getDepthM` gives the depth of each one's thin echo, or null. */
export function createTraceFrames(count, getDepthM, layers = []) {
  return Array.from({length: count}, (_, index) => {
    const depthM = getDepthM(index);
    const trace =
      depthM === null ? [] : [[depthM - 0.05, depthM + 0.05, FISH_LEVEL]];
    return createLayeredFrame([...layers, ...trace], {t: index * 100});
  });
}

/** The depths of an arch that is 21 pings wide, for `createTraceFrames`. */
export function createArch(apexIndex, apexDepthM) {
  return index =>
    Math.abs(index - apexIndex) <= 10
      ? apexDepthM + 0.003 * (index - apexIndex) ** 2
      : null;
}
