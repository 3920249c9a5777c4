import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {RodWithSpot} from '../../models/rod';
import {createThemedStyles, RADIUS, SPACING} from '../../stylesheets';
import {HoldFill} from '../generic/buttons/HoldFill';
import {AppText} from '../generic/display/AppText';
import {Icon} from '../generic/display/Icon';
import {useRodText} from './useRodText';

/** The thumb covers the button that it holds, so the action and its progress are repeated above the bar. */
export function HoldCallout({rod}: {rod: RodWithSpot}): ReactElement {
  const styles = useStyles();
  const {action, hoppers, spotName} = useRodText(rod);
  return (
    <View aria-hidden style={styles.callout}>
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
    left: 0,
    right: 0,
    bottom: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  lines: {flex: 1},
  track: {
    height: SPACING.md,
    marginTop: SPACING.sm,
    borderRadius: SPACING.md / 2,
    backgroundColor: colors.separator,
    overflow: 'hidden',
  },
}));
