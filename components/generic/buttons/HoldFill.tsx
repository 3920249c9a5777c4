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
  direction = 'up',
}: {
  direction?: 'up' | 'right';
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
      direction === 'up' ? {scaleY: progress.get()} : {scaleX: progress.get()},
    ],
  }));
  return <Animated.View style={[styles.fill, fillStyle]} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  fill: {
    ...StyleSheet.absoluteFill,
    transformOrigin: 'left bottom',
    backgroundColor: withOpacity(colors.accent, 0.45),
  },
}));
