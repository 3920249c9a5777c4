import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RoundButton} from '../generic/buttons/RoundButton';
import {useSettings} from '../generic/hooks/useSettings';

interface ViewButtonProps {
  onPress(): void;
}

export function NightThemeButton({onPress}: ViewButtonProps): ReactElement {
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

export function LayoutButton({onPress}: ViewButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <RoundButton
      variant="plain"
      color="onNavigationBar"
      icon="view-dashboard-outline"
      accessibilityLabel={t('live.view.title')}
      onPress={onPress}
    />
  );
}
