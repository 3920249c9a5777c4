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

export type FooterInsets = Omit<Insets, 'top'>;

/** The row of the scale bar and the legend. */
export function MapFooter({
  insets,
  children,
}: PropsWithChildren<{insets?: FooterInsets}>): ReactElement {
  return <View style={[styles.footer, insets]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.sm,
    pointerEvents: 'none',
  },
});
