import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {RodWithSpot} from '../../models/rod';
import {createThemedStyles, RADIUS, SPACING} from '../../stylesheets';
import {HoldFill} from '../generic/buttons/HoldFill';
import {AppText} from '../generic/display/AppText';
import {Icon} from '../generic/display/Icon';
import {useRodText} from './useRodText';

const BESIDE_WIDTH = 320;

interface HoldCalloutProps {
  rod: RodWithSpot;
  /** For a column of buttons, which has no room above it. */
  isBeside: boolean;
}

/** The thumb covers the button that it holds, so the action and its progress are repeated above the bar. */
export function HoldCallout({rod, isBeside}: HoldCalloutProps): ReactElement {
  const styles = useStyles();
  const {action, hoppers, spotName} = useRodText(rod);
  return (
    <View
      aria-hidden
      style={[styles.callout, isBeside ? styles.beside : styles.above]}>
      <Icon name="gesture-tap-hold" size={28} />
      <View style={styles.lines}>
        <AppText variant="strong">{action}</AppText>
        <AppText variant="detail" numberOfLines={1}>
          {hoppers} · {spotName}
        </AppText>
        <View style={styles.track}>
          <HoldFill variant="bar" />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  callout: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  above: {left: 0, right: 0, bottom: '100%', marginBottom: SPACING.sm},
  beside: {top: 0, left: '100%', width: BESIDE_WIDTH, marginLeft: SPACING.sm},
  lines: {flex: 1},
  track: {
    height: SPACING.md,
    marginTop: SPACING.sm,
    borderRadius: SPACING.md / 2,
    backgroundColor: colors.separator,
    overflow: 'hidden',
  },
}));
