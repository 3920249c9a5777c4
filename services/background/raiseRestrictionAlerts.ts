import type {BackgroundService} from './BackgroundService';
import type {BackgroundDependencies} from './getWorkload';

/** Says on connecting that the link would drop off screen, and again if the angler leaves during an operation. */
export function raiseRestrictionAlerts(
  {adapters, alerts, disposer, getActiveOperation}: BackgroundDependencies,
  background: BackgroundService,
): void {
  disposer.add(
    background.store.subscribe(({restriction}) => {
      const kind = 'backgroundRestricted';
      if (restriction) {
        alerts.raise({kind, severity: 'warning', restriction});
      } else {
        alerts.clear({kind});
      }
    }),
  );
  disposer.add(
    adapters.appState.onChange(isForeground => {
      const {restriction} = background.store.getState();
      if (!isForeground && restriction && getActiveOperation()) {
        alerts.raise({kind: 'suspended', severity: 'warning'});
      } else {
        alerts.clear({kind: 'suspended'});
      }
    }),
  );
}
