import {type ReactElement, useId} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle, ClipPath, Defs, G, Path} from 'react-native-svg';

import {useTheme} from '../../../stylesheets';
import {Icon, type IconName} from './Icon';

const FULL_SIZE = 144;
const SMALL_SIZE = 88;
/** In a lower window, the full size pushes the action below it out of view. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

/** A lake in section, with an icon hanging from the line that sounds it. */
export function Illustration({icon}: {icon: IconName}): ReactElement {
  const {colors} = useTheme();
  const clipId = useId();
  const {height} = useWindowDimensions();
  const size = height < MIN_FULL_SIZE_WINDOW_HEIGHT ? SMALL_SIZE : FULL_SIZE;
  return (
    <View style={{width: size, height: size}} aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 144 144">
        <Defs>
          <ClipPath id={clipId}>
            <Circle cx={72} cy={72} r={72} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Circle cx={72} cy={72} r={72} fill={colors.surface} />
          <Path
            d="M0 34q12-7 24 0t24 0 24 0 24 0 24 0 24 0V144H0z"
            fill={colors.accent}
            opacity={0.14}
          />
          <Path
            d="M0 98c20 0 28 18 52 20s34-4 48-12 26-12 44-10v48H0z"
            fill={colors.accent}
            opacity={0.25}
          />
          <Path
            d="M0 116c24 0 30 14 56 15s40-8 54-14 20-5 34-4v31H0z"
            fill={colors.accent}
            opacity={0.45}
          />
          <Path
            d="M0 34q12-7 24 0t24 0 24 0 24 0 24 0 24 0M72 0v44"
            stroke={colors.accent}
            strokeWidth={2.5}
            fill="none"
          />
        </G>
        <Circle cx={72} cy={72} r={28} fill={colors.accent} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={Math.round(size / 4.5)} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
