import {useSyncExternalStore} from 'react';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {CompassAdapter} from '../../adapters/compass';

export const COMPASS_MODES = [
  'calibrated',
  'uncalibrated',
  'noDeclination',
  'missing',
] as const;

export interface SimulatedCompassState {
  mode: (typeof COMPASS_MODES)[number];
  headingDeg: number;
  screenRotationDeg: number;
}

export interface SimulatedCompass extends CompassAdapter {
  store: StoreApi<SimulatedCompassState>;
}

/** Like a phone's compass, it reports once at the start and then only on a change. */
export function createSimulatedCompass(): SimulatedCompass {
  const store = createStore<SimulatedCompassState>(() => ({
    mode: 'calibrated',
    headingDeg: 0,
    screenRotationDeg: 0,
  }));
  return {
    store,
    watch: listener => {
      const reportState = ({mode, headingDeg}: SimulatedCompassState): void => {
        if (mode !== 'missing') {
          listener({
            headingDeg: mode === 'noDeclination' ? null : headingDeg,
            isCalibrated: mode !== 'uncalibrated',
          });
        }
      };
      reportState(store.getState());
      return store.subscribe(reportState);
    },
    useScreenRotationDeg: () =>
      useSyncExternalStore(
        store.subscribe,
        () => store.getState().screenRotationDeg,
      ),
  };
}
