import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {type ReactElement, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  createThemedStyles,
  SPACING,
  TOUCH_TARGET,
  withOpacity,
} from '../../stylesheets';
import {Touchable} from '../generic/buttons/Touchable';
import {AppText} from '../generic/display/AppText';
import {Icon, type IconName} from '../generic/display/Icon';
import {useIsKeyboardVisible} from '../generic/hooks/useIsKeyboardVisible';
import {useLayout} from '../generic/hooks/useLayout';
import type {TabParams} from '../navigation';

const TABS = {
  LiveTab: {label: 'common.tabs.live', icon: 'radar', focusedIcon: 'radar'},
  MapTab: {label: 'common.tabs.map', icon: 'map-outline', focusedIcon: 'map'},
  RecordsTab: {
    label: 'common.tabs.records',
    icon: 'notebook-outline',
    focusedIcon: 'notebook',
  },
  DevicesTab: {
    label: 'common.tabs.devices',
    icon: 'access-point',
    focusedIcon: 'access-point',
  },
  SettingsTab: {
    label: 'common.tabs.settings',
    icon: 'cog-outline',
    focusedIcon: 'cog',
  },
} as const satisfies Record<
  keyof TabParams,
  {label: string; icon: IconName; focusedIcon: IconName}
>;

/** Unlike the stock bar, it grows with the text size and marks the focused tab by shape as well as colour. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isLandscape} = useLayout();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isKeyboardVisible = useIsKeyboardVisible();
  // The whole app moves above the keyboard, where the bar would only take height from the form.
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View
      accessibilityRole="tablist"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {state.routes.map((route, index) => {
        const {label, icon, focusedIcon} = TABS[route.name as keyof TabParams];
        const isFocused = index === state.index;
        const color = isFocused ? 'onNavigationBar' : 'onNavigationBarMuted';
        const openTab = (): void => {
          // A stack listens for this event to return to its first screen.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused) {
            navigation.navigate(route.name);
          }
        };
        return (
          <Touchable
            key={route.key}
            accessibilityRole="tab"
            accessibilityLabel={t(label)}
            aria-selected={isFocused}
            onPress={openTab}
            style={[styles.tab, isLandscape && styles.landscapeTab]}>
            <View
              style={[
                styles.indicator,
                isLandscape && styles.landscapeIndicator,
                isFocused && styles.focusedIndicator,
              ]}>
              <Icon name={isFocused ? focusedIcon : icon} color={color} />
            </View>
            <AppText
              variant={isFocused ? 'label' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
              style={styles.label}>
              {t(label)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {flexDirection: 'row', backgroundColor: colors.navigationBar},
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  landscapeTab: {flexDirection: 'row', gap: SPACING.xs},
  landscapeIndicator: {paddingHorizontal: SPACING.sm},
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
    borderRadius: SPACING.lg,
  },
  focusedIndicator: {backgroundColor: withOpacity(colors.onNavigationBar, 0.2)},
  label: {fontSize: 12, lineHeight: 16},
}));
