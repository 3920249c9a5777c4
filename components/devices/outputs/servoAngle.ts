import {HOPPER_PULSE_RANGE_US} from '../../../models/hopper';

/** Typical of a hobby servo. The angle only makes a pulse width understandable; nothing is computed from it. */
const PULSE_US_PER_DEG = 10;

export const CENTER_PULSE_US =
  (HOPPER_PULSE_RANGE_US.min + HOPPER_PULSE_RANGE_US.max) / 2;

/** Zero at the shortest pulse. */
export function toServoAngleDeg(pulseUs: number): number {
  return (pulseUs - HOPPER_PULSE_RANGE_US.min) / PULSE_US_PER_DEG;
}
