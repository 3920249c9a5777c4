import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../../stylesheets';
import {STACK_OPTIONS} from '../generic/layout/stackOptions';
import type {MapStackParams} from '../navigation';
import {AreasScreen} from './areas/AreasScreen';
import {MapScreen} from './overview/MapScreen';

const Stack = createNativeStackNavigator<MapStackParams>();

export function MapStack(): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <>
      <Stack.Navigator screenOptions={{...STACK_OPTIONS, headerShown: false}}>
        <Stack.Screen name="MapOverview" component={MapScreen} />
        <Stack.Screen name="MapAreas" component={AreasScreen} />
      </Stack.Navigator>
      <View style={[styles.statusBar, {height: top}]} />
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // The status bar's white text is illegible on a light map.
  statusBar: {
    position: 'absolute',
    width: '100%',
    backgroundColor: colors.navigationBar,
  },
}));
