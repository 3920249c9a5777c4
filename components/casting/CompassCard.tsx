import {range} from 'd3-array';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Line, Path, Text} from 'react-native-svg';

import {useTheme} from '../../stylesheets';

const TICK_STEP_DEG = 5;
const CARDINAL_NAMES = ['north', 'east', 'south', 'west'] as const;

/** The compass's rotating face, with north at the top. */
export const CompassCard = memo(function CompassCard({
  size,
}: {
  size: number;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Circle r={91} fill={colors.surface} stroke={colors.separator} />
      <Circle r={58} fill={colors.background} stroke={colors.separator} />
      {range(0, 360, TICK_STEP_DEG).map(angleDeg => {
        const isMajor = angleDeg % 30 === 0;
        return (
          <Line
            key={angleDeg}
            transform={`rotate(${angleDeg})`}
            y1={-87}
            y2={isMajor ? -79 : -83}
            stroke={isMajor ? colors.text : colors.secondaryText}
            strokeWidth={isMajor ? 1.4 : 0.6}
            strokeLinecap="round"
          />
        );
      })}
      {CARDINAL_NAMES.map((name, index) => (
        <G key={name} transform={`rotate(${index * 90})`}>
          <Text
            y={-64}
            fill={name === 'north' ? colors.danger : colors.text}
            fontSize={13}
            fontWeight="700"
            textAnchor="middle">
            {t(`live.compass.${name}`)}
          </Text>
        </G>
      ))}
    </Svg>
  );
});

/** The fixed pointer at the top of a compass. */
export function HeadingMark({size}: {size: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 200 200"
      style={StyleSheet.absoluteFill}>
      <Path d="M100 0l8 17l-8 -4l-8 4z" fill={colors.text} />
    </Svg>
  );
}
