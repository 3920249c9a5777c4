import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  MAX_WIDE_CONTENT_WIDTH,
  SPACING,
} from '../../../stylesheets';
import {AppText} from '../display/AppText';
import {FormScrollView} from '../forms/FormScrollView';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';

/** In a lower window, the header, the footer and the keyboard leave no room for the focused field. */
const MIN_HEIGHT_FOR_FOOTER_WITH_KEYBOARD = 480;

interface ScreenProps {
  /** The large page title. */
  title?: string;
  /** Controls beside the title. */
  actions?: ReactNode;
  /** Stays visible below the content; holds the main action. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scrollable?: boolean;
  /** For content in two columns. */
  wide?: boolean;
  /** Fills the right half of the screen and does not scroll. */
  aside?: ReactNode;
  /** Puts `footer` below `aside`, which leaves the full height to the content. */
  isFooterAside?: boolean;
}

/** A page: padded, clear of the safe areas, and limited to a readable width. */
export function Screen({
  title,
  actions,
  footer,
  scrollable = true,
  wide = false,
  aside,
  isFooterAside = false,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const {width, height} = useWindowDimensions();
  const isFooterHidden =
    useIsKeyboardVisible() && height < MIN_HEIGHT_FOR_FOOTER_WITH_KEYBOARD;
  const column = [styles.column, wide && width > height && styles.wideColumn];
  const content = (
    <>
      {title !== undefined && <PageTitle title={title}>{actions}</PageTitle>}
      {children}
    </>
  );
  const footerBar = footer && !isFooterHidden && (
    <View style={styles.footer}>
      <View style={[column, styles.footerContent]}>{footer}</View>
    </View>
  );
  return (
    <View
      style={[
        styles.screen,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: isInTab ? 0 : insets.bottom,
        },
      ]}>
      <View style={styles.pane}>
        {scrollable ? (
          <FormScrollView
            contentContainerStyle={[column, styles.scrollContent]}>
            {content}
          </FormScrollView>
        ) : (
          <View style={[column, styles.pane]}>{content}</View>
        )}
        {!isFooterAside && footerBar}
      </View>
      {aside && (
        <View style={styles.pane}>
          {aside}
          {isFooterAside && footerBar}
        </View>
      )}
    </View>
  );
}

export function PageTitle({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.titleRow}>
      <AppText
        variant="title"
        color="accent"
        accessibilityRole="header"
        style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, flexDirection: 'row', backgroundColor: colors.background},
  pane: {flex: 1},
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  wideColumn: {maxWidth: MAX_WIDE_CONTENT_WIDTH},
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  // Without `minWidth`, a long word widens the row instead of breaking.
  title: {flex: 1, minWidth: 0},
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  footerContent: {gap: SPACING.sm, paddingVertical: SPACING.md},
}));
