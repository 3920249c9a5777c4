import {type ReactElement, type ReactNode, useState} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

interface SquareFrameProps {
  minSize: number;
  maxSize: number;
  style?: StyleProp<ViewStyle>;
  children(size: number): ReactNode;
}

/** Centres the largest square that fits. The square is out of the flow, so it never holds the frame open. */
export function SquareFrame({
  minSize,
  maxSize,
  style,
  children,
}: SquareFrameProps): ReactElement {
  const [size, setSize] = useState(minSize);
  return (
    <View
      style={[styles.frame, {minWidth: minSize, minHeight: minSize}, style]}
      onLayout={({nativeEvent: {layout}}) =>
        setSize(
          Math.max(minSize, Math.min(layout.width, layout.height, maxSize)),
        )
      }>
      <View style={styles.content}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1.2},
  content: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
