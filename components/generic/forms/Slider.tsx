import CommunitySlider, {
  type SliderProps,
} from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {TOUCH_TARGET, useTheme} from '../../../stylesheets';

export function Slider({
  style,
  ...sliderProps
}: Omit<SliderProps, 'ref'> & {accessibilityLabel: string}): ReactElement {
  const {colors} = useTheme();
  return (
    <CommunitySlider
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.separator}
      thumbTintColor={colors.accent}
      style={[styles.slider, style]}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({slider: {height: TOUCH_TARGET}});
