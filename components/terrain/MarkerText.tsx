import type {ReactElement} from 'react';
import {Text} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import type {
  AnnotationLayout,
  MarkerAnchor,
} from '../../services/terrain/annotations';
import {createThemedStyles, TOUCH_TARGET} from '../../stylesheets';
import {MAP_COLORS} from '../../stylesheets/mapColors';
import type {MapMarker} from '../map/content/mapMarker';
import {
  CAPTION_STYLE,
  MAX_LABEL_FONT_SCALE,
  MAX_LABEL_WIDTH_DP,
} from '../map/view/labelMetrics';

interface MarkerTextProps {
  marker: MapMarker;
  anchor: MarkerAnchor;
  layout: DerivedValue<AnnotationLayout>;
  /** Of the marker in `layout`, which lacks a new marker for one frame. */
  index: number;
}

/** A marker's name and number as system text, which covers every script. It follows the camera without a React render. */
export function MarkerText({
  marker,
  anchor: {captionBox},
  layout,
  index,
}: MarkerTextProps): ReactElement {
  const styles = useStyles();
  const placement = useAnimatedStyle(() => {
    const point = layout.get().markers.at(index);
    return {
      opacity: point ? 1 : 0,
      transform: [{translateX: point?.x ?? 0}, {translateY: point?.y ?? 0}],
    };
  });
  const captionVisibility = useAnimatedStyle(() => ({
    opacity: layout.get().markers.at(index)?.hasCaption ? 1 : 0,
  }));
  return (
    <Animated.View
      accessible
      accessibilityRole="image"
      accessibilityLabel={marker.accessibilityLabel}
      style={[styles.marker, placement]}>
      {marker.badge !== undefined && (
        <Text allowFontScaling={false} style={styles.badge}>
          {marker.badge}
        </Text>
      )}
      {captionBox && (
        <Animated.View
          style={[
            styles.captionFrame,
            {top: (TOUCH_TARGET - captionBox.height) / 2 + captionBox.y},
            captionVisibility,
          ]}>
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.caption}>
            {marker.caption}
          </Text>
        </Animated.View>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({name}) => ({
  marker: {
    position: 'absolute',
    left: -TOUCH_TARGET / 2,
    top: -TOUCH_TARGET / 2,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {fontSize: 12, fontWeight: '700', color: MAP_COLORS[name].onMarker},
  captionFrame: {
    position: 'absolute',
    width: MAX_LABEL_WIDTH_DP,
    alignItems: 'center',
  },
  caption: {
    ...CAPTION_STYLE,
    maxWidth: '100%',
    borderRadius: 5,
    overflow: 'hidden',
    fontWeight: '600',
    color: MAP_COLORS[name].labelText,
    backgroundColor: MAP_COLORS[name].labelBackground,
  },
}));
