import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {useLayout} from '../hooks/useLayout';

interface ColumnsProps {
  /** For a sheet, which is no wider on a tablet: splits only on a phone in landscape. */
  isInSheet?: boolean;
  /** Keeps a single column in landscape too. */
  isStacked?: boolean;
}

/** One column per child in landscape, and a single column in portrait. */
export function Columns({
  isInSheet = false,
  isStacked = false,
  children,
}: PropsWithChildren<ColumnsProps>): ReactElement {
  const {isLandscape, isShort} = useLayout();
  const isSplit = !isStacked && (isInSheet ? isShort : isLandscape);
  return (
    <View style={isSplit ? styles.row : styles.stack}>
      {Children.map(children, child => (
        <View style={[styles.stack, isSplit && styles.cell]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: SPACING.lg},
  row: {flexDirection: 'row', gap: SPACING.xxl},
  cell: {flex: 1},
});
