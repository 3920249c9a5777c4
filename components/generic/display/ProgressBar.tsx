import type {ReactElement} from 'react';
import {View} from 'react-native';

import {clamp} from '../../../models/math';
import {createThemedStyles, SPACING} from '../../../stylesheets';

interface ProgressBarProps {
  /** In [0, 1]. */
  progress: number;
  accessibilityLabel: string;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    alignSelf: 'stretch',
    height: SPACING.sm,
    borderRadius: SPACING.xs,
    backgroundColor: colors.separator,
  },
  fill: {
    height: '100%',
    borderRadius: SPACING.xs,
    backgroundColor: colors.accent,
  },
}));
