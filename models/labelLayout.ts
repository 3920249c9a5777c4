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
  return (
    Math.abs(first.x - second.x) * 2 < first.width + second.width &&
    Math.abs(first.y - second.y) * 2 < first.height + second.height
  );
}

/** Keeps, in order, each candidate that overlaps no obstacle and no kept candidate. */
export function selectFreeLabels<Label extends {box: Box}>(
  candidates: readonly Label[],
  obstacles: readonly Box[] = [],
): Label[] {
  const occupied = [...obstacles];
  const selected: Label[] = [];
  for (const candidate of candidates) {
    if (!occupied.some(box => areOverlapping(box, candidate.box))) {
      occupied.push(candidate.box);
      selected.push(candidate);
    }
  }
  return selected;
}
