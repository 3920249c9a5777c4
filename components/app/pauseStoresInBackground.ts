import type {StoreApi} from 'zustand/vanilla';

import type {Lifecycle} from '../../services/core/Lifecycle';
import type {Services} from '../../services/createServices';

/** A service names its stores `store` or `…Store`. */
const STORE_KEY_PATTERN = /^store$|Store$/;

function createPausingStore(
  store: StoreApi<unknown>,
  lifecycle: Lifecycle,
): StoreApi<unknown> {
  return {
    ...store,
    subscribe: listener => {
      let state = store.getState();
      return lifecycle.subscribeInForeground(store.subscribe, () => {
        const previousState = state;
        state = store.getState();
        listener(state, previousState);
      });
    },
  };
}

function pauseStores(service: object, lifecycle: Lifecycle): object {
  const stores = new Map<string | symbol, StoreApi<unknown>>(
    Object.entries(service)
      .filter(([key]) => STORE_KEY_PATTERN.test(key))
      .map(([key, store]) => [key, createPausingStore(store, lifecycle)]),
  );
  return new Proxy(service, {
    get: (_, key) => {
      const value = stores.get(key) ?? Reflect.get(service, key);
      // Methods run on the service itself, whose own subscriptions must not pause.
      const isMethod =
        typeof value === 'function' && !Object.hasOwn(service, key);
      return isMethod ? value.bind(service) : value;
    },
  });
}

/**
 * The services as screens see them: each store notifies only in the foreground, and once on return.
 * Hiding the tree with `Activity` would instead run every effect's cleanup, which cancels imports and connection attempts.
 */
export function pauseStoresInBackground(services: Services): Services {
  const {lifecycle} = services;
  const entries = Object.entries(services).map(([name, service]) => [
    name,
    'store' in service ? pauseStores(service, lifecycle) : service,
  ]);
  return {
    ...Object.fromEntries(entries),
    onOperationChange: listener =>
      lifecycle.subscribeInForeground(services.onOperationChange, listener),
  };
}
