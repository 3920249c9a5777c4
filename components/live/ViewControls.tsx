import {type ReactElement, useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Settings} from '../../models/settings';
import {ChoiceRow} from '../generic/ChoiceRow';
import type {IconName} from '../generic/Icon';
import {RoundButton} from '../generic/RoundButton';
import {Sheet} from '../generic/Sheet';
import {useServices} from '../generic/useServices';
import {useSettings} from '../generic/useSettings';

const LAYOUTS: {layout: Settings['liveLayout']; icon: IconName}[] = [
  {layout: 'sonarAndBoat', icon: 'gamepad-circle-outline'},
  {layout: 'sonar', icon: 'fullscreen'},
  {layout: 'sonarAndMap', icon: 'map-outline'},
];

/** The returned function switches to the night theme, or back to the theme that it replaced. */
export function useNightThemeToggle(): () => void {
  const {settings} = useServices();
  const dayThemeRef = useRef<Settings['theme']>('system');
  return useCallback(() => {
    const {theme} = settings.store.getState();
    if (theme === 'night') {
      settings.update({theme: dayThemeRef.current});
    } else {
      dayThemeRef.current = theme;
      settings.update({theme: 'night'});
    }
  }, [settings]);
}

export function NightThemeButton({onPress}: {onPress(): void}): ReactElement {
  const {t} = useTranslation();
  const isNight = useSettings(({theme}) => theme === 'night');
  return (
    <RoundButton
      variant="plain"
      color="onNavigationBar"
      icon={isNight ? 'white-balance-sunny' : 'weather-night'}
      accessibilityLabel={t(isNight ? 'live.dayTheme' : 'live.nightTheme')}
      onPress={onPress}
    />
  );
}

export function LayoutButton(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const liveLayout = useSettings(state => state.liveLayout);
  const [isSheetVisible, setSheetVisible] = useState(false);
  return (
    <>
      <RoundButton
        variant="plain"
        color="onNavigationBar"
        icon="view-dashboard-outline"
        accessibilityLabel={t('live.view.title')}
        onPress={() => setSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        title={t('live.view.title')}
        onClose={() => setSheetVisible(false)}>
        <View accessibilityRole="radiogroup">
          {LAYOUTS.map(({layout, icon}) => (
            <ChoiceRow
              key={layout}
              icon={icon}
              title={t(`live.view.${layout}`)}
              selected={layout === liveLayout}
              onPress={() => {
                setSheetVisible(false);
                settings.update({liveLayout: layout});
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
