import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';

/** Buttons side by side, which wrap onto further lines when their labels do not fit. */
export function ButtonRow({children}: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  cell: {flexGrow: 1, minWidth: 120, maxWidth: '100%'},
});
