import assert from 'node:assert/strict';

/** By default ArduPilot takes 1 s to go from full throttle to none; the rest allows for a loaded machine. */
export const MOTOR_RAMP_S = 1.5;
/** A corrected boat notices a lost link after 3 s. */
export const MAX_MANUAL_THROTTLE_S = 3 + MOTOR_RAMP_S;

/** How long the joystick's last throttle lasted after the first of `samples`. */
export function getManualThrottleDurationS(samples) {
  const last = samples.findLast(
    ({mode, throttle}) => mode === 'MANUAL' && throttle !== 0,
  );
  return last ? last.timeS - samples[0].timeS : 0;
}

export function assertMotorOff(samples) {
  assert.equal(
    samples.find(({throttle}) => throttle !== 0),
    undefined,
  );
}

export function assertAtMost(actual, limit) {
  assert.ok(actual <= limit, `${actual} exceeds ${limit}`);
}
