import {MAX_NAME_LENGTH} from '../../../models/spot';
import {MAX_TEXT_LENGTH} from './limits';

/** Cuts `text` to `maxLength` with an ellipsis, and never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const start = text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '');
  return `${start.trimEnd()}…`;
}

/** A name within the limit that still ends in `suffix`. */
export function fitName(name: string, suffix = ''): string {
  return (truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix).trim();
}

/** Turns each run of whitespace with a line break or a tab into one space. */
export function collapseWhitespace(text: string): string {
  return text
    .trim()
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/\s+/g, run => (/[\r\n\t]/.test(run) ? ' ' : run));
}

/** The name that a file gives to its unnamed records. */
export function getBaseName(fileName: string): string {
  return collapseWhitespace(fileName.replace(/(.)\.\w+$/, '$1')) || '?';
}
