import type {Adapters} from '../../adapters';
import {logEvent} from '../../models/log';
import {AlertService} from '../alerts/AlertService';
import type {Disposer} from '../common/Disposer';
import {SharedResource} from '../common/SharedResource';
import {AttachmentJournal} from '../database/AttachmentJournal';
import {openDatabase} from '../database/openDatabase';
import {createRecords, type Records} from '../database/Records';
import {CurrentWaterService} from '../waters/CurrentWaterService';
import {DiagnosticLog} from './DiagnosticLog';
import {Lifecycle} from './Lifecycle';
import {LocationService} from './LocationService';
import {SettingsService} from './SettingsService';

export interface CoreServices {
  adapters: Adapters;
  alerts: AlertService;
  diagnosticLog: DiagnosticLog;
  disposer: Disposer;
  settings: SettingsService;
  records: Records;
  journal: AttachmentJournal;
  keepAwake: SharedResource;
  lifecycle: Lifecycle;
  location: LocationService;
  currentWater: CurrentWaterService;
}

/** Rejects with a `DatabaseOpenError` when the records cannot be opened. */
export async function createCoreServices(
  adapters: Adapters,
  disposer: Disposer,
): Promise<CoreServices> {
  const diagnosticLog = new DiagnosticLog(adapters);
  disposer.add(diagnosticLog.dispose);
  logEvent(`Leadline ${adapters.config.appVersion} started`);

  const settings = new SettingsService(adapters);
  await settings.load();

  const database = await openDatabase(adapters.sqlite);
  disposer.add(() => database.close());
  const records = createRecords(database);

  const currentWater = new CurrentWaterService(records, adapters);
  await currentWater.load();
  disposer.add(
    records.onChange(kind => {
      if (kind === 'waters') {
        currentWater.clearIfDeleted();
      }
    }),
  );

  const keepAwake = new SharedResource(() => {
    adapters.keepAwake.setEnabled(true);
    // On Android the flag belongs to the activity, which a swipe from Recents replaces.
    const unsubscribe = adapters.appState.onChange(() =>
      adapters.keepAwake.setEnabled(true),
    );
    return () => {
      unsubscribe();
      adapters.keepAwake.setEnabled(false);
    };
  });
  const lifecycle = new Lifecycle(adapters.appState);
  disposer.add(lifecycle.dispose);
  const location = new LocationService(adapters, lifecycle);
  disposer.add(location.dispose);
  return {
    adapters,
    alerts: new AlertService(),
    diagnosticLog,
    disposer,
    settings,
    records,
    journal: new AttachmentJournal(adapters, records),
    keepAwake,
    lifecycle,
    location,
    currentWater,
  };
}
