import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {STACK_OPTIONS} from '../generic/layout/stackOptions';
import type {LiveStackParams} from '../navigation';
import {LiveScreen} from './LiveScreen';

const Stack = createNativeStackNavigator<LiveStackParams>();

export function LiveStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{...STACK_OPTIONS, headerShown: false}}>
      <Stack.Screen name="LiveOverview" component={LiveScreen} />
    </Stack.Navigator>
  );
}
