import {type ReactElement, useEffect, useRef, useState} from 'react';

import {useServices} from '../hooks/useServices';
import type {GestureTouchableProps} from './GestureTouchable';
import {HOLD_DURATION_MS, HoldFill} from './HoldFill';

interface HoldOptions {
  onHold(): void;
  onShortPress(): void;
  /** True from the touch until the hold completes or the finger lifts. */
  onHoldingChange?(isHolding: boolean): void;
}

interface Hold {
  touchableProps: Pick<
    GestureTouchableProps,
    'onPress' | 'onAccessibilityLongPress'
  >;
  /** Render it while the touchable is pressed. */
  progress: ReactElement;
}

/** Makes a `GestureTouchable` act on a hold, for an action that a stray tap must not trigger. */
export function useHold({
  onHold,
  onShortPress,
  onHoldingChange,
}: HoldOptions): Hold {
  const hasCompletedRef = useRef(false);
  const handlePress = (): void => {
    if (!hasCompletedRef.current) {
      onShortPress();
    }
  };
  const completeHold = (): void => {
    hasCompletedRef.current = true;
    onHoldingChange?.(false);
    onHold();
  };
  const setPressed = (isPressed: boolean): void => {
    hasCompletedRef.current = false;
    onHoldingChange?.(isPressed);
  };
  return {
    touchableProps: {onPress: handlePress, onAccessibilityLongPress: onHold},
    progress: (
      <HoldProgress onPressedChange={setPressed} onComplete={completeHold} />
    ),
  };
}

interface HoldProgressProps {
  onPressedChange(isPressed: boolean): void;
  onComplete(): void;
}

/** Mounted for the length of one press, so lifting the finger or leaving the screen cancels it. */
function HoldProgress(props: HoldProgressProps): ReactElement {
  // A hold does what the button said when the finger went down.
  const [{onPressedChange, onComplete}] = useState(props);
  const {appState} = useServices().adapters;
  useEffect(() => {
    onPressedChange(true);
    const timer = setTimeout(onComplete, HOLD_DURATION_MS);
    // The timer also runs on a locked phone, and the touch's cancellation can come later.
    const unsubscribe = appState.onInteractiveChange(() => clearTimeout(timer));
    return () => {
      unsubscribe();
      clearTimeout(timer);
      onPressedChange(false);
    };
  }, [appState, onPressedChange, onComplete]);
  return <HoldFill />;
}
