import {type ReactElement, useEffect, useRef, useState} from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';

/** Leaves room for the hint or the error below a field. */
const FIELD_MARGIN = SPACING.xxl;

/** Keeps the focused field in view when the keyboard takes part of the height, which iOS does not do by itself. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (!isKeyboardVisible) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, y, _width, height) =>
        scrollView.current?.scrollTo({
          y: Math.max(0, y + height + FIELD_MARGIN - viewportHeight),
        }),
      // The measurement fails when the field is in another scroll view.
      () => undefined,
    );
  }, [isKeyboardVisible, viewportHeight]);

  return (
    <ScrollView
      ref={scrollView}
      innerViewRef={content}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      {...props}
    />
  );
}
