import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING, TOUCH_TARGET} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';

interface DisplayRowProps {
  label: string;
  value: string;
}

/** A setting's name and value beside its controls. */
export function DisplayRow({
  label,
  value,
  children,
}: PropsWithChildren<DisplayRowProps>): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="secondaryText" style={styles.value}>
          {value}
        </AppText>
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  text: {minWidth: 84, paddingRight: SPACING.xs},
  value: {fontVariant: ['tabular-nums']},
  controls: {
    flex: 1,
    minWidth: 5 * TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
