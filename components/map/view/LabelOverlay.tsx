import {memo, type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, Text, View, type FlexAlignType} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import {isClear} from '../../../models/labelLayout';
import type {MapCamera} from '../../../models/mapCamera';
import {createThemedStyles, TOUCH_TARGET} from '../../../stylesheets';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import {CatchCount} from '../content/CatchCount';
import {getMarkerBox, type MapMarker} from '../content/mapMarker';
import {MARKER_SHAPES} from '../content/markerShapes';
import {runAfterFrames} from '../offline/skiaResources';
import {AnchoredView} from './AnchoredView';
import {ContourLabel} from './ContourLabel';
import {
  CAPTION_STYLE,
  NUMERIC_LABEL_STYLE,
  MAX_LABEL_FONT_SCALE,
  MAX_LABEL_WIDTH_DP,
} from './labelMetrics';
import {
  toViewportBox,
  type CaptionBox,
  type PositionedLabel,
  type LabelLayout,
} from './layOutLabels';

const ACTIVATE_ACTIONS = [{name: 'activate'}];
/** A renderer draws a new pin this much later than React shows a view. */
const PIN_DELAY_FRAME_COUNT = 3;

/** Aligns a caption towards its marker. */
function getAlignment({side}: CaptionBox): FlexAlignType {
  if (side.x === 0) {
    return 'center';
  }
  return side.x > 0 ? 'flex-start' : 'flex-end';
}

function Caption({text, box}: {text: string; box: CaptionBox}): ReactElement {
  const styles = useStyles();
  const [isPinDrawn, setIsPinDrawn] = useState(false);
  useEffect(
    () => runAfterFrames(PIN_DELAY_FRAME_COUNT, () => setIsPinDrawn(true)),
    [],
  );
  // The box is only an estimate, so the frame has spare width on the side away from the marker.
  const centreX =
    box.x + (Math.sign(box.side.x) * (MAX_LABEL_WIDTH_DP - box.width)) / 2;
  const frame = {
    left: TOUCH_TARGET / 2 + centreX - MAX_LABEL_WIDTH_DP / 2,
    top: TOUCH_TARGET / 2 + box.y - box.height / 2,
    alignItems: getAlignment(box),
    opacity: isPinDrawn ? 1 : 0,
  };
  return (
    <View style={[styles.captionFrame, frame]}>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={[styles.label, styles.caption]}>
        {text}
      </Text>
    </View>
  );
}

const MarkerLabel = memo(function MarkerLabel({
  camera,
  marker,
  captionBox,
  catchCount,
}: {
  camera: SharedValue<MapCamera>;
  marker: MapMarker;
  captionBox: CaptionBox | undefined;
  catchCount: number | undefined;
}): ReactElement {
  const styles = useStyles();
  const {kind, position, badge, caption, onPress} = marker;
  return (
    <AnchoredView
      camera={camera}
      position={position}
      width={TOUCH_TARGET}
      height={TOUCH_TARGET}
      upwardOffsetDp={MARKER_SHAPES[kind].upwardOffsetDp}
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
      {catchCount !== undefined && <CatchCount count={catchCount} />}
      {caption !== undefined && captionBox && (
        <Caption text={caption} box={captionBox} />
      )}
    </AnchoredView>
  );
});

const NumericLabelText = memo(function NumericLabelText({
  camera,
  label: {kind, text, position, box},
}: {
  camera: SharedValue<MapCamera>;
  label: PositionedLabel;
}): ReactElement {
  const styles = useStyles();
  return (
    <AnchoredView
      camera={camera}
      position={position}
      width={2 * box.width}
      height={box.height}
      aria-hidden>
      {kind === 'contour' ? (
        <ContourLabel text={text} size={box} />
      ) : (
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={[styles.label, styles.rangeLabel]}>
          {text}
        </Text>
      )}
    </AnchoredView>
  );
});

interface LabelOverlayProps {
  camera: SharedValue<MapCamera>;
  settledCamera: MapCamera;
  markers: MapMarker[];
  /** Left out of `layout`, so that their moves cause no new layout; labels that overlap them are hidden. */
  movingMarkers: MapMarker[];
  layout: LabelLayout;
}

/**
 * All text on the map, and an element per marker for screen readers. System
 * text covers every script and lies over either renderer; touches pass through.
 */
export function LabelOverlay({
  camera,
  settledCamera,
  markers,
  movingMarkers,
  layout,
}: LabelOverlayProps): ReactElement {
  const styles = useStyles();
  const movingBoxes = movingMarkers.map(marker =>
    getMarkerBox(marker, settledCamera),
  );
  const numericLabels = layout.numericLabels.filter(({box}) =>
    isClear(box, movingBoxes),
  );
  const findCaptionBox = (marker: MapMarker): CaptionBox | undefined => {
    const box = layout.captions.get(marker.id);
    const markerBox = getMarkerBox(marker, settledCamera);
    return box && isClear(toViewportBox(box, markerBox), movingBoxes)
      ? box
      : undefined;
  };
  return (
    <View style={styles.overlay}>
      {numericLabels.map(label => (
        <NumericLabelText
          key={`${label.position.lat},${label.position.lon}`}
          camera={camera}
          label={label}
        />
      ))}
      {[...markers, ...movingMarkers].map(marker => (
        <MarkerLabel
          key={marker.id}
          camera={camera}
          marker={marker}
          captionBox={findCaptionBox(marker)}
          catchCount={layout.catchCounts.get(marker.id)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({name}) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  badge: {fontSize: 12, fontWeight: '700', color: MAP_COLORS[name].onMarker},
  captionFrame: {position: 'absolute', width: MAX_LABEL_WIDTH_DP},
  label: {
    maxWidth: '100%',
    flexShrink: 0,
    overflow: 'hidden',
    fontWeight: '600',
    color: MAP_COLORS[name].labelText,
    backgroundColor: MAP_COLORS[name].labelBackground,
  },
  caption: {...CAPTION_STYLE, borderRadius: 5},
  rangeLabel: {...NUMERIC_LABEL_STYLE, borderRadius: 4},
}));
