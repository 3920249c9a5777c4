import type {PropsWithChildren, ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {useStore} from 'zustand';

import {useOverlayStore} from './overlayStore';

interface AccessibilityLayerProps {
  /** Omitted for the screens, which are below every sheet. */
  sheetId?: string;
  style: StyleProp<ViewStyle>;
}

/**
 * Hides its children from screen readers while a sheet covers them.
 * Paper's `accessibilityViewIsModal` hides only sibling views on iOS, and nothing on Android.
 */
export function AccessibilityLayer({
  sheetId,
  style,
  children,
}: PropsWithChildren<AccessibilityLayerProps>): ReactElement {
  const isCovered = useStore(
    useOverlayStore(),
    ({sheetIds}) => sheetIds.at(-1) !== sheetId,
  );
  return (
    <View
      // View flattening would otherwise reparent the native screens when `isCovered` changes.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={style}>
      {children}
    </View>
  );
}
