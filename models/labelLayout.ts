import type {Point} from './geometry';
import type {Size} from './mapCamera';

const NARROW_CHARACTER_EM = 0.58;
const WIDE_CHARACTER_EM = 1.1;
/** CJK scripts and emoji start here. */
const FIRST_WIDE_CODE_POINT = 0x2e80;

/** A rectangle about its centre, in dp. */
export interface Box extends Point, Size {}

/** An upper estimate, because measuring text would need a layout pass per label. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm +=
      (character.codePointAt(0) ?? 0) >= FIRST_WIDE_CODE_POINT
        ? WIDE_CHARACTER_EM
        : NARROW_CHARACTER_EM;
  }
  return widthEm * fontSize;
}

export function areOverlapping(first: Box, second: Box): boolean {
  'worklet';
  return (
    Math.abs(first.x - second.x) * 2 < first.width + second.width &&
    Math.abs(first.y - second.y) * 2 < first.height + second.height
  );
}

export function isClear(box: Box, obstacles: readonly Box[]): boolean {
  'worklet';
  return !obstacles.some(obstacle => areOverlapping(obstacle, box));
}

/** Keeps, in order, each candidate that overlaps no obstacle and no kept candidate. */
export function selectFreeLabels<Label extends {box: Box}>(
  candidates: readonly Label[],
  obstacles: readonly Box[] = [],
): Label[] {
  const occupied = [...obstacles];
  const selected: Label[] = [];
  for (const candidate of candidates) {
    if (isClear(candidate.box, occupied)) {
      occupied.push(candidate.box);
      selected.push(candidate);
    }
  }
  return selected;
}

export function isInside(inner: Box, outer: Box): boolean {
  return (
    Math.abs(inner.x - outer.x) * 2 + inner.width <= outer.width &&
    Math.abs(inner.y - outer.y) * 2 + inner.height <= outer.height
  );
}

/** A segment misses `box` if their bounds are apart, or if all corners lie on one side of it. */
export function isCrossedBy(box: Box, polyline: readonly Point[]): boolean {
  return polyline.slice(1).some((to, index) => {
    const from = polyline[index];
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const bounds = {
      x: from.x + dx / 2,
      y: from.y + dy / 2,
      width: Math.abs(dx),
      height: Math.abs(dy),
    };
    const cross = dx * (box.y - from.y) - dy * (box.x - from.x);
    return (
      areOverlapping(box, bounds) &&
      2 * Math.abs(cross) <=
        bounds.width * box.height + bounds.height * box.width
    );
  });
}
