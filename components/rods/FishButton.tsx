import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {TOUCH_TARGET} from '../../stylesheets';
import {GestureTouchable} from '../generic/buttons/GestureTouchable';
import {AppText} from '../generic/display/AppText';
import {Icon} from '../generic/display/Icon';

interface FishButtonProps {
  accessibilityLabel: string;
  style: StyleProp<ViewStyle>;
  onPress(): void;
}

export function FishButton({
  style,
  ...touchableProps
}: FishButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <GestureTouchable
      {...touchableProps}
      containerStyle={[styles.button, style]}>
      <Icon name="fish" size={22} color="accent" />
      <AppText
        variant="label"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}>
        {t('catches.fish')}
      </AppText>
    </GestureTouchable>
  );
}

const styles = StyleSheet.create({
  button: {width: TOUCH_TARGET},
  label: {fontSize: 11, lineHeight: 14},
});
