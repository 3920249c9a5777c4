import {type ReactElement, useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {Portal, Snackbar} from 'react-native-paper';
import {useStore} from 'zustand';

import {useTheme} from '../../stylesheets';
import {type Toast, useOverlayStore} from './overlayStore';
import {useAnnouncement} from './useAnnouncement';

const MIN_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;
/** Toasts sit at the top, below the header, where they cover neither the joystick nor a sheet's buttons. */
const TOP_OFFSET = 96;

export function useToast(): (
  message: string,
  action?: Toast['action'],
) => void {
  const store = useOverlayStore();
  return useCallback(
    (message, action) =>
      store.setState(({toast}) => ({
        toast: {id: (toast?.id ?? 0) + 1, message, action},
      })),
    [store],
  );
}

export function ToastHost(): ReactElement | null {
  const store = useOverlayStore();
  const toast = useStore(store, state => state.toast);
  const theme = useTheme();
  useAnnouncement(toast?.message ?? null);
  if (!toast) {
    return null;
  }
  return (
    <Portal key={toast.id}>
      <Snackbar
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
        onDismiss={() => store.setState({toast: null})}
        wrapperStyle={styles.wrapper}>
        {toast.message}
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    top: TOP_OFFSET,
    bottom: 'auto',
    maxWidth: 480,
    alignSelf: 'center',
    paddingBottom: 0,
  },
});
