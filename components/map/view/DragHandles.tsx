import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Point} from '../../../models/geometry';
import {
  fromScreenOffset,
  toScreenOffset,
  type MapCamera,
} from '../../../models/mapCamera';
import {createThemedStyles, TOUCH_TARGET} from '../../../stylesheets';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import type {MapMarker} from '../content/mapMarker';
import {MARKER_SHAPES} from '../content/markerShapes';
import {AnchoredView} from './AnchoredView';
import {useStableCallback} from './useStableCallback';

/** Wider than a fingertip, so that it shows around one. */
const RING_SIZE_DP = 72;
const MIN_DRAG_DISTANCE_DP = 6;

interface DragHandlesProps {
  camera: SharedValue<MapCamera>;
  markers: MapMarker[];
}

function DragHandle({
  camera,
  marker,
}: {
  camera: SharedValue<MapCamera>;
  marker: MapMarker;
}): ReactElement {
  const styles = useStyles();
  // A gesture's own translation leaves out the distance that activated it.
  const touchStart = useSharedValue<Point>({x: 0, y: 0});
  const translation = useSharedValue<Point | null>(null);
  const {id, position} = marker;
  const {upwardOffsetDp} = MARKER_SHAPES[marker.kind];
  const handlePress = useStableCallback(() => marker.onPress?.());
  const handleDrop = useStableCallback((shift: Point) => {
    const {x, y} = toScreenOffset(camera.get(), position);
    const offset = {x: x + shift.x, y: y + shift.y};
    marker.onDrag?.(fromScreenOffset(camera.get(), offset));
  });

  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .withTestId(`map-drag/${id}`)
          .minDistance(MIN_DRAG_DISTANCE_DP)
          .maxPointers(1)
          .onBegin(({absoluteX: x, absoluteY: y}) => touchStart.set({x, y}))
          .onUpdate(({absoluteX, absoluteY}) => {
            const {x, y} = touchStart.get();
            translation.set({x: absoluteX - x, y: absoluteY - y});
          })
          .onEnd(({absoluteX, absoluteY}, isCompleted) => {
            const {x, y} = touchStart.get();
            translation.set(null);
            if (isCompleted) {
              scheduleOnRN(handleDrop, {x: absoluteX - x, y: absoluteY - y});
            }
          }),
        Gesture.Tap().onStart(() => scheduleOnRN(handlePress)),
      ),
    [id, touchStart, translation, handleDrop, handlePress],
  );
  const ringPlacement = useAnimatedStyle(() => {
    const shift = translation.get();
    return {
      opacity: shift ? 1 : 0,
      transform: [
        {translateX: shift?.x ?? 0},
        {translateY: (shift?.y ?? 0) + upwardOffsetDp},
      ],
    };
  });

  return (
    <AnchoredView
      camera={camera}
      position={position}
      upwardOffsetDp={upwardOffsetDp}
      width={TOUCH_TARGET}
      height={TOUCH_TARGET}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <Animated.View style={[styles.ring, ringPlacement]}>
        <View style={styles.dot} />
      </Animated.View>
    </AnchoredView>
  );
}

/** A touch target over each marker that has `onDrag`. It lies above either renderer, which then does not pan. */
export function DragHandles({camera, markers}: DragHandlesProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.layer}>
      {markers
        .filter(marker => marker.onDrag)
        .map(marker => (
          <DragHandle key={marker.id} camera={camera} marker={marker} />
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({name}) => ({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  ring: {
    width: RING_SIZE_DP,
    height: RING_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RING_SIZE_DP / 2,
    borderWidth: 2,
    borderColor: MAP_COLORS[name].selection,
    pointerEvents: 'none',
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: MAP_COLORS[name].selection,
  },
}));
