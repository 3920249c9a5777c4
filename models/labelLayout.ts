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

/** A straight part of a line, with its bounds, in dp. */
export interface ScreenSegment {
  from: Point;
  to: Point;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export function listSegments(polyline: readonly Point[]): ScreenSegment[] {
  return polyline.slice(1).map((to, index) => {
    const from = polyline[index];
    return {
      from,
      to,
      left: Math.min(from.x, to.x),
      right: Math.max(from.x, to.x),
      top: Math.min(from.y, to.y),
      bottom: Math.max(from.y, to.y),
    };
  });
}

/** False if all corners of `box` lie on one side of the unbounded line through `segment`. */
function isOnLine(box: Box, {from, to}: ScreenSegment): boolean {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const cross = dx * (box.y - from.y) - dy * (box.x - from.x);
  return (
    2 * Math.abs(cross) <= Math.abs(dx) * box.height + Math.abs(dy) * box.width
  );
}

/** Runs for each label candidate and each segment of a survey, so it compares the bounds first and allocates nothing. */
export function isCrossedBy(
  box: Box,
  segments: readonly ScreenSegment[],
): boolean {
  const left = box.x - box.width / 2;
  const right = box.x + box.width / 2;
  const top = box.y - box.height / 2;
  const bottom = box.y + box.height / 2;
  for (let index = 0; index < segments.length; index++) {
    const segment = segments[index];
    if (
      segment.top < bottom &&
      segment.bottom > top &&
      segment.left < right &&
      segment.right > left &&
      isOnLine(box, segment)
    ) {
      return true;
    }
  }
  return false;
}
