import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, InstrumentTheme, SPACING} from '../../stylesheets';
import {AlertBar, usePersistentAlerts} from '../alerts/AlertBar';
import {useAlertFeedback} from '../alerts/useAlertFeedback';
import {AutopilotBar} from '../autopilot/AutopilotBar';
import {useHasMission} from '../autopilot/useHasMission';

/** Sits below the navigator, so that alerts and Stop are on every screen and cover nothing. */
export function SafetyDock(): ReactElement | null {
  const hasMission = useHasMission();
  const hasAlert = usePersistentAlerts().length > 0;
  useAlertFeedback();
  return hasMission || hasAlert ? (
    <InstrumentTheme>
      <DockContent />
    </InstrumentTheme>
  ) : null;
}

function DockContent(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.dock,
        {
          paddingLeft: SPACING.md + insets.left,
          paddingRight: SPACING.md + insets.right,
          paddingBottom: Math.max(SPACING.sm, insets.bottom),
        },
      ]}>
      <AlertBar />
      <AutopilotBar />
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
}));
