/** The files of a record kind whose records each have a `filePath`. */
export interface AttachmentType {
  directory: string;
  extension: string;
  /** Appended to `filePath` to name the files that can be rebuilt from it. */
  derivedSuffixes: readonly string[];
  /** The same for files that are deleted with it, but are in no backup. */
  cacheSuffixes: readonly string[];
}

export function getAttachmentPath(type: AttachmentType, name: string): string {
  return `${type.directory}/${name}.${type.extension}`;
}

/** Admits no directory separator or dot in the name, so `path` cannot leave the directory. */
export function isAttachmentPath(type: AttachmentType, path: string): boolean {
  return new RegExp(
    `^${type.directory}/[\\w-]{1,64}\\.${type.extension}$`,
  ).test(path);
}

/** `filePath` first, then its derived files. */
export function listAttachmentFiles(
  type: AttachmentType,
  filePath: string,
): string[] {
  return [filePath, ...type.derivedSuffixes.map(suffix => filePath + suffix)];
}
