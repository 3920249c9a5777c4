/** Below this level a boat's motors and voltage cannot be relied on. */
const RESERVE_PCT = 10;

/** How fast a boat's lower pack drains under way. */
export interface Consumption {
  pctPerKm: number;
  /** The lowest rate that the measurements allow. */
  minPctPerKm: number;
}

export interface TripLengths {
  lengthM: number;
  /** From the trip's last waypoint to Home; 0 for a trip that ends there. */
  returnLengthM: number;
}

export interface TripBattery {
  /** Percentage points for the trip and the way back to Home. */
  neededPct: number;
  /** The boat clearly could not come back. */
  isOutOfRange: boolean;
}

/** How far the boat gets before it is down to its reserve. */
export function estimateRangeM(
  {pctPerKm}: Consumption,
  batteryPct: number,
): number {
  return (1000 * Math.max(0, batteryPct - RESERVE_PCT)) / pctPerKm;
}

export function estimateTripBattery(
  {pctPerKm, minPctPerKm}: Consumption,
  batteryPct: number,
  {lengthM, returnLengthM}: TripLengths,
): TripBattery {
  const totalKm = (lengthM + returnLengthM) / 1000;
  return {
    neededPct: Math.ceil(totalKm * pctPerKm),
    isOutOfRange: totalKm * minPctPerKm > batteryPct - RESERVE_PCT,
  };
}
