/** The same direction, in [0, 360). */
export function normalizeAngleDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** The shorter rotation from `fromDeg` to `toDeg`, in [-180, 180); positive is clockwise. */
export function getTurnDeg(fromDeg: number, toDeg: number): number {
  return normalizeAngleDeg(toDeg - fromDeg + 180) - 180;
}
