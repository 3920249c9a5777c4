import {useEffect, useState} from 'react';

import type {Adapters} from '../../adapters';
import {createServices, type Services} from '../../services/createServices';

interface Startup {
  services: Services | null;
  error: Error | null;
  retry(): void;
}

/** Creates the services on mount and disposes of them on unmount. */
export function useStartup(
  adapters: Adapters,
  onReady?: (services: Services) => void,
): Startup {
  const [services, setServices] = useState<Services | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const started = createServices(adapters).then(
      created => {
        setServices(created);
        onReady?.(created);
        return created;
      },
      (cause: Error) => {
        console.error('createServices failed:', cause);
        setError(cause);
      },
    );
    return () => {
      started.then(created => created?.disposer.dispose());
    };
  }, [adapters, onReady, attemptCount]);

  const retry = (): void => {
    setError(null);
    setAttemptCount(attemptCount + 1);
  };
  return {services, error, retry};
}
