import {
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {ScrollToViewContext} from '../layout/ScrollIntoView';

/** Leaves room for the hint or the error below a field. */
const FIELD_MARGIN = SPACING.xxl;
const VIEW_MARGIN = SPACING.sm;

/** React Native's type declarations omit this method. */
type ScrollViewHandle = ScrollView & {getInnerViewRef(): View};

/** Keeps the focused field in view when the keyboard takes part of the height, which iOS does not do by itself. It also serves `ScrollIntoView`. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollViewHandle>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (!isKeyboardVisible || !scrollView.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView.current.getInnerViewRef(),
      (_x, y, _width, height) =>
        scrollView.current?.scrollTo({
          y: Math.max(0, y + height + FIELD_MARGIN - viewportHeight),
        }),
      // The measurement fails when the field is in another scroll view.
      () => undefined,
    );
  }, [isKeyboardVisible, viewportHeight]);

  const scrollToView = useCallback(
    (view: View) =>
      scrollView.current &&
      view.measureLayout(
        scrollView.current.getInnerViewRef(),
        (_x, y, _width, height) => {
          const minOffset = y + height + VIEW_MARGIN - viewportHeight;
          // A view that is higher than the viewport shows its top.
          const maxOffset = Math.max(0, y - VIEW_MARGIN);
          scrollView.current?.scrollTo({
            y: Math.min(Math.max(scrollOffset.current, minOffset), maxOffset),
            animated: false,
          });
        },
      ),
    [viewportHeight],
  );

  return (
    <ScrollToViewContext value={viewportHeight > 0 ? scrollToView : null}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onScroll={event => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}
        scrollEventThrottle={16}
        {...props}
      />
    </ScrollToViewContext>
  );
}
