import {clamp} from './math';

/** Fraction of the stick's travel that is ignored around the centre. */
const JOYSTICK_DEAD_ZONE = 0.12;

/** Both axes are in [-1, 1]; positive is forward and right. */
export interface JoystickInput {
  throttle: number;
  steering: number;
}

export const NEUTRAL_INPUT: JoystickInput = {throttle: 0, steering: 0};

export function isNeutral({throttle, steering}: JoystickInput): boolean {
  return throttle === 0 && steering === 0;
}

function toAxisValue(fraction: number): number {
  const magnitude =
    (Math.abs(fraction) - JOYSTICK_DEAD_ZONE) / (1 - JOYSTICK_DEAD_ZONE);
  return magnitude > 0 ? Math.sign(fraction) * clamp(magnitude, 0, 1) : 0;
}

/** `x` and `y` are the stick's deflection as fractions of its travel, in screen directions. */
export function toJoystickInput(x: number, y: number): JoystickInput {
  return {throttle: toAxisValue(-y), steering: toAxisValue(x)};
}
