import {range} from 'd3-array';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Line, Path} from 'react-native-svg';

import {DISABLED_OPACITY, useTheme} from '../../../stylesheets';

const TICK_STEP_DEG = 15;

/** The face of the joystick, under its knob. */
export const JoystickDial = memo(function JoystickDial({
  size,
  isActive,
  isEnabled,
}: {
  size: number;
  isActive: boolean;
  isEnabled: boolean;
}): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="-100 -100 200 200"
      style={StyleSheet.absoluteFill}>
      <Circle
        r={98}
        fill={colors.background}
        stroke={isActive ? colors.accent : colors.separator}
        strokeWidth={2.5}
      />
      <Circle r={60} fill={colors.surface} stroke={colors.separator} />
      {range(0, 360, TICK_STEP_DEG).map(angleDeg => (
        <G key={angleDeg} transform={`rotate(${angleDeg})`}>
          {angleDeg % 90 === 0 ? (
            <Path
              d="M-9 -75l9 -9l9 9"
              fill="none"
              stroke={angleDeg === 0 ? colors.accent : colors.secondaryText}
              opacity={isEnabled ? 1 : DISABLED_OPACITY}
              strokeWidth={3.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ) : (
            <Line
              y1={-83}
              y2={-76}
              stroke={colors.separator}
              strokeWidth={2}
              strokeLinecap="round"
            />
          )}
        </G>
      ))}
    </Svg>
  );
});
