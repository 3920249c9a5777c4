import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {DevicesStack} from '../devices';
import {ActivationScreen} from '../devices/ActivationScreen';
import {BoatCheckScreen} from '../devices/check/BoatCheckScreen';
import {ConnectFlow} from '../devices/connect';
import {FirmwareUpdateScreen} from '../devices/FirmwareUpdateScreen';
import {useServices} from '../generic/hooks/useServices';
import {STACK_OPTIONS} from '../generic/layout/stackOptions';
import {LiveStack} from '../live';
import {MapStack} from '../mapScreen';
import type {RootStackParams, TabParams} from '../navigation';
import {RecordsStack} from '../records';
import {CatchAddScreen} from '../records/catches/form/CatchAddScreen';
import {CatchEditScreen} from '../records/catches/form/CatchEditScreen';
import {PhotosScreen} from '../records/catches/photos/PhotosScreen';
import {CompareScreen} from '../records/scans/CompareScreen';
import {PlaybackScreen} from '../records/scans/PlaybackScreen';
import {ScanEditScreen} from '../records/scans/ScanEditScreen';
import {ScanProfileScreen} from '../records/scans/ScanProfileScreen';
import {SpotAimScreen} from '../records/spots/SpotAimScreen';
import {SpotEditScreen} from '../records/spots/SpotEditScreen';
import {SettingsStack} from '../settings';
import {TerrainScreen} from '../terrain/TerrainScreen';
import {BackupScreen} from '../transfer/BackupScreen';
import {ImportScreen} from '../transfer/ImportScreen';
import {ShareWaterScreen} from '../transfer/sharing/ShareWaterScreen';
import {useOpenedDocuments} from '../transfer/useOpenedDocuments';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();
const Root = createNativeStackNavigator<RootStackParams>();

const NO_HEADER = {headerShown: false};

function TabNavigator(): ReactElement {
  useOpenedDocuments();
  const {boat, sonar} = useServices().connections.store.getState();
  return (
    <Tabs.Navigator
      initialRouteName={boat || sonar ? 'LiveTab' : 'DevicesTab'}
      backBehavior="history"
      screenOptions={NO_HEADER}
      tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="LiveTab" component={LiveStack} />
      <Tabs.Screen name="MapTab" component={MapStack} />
      <Tabs.Screen name="RecordsTab" component={RecordsStack} />
      <Tabs.Screen name="DevicesTab" component={DevicesStack} />
      <Tabs.Screen name="SettingsTab" component={SettingsStack} />
    </Tabs.Navigator>
  );
}

/**
 * Full-screen views sit on the root stack, above the tabs. So do forms: a link from
 * another tab pops a tab's stack without `beforeRemove`, which would lose typed text.
 */
export function RootNavigator(): ReactElement {
  const {t} = useTranslation();
  return (
    <Root.Navigator screenOptions={{...STACK_OPTIONS, title: ''}}>
      <Root.Screen name="Tabs" component={TabNavigator} options={NO_HEADER} />
      <Root.Screen name="Connect" component={ConnectFlow} options={NO_HEADER} />
      <Root.Screen
        name="Activation"
        component={ActivationScreen}
        options={{title: t('devices.activation.title')}}
      />
      <Root.Screen
        name="FirmwareUpdate"
        component={FirmwareUpdateScreen}
        options={{title: t('firmware.title')}}
      />
      <Root.Screen
        name="BoatCheck"
        component={BoatCheckScreen}
        options={{title: t('boatCheck.title')}}
      />
      <Root.Screen
        name="SpotAim"
        component={SpotAimScreen}
        options={{title: t('casting.aim.title')}}
      />
      <Root.Screen
        name="SpotEdit"
        component={SpotEditScreen}
        options={{title: t('records.spot.edit')}}
      />
      <Root.Screen
        name="ScanEdit"
        component={ScanEditScreen}
        options={{title: t('records.scan.edit')}}
      />
      <Root.Screen
        name="CatchAdd"
        component={CatchAddScreen}
        options={{title: t('catches.add')}}
      />
      <Root.Screen
        name="CatchEdit"
        component={CatchEditScreen}
        options={{title: t('catches.edit')}}
      />
      <Root.Screen name="Photos" component={PhotosScreen} />
      <Root.Screen name="Playback" component={PlaybackScreen} />
      <Root.Screen name="Terrain" component={TerrainScreen} />
      <Root.Screen
        name="ScanProfile"
        component={ScanProfileScreen}
        options={{title: t('profile.title')}}
      />
      <Root.Screen
        name="Compare"
        component={CompareScreen}
        options={{title: t('profile.compare.title')}}
      />
      <Root.Screen
        name="Import"
        component={ImportScreen}
        options={{title: t('transfer.import.title')}}
      />
      <Root.Screen
        name="ShareWater"
        component={ShareWaterScreen}
        options={{title: t('sharing.title')}}
      />
      <Root.Screen
        name="Backup"
        component={BackupScreen}
        options={{title: t('transfer.backup.title')}}
      />
    </Root.Navigator>
  );
}
