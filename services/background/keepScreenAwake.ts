import type {Unsubscribe} from '../../models/emitter';
import {isOnMission} from '../../models/missionState';
import {getLinks} from '../connection/selectors';
import type {BackgroundService} from './BackgroundService';
import type {BackgroundDependencies} from './getWorkload';

/** Keeps the screen on during driving and missions, while a link would not survive a lock, and as the setting says. */
export function keepScreenAwake(
  dependencies: BackgroundDependencies,
  background: BackgroundService,
): void {
  const {autopilot, connections, disposer, driving, keepAwake, settings} =
    dependencies;
  let releaseKeepAwake: Unsubscribe | null = null;

  function updateKeepAwake(): void {
    const hasLink = getLinks(connections.store.getState()).length > 0;
    if (
      (hasLink && settings.store.getState().keepAwake) ||
      background.store.getState().restriction !== null ||
      driving.store.getState().isDriving ||
      autopilot.store.getState().states.some(isOnMission)
    ) {
      releaseKeepAwake ??= keepAwake.acquire();
    } else {
      releaseKeepAwake?.();
      releaseKeepAwake = null;
    }
  }

  disposer.add(() => releaseKeepAwake?.());
  const sources = [autopilot, background, connections, driving, settings];
  sources.forEach(({store}) => disposer.add(store.subscribe(updateKeepAwake)));
}
