export type ScanFileFailure = 'missing' | 'corrupt' | 'newerVersion';

export class ScanFileError extends Error {
  constructor(
    readonly failure: ScanFileFailure,
    filePath: string,
  ) {
    super(`Cannot open scan file ${filePath}: ${failure}`);
  }
}
