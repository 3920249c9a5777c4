import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles, RADIUS, SPACING} from '../../../stylesheets';
import {AppText} from './AppText';

export interface Stat {
  label: string;
  value: string;
}

/** A few labelled values side by side. */
export function StatRow({stats}: {stats: readonly Stat[]}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({label, value}) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}: ${value}`}
          style={styles.stat}>
          <AppText variant="reading">{value}</AppText>
          <AppText variant="caption" color="secondaryText" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  stat: {flexGrow: 1, alignItems: 'center'},
}));
