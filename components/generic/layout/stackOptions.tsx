import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Wordmark} from '../../../assets/brand/Wordmark';
import {useTheme} from '../../../stylesheets';

export function HeaderWordmark(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('common.appName')}>
      <Wordmark height={26} color={colors.onNavigationBar} />
    </View>
  );
}

/** `screenOptions` of every stack; the colours come from the navigation theme. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerTitleAlign: 'center',
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // From iOS 26, any drag to the right goes back by default, which takes it from chart cursors and record swipes.
  fullScreenGestureEnabled: false,
};

/** `options` of each tab's first screen. */
export const BRANDED_HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerTitle: () => <HeaderWordmark />,
};
