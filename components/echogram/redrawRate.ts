/** Between the frame intervals of a 120 Hz and a 60 Hz display, so that the first draws every second frame. */
export const MIN_REDRAW_INTERVAL_MS = 12;

/** A linear easing that holds its value for `MIN_REDRAW_INTERVAL_MS` after each change. */
export function createScrollEasing(
  durationMs: number,
): (fraction: number) => number {
  'worklet';
  const shown = {fraction: 0};
  return fraction => {
    'worklet';
    if ((fraction - shown.fraction) * durationMs >= MIN_REDRAW_INTERVAL_MS) {
      shown.fraction = fraction;
    }
    return shown.fraction;
  };
}
