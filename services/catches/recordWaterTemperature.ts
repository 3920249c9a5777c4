import {logEvent} from '../../models/log';
import type {CoreServices} from '../core';
import type {SonarServices} from '../sonar';
import type {SonarState} from '../sonar/SonarService';
import type {VisitService} from './VisitService';

const SAVE_INTERVAL_MS = 30_000;

/** Null without a bottom lock, because a sensor on the bank reads the air. */
export function getWaterTempC({depthM, tempC}: SonarState): number | null {
  return depthM === null ? null : tempC;
}

/** Keeps the last reading with the visit, because the boat is switched off when a fish bites. */
export function recordWaterTemperature({
  currentWater,
  disposer,
  records,
  sonar,
  visits,
}: CoreServices & SonarServices & {visits: VisitService}): void {
  let savedAtMs = -Infinity;
  disposer.add(
    sonar.store.subscribe(state => {
      const {visit} = visits.store.getState();
      const {waterId} = currentWater.store.getState();
      const waterTempC = getWaterTempC(state);
      const isDue = performance.now() - savedAtMs >= SAVE_INTERVAL_MS;
      if (visit?.waterId === waterId && waterTempC !== null && isDue) {
        savedAtMs = performance.now();
        records.visits
          .update(visit.id, {waterTempC, waterTempAt: new Date().toISOString()})
          .catch(error => logEvent('Failed to save the temperature', error));
      }
    }),
  );
}
