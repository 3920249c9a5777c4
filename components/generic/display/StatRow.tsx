import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles, RADIUS, SPACING} from '../../../stylesheets';
import {AppText} from './AppText';

export interface Stat {
  label: string;
  value: string;
}

interface StatRowProps {
  stats: readonly Stat[];
  /** For reading at arm's length. */
  isLarge?: boolean;
}

/** A few labelled values side by side. */
export function StatRow({stats, isLarge = false}: StatRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({label, value}) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}: ${value}`}
          style={styles.stat}>
          <AppText variant={isLarge ? 'title' : 'reading'}>{value}</AppText>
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
