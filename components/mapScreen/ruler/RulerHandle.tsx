import {
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {SharedValue} from 'react-native-reanimated';

import {
  fromScreenOffset,
  toScreenOffset,
  type MapCamera,
} from '../../../models/mapCamera';
import type {Position} from '../../../models/position';
import {TOUCH_TARGET} from '../../../stylesheets';
import {AnchoredView} from '../../map/view/AnchoredView';
import {useStableCallback} from '../../map/view/useStableCallback';

interface Touch {
  absoluteX: number;
  absoluteY: number;
}

interface RulerHandleProps {
  id: string;
  camera: SharedValue<MapCamera>;
  position: Position;
  accessibilityLabel: string;
  onMove(position: Position): void;
  onDrop?(): void;
}

/** A touch target that reports each move of a drag, unlike a marker's, which reports only the drop. */
export function RulerHandle({
  id,
  camera,
  position,
  accessibilityLabel,
  onMove,
  onDrop,
  children,
}: PropsWithChildren<RulerHandleProps>): ReactElement {
  const touchToHandle = useRef({x: 0, y: 0});
  const handleBegin = useStableCallback(({absoluteX, absoluteY}: Touch) => {
    const {x, y} = toScreenOffset(camera.get(), position);
    touchToHandle.current = {x: x - absoluteX, y: y - absoluteY};
  });
  const handleUpdate = useStableCallback(({absoluteX, absoluteY}: Touch) => {
    const {x, y} = touchToHandle.current;
    onMove(
      fromScreenOffset(camera.get(), {x: absoluteX + x, y: absoluteY + y}),
    );
  });
  const handleEnd = useStableCallback(() => onDrop?.());
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId(`map-drag/${id}`)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(handleBegin)
        .onUpdate(handleUpdate)
        .onEnd(handleEnd),
    [id, handleBegin, handleUpdate, handleEnd],
  );
  return (
    <AnchoredView
      camera={camera}
      position={position}
      width={TOUCH_TARGET}
      height={TOUCH_TARGET}
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.target}>
          {children}
        </View>
      </GestureDetector>
    </AnchoredView>
  );
}

const styles = StyleSheet.create({
  target: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
