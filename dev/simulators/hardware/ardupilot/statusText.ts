export const SEVERITY = {CRITICAL: 2, WARNING: 4, NOTICE: 5, INFO: 6};

/** In the firmware's own words. */
export interface StatusText {
  text: string;
  severity: number;
}
