import {clamp} from './math';

const MIN_SPAN_M = 0.5;
const MAX_DEPTH_M = 300;

/** The depths at the top and bottom edges of an echogram. */
export interface DepthWindow {
  topM: number;
  bottomM: number;
}

function createWindow(topM: number, spanM: number): DepthWindow {
  const clampedTopM = clamp(topM, 0, MAX_DEPTH_M - spanM);
  return {topM: clampedTopM, bottomM: clampedTopM + spanM};
}

/** `scale` above 1 magnifies. The depth at `focusFraction` of the height stays where it is. */
export function zoomWindow(
  {topM, bottomM}: DepthWindow,
  scale: number,
  focusFraction: number,
): DepthWindow {
  const spanM = bottomM - topM;
  const newSpanM = clamp(spanM / scale, MIN_SPAN_M, MAX_DEPTH_M);
  return createWindow(topM + focusFraction * (spanM - newSpanM), newSpanM);
}

/** A positive `heightFraction` moves the window deeper. */
export function panWindow(
  {topM, bottomM}: DepthWindow,
  heightFraction: number,
): DepthWindow {
  const spanM = bottomM - topM;
  return createWindow(topM + heightFraction * spanM, spanM);
}

export function getDepthY(
  {topM, bottomM}: DepthWindow,
  depthM: number,
  height: number,
): number {
  return ((depthM - topM) / (bottomM - topM)) * height;
}
