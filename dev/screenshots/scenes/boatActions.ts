import {LAKE_PROJECTION} from '../../simulators/lake/lake';
import type {Scene, SceneContext} from '../Scene';

async function connectBoat({preview}: SceneContext): Promise<void> {
  await preview.evaluate(async ({connectDevice, loadSampleData}) => {
    await loadSampleData();
    await connectDevice('fullBoat');
  });
}

export const scenes: Record<string, Scene> = {
  async hazardAlert(context) {
    const {preview, t, capture} = context;
    await connectBoat(context);
    await preview.openTab(t('common.tabs.live'));
    // A change of the window's size would end a touch, so the alert is raised directly.
    await preview.evaluate(({services: {alerts, connections}}) => {
      const raiseAlert = (): void =>
        alerts.raise({
          kind: 'hazardAhead',
          severity: 'safety',
          hazard: 'exclusionZone',
        });
      connections.onStatus(raiseAlert);
    });
    await preview.waitForText(t('alerts.hazardAhead.exclusionZone'));
    await capture('alert-hazard');
  },

  async baitAndRange(context) {
    const {preview, t, capture} = context;
    await connectBoat(context);
    const waypoints = [
      {x: 0, y: -132, hopperIndexes: []},
      {x: -28, y: -52, hopperIndexes: [0]},
      {x: 10, y: 120, hopperIndexes: []},
      {x: -45, y: 40, hopperIndexes: []},
      {x: 20, y: 60, hopperIndexes: []},
      {x: 10, y: -80, hopperIndexes: [1]},
      {x: 0, y: -120, hopperIndexes: []},
      {x: 0, y: 100, hopperIndexes: [0]},
    ].map(({hopperIndexes, ...point}) => ({
      ...LAKE_PROJECTION.unproject(point),
      hopperIndexes,
    }));
    await preview.evaluate(async ({services, setTimeScale}, tripWaypoints) => {
      const {autopilot} = services;
      const waitForDuration = (durationMs: number): Promise<void> =>
        new Promise(resolve => setTimeout(resolve, durationMs));
      // The consumption is measured from one rest to the next.
      await waitForDuration(6000);
      await autopilot.start({
        kind: 'route',
        name: null,
        waypoints: tripWaypoints,
      });
      setTimeScale(15);
      for (
        let count = 0;
        count < 600 &&
        autopilot.getMissionState().progress?.waypointIndex !== 7;
        count++
      ) {
        await waitForDuration(100);
      }
      setTimeScale(1);
      autopilot.stop();
      await waitForDuration(8000);
    }, waypoints);
    await preview.openTab(t('common.tabs.map'));
    await preview.waitForText('Gravel bar');
    await capture('map-bait-drops');
    await preview.press(t('alerts.acknowledge'));
    await preview.evaluate(({services}) =>
      services.settings.update({sonarMode: false}),
    );
    await preview.openTab(t('common.tabs.live'));
    await capture('live-range');
    await preview.openTab(t('common.tabs.devices'));
    await preview.press(t('devices.detailsOf', {name: 'BB-2'}));
    await preview
      .getByText(t('devices.range.title'))
      .last()
      .scrollIntoViewIfNeeded();
    await capture('device-detail-range');
  },
};
