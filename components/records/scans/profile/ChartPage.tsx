import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, RADIUS, SPACING} from '../../../../stylesheets';
import {useLayout} from '../../../generic/hooks/useLayout';

const MIN_MAP_WINDOW_HEIGHT = 720;
const MAP_HEIGHT_FRACTION = 0.2;
const SIDEBAR_WIDTH = 320;
const TABLET_SIDEBAR_WIDTH = 380;

interface ChartPageProps {
  chart: ReactNode;
  /** Left out on a low screen, where the chart needs the height. */
  map?: ReactNode;
  /** Stays visible below the details. */
  footer?: ReactNode;
}

/** A large chart with its details below it, or beside it in landscape. Only the details scroll. */
export function ChartPage({
  chart,
  map,
  footer,
  children,
}: PropsWithChildren<ChartPageProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height, isLandscape, isTablet} = useLayout();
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
        <ScrollView
          style={styles.scroll}
          contentContainerStyle={styles.details}>
          {children}
        </ScrollView>
        {map && height >= MIN_MAP_WINDOW_HEIGHT && (
          <View
            style={[
              styles.map,
              isLandscape
                ? styles.sidebarMap
                : {height: height * MAP_HEIGHT_FRACTION},
            ]}>
            {map}
          </View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.background},
  landscapePage: {flexDirection: 'row'},
  chart: {flex: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.xs},
  lowerPanel: {maxHeight: '62%'},
  scroll: {flexGrow: 0},
  map: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADIUS,
  },
  sidebarMap: {flex: 1},
  details: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  footer: {
    marginTop: 'auto',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
}));
