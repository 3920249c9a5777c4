export type PhotoSource = 'camera' | 'library';

export class CameraDeniedError extends Error {}

/** The system's camera and photo picker. */
export interface PhotoAdapter {
  /**
   * Returns an upright JPEG file whose longer side is at most `maxSidePx`, or null when the user cancels.
   * Prompts for the camera permission, and rejects with `CameraDeniedError` without it.
   */
  pick(source: PhotoSource, maxSidePx: number): Promise<Uint8Array | null>;
  /** The URI under which an `Image` shows the file at a `FileAdapter` path. */
  getUri(path: string): Promise<string>;
}
