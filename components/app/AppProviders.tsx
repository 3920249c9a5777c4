import {QueryClientProvider} from '@tanstack/react-query';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {PaperProvider} from 'react-native-paper';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import type {Services} from '../../services/createServices';
import {PAPER_THEMES} from '../../stylesheets';
import {Formatter, selectUnits} from '../../translation/formatter';
import {TripProvider} from '../autopilot/tripStore';
import {FormatterContext} from '../generic/hooks/useFormatter';
import {ServicesContext} from '../generic/hooks/useServices';
import {OverlayProvider} from '../generic/overlays/overlayStore';
import {
  createRecordQueryClient,
  invalidateTable,
} from '../queries/useRecordQuery';
import {SpotDraftProvider} from '../saveSpot/useSaveSpot';
import {pauseStoresInBackground} from './pauseStoresInBackground';
import {useThemeName} from './useThemeName';

export function AppProviders({
  services: runningServices,
  children,
}: PropsWithChildren<{services: Services}>): ReactElement {
  const {t, i18n} = useTranslation();
  const services = useMemo(
    () => pauseStoresInBackground(runningServices),
    [runningServices],
  );

  const [queryClient] = useState(createRecordQueryClient);
  useEffect(() => {
    const changedTables = new Set<string>();
    const invalidateQueries = (): void => {
      changedTables.forEach(tableName =>
        invalidateTable(queryClient, tableName),
      );
      changedTables.clear();
    };
    const unsubscribe = services.records.onChange(tableName => {
      changedTables.add(tableName);
      services.lifecycle.runInForeground(invalidateQueries);
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [queryClient, services]);

  const units = useStore(services.settings.store, useShallow(selectUnits));
  const formatter = useMemo(
    () => new Formatter(t, i18n.language, units),
    [t, i18n.language, units],
  );

  const themeName = useThemeName(
    useStore(services.settings.store, settings => settings.theme),
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <FormatterContext value={formatter}>
          <OverlayProvider>
            <PaperProvider theme={PAPER_THEMES[themeName]}>
              <TripProvider>
                <SpotDraftProvider>{children}</SpotDraftProvider>
              </TripProvider>
            </PaperProvider>
          </OverlayProvider>
        </FormatterContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
