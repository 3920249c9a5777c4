import {MAX_NAME_LENGTH} from '../../../models/spot';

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

export function collapseWhitespace(text: string): string {
  return text.replace(/\s*[\r\n\t]\s*/g, ' ').trim();
}

/** The name that a file gives to its unnamed records. */
export function getBaseName(fileName: string): string {
  return collapseWhitespace(fileName.replace(/(.)\.\w+$/, '$1')) || '?';
}
