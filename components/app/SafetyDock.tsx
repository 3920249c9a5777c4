import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {isConnected} from '../../services/connection/selectors';
import {createThemedStyles, InstrumentTheme, SPACING} from '../../stylesheets';
import {AlertBar, usePersistentAlerts} from '../alerts/AlertBar';
import {useInfoToasts} from '../alerts/useInfoToasts';
import {AutopilotBar} from '../autopilot/AutopilotBar';
import {useBoat} from '../autopilot/useBoat';
import {useHasMission} from '../autopilot/useHasMission';
import {useLayout} from '../generic/hooks/useLayout';

/** Sits below the navigator, so that alerts and Stop are on every screen and cover nothing. */
export function SafetyDock(): ReactElement | null {
  const hasMission = useHasMission();
  const hasAlert = usePersistentAlerts().length > 0;
  useInfoToasts();
  return hasMission || hasAlert ? (
    <InstrumentTheme>
      <DockContent hasAlert={hasAlert} hasMission={hasMission} />
    </InstrumentTheme>
  ) : null;
}

interface DockContentProps {
  hasAlert: boolean;
  hasMission: boolean;
}

function DockContent({hasAlert, hasMission}: DockContentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isLandscape} = useLayout();
  // The lost link message and its buttons need the whole width.
  const isRow = useBoat(isConnected) && isLandscape;
  const partStyle = [styles.part, isRow && styles.column];
  return (
    <View
      style={[
        styles.dock,
        isRow && styles.columns,
        {
          paddingLeft: SPACING.md + insets.left,
          paddingRight: SPACING.md + insets.right,
          paddingBottom: Math.max(SPACING.sm, insets.bottom),
        },
      ]}>
      {hasAlert && (
        <View style={partStyle}>
          <AlertBar />
        </View>
      )}
      {hasMission && (
        <View style={partStyle}>
          <AutopilotBar />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  dock: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
  part: {gap: SPACING.sm},
  // Landscape has width to spare, and no height.
  columns: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md},
  column: {flex: 1},
}));
