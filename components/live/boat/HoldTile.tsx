import {type ReactElement, useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {createThemedStyles, withOpacity} from '../../../stylesheets';
import {useToast} from '../../generic/overlays/useToast';
import {ControlTile, type ControlTileProps} from './ControlTile';

const HOLD_DURATION_MS = 800;

interface HoldTileProps extends Omit<ControlTileProps, 'onPress'> {
  /** Shown after a press that was too short. */
  hint: string;
  onHold(): void;
}

/** A tile for an action that a stray tap must not trigger. It fills up while held. */
export function HoldTile({
  hint,
  onHold,
  ...tileProps
}: HoldTileProps): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const hasCompletedRef = useRef(false);
  const resetHold = (): void => {
    hasCompletedRef.current = false;
  };
  const completeHold = (): void => {
    hasCompletedRef.current = true;
    onHold();
  };
  const explainShortPress = (): void => {
    if (!hasCompletedRef.current) {
      showToast(hint);
    }
  };
  return (
    <ControlTile
      caption={t('live.boat.hold')}
      accessibilityHint={hint}
      onAccessibilityLongPress={onHold}
      onPress={explainShortPress}
      renderBackground={isPressed =>
        isPressed && (
          <HoldProgress onStart={resetHold} onComplete={completeHold} />
        )
      }
      {...tileProps}
    />
  );
}

interface HoldProgressProps {
  onStart(): void;
  onComplete(): void;
}

/** Mounted for the length of one press, so lifting the finger or leaving the screen cancels it. */
function HoldProgress(props: HoldProgressProps): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const onStart = useEffectEvent(props.onStart);
  const onComplete = useEffectEvent(props.onComplete);
  useEffect(() => {
    onStart();
    progress.set(
      withTiming(1, {
        duration: HOLD_DURATION_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timer = setTimeout(() => onComplete(), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [progress]);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{scaleY: progress.get()}],
  }));
  return <Animated.View style={[styles.fill, fillStyle]} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  fill: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transformOrigin: 'bottom',
    backgroundColor: withOpacity(colors.accent, 0.55),
  },
}));
