/** The weakest signal, in dBm, that earns each bar after the first. */
const BAR_THRESHOLDS_DBM = [-88, -78, -66];

export const MAX_SIGNAL_LEVEL = BAR_THRESHOLDS_DBM.length + 1;

/** From 1 to `MAX_SIGNAL_LEVEL`: a working link always has one bar. */
export function getSignalLevel(rssi: number): number {
  return 1 + BAR_THRESHOLDS_DBM.filter(threshold => rssi >= threshold).length;
}
