import type {EdgeInsets, Rect} from 'react-native-safe-area-context';

type Size = Pick<Rect, 'width' | 'height'>;

const MAX_SMALL_PHONE_SIDE = 360;
export const MIN_TABLET_SIDE = 600;

/** The small phone and the tablet have only a status bar and a home bar. */
export function hasNotch({width, height}: Size): boolean {
  const shortSide = Math.min(width, height);
  return shortSide > MAX_SMALL_PHONE_SIDE && shortSide < MIN_TABLET_SIDE;
}

export function getScreenInsets(screen: Size): EdgeInsets {
  if (!hasNotch(screen)) {
    return {top: 24, right: 0, bottom: 24, left: 0};
  }
  return screen.width < screen.height
    ? {top: 59, right: 0, bottom: 34, left: 0}
    : {top: 0, right: 59, bottom: 21, left: 59};
}

/** How far the unsafe area of `screen` reaches into `frame` at each edge. */
export function getOverlap(frame: Rect, screen: Size): EdgeInsets {
  const {top, right, bottom, left} = getScreenInsets(screen);
  return {
    top: Math.max(0, top - frame.y),
    right: Math.max(0, frame.x + frame.width - (screen.width - right)),
    bottom: Math.max(0, frame.y + frame.height - (screen.height - bottom)),
    left: Math.max(0, left - frame.x),
  };
}
