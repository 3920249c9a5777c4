import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  SPACING,
} from '../../stylesheets';
import {AppText} from './AppText';

interface ScreenProps {
  /** The large page title. */
  title?: string;
  /** Controls beside the title. */
  actions?: ReactNode;
  /** Stays visible below the content; holds the main action. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scrollable?: boolean;
}

/** A page: padded, clear of the safe areas, and limited to a readable width. */
export function Screen({
  title,
  actions,
  footer,
  scrollable = true,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const content = (
    <>
      {title !== undefined && <PageTitle title={title}>{actions}</PageTitle>}
      {children}
    </>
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
      {scrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.scrollContent]}>
          {content}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fixedContent]}>{content}</View>
      )}
      {footer && (
        <View style={styles.footer}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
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
  screen: {flex: 1, backgroundColor: colors.background},
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  fixedContent: {flex: 1, gap: SPACING.md, paddingTop: SPACING.lg},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  title: {flex: 1},
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  footerContent: {gap: SPACING.sm, paddingVertical: SPACING.md},
}));
