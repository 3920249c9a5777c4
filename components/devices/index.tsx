import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  BRANDED_HEADER_OPTIONS,
  STACK_OPTIONS,
} from '../generic/layout/stackOptions';
import type {DevicesStackParams} from '../navigation';
import {DeviceDetailScreen} from './detail/DeviceDetailScreen';
import {DeviceListScreen} from './list/DeviceListScreen';

const Stack = createNativeStackNavigator<DevicesStackParams>();

export function DevicesStack(): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen
        name="DeviceList"
        component={DeviceListScreen}
        options={{...BRANDED_HEADER_OPTIONS, title: t('devices.title')}}
      />
      <Stack.Screen
        name="DeviceDetail"
        component={DeviceDetailScreen}
        options={{title: t('devices.detail.title')}}
      />
    </Stack.Navigator>
  );
}
