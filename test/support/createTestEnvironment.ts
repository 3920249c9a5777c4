import {createMemoryKeyValueAdapter} from '../../dev/adapters/memoryKeyValueAdapter';
import {createSqlJsAdapter} from '../../dev/adapters/sqlJsAdapter';
import {createDevEnvironment} from '../../dev/createDevEnvironment';
import {
  DATABASE_NAME,
  openDatabase,
} from '../../services/database/openDatabase';
import {addCleanup} from './cleanup';

let emptyDatabaseFile;

async function createEmptyDatabaseFile() {
  const sqlite = await createSqlJsAdapter();
  await openDatabase(sqlite);
  return sqlite.exportFile(DATABASE_NAME);
}

/** A fresh install on a simulated phone; `adapterOverrides` replaces whole adapters. */
export async function createFreshInstall(adapterOverrides = {}) {
  const sqlite = await createSqlJsAdapter();
  const environment = createDevEnvironment({
    sqlite,
    keyValue: createMemoryKeyValueAdapter(),
    phone: {isTablet: false, languageTags: ['en-GB'], regionCode: 'DE'},
  });
  addCleanup(() => environment.simulation.dispose());
  return {
    ...environment,
    sqlite,
    adapters: {...environment.adapters, ...adapterOverrides},
  };
}

/** Like `createFreshInstall`, but with a copy of an empty database, which saves running the migrations for each test. */
export async function createTestEnvironment(adapterOverrides = {}) {
  const environment = await createFreshInstall(adapterOverrides);
  emptyDatabaseFile ??= await createEmptyDatabaseFile();
  environment.sqlite.importFile(DATABASE_NAME, emptyDatabaseFile.slice());
  return environment;
}
