import {sort} from 'd3-array';
import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';

import {
  ALERT_SEVERITIES,
  getAlertId,
  type Alert,
  type AlertKey,
} from '../../models/alert';
import {Emitter} from '../../models/emitter';
import {logEvent} from '../../models/log';

/** Holds every condition that the angler must learn of, whichever screen is open and also in the background. */
export class AlertService {
  /** The unacknowledged alerts: the most severe first, and the newest first among equals. */
  readonly store = createStore<{alerts: Alert[]}>(() => ({alerts: []}));
  private readonly raisedAlerts = new Emitter<Alert>();
  /** Fires when an alert begins, and not when its values change. */
  readonly onRaise = this.raisedAlerts.subscribe;
  private readonly hiddenAlerts = new Emitter<AlertKey>();
  /** Fires when an alert ends or is acknowledged. */
  readonly onHide = this.hiddenAlerts.subscribe;

  private readonly activeAlerts = new Map<string, Alert>();
  private readonly acknowledgedIds = new Set<string>();

  /** Begins an alert or updates its values. An acknowledged one stays hidden until `clear` ends it. */
  raise(alert: Alert): void {
    const id = getAlertId(alert);
    const previous = this.activeAlerts.get(id);
    if (shallow(previous, alert)) {
      return;
    }
    this.activeAlerts.set(id, alert);
    this.publishAlerts();
    if (!previous) {
      logEvent(`Alert ${alert.kind}, ${alert.severity}`);
      this.raisedAlerts.emit(alert);
    }
  }

  clear(key: AlertKey): void {
    const id = getAlertId(key);
    this.acknowledgedIds.delete(id);
    if (this.activeAlerts.delete(id)) {
      this.publishAlerts();
      this.hiddenAlerts.emit(key);
    }
  }

  acknowledge(key: AlertKey): void {
    const id = getAlertId(key);
    if (this.activeAlerts.has(id)) {
      this.acknowledgedIds.add(id);
      this.publishAlerts();
      this.hiddenAlerts.emit(key);
    }
  }

  private publishAlerts(): void {
    const newestFirst = [...this.activeAlerts.values()]
      .filter(alert => !this.acknowledgedIds.has(getAlertId(alert)))
      .reverse();
    this.store.setState({
      alerts: sort(newestFirst, ({severity}) =>
        ALERT_SEVERITIES.indexOf(severity),
      ),
    });
  }
}
