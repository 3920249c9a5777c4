/** @jest-environment node */
import {trigger} from 'react-native-haptic-feedback';

import {hapticAdapter} from '../../../adapters/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({
  HapticFeedbackTypes: {},
  trigger: jest.fn(),
}));

test.each([
  ['warning', true],
  ['success', false],
  ['selection', false],
])("%s vibrates in Android's silent mode: %s", (effect, expected) => {
  hapticAdapter.trigger(effect);
  expect(trigger.mock.lastCall[1]).toEqual({
    ignoreAndroidSystemSettings: expected,
  });
});
