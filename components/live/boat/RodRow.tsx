import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles, SPACING} from '../../../stylesheets';
import {RodBar} from '../../rods/RodBar';

/** The rod buttons on the controls' surface. The controls below them supply the lower padding, unless `isLast`. */
export function RodRow({isLast = false}: {isLast?: boolean}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isLast && styles.lastRow]}>
      <RodBar />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
    backgroundColor: colors.surface,
  },
  lastRow: {paddingBottom: SPACING.sm},
}));
