export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function interpolate(
  from: number,
  to: number,
  fraction: number,
): number {
  'worklet';
  return from + (to - from) * fraction;
}
