import type {Operation} from '../../models/operation';
import type {BackgroundService} from './BackgroundService';
import {type BackgroundDependencies, isSonarAlarmArmed} from './getWorkload';

/** Says that the link would drop off screen: on connecting, as each operation begins, and if the angler leaves during one. */
export function raiseRestrictionAlerts(
  dependencies: BackgroundDependencies,
  background: BackgroundService,
): void {
  const {adapters, alerts, disposer, getActiveOperation} = dependencies;
  let previousOperation: Operation | null = null;

  function updateRestrictionAlert(): void {
    const {restriction} = background.store.getState();
    const kind = 'backgroundRestricted';
    // This also resets the acknowledgement.
    alerts.clear({kind});
    if (restriction) {
      alerts.raise({kind, severity: 'warning', restriction});
    }
  }

  function handleOperationChange(): void {
    const operation = getActiveOperation();
    if (operation && !previousOperation) {
      updateRestrictionAlert();
    }
    previousOperation = operation;
  }

  function handleAppState(isForeground: boolean): void {
    const {restriction} = background.store.getState();
    const isLinkInUse = getActiveOperation() || isSonarAlarmArmed(dependencies);
    if (!isForeground && restriction && isLinkInUse) {
      alerts.raise({kind: 'suspended', severity: 'warning'});
    } else {
      alerts.clear({kind: 'suspended'});
    }
  }

  disposer.add(
    background.store.subscribe(({restriction}, previous) => {
      if (restriction !== previous.restriction) {
        updateRestrictionAlert();
      }
    }),
  );
  disposer.add(dependencies.onOperationChange(handleOperationChange));
  disposer.add(adapters.appState.onChange(handleAppState));
}
