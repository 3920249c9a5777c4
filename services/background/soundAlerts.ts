import {type Alert, getAlertId} from '../../models/alert';
import {getAlertSound, type SoundName} from '../../models/sound';
import {type BackgroundDependencies, isBoatAtHome} from './getWorkload';
import type {SoundService} from './SoundService';

/** The boat reports its link failsafe this soon after the link is back, as part of the same incident. */
const FAILSAFE_REPORT_WINDOW_MS = 10_000;

/** Gives each alert and each bait release its sound, and ends an alarm when the angler has noticed it. */
export function soundAlerts(
  dependencies: BackgroundDependencies,
  sounds: SoundService,
): void {
  const {adapters, alerts, autopilot, boatControls, connections} = dependencies;
  const {disposer, driving, getActiveOperation, lifecycle, settings} =
    dependencies;
  let linkIncidentEndMs = -Infinity;

  /** Only a boat that is out by itself is worth waking the angler for. */
  function shouldRepeat({kind, severity}: Alert): boolean {
    const isSteering =
      kind === 'hazardAhead' || driving.store.getState().isDriving;
    const isIdleAtHome =
      isBoatAtHome(dependencies) && getActiveOperation() !== 'mission';
    return severity === 'safety' && !isSteering && !isIdleAtHome;
  }

  function playTripCue(name: SoundName): void {
    if (settings.store.getState().tripSounds) {
      sounds.playOnce(name);
    }
  }

  function handleAlert(alert: Alert): void {
    adapters.haptics.trigger(alert.severity === 'info' ? 'success' : 'warning');
    const name = getAlertSound(alert);
    const isRepetition =
      alert.kind === 'failsafe' &&
      alert.cause === 'link' &&
      performance.now() < linkIncidentEndMs;
    if (name === null || isRepetition) {
      return;
    }
    if (name === 'linkLost') {
      linkIncidentEndMs = Infinity;
    }
    if (lifecycle.isSuspended()) {
      // No timer has ended the previous sound.
      sounds.stopAll();
    }
    if (shouldRepeat(alert) && !lifecycle.isSuspended()) {
      sounds.startAlarm(getAlertId(alert), name);
    } else if (alert.severity === 'info') {
      playTripCue(name);
    } else {
      sounds.playOnce(name);
    }
  }

  const subscriptions = [
    alerts.onRaise(handleAlert),
    alerts.onHide(key => sounds.stopAlarm(getAlertId(key))),
    autopilot.onRelease(() => playTripCue('release')),
    boatControls.onRelease(() => playTripCue('release')),
    connections.onConnected(({kind}) => {
      if (kind === 'boat') {
        linkIncidentEndMs = Math.min(
          linkIncidentEndMs,
          performance.now() + FAILSAFE_REPORT_WINDOW_MS,
        );
      }
    }),
    adapters.notifications.onAction(() => sounds.stopAll()),
    // No timer would end the alarm of a suspended app.
    lifecycle.onSuspendedChange(() => sounds.stopAll()),
    adapters.appState.onChange(isForeground => {
      if (isForeground) {
        sounds.stopAll();
      }
    }),
  ];
  subscriptions.forEach(unsubscribe => disposer.add(unsubscribe));
}
