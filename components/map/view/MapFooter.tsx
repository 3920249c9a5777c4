import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Insets} from '../../../models/mapCamera';
import {SPACING} from '../../../stylesheets';

/** What the footer covers of the map. */
export const FOOTER_HEIGHT_DP = 44;
/** The same with a legend that has a line of notes. */
export const TALL_FOOTER_HEIGHT_DP = 60;
/** On a lower map the footer would cover the content. */
export const MIN_HEIGHT_FOR_FOOTER_DP = 160;

/** With a `width` in place of `right`, the scale bar lies above the legend. */
export type FooterInsets =
  Omit<Insets, 'top'> | {left: number; bottom: number; width: number};

/** The row of the scale bar and the legend. */
export function MapFooter({
  insets,
  children,
}: PropsWithChildren<{insets?: FooterInsets}>): ReactElement {
  const isColumn = insets && 'width' in insets;
  return (
    <View
      style={[styles.footer, isColumn ? styles.column : styles.row, insets]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    padding: SPACING.sm,
    pointerEvents: 'none',
  },
  row: {
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  column: {alignItems: 'flex-start', gap: SPACING.xs, paddingRight: 0},
});
