import {
  createContext,
  type FC,
  type PropsWithChildren,
  use,
  useState,
} from 'react';
import {createStore, type StoreApi} from 'zustand';

/** A provider that owns a store while it is mounted, and the hook that returns that store. */
export function createStoreContext<State>(
  initialState: State,
): [Provider: FC<PropsWithChildren>, useStoreApi: () => StoreApi<State>] {
  const createInitialStore = (): StoreApi<State> =>
    createStore(() => initialState);
  const Context = createContext(createInitialStore());
  const Provider: FC<PropsWithChildren> = ({children}) => {
    const [store] = useState(createInitialStore);
    return <Context value={store}>{children}</Context>;
  };
  const useStoreApi = (): StoreApi<State> => use(Context);
  return [Provider, useStoreApi];
}
