import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Box} from '../../../models/labelLayout';
import type {Insets, Size} from '../../../models/mapCamera';
import {SPACING} from '../../../stylesheets';

/** What the footer covers of the map. */
export const FOOTER_HEIGHT_DP = 44;
/** The same with a legend that has a line of notes. */
export const TALL_FOOTER_HEIGHT_DP = 60;
/** On a lower map the footer would cover the content. */
export const MIN_HEIGHT_FOR_FOOTER_DP = 160;

/** With a `width` in place of `right`, the scale bar lies above the legend, or at `scaleBarPosition`. */
export type FooterInsets = Pick<Insets, 'left' | 'bottom'> & {
  scaleBarPosition?: Pick<Insets, 'left' | 'bottom'>;
} & ({right: number} | {width: number});

const NO_INSETS: FooterInsets = {left: 0, right: 0, bottom: 0};

/** In dp from the centre of a map of `mapSize`. Null in a column, which lies outside the free area. */
export function getScaleBarBox(
  barSize: Size,
  mapSize: Size,
  insets = NO_INSETS,
): Box | null {
  if ('width' in insets && !insets.scaleBarPosition) {
    return null;
  }
  const {left = SPACING.sm, bottom = SPACING.sm} =
    insets.scaleBarPosition ?? {};
  return {
    ...barSize,
    x: insets.left + left + (barSize.width - mapSize.width) / 2,
    y: (mapSize.height - barSize.height) / 2 - insets.bottom - bottom,
  };
}

interface MapFooterProps {
  insets?: FooterInsets;
  scaleBar: ReactElement;
  legend: ReactNode;
}

export function MapFooter({
  insets: {scaleBarPosition, ...insets} = NO_INSETS,
  scaleBar,
  legend,
}: MapFooterProps): ReactElement {
  const isColumn = 'width' in insets;
  return (
    <View
      style={[styles.footer, isColumn ? styles.column : styles.row, insets]}>
      <View style={scaleBarPosition && [styles.detached, scaleBarPosition]}>
        {scaleBar}
      </View>
      {legend}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    padding: SPACING.sm,
    pointerEvents: 'none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  // The width keeps the footer's own from squeezing the scale bar.
  detached: {position: 'absolute', width: '100%', alignItems: 'flex-start'},
  column: {alignItems: 'flex-start', gap: SPACING.xs, paddingRight: 0},
});
