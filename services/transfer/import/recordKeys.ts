// Two records with the same key are duplicates. A key holds only what survives an export and a trip through other apps.
import type {Position} from '../../../models/position';

/** Whitespace, and the characters that XML cannot hold. */
const UNSTABLE_CHARACTER_PATTERN =
  /\s|[^!-\uD7FF\uE000-\uFFFC\u{10000}-\u{10FFFF}]/gu;

/** Equal for positions within about 10 cm. */
export function getPositionKey({lat, lon}: Position): string {
  return `${Math.round(lat * 1e6)},${Math.round(lon * 1e6)}`;
}

export function getSpotKey(position: Position, name: string): string {
  return `${getPositionKey(position)} ${name.replace(UNSTABLE_CHARACTER_PATTERN, '')}`;
}

export function getPathKey(points: Position[]): string {
  return points.map(getPositionKey).join(' ');
}
