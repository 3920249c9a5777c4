import {useEffect} from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {getTurnDeg} from '../../models/angle';

/** Follows `angleDeg` the short way round. */
export function useAnimatedAngle(
  angleDeg: number,
  durationMs: number,
): SharedValue<number> {
  const angle = useSharedValue(angleDeg);
  useEffect(() => {
    const currentDeg = angle.get();
    angle.set(
      withTiming(currentDeg + getTurnDeg(currentDeg, angleDeg), {
        duration: durationMs,
        easing: Easing.out(Easing.quad),
      }),
    );
  }, [angle, angleDeg, durationMs]);
  return angle;
}
