import {compareVersions, validate} from 'compare-versions';
import {z} from 'zod';

import {logEvent} from './log';
import {clamp, interpolate} from './math';

export const MIN_FIRMWARE_BATTERY_PCT = 30;
export const MAX_FIRMWARE_SIZE_BYTES = 8 * 1024 * 1024;
const MAX_NOTES_LENGTH = 10_000;

const firmwareInfoSchema = z.object({
  model: z.string().min(1),
  version: z
    .string()
    .max(32)
    .regex(/^\d+(\.\d+){0,3}$/),
  notes: z.string().max(MAX_NOTES_LENGTH),
  sizeBytes: z.int().positive(),
  sha256: z
    .string()
    .regex(/^[0-9a-f]{64}$/i)
    .toLowerCase(),
  url: z.string().min(1),
});

export type FirmwareInfo = z.infer<typeof firmwareInfoSchema>;

/** Null when `json` is not a valid record. */
export function parseFirmwareInfo(json: string): FirmwareInfo | null {
  try {
    return firmwareInfoSchema.parse(JSON.parse(json));
  } catch (error) {
    logEvent('Failed to parse a firmware record', error);
    return null;
  }
}

/** Compares numerically, so 1.10.0 is newer than 1.9.0. Any release replaces an unreadable `installed` version. */
export function isNewerVersion(available: string, installed: string): boolean {
  return !validate(installed) || compareVersions(available, installed) > 0;
}

/** Why an installation cannot start now. */
export type FirmwareBlocker =
  'notConnected' | 'recording' | 'autopilot' | 'batteryUnknown' | 'lowBattery';

export type FirmwareFailure =
  | FirmwareBlocker
  | 'noUpdateAddress'
  | 'offline'
  /** The phone has a network, which may be a device's own Wi-Fi without internet. */
  | 'serverUnreachable'
  | 'serverError'
  /** The record is malformed, for another model, or names a URL that is not allowed. */
  | 'invalidRecord'
  | 'imageTooLarge'
  | 'downloadStalled'
  /** The image's size or SHA-256 differs from the record. */
  | 'hashMismatch'
  | 'storageError'
  | 'deviceBusy'
  /** The device still runs its previous firmware. */
  | 'transferFailed'
  /** The link ended at the commit, which may not have arrived. */
  | 'commitUnanswered'
  /** The device acknowledged the commit, but has not reported its version since. */
  | 'unconfirmed';

export class FirmwareError extends Error {
  constructor(
    readonly failure: FirmwareFailure,
    options?: ErrorOptions,
  ) {
    super(`Firmware update failed: ${failure}`, options);
  }
}

export const FIRMWARE_STAGES = ['download', 'transfer', 'verify'] as const;

export type FirmwareStage = (typeof FIRMWARE_STAGES)[number];

/** The part of the single progress bar that each stage fills. */
const STAGE_RANGES: Record<FirmwareStage, [number, number]> = {
  download: [0, 0.2],
  transfer: [0.2, 0.92],
  verify: [0.92, 1],
};

export function getOverallProgress(
  stage: FirmwareStage,
  stageFraction: number,
): number {
  return interpolate(...STAGE_RANGES[stage], clamp(stageFraction, 0, 1));
}
