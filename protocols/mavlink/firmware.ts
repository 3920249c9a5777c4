import {compare} from 'compare-versions';

/** What differs between the supported versions of Rover. */
export interface FirmwareTraits {
  systemIdParameter: string;
  maxDepthParameter: string;
  /** The units of `maxDepthParameter` in one metre. */
  maxDepthScale: number;
  /** Without it, FS_ACTION 6 does nothing. */
  hasLoiterAction: boolean;
  /** False where FS_GCS_TIMEOUT and FS_OPTIONS may be missing. */
  hasFailsafeOptions: boolean;
}

export function getFirmwareTraits(firmware: string): FirmwareTraits {
  const isBefore47 = compare(firmware, '4.7.0', '<');
  return {
    systemIdParameter: isBefore47 ? 'SYSID_MYGCS' : 'MAV_GCS_SYSID',
    maxDepthParameter: isBefore47 ? 'RNGFND1_MAX_CM' : 'RNGFND1_MAX',
    maxDepthScale: isBefore47 ? 100 : 1,
    hasLoiterAction: !isBefore47,
    hasFailsafeOptions: compare(firmware, '4.5.0', '>='),
  };
}
