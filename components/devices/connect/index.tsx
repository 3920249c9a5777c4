import {useNavigation} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {DevicePreset} from '../../../models/devicePreset';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {STACK_OPTIONS} from '../../generic/layout/stackOptions';
import type {RootScreenProps} from '../../navigation';
import {BluetoothScanScreen} from './BluetoothScanScreen';
import {ChooseDeviceScreen} from './ChooseDeviceScreen';
import {ConnectedScreen} from './ConnectedScreen';
import {ConnectingScreen} from './ConnectingScreen';
import {HelpScreen} from './HelpScreen';
import type {ConnectStackParams} from './navigation';
import {NetworkSetupScreen} from './NetworkSetupScreen';

const Stack = createNativeStackNavigator<ConnectStackParams>();

/** A nested stack's first screen has no system back button. */
function CloseButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="close"
      variant="plain"
      color="onNavigationBar"
      accessibilityLabel={t('common.close')}
      onPress={navigation.goBack}
    />
  );
}

export function ConnectFlow({route}: RootScreenProps<'Connect'>): ReactElement {
  const {t} = useTranslation();
  const firstScreenOptions = {
    title: t('devices.connectDevice'),
    headerLeft: () => <CloseButton />,
  };
  const getStepOptions = (step: {
    route: {params: {preset: DevicePreset}};
  }): {title: string} => ({
    title: t(`devices.presets.${step.route.params.preset.id}.title`),
  });
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen
        name="ChooseDevice"
        component={ChooseDeviceScreen}
        initialParams={{kind: route.params?.kind}}
        options={firstScreenOptions}
      />
      <Stack.Screen
        name="NetworkSetup"
        component={NetworkSetupScreen}
        options={getStepOptions}
      />
      <Stack.Screen
        name="BluetoothScan"
        component={BluetoothScanScreen}
        options={getStepOptions}
      />
      <Stack.Screen
        name="Connecting"
        component={ConnectingScreen}
        options={getStepOptions}
      />
      <Stack.Screen
        name="Connected"
        component={ConnectedScreen}
        options={firstScreenOptions}
      />
      <Stack.Screen
        name="Help"
        component={HelpScreen}
        options={{title: t('common.help')}}
      />
    </Stack.Navigator>
  );
}
