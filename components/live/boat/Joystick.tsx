import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type AccessibilityActionEvent,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useStore} from 'zustand';

import {isDrivingBlocked} from '../../../models/boatCheck';
import {getBoatControls} from '../../../models/boatControls';
import {NEUTRAL_INPUT} from '../../../models/joystick';
import {isConnected} from '../../../services/connection/selectors';
import {
  createThemedStyles,
  DRIVING_TOUCH_TARGET,
  SPACING,
  withOpacity,
} from '../../../stylesheets';
import {useBoat} from '../../autopilot/useBoat';
import {useServices} from '../../generic/hooks/useServices';
import {SquareFrame} from '../../generic/layout/SquareFrame';
import {JoystickDial} from './JoystickDial';
import {ArmingLock, JoystickLock} from './JoystickLock';
import {useJoystickGesture} from './useJoystickGesture';

const MIN_SIZE = 124;
const MAX_SIZE = 260;
const KNOB_FRACTION = 0.38;

/** A screen reader's swipe up and down on an adjustable control are `increment` and `decrement`. */
const ACTIONS = [
  {name: 'increment', labelKey: 'forward', input: {throttle: 0.6, steering: 0}},
  {
    name: 'decrement',
    labelKey: 'reverse',
    input: {throttle: -0.6, steering: 0},
  },
  {name: 'left', labelKey: 'left', input: {throttle: 0.3, steering: -0.6}},
  {name: 'right', labelKey: 'right', input: {throttle: 0.3, steering: 0.6}},
  {name: 'stop', labelKey: 'stop', input: NEUTRAL_INPUT},
] as const;

/** Fills the space that it is given; absent on a boat that cannot be driven from the app. */
export function Joystick({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const {hasJoystick} = useBoat(boat => getBoatControls(boat?.device));
  const blockedDeviceId = useBoat(boat =>
    isConnected(boat) && isDrivingBlocked(boat?.status)
      ? boat?.device.id
      : undefined,
  );
  const isDisarmed = useBoat(
    boat => isConnected(boat) && boat?.status?.armed === false,
  );
  return hasJoystick ? (
    <SquareFrame minSize={MIN_SIZE} maxSize={MAX_SIZE} style={style}>
      {size => (
        <>
          <JoystickPad
            size={size}
            isBlocked={blockedDeviceId !== undefined || isDisarmed}
          />
          {blockedDeviceId && (
            <JoystickLock deviceId={blockedDeviceId} padSize={size} />
          )}
          {isDisarmed && !blockedDeviceId && <ArmingLock padSize={size} />}
        </>
      )}
    </SquareFrame>
  ) : null;
}

interface JoystickPadProps {
  size: number;
  isBlocked: boolean;
}

function JoystickPad({size, isBlocked}: JoystickPadProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {driving} = useServices();
  const isDriving = useStore(driving.store, state => state.isDriving);
  const isLinked = useBoat(isConnected);
  const isEnabled = isLinked && !isBlocked;

  const knobSize = Math.max(DRIVING_TOUCH_TARGET, size * KNOB_FRACTION);
  const travel = (size - knobSize) / 2;
  const {gesture, knobOffset} = useJoystickGesture({size, travel, isEnabled});
  const knobStyle = useAnimatedStyle(() => {
    const {x, y} = knobOffset.get();
    return {transform: [{translateX: x}, {translateY: y}]};
  });

  const runAction = ({nativeEvent}: AccessibilityActionEvent): void => {
    const action = ACTIONS.find(({name}) => name === nativeEvent.actionName);
    if (isEnabled && action) {
      driving.sendPulse(action.input);
    }
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        accessibilityLabel={t('live.joystick.label')}
        accessibilityHint={t('live.joystick.hint')}
        accessibilityActions={ACTIONS.map(({name, labelKey}) => ({
          name,
          label: t(`live.joystick.${labelKey}`),
        }))}
        onAccessibilityAction={runAction}
        aria-disabled={!isEnabled}
        style={[styles.pad, {width: size, height: size}]}>
        <JoystickDial size={size} isActive={isDriving} isEnabled={isEnabled} />
        <Animated.View
          testID="joystickKnob"
          style={[
            styles.knob,
            {width: knobSize, height: knobSize, borderRadius: knobSize / 2},
            !isEnabled && styles.disabledKnob,
            knobStyle,
          ]}>
          {isEnabled && (
            <View style={[styles.grip, {borderRadius: knobSize / 2}]} />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  pad: {alignItems: 'center', justifyContent: 'center'},
  knob: {padding: SPACING.md, backgroundColor: colors.accent},
  disabledKnob: {backgroundColor: colors.raisedSurface},
  grip: {
    flex: 1,
    borderWidth: 2,
    borderColor: withOpacity(colors.onAccent, 0.25),
  },
}));
