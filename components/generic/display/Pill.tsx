import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING, useTheme, withOpacity} from '../../../stylesheets';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export type Tone =
  'accent' | 'success' | 'warning' | 'danger' | 'secondaryText';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A count or a state. */
export function Pill({label, tone = 'accent', icon}: PillProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.pill, {backgroundColor: withOpacity(colors[tone], 0.1)}]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <AppText variant="label" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: SPACING.xl,
  },
  label: {flexShrink: 1, fontSize: 13, fontVariant: ['tabular-nums']},
});
