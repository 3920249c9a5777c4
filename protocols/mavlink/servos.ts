import type {ParameterReader} from './Parameters';

/** None, pass-through from the transmitter, sprayer and gripper: the functions that leave an output to servo commands. */
const FREE_FUNCTION_RANGES = [
  [0, 1],
  [22, 23],
  [28, 28],
  [51, 66],
];
/** Steering, motors, throttles and the main sail. */
const MOTOR_FUNCTION_RANGES = [
  [26, 26],
  [33, 40],
  [70, 70],
  [73, 74],
  [89, 89],
];

export type ServoUse = 'free' | 'motor' | 'other' | 'unknown';

/** The output's function, and its trim, which is a hopper's closed position. */
export function getServoParameterNames(servo: number): [string, string] {
  return [`SERVO${servo}_FUNCTION`, `SERVO${servo}_TRIM`];
}

export function getServoUse(
  parameters: ParameterReader,
  servo: number,
): ServoUse {
  const [functionName] = getServoParameterNames(servo);
  const value = parameters.get(functionName);
  if (value === null) {
    return 'unknown';
  }
  const isInRange = ([min, max]: number[]): boolean =>
    value >= min && value <= max;
  if (FREE_FUNCTION_RANGES.some(isInRange)) {
    return 'free';
  }
  return MOTOR_FUNCTION_RANGES.some(isInRange) ? 'motor' : 'other';
}
