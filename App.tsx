import {type ReactElement, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import type {Adapters} from './adapters';
import {AppProviders} from './components/app/AppProviders';
import {AppShell} from './components/app/AppShell';
import {StartupScreen} from './components/app/StartupScreen';
import {useStartup} from './components/app/useStartup';
import type {Services} from './services/createServices';
import {createTranslator} from './translation';

export interface AppProps {
  adapters: Adapters;
  /** Must keep its identity between renders. */
  onReady?(services: Services): void;
}

export function App({adapters, onReady}: AppProps): ReactElement {
  const [translator] = useState(() =>
    createTranslator(adapters.phone.languageTags),
  );
  const {services, error, retry} = useStartup(adapters, onReady);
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
            <StartupScreen error={error} onRetry={retry} />
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
