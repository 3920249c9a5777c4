import {useEffect, useState} from 'react';

import {useServices} from './useServices';

/** True once `isWaiting` has held for `timeoutMs`. A timeout in the background renders on return. */
export function useHasTimedOut(timeoutMs: number, isWaiting = true): boolean {
  const {lifecycle} = useServices();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    return lifecycle.subscribeInForeground(
      onTimeout => {
        const timer = setTimeout(onTimeout, timeoutMs);
        return () => {
          clearTimeout(timer);
          setHasTimedOut(false);
        };
      },
      () => setHasTimedOut(true),
    );
  }, [isWaiting, lifecycle, timeoutMs]);
  return hasTimedOut;
}
