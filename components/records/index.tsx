import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  BRANDED_HEADER_OPTIONS,
  STACK_OPTIONS,
} from '../generic/layout/stackOptions';
import type {RecordsStackParams} from '../navigation';
import {CatchDetailScreen} from './catches/CatchDetailScreen';
import {RecordListScreen} from './list/RecordListScreen';
import {RouteDetailScreen} from './routes/RouteDetailScreen';
import {ScanDetailScreen} from './scans/ScanDetailScreen';
import {SpotDetailScreen} from './spots/SpotDetailScreen';
import {StatisticsScreen} from './statistics/StatisticsScreen';
import {VisitDetailScreen} from './visits/VisitDetailScreen';
import {VisitListScreen} from './visits/VisitListScreen';
import {WaterDetailScreen} from './waters/WaterDetailScreen';

const Stack = createNativeStackNavigator<RecordsStackParams>();

export function RecordsStack(): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen
        name="RecordList"
        component={RecordListScreen}
        options={{...BRANDED_HEADER_OPTIONS, title: t('records.title')}}
      />
      <Stack.Screen
        name="SpotDetail"
        component={SpotDetailScreen}
        options={{title: t('records.kinds.spots')}}
      />
      <Stack.Screen
        name="ScanDetail"
        component={ScanDetailScreen}
        options={{title: t('records.kinds.scans')}}
      />
      <Stack.Screen
        name="RouteDetail"
        component={RouteDetailScreen}
        options={{title: t('records.kinds.routes')}}
      />
      <Stack.Screen
        name="WaterDetail"
        component={WaterDetailScreen}
        options={{title: t('records.kinds.waters')}}
      />
      <Stack.Screen
        name="CatchDetail"
        component={CatchDetailScreen}
        options={{title: t('records.kinds.catches')}}
      />
      <Stack.Screen
        name="Statistics"
        component={StatisticsScreen}
        options={{title: t('catches.statistics.title')}}
      />
      <Stack.Screen
        name="VisitList"
        component={VisitListScreen}
        options={{title: t('catches.visits.title')}}
      />
      <Stack.Screen
        name="VisitDetail"
        component={VisitDetailScreen}
        options={{title: t('catches.visits.title')}}
      />
    </Stack.Navigator>
  );
}
