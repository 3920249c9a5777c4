import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import {
  getMetresPerDp,
  getNorthAngle,
  type MapCamera,
  type Size,
} from '../../../models/mapCamera';
import {getScaleDistanceM, MAX_SCALE_BAR_DP} from '../../../models/mapScale';
import {createThemedStyles, SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';
import {Icon} from '../../generic/display/Icon';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {MAX_LABEL_FONT_SCALE} from './labelMetrics';

/** Zoomed in past this width during a pinch, the bar hides until the gesture ends. */
const MAX_BAR_WIDTH_DP = 130;

/** The most that it covers at rest, with the north mark and the padding. */
export const SCALE_BAR_SIZE: Size = {width: MAX_SCALE_BAR_DP + 36, height: 34};

interface ScaleBarProps {
  camera: SharedValue<MapCamera>;
  settledCamera: MapCamera;
}

/** The north mark and the scale. */
export function ScaleBar({camera, settledCamera}: ScaleBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const distanceM = getScaleDistanceM(
    settledCamera,
    formatter.units.distanceUnit,
  );
  const distance = formatter.formatDistance(distanceM);
  const barStyle = useAnimatedStyle(() => {
    // Rounded, because a pan changes the scale slightly, and each new width costs a layout pass.
    const width = Math.round(distanceM / getMetresPerDp(camera.get()));
    return {
      width: Math.min(width, MAX_BAR_WIDTH_DP),
      opacity: width > MAX_BAR_WIDTH_DP ? 0 : 1,
    };
  });
  const northStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${getNorthAngle(camera.get()).toFixed(3)}rad`}],
  }));
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('map.controls.scale', {distance})}
      style={styles.container}>
      <Animated.View style={[styles.north, northStyle]}>
        <Icon name="navigation" size={12} />
        <AppText allowFontScaling={false} style={styles.text}>
          {t('map.controls.north')}
        </AppText>
      </Animated.View>
      <View>
        <AppText
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.text}>
          {distance}
        </AppText>
        <Animated.View style={[styles.bar, barStyle]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  north: {alignItems: 'center'},
  text: {fontSize: 11, lineHeight: 13, fontWeight: '600'},
  bar: {
    height: 6,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.text,
  },
}));
