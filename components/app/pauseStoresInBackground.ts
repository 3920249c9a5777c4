import type {StoreApi} from 'zustand/vanilla';

import type {Lifecycle} from '../../services/core/Lifecycle';
import type {Services} from '../../services/createServices';

interface StatefulService {
  store: StoreApi<unknown>;
}

function hasStore(service: object): service is StatefulService {
  return 'store' in service;
}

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

function replaceStore(
  service: StatefulService,
  store: StoreApi<unknown>,
): StatefulService {
  return new Proxy(service, {
    get: (_, key) => {
      const value = key === 'store' ? store : Reflect.get(service, key);
      // Methods run on the service itself, whose own subscriptions must not pause.
      const isMethod =
        typeof value === 'function' && !Object.hasOwn(service, key);
      return isMethod ? value.bind(service) : value;
    },
  });
}

/**
 * The services as screens see them: each `store` notifies only in the foreground, and once on return.
 * Hiding the tree with `Activity` would instead run every effect's cleanup, which cancels imports and connection attempts.
 */
export function pauseStoresInBackground(services: Services): Services {
  const {lifecycle} = services;
  const entries = Object.entries(services).map(([name, service]) => [
    name,
    hasStore(service)
      ? replaceStore(service, createPausingStore(service.store, lifecycle))
      : service,
  ]);
  return {
    ...Object.fromEntries(entries),
    onOperationChange: listener =>
      lifecycle.subscribeInForeground(services.onOperationChange, listener),
  };
}
