import type {BoatStatus} from './boatStatus';
import type {SonarFrame} from './sonarFrame';

/** Deeper than any angler's sounder reaches, and below the error codes 999 and 9999. */
export const MAX_DEPTH_M = 900;

/** Inclusive. A value outside them is an error code or damage, never a measurement. */
const READING_LIMITS = {
  // Sounders report 0 without a bottom lock.
  depthM: {min: Number.MIN_VALUE, max: MAX_DEPTH_M},
  rangeM: {min: Number.MIN_VALUE, max: 2 * MAX_DEPTH_M},
  // A sensor on the bank reads the air or the sun.
  tempC: {min: -20, max: 60},
  // Sea water freezes at -2 °C. A file's column can also hold another unit, or the air's temperature.
  waterTempC: {min: -3, max: 45},
  hardness: {min: 0, max: 1},
  speedMps: {min: 0, max: 50},
  headingDeg: {min: 0, max: 360},
  batteryV: {min: 0, max: 60},
  batteryPct: {min: 0, max: 100},
  satelliteCount: {min: 0, max: 99},
  accuracyM: {min: Number.MIN_VALUE, max: 1000},
};

const NO_ECHO = {echo: new Uint8Array(0), rangeM: 0};

/** Null when `value` is physically impossible, or NaN. */
export function toValidReading(
  quantity: keyof typeof READING_LIMITS,
  value: number | null,
): number | null {
  const {min, max} = READING_LIMITS[quantity];
  return value !== null && value >= min && value <= max ? value : null;
}

/** An echo with an impossible range has no scale, and is dropped. */
export function sanitizeFrame(frame: SonarFrame): SonarFrame {
  return {
    ...frame,
    ...(toValidReading('rangeM', frame.rangeM) === null && NO_ECHO),
    depthM: toValidReading('depthM', frame.depthM),
    tempC: toValidReading('tempC', frame.tempC),
    fish: frame.fish.filter(
      ({depthM}) => toValidReading('depthM', depthM) !== null,
    ),
  };
}

export function sanitizeStatus(status: BoatStatus): BoatStatus {
  return {
    ...status,
    headingDeg: toValidReading('headingDeg', status.headingDeg),
    speedMps: toValidReading('speedMps', status.speedMps),
    satelliteCount: toValidReading('satelliteCount', status.satelliteCount),
    accuracyM: toValidReading('accuracyM', status.accuracyM),
    batteryV: status.batteryV.map(value => toValidReading('batteryV', value)),
    batteryPct: status.batteryPct.map(value =>
      toValidReading('batteryPct', value),
    ),
  };
}
