import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';

import type {HapticAdapter, HapticEffect} from '../system';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.impactLight,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
};

export const hapticAdapter: HapticAdapter = {
  trigger: effect =>
    trigger(FEEDBACK_TYPES[effect], {
      // The library otherwise skips every vibration in Android's silent mode.
      ignoreAndroidSystemSettings: effect === 'warning',
    }),
};
