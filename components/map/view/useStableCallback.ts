import {useCallback, useLayoutEffect, useRef} from 'react';

/** Keeps its identity and calls the latest `callback`, so that gestures and markers are not rebuilt on each render. */
export function useStableCallback<Parameters extends unknown[]>(
  callback: (...parameters: Parameters) => void,
): (...parameters: Parameters) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...parameters) => latest.current(...parameters), []);
}
