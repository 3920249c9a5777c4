import {type ReactElement, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {Snackbar, Text, useTheme as usePaperTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {SPACING, TOUCH_TARGET, useTheme} from '../../../stylesheets';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useServices} from '../hooks/useServices';
import {type Toast, useOverlayStore} from './overlayStore';

const MIN_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;
/** Two lines at this scale are no higher than a header. */
const MAX_FONT_SCALE = 1.1;

/** A toast from the background waits for the app's return. */
export function useToast(): (
  message: string,
  action?: Toast['action'],
) => void {
  const store = useOverlayStore();
  const {lifecycle} = useServices();
  return useCallback(
    (message, action) =>
      lifecycle.runInForeground(() =>
        store.setState(({toast}) => ({
          toast: {id: (toast?.id ?? 0) + 1, message, action},
        })),
      ),
    [lifecycle, store],
  );
}

/** Toasts sit over the header, where they cover no reading and no control. Mount it after the portal host, above every sheet. */
export function ToastHost(): ReactElement | null {
  const store = useOverlayStore();
  const toast = useStore(store, state => state.toast);
  const {lifecycle} = useServices();
  const theme = useTheme();
  const paperColors = usePaperTheme().colors;
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message ?? null);
  if (!toast) {
    return null;
  }
  // On the app's return a newer toast can come first.
  const hideToast = (): void =>
    store.setState(state => (state.toast === toast ? {toast: null} : state));
  return (
    <View style={[styles.container, {top: insets.top}]}>
      <Snackbar
        key={toast.id}
        visible
        accessibilityRole="alert"
        accessibilityLiveRegion="none"
        action={
          toast.action && {
            ...toast.action,
            textColor: theme.isDark
              ? theme.colors.accent
              : theme.colors.background,
          }
        }
        duration={
          MIN_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS
        }
        onDismiss={() => lifecycle.runInForeground(hideToast)}
        style={[styles.toast, {borderColor: theme.colors.secondaryText}]}
        contentStyle={styles.content}
        wrapperStyle={[styles.wrapper, !toast.action && styles.narrowWrapper]}>
        <Text
          variant="bodyMedium"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{color: paperColors.inverseOnSurface}}>
          {toast.message}
        </Text>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // The light theme's toast is as dark as Live.
  toast: {marginVertical: 0, borderWidth: StyleSheet.hairlineWidth},
  content: {marginVertical: SPACING.xs, justifyContent: 'center'},
  wrapper: {
    position: 'relative',
    maxWidth: 480,
    paddingBottom: 0,
    paddingHorizontal: 0,
  },
  // Leaves the header's Back button free.
  narrowWrapper: {paddingHorizontal: TOUCH_TARGET},
});
