import {z} from 'zod';

import type {AttachmentType} from './attachment';
import {dateSchema} from './fields';
import {NOMINAL_PING_INTERVAL_MS} from './soundings';

export const MIN_SCAN_FRAME_COUNT = 10;
export const SCAN_INDEX_SUFFIX = '.index';
export const SCAN_BOUNDS_SUFFIX = '.bounds';
export const SCAN_ATTACHMENT: AttachmentType = {
  directory: 'scans',
  extension: 'scan',
  derivedSuffixes: [SCAN_INDEX_SUFFIX],
  cacheSuffixes: [SCAN_BOUNDS_SUFFIX],
};

/** What is known of the pings' times: date and time, only the time since the first ping, or nothing. */
const SCAN_TIMINGS = ['absolute', 'relative', 'none'] as const;
export type ScanTiming = (typeof SCAN_TIMINGS)[number];

export const scanSchema = z.object({
  id: z.string(),
  /** Empty until the user names it; lists then show the date. */
  name: z.string(),
  /** Null for imported soundings. */
  deviceId: z.string().nullable(),
  waterId: z.string().nullable(),
  startedAt: dateSchema,
  /** Null while recording, and after a crash until the scan is recovered. */
  endedAt: dateSchema.nullable(),
  /** Set by an import. Read it with `getScanTiming`. */
  timing: z.enum(SCAN_TIMINGS).optional(),
  frameCount: z.int().nonnegative(),
  /** The three statistics are raw depths, null when no frame had a bottom lock. */
  minDepthM: z.number().nullable(),
  maxDepthM: z.number().nullable(),
  avgDepthM: z.number().nullable(),
  /** Relative to the app's data directory, which iOS moves on update. */
  filePath: z.string(),
  hasEcho: z.boolean(),
  /** Height of the water above the water's reference level during this scan, as typed. See `hasTypedLevel`. */
  levelOffsetM: z.number(),
  /** Tells a typed 0 from a level that the depth map is to find. */
  isLevelTyped: z.boolean().default(false),
  /** Set on a scan from a shared water. */
  sharedLevel: z
    .object({
      /** Height of the water above the sender's reference level. */
      levelM: z.number(),
      /** Equal for the scans whose `levelM` count from the same reference. */
      referenceKey: z.string(),
      receivedAt: dateSchema,
    })
    .optional(),
  transducerOffsetM: z.number(),
  /** Up to 48 depths from start to end, for list rows. */
  thumbnailDepthsM: z.array(z.number()),
  /** Content hash of imported soundings, or a shared scan's `getScanKey`, so that a second import adds nothing. */
  importKey: z.string().nullable(),
});

export type Scan = z.infer<typeof scanSchema>;

/** Identifies a scan on every phone that it has been shared with. */
export function getScanKey({id, importKey}: Scan): string {
  return importKey ?? id;
}

/** An import from before database 4 has no `timing`, and shows by its nominal duration that its file had no times. */
export function getScanTiming(
  scan: Pick<
    Scan,
    'timing' | 'deviceId' | 'startedAt' | 'endedAt' | 'frameCount'
  >,
): ScanTiming {
  const {timing, deviceId, startedAt, endedAt, frameCount} = scan;
  const hasNominalDuration =
    Date.parse(endedAt ?? startedAt) - Date.parse(startedAt) ===
    (frameCount - 1) * NOMINAL_PING_INTERVAL_MS;
  return (
    timing ?? (deviceId === null && hasNominalDuration ? 'none' : 'absolute')
  );
}

/** Add to a scan's raw depth to get the depth below the water's reference level. */
export function getDepthOffsetM(
  scan: Pick<Scan, 'levelOffsetM' | 'transducerOffsetM'>,
): number {
  return scan.transducerOffsetM - scan.levelOffsetM;
}

/** A margin that was sounded in a flood can lie above the reference level, and then reads 0. */
export function applyDepthOffset(rawDepthM: number, offsetM: number): number {
  return Math.max(0, rawDepthM + offsetM);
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
