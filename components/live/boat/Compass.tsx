import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {AT_HOME_DISTANCE_M} from '../../../models/home';
import {createThemedStyles, DISABLED_OPACITY} from '../../../stylesheets';
import {CompassCard, HeadingMark} from '../../casting/CompassCard';
import {useAnimatedAngle} from '../../casting/useAnimatedAngle';
import {Icon} from '../../generic/display/Icon';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {DialReading} from './DialReading';
import {useBoatReadings} from './useBoatReadings';

const TURN_DURATION_MS = 600;
const HOME_MARKER_SIZE = 28;

/** The bow is at the top, so the Home marker shows which way to steer. */
export function Compass({size}: {size: number}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const {headingDeg, homeDistanceM, homeBearingDeg} = useBoatReadings();
  const cardAngle = useAnimatedAngle(-(headingDeg ?? 0), TURN_DURATION_MS);
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${cardAngle.get()}deg`}],
  }));

  const isOutsideHomeRadius =
    homeDistanceM !== null && homeDistanceM > AT_HOME_DISTANCE_M;
  return (
    <View style={[styles.compass, {width: size, height: size}]}>
      <Animated.View
        style={[styles.layer, headingDeg === null && styles.stale, cardStyle]}>
        <CompassCard size={size} />
      </Animated.View>
      <HeadingMark size={size} />
      {isOutsideHomeRadius &&
        headingDeg !== null &&
        homeBearingDeg !== null && (
          <HomeMarker
            angleDeg={homeBearingDeg - headingDeg}
            radius={size * 0.43}
          />
        )}
      <DialReading
        dialSize={size}
        label={t('live.boat.fromHome')}
        value={formatter.formatDistance(homeDistanceM)}
        detail={
          homeDistanceM === null ? null : formatter.formatWraps(homeDistanceM)
        }
      />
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
  const angle = useAnimatedAngle(angleDeg, TURN_DURATION_MS);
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
