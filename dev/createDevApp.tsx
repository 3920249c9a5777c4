import AsyncStorage from '@react-native-async-storage/async-storage';
import {type FC, Suspense, use} from 'react';
import {Dimensions} from 'react-native';
import {createStore, type StoreApi, useStore} from 'zustand';

import {sqliteAdapter} from '../adapters/native/sqlite';
import type {PhoneProfile} from '../adapters/system';
import {App} from '../App';
import {ServiceHost} from '../services/ServiceHost';
import {SqlFileAdapter} from './adapters/SqlFileAdapter';
import {connectAndAcquireFix} from './connectSimulatedDevice';
import {
  createDevEnvironment,
  type DevEnvironment,
} from './createDevEnvironment';
import type {DevControls} from './devControls';
import {MIN_TABLET_SIDE} from './preview/screenInsets';
import {drawFishPhoto} from './sampleData/drawFishPhoto';
import {loadSampleData} from './sampleData/loadSampleData';
import {persistDevices} from './simulators/persistDevices';

interface DevAppOptions {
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

function startHost(
  environment: DevEnvironment,
  onReady: DevAppOptions['onReady'],
): ServiceHost {
  const host = new ServiceHost(environment.adapters);
  host.store.subscribe(({services}) => {
    if (services) {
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
      });
    }
  });
  return host;
}

/** The store holds null while the simulated phone has killed the app. The simulated devices carry on. */
async function createHostStore({
  languageTag,
  onReady,
}: DevAppOptions): Promise<StoreApi<{host: ServiceHost | null}>> {
  const environment = createDevEnvironment(
    {
      sqlite: sqliteAdapter,
      keyValue: AsyncStorage,
      phone: createPhoneProfile(languageTag),
    },
    await SqlFileAdapter.create(await sqliteAdapter.open('dev-files.db')),
  );
  await persistDevices(environment.simulation, AsyncStorage);
  let photoCount = 0;
  environment.camera.takePhoto = () => drawFishPhoto(photoCount++);
  environment.phone.process.timers.install();
  const store = createStore<{host: ServiceHost | null}>(() => ({
    host: startHost(environment, onReady),
  }));
  environment.phone.store.subscribe(({isKilled}, previous) => {
    if (isKilled !== previous.isKilled) {
      store.setState({host: isKilled ? null : startHost(environment, onReady)});
    }
  });
  return store;
}

/** Starts the real app on stand-in adapters, and returns its root component. */
export function createDevApp(options: DevAppOptions): FC {
  const pendingStore = createHostStore(options);
  const DevApp: FC = () => {
    const {host} = useStore(use(pendingStore));
    return host && <App host={host} />;
  };
  return () => (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}
