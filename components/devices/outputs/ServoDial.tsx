import {range} from 'd3-array';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Line, Path, Rect} from 'react-native-svg';

import type {HopperTravel} from '../../../models/device';
import {HOPPER_PULSE_RANGE_US} from '../../../models/hopper';
import {createThemedStyles, RADIUS, useTheme} from '../../../stylesheets';
import {CENTER_PULSE_US, toServoAngleDeg} from './servoAngle';

const TICK_STEP_US = 100;
const SWEEP_RADIUS = 70;
const ARM_PATH = 'M-9 0L-5-62a5 5 0 0 1 10 0L9 0z';

/** Clockwise from straight up. */
function getRotationDeg(pulseUs: number): number {
  return toServoAngleDeg(pulseUs) - toServoAngleDeg(CENTER_PULSE_US);
}

function getSweepPoint(pulseUs: number): string {
  const angleRad = (getRotationDeg(pulseUs) * Math.PI) / 180;
  return `${SWEEP_RADIUS * Math.sin(angleRad)} ${-SWEEP_RADIUS * Math.cos(angleRad)}`;
}

/** A servo with its arm outlined at the closed position and filled at the open one. */
export function ServoDial({travel}: {travel: HopperTravel}): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const {openPulseUs, closedPulseUs} = travel;
  const {min, max} = HOPPER_PULSE_RANGE_US;
  return (
    <View style={styles.frame} aria-hidden>
      <Svg width="100%" height="100%" viewBox="-100 -94 200 118">
        {range(min, max + 1, TICK_STEP_US).map(pulseUs => (
          <Line
            key={pulseUs}
            transform={`rotate(${getRotationDeg(pulseUs)})`}
            y1={-82}
            y2={-76}
            stroke={colors.secondaryText}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        ))}
        <Rect
          x={-26}
          y={-14}
          width={52}
          height={48}
          rx={7}
          fill={colors.separator}
        />
        {closedPulseUs !== null && (
          <>
            <Path
              d={`M0 0L${getSweepPoint(closedPulseUs)}A${SWEEP_RADIUS} ${SWEEP_RADIUS} 0 0 ${Number(openPulseUs > closedPulseUs)} ${getSweepPoint(openPulseUs)}z`}
              fill={colors.accent}
              opacity={0.16}
            />
            <G transform={`rotate(${getRotationDeg(closedPulseUs)})`}>
              <Path
                d={ARM_PATH}
                fill={colors.surface}
                stroke={colors.text}
                strokeWidth={2}
              />
            </G>
          </>
        )}
        <G transform={`rotate(${getRotationDeg(openPulseUs)})`}>
          <Path d={ARM_PATH} fill={colors.accent} />
        </G>
        <Circle r={12} fill={colors.accent} />
        <Circle r={4} fill={colors.surface} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    height: 118,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
