import {useIsFocused} from '@react-navigation/native';
import {
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useId,
  useLayoutEffect,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {
  createThemedStyles,
  InstrumentTheme,
  RADIUS,
  SPACING,
  THEMES,
  withOpacity,
} from '../../../stylesheets';
import {RoundButton} from '../buttons/RoundButton';
import {AppText} from '../display/AppText';
import {FormScrollView} from '../forms/FormScrollView';
import {AccessibilityLayer} from './AccessibilityLayer';
import {useOverlayStore} from './overlayStore';

const MAX_SHEET_WIDTH = 560;
/** On Android, gesture-handler passes touches through a view that is fully transparent. */
const CLEAR_BACKDROP_THEME = {
  colors: {backdrop: withOpacity(THEMES.dark.colors.background, 0.01)},
};

interface SheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  onClose(): void;
  /** Leaves the picture behind it undimmed and at least half visible. */
  low?: boolean;
  /** Stays visible while the content scrolls; holds the main action. */
  footer?: ReactNode;
}

/**
 * A bottom sheet that closes on Back, shows only while its screen has focus, and never covers the autopilot bar.
 * Keep a text field's state in a component inside it: Paper's Portal passes props on one render late, which moves the caret.
 */
export function Sheet({visible, ...props}: SheetProps): ReactElement | null {
  const isFocused = useIsFocused();
  const isOverInstrument = useStore(
    useOverlayStore(),
    state => state.isOverInstrument,
  );
  const Theme = isOverInstrument ? InstrumentTheme : Fragment;
  return visible && isFocused ? (
    <Theme>
      <OpenSheet {...props} />
    </Theme>
  ) : null;
}

/** Lists the sheet in the overlay store while it is mounted. */
function useSheetId(): string {
  const sheetId = useId();
  const store = useOverlayStore();
  useLayoutEffect(() => {
    store.setState(({sheetIds}) => ({sheetIds: [...sheetIds, sheetId]}));
    return () =>
      store.setState(({sheetIds}) => ({
        sheetIds: sheetIds.filter(id => id !== sheetId),
      }));
  }, [sheetId, store]);
  return sheetId;
}

function OpenSheet({
  title,
  onClose,
  low = false,
  footer,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInset = Math.max(insets.left, insets.right);
  const safeWidth = useWindowDimensions().width - 2 * sideInset;
  const sheetId = useSheetId();
  const bottomPadding = {paddingBottom: SPACING.lg + insets.bottom};

  // A field behind the sheet would keep the keyboard. This runs before the Portal mounts the sheet's own fields.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.cancel')}
        theme={low ? CLEAR_BACKDROP_THEME : undefined}
        style={[styles.container, low && styles.lowContainer]}
        contentContainerStyle={[
          styles.sheet,
          {width: Math.min(MAX_SHEET_WIDTH, safeWidth)},
        ]}>
        <AccessibilityLayer sheetId={sheetId} style={styles.layer}>
          <View style={styles.header}>
            <AppText
              variant="heading"
              accessibilityRole="header"
              style={styles.title}>
              {title}
            </AppText>
            <RoundButton
              icon="close"
              variant="plain"
              color="secondaryText"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </View>
          <FormScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, !footer && bottomPadding]}>
            {children}
          </FormScrollView>
          {footer && (
            <View style={[styles.footer, bottomPadding]}>{footer}</View>
          )}
        </AccessibilityLayer>
      </Modal>
    </Portal>
  );
}

// On iOS, Paper's Surface is two nested views, and `maxWidth` and `maxHeight` limit only the inner one.
// The sheet therefore has a computed width, and its container limits its height.
const useStyles = createThemedStyles(({colors}) => ({
  container: {top: SPACING.lg, justifyContent: 'flex-end', marginBottom: 0},
  lowContainer: {top: '50%', marginTop: 0},
  sheet: {
    maxHeight: '100%',
    alignSelf: 'center',
    backgroundColor: colors.background,
    borderTopLeftRadius: 2 * RADIUS,
    borderTopRightRadius: 2 * RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderColor: colors.separator,
  },
  layer: {flexShrink: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  title: {flex: 1, minWidth: 0, paddingVertical: SPACING.sm},
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  footer: {gap: SPACING.sm, padding: SPACING.lg},
}));
