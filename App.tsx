import {type ReactElement, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {AppProviders} from './components/app/AppProviders';
import {AppShell} from './components/app/AppShell';
import {StartupScreen} from './components/app/StartupScreen';
import type {ServiceHost} from './services/ServiceHost';
import {createTranslator} from './translation';

export function App({host}: {host: ServiceHost}): ReactElement {
  const [translator] = useState(() =>
    createTranslator(host.adapters.phone.languageTags),
  );
  const {services, failure} = useStore(host.store);
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={translator}>
          {services ? (
            <AppProviders services={services}>
              <AppShell />
            </AppProviders>
          ) : (
            <StartupScreen failure={failure} onRetry={() => host.retry()} />
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
