export const MIN_SCAN_FRAME_COUNT = 10;

export interface Scan {
  id: string;
  /** Empty until the user names it; lists then show the date. */
  name: string;
  /** Null for imported soundings. */
  deviceId: string | null;
  waterId: string | null;
  startedAt: string;
  /** Null while recording, and after a crash until the scan is recovered. */
  endedAt: string | null;
  frameCount: number;
  /** The three statistics are raw depths, null when no frame had a bottom lock. */
  minDepthM: number | null;
  maxDepthM: number | null;
  avgDepthM: number | null;
  /** Relative to the app's data directory, which iOS moves on update. */
  filePath: string;
  hasEcho: boolean;
  /** Height of the water above the water's reference level during this scan. */
  levelOffsetM: number;
  transducerOffsetM: number;
  /** Up to 48 depths from start to end, for list rows. */
  thumbnailDepthsM: number[];
  /** Content hash of imported soundings, so that a second import adds nothing. */
  importKey: string | null;
}

/** Add to a scan's raw depth to get the depth below the water's reference level. */
export function getDepthOffsetM(
  scan: Pick<Scan, 'levelOffsetM' | 'transducerOffsetM'>,
): number {
  return scan.transducerOffsetM - scan.levelOffsetM;
}

/** The depth below the surface on the day of the reading, as the readout shows it. */
export function getSurfaceDepthM(
  rawDepthM: number | null,
  transducerOffsetM: number,
): number | null {
  return rawDepthM === null ? null : rawDepthM + transducerOffsetM;
}

/** Derived from the duration, so that a change of the phone's clock cannot end a scan before its start. */
export function getEndedAt(startedAt: string, durationMs: number): string {
  return new Date(Date.parse(startedAt) + durationMs).toISOString();
}
