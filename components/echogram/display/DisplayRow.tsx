import type {PropsWithChildren, ReactElement} from 'react';
import {type DimensionValue, StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';

const MAX_FONT_SCALE = 1.15;

interface DisplayRowProps {
  label: string;
  value: string;
  controlsWidth: DimensionValue;
}

/** A setting's name and value beside its controls. */
export function DisplayRow({
  label,
  value,
  controlsWidth,
  children,
}: PropsWithChildren<DisplayRowProps>): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.value}>
          {value}
        </AppText>
      </View>
      <View style={[styles.controls, {width: controlsWidth}]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  text: {flexGrow: 1, paddingRight: SPACING.xs},
  value: {fontVariant: ['tabular-nums']},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
  },
});
