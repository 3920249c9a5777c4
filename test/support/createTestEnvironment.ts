import {createMemoryKeyValueAdapter} from '../../dev/adapters/memoryKeyValueAdapter';
import {createSqlJsAdapter} from '../../dev/adapters/sqlJsAdapter';
import {createDevEnvironment} from '../../dev/createDevEnvironment';
import {addCleanup} from './cleanup';

/** A fresh install on a simulated phone; `adapterOverrides` replaces whole adapters. */
export async function createTestEnvironment(adapterOverrides = {}) {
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
