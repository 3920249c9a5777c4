import {memo, useMemo, type ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import type {MapCamera} from '../../../models/mapCamera';
import {createThemedStyles, TOUCH_TARGET} from '../../../stylesheets';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import type {MapMarker} from '../content/mapMarker';
import {MARKER_SHAPES} from '../content/markerShapes';
import {AnchoredView} from './AnchoredView';
import {
  CAPTION_STYLE,
  estimateLabelSize,
  FIGURE_STYLE,
  MAX_LABEL_FONT_SCALE,
} from './labelMetrics';
import {CAPTION_GAP_DP, layOutLabels, type FigureLabel} from './layOutLabels';

const ACTIVATE_ACTIONS = [{name: 'activate'}];

const MarkerLabel = memo(function MarkerLabel({
  camera,
  marker,
  hasCaption,
}: {
  camera: SharedValue<MapCamera>;
  marker: MapMarker;
  hasCaption: boolean;
}): ReactElement {
  const styles = useStyles();
  const {kind, position, badge, caption = '', onPress} = marker;
  const {liftDp, extentDp} = MARKER_SHAPES[kind];
  const captionFrame = {
    top: (TOUCH_TARGET + extentDp) / 2 + CAPTION_GAP_DP,
    width: estimateLabelSize(caption, CAPTION_STYLE).width,
  };
  return (
    <AnchoredView
      camera={camera}
      position={position}
      width={TOUCH_TARGET}
      height={TOUCH_TARGET}
      liftDp={liftDp}
      accessible
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={marker.accessibilityLabel}
      accessibilityActions={onPress && ACTIVATE_ACTIONS}
      onAccessibilityAction={onPress}>
      {badge !== undefined && (
        <Text allowFontScaling={false} style={styles.badge}>
          {badge}
        </Text>
      )}
      {hasCaption && (
        <View style={[styles.captionFrame, captionFrame]}>
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={[styles.label, styles.caption]}>
            {caption}
          </Text>
        </View>
      )}
    </AnchoredView>
  );
});

const Figure = memo(function Figure({
  camera,
  label: {text, position, box},
}: {
  camera: SharedValue<MapCamera>;
  label: FigureLabel;
}): ReactElement {
  const styles = useStyles();
  return (
    <AnchoredView
      camera={camera}
      position={position}
      width={box.width}
      height={box.height}
      aria-hidden>
      <Text
        testID="map-figure"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={[styles.label, styles.figure]}>
        {text}
      </Text>
    </AnchoredView>
  );
});

interface LabelOverlayProps {
  camera: SharedValue<MapCamera>;
  settledCamera: MapCamera;
  markers: MapMarker[];
  figures: FigureLabel[];
}

/**
 * All text on the map, and an element per marker for screen readers. System
 * text covers every script and lies over either renderer; touches pass through.
 */
export function LabelOverlay({
  camera,
  settledCamera,
  markers,
  figures,
}: LabelOverlayProps): ReactElement {
  const styles = useStyles();
  const layout = useMemo(
    () => layOutLabels(markers, figures, settledCamera),
    [markers, figures, settledCamera],
  );
  return (
    <View style={styles.overlay}>
      {layout.figures.map(label => (
        <Figure key={label.id} camera={camera} label={label} />
      ))}
      {markers.map(marker => (
        <MarkerLabel
          key={marker.id}
          camera={camera}
          marker={marker}
          hasCaption={layout.captionedIds.has(marker.id)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({name}) => ({
  overlay: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  badge: {fontSize: 12, fontWeight: '700', color: MAP_COLORS[name].onMarker},
  captionFrame: {position: 'absolute', alignItems: 'center'},
  label: {
    overflow: 'hidden',
    fontWeight: '600',
    color: MAP_COLORS[name].labelText,
    backgroundColor: MAP_COLORS[name].labelBackground,
  },
  caption: {...CAPTION_STYLE, borderRadius: 5},
  figure: {...FIGURE_STYLE, borderRadius: 4},
}));
