import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, SPACING} from '../../../../stylesheets';
import {useLayout} from '../../../generic/useLayout';

const SIDEBAR_WIDTH = 320;
const TABLET_SIDEBAR_WIDTH = 380;

interface ChartPageProps {
  chart: ReactNode;
  /** Stays visible below the details. */
  footer?: ReactNode;
}

/** A large chart with its details below it, or beside it in landscape. Only the details scroll. */
export function ChartPage({
  chart,
  footer,
  children,
}: PropsWithChildren<ChartPageProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isLandscape, isTablet} = useLayout();
  const sidebarWidth = isTablet ? TABLET_SIDEBAR_WIDTH : SIDEBAR_WIDTH;
  return (
    <View
      style={[
        styles.page,
        isLandscape && styles.landscapePage,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
        },
      ]}>
      <View style={styles.chart}>{chart}</View>
      <View style={isLandscape ? {width: sidebarWidth} : styles.lowerPanel}>
        <ScrollView contentContainerStyle={styles.details}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.background},
  landscapePage: {flexDirection: 'row'},
  chart: {flex: 4, paddingTop: SPACING.sm, paddingRight: SPACING.xs},
  lowerPanel: {flex: 6},
  details: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
}));
