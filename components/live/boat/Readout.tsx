import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../generic/AppText';

interface ReadoutProps {
  label: string;
  value: string;
  align?: 'left' | 'center' | 'right';
}

export function Readout({label, value, align}: ReadoutProps): ReactElement {
  const textProps = {align, numberOfLines: 1, maxFontSizeMultiplier: 1.2};
  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${value}`}
      style={styles.readout}>
      <AppText variant="caption" color="secondaryText" {...textProps}>
        {label}
      </AppText>
      <AppText variant="reading" {...textProps}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({readout: {flex: 1}});
