import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

/** Provided by `FormScrollView`. The function's identity changes with the viewport's height. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(
  null,
);

interface ScrollIntoViewProps {
  isEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Scrolls its page or sheet to a failure when that appears, and again after a resize. */
export function ScrollIntoView({
  isEnabled = true,
  style,
  children,
}: PropsWithChildren<ScrollIntoViewProps>): ReactElement {
  const scrollToView = useContext(ScrollToViewContext);
  const view = useRef<View>(null);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (isEnabled && height > 0 && view.current) {
      scrollToView?.(view.current);
    }
  }, [height, isEnabled, scrollToView]);
  return (
    <View
      ref={view}
      style={style}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {children}
    </View>
  );
}
