import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {createThemedStyles, SPACING, TOUCH_TARGET} from '../../../stylesheets';
import {AppText} from './AppText';

interface ValueRowProps {
  label: string;
  value?: string;
}

/** A blue label beside a plain value; `children` follow the value. */
export function ValueRow({
  label,
  value,
  children,
}: PropsWithChildren<ValueRowProps>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText variant="label" color="accent" style={styles.label}>
        {label}
      </AppText>
      {value !== undefined && <AppText style={styles.value}>{value}</AppText>}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  label: {width: '34%', paddingVertical: SPACING.sm},
  value: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.sm,
    fontVariant: ['tabular-nums'],
  },
}));
