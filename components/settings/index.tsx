import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  BRANDED_HEADER_OPTIONS,
  STACK_OPTIONS,
} from '../generic/layout/stackOptions';
import type {SettingsStackParams} from '../navigation';
import {AboutScreen} from './AboutScreen';
import {LicensesScreen} from './LicensesScreen';
import {SettingsScreen} from './SettingsScreen';
import {SoundsScreen} from './SoundsScreen';

const Stack = createNativeStackNavigator<SettingsStackParams>();

export function SettingsStack(): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen
        name="SettingsOverview"
        component={SettingsScreen}
        options={{...BRANDED_HEADER_OPTIONS, title: t('settings.title')}}
      />
      <Stack.Screen
        name="Sounds"
        component={SoundsScreen}
        options={{title: t('background.settings.title')}}
      />
      <Stack.Screen
        name="About"
        component={AboutScreen}
        options={{title: t('settings.about.title')}}
      />
      <Stack.Screen
        name="Licenses"
        component={LicensesScreen}
        options={{title: t('settings.about.licenses')}}
      />
    </Stack.Navigator>
  );
}
