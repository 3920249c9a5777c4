import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

import {AT_HOME_DISTANCE_M} from '../../../models/home';
import {
  createThemedStyles,
  DISABLED_OPACITY,
  useTheme,
} from '../../../stylesheets';
import {AppText} from '../../generic/AppText';
import {Icon} from '../../generic/Icon';
import {useFormat} from '../../generic/useFormat';
import {CompassCard} from './CompassCard';
import type {BoatReadings} from './useBoatReadings';

const TURN_DURATION_MS = 600;
/** A smaller compass has room for the distance only. */
const MIN_DETAILED_SIZE = 190;
const HOME_MARKER_SIZE = 28;

/** Follows `angleDeg` the short way round. */
function useAnimatedAngle(angleDeg: number): SharedValue<number> {
  const angle = useSharedValue(angleDeg);
  useEffect(() => {
    const turnCount = Math.round((angle.get() - angleDeg) / 360);
    angle.set(
      withTiming(angleDeg + 360 * turnCount, {duration: TURN_DURATION_MS}),
    );
  }, [angle, angleDeg]);
  return angle;
}

interface CompassProps {
  size: number;
  readings: BoatReadings;
}

/** The bow is at the top, so the Home marker shows which way to steer. */
export function Compass({size, readings}: CompassProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const format = useFormat();
  const {headingDeg, homeDistanceM, homeBearingDeg} = readings;
  const cardAngle = useAnimatedAngle(-(headingDeg ?? 0));
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${cardAngle.get()}deg`}],
  }));

  const distance = format.distance(homeDistanceM);
  const isDetailed = size >= MIN_DETAILED_SIZE;
  const isAway = homeDistanceM !== null && homeDistanceM > AT_HOME_DISTANCE_M;
  const fontSize = Math.round(size * 0.15);
  return (
    <View
      accessible
      accessibilityLabel={`${t('live.boat.fromHome')}: ${distance}`}
      style={[styles.compass, {width: size, height: size}]}>
      <Animated.View
        style={[styles.layer, headingDeg === null && styles.stale, cardStyle]}>
        <CompassCard size={size} />
      </Animated.View>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 200 200"
        style={styles.layer}>
        <Path d="M100 0l8 17l-8 -4l-8 4z" fill={colors.text} />
      </Svg>
      {isAway && headingDeg !== null && homeBearingDeg !== null && (
        <HomeMarker
          angleDeg={homeBearingDeg - headingDeg}
          radius={size * 0.43}
        />
      )}
      <AppText variant="caption" color="secondaryText" allowFontScaling={false}>
        {t('live.boat.fromHome')}
      </AppText>
      <AppText
        variant="reading"
        allowFontScaling={false}
        style={{fontSize, lineHeight: fontSize * 1.2}}>
        {distance}
      </AppText>
      {isDetailed && homeDistanceM !== null && (
        <AppText variant="label" color="accent" allowFontScaling={false}>
          {format.wraps(homeDistanceM)}
        </AppText>
      )}
    </View>
  );
}

function HomeMarker({
  angleDeg,
  radius,
}: {
  angleDeg: number;
  radius: number;
}): ReactElement {
  const styles = useStyles();
  const angle = useAnimatedAngle(angleDeg);
  const markerStyle = useAnimatedStyle(() => ({
    transform: [
      {rotate: `${angle.get()}deg`},
      {translateY: -radius},
      {rotate: `${-angle.get()}deg`},
    ],
  }));
  return (
    <Animated.View style={[styles.homeMarker, markerStyle]}>
      <Icon name="home" size={18} color="onAccent" />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  compass: {alignItems: 'center', justifyContent: 'center'},
  layer: StyleSheet.absoluteFill,
  stale: {opacity: DISABLED_OPACITY},
  homeMarker: {
    position: 'absolute',
    width: HOME_MARKER_SIZE,
    height: HOME_MARKER_SIZE,
    borderRadius: HOME_MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
