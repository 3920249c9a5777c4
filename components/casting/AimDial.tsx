import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Circle, G, Path} from 'react-native-svg';

import {useTheme} from '../../stylesheets';
import {Icon} from '../generic/display/Icon';
import {CompassCard, HeadingMark} from './CompassCard';
import {useAnimatedAngle} from './useAnimatedAngle';

const TURN_DURATION_MS = 150;

interface AimDialProps {
  size: number;
  /** Null keeps north at the top. */
  headingDeg: number | null;
  /** Null hides the arrow. */
  bearingDeg: number | null;
  isOnTarget: boolean;
}

/** The arrow is hollow without a heading, when it does not point at the spot. */
export function AimDial({
  size,
  headingDeg,
  bearingDeg,
  isOnTarget,
}: AimDialProps): ReactElement {
  const {colors} = useTheme();
  const angle = useAnimatedAngle(-(headingDeg ?? 0), TURN_DURATION_MS);
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${angle.get()}deg`}],
  }));
  const color = isOnTarget ? colors.success : colors.accent;
  return (
    <View aria-hidden>
      <Animated.View testID="aimDial" style={cardStyle}>
        <CompassCard size={size} />
        {bearingDeg !== null && (
          <Svg
            width={size}
            height={size}
            viewBox="-100 -100 200 200"
            style={StyleSheet.absoluteFill}>
            {isOnTarget && (
              <Circle r={91} fill="none" stroke={color} strokeWidth={4} />
            )}
            <G
              transform={`rotate(${bearingDeg})`}
              fill={headingDeg === null ? 'none' : color}
              stroke={color}
              strokeWidth={1.5}
              strokeLinejoin="round">
              <Path d="M0 -60L-32 44L0 26Z" />
              <Path d="M0 -60L32 44L0 26Z" fillOpacity={0.6} />
              <Circle cy={-91} r={5} fill={color} />
            </G>
          </Svg>
        )}
      </Animated.View>
      {bearingDeg === null && (
        <View style={styles.centre}>
          <Icon
            name="map-marker-radius-outline"
            size={size / 4}
            color="secondaryText"
          />
        </View>
      )}
      {headingDeg !== null && <HeadingMark size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
