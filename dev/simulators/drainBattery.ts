import type {BatteryReading} from '../../models/device';

export const CONSUMPTION_PCT_PER_KM = 8;
/** Of a 12 V pack, which spans 10.5 to 12.6 V. */
const VOLTS_PER_PCT = 0.021;

/** The packs after the motors have done the work for `distanceM`. Percentages keep their fractions. */
export function drainBattery(
  {batteryV, batteryPct}: BatteryReading,
  distanceM: number,
): BatteryReading {
  const usedPct = (CONSUMPTION_PCT_PER_KM * distanceM) / 1000;
  const subtract = (
    values: (number | null)[],
    amount: number,
  ): (number | null)[] =>
    values.map(value =>
      value !== null && value > 0 ? Math.max(0, value - amount) : value,
    );
  return {
    batteryV: subtract(batteryV, usedPct * VOLTS_PER_PCT),
    batteryPct: subtract(batteryPct, usedPct),
  };
}
