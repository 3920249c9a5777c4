import {type ReactElement, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {createThemedStyles, withOpacity} from '../../../stylesheets';

export const HOLD_DURATION_MS = 800;

/** Fills its parent over the duration of a hold, starting when it is mounted. */
export function HoldFill({
  variant = 'background',
}: {
  /** `background` rises behind a label; `bar` is opaque, and grows to the right. */
  variant?: 'background' | 'bar';
}): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: HOLD_DURATION_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      variant === 'bar' ? {scaleX: progress.get()} : {scaleY: progress.get()},
    ],
  }));
  return <Animated.View style={[styles.fill, styles[variant], fillStyle]} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  fill: {
    ...StyleSheet.absoluteFill,
    transformOrigin: 'left bottom',
  },
  background: {backgroundColor: withOpacity(colors.accent, 0.55)},
  bar: {backgroundColor: colors.accent},
}));
