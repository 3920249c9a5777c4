import {type Alert, getAlertId} from '../../models/alert';
import {getAlertSound, type SoundName} from '../../models/sound';
import {type BackgroundDependencies, isBoatAtHome} from './getWorkload';
import type {SoundService} from './SoundService';

/** Gives each alert and each bait release its sound, and ends an alarm when the angler has noticed it. */
export function soundAlerts(
  dependencies: BackgroundDependencies,
  sounds: SoundService,
): void {
  const {adapters, alerts, autopilot, boatControls, connections} = dependencies;
  const {disposer, driving, getActiveOperation, lifecycle, settings} =
    dependencies;
  let hasLinkAlarmSounded = false;

  /** Only a boat that is out by itself is worth waking the angler for. */
  function shouldRepeat({kind, severity}: Alert): boolean {
    const isSteering =
      kind === 'hazardAhead' || driving.store.getState().isDriving;
    const isMoored =
      isBoatAtHome(dependencies) && getActiveOperation() !== 'mission';
    return severity === 'safety' && !isSteering && !isMoored;
  }

  function playTripCue(name: SoundName): void {
    if (settings.store.getState().tripSounds) {
      sounds.playOnce(name);
    }
  }

  function handleAlert(alert: Alert): void {
    adapters.haptics.trigger(alert.severity === 'info' ? 'success' : 'warning');
    const name = getAlertSound(alert);
    // The boat reports its link failsafe once the link is back, which is the same incident.
    const isRepetition =
      alert.kind === 'failsafe' &&
      alert.cause === 'link' &&
      hasLinkAlarmSounded;
    if (name === null || isRepetition) {
      return;
    }
    hasLinkAlarmSounded ||= name === 'linkLost';
    if (shouldRepeat(alert)) {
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
    connections.onDisconnected(({kind}) => {
      hasLinkAlarmSounded &&= kind !== 'boat';
    }),
    adapters.notifications.onAction(() => sounds.silence()),
    // No timer would end the alarm of a suspended app.
    lifecycle.onSuspendedChange(() => sounds.silence()),
    adapters.appState.onChange(isForeground => {
      if (isForeground) {
        sounds.silence();
      }
    }),
  ];
  subscriptions.forEach(unsubscribe => disposer.add(unsubscribe));
}
