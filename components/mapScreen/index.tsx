import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {useLayout} from '../generic/hooks/useLayout';
import {
  BRANDED_HEADER_OPTIONS,
  STACK_OPTIONS,
} from '../generic/layout/stackOptions';
import type {MapStackParams} from '../navigation';
import {AreasScreen} from './areas/AreasScreen';
import {MapScreen} from './overview/MapScreen';

const Stack = createNativeStackNavigator<MapStackParams>();

export function MapStack(): ReactElement {
  const {isShort} = useLayout();
  return (
    <Stack.Navigator screenOptions={{...STACK_OPTIONS, headerShown: !isShort}}>
      <Stack.Screen
        name="MapOverview"
        component={MapScreen}
        options={BRANDED_HEADER_OPTIONS}
      />
      <Stack.Screen
        name="MapAreas"
        component={AreasScreen}
        options={BRANDED_HEADER_OPTIONS}
      />
    </Stack.Navigator>
  );
}
