import type {ReactElement} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import {
  toScreenOffset,
  type MapCamera,
  type Size,
} from '../../../models/mapCamera';
import type {Position} from '../../../models/position';

interface AnchoredViewProps extends ViewProps, Size {
  camera: SharedValue<MapCamera>;
  position: Position;
  /** How far the view's centre lies above `position`. */
  upwardOffsetDp?: number;
}

/** Stays on a position of the map without a React render. Its parent must fill the viewport. */
export function AnchoredView({
  camera,
  position: {lat, lon},
  width,
  height,
  upwardOffsetDp = 0,
  ...viewProps
}: AnchoredViewProps): ReactElement {
  const placement = useAnimatedStyle(() => {
    const {x, y} = toScreenOffset(camera.get(), {lat, lon});
    return {transform: [{translateX: x}, {translateY: y}]};
  });
  const frame = {
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2 - upwardOffsetDp,
  };
  return (
    <Animated.View {...viewProps} style={[styles.view, frame, placement]} />
  );
}

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
