import AsyncStorage from '@react-native-async-storage/async-storage';
import {type ReactElement, useEffect, useState} from 'react';
import {Dimensions} from 'react-native';

import {sqliteAdapter} from '../adapters/native/sqlite';
import type {PhoneProfile} from '../adapters/system';
import {App, type AppProps} from '../App';
import {connectAndAcquireFix} from './connectSimulatedDevice';
import {createDevEnvironment} from './createDevEnvironment';
import type {DevControls} from './devControls';
import {MIN_TABLET_SIDE} from './preview/screenInsets';
import {loadSampleData} from './sampleData/loadSampleData';

interface DevAppProps {
  languageTag: string;
  onReady(controls: DevControls): void;
}

function createPhoneProfile(languageTag: string): PhoneProfile {
  return {
    languageTags: [languageTag],
    regionCode: languageTag.split('-')[1] ?? '',
    // Read on each use, because the preview resizes the running app.
    get isTablet() {
      const {width, height} = Dimensions.get('window');
      return Math.min(width, height) >= MIN_TABLET_SIDE;
    },
  };
}

async function createAppProps({
  languageTag,
  onReady,
}: DevAppProps): Promise<AppProps> {
  const environment = await createDevEnvironment({
    sqlite: sqliteAdapter,
    keyValue: AsyncStorage,
    phone: createPhoneProfile(languageTag),
  });
  return {
    adapters: environment.adapters,
    onReady: services =>
      onReady({
        ...environment,
        services,
        loadSampleData: () => loadSampleData(services),
        setTimeScale: timeScale => {
          environment.simulation.clock.timeScale = timeScale;
        },
        connectDevice: async name => {
          await connectAndAcquireFix(services, environment.simulation, name);
        },
      }),
  };
}

/** The real app on stand-in adapters. */
export function DevApp({
  languageTag,
  onReady,
}: DevAppProps): ReactElement | null {
  const [appProps, setAppProps] = useState<AppProps | null>(null);
  useEffect(() => {
    createAppProps({languageTag, onReady}).then(setAppProps);
  }, [languageTag, onReady]);
  return appProps && <App {...appProps} />;
}
