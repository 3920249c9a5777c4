import type {Ping} from '../../models/ping';
import {type BackgroundDependencies, isSonarAlarmArmed} from './getWorkload';
import type {SoundService} from './SoundService';

const DEPTH_ALERT = {kind: 'shallowWater'} as const;
/** A fish or a strand of weed gives a shallow reading for less time. */
const CONFIRMATION_MS = 1000;
/** A bottom that runs along the limit raises one alert. */
const HYSTERESIS_M = 0.2;
/** One fish, or one shoal, stays in the beam for many pings. */
const FISH_GAP_MS = 3000;

/** The depth alarm and the fish alarm. */
export function raiseSonarAlarms(
  dependencies: BackgroundDependencies,
  sounds: SoundService,
): void {
  const {alerts, disposer, settings, sonar} = dependencies;
  let isShallow = false;
  /** Since when the readings have contradicted `isShallow`. */
  let changeStartMs: number | null = null;
  let lastFishMs = -Infinity;

  function setShallow(value: boolean): void {
    isShallow = value;
    changeStartMs = null;
    if (isShallow) {
      const limitM = settings.store.getState().depthAlarmM;
      alerts.raise({...DEPTH_ALERT, severity: 'safety', limitM});
    } else {
      alerts.clear(DEPTH_ALERT);
    }
  }

  function checkDepth(limitM: number): void {
    const {depthM} = sonar.getReading();
    if (depthM === null) {
      return;
    }
    const isBelowLimit = depthM < limitM + (isShallow ? HYSTERESIS_M : 0);
    if (isBelowLimit === isShallow) {
      changeStartMs = null;
      return;
    }
    changeStartMs ??= performance.now();
    if (performance.now() - changeStartMs >= CONFIRMATION_MS) {
      setShallow(isBelowLimit);
    }
  }

  function handlePing({fish, arches = []}: Ping): void {
    const {depthAlarm, depthAlarmM, fishAlarm} = settings.store.getState();
    const isArmed = isSonarAlarmArmed(dependencies);
    if (isArmed && depthAlarm) {
      checkDepth(depthAlarmM);
    } else {
      resetDepthAlarm();
    }
    if (isArmed && fishAlarm && fish.length + arches.length > 0) {
      if (performance.now() - lastFishMs >= FISH_GAP_MS) {
        sounds.playOnce('fish');
      }
      lastFishMs = performance.now();
    }
  }

  function resetDepthAlarm(): void {
    if (isShallow || changeStartMs !== null) {
      setShallow(false);
    }
  }

  disposer.add(sonar.onPing(handlePing));
  disposer.add(
    sonar.store.subscribe(({isReceiving}) => {
      if (!isReceiving) {
        resetDepthAlarm();
      }
    }),
  );
}
