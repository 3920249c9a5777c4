import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {useLayout} from '../hooks/useLayout';

/** One column per child in landscape, and a single column in portrait. */
export function Columns({children}: PropsWithChildren): ReactElement {
  const {isLandscape} = useLayout();
  return (
    <View style={isLandscape ? styles.row : styles.stack}>
      {Children.map(children, child => (
        <View style={[styles.stack, isLandscape && styles.cell]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: SPACING.lg},
  row: {flexDirection: 'row', gap: SPACING.xxl},
  cell: {flex: 1},
});
