import {createServices} from '../../services/createServices';
import {addCleanup} from './cleanup';
import {createTestEnvironment} from './createTestEnvironment';

/** All services without the UI. Pass an earlier result as `environment` to start again on its stored data. */
export async function createTestServices({
  adapters = {},
  environment = undefined,
} = {}) {
  environment ??= await createTestEnvironment(adapters);
  const services = await createServices(environment.adapters);
  addCleanup(() => services.disposer.dispose());
  return {...environment, services};
}
