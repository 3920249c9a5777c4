import type {TFunction} from 'i18next';

import {DiskFullError} from '../../adapters/storage';
import {RECORD_KIND_NAMES} from '../../models/recordKinds';
import {BYTES_PER_GIGABYTE, BYTES_PER_MEGABYTE} from '../../models/units';
import {
  MAX_OUTLINE_POINT_COUNT,
  MAX_ROUTE_POINT_COUNT,
} from '../../services/transfer/import/limits';
import type {SkippedItems} from '../../services/transfer/import/SkipLog';
import {
  TransferError,
  type Refusal,
} from '../../services/transfer/TransferError';

const COUNTED_KINDS = [...RECORD_KIND_NAMES, 'soundings'] as const;

/** Such as "3 spots, 1 route"; empty when every count is 0. */
export function getCountsText(
  t: TFunction,
  counts: Partial<Record<(typeof COUNTED_KINDS)[number], number>>,
): string {
  return COUNTED_KINDS.flatMap(kind => {
    const count = counts[kind];
    return count ? [t(`transfer.counts.${kind}`, {count})] : [];
  }).join(', ');
}

export function getSkippedText(
  t: TFunction,
  {reason, count}: SkippedItems,
): string {
  return t(`transfer.skipped.${reason}`, {
    count,
    maxPoints:
      reason === 'areaTooLong'
        ? MAX_OUTLINE_POINT_COUNT
        : MAX_ROUTE_POINT_COUNT,
  });
}

export function getTransferErrorText(t: TFunction, error: unknown): string {
  if (error instanceof TransferError) {
    return getRefusalText(t, error.refusal);
  }
  return error instanceof DiskFullError
    ? t('transfer.errors.diskFull')
    : t('transfer.errors.other');
}

export function getRefusalText(t: TFunction, refusal: Refusal): string {
  switch (refusal.reason) {
    case 'fileTooLarge':
      return t('transfer.errors.fileTooLarge', {
        megabytes: refusal.limitBytes / BYTES_PER_MEGABYTE,
      });
    case 'logTooLarge':
    case 'archiveTooLarge':
      return t(`transfer.errors.${refusal.reason}`, {
        gigabytes: Math.floor(refusal.limitBytes / BYTES_PER_GIGABYTE),
      });
    case 'foreignFormat':
      return t(`importFormats.foreign.${refusal.format}`);
    case 'sharedWater':
      return t(`sharing.errors.${refusal.problem}`);
    case 'missingColumn':
      return t('transfer.errors.missingColumn', {
        column: t(`transfer.columns.${refusal.column}`),
      });
    case 'nothingFound':
      return getNothingFoundText(t, refusal.skipped);
    default:
      return t(`transfer.errors.${refusal.reason}`, {replace: refusal});
  }
}

function getNothingFoundText(
  t: TFunction,
  skipped: SkippedItems | null,
): string {
  if (!skipped) {
    return t('transfer.errors.nothingFound');
  }
  switch (skipped.reason) {
    case 'extraCells':
      return t('transfer.errors.decimalCommas', {line: skipped.lines[0]});
    case 'positionOutOfRange':
      return t('transfer.errors.notDegrees', {line: skipped.lines[0]});
    default:
      return t('transfer.errors.nothingUsable', {
        skipped: getSkippedText(t, skipped),
      });
  }
}
