import {LAKE_PROJECTION} from '../../simulators/lake/lake';
import type {Scene} from '../Scene';

export const scenes: Record<string, Scene> = {
  async permissions({preview, t, capture}) {
    await preview.evaluate(({phone}) => {
      phone.kill();
      phone.store.setState({platform: 'ios'});
      phone.setPermission('notifications', 'refused');
      phone.setPermission('location', 'unasked');
      phone.setForeground(true);
    });
    await preview.openTab(t('common.tabs.live'));
    await preview.evaluate(({connectDevice}) => connectDevice('wifiSonar'));
    await capture('background-restricted');
    await preview.press(t('background.allowLocation'));
    await capture('notification-offer');
    await preview.press(t('background.offer.decline'));
    await preview.openTab(t('common.tabs.settings'));
    await preview.press(t('background.settings.title'));
    await capture('sounds-refused');
  },

  async restricted({preview, t, capture}) {
    await preview.evaluate(({phone}) => {
      phone.kill();
      phone.store.setState({platform: 'ios'});
      phone.setPermission('location', 'refused');
      phone.setForeground(true);
    });
    await preview.openTab(t('common.tabs.live'));
    await preview.evaluate(async ({connectDevice, loadSampleData}) => {
      await loadSampleData();
      await connectDevice('fullBoat');
      await connectDevice('wifiSonar');
    });
    await preview.press(t('alerts.acknowledge'));
    await preview.waitForText(t('background.restrictionNote'));
    await capture('background-restricted-live');
    await preview.openTab(t('common.tabs.map'));
    await capture('background-restricted-map');

    await preview.evaluate(({files, services}) => {
      services.connections.disconnect('boat');
      services.connections.disconnect('sonar');
      // Holds the progress screen still.
      files.appendRange = () => new Promise(() => undefined);
    });
    await preview.openTab(t('common.tabs.settings'));
    await preview.press(t('settings.backup'));
    await preview.press(t('common.save'));
    await preview.waitForText(t('background.transferPauses'));
    await capture('background-restricted-backup');
  },

  async sounds({preview, t, capture}) {
    await preview.openTab(t('common.tabs.settings'));
    await preview.press(t('background.settings.title'));
    await preview.press(t('background.settings.depthAlarm'), 'switch');
    await capture('sounds');
    await preview
      .getByText(t('background.sounds.fish'))
      .scrollIntoViewIfNeeded();
    await capture('sounds-test');
  },

  async lostLink({preview, t, capture}) {
    await preview.evaluate(
      async ({connectDevice, services}, waypoint) => {
        await connectDevice('fullBoat');
        await services.autopilot.start({
          kind: 'route',
          name: null,
          waypoints: [{...waypoint, hopperIndexes: []}],
        });
      },
      LAKE_PROJECTION.unproject({x: 0, y: 120}),
    );
    await preview.openTab(t('common.tabs.live'));
    await preview.evaluate(({simulation}) =>
      simulation.setFailure('signalLoss', true),
    );
    await preview.waitForText(t('alerts.linkLost.trip', {name: 'BB-2'}));
    await capture('alert-link-lost');
  },
};
