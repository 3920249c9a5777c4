import type {SimulatedDevices} from '../../simulators/createSimulation';
import {fillSonarHistory} from '../fillSonarHistory';
import type {Scene, SceneContext} from '../Scene';

const PING_COUNT = 300;

async function openLake(
  {preview, t}: SceneContext,
  deviceName?: keyof SimulatedDevices,
): Promise<void> {
  await preview.evaluate(
    async ({connectDevice, loadSampleData, services}, name) => {
      await loadSampleData();
      await services.depthMaps.load(
        services.currentWater.store.getState().waterId ?? '',
      );
      await (name && connectDevice(name));
    },
    deviceName,
  );
  await preview.openTab(t('common.tabs.map'));
  await preview.waitForText('Gravel bar');
}

function acceptLaunchSite({preview, t}: SceneContext): Promise<void> {
  return preview.press(t('rods.swims.offer', {name: 'The Lawn'}));
}

function addFourthRod({preview}: SceneContext): Promise<void> {
  return preview.evaluate(async ({services: {launchSites, records, rods}}) => {
    const [site] = await records.launchSites.list({search: 'The Lawn'});
    const [spot] = await records.spots.list({search: 'Silt hole'});
    await launchSites.select(site);
    const waterId = spot.waterId ?? '';
    await rods.assignSpot({waterId, number: 4, spotId: spot.id});
    await rods.load();
  });
}

export const scenes: Record<string, Scene> = {
  async baiting(context) {
    const {preview, t, capture} = context;
    await openLake(context, 'fullBoat');
    await acceptLaunchSite(context);
    await capture('rods-map');
    await preview.openTab(t('common.tabs.live'));
    await capture('rods-live');
    await preview.press(t('rods.bait', {number: 2}));
    await capture('rods-sheet');
    await preview.press(t('common.close'));
    await preview.hold(t('rods.bait', {number: 3}));
    await preview.waitForText(t('rods.previewHint'));
    await capture('rods-preview');
    await preview.press(t('autopilot.sendBoat.confirm'));
    await capture('rods-trip');
    await preview.setFailure('signalLoss', true);
    await preview.waitForText(t('autopilot.lost.failsafe'));
    await capture('rods-link-lost');
  },

  async twoDevices(context) {
    const {preview, t, capture} = context;
    await openLake(context, 'fullBoat');
    await acceptLaunchSite(context);
    await preview.evaluate(({connectDevice}) => connectDevice('wifiSonar'));
    await preview.openTab(t('common.tabs.live'));
    await fillSonarHistory(preview, PING_COUNT);
    await capture('rods-live-two-devices');
    await preview.hold(t('rods.bait', {number: 3}));
    await preview.press(t('autopilot.sendBoat.confirm'));
    await preview.getByRole('button', t('autopilot.pause')).waitFor();
    await preview.openTab(t('common.tabs.live'));
    await preview.press(t('autopilot.pause'));
    await capture('rods-live-trip');
    await preview.press(t('sonar.record'));
    await preview.press(t('sonar.pause'));
    await capture('rods-live-paused-recording');
  },

  async arming(context) {
    const {preview, t, capture} = context;
    await openLake(context, 'ardupilotBoat');
    await acceptLaunchSite(context);
    await preview.evaluate(async ({services: {connections}}) => {
      const deviceId = connections.store.getState().boat?.device.id ?? '';
      await connections.updateDevice(deviceId, {
        outputChannels: {hopperServos: [9, 10], lightRelay: 0},
      });
    });
    await capture('rods-disarmed');
    await preview.hold(t('rods.armAndBait', {number: 3}));
    await preview.press(t('autopilot.sendBoat.confirm'));
    await capture('rods-arming-question');
  },

  async withoutBoat(context) {
    const {preview, t, capture} = context;
    await openLake(context);
    await addFourthRod(context);
    await capture('rods-four');
    await preview.press(t('rods.name', {number: 4}));
    await capture('rods-sheet-without-boat');
    await preview.press(t('rods.chooseSpot', {number: 4}));
    await capture('rods-spot-picker');
  },

  async fourRods(context) {
    const {preview, t, capture} = context;
    await openLake(context, 'fullBoat');
    await preview.openTab(t('common.tabs.live'));
    await capture('launch-sites-offer-live');
    await addFourthRod(context);
    await capture('rods-four-live');
    await preview.openTab(t('common.tabs.map'));
    await capture('rods-four-map');
    await preview.press(t('catches.fish'));
    await capture('rods-four-fish');
  },

  async launchSites(context) {
    const {preview, t, capture} = context;
    await openLake(context, 'fullBoat');
    await preview.waitForText(t('rods.swims.offer', {name: 'The Lawn'}));
    await capture('launch-sites-offer');
    await preview.press(t('rods.swims.dismiss'));
    await preview.press(t('rods.swims.choose'));
    await capture('launch-sites-picker');
    await preview.press(t('rods.swims.edit', {name: 'Willows'}));
    await capture('launch-sites-card');
    await preview.press(t('rods.swims.move'));
    await capture('launch-sites-placement');
  },
};
