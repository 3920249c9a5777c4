import {NEUTRAL_INPUT, toJoystickInput} from '../../models/joystick';

describe('toJoystickInput', () => {
  it('is neutral inside the dead zone', () => {
    expect(toJoystickInput(0.1, -0.1)).toEqual(NEUTRAL_INPUT);
  });

  it('maps up to forward and right to positive steering', () => {
    expect(toJoystickInput(1, -1)).toEqual({throttle: 1, steering: 1});
  });

  it('starts from zero at the edge of the dead zone', () => {
    expect(toJoystickInput(0, -0.13).throttle).toBeCloseTo(0.01, 2);
  });

  it('limits a deflection beyond the travel', () => {
    expect(toJoystickInput(-4, 3)).toEqual({throttle: -1, steering: -1});
  });
});
